/** One key press among those that a written note becomes. Times are in quarter notes from the start of the measure. */
export interface Strike {
    readonly onset: number;
    readonly endOnset: number;
    /** From the written note. */
    readonly semitones: number;
}

export interface NoteSpan {
    readonly onset: number;
    readonly duration: number;
}

/** Twelve notes a second at the written tempo: a brisk trill, and the limit of an unmeasured tremolo. */
export const FAST_NOTE_MS = 80;

/** Bounds the work for a note of absurd length. */
export const MAX_STRIKE_COUNT = 256;

/** One strike of `stepDuration` for each of `semitoneSequence`. The last lasts until the end of `span`. */
export function listStrikes(span: NoteSpan, semitoneSequence: readonly number[], stepDuration: number): Strike[] {
    return semitoneSequence.map((semitones, index) => ({
        onset: span.onset + index * stepDuration,
        endOnset: span.onset + (index === semitoneSequence.length - 1 ? span.duration : (index + 1) * stepDuration),
        semitones,
    }));
}
