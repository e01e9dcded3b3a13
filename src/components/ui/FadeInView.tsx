import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 140;

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
    const opacity = useSharedValue(0);
    useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
