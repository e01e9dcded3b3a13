import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { DEMO_SCORES } from '../../../dev/demo/scores';
import { createCircle, placeSystems, storeAnnotation } from '../../../test/annotations/placeSystems';
import { findTimeX } from '../engraving/timeColumns';
import { parseScore } from '../musicxml/parseScore';
import { transposeScore } from '../transposition/transposeScore';
import { createFingering, createSymbol, createText } from './createAnchor';
import { createInk } from './createInk';
import { getBoxCenter } from './geometry';
import { createHighlight, createRangeHighlight, RANGE_PADDING } from './highlights';
import { findMeasureBounds, isSameStaff } from './measureBox';
import { ANNOTATION_SYMBOL_NAMES } from './symbols';

// Lengths are in staff spaces.
const MAX_ERROR = 0.5;
const CIRCLE_RADIUS = 1.8;
const SYSTEM_EDGE_WIDTH = 2;
const RUN_COUNT = Number(process.env.ANCHOR_RUN_COUNT ?? 25);

/** The demo scores, or every file in ANCHOR_SCORE_DIRECTORY. */
function listScoreFiles(): [string, () => Uint8Array][] {
    const directory = process.env.ANCHOR_SCORE_DIRECTORY;
    if (!directory) {
        return Object.values(DEMO_SCORES).map(({ fileName, bytes }) => [fileName, () => bytes]);
    }
    return fs.readdirSync(directory).map((name) => [name, () => fs.readFileSync(path.join(directory, name))]);
}

const displayArbitrary = fc.record({
    widthPx: fc.integer({ min: 320, max: 1180 }),
    staffSpacePx: fc.constantFrom(5, 7.2, 11),
    isFullScore: fc.boolean(),
    semitones: fc.integer({ min: -12, max: 12 }),
});

const caseArbitrary = fc.record({
    madeOn: displayArbitrary,
    shownOn: displayArbitrary,
    partSeed: fc.nat(),
    measureSeed: fc.nat(),
    firstNoteSeed: fc.nat(),
    lastNoteSeed: fc.nat(),
    symbol: fc.constantFrom(...ANNOTATION_SYMBOL_NAMES),
    text: fc.constantFrom('breathe', 'watch the conductor here and wait for the altos to finish'),
});

function display(score, part, { semitones, isFullScore, ...options }, annotations, firstMeasure, lastMeasure) {
    const partIds = isFullScore ? undefined : [part];
    return placeSystems(transposeScore(score, { semitones }), annotations, {
        ...options,
        partIds,
        firstMeasure,
        lastMeasure,
    });
}

function getMusicalTime({ measure, timeFraction }) {
    return measure + timeFraction;
}

function getBeatX({ note, placedSystem }) {
    return findTimeX(findMeasureBounds(placedSystem.system, note.measure), note.timeFraction);
}

/** One annotation of every kind. The range and the line run from the beat of `first` to the beat of `last`. */
function createAnnotations(systems, first, last, { symbol, text }) {
    const { staffSpacePx } = first.placedSystem.system;
    // In a unison, the tap may find the other voice's notehead.
    const [firstHit, lastHit] = [first, last].map(({ hit, note }) => ({
        ...hit,
        note,
        timeFraction: note.timeFraction,
    }));
    const lineY = first.placedSystem.top + (firstHit.staff.top + firstHit.staff.height / 2) * staffSpacePx;
    const line = [first, last].map((end) => ({ x: getBeatX(end) * staffSpacePx, y: lineY }));
    const contents = {
        text: createText(firstHit, text),
        symbol: createSymbol(firstHit, symbol),
        fingering: createFingering(first.note, firstHit.staff, '3'),
        highlight: createHighlight(firstHit),
        range: createRangeHighlight(firstHit, lastHit),
        circle: createInk(systems, createCircle(first.pointPx, CIRCLE_RADIUS * staffSpacePx), 0.3),
        line: createInk(systems, line, 0.3),
    };
    return Object.fromEntries(Object.entries(contents).map(([id, content]) => [id, storeAnnotation(content, id)]));
}

function expectAligned(description, actual, expected) {
    const error = Math.abs(actual - expected);
    expect(error <= MAX_ERROR ? 'aligned' : `${description} is off by ${error}`).toBe('aligned');
}

