import {
    useImperativeHandle,
    useLayoutEffect,
    useMemo,
    useRef,
    useState,
    type ReactElement,
    type ReactNode,
    type Ref,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import type { ScoreAnnotationIndex } from '../../services/annotations/annotationQueries';
import { createThemedStyles } from '../../theme';
import { ErrorState, useStableCallback } from '../ui';
import { DrawingTile } from './DrawingTile';
import { SystemView } from './SystemView';
import type {
    MountedSystem,
    ScoreInsets,
    ScoreScroll,
    ScoreViewHandle,
    ScoreViewListeners,
    SystemOverlayRenderer,
} from './scoreViewTypes';
import { useDragTracking } from './useDragTracking';
import { useScoreLayout } from './useScoreLayout';
import { useScoreViewHandle } from './useScoreViewHandle';
import { useScoreViewport } from './useScoreViewport';
import { useTapGesture } from './useTapGesture';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScoreViewProps extends ScoreViewListeners {
    readonly ref?: Ref<ScoreViewHandle>;
    readonly score: ReadyScore;
    readonly annotations: ScoreAnnotationIndex;
    readonly scroll: ScoreScroll;
    readonly insets: ScoreInsets;
    /** Space above the title. Defaults to `insets.top`; fix it when the top inset comes and goes. */
    readonly topPadding?: number;
    readonly initialMeasure?: number;
    /** Keeps the line breaks as they are while annotations change. */
    readonly isAnnotating?: boolean;
    readonly isScrollEnabled?: boolean;
    /** Annotations that keep their room but are not drawn. */
    readonly hiddenAnnotationIds?: ReadonlySet<string>;
    /** Competes with the tap. Its events are in content coordinates. */
    readonly gesture?: GestureType;
    readonly renderSystemUnderlay?: SystemOverlayRenderer;
    readonly renderSystemOverlay?: SystemOverlayRenderer;
    /** Views that are absolutely positioned in content coordinates. Touches on them do not reach the score. */
    readonly renderFloatingViews?: (systems: readonly MountedSystem[]) => ReactNode;
}

/** A score that reflows to the view's width and mounts only the systems near the screen. */
export function ScoreView(props: ScoreViewProps): ReactElement {
    const { displaySource, partIds } = props.score;
    return (
        <ErrorBoundary
            resetKeys={[displaySource, partIds]}
            fallbackRender={({ resetErrorBoundary }) => (
                <ErrorState
                    title="This music couldn’t be drawn"
                    message="Your score and marks are safe. Try again, or choose another part."
                    onRetry={resetErrorBoundary}
                />
            )}
        >
            <VirtualizedScore {...props} />
        </ErrorBoundary>
    );
}

function VirtualizedScore(props: ScoreViewProps): ReactElement {
    const { score, annotations, scroll, insets, topPadding = insets.top, isScrollEnabled = true, gesture } = props;
    const { record, partIds, displaySource } = score;
    const { ref, hiddenAnnotationIds, renderSystemUnderlay, renderSystemOverlay, renderFloatingViews } = props;
    const { scrollRef, offset } = scroll;
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    const containerRef = useRef<View>(null);
    const [size, setSize] = useState({ width: 0, height: 0 });

    const layout = useScoreLayout(score, annotations, size.width, props.isAnnotating ?? false);
    const title = useMemo(
        () => layout?.engraveTitle({ title: record.title, composer: record.composer }),
        [layout, record.title, record.composer],
    );
    const measureCount = displaySource.header.measures.length;
    const startTop = Math.round(topPadding + (title?.heightPx ?? 0));
    const { top, bottom } = insets;
    const viewportOptions = useMemo(
        () =>
            layout && {
                layout,
                partIds,
                measureCount,
                annotations,
                startTop,
                height: size.height,
                insets: { top, bottom },
            },
        [layout, partIds, measureCount, annotations, startTop, size.height, top, bottom],
    );
    const binding = useScoreViewport(viewportOptions, props.initialMeasure, scroll);
    const { snapshot, scrollHandler } = binding;
    const windowOriginRef = useRef({ x: 0, y: 0 });
    const handle = useScoreViewHandle(binding, offset, windowOriginRef);
    useImperativeHandle(ref, () => handle, [handle]);

    const reportContentChange = useStableCallback(() => props.onContentChange?.());
    useLayoutEffect(() => {
        reportContentChange();
    }, [snapshot?.layout, snapshot?.contentHeight, snapshot?.startTop, reportContentChange]);
    const topMeasure = snapshot?.topMeasure;
    const reportTopMeasure = useStableCallback((measure: number) => props.onTopMeasureChange?.(measure));
    useLayoutEffect(() => {
        if (topMeasure !== undefined) {
            reportTopMeasure(topMeasure);
        }
    }, [topMeasure, reportTopMeasure]);

    const drag = useDragTracking(offset, props);
    const contentGesture = useTapGesture((point) => {
        const hit = handle.hitTest(point);
        // A tap that stops a fling means nothing else.
        if (hit && !drag.isDragging()) {
            props.onTap?.(hit, point);
        }
    }, gesture);

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        const { width, height } = nativeEvent.layout;
        // A screen that another one covers can report a size of zero.
        if (width > 0 && height > 0) {
            setSize({ width, height });
            containerRef.current?.measureInWindow((x, y) => {
                windowOriginRef.current = { x, y };
            });
        }
    }

    return (
        <View
            ref={containerRef}
            onLayout={handleLayout}
            style={[styles.fill, { marginLeft: safeArea.left, marginRight: safeArea.right }]}
        >
            <Animated.ScrollView
                ref={scrollRef}
                testID="score-view"
                scrollEnabled={isScrollEnabled}
                onScroll={scrollHandler}
                scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
                keyboardShouldPersistTaps="always"
                // On Android a pedal's arrow key also moves the focus, which must not scroll.
                scrollsChildToFocus={false}
                showsVerticalScrollIndicator={false}
                {...(isScrollEnabled && drag.scrollViewProps)}
            >
                <GestureDetector gesture={contentGesture} touchAction="pan-y">
                    <View collapsable={false} style={[styles.content, { height: snapshot?.contentHeight }]}>
                        {title && snapshot?.systems[0].system.firstMeasure === 1 && (
                            <View aria-hidden style={[styles.title, { top: topPadding }]}>
                                <DrawingTile drawing={title} tileIndex={0} />
                            </View>
                        )}
                        {snapshot?.systems.map((mountedSystem) => (
                            <SystemView
                                key={mountedSystem.system.firstMeasure}
                                {...mountedSystem}
                                header={displaySource.header}
                                hiddenAnnotationIds={hiddenAnnotationIds}
                                renderUnderlay={renderSystemUnderlay}
                                renderOverlay={renderSystemOverlay}
                            />
                        ))}
                    </View>
                </GestureDetector>
                {snapshot && renderFloatingViews?.(snapshot.systems)}
            </Animated.ScrollView>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    fill: { flex: 1 },
    content: { overflow: 'hidden', backgroundColor: colors.scoreBackground },
    title: { position: 'absolute', left: 0 },
}));
