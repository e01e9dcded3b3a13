import { useCallback, useEffect, useMemo } from 'react';
import { scrollTo, useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { useStableCallback } from '../../../components/ui';
import { computeVisibleArea } from '../../../hooks/practice/useCursorFollowing';
import type { ScrollSurface } from '../../../playback/scroll/AutoScroller';
import {
    getReadingLineY,
    interpolateScrollOffset,
    READING_LEAD_MS,
    READING_LINE_FRACTION,
    type ScrollKeyframe,
} from '../../../playback/scroll/scrollGeometry';
import type { PracticeOptions } from '../practiceContract';

/** A jump, such as a repeat, becomes a glide with this time constant. */
const SMOOTHING_MS = 160;
/** Scroll events arrive late and rounded. A larger difference means that something else has moved the view. */
const MAX_OFFSET_LAG_PX = 24;

type ScrollSurfaceOptions = Pick<PracticeOptions, 'scoreViewRef' | 'scroll' | 'topInset' | 'bottomInset'>;

/** Plays scroll keyframes on the UI thread while `isActive`. */
export function useScrollSurface(options: ScrollSurfaceOptions, isActive: boolean): ScrollSurface {
    const { scoreViewRef, topInset, bottomInset } = options;
    const { scrollRef, offset, viewportHeight } = options.scroll;
    const keyframes = useSharedValue<readonly ScrollKeyframe[]>([]);
    const smoothedOffset = useSharedValue(0);

    const scrollFrame = useCallback(
        ({ timeSincePreviousFrame }: FrameInfo) => {
            'worklet';
            if (keyframes.get().length === 0) {
                smoothedOffset.set(offset.get());
                return;
            }
            const area = computeVisibleArea(viewportHeight.get(), { top: topInset, bottom: bottomInset });
            const target = interpolateScrollOffset(keyframes.get(), Date.now() + READING_LEAD_MS, area);
            const isInStep = Math.abs(smoothedOffset.get() - offset.get()) <= MAX_OFFSET_LAG_PX;
            const current = isInStep ? smoothedOffset.get() : offset.get();
            const next = target + (current - target) * Math.exp(-(timeSincePreviousFrame ?? 0) / SMOOTHING_MS);
            smoothedOffset.set(next);
            scrollTo(scrollRef, 0, next, false);
        },
        [keyframes, smoothedOffset, offset, viewportHeight, scrollRef, topInset, bottomInset],
    );
    const frameCallback = useFrameCallback(scrollFrame, false);
    useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

    const getReadingY = useStableCallback(
        () =>
            offset.get() +
            getReadingLineY(computeVisibleArea(viewportHeight.get(), { top: topInset, bottom: bottomInset })),
    );
    const listSystems = useStableCallback(() =>
        (scoreViewRef.current?.listPlacedSystems() ?? []).map(({ system, top }) => ({
            firstMeasure: system.firstMeasure,
            lastMeasure: system.lastMeasure,
            top,
            height: system.heightPx,
        })),
    );
    const showMeasure = useStableCallback((measure: number) =>
        scoreViewRef.current?.scrollToMeasure(measure, { viewportFraction: READING_LINE_FRACTION }),
    );
    return useMemo(
        () => ({ getReadingY, listSystems, showMeasure, setKeyframes: (value) => keyframes.set(value) }),
        [getReadingY, listSystems, showMeasure, keyframes],
    );
}
