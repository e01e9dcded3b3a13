import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic, useStableCallback } from '../../components/ui';
import { STAFF_SIZE_PERCENT } from '../../services/annotations/viewerPreferences';

export interface PinchToResize {
    readonly gesture: PinchGesture;
    readonly previewStyle: AnimatedStyle<ViewStyle>;
}

/** Scales the picture of the score while the fingers move, and reflows once when they lift. */
export function usePinchToResize(percent: number, onResize: (percent: number) => void): PinchToResize {
    const scale = useSharedValue(1);
    const finishPinch = useStableCallback((finalScale: number) => {
        const { step } = STAFF_SIZE_PERCENT;
        const newPercent = Math.round((percent * finalScale) / step) * step;
        if (newPercent !== percent) {
            playHaptic('snap');
            onResize(newPercent);
        }
        scale.set(1);
    });
    const minScale = STAFF_SIZE_PERCENT.min / percent;
    const maxScale = STAFF_SIZE_PERCENT.max / percent;
    const gesture = useMemo(
        () =>
            Gesture.Pinch()
                .onUpdate((event) => scale.set(clamp(event.scale, minScale, maxScale)))
                .onEnd(() => scheduleOnRN(finishPinch, scale.get())),
        [scale, minScale, maxScale, finishPinch],
    );
    const previewStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return { gesture, previewStyle };
}
