import type { Placement } from './notes';

export interface SpannerPoint {
    /** The 1-based measure position. */
    readonly position: number;
    readonly onset: number;
    readonly staffIndex: number;
    /**
     * The note or rest at this end. Present for ties, slurs, glissandi, trill lines and lyric lines. The other kinds
     * end at a time, which may be the measure's duration.
     */
    readonly noteIndex?: number;
}

export type LineStyle = 'solid' | 'dashed' | 'dotted' | 'wavy';

export type SpannerShape =
    | { readonly kind: 'tie'; readonly lineStyle?: LineStyle }
    | { readonly kind: 'slur'; readonly lineStyle?: LineStyle }
    | { readonly kind: 'glissando'; readonly lineStyle: LineStyle; readonly text?: string }
    /** The wavy line only; the tr sign is a `trill-mark` on the first chord. It lasts through the end note. */
    | { readonly kind: 'trillLine' }
    | { readonly kind: 'hairpin'; readonly type: 'crescendo' | 'diminuendo' }
    /** `octaves` is 1 for 8va, -1 for 8vb and 2 for 15ma. It covers the notes whose onset is before the end. */
    | { readonly kind: 'octaveShift'; readonly octaves: number }
    /** A pedal change ends one spanner and starts the next at the same time. */
    | {
          readonly kind: 'pedal';
          readonly hasLine: boolean;
          readonly hasSign: boolean;
          readonly startsWithChange?: true;
          readonly endsWithChange?: true;
      }
    /** Dashes after words such as cresc., or a bracket. */
    | {
          readonly kind: 'line';
          readonly lineStyle: LineStyle;
          readonly startHook?: 'up' | 'down';
          readonly endHook?: 'up' | 'down';
      }
    /** From a syllable to the next one of its word. */
    | { readonly kind: 'lyricHyphen'; readonly verseIndex: number }
    /** From a syllable to the last note of its melisma. */
    | { readonly kind: 'lyricExtender'; readonly verseIndex: number };

/** Listed, with both ends, in every measure from `start.position` to `end.position`. */
export type Spanner = SpannerShape & {
    /** Unique within the part. */
    readonly id: number;
    readonly start: SpannerPoint;
    readonly end: SpannerPoint;
    /** The file's choice; absent when the engraver decides. */
    readonly placement?: Placement;
};
