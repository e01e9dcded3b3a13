import type { NoteValue, Placement } from './notes';
import type { PitchClass } from './pitch';

export interface BeatUnit {
    readonly value: NoteValue;
    readonly dotCount?: number;
}

export type DirectionItem =
    | {
          readonly kind: 'words';
          /** May hold `\n`. A space at either end separates it from the neighbouring item. */
          readonly text: string;
          readonly isItalic?: true;
          readonly isBold?: true;
          readonly isEnclosed?: true;
      }
    /** `text` has only the letters p, m, f, r, s, z and n; any other dynamic becomes italic words. */
    | { readonly kind: 'dynamic'; readonly text: string }
    | {
          readonly kind: 'metronome';
          readonly beatUnit: BeatUnit;
          /** The right of the equals sign is either text (`120`, `c. 60-72`) or a second beat unit. */
          readonly perMinute?: string;
          readonly equivalentUnit?: BeatUnit;
          readonly hasParentheses?: true;
      }
    | { readonly kind: 'rehearsal'; readonly text: string }
    | { readonly kind: 'segno' }
    | { readonly kind: 'coda' }
    /** A pedal sign that has no partner; a pair becomes a `pedal` spanner. */
    | { readonly kind: 'pedal'; readonly type: 'down' | 'up' };

/** Items that are set side by side as one line. */
export interface Direction {
    /** Between 0 and the measure's duration, the file's offset included. It need not be the onset of a chord. */
    readonly onset: number;
    readonly staffIndex: number;
    readonly placement: Placement;
    readonly items: readonly DirectionItem[];
    /** Set on system directions: tempo text is bold, and a jump (D.C., Fine, To Coda) is right-aligned at the barline. */
    readonly role?: 'tempo' | 'jump';
}

export interface ChordSymbol {
    readonly onset: number;
    readonly staffIndex: number;
    /** Absent for N.C. and for Roman numerals, where `suffix` is the whole text. */
    readonly root?: PitchClass;
    /** The kind and degrees as printed, with U+266F and U+266D for signs: `m7(♭5)`. */
    readonly suffix: string;
    readonly bass?: PitchClass;
}

/** A playback level, from a dynamic mark or a `sound` element. It applies to the whole part. */
export interface DynamicChange {
    readonly onset: number;
    /** MIDI velocity, 1 to 127. */
    readonly velocity: number;
}
