import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ScrollViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStableCallback } from '../ui';
import type { ScoreViewListeners } from './scoreViewTypes';

const DRAG_SLOP_PX = 12;
const SETTLE_POLL_INTERVAL_MS = 80;

export interface DragTracking {
    readonly isDragging: () => boolean;
    readonly scrollViewProps: ScrollViewProps;
}

function getTouchY({ nativeEvent }: GestureResponderEvent): number {
    return nativeEvent.changedTouches[0].pageY;
}

/**
 * Reports a drag from the finger's first movement until the offset stops changing. Momentum events cannot mark the
 * end, because a slow release sends none.
 */
export function useDragTracking(
    offset: SharedValue<number>,
    { onDragStart, onDragEnd }: ScoreViewListeners,
): DragTracking {
    const isDraggingRef = useRef(false);
    const isNativeDragRef = useRef(false);
    const touchStartYRef = useRef(0);
    const settleTimerRef = useRef<ReturnType<typeof setInterval>>(undefined);
    useEffect(() => () => clearInterval(settleTimerRef.current), []);

    function startDrag(): void {
        clearInterval(settleTimerRef.current);
        if (!isDraggingRef.current) {
            isDraggingRef.current = true;
            onDragStart?.();
        }
    }

    const endDrag = useStableCallback(() => {
        clearInterval(settleTimerRef.current);
        isDraggingRef.current = false;
        onDragEnd?.();
    });

    function waitUntilSettled(): void {
        if (!isDraggingRef.current || isNativeDragRef.current) {
            return;
        }
        clearInterval(settleTimerRef.current);
        let previousOffset = offset.get();
        settleTimerRef.current = setInterval(() => {
            if (offset.get() === previousOffset) {
                endDrag();
            }
            previousOffset = offset.get();
        }, SETTLE_POLL_INTERVAL_MS);
    }

    return {
        isDragging: () => isDraggingRef.current,
        scrollViewProps: {
            onTouchStart: (event) => {
                touchStartYRef.current = getTouchY(event);
            },
            onTouchMove: (event) => {
                const isSingleTouch = event.nativeEvent.touches.length === 1;
                if (isSingleTouch && Math.abs(getTouchY(event) - touchStartYRef.current) > DRAG_SLOP_PX) {
                    startDrag();
                }
            },
            onTouchEnd: waitUntilSettled,
            // The scroll view cancels the touch when it takes over, and then reports the release itself.
            onTouchCancel: waitUntilSettled,
            onScrollBeginDrag: () => {
                isNativeDragRef.current = true;
                startDrag();
            },
            onScrollEndDrag: () => {
                isNativeDragRef.current = false;
                waitUntilSettled();
            },
        },
    };
}
