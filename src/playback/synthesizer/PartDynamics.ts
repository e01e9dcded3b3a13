import type { Direction, PartMeasure, Score } from '../../notation/model';

/** Mezzo-forte, for music before the first dynamic. */
const DEFAULT_VELOCITY = 80;
/** The distance between neighbouring dynamics, such as p and mp. */
const VELOCITY_STEP = 16;
/** Below piano, a whole step down would be close to silence. */
const MAX_DECREASE_RATIO = 1 / 3;
/** A hairpin leads to a dynamic that follows its end within this many quarter notes. */
const HAIRPIN_REACH_QUARTERS = 4;
const WORDS_REACH_QUARTERS = 24;
/** The length of a "cresc." or "dim." that leads to no dynamic. */
const WORDS_DURATION_QUARTERS = 8;
/** Bounds the measures read to start in the middle of a score. */
const MAX_LOOKBACK_MEASURE_COUNT = 8;
const CRESCENDO_WORDS = /\bcresc?(endo)?\b/i;
const DIMINUENDO_WORDS = /\b(dim|dimin|diminuendo|decr|decresc?|decrescendo)\b/i;

// Times in this file are in quarter notes from the start of the written score.

interface DynamicMark {
    readonly time: number;
    readonly velocity: number;
}

/** A hairpin, or words such as "cresc.". */
interface GradualChange {
    readonly time: number;
    /** Absent for words, which last until the next dynamic. */
    readonly endTime?: number;
    /** 1 for a crescendo and -1 for a diminuendo. */
    readonly sign: number;
}

/** A linear change of velocity. The end velocity holds afterwards. */
interface Ramp {
    readonly startTime: number;
    readonly endTime: number;
    readonly startVelocity: number;
    readonly endVelocity: number;
    /** The velocity of the latest dynamic mark. */
    readonly markedVelocity: number;
}

function createConstantRamp({ time, velocity }: DynamicMark): Ramp {
    return { startTime: time, endTime: time, startVelocity: velocity, endVelocity: velocity, markedVelocity: velocity };
}

function interpolateVelocity({ startTime, endTime, startVelocity, endVelocity }: Ramp, time: number): number {
    const fraction = time >= endTime ? 1 : (time - startTime) / (endTime - startTime);
    return startVelocity + (endVelocity - startVelocity) * fraction;
}

function readWordsSign({ items }: Direction): number {
    const text = items.map((item) => (item.kind === 'words' ? item.text : '')).join(' ');
    return Number(CRESCENDO_WORDS.test(text)) - Number(DIMINUENDO_WORDS.test(text));
}

/**
 * A change that leads to no dynamic stays within one step of the marked one, so that a run of hairpins cannot drift:
 * it undoes an opposite change, and starts again from the mark after an equal one.
 */
function computeStepVelocities(velocity: number, markedVelocity: number, sign: number): [start: number, end: number] {
    const displacement = (velocity - markedVelocity) * sign;
    if (displacement < 0) {
        return [velocity, markedVelocity];
    }
    const step = sign > 0 ? VELOCITY_STEP : Math.min(VELOCITY_STEP, Math.round(markedVelocity * MAX_DECREASE_RATIO));
    return [displacement < step ? velocity : markedVelocity, markedVelocity + sign * step];
}

/** The start time of each measure, and then the end time of the last. */
export function listMeasureStartTimes(score: Score): number[] {
    const times = [0];
    score.header.measures.forEach(({ duration }, index) => times.push(times[index] + duration));
    return times;
}

/** The velocity of one part over time, from its dynamics, hairpins and words such as "cresc.". */
export class PartDynamics {
    /** By position: the ramp in force at the barline, then those that start in the measure. */
    private readonly ramps = new Map<number, Ramp[]>();

    constructor(
        private readonly score: Score,
        private readonly partIndex: number,
        private readonly measureStartTimes: readonly number[],
    ) {}

    getVelocity(position: number, onset: number): number {
        const ramps = this.getRamps(position, MAX_LOOKBACK_MEASURE_COUNT);
        const time = this.getTime(position, onset);
        return interpolateVelocity(ramps.findLast(({ startTime }) => startTime <= time) ?? ramps[0], time);
    }

