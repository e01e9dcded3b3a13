import type { MeasureSummary, SpannerPoint, SpannerShape } from '../../model';
import { compareTimes } from '../../model/time';
import type { SpannerMark } from '../reading/drafts';
import { addSpanner } from './spannerList';
import type { SpannerList } from './spannerList';

interface LocatedMark {
    readonly mark: SpannerMark;
    readonly point: SpannerPoint;
}

export interface SpannerTracker {
    readonly list: SpannerList;
    readonly summaries: readonly MeasureSummary[];
    /** The starts that await a stop, oldest first, by `SpannerMark.key`. */
    readonly openStarts: Map<string, LocatedMark[]>;
    /** Where the last stop without a start was, by `SpannerMark.key`. */
    readonly unpairedStops: Map<string, SpannerPoint>;
}

// Bounds the search for a partner in a file full of unpaired marks.
const MAX_PENDING_MARKS = 16;

function canPair(start: LocatedMark, stop: LocatedMark): boolean {
    const order = compareTimes(start.point, stop.point);
    if (order !== 0) {
        return order < 0;
    }
    // A grace note shares the onset of its main note.
    return (start.point.noteIndex ?? 0) < (stop.point.noteIndex ?? 0) && start.mark.voiceId === stop.mark.voiceId;
}

function isOneNoteTrill(start: LocatedMark, stop: LocatedMark): boolean {
    const isSameNote = start.point.position === stop.point.position && start.point.noteIndex === stop.point.noteIndex;
    return start.mark.shape.kind === 'trillLine' && isSameNote;
}

function isSameLine(first: SpannerMark, second: SpannerMark): boolean {
    return first.voiceId === undefined ? first.staffIndex === second.staffIndex : first.voiceId === second.voiceId;
}

function mergeShapes(start: SpannerShape, stop: SpannerShape): SpannerShape {
    if (start.kind === 'pedal' && stop.kind === 'pedal') {
        return { ...start, endsWithChange: stop.endsWithChange };
    }
    return start.kind === 'line' && stop.kind === 'line' ? { ...start, endHook: stop.endHook } : start;
}

function addPair(tracker: SpannerTracker, start: LocatedMark, stop: LocatedMark): void {
    const shape = mergeShapes(start.mark.shape, stop.mark.shape);
    let [startPoint, endPoint] = [start.point, stop.point];
    if (endPoint.noteIndex === undefined) {
        const getDuration = (position: number): number => tracker.summaries[position - 1].duration;
        endPoint = { ...endPoint, staffIndex: startPoint.staffIndex };
        // A line that starts or stops on a barline has no part in the measure on the other side of it.
        if (startPoint.onset >= getDuration(startPoint.position) && startPoint.position < endPoint.position) {
            startPoint = { ...startPoint, position: startPoint.position + 1, onset: 0 };
        }
        if (endPoint.onset === 0 && endPoint.position > startPoint.position && shape.kind !== 'pedal') {
            endPoint = { ...endPoint, position: endPoint.position - 1, onset: getDuration(endPoint.position - 1) };
        }
    }
    const isEmpty = endPoint.noteIndex === undefined && compareTimes(startPoint, endPoint) >= 0;
    if (!start.mark.isHidden && !isEmpty) {
        addSpanner(tracker.list, shape, startPoint, endPoint, start.mark.placement);
    }
}

function addUntilBarline(tracker: SpannerTracker, start: LocatedMark): void {
    const measureEnd = { ...start.point, onset: tracker.summaries[start.point.position - 1].duration };
    addPair(tracker, start, { mark: start.mark, point: measureEnd });
}

/** A pedal sign, a trill line and a hairpin mean something without a stop. Other unpaired marks are dropped. */
function addUnpaired(tracker: SpannerTracker, { mark, point }: LocatedMark): void {
    const { shape } = mark;
    if (mark.isHidden) {
        return;
    }
    if (shape.kind === 'trillLine' && mark.type === 'start') {
        addSpanner(tracker.list, shape, point, point, mark.placement);
    } else if (shape.kind === 'hairpin' && mark.type === 'start') {
        addUntilBarline(tracker, { mark, point });
    } else if (shape.kind === 'pedal' && (mark.type === 'start' || !shape.hasLine)) {
        (tracker.list.measures[point.position - 1].directions ??= []).push({
            onset: point.onset,
            staffIndex: point.staffIndex,
            placement: 'below',
            items: [{ kind: 'pedal', type: mark.type === 'start' ? 'down' : 'up' }],
        });
    }
}

