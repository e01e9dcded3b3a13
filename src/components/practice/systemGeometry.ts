import { findMeasureBounds } from '../../notation/anchors/measureBox';
import type { EngravedSystem } from '../../notation/engraving/engravedSystem';

// In staff spaces.
const BAND_MARGIN = 1.8;
const LYRIC_MARGIN = 0.5;

/** In pixels from the system's top left corner. */
export interface Band {
    readonly left: number;
    readonly top: number;
    readonly width: number;
    readonly height: number;
}

/** The area of a range of measures, over all staves and their lyrics. Null when the system holds none of them. */
export function computeBand(system: EngravedSystem, firstMeasure: number, lastMeasure: number): Band | null {
    const first = findMeasureBounds(system, Math.max(firstMeasure, system.firstMeasure));
    const last = findMeasureBounds(system, Math.min(lastMeasure, system.lastMeasure));
    if (!first || !last) {
        return null;
    }
    const { staves, lyrics } = system.bounds;
    const lastStaff = staves[staves.length - 1];
    const top = Math.max(0, staves[0].top - BAND_MARGIN);
    const lyricBottoms = lyrics.map((lyric) => lyric.y + lyric.height + LYRIC_MARGIN);
    const bottom = Math.min(system.height, Math.max(lastStaff.top + lastStaff.height + BAND_MARGIN, ...lyricBottoms));
    const { left } = first;
    const scale = system.staffSpacePx;
    return { left: left * scale, top: top * scale, width: (last.right - left) * scale, height: (bottom - top) * scale };
}
