import type { ReactElement, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const SLIDE_DURATION_MS = 180;
const SLIDE_DISTANCE = 24;

interface SlidingBarProps {
    readonly edge: 'top' | 'bottom';
    readonly isVisible: boolean;
    readonly onLayout?: (event: LayoutChangeEvent) => void;
    readonly children: ReactNode;
}

/** Keeps its place in the layout while hidden, and lets touches through to the score. */
export function SlidingBar({ edge, isVisible, onLayout, children }: SlidingBarProps): ReactElement {
    const hiddenTranslation = edge === 'top' ? -SLIDE_DISTANCE : SLIDE_DISTANCE;
    const appearance = useAnimatedStyle(() => ({
        opacity: withTiming(isVisible ? 1 : 0, { duration: SLIDE_DURATION_MS }),
        transform: [{ translateY: withTiming(isVisible ? 0 : hiddenTranslation, { duration: SLIDE_DURATION_MS }) }],
    }));
    return (
        <Animated.View
            aria-hidden={!isVisible}
            pointerEvents={isVisible ? 'auto' : 'none'}
            onLayout={onLayout}
            style={appearance}
        >
            {children}
        </Animated.View>
    );
}
