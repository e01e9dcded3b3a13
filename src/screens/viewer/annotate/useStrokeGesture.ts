import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scrollTo, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { ContentPoint, ScoreScroll } from '../../../components/score/scoreViewTypes';
import { useStableCallback } from '../../../components/ui';
import type { Point } from '../../../notation/anchors/geometry';

export interface StrokeListeners {
    readonly onStart: (point: ContentPoint) => void;
    readonly onMove: (point: ContentPoint) => void;
    /** `points` is empty when a second finger turned the stroke into a scroll. */
    readonly onEnd: (points: readonly ContentPoint[]) => void;
}

export interface StrokeOptions {
    /** Shorter movements are taps. */
    readonly minDistancePx: number;
    /** When false, nothing runs on the JavaScript thread between the start and the end. */
    readonly reportsMoves: boolean;
}

export interface StrokeGesture {
    readonly gesture: PanGesture;
    /** The stroke in progress, in pixels from the top left of the viewport. */
    readonly points: SharedValue<Point[]>;
}

/** One finger draws and two fingers scroll, both on the UI thread. */
export function useStrokeGesture(
    { scrollRef, offset }: ScoreScroll,
    { minDistancePx, reportsMoves }: StrokeOptions,
    listeners: StrokeListeners,
): StrokeGesture {
    const points = useSharedValue<Point[]>([]);
    const isTouching = useSharedValue(false);
    /** The scroll offset at a translation of zero, once a second finger is down. */
    const scrollOrigin = useSharedValue<number | null>(null);

    const handleStart = useStableCallback(listeners.onStart);
    const handleMove = useStableCallback(listeners.onMove);
    const handleEnd = useStableCallback((contentPoints: readonly ContentPoint[]) => {
        listeners.onEnd(contentPoints);
        // The live stroke stays until the stored one is on screen, unless the next stroke has already begun.
        requestAnimationFrame(() =>
            scheduleOnUI(() => {
                if (!isTouching.get()) {
                    points.set([]);
                }
            }),
        );
    });

    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .withTestId('stroke')
                .minDistance(minDistancePx)
                .maxPointers(2)
                .averageTouches(true)
                .onBegin(({ x, y }) => {
                    isTouching.set(true);
                    scrollOrigin.set(null);
                    points.set([{ x, y: y - offset.get() }]);
                })
                .onStart(() => {
                    const [{ x, y }] = points.get();
                    scheduleOnRN(handleStart, { x, y: y + offset.get() });
                })
                .onUpdate(({ x, y, translationY, numberOfPointers }) => {
                    if (numberOfPointers > 1 && scrollOrigin.get() === null) {
                        scrollOrigin.set(offset.get() + translationY);
                        points.set([]);
                    }
                    const origin = scrollOrigin.get();
                    if (origin !== null) {
                        scrollTo(scrollRef, 0, Math.max(0, origin - translationY), false);
                        return;
                    }
                    points.set([...points.get(), { x, y: y - offset.get() }]);
                    if (reportsMoves) {
                        scheduleOnRN(handleMove, { x, y });
                    }
                })
                // A stroke that the system interrupts, as with a call, is kept as far as it was drawn.
                .onEnd(() => {
                    const contentPoints = points.get().map(({ x, y }) => ({ x, y: y + offset.get() }));
                    scheduleOnRN(handleEnd, contentPoints);
                })
                .onFinalize((_event, isSuccessful) => {
                    isTouching.set(false);
                    if (!isSuccessful) {
                        points.set([]);
                    }
                }),
        [
            minDistancePx,
            reportsMoves,
            points,
            isTouching,
            scrollOrigin,
            offset,
            scrollRef,
            handleStart,
            handleMove,
            handleEnd,
        ],
    );
    return { gesture, points };
}
