import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../components/ui';

// A drag becomes a swipe after this horizontal distance, unless it has moved further than the other one vertically.
const ACTIVATION_DISTANCE_PX = 20;
const FAILURE_DISTANCE_PX = 16;
// A swipe changes the page when, continued at its speed for this long, it would cover this fraction of the width.
const PROJECTION_SECONDS = 0.15;
const COMMIT_FRACTION = 0.25;
// How far a drag pulls past the first and last page, in pages.
const OVERSCROLL_LIMIT = 0.08;
const SETTLE_ANIMATION = { duration: 180, easing: Easing.out(Easing.cubic) };

interface ItemPagerProps {
    readonly index: number;
    readonly pageCount: number;
    readonly renderPage: (index: number) => ReactElement;
    /** Called when a swipe has settled on another page. */
    readonly onSwipe: (index: number) => void;
}

/** Keeps the pages beside the current one mounted at full size, so that they are laid out before a swipe shows them. */
export function ItemPager({ index, pageCount, renderPage, onSwipe }: ItemPagerProps): ReactElement {
    const [width, setWidth] = useState(0);
    // Measured in pages, so a rotation keeps the page.
    const position = useSharedValue(index);
    const targetIndex = useSharedValue(index);
    const reportSwipe = useStableCallback(onSwipe);

    useLayoutEffect(() => {
        if (targetIndex.get() !== index) {
            targetIndex.set(index);
            position.set(index);
        }
    }, [index, position, targetIndex]);

    const swipe = useMemo(() => {
        const lastIndex = pageCount - 1;
        return Gesture.Pan()
            .maxPointers(1)
            .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
            .failOffsetY([-FAILURE_DISTANCE_PX, FAILURE_DISTANCE_PX])
            .onUpdate(({ translationX }) => {
                const draggedPosition = targetIndex.get() - translationX / width;
                position.set(Math.min(lastIndex + OVERSCROLL_LIMIT, Math.max(-OVERSCROLL_LIMIT, draggedPosition)));
            })
            .onEnd(({ translationX, velocityX }, isCompleted) => {
                const projectedPages = -(translationX + velocityX * PROJECTION_SECONDS) / width;
                const step = isCompleted && Math.abs(projectedPages) >= COMMIT_FRACTION ? Math.sign(projectedPages) : 0;
                const nextIndex = Math.min(lastIndex, Math.max(0, targetIndex.get() + step));
                targetIndex.set(nextIndex);
                // Reporting mounts another page, which waits for the animation so that it cannot cost a frame.
                position.set(
                    withTiming(nextIndex, SETTLE_ANIMATION, () => scheduleOnRN(reportSwipe, targetIndex.get())),
                );
            });
    }, [pageCount, width, position, targetIndex, reportSwipe]);

    const mountedIndices = [index - 1, index, index + 1].filter((pageIndex) => pageIndex >= 0 && pageIndex < pageCount);
    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View
                collapsable={false}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.viewport}
            >
                {width > 0 &&
                    mountedIndices.map((pageIndex) => (
                        <Page
                            key={pageIndex}
                            index={pageIndex}
                            isCurrent={pageIndex === index}
                            position={position}
                            width={width}
                        >
                            {renderPage(pageIndex)}
                        </Page>
                    ))}
            </View>
        </GestureDetector>
    );
}

interface PageProps {
    readonly index: number;
    readonly isCurrent: boolean;
    readonly position: SharedValue<number>;
    readonly width: number;
    readonly children: ReactElement;
}

function Page({ index, isCurrent, position, width, children }: PageProps): ReactElement {
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
    return (
        <Animated.View
            aria-hidden={!isCurrent}
            testID={isCurrent ? 'current-item' : 'adjacent-item'}
            style={[StyleSheet.absoluteFill, offsetStyle]}
        >
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
});
