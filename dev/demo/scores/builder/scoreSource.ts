/**
 * A terse source for MusicXML. A voice is a string of tokens separated by spaces:
 *
 * - `F#4:8.` a pitch, then a value and dots that hold until the next value. `C4+E4+G4` is a chord, `r` a rest and `R`
 *   a whole-measure rest.
 * - After a note: `(` and `)` slur, `~` tie, `'` staccato, `^` fermata.
 * - `|`, `||`, `|:`, `:|` and `:|:` barlines; `[1` and `[2` endings of one measure. The first voice's barlines count.
 * - `!mf` a dynamic; `!<`, `!>` and `!|` start and stop a hairpin; `!ped` and `!up` pedal.
 * - `"poco_rit."` words, with `_` for a space; `@Em7` or `@G/B` a chord symbol; `mark=A` a rehearsal mark; `clef=F`.
 */
export type VoiceSource = string;

export type ClefName = 'G' | 'F' | 'C' | 'G8';

export interface StaffSource {
    readonly clef?: ClefName;
    readonly voices: readonly VoiceSource[];
    /**
     * One string per verse, for the first voice: `riv- er`. Tied notes and the later notes of a slur are skipped, and
     * `_` skips any other note.
     */
    readonly lyrics?: readonly string[];
}

export interface PartSource {
    readonly name: string;
    readonly abbreviation?: string;
    /** From written to sounding pitch. */
    readonly transposition?: { readonly steps: number; readonly semitones: number };
    /** The written key, when it differs from the score's. */
    readonly fifths?: number;
    readonly staves: readonly StaffSource[];
}

export interface ScoreSource {
    readonly title?: string;
    readonly composer?: string;
    readonly lyricist?: string;
    readonly fifths?: number;
    readonly mode?: 'major' | 'minor';
    /** Defaults to `4/4`. */
    readonly time?: string;
    /** `bpm` counts quarter notes. */
    readonly tempo?: { readonly text: string; readonly bpm: number };
    readonly hasPickup?: boolean;
    readonly hasBracket?: boolean;
    readonly parts: readonly PartSource[];
}
