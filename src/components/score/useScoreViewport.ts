import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAnimatedScrollHandler, useSharedValue, type ScrollHandlerProcessed } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../ui';
import { ScoreViewport, type ViewportOptions, type ViewportSnapshot } from './ScoreViewport';
import type { ScoreScroll } from './scoreViewTypes';

// The UI thread reports the offset only after this much movement.
const OFFSET_REPORT_DISTANCE_PX = 32;
const OVERSCAN_DELAY_MS = 80;

export interface ViewportBinding {
    readonly snapshot: ViewportSnapshot | null;
    readonly scrollHandler: ScrollHandlerProcessed;
    readonly getViewport: () => ScoreViewport | null;
    /** Runs `command` at the current scroll offset and shows the result. Does nothing before the first layout. */
    readonly updateViewport: (command: (viewport: ScoreViewport) => void) => void;
}

function areSnapshotsEqual(first: ViewportSnapshot, second: ViewportSnapshot): boolean {
    return (
        first.layout === second.layout &&
        first.contentHeight === second.contentHeight &&
        first.topMeasure === second.topMeasure &&
        first.scrollRequest === second.scrollRequest &&
        first.systems.length === second.systems.length &&
        first.systems.every(({ shapes, top, firstTile, lastTile }, index) => {
            const other = second.systems[index];
            return (
                shapes === other.shapes &&
                top === other.top &&
                firstTile === other.firstTile &&
                lastTile === other.lastTile
            );
        })
    );
}

/** Connects a ScoreViewport to the scroll view. A new layout gets a new viewport at the same reading position. */
export function useScoreViewport(
    options: ViewportOptions | null,
    initialMeasure: number | undefined,
    { scrollRef, offset, viewportHeight }: ScoreScroll,
): ViewportBinding {
    const { showBoundary } = useErrorBoundary();
    const [snapshot, setSnapshot] = useState<ViewportSnapshot | null>(null);
    const viewportRef = useRef<ScoreViewport | null>(null);
    // Until the view has performed the viewport's latest scroll request, its offset is out of date.
    const performedRequestRef = useRef<ViewportSnapshot['scrollRequest']>(null);

    const publishSnapshot = useStableCallback((viewport: ScoreViewport) => {
        const next = viewport.getSnapshot();
        setSnapshot((previous) => (previous && areSnapshotsEqual(previous, next) ? previous : next));
    });

    const updateViewport = useStableCallback((command?: (viewport: ScoreViewport) => void) => {
        const viewport = viewportRef.current;
        if (!viewport) {
            return;
        }
        try {
            if (viewport.getSnapshot().scrollRequest === performedRequestRef.current) {
                viewport.setOffset(offset.get());
            }
            command?.(viewport);
            publishSnapshot(viewport);
        } catch (error) {
            showBoundary(error);
        }
    });

    const applyOptions = useStableCallback((newOptions: ViewportOptions) => {
        viewportHeight.set(newOptions.height);
        const viewport = viewportRef.current;
        if (viewport?.layout === newOptions.layout) {
            updateViewport(() => viewport.setOptions(newOptions));
            return;
        }
        const initialPosition = initialMeasure && initialMeasure > 1 ? { measure: initialMeasure, fraction: 0 } : null;
        viewportRef.current = new ScoreViewport(newOptions, viewport ? viewport.position : initialPosition);
        publishSnapshot(viewportRef.current);
    });

    useLayoutEffect(() => {
        if (options) {
            applyOptions(options);
        }
    }, [options, applyOptions]);

    const scrollRequest = snapshot?.scrollRequest;
    useLayoutEffect(() => {
        if (!scrollRequest) {
            return undefined;
        }
        const { offset: y, animated } = scrollRequest;
        scrollRef.current?.scrollTo({ y, animated });
        if (animated) {
            performedRequestRef.current = scrollRequest;
            return undefined;
        }
        offset.set(y);
        // Android scrolls before it resizes the content in the same frame, which can cut the first attempt short.
        const frameId = requestAnimationFrame(() => {
            scrollRef.current?.scrollTo({ y, animated });
            offset.set(y);
            performedRequestRef.current = scrollRequest;
        });
        return () => cancelAnimationFrame(frameId);
    }, [scrollRequest, scrollRef, offset]);

    // The delay lets a jump paint first, and skips the work between the jumps of a scrub.
    useEffect(() => {
        const timer = setTimeout(() => updateViewport((viewport) => viewport.fillOverscan()), OVERSCAN_DELAY_MS);
        return () => clearTimeout(timer);
    }, [scrollRequest, updateViewport]);

    const reportedOffset = useSharedValue(0);
    const scrollHandler = useAnimatedScrollHandler(({ contentOffset: { y }, layoutMeasurement }) => {
        offset.set(y);
        // A view that grows on rotation clamps its offset before the reflow, which is not the reader moving.
        if (Math.abs(layoutMeasurement.height - viewportHeight.get()) > 1) {
            return;
        }
        const hasReachedTop = y <= 0 && reportedOffset.get() > 0;
        if (hasReachedTop || Math.abs(y - reportedOffset.get()) >= OFFSET_REPORT_DISTANCE_PX) {
            reportedOffset.set(y);
            scheduleOnRN(updateViewport);
        }
    });

    const getViewport = useStableCallback(() => viewportRef.current);
    return { snapshot, scrollHandler, getViewport, updateViewport };
}
