import { LYRIC_FONT_SIZE, TEXT_ASCENT, TEXT_DESCENT } from '../../fonts/textMetrics';
import { ELISION, ELISION_WIDTH, measureSyllable } from '../../layout/passes/lyrics';
import { ABOVE, BELOW, getOutermost, type Side, SIDES } from '../../layout/staffGeometry';
import type { StaffCanvas } from '../staffCanvas';
import type { PlacedPart, SystemContext } from '../systemContext';
import { drawCurve } from './curves';
import {
    type Connector,
    EXTENDER_GAP,
    HYPHEN_LENGTH,
    listLyricLines,
    type LyricLine,
    type PlacedSyllable,
} from './lyricLines';

const ASCENT = LYRIC_FONT_SIZE * TEXT_ASCENT;
const DESCENT = LYRIC_FONT_SIZE * TEXT_DESCENT;
const LINE_SPACING = LYRIC_FONT_SIZE * 1.12;
const INK_PADDING = 0.35;
const STAFF_PADDING = 0.9;
// Of the room between two syllables.
const MAX_HYPHEN_FRACTION = 0.7;
const HYPHEN_RISE = 0.48;
const HYPHEN_THICKNESS = 0.12;
const MAX_HYPHEN_DISTANCE = 10;
const MIN_EXTENDER_LENGTH = 0.5;
const EXTENDER_THICKNESS = 0.1;

function drawConnector(staff: StaffCanvas, { kind, left, right }: Connector, baseline: number): void {
    const room = right - left;
    if (kind === 'lyricExtender') {
        if (room >= MIN_EXTENDER_LENGTH + EXTENDER_GAP) {
            staff.drawHorizontalLine(left + EXTENDER_GAP, right - EXTENDER_GAP / 2, baseline, EXTENDER_THICKNESS);
        }
        return;
    }
    const count = Math.ceil(room / MAX_HYPHEN_DISTANCE);
    const halfLength = Math.min(HYPHEN_LENGTH, room * MAX_HYPHEN_FRACTION) / 2;
    for (let index = 0; index < count; index++) {
        const x = left + (room * (index + 0.5)) / count;
        staff.drawHorizontalLine(x - halfLength, x + halfLength, baseline - HYPHEN_RISE, HYPHEN_THICKNESS);
    }
}

function drawElidedText(staff: StaffCanvas, text: string, left: number, baseline: number): void {
    let x = left;
    text.split(ELISION).forEach((piece, index) => {
        if (index > 0) {
            const from = { x: x - EXTENDER_GAP, y: baseline + DESCENT / 3 };
            const to = { x: x + ELISION_WIDTH + EXTENDER_GAP, y: from.y };
            drawCurve(staff, { from, to, side: BELOW, height: DESCENT / 2 });
            x += ELISION_WIDTH;
        }
        staff.spans.push({ text: piece, font: 'serif', fontSize: LYRIC_FONT_SIZE, x, y: baseline });
        x += measureSyllable(piece);
    });
}

function drawSyllable(staff: StaffCanvas, { layout, chord, left }: PlacedSyllable, baseline: number): void {
    if (layout.text.includes(ELISION)) {
        drawElidedText(staff, layout.text, left, baseline);
    } else {
        staff.spans.push({ text: layout.text, font: 'serif', fontSize: LYRIC_FONT_SIZE, x: left, y: baseline });
    }
    const { notes, rest, onset } = chord.layout.chord;

    staff.elements.push({
        kind: 'lyric',
        measure: chord.measure.firstMeasure,
        noteIndex: (rest ?? notes[0]).noteIndex,
        onset,
        verse: layout.verseIndex,
        text: layout.text,
        x: left,
        y: baseline - ASCENT,
        width: layout.width,
        height: ASCENT + DESCENT,
    });
}

/** The baseline nearest the staff at which the whole line is clear of the notes. */
function findBaseline({ staff, side, syllables, connectors }: LyricLine): number {
    let edge = staff.skyline.getStaffEdge(side) + side * STAFF_PADDING;
    for (const { left, right } of syllables) {
        edge = getOutermost(side, edge, staff.skyline.findEdge(side, left, right) + side * INK_PADDING);
    }
    for (const { left, right } of connectors) {
        edge = getOutermost(side, edge, staff.skyline.findEdge(side, left, right) - (side === BELOW ? HYPHEN_RISE : 0));
    }
    return side === ABOVE ? edge - DESCENT : edge + ASCENT;
}

/** `lines` are on one side of one staff, and are set from the staff outwards so that verses read downwards. */
function drawLines(lines: LyricLine[], side: Side): void {
    lines.sort((first, second) => side * (first.order - second.order));
    const clearBaselines = lines.map(findBaseline);
    let baseline = -side * Infinity;
    lines.forEach(({ staff, syllables, connectors }, index) => {
        baseline = getOutermost(side, clearBaselines[index], baseline + side * LINE_SPACING);
        syllables.forEach((syllable) => drawSyllable(staff, syllable, baseline));
        connectors.forEach((connector) => drawConnector(staff, connector, baseline));
        // The whole line is reserved, so that nothing from the next staff reaches in between two syllables.
        const items = [...syllables, ...connectors];
        const [left, right] = [
            Math.min(...items.map((item) => item.left)),
            Math.max(...items.map((item) => item.right)),
        ];
        staff.skyline.add(left, right, baseline - ASCENT, baseline + DESCENT);
    });
}

export function drawLyrics(context: SystemContext, part: PlacedPart): void {
    const lines = listLyricLines(context, part);
    for (const staff of lines.length > 0 ? part.staves : []) {
        for (const side of SIDES) {
            drawLines(
                lines.filter((line) => line.staff === staff && line.side === side),
                side,
            );
        }
    }
}
