import { getGlyph, type Glyph } from '../../fonts/glyphs';
import type { HeadLayout } from '../../layout/measureLayout';
import { formatFret, FRET_FONT, FRET_FONT_SIZE } from '../../layout/passes/chords';
import { DOT_SPACING } from '../../layout/passes/dots';
import { ABOVE, BELOW, type Side } from '../../layout/staffGeometry';
import type { PlacedChord, PlacedPartMeasure } from '../systemContext';

const LEDGER_LINE_THICKNESS = 0.16;
const LEDGER_LINE_EXTENSION = 0.3;
const DIGIT_HEIGHT = 0.72;
const FRET_PADDING = 0.12;
const PARENTHESIS_GAP = 0.05;

type Size = Pick<Glyph, 'right' | 'top' | 'bottom'>;

function recordNote(
    chord: PlacedChord,
    kind: 'notehead' | 'rest',
    noteIndex: number,
    x: number,
    y: number,
    size: Size,
): void {
    chord.staff.elements.push({
        kind,
        measure: chord.measure.firstMeasure,
        noteIndex,
        onset: chord.layout.chord.onset,
        x,
        y: y + size.top,
        width: size.right,
        height: size.bottom - size.top,
    });
}

function drawDots({ staff, x, layout }: PlacedChord, y: number): void {
    const dot = getGlyph('augmentationDot', layout.scale);
    for (let index = 0; index < (layout.chord.dotCount ?? 0); index++) {
        staff.drawGlyph(dot, x + layout.dotX + index * DOT_SPACING * layout.scale, y);
    }
}

function drawLedgerLines({ staff, x, layout }: PlacedChord, side: Side): void {
    const { heads, geometry, scale } = layout;
    const outerY = heads[side === ABOVE ? 0 : heads.length - 1].y;
    for (let y = side === ABOVE ? -1 : geometry.height + 1; side * y <= side * outerY; y += side) {
        let left = Infinity;
        let right = -Infinity;
        for (const head of heads) {
            if (side * head.y >= side * y) {
                left = Math.min(left, head.x);
                right = Math.max(right, head.x + head.width);
            }
        }
        const extension = LEDGER_LINE_EXTENSION * scale;
        staff.drawHorizontalLine(x + left - extension, x + right + extension, y, LEDGER_LINE_THICKNESS);
    }
}

function drawFret(chord: PlacedChord, { note, x: offsetX, y, width }: HeadLayout): void {
    const { staff } = chord;
    const x = chord.x + offsetX;
    const fontSize = FRET_FONT_SIZE * chord.layout.scale;
    const halfHeight = (fontSize * DIGIT_HEIGHT) / 2;
    staff.spans.push({ text: formatFret(note), font: FRET_FONT, fontSize, x, y: y + halfHeight });
    staff.skyline.add(x, x + width, y - halfHeight, y + halfHeight);
    staff.lineGaps.push({ left: x - FRET_PADDING, right: x + width + FRET_PADDING, y });
    recordNote(chord, 'notehead', note.noteIndex, x, y, { right: width, top: -halfHeight, bottom: halfHeight });
}

export function drawAccidental(chord: PlacedChord, { note, y, accidental, accidentalX }: HeadLayout): void {
    if (!accidental) {
        return;
    }
    const { width, top, bottom } = accidental;
    chord.staff.drawGlyphGroup(accidental, chord.x + accidentalX, y);
    chord.staff.elements.push({
        kind: 'accidental',
        measure: chord.measure.firstMeasure,
        noteIndex: note.noteIndex,
        x: chord.x + accidentalX,
        y: y + top,
        width,
        height: bottom - top,
    });
}

function drawHead(chord: PlacedChord, head: HeadLayout): void {
    const { staff, layout } = chord;
    const { note, glyph, y } = head;
    const x = chord.x + head.x;
    if (glyph) {
        staff.drawGlyph(glyph, x, y);
    }
    recordNote(chord, 'notehead', note.noteIndex, x, y, glyph ?? { right: head.width, top: 0, bottom: 0 });
    if (note.notehead?.hasParentheses) {
        const opening = getGlyph('noteheadParenthesisLeft', layout.scale);
        const closing = getGlyph('noteheadParenthesisRight', layout.scale);
        staff.drawGlyph(opening, x - opening.right - PARENTHESIS_GAP, y);
        staff.drawGlyph(closing, x + head.width - closing.left + PARENTHESIS_GAP, y);
    }
    if (note.accidental) {
        drawAccidental(chord, head);
    }
    if (head.dotY !== undefined) {
        drawDots(chord, head.dotY);
    }
}

function drawRest(chord: PlacedChord, glyph: Glyph, noteIndex: number): void {
    const { staff, x, layout } = chord;
    const { restY, geometry } = layout;
    const isWholeMeasure = layout.chord.rest?.isWholeMeasure;
    staff.drawGlyph(glyph, x, restY);
    recordNote(chord, 'rest', noteIndex, x, restY, glyph);
    // Off the staff, only a line tells a half rest from a whole rest.
    if ((isWholeMeasure || layout.chord.value <= 2) && (restY < 0 || restY > geometry.height)) {
        const right = x + glyph.right + LEDGER_LINE_EXTENSION;
        staff.drawHorizontalLine(x - LEDGER_LINE_EXTENSION, right, restY, LEDGER_LINE_THICKNESS);
    }
    if (layout.chord.dotCount && !isWholeMeasure) {
        drawDots(chord, Math.floor(restY) + (layout.chord.value === 1 ? 0.5 : -0.5));
    }
}

/** Noteheads, fret numbers and rests, with their accidentals, dots and ledger lines. */
export function drawNotes({ chords }: PlacedPartMeasure): void {
    for (const chord of chords) {
        const { heads, rest, geometry } = chord.layout;
        if (rest && chord.layout.chord.rest) {
            drawRest(chord, rest, chord.layout.chord.rest.noteIndex);
        }
        for (const head of heads) {
            if (!head.note.isHidden) {
                (head.note.fret === undefined ? drawHead : drawFret)(chord, head);
            }
        }
        if (heads.length > 0 && !geometry.isTablature && geometry.lineCount > 1) {
            if (heads[0].y <= -1) {
                drawLedgerLines(chord, ABOVE);
            }
            if (heads[heads.length - 1].y >= geometry.height + 1) {
                drawLedgerLines(chord, BELOW);
            }
        }
    }
}