    private getTime(position: number, onset: number): number {
        return this.measureStartTimes[position - 1] + onset;
    }

    private getMeasure(position: number): PartMeasure {
        return this.score.getPartMeasure(this.partIndex, position);
    }

    private getRamps(position: number, lookbackCount: number): Ramp[] {
        let ramps = this.ramps.get(position);
        if (!ramps) {
            ramps = [this.findOpeningRamp(position, lookbackCount)];
            for (const event of this.listEvents(position)) {
                const previous = ramps[ramps.length - 1];
                ramps.push('sign' in event ? this.createRamp(event, position, previous) : createConstantRamp(event));
            }
            this.ramps.set(position, ramps);
        }
        return ramps;
    }

    private findOpeningRamp(position: number, lookbackCount: number): Ramp {
        if (position > 1 && lookbackCount > 0) {
            const previousRamps = this.getRamps(position - 1, lookbackCount - 1);
            return previousRamps[previousRamps.length - 1];
        }
        const velocity = this.getMeasure(position).velocity ?? DEFAULT_VELOCITY;
        return createConstantRamp({ time: this.getTime(position, 0), velocity });
    }

    /** Sorted by time, with a mark before a change that starts with it. */
    private listEvents(position: number): (DynamicMark | GradualChange)[] {
        const { dynamicChanges = [], directions = [] } = this.getMeasure(position);
        const marks = dynamicChanges.map(({ onset, velocity }) => ({ time: this.getTime(position, onset), velocity }));
        const words = directions
            .map((direction) => ({ time: this.getTime(position, direction.onset), sign: readWordsSign(direction) }))
            .filter(({ sign }) => sign !== 0);
        const events = [...marks, ...words, ...this.listHairpins(position, marks)];
        return events.sort((first, second) => first.time - second.time);
    }

    /** A mark in the first half of a hairpin is the level that it leaves, so the hairpin starts again there. */
    private listHairpins(position: number, marks: readonly DynamicMark[]): GradualChange[] {
        return (this.getMeasure(position).spanners ?? []).flatMap((spanner) => {
            if (spanner.kind !== 'hairpin') {
                return [];
            }
            const startTime = this.getTime(spanner.start.position, spanner.start.onset);
            const endTime = this.getTime(spanner.end.position, spanner.end.onset);
            const sign = spanner.type === 'crescendo' ? 1 : -1;
            const restartTimes = marks
                .map(({ time }) => time)
                .filter((time) => time > startTime && time < (startTime + endTime) / 2);
            const times = spanner.start.position === position ? [startTime, ...restartTimes] : restartTimes;
            return times.map((time) => ({ time, endTime, sign }));
        });
    }

    /** The dynamic that `change` leads to, unless an opposite change comes first. */
    private findTargetMark({ time, endTime, sign }: GradualChange, position: number): DynamicMark | undefined {
        const maxTime = endTime === undefined ? time + WORDS_REACH_QUARTERS : endTime + HAIRPIN_REACH_QUARTERS;
        const measureCount = this.score.header.measures.length;
        for (let next = position; next <= measureCount && this.getTime(next, 0) <= maxTime; next++) {
            const event = this.listEvents(next).find(
                (candidate) => candidate.time > time && !('sign' in candidate && candidate.sign === sign),
            );
            if (event) {
                return 'sign' in event || event.time > maxTime ? undefined : event;
            }
        }
        return undefined;
    }

    private createRamp(change: GradualChange, position: number, previous: Ramp): Ramp {
        const { markedVelocity } = previous;
        const velocity = interpolateVelocity(previous, change.time);
        const target = this.findTargetMark(change, position);
        const endTime = change.endTime ?? target?.time ?? change.time + WORDS_DURATION_QUARTERS;
        // A dynamic on the other side, as in a crescendo to a subito piano, is a contrast and not the goal.
        const [startVelocity, endVelocity] =
            target && (target.velocity - velocity) * change.sign > 0
                ? [velocity, target.velocity]
                : computeStepVelocities(velocity, markedVelocity, change.sign);
        return { startTime: change.time, endTime, startVelocity, endVelocity, markedVelocity };
    }
}
