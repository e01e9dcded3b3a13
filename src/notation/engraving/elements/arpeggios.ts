import { getGlyph } from '../../fonts/glyphs';
import { ARPEGGIO_WIDTH } from '../../layout/passes/noteColumns';
import type { Canvas } from '../canvas';
import type { PlacedChord, PlacedPart, PlacedPartMeasure } from '../systemContext';
import { drawWavyLine, LINE_THICKNESS } from './lines';

const LINE_INSET = ARPEGGIO_WIDTH * 0.4;
const OVERHANG = 0.75;
const BRACKET_HOOK_LENGTH = 0.5;
const ARROW_OVERLAP = 0.3;

/** The chords that share one line. */
function groupArpeggios({ chords }: PlacedPartMeasure): PlacedChord[][] {
    let groups: Map<string, PlacedChord[]> | undefined;
    for (const chord of chords) {
        const { arpeggio, grace } = chord.layout.chord;
        if (arpeggio && chord.layout.heads.length > 0) {
            const key = `${chord.layout.column} ${arpeggio.number} ${grace && chord.layout.index}`;
            groups ??= new Map();
            groups.set(key, [...(groups.get(key) ?? []), chord]);
        }
    }
    return groups ? Array.from(groups.values()) : [];
}

function isCrossStaff(chords: readonly PlacedChord[]): boolean {
    return chords.some((chord) => chord.staff !== chords[0].staff);
}

function findLineX(chords: readonly PlacedChord[]): number {
    return Math.min(...chords.map((chord) => chord.x + chord.layout.arpeggioX)) + LINE_INSET;
}

function drawArpeggio(chords: readonly PlacedChord[], canvas: Canvas): void {
    const ys = chords.flatMap(({ staff, layout }) => layout.heads.map((head) => staff.y + head.y));
    const [top, bottom] = [Math.min(...ys) - OVERHANG, Math.max(...ys) + OVERHANG];
    const x = findLineX(chords);
    const type = chords[0].layout.chord.arpeggio?.type;
    if (type === 'bracket') {
        canvas.drawVerticalLine(x, top, bottom, LINE_THICKNESS);
        canvas.drawHorizontalLine(x, x + BRACKET_HOOK_LENGTH, top, LINE_THICKNESS);
        canvas.drawHorizontalLine(x, x + BRACKET_HOOK_LENGTH, bottom, LINE_THICKNESS);
        return;
    }
    // The line starts at the arrowhead, since it may fall short at its other end.
    const [fromY, toY] = type === 'up' ? [top, bottom] : [bottom, top];
    drawWavyLine(canvas, { x, y: fromY }, { x, y: toY });
    if (type === 'up' || type === 'down') {
        const arrow = getGlyph(type === 'up' ? 'arrowheadBlackUp' : 'arrowheadBlackDown');
        const y = type === 'up' ? top + ARROW_OVERLAP - arrow.bottom : bottom - ARROW_OVERLAP - arrow.top;
        canvas.drawGlyph(arrow, x - arrow.right / 2, y);
    }
}

/** Runs before the staves are stacked, while every staff's y is 0. */
export function drawArpeggios(measure: PlacedPartMeasure): void {
    for (const chords of groupArpeggios(measure)) {
        const [{ staff }] = chords;
        const otherStaff = chords.find((chord) => chord.staff !== staff)?.staff;
        if (otherStaff) {
            staff.addCrossing(otherStaff, findLineX(chords));
        } else {
            drawArpeggio(chords, staff);
        }
    }
}

export function drawCrossStaffArpeggios(part: PlacedPart, canvas: Canvas): void {
    for (const chords of part.measures.flatMap(groupArpeggios).filter(isCrossStaff)) {
        drawArpeggio(chords, canvas);
    }
}
