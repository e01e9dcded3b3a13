import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { VISIBILITY_TOLERANCE_PX } from '../../components/score/pageTurns';
import type { ScoreInsets, ScoreScroll, ScoreViewHandle, SystemFrame } from '../../components/score/scoreViewTypes';
import { useStableCallback } from '../../components/ui';
import type { Loop } from '../../playback/loop';
import type { VisibleArea } from '../../playback/scroll/scrollGeometry';
import type { Cursor } from './useCursor';

/** The user can look elsewhere in the score for this long after a drag before it returns to the cursor. */
const DRAG_GRACE_MS = 3000;
/** Lets the score reflow after a rotation before the cursor is looked for. */
const RESIZE_DELAY_MS = 200;
const MAX_TOP_FRACTION = 0.2;

interface FollowingOptions {
    readonly isEnabled: boolean;
    readonly cursor: Cursor;
    readonly loop: Loop | null;
    readonly measureCount: number;
    readonly scoreViewRef: RefObject<ScoreViewHandle | null>;
    readonly scroll: ScoreScroll;
    readonly insets: ScoreInsets;
}

interface CursorFollowing {
    readonly onDragStart: () => void;
    readonly onDragEnd: () => void;
}

export function computeVisibleArea(viewportHeight: number, insets: ScoreInsets): VisibleArea {
    'worklet';
    return { top: insets.top, height: Math.max(1, viewportHeight - insets.top - insets.bottom) };
}

/** A system that is taller than the screen is visible while it fills the screen, whichever staves that shows. */
export function isFrameVisible(frame: SystemFrame, scroll: ScoreScroll, insets: ScoreInsets): boolean {
    const area = computeVisibleArea(scroll.viewportHeight.get(), insets);
    const top = frame.top - scroll.offset.get() - area.top;
    const visibleHeight = Math.min(top + frame.height, area.height) - Math.max(top, 0);
    return visibleHeight >= Math.min(frame.height, area.height) - VISIBILITY_TOLERANCE_PX;
}

/** Keeps the cursor's system, and the one to be read next, on screen. A loop that fits the screen does not scroll. */
export function useCursorFollowing(options: FollowingOptions): CursorFollowing {
    const { isEnabled, cursor, loop, measureCount, scoreViewRef, scroll, insets } = options;
    const isMotionReduced = useReducedMotion();
    const suspendedUntilRef = useRef(0);

    const revealCursor = useStableCallback(() => {
        const { measure, readingMeasure, onset } = cursor.store.getState();
        const view = scoreViewRef.current;
        const frame = view?.getSystemFrame(readingMeasure);
        if (!view || !frame) {
            return;
        }
        // Making room for the next system waits until the previous one has finished sounding.
        const isSounding = onset !== null && measure >= frame.firstMeasure && measure <= frame.lastMeasure;
        const readsAhead = isSounding && frame.lastMeasure < (loop?.endMeasure ?? measureCount);
        const area = computeVisibleArea(scroll.viewportHeight.get(), insets);
        const nextFrame =
            (readsAhead && frame.height < area.height && view.getSystemFrame(frame.lastMeasure + 1)) || frame;
        if (!isFrameVisible(frame, scroll, insets) || !isFrameVisible(nextFrame, scroll, insets)) {
            const spareFraction = Math.max(0, 1 - (frame.height + nextFrame.height) / area.height);
            const viewportFraction = Math.min(spareFraction / 2, MAX_TOP_FRACTION);
            view.scrollToMeasure(readingMeasure, { viewportFraction, animated: !isMotionReduced });
        }
    });

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        return cursor.store.subscribe((state, previous) => {
            const hasStarted = state.onset !== null && previous.onset === null;
            const isSuspended = state.onset !== null && Date.now() < suspendedUntilRef.current;
            const hasMoved = state.measure !== previous.measure || state.readingMeasure !== previous.readingMeasure;
            if (hasStarted || (hasMoved && !isSuspended)) {
                revealCursor();
            }
        });
    }, [isEnabled, cursor, revealCursor]);

    const { width, height } = useWindowDimensions();
    useEffect(() => {
        const timer = isEnabled ? setTimeout(revealCursor, RESIZE_DELAY_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isEnabled, width, height, insets.bottom, revealCursor]);

    return {
        onDragStart: () => {
            suspendedUntilRef.current = Infinity;
        },
        onDragEnd: () => {
            suspendedUntilRef.current = Date.now() + DRAG_GRACE_MS;
        },
    };
}
