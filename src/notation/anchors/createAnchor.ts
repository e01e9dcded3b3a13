import type { NoteBounds, StaffBounds } from '../engraving/engravedSystem';
import type { AnnotationAnchor, AnnotationContent } from './annotation';
import { clamp, findMinimum, getBoxCenter, roundToDecimals } from './geometry';
import type { ScoreHit } from './hitTest';
import { isSameStaff, roundTime } from './measureBox';
import { ANNOTATION_SYMBOLS, type AnnotationSymbol } from './symbols';

// In staff spaces.
const LABEL_DISTANCE = 1.6;
const MAX_LABEL_DISTANCE = 14;
const COLUMN_SNAP_DISTANCE = 1.6;
// A fingering's preferred position follows its note by this fraction, so a chord's fingerings stack in pitch order.
const FINGERING_PITCH_RATIO = 0.05;

type StaffSide = 'above' | 'below';

export function createAnchor(hit: ScoreHit, note: NoteBounds | null, staffOffsetY: number): AnnotationAnchor {
    return {
        part: hit.staff.part,
        staffIndex: hit.staff.staffIndex,
        measure: note?.measure ?? hit.measure,
        noteIndex: note?.noteIndex ?? null,
        staffOffsetY: roundToDecimals(staffOffsetY, 3),
    };
}

/** The note that was hit, or else the nearest one within `maxDistanceX` staff spaces on the same staff. */
export function findNoteInColumn(hit: ScoreHit, maxDistanceX: number): NoteBounds | null {
    if (hit.note) {
        return hit.note;
    }
    const getDistanceX = (note: NoteBounds): number => Math.abs(getBoxCenter(note).x - hit.point.x);
    const candidates = hit.system.bounds.notes.filter(
        (note) => isSameStaff(note, hit.staff) && note.measure === hit.measure && getDistanceX(note) <= maxDistanceX,
    );
    return candidates.length > 0 ? findMinimum(candidates, getDistanceX) : null;
}

function getSideOffset(staff: StaffBounds, side: StaffSide): number {
    return side === 'above' ? -LABEL_DISTANCE : staff.height + LABEL_DISTANCE;
}

/** Limited, so that a tap in the empty space after the last system does not stretch that system. */
export function getDropOffset({ point, staff }: ScoreHit): number {
    return clamp(point.y - staff.top, -MAX_LABEL_DISTANCE, staff.height + MAX_LABEL_DISTANCE);
}

/** A label goes where the finger is when that is outside the staff, and otherwise on its usual side. */
export function positionLabel(hit: ScoreHit, defaultSide: StaffSide): { anchor: AnnotationAnchor; time: number } {
    const note = findNoteInColumn(hit, COLUMN_SNAP_DISTANCE);
    const staffOffsetY = hit.isOnStaff ? getSideOffset(hit.staff, defaultSide) : getDropOffset(hit);
    return { anchor: createAnchor(hit, note, staffOffsetY), time: roundTime(note?.timeFraction ?? hit.timeFraction) };
}

export function createText(hit: ScoreHit, text: string): AnnotationContent<'text'> {
    const { anchor, time } = positionLabel(hit, 'above');
    return { type: 'text', anchor, payload: { text, time } };
}

export function createSymbol(hit: ScoreHit, symbol: AnnotationSymbol): AnnotationContent<'symbol'> {
    // Vocal staves carry their dynamics above, clear of the lyrics.
    const hasLyrics = hit.system.bounds.lyrics.some((lyric) => isSameStaff(lyric, hit.staff));
    const isDynamic = ANNOTATION_SYMBOLS[symbol].group === 'dynamics';
    const isBelow = symbol.startsWith('keyboardPedal') || (isDynamic && !hasLyrics);
    const { anchor, time } = positionLabel(hit, isBelow ? 'below' : 'above');
    return { type: 'symbol', anchor, payload: { symbol, time } };
}

/** The left hand's fingerings go below a grand staff. */
export function createFingering(note: NoteBounds, staff: StaffBounds, text: string): AnnotationContent<'fingering'> {
    const { part, staffIndex, measure, noteIndex } = note;
    const pitchOffset = (getBoxCenter(note).y - staff.top) * FINGERING_PITCH_RATIO;
    const staffOffsetY = roundToDecimals(getSideOffset(staff, staffIndex > 0 ? 'below' : 'above') + pitchOffset, 3);
    return {
        type: 'fingering',
        anchor: { part, staffIndex, measure, noteIndex, staffOffsetY },
        payload: { text, time: roundTime(note.timeFraction) },
    };
}
