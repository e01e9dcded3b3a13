import { toDisplayUnits } from '../../fonts/glyphs';
import { measureText } from '../../fonts/textMetrics';
import type { HeadLayout } from '../../layout/measureLayout';
import { ABOVE, BELOW, type Side, toSide } from '../../layout/staffGeometry';
import type { Fingering } from '../../model';
import type { Canvas } from '../canvas';
import { clampLeft, getChordCenterX, type PlacedChord, type PlacedPart, type SystemContext } from '../systemContext';

const FONT_SIZE = 1.4;
const DIGIT_HEIGHT = FONT_SIZE * 0.68;
const PADDING = 0.3;
const CIRCLE_RADIUS = 0.85;
const CIRCLE_THICKNESS = 0.1;
const MAX_TEXT_LENGTH = 12;

interface PlacedFingering {
    readonly chord: PlacedChord;
    readonly head: HeadLayout;
    readonly fingering: Fingering;
    readonly side: Side;
}

function drawRing(canvas: Canvas, centerX: number, centerY: number): void {
    const formatCircle = (radius: number, sweep: number): string =>
        `a${radius} ${radius} 0 1 ${sweep} ${2 * radius} 0a${radius} ${radius} 0 1 ${sweep} ${-2 * radius} 0z`;
    const innerRadius = CIRCLE_RADIUS - CIRCLE_THICKNESS;
    canvas.drawOutline(formatCircle(toDisplayUnits(CIRCLE_RADIUS), 0), centerX - CIRCLE_RADIUS, centerY);
    canvas.drawOutline(formatCircle(toDisplayUnits(innerRadius), 1), centerX - innerRadius, centerY);
}

function drawFingering(context: SystemContext, { chord, head, fingering, side }: PlacedFingering): void {
    const { staff } = chord;
    const { noteIndex } = head.note;
    const text = fingering.text.slice(0, MAX_TEXT_LENGTH);
    const font = fingering.kind === 'pluck' ? 'serifItalic' : 'serifBold';
    const textWidth = measureText(text, font, FONT_SIZE);
    const isCircled = fingering.kind === 'string';
    const width = isCircled ? Math.max(textWidth, 2 * CIRCLE_RADIUS) : textWidth;
    const height = isCircled ? 2 * CIRCLE_RADIUS : DIGIT_HEIGHT;
    const x = clampLeft(context, getChordCenterX(chord) - width / 2, width);
    const extent = { left: x, right: x + width, ascent: height / 2, descent: height / 2 };
    const centerY = staff.findFreeBaseline(side, extent, PADDING);
    const y = centerY - height / 2;
    staff.spans.push({
        text,
        font,
        fontSize: FONT_SIZE,
        x: x + (width - textWidth) / 2,
        y: centerY + DIGIT_HEIGHT / 2,
    });
    staff.skyline.add(x, x + width, y, y + height);
    staff.elements.push({ kind: 'fingering', measure: chord.measure.firstMeasure, noteIndex, x, y, width, height });
    if (isCircled) {
        drawRing(staff, x + width / 2, centerY);
    }
}

/** Where voices share a staff, pitch decides and not the stem, so that no number stands beyond another voice's note. */
function findDefaultSide({ layout }: PlacedChord, chords: readonly PlacedChord[]): Side {
    if (!layout.voiceSide) {
        return layout.staffIndex > 0 ? BELOW : ABOVE;
    }
    const { onset } = layout.chord;
    const offsets = chords
        .filter(
            ({ layout: { voice, staffIndex, heads, chord } }) =>
                voice !== layout.voice &&
                staffIndex === layout.staffIndex &&
                heads.length > 0 &&
                chord.onset <= onset &&
                chord.onset + chord.duration > onset,
        )
        .map((other) => layout.heads[0].y - other.layout.heads[0].y);
    const balance = offsets.reduce((sum, offset) => sum + Math.sign(offset), 0);
    return balance === 0 ? layout.voiceSide : balance < 0 ? ABOVE : BELOW;
}

function listFingerings(chords: readonly PlacedChord[]): PlacedFingering[] {
    const placed: PlacedFingering[] = [];
    for (const chord of chords) {
        for (const head of chord.layout.heads) {
            // On tablature, a finger number would read as a fret.
            if (head.note.fingerings && !chord.layout.geometry.isTablature) {
                const defaultSide = findDefaultSide(chord, chords);
                for (const fingering of head.note.fingerings) {
                    placed.push({ chord, head, fingering, side: toSide(fingering.placement) ?? defaultSide });
                }
            }
        }
    }
    return placed;
}

/** From the staff outwards, so that the numbers of simultaneous notes stand in the order of their pitches. */
function compareFingerings(first: PlacedFingering, second: PlacedFingering): number {
    return (
        first.chord.layout.column - second.chord.layout.column ||
        first.side - second.side ||
        first.side * (first.head.y - second.head.y)
    );
}

export function drawFingerings(context: SystemContext, part: PlacedPart): void {
    for (const { chords } of part.measures) {
        for (const fingering of listFingerings(chords).sort(compareFingerings)) {
            drawFingering(context, fingering);
        }
    }
}
