import { getFrameBottom, type SystemFrames } from './SystemFrames';

/** A system's own margin may be covered without hiding any music. */
export const VISIBILITY_TOLERANCE_PX = 8;
/** How much of a screen a page turn moves within a system that is taller than the screen. */
const PARTIAL_PAGE_RATIO = 0.85;

/** The part of the content that no bar covers. */
export interface ReadableArea {
    readonly top: number;
    readonly height: number;
}

/** The next page starts with the first system that is not wholly visible. Null at the end of the score. */
export function findNextPageTop(frames: SystemFrames, { top, height }: ReadableArea): number | null {
    const bottom = top + height + VISIBILITY_TOLERANCE_PX;
    frames.measureRange(top, bottom + 1, top);
    const frame = frames.findFrameAt(bottom);
    if (getFrameBottom(frame) <= bottom) {
        return null;
    }
    return frame.top > top + VISIBILITY_TOLERANCE_PX ? frame.top : top + height * PARTIAL_PAGE_RATIO;
}

/** The previous page starts with the earliest system within one screen. Null at the start of the score. */
export function findPreviousPageTop(frames: SystemFrames, { top, height }: ReadableArea): number | null {
    const framesAbove = frames.measureRange(top - height, top, top);
    if (framesAbove[0].firstMeasure === 1 && framesAbove[0].top >= top - VISIBILITY_TOLERANCE_PX) {
        return null;
    }
    const frame = framesAbove.find((candidate) => candidate.top >= top - height);
    return frame && frame.top < top - VISIBILITY_TOLERANCE_PX ? frame.top : top - height * PARTIAL_PAGE_RATIO;
}
