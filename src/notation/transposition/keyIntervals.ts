import { SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from '../model';
import type { Interval } from '../model';
import { getIntervalFifths } from '../model/intervals';

/** The key of the instrument on which a concert-pitch part is read. */
export type InstrumentKey = 'C' | 'Bb' | 'Eb' | 'F';

/** From concert pitch to written pitch. */
export const INSTRUMENT_INTERVALS: Readonly<Record<InstrumentKey, Interval>> = {
    C: { steps: 0, semitones: 0 },
    Bb: { steps: 1, semitones: 2 },
    Eb: { steps: 5, semitones: 9 },
    F: { steps: 4, semitones: 7 },
};

// Every key with more accidentals has an enharmonic equivalent with fewer.
const MAX_KEY_FIFTHS = 6;

export function addIntervals(first: Interval, second: Interval): Interval {
    return { steps: first.steps + second.steps, semitones: first.semitones + second.semitones };
}

export function subtractIntervals(first: Interval, second: Interval): Interval {
    return { steps: first.steps - second.steps, semitones: first.semitones - second.semitones };
}

/** The spelling of `semitones` that takes a key of `fifths` to the key with fewest accidentals; flats on a tie. */
export function chooseInterval(fifths: number, semitones: number): Interval {
    if (semitones % SEMITONES_PER_OCTAVE === 0) {
        return { steps: (semitones / SEMITONES_PER_OCTAVE) * STEPS_PER_OCTAVE, semitones };
    }
    // Each further step spells the same pitch 12 fifths flatter.
    const steps = Math.round((fifths + getIntervalFifths({ steps: 0, semitones })) / SEMITONES_PER_OCTAVE);
    return { steps, semitones };
}

/** `interval`, respelled when it would take a key of `fifths` past six accidentals, as a later key change can. */
export function adaptInterval(interval: Interval, fifths: number): Interval {
    const intervalFifths = getIntervalFifths(interval);
    const isReadable = intervalFifths === 0 || Math.abs(fifths + intervalFifths) <= MAX_KEY_FIFTHS;
    return isReadable ? interval : chooseInterval(fifths, interval.semitones);
}
