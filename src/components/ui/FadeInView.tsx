import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 140;

interface FadeInViewProps extends ViewProps {
    readonly delayMs?: number;
}

export function FadeInView({ delayMs = 0, style, ...viewProps }: FadeInViewProps): ReactElement {
    const opacity = useSharedValue(0);
    useEffect(() => opacity.set(withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS }))), [delayMs, opacity]);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
