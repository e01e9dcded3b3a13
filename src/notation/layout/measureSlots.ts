import type { MeasureRange } from '../engraving/engravedSystem';
import type { MeasureSummary } from '../model';
import type { Spring } from './measureLayout';
import type { ContentWidths, PartSelection } from './partSelection';
import { getClosingBarline, getOpeningBarline, measureBarline } from './symbols/barlines';
import { setDirectionText } from './symbols/directionText';

// A slot is what stands between two barlines: one measure, or a multi-measure rest.

const MULTI_MEASURE_REST_SPRING: Readonly<Spring> = { ideal: 10, minimum: 7 };
const MAX_REST_WIDTH_FOR_TEXT = 20;
export const BARLINE_SIGN_GAP = 0.5;
const COURTESY_END_GAP = 0.4;
// After the opening signs: room for the end of a tie, a slur or a lyric hyphen from the previous system.
const CONTINUATION_ROOM = 0.4;
const LYRIC_CONTINUATION_ROOM = 2;
const FIRST_MEASURE_LABELS = ['0', '1'];

/** The widths that make up a slot, from left to right. */
export interface SlotWidths {
    /** From the start of the staff to the first column, when the slot opens a system. */
    readonly systemStart: number;
    /** From the preceding barline to the first column otherwise. */
    readonly inlineStart: number;
    readonly minimum: number;
    readonly ideal: number;
    /** From the closing column to the far side of the barline, with any clef change between them. */
    readonly end: number;
    /** Follows when the slot closes a system. */
    readonly courtesy: number;
    /** The closing barline is a double bar or a repeat, which makes a good place for a break. */
    readonly endsSection: boolean;
    /** The next slot starts a new system. */
    readonly endsMovement: boolean;
}

/** True for the score's last measure, and at a final barline after which the numbering starts again. */
export function endsMovement(measures: readonly MeasureSummary[], position: number): boolean {
    return (
        position === measures.length ||
        (measures[position - 1].rightBarline === 'light-heavy' &&
            FIRST_MEASURE_LABELS.includes(measures[position].label) &&
            !FIRST_MEASURE_LABELS.includes(measures[position - 1].label))
    );
}

/** For each measure, how many of the selected parts rest from it into the next one. */
function countRestingParts({ parts, score }: PartSelection): Uint16Array {
    const counts = new Uint16Array(score.header.measures.length + 1);
    for (const { part } of parts) {
        for (const { first, last } of part.restRanges) {
            for (let position = first; position < last; position++) {
                counts[position]++;
            }
        }
    }
    return counts;
}

/** Reads only the header. */
export function listSlots(selection: PartSelection, unfoldedMeasures: ReadonlySet<number> | undefined): MeasureRange[] {
    const measureCount = selection.score.header.measures.length;
    const restingPartCounts = countRestingParts(selection);
    const joinsNext = (position: number): boolean =>
        restingPartCounts[position] === selection.parts.length &&
        !unfoldedMeasures?.has(position) &&
        !unfoldedMeasures?.has(position + 1);
    const slots: MeasureRange[] = [];
    for (let position = 1; position <= measureCount; position++) {
        const firstMeasure = position;
        while (joinsNext(position)) {
            position++;
        }
        slots.push({ firstMeasure, lastMeasure: position });
    }
    return slots;
}

/** A multi-measure rest is as wide as the tempo mark over it, which would otherwise run on over the next one. */
export function createRestSpring({ systemDirections = [] }: MeasureSummary): Spring {
    const textWidth = systemDirections.reduce(
        (width, direction) => width + setDirectionText(direction, Infinity).width,
        0,
    );
    const minimum = Math.max(MULTI_MEASURE_REST_SPRING.minimum, Math.min(MAX_REST_WIDTH_FOR_TEXT, textWidth));
    return { ideal: Math.max(MULTI_MEASURE_REST_SPRING.ideal, minimum), minimum };
}

function measureLead(signsWidth: number, { noteLead, lyricLead }: ContentWidths, isSystemStart: boolean): number {
    return Math.max(
        signsWidth + noteLead + (isSystemStart ? CONTINUATION_ROOM : 0),
        lyricLead + (isSystemStart ? LYRIC_CONTINUATION_ROOM : 0),
    );
}

export function measureSlot(selection: PartSelection, { firstMeasure, lastMeasure }: MeasureRange): SlotWidths {
    const { measures } = selection.score.header;
    const content = selection.getContentWidths(firstMeasure);
    const { minimum, ideal } = lastMeasure > firstMeasure ? createRestSpring(measures[firstMeasure - 1]) : content;
    const signs = selection.getSignatureWidths(firstMeasure);
    const isFinal = endsMovement(measures, lastMeasure);
    const nextSigns = isFinal ? undefined : selection.getSignatureWidths(lastMeasure + 1);
    const openingBarlineWidth = measureBarline(getOpeningBarline(measures[firstMeasure - 1]));
    const addOpeningBarline = (signsWidth: number): number =>
        signsWidth + openingBarlineWidth + (signsWidth > 0 && openingBarlineWidth > 0 ? BARLINE_SIGN_GAP : 0);
    const closingBarline = getClosingBarline(measures[lastMeasure - 1]);
    const clefWidth = nextSigns?.clefChanges ? nextSigns.clefChanges + BARLINE_SIGN_GAP : 0;
    return {
        systemStart: measureLead(addOpeningBarline(signs.opening), content, true),
        inlineStart: measureLead(addOpeningBarline(signs.signatureChanges), content, false),
        minimum,
        ideal,
        end: clefWidth + measureBarline(closingBarline),
        endsSection: closingBarline.length > 1,
        endsMovement: isFinal,
        courtesy: nextSigns?.signatureChanges ? nextSigns.signatureChanges + COURTESY_END_GAP : 0,
    };
}