/** Returns whether `stop` found a start. Exporters reuse numbers across voices, so its own voice is tried first. */
function closeSpanner(tracker: SpannerTracker, stop: LocatedMark): boolean {
    const starts = tracker.openStarts.get(stop.mark.key) ?? [];
    const candidates = starts.filter((start) => canPair(start, stop));
    const start =
        candidates.findLast((candidate) => isSameLine(candidate.mark, stop.mark)) ??
        starts.find((candidate) => isOneNoteTrill(candidate, stop)) ??
        candidates.at(-1);
    if (!start) {
        return false;
    }
    addPair(tracker, start, stop);
    const supersededStarts = candidates.filter(
        (other) => isSameLine(other.mark, start.mark) && compareTimes(other.point, start.point) < 0,
    );
    supersededStarts.forEach((other) => addUnpaired(tracker, other));
    tracker.openStarts.set(
        stop.mark.key,
        starts.filter((other) => other !== start && !supersededStarts.includes(other)),
    );
    return true;
}

/** Returns whether `stop` ends a line that has no length. Left open, its start would take a later stop. */
function closeEmptyLine(tracker: SpannerTracker, stop: LocatedMark): boolean {
    const starts = tracker.openStarts.get(stop.mark.key) ?? [];
    const index = starts.findLastIndex(
        ({ point }) => point.staffIndex === stop.point.staffIndex && compareTimes(point, stop.point) === 0,
    );
    if (index < 0 || stop.point.noteIndex !== undefined) {
        return false;
    }
    const [start] = starts.splice(index, 1);
    if (start.mark.shape.kind === 'hairpin' || start.mark.shape.kind === 'pedal') {
        addUntilBarline(tracker, start);
    }
    return true;
}

/** MuseScore writes the stop of a line that has no length just before its start. Left open, it would take a later stop. */
function followsOwnStop(tracker: SpannerTracker, { mark, point }: LocatedMark): boolean {
    const stop = tracker.unpairedStops.get(mark.key);
    if (
        !stop ||
        stop.staffIndex !== point.staffIndex ||
        (mark.shape.kind !== 'line' && mark.shape.kind !== 'hairpin')
    ) {
        return false;
    }
    const isAtBarline = stop.onset === tracker.summaries[stop.position - 1].duration && point.onset === 0;
    return compareTimes(stop, point) === 0 || (isAtBarline && stop.position === point.position - 1);
}

function openSpanner(tracker: SpannerTracker, start: LocatedMark): void {
    const starts = [...(tracker.openStarts.get(start.mark.key) ?? []), start];
    starts.splice(0, starts.length - MAX_PENDING_MARKS).forEach((oldest) => addUnpaired(tracker, oldest));
    tracker.openStarts.set(start.mark.key, starts);
}

/** A part has one sustain pedal, so its marks follow each other in time whichever voice the file writes them in. */
function orderMarks(marks: readonly SpannerMark[]): readonly SpannerMark[] {
    const pedalMarks = marks.filter(({ shape }) => shape.kind === 'pedal');
    if (pedalMarks.length < 2) {
        return marks;
    }
    pedalMarks.sort((first, second) => first.onset - second.onset);
    return marks.filter(({ shape }) => shape.kind !== 'pedal').concat(pedalMarks);
}

/** Pairs the marks of one measure. A stop may precede its start in the file when they are in different voices. */
export function pairSpannerMarks(tracker: SpannerTracker, marks: readonly SpannerMark[], position: number): void {
    const { duration } = tracker.summaries[position - 1];
    const earlyStops: LocatedMark[] = [];
    for (const mark of orderMarks(marks)) {
        const { staffIndex, noteIndex } = mark;
        const located = { mark, point: { position, onset: Math.min(mark.onset, duration), staffIndex, noteIndex } };
        if (mark.type === 'stop') {
            if (!closeSpanner(tracker, located) && !closeEmptyLine(tracker, located)) {
                tracker.unpairedStops.set(mark.key, located.point);
                earlyStops.push(located);
                earlyStops
                    .splice(0, earlyStops.length - MAX_PENDING_MARKS)
                    .forEach((stop) => addUnpaired(tracker, stop));
            }
            continue;
        }
        const stopIndex = earlyStops.findIndex((stop) => stop.mark.key === mark.key && canPair(located, stop));
        if (stopIndex >= 0) {
            addPair(tracker, located, earlyStops.splice(stopIndex, 1)[0]);
        } else if (followsOwnStop(tracker, located)) {
            addUnpaired(tracker, located);
        } else {
            openSpanner(tracker, located);
        }
    }
    earlyStops.forEach((stop) => addUnpaired(tracker, stop));
}

export function finishSpanners(tracker: SpannerTracker): void {
    for (const starts of tracker.openStarts.values()) {
        starts.forEach((start) => addUnpaired(tracker, start));
    }
}
