import { createLayout, engraveAll, engraveFirst, listElements, listGlyphs, listTexts } from '../../../test/engraving';
import { parseSource, parseVoice } from '../../../test/fixtures/scores';
import { listAllSystems } from './scoreLayout';
import { computeSideMargin } from './systemFrame';

const MEASURE = 'C5:4 D5 E5 F5';

function repeatMeasure(measure, count) {
    return Array(count).fill(measure).join(' | ');
}

function createPart(name, voice) {
    return { name, staves: [{ voices: [voice] }] };
}

function recordReads(score) {
    const positions = new Set();
    const getPartMeasure = (partIndex, position) => {
        positions.add(position);
        return score.getPartMeasure(partIndex, position);
    };
    return { positions, score: { header: score.header, getPartMeasure } };
}

describe('line breaking', () => {
    const longScore = parseVoice(repeatMeasure(MEASURE, 200));

    test.each([0, 320, 844])('covers every measure once at %d px', (widthPx) => {
        const systems = listAllSystems(createLayout(longScore, { widthPx }));
        const expectedStarts = [1, ...systems.map((system) => system.lastMeasure + 1)];
        expect([...systems.map((system) => system.firstMeasure), 201]).toEqual(expectedStarts);
    });

    test('reads only the neighbourhood of the measure that is asked for', () => {
        const { positions, score } = recordReads(longScore);
        const layout = createLayout(score, { widthPx: 390 });
        expect(positions.size).toBe(0);
        layout.engraveSystem(layout.findSystem(150));
        expect(positions).toContain(150);
        expect(positions.size).toBeLessThan(20);
    });

    test('finds the same system whichever measures were asked for before', () => {
        const expected = listAllSystems(createLayout(longScore)).find((system) => system.lastMeasure >= 120);
        expect(createLayout({ ...longScore }).findSystem(120)).toEqual(expected);
    });

    test('breaks lines at a new width without reading the score again', () => {
        const { positions, score } = recordReads(longScore);
        listAllSystems(createLayout(score, { widthPx: 390 }));
        positions.clear();
        listAllSystems(createLayout(score, { widthPx: 844 }));
        expect(positions.size).toBe(0);
    });

    test('clamps a position outside the score', () => {
        const layout = createLayout(longScore);
        expect([layout.findSystem(-3).firstMeasure, layout.findSystem(999).lastMeasure]).toEqual([1, 200]);
    });

    test('justifies a system to the margin but leaves a short last one ragged', () => {
        const [full, short] = [engraveFirst(longScore), engraveFirst(parseVoice(MEASURE))];
        expect(full.bounds.measures.at(-1).right).toBeCloseTo(full.width - computeSideMargin(full.width));
        expect(short.bounds.measures.at(-1).right).toBeLessThan(short.width / 2);
    });

    test('shrinks only the system whose measure is wider than the screen', () => {
        const systems = engraveAll(parseVoice(`${MEASURE} | ${'C#5:32 Cb5 '.repeat(16)}| ${MEASURE}`), {
            widthPx: 320,
        });
        expect(systems.map((system) => system.scale < 1)).toEqual([false, true, false]);
        expect(systems[1].width * systems[1].staffSpacePx).toBeCloseTo(320);
        expect(listElements(systems[1], 'notehead').at(-1).right).toBeLessThan(systems[1].width);
    });
});

describe('parts', () => {
    const duet = parseSource({
        parts: [
            createPart('Flute', `${MEASURE} | ${repeatMeasure('R', 12)} | ${MEASURE}`),
            createPart('Violoncello', repeatMeasure(MEASURE, 14)),
        ],
    });
    const [fluteId] = duet.header.parts.map((part) => part.id);
    const listSlots = (options) =>
        engraveAll(duet, options).flatMap(({ bounds }) =>
            bounds.measures.map((slot) => [slot.firstMeasure, slot.lastMeasure]),
        );

    test('folds the rests of a part into one numbered bar', () => {
        expect(listSlots({ partIds: [fluteId] })).toEqual([
            [1, 1],
            [2, 13],
            [14, 14],
        ]);
        expect(listGlyphs(engraveFirst(duet, { partIds: [fluteId] }), 'timeSig2')).toHaveLength(1);
    });

    test('folds nothing while another selected part plays', () => {
        expect(listSlots({})).toHaveLength(14);
    });

    test('splits a multi-measure rest at an unfolded measure', () => {
        const slots = listSlots({ partIds: [fluteId], unfoldedMeasures: new Set([5]) });
        expect(slots).toEqual([
            [1, 1],
            [2, 4],
            [5, 5],
            [6, 13],
            [14, 14],
        ]);
    });

    test('shows all parts when no part id matches', () => {
        expect(engraveFirst(duet, { partIds: ['missing'] }).bounds.staves).toHaveLength(2);
    });

    test('names parts in full on the first system and abbreviates them afterwards', () => {
        const [first, second] = engraveAll(duet, { widthPx: 390 });
        expect(listTexts(first)).toContain('Violoncello');
        expect(listTexts(second)).toContain('Vc.');
    });

    test('takes no width for long names on a phone', () => {
        expect(listElements(engraveFirst(duet, { widthPx: 390 }), 'clef')[0].x).toBeLessThan(2);
    });

    describe('in a large score', () => {
        const resting = ['B', 'C', 'D', 'E', 'F'].map((name) => createPart(name, repeatMeasure('R', 8)));
        const score = parseSource({ parts: [createPart('A', repeatMeasure(MEASURE, 8)), ...resting] });
        const layout = createLayout(score, { widthPx: 390 });

        test('hides empty staves after the first system', () => {
            expect(
                [1, 8].map((measure) => layout.engraveSystem(layout.findSystem(measure)).bounds.staves.length),
            ).toEqual([6, 1]);
        });

        test('keeps an empty staff that is required', () => {
            const requiredStaves = [{ part: score.header.parts[3].id, staffIndex: 0 }];
            expect(layout.engraveSystem(layout.findSystem(8), { requiredStaves }).bounds.staves).toHaveLength(2);
        });
    });
});

test.each([
    [390, 1],
    [1180, 3.5],
])('at %d px leaves a right margin of %d staff spaces', (widthPx, expectedMargin) => {
    const { bounds, staffSpacePx } = engraveFirst(parseVoice(repeatMeasure(MEASURE, 40)), { widthPx });
    expect(widthPx / staffSpacePx - bounds.measures.at(-1).right).toBeCloseTo(expectedMargin);
});
