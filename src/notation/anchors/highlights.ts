import type { Box, EngravedSystem, StaffBounds } from '../engraving/engravedSystem';
import { findTimeX } from '../engraving/timeColumns';
import type { AnnotationContent, AnnotationOfType } from './annotation';
import { getAnnotationRange, listAnnotationStaves } from './annotationIndex';
import { createAnchor } from './createAnchor';
import { expandBox, getBoxCenter } from './geometry';
import type { ScoreHit } from './hitTest';
import { findAnchorNote, findMeasureBounds, findStaffBounds, isSameStaff, roundTime } from './measureBox';
import type { HighlightShape } from './shapes';

type Highlight = AnnotationOfType<'highlight'>;

// In staff spaces.
const NOTE_PADDING = 0.7;
const STAFF_PADDING = 0.7;
/** How far a range reaches beyond the centre of its first and last note. */
export const RANGE_PADDING = 1.1;
// Keeps the highlights of adjacent measures apart.
const BARLINE_INSET = 0.15;

/** Highlights the note that was hit, or else its measure. */
export function createHighlight(hit: ScoreHit): AnnotationContent<'highlight'> {
    const staffOffsetY = hit.note ? getBoxCenter(hit.note).y - hit.staff.top : 0;
    return {
        type: 'highlight',
        anchor: createAnchor(hit, hit.note, staffOffsetY),
        payload: hit.note ? { time: roundTime(hit.timeFraction) } : {},
    };
}

function listCoveredStaves(start: ScoreHit, end: ScoreHit): readonly StaffBounds[] {
    const { staves } = start.system.bounds;
    const indexes = [start, end].map((hit) => staves.findIndex((staff) => isSameStaff(staff, hit.staff)));
    const isSameSystem = start.system.firstMeasure === end.system.firstMeasure;
    return isSameSystem ? staves.slice(Math.min(...indexes), Math.max(...indexes) + 1) : [start.staff];
}

/** Highlights from one hit to another, in either direction, on every staff that a drag within one system crosses. */
export function createRangeHighlight(start: ScoreHit, end: ScoreHit): AnnotationContent<'highlight'> {
    const isForward = start.measure + start.timeFraction <= end.measure + end.timeFraction;
    const [first, last] = isForward ? [start, end] : [end, start];
    const staves = listCoveredStaves(start, end).map(({ part, staffIndex }) => ({ part, staffIndex }));
    return {
        type: 'highlight',
        anchor: { ...staves[0], measure: first.measure, noteIndex: null, staffOffsetY: 0 },
        payload: {
            lastMeasure: last.measure,
            range: { startTime: roundTime(first.timeFraction), endTime: roundTime(last.timeFraction), staves },
        },
    };
}

function findHorizontalExtent(highlight: Highlight, system: EngravedSystem): { left: number; right: number } {
    const { firstMeasure, lastMeasure } = getAnnotationRange(highlight);
    const { measures } = system.bounds;
    const first = findMeasureBounds(system, firstMeasure);
    const last = findMeasureBounds(system, lastMeasure);
    const left = (first ?? measures[0]).left + BARLINE_INSET;
    const right = (last ?? measures[measures.length - 1]).right - BARLINE_INSET;
    const { range, time } = highlight.payload;
    const startTime = range?.startTime ?? time;
    const endTime = range?.endTime ?? time;
    return {
        left: first && startTime !== undefined ? findTimeX(first, startTime) - RANGE_PADDING : left,
        right: last && endTime !== undefined ? findTimeX(last, endTime) + RANGE_PADDING : right,
    };
}

export function resolveHighlight(highlight: Highlight, system: EngravedSystem): HighlightShape[] {
    const measure = Math.max(highlight.anchor.measure, system.firstMeasure);
    const { type: kind, id: annotationId, color } = highlight;
    const note = findAnchorNote(system, highlight.anchor);
    if (note) {
        const { part, staffIndex, noteIndex } = note;
        return [
            { kind, annotationId, color, measure, part, staffIndex, noteIndex, box: expandBox(note, NOTE_PADDING) },
        ];
    }
    const { left, right } = findHorizontalExtent(highlight, system);
    return listAnnotationStaves(highlight).flatMap((reference) => {
        const staff = findStaffBounds(system, reference);
        if (!staff) {
            return [];
        }
        const box: Box = { x: left, y: staff.top, width: Math.max(right - left, 0), height: staff.height };
        const { part, staffIndex } = staff;
        return [{ kind, annotationId, color, measure, part, staffIndex, box: expandBox(box, 0, STAFF_PADDING) }];
    });
}