function doBoxesOverlap(first, second) {
    const overlapX = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
    const overlapY = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
    return overlapX > 0.01 && overlapY > 0.01;
}

function expectLabelsReadable({ system, shapes }) {
    const labels = shapes.filter(({ kind }) => kind === 'text' || kind === 'glyph').map(({ box }) => box);
    const obstacles = [...labels, ...system.bounds.notes, ...system.bounds.lyrics];
    for (const label of labels) {
        expect(obstacles.filter((other) => other !== label && doBoxesOverlap(label, other))).toEqual([]);
        expect(
            Math.min(label.x, label.y, system.width - label.x - label.width, system.height - label.y - label.height),
        ).toBeGreaterThan(-0.01);
    }
}

function checkAlignment(score, testCase) {
    const { parts, measures } = score.header;
    const part = parts[testCase.partSeed % parts.length].id;
    const measure = (testCase.measureSeed % measures.length) + 1;
    const made = display(score, part, testCase.madeOn, [], measure, measure);
    const notes = made.systems[0].system.bounds.notes.filter((note) => note.part === part);
    fc.pre(notes.length > 0);
    const firstNote = notes[testCase.firstNoteSeed % notes.length];
    const laterNotes = notes.filter(
        (note) => isSameStaff(note, firstNote) && getMusicalTime(note) >= getMusicalTime(firstNote),
    );
    const lastNote = laterNotes[testCase.lastNoteSeed % laterNotes.length];
    const findEnds = (sheet) => [firstNote, lastNote].map((note) => sheet.findNote(note.measure, note.noteIndex, part));
    const annotations = createAnnotations(made.systems, ...(findEnds(made) as [unknown, unknown]), testCase);

    const shown = display(
        score,
        part,
        testCase.shownOn,
        Object.values(annotations),
        firstNote.measure,
        lastNote.measure,
    );
    const [first, last] = findEnds(shown);
    const listShapes = (id) => shown.shapes.filter((shape) => shape.annotationId === id);
    const getCenter = (id) => getBoxCenter(listShapes(id)[0].box);

    const textBox = listShapes('text')[0].box;
    const isAtEdge = textBox.x + textBox.width > first.placedSystem.system.width - SYSTEM_EDGE_WIDTH;
    expectAligned('text x', isAtEdge ? Math.max(textBox.x, first.center.x) : textBox.x, first.center.x);
    expectAligned('symbol x', getCenter('symbol').x, first.center.x);
    expectAligned('fingering x', getCenter('fingering').x, first.center.x);
    expectAligned('highlight x', getCenter('highlight').x, first.center.x);
    expectAligned('highlight y', getCenter('highlight').y, first.center.y);

    const circled = shown.findNote(annotations.circle.anchor.measure, annotations.circle.anchor.noteIndex, part);
    expectAligned('circle x', getCenter('circle').x, circled.center.x);
    expectAligned('circle y', getCenter('circle').y, circled.center.y);
    expectAligned('circled note y', circled.center.y, first.center.y);
    expectAligned('circle width', listShapes('circle')[0].box.width, 2 * CIRCLE_RADIUS + 0.3);

    const rangeBoxes = listShapes('range').map(({ box }) => box);
    expectAligned('range start', rangeBoxes[0].x + RANGE_PADDING, getBeatX(first));
    expectAligned('range end', rangeBoxes.at(-1).x + rangeBoxes.at(-1).width - RANGE_PADDING, getBeatX(last));

    // A short line keeps its shape instead, like the circle.
    if (annotations.line.payload.lastMeasure !== undefined) {
        expectAligned('line start', listShapes('line')[0].points[0].x, getBeatX(first));
        expectAligned('line end', listShapes('line').at(-1).points.at(-1).x, getBeatX(last));
    }
    shown.systems.forEach(expectLabelsReadable);
}

test.each(listScoreFiles())(
    'every annotation type stays within half a staff space of its note in %s',
    (_fileName, readBytes) => {
        const score = parseScore(readBytes());
        const property = fc.property(caseArbitrary, (testCase) => checkAlignment(score, testCase));
        fc.assert(property, { seed: 5, numRuns: RUN_COUNT, endOnFailure: true, includeErrorInReport: true });
    },
    600_000,
);
