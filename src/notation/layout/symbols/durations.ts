import type { GlyphName } from '../../fonts/glyphs';
import type { NoteValue } from '../../model';
import { ABOVE, type Side } from '../staffGeometry';

const FLAGGED_VALUES = ['8th', '16th', '32nd', '64th', '128th', '256th', '512th', '1024th'] as const;
const LONG_RESTS = ['restMaxima', 'restLonga', 'restDoubleWhole', 'restWhole', 'restHalf', 'restQuarter'] as const;
const RESTS: readonly GlyphName[] = [...LONG_RESTS, ...FLAGGED_VALUES.map((value) => `rest${value}` as const)];
const UP_FLAGS = FLAGGED_VALUES.map((value) => `flag${value}Up` as const);
const DOWN_FLAGS = FLAGGED_VALUES.map((value) => `flag${value}Down` as const);
const MAXIMA_VALUE = 0.125;

export function countFlags(value: NoteValue): number {
    return value < 8 ? 0 : Math.min(FLAGGED_VALUES.length, Math.round(Math.log2(value)) - 2);
}

/** `value` is an eighth or shorter. */
export function getFlagName(value: NoteValue, stemSide: Side): GlyphName {
    return (stemSide === ABOVE ? UP_FLAGS : DOWN_FLAGS)[countFlags(value) - 1];
}

export function getRestName(value: NoteValue): GlyphName {
    const index = Math.round(Math.log2(value / MAXIMA_VALUE));
    return RESTS[Math.max(0, Math.min(RESTS.length - 1, index))];
}
