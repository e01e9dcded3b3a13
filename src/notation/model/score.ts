import type { InnerBarline, StaffChange, StaffState } from './attributes';
import type { ChordSymbol, Direction, DynamicChange } from './directions';
import type { ScoreHeader } from './header';
import type { Voice } from './notes';
import type { Spanner } from './spanners';

/** A staff whose notes are replaced by a sign. The notes stay in the model for playback. */
export interface MeasureStyle {
    readonly staffIndex: number;
    /** `slash` draws one stemless slash per beat. Slashes with stems arrive as notes with a slash notehead. */
    readonly kind: 'measureRepeat' | 'slash';
    /** For `measureRepeat`: the number of measures that one sign repeats, and this measure's index among them. */
    readonly measureCount?: number;
    readonly measureOffset?: number;
}

/** One part's measure, complete enough to lay out or play without reading any other. Times are in quarter notes. */
export interface PartMeasure {
    /** The state of each of the part's staves at onset 0. */
    readonly staves: readonly StaffState[];
    /** Sorted by onset. */
    readonly changes?: readonly StaffChange[];
    /** May be empty, and may leave a staff without chords. */
    readonly voices: readonly Voice[];
    readonly directions?: readonly Direction[];
    readonly chordSymbols?: readonly ChordSymbol[];
    readonly spanners?: readonly Spanner[];
    readonly innerBarlines?: readonly InnerBarline[];
    readonly styles?: readonly MeasureStyle[];
    /** The MIDI velocity in force at the start of the measure; absent before the part's first dynamic. */
    readonly velocity?: number;
    readonly dynamicChanges?: readonly DynamicChange[];
}

/** An immutable score whose measures are loaded on demand. */
export interface Score {
    readonly header: ScoreHeader;
    /** `partIndex` indexes `header.parts`; `position` is 1-based. Throws a RangeError outside the score. */
    getPartMeasure(partIndex: number, position: number): PartMeasure;
}

export function assertMeasureExists(header: ScoreHeader, partIndex: number, position: number): void {
    if (!header.parts[partIndex] || !header.measures[position - 1]) {
        throw new RangeError(
            `No measure at partIndex=${partIndex}, position=${position} ` +
                `(partCount=${header.parts.length}, measureCount=${header.measures.length})`,
        );
    }
}
