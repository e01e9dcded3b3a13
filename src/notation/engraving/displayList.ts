import type { TextFont } from '../fonts/textMetrics';

/** Filled outlines of one staff or one system, merged into a single SVG path. Nothing is stroked. */
export interface DisplayPath {
    readonly role: 'staffLines' | 'notation';
    readonly data: string;
    /** Vertical translation to apply to `data`. */
    readonly offsetY: number;
    /** Vertical extent after the translation, so that a tile can skip the paths outside it. */
    readonly top: number;
    readonly bottom: number;
}

/** Left-aligned text on one baseline. */
export interface TextRun {
    readonly text: string;
    /** As SVG's `x` attribute: one position, or one per character where a line of syllables is merged. */
    readonly x: readonly number[];
    readonly y: number;
    readonly font: TextFont;
    readonly fontSize: number;
}

/** Plain JSON in display units, drawn with `viewBox="0 0 width height"`. It holds no colours. */
export interface DisplayList {
    readonly width: number;
    readonly height: number;
    readonly paths: readonly DisplayPath[];
    readonly texts: readonly TextRun[];
}

/** A display list and the size in pixels at which it is shown. */
export interface Drawing {
    readonly displayList: DisplayList;
    readonly widthPx: number;
    readonly heightPx: number;
}
