export const STEPS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export const STEPS_PER_OCTAVE = 7;
export const SEMITONES_PER_OCTAVE = 12;

export type Step = (typeof STEPS)[number];

export interface PitchClass {
    readonly step: Step;
    /** Semitones; fractional for microtones. */
    readonly alter: number;
}

export interface Pitch extends PitchClass {
    /** Middle C starts octave 4. */
    readonly octave: number;
}

const STEP_INDICES: Readonly<Record<Step, number>> = { C: 0, D: 1, E: 2, F: 3, G: 4, A: 5, B: 6 };
const STEP_SEMITONES: Readonly<Record<Step, number>> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

/** Diatonic steps above C0. */
export function getDiatonicNumber(pitch: Pick<Pitch, 'step' | 'octave'>): number {
    return pitch.octave * STEPS_PER_OCTAVE + STEP_INDICES[pitch.step];
}

/** The MIDI note number of `pitch` itself, without an instrument's transposition. Fractional for microtones. */
export function getMidiNoteNumber(pitch: Pitch): number {
    return (pitch.octave + 1) * SEMITONES_PER_OCTAVE + STEP_SEMITONES[pitch.step] + pitch.alter;
}

/** ASCII form: `F#4`, `Bb3`. Microtonal alterations are truncated towards zero. */
export function formatPitch(pitch: Pitch): string {
    const sign = pitch.alter > 0 ? '#' : 'b';
    return `${pitch.step}${sign.repeat(Math.abs(Math.trunc(pitch.alter)))}${pitch.octave}`;
}
