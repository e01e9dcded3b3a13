import { isVisible } from '../../layout/passes/chords';
import { ABOVE, BELOW, getOppositeSide, type Side, toSide } from '../../layout/staffGeometry';
import type { LineStyle } from '../../model';
import type { StaffCanvas } from '../staffCanvas';
import {
    containsMeasure,
    findChord,
    findChordLayout,
    getBreakX,
    getChordCenterX,
    getResumeX,
    listSpanners,
    type PlacedChord,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';

const MIN_BROKEN_LENGTH = 1.8;

/** The horizontal extent of a slur in this system. An end on another system has no chord. */
interface SlurSpan {
    readonly start: PlacedChord | undefined;
    readonly end: PlacedChord | undefined;
    readonly left: number;
    readonly right: number;
}

/** The part of a slur that is in this system. */
export interface SlurSegment extends SlurSpan {
    readonly startStaff: StaffCanvas;
    readonly endStaff: StaffCanvas;
    readonly side: Side;
    /** The chords between the ends that the slur has to clear. */
    readonly spanned: readonly PlacedChord[];
    /** Between two staves: the chords of other voices, which the slur avoids only if it would run through them. */
    readonly nearbyChords: readonly PlacedChord[];
    readonly lineStyle: LineStyle | undefined;
}

function findSpan(context: SystemContext, part: PlacedPart, slur: SpannerOfKind<'slur'>): SlurSpan | undefined {
    const start = findChord(part, slur.start);
    const end = findChord(part, slur.end);
    const isEndMissing =
        (!start && containsMeasure(context, slur.start.position)) ||
        (!end && containsMeasure(context, slur.end.position));
    const right = end ? getChordCenterX(end) : getBreakX(context);
    const left = start ? getChordCenterX(start) : Math.min(getResumeX(context), right - MIN_BROKEN_LENGTH);
    return !isEndMissing && right > left ? { start, end, left, right } : undefined;
}

function listChordsBetween(part: PlacedPart, { left, right }: SlurSpan): PlacedChord[] {
    const between: PlacedChord[] = [];
    for (const { measure, chords } of part.measures) {
        if (measure.right < left || measure.left > right) {
            continue;
        }
        for (const chord of chords) {
            if (chord.x > left && chord.x + chord.layout.width < right && isVisible(chord.layout)) {
                between.push(chord);
            }
        }
    }
    return between;
}

function findSideFromStems({ start, end }: SlurSpan, spanned: readonly PlacedChord[]): Side {
    if (start?.layout.chord.grace) {
        return getOppositeSide(start.layout.stemSide);
    }
    const hasDownStem = [start, end, ...spanned].some(
        (chord) => chord && chord.layout.heads.length > 0 && chord.layout.stemSide === BELOW,
    );
    return hasDownStem ? ABOVE : BELOW;
}

function createSegment(
    context: SystemContext,
    part: PlacedPart,
    slur: SpannerOfKind<'slur'>,
    span: SlurSpan,
): SlurSegment {
    const { start, end, left, right } = span;
    const first = start?.layout ?? findChordLayout(context, part, slur.start);
    const last = end?.layout ?? findChordLayout(context, part, slur.end);
    // A broken slur changes staff on the system where it ends.
    const startStaff = start?.staff ?? part.staves[slur.start.staffIndex];
    const endStaff = end?.staff ?? startStaff;
    // A broken slur looks at its two ends only, so that every system that it passes through agrees.
    const brokenSide = first?.stemSide === ABOVE && last?.stemSide === ABOVE ? BELOW : ABOVE;
    const fixedSide = toSide(slur.placement) ?? first?.voiceSide ?? (start && end ? undefined : brokenSide);
    const likelySide = fixedSide ?? ABOVE;
    const between = listChordsBetween(part, span);
    const spanned = between.filter(({ staff, layout }) => {
        const isOwnVoice = layout.voice.id === first?.voice.id || layout.voice.id === last?.voice.id;
        // Between two staves, a slur that cleared the other voices would go around the whole system.
        if (startStaff !== endStaff) {
            return isOwnVoice && (staff === startStaff || staff === endStaff);
        }
        return staff === startStaff && (isOwnVoice || (layout.voiceSide ?? likelySide) === likelySide);
    });
    const nearbyChords = startStaff === endStaff ? [] : between.filter((chord) => !spanned.includes(chord));
    const side = fixedSide ?? findSideFromStems(span, spanned);
    return { start, end, left, right, startStaff, endStaff, side, spanned, nearbyChords, lineStyle: slur.lineStyle };
}

/** Shortest first, since an outer slur has to clear the inner ones. */
export function listSlurSegments(context: SystemContext, part: PlacedPart): SlurSegment[] {
    const segments: SlurSegment[] = [];
    for (const slur of listSpanners(part, 'slur')) {
        const span = findSpan(context, part, slur);
        if (!span) {
            continue;
        }
        const segment = createSegment(context, part, slur, span);
        // Exporters repeat a slur for each note of a chord.
        const isRepeated = segments.some(
            ({ start, end, side, startStaff }) =>
                start === segment.start &&
                end === segment.end &&
                side === segment.side &&
                startStaff === segment.startStaff,
        );
        if (!isRepeated) {
            segments.push(segment);
        }
    }
    return segments.sort((first, second) => first.right - first.left - (second.right - second.left));
}
