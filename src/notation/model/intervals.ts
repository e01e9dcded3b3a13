import type { Interval } from './attributes';
import { getDiatonicNumber, getMidiNoteNumber, SEMITONES_PER_OCTAVE, STEPS, STEPS_PER_OCTAVE } from './pitch';
import type { Pitch } from './pitch';

/** How far `interval` moves a key along the line of fifths: 2 for a major second up, 0 for octaves. */
export function getIntervalFifths(interval: Interval): number {
    return interval.semitones * STEPS_PER_OCTAVE - interval.steps * SEMITONES_PER_OCTAVE;
}

export function transposePitch(pitch: Pitch, interval: Interval): Pitch {
    const diatonicNumber = getDiatonicNumber(pitch) + interval.steps;
    const octave = Math.floor(diatonicNumber / STEPS_PER_OCTAVE);
    const step = STEPS[diatonicNumber - octave * STEPS_PER_OCTAVE];
    const alter = getMidiNoteNumber(pitch) + interval.semitones - getMidiNoteNumber({ step, alter: 0, octave });
    return { step, alter, octave };
}
