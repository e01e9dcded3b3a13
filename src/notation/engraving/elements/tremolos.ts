import { STEM_THICKNESS } from '../../layout/passes/noteCollisions';
import { countFlags } from '../../layout/symbols/durations';
import { extendChord, getChordCenterX, type PlacedChord, type PlacedPartMeasure } from '../systemContext';
import { BEAM_SPACING, BEAM_THICKNESS } from './beamPosition';
import { drawStem, getStemBaseY, setStemTip, TREMOLO_STROKE_SPACING } from './stems';

const STROKE_HALF_WIDTH = 0.6;
const STROKE_RISE = 0.2;
const STROKE_THICKNESS = 0.4;
const FIRST_STROKE_DISTANCE = 1.4;
const FLOATING_BEAM_GAP = 0.55;
const MAX_BEAM_SLOPE = 0.2;
const UNMEASURED_STROKE_COUNT = 3;

function drawSingleTremolo(chord: PlacedChord, strokeCount: number): void {
    const { staff, layout } = chord;
    const x = layout.hasStem ? chord.stemX + STEM_THICKNESS / 2 : getChordCenterX(chord);
    const halfWidth = STROKE_HALF_WIDTH * layout.scale;
    for (let index = 0; index < strokeCount; index++) {
        const distance = (FIRST_STROKE_DISTANCE + index * TREMOLO_STROKE_SPACING) * layout.scale;
        const y = getStemBaseY(layout) + layout.stemSide * distance;
        staff.drawBand(x - halfWidth, y + STROKE_RISE, x + halfWidth, y - STROKE_RISE, STROKE_THICKNESS * layout.scale);
        extendChord(chord, y + layout.stemSide * STROKE_THICKNESS);
    }
}

/** Lengthens the shorter stem until the beams between the two are not too steep. */
function levelStemTips(first: PlacedChord, second: PlacedChord, strokeCount: number): void {
    const side = first.layout.stemSide;
    const maxRise = (second.stemX - first.stemX) * MAX_BEAM_SLOPE;
    const extension = Math.max(0, strokeCount - 2) * BEAM_SPACING;
    const outerReach = Math.max(side * first.stemTipY, side * second.stemTipY) + extension;
    for (const chord of [first, second]) {
        const tipY = side * Math.max(side * chord.stemTipY + extension, outerReach - maxRise);
        (chord.layout.hasStem ? drawStem : setStemTip)(chord, tipY);
    }
}

function drawTwoNoteTremolo(first: PlacedChord, second: PlacedChord, strokeCount: number): void {
    const { stemSide: side, hasStem, chord } = first.layout;
    const isOnOneStaff = first.staff === second.staff;
    if (!chord.beams && isOnOneStaff) {
        levelStemTips(first, second, strokeCount);
    }
    // Only half notes stay recognizable with beams that touch their stems.
    const gap = chord.value === 2 && isOnOneStaff ? 0 : FLOATING_BEAM_GAP;
    const startX = hasStem ? first.stemX : getChordCenterX(first);
    const endX = hasStem ? second.stemX + STEM_THICKNESS : getChordCenterX(second);
    const slope = isOnOneStaff ? (second.stemTipY - first.stemTipY) / (endX - startX) : 0;
    const firstLevel = chord.beams ? countFlags(chord.value) : 0;
    for (let level = firstLevel; level < firstLevel + strokeCount && endX - startX > 2 * gap; level++) {
        const y = first.stemTipY - side * (level * BEAM_SPACING + BEAM_THICKNESS / 2);
        first.staff.drawBand(
            startX + gap,
            y + gap * slope,
            endX - gap,
            y + (endX - startX - gap) * slope,
            BEAM_THICKNESS,
        );
    }
}

export function drawTremolos({ chords }: PlacedPartMeasure): void {
    for (const chord of chords) {
        const { tremolo } = chord.layout.chord;
        if (!tremolo || chord.layout.heads.length === 0 || chord.layout.stemOwner) {
            continue;
        }
        if (tremolo.type === 'start') {
            const partner = chords.find(
                ({ layout }) => layout.index > chord.layout.index && layout.chord.tremolo?.type === 'stop',
            );
            if (partner && partner.layout.heads.length > 0 && partner.x > chord.x) {
                drawTwoNoteTremolo(chord, partner, tremolo.strokeCount);
            }
        } else if (tremolo.type !== 'stop') {
            drawSingleTremolo(chord, tremolo.strokeCount || UNMEASURED_STROKE_COUNT);
        }
    }
}
