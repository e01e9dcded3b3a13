import type { ScoreHeader, TimeFraction } from '../notation/model';

const QUARTERS_PER_WHOLE = 4;
const COMPOUND_GROUP_SIZE = 3;
const MAX_BEAT_COUNT = 64;
const ONSET_TOLERANCE = 1e-6;
const COMMON_TIME: readonly TimeFraction[] = [{ beats: '4', beatType: 4 }];

export interface Beat {
    /** Quarter notes from the start of the measure. Negative for a beat that precedes a pickup. */
    readonly onset: number;
    /** From 1, the downbeat. */
    readonly number: number;
}

interface MeasureMeter {
    /** The beats of one complete measure. */
    readonly beats: readonly Beat[];
    /** Quarter notes in one complete measure. */
    readonly duration: number;
}

/** In quarter notes. 6/8 has two dotted beats, and 3+2/8 a long and a short one. */
function listBeatDurations({ beats, beatType }: TimeFraction): number[] {
    const unitDuration = QUARTERS_PER_WHOLE / beatType;
    const groupSizes = beats.split('+').map(Number);
    if (groupSizes.length > 1) {
        return groupSizes.map((groupSize) => groupSize * unitDuration);
    }
    const [unitCount] = groupSizes;
    const isCompound = unitCount > COMPOUND_GROUP_SIZE && unitCount % COMPOUND_GROUP_SIZE === 0;
    const groupSize = isCompound ? COMPOUND_GROUP_SIZE : 1;
    return Array.from({ length: Math.min(unitCount / groupSize, MAX_BEAT_COUNT) }, () => groupSize * unitDuration);
}

/** A repeat sign in the middle of a measure is usually written as two short measures. */
function completesPreviousMeasure({ measures }: ScoreHeader, position: number, meterDuration: number): boolean {
    const [previous, measure] = [measures[position - 2], measures[position - 1]];
    const isSplit = position > 1 && (previous.repeatCount !== undefined || measure.startsRepeat === true);
    return isSplit && Math.abs(previous.duration + measure.duration - meterDuration) < ONSET_TOLERANCE;
}

/** Music without a meter is counted in common time. */
function getMeasureMeter(header: ScoreHeader, position: number): MeasureMeter {
    const time = header.measures.findLast((measure, index) => index < position && measure.time)?.time;
    const writtenDurations = time?.fractions.flatMap(listBeatDurations).filter((duration) => duration > 0) ?? [];
    const beatDurations = writtenDurations.length > 0 ? writtenDurations : COMMON_TIME.flatMap(listBeatDurations);
    const duration = beatDurations.reduce((sum, beatDuration) => sum + beatDuration, 0);

    const measure = header.measures[position - 1];
    const isPickup =
        measure.duration < duration &&
        (position === 1 || measure.isImplicit || completesPreviousMeasure(header, position, duration));
    let nextOnset = isPickup ? measure.duration - duration : 0;
    const beats = beatDurations.map((beatDuration, index) => {
        const onset = nextOnset;
        nextOnset += beatDuration;
        return { onset: Math.abs(onset) < ONSET_TOLERANCE ? 0 : onset, number: index + 1 };
    });
    return { beats, duration };
}

/** The beats that fall within the measure. */
export function listMeasureBeats(header: ScoreHeader, position: number): Beat[] {
    const { duration } = header.measures[position - 1];
    const { beats } = getMeasureMeter(header, position);
    return beats.filter(({ onset }) => onset >= 0 && onset < duration - ONSET_TOLERANCE);
}

/** One complete measure and then the beats that precede a pickup. Every onset is negative. */
export function listCountInBeats(header: ScoreHeader, position: number): Beat[] {
    const { beats, duration } = getMeasureMeter(header, position);
    const previousBeats = beats.map((beat) => ({ ...beat, onset: beat.onset - duration }));
    return [...previousBeats, ...beats.filter(({ onset }) => onset < 0)];
}
