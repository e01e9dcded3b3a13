import { useMemo } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Gesture, type PinchGesture, type TouchData } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic, useStableCallback } from '../../components/ui';
import { STAFF_SIZE_PERCENT } from '../../services/annotations/viewerPreferences';

// Android's pinch activates after 24 dp, by when the scroll view, which needs 8 dp, has cancelled it.
const NEEDS_EARLY_ACTIVATION = Platform.OS === 'android';
const ACTIVATION_SPAN_CHANGE_PX = 6;

function measureSpan([first, second]: readonly TouchData[]): number {
    'worklet';
    return second ? Math.hypot(first.absoluteX - second.absoluteX, first.absoluteY - second.absoluteY) : 0;
}

export interface PinchToResize {
    readonly gesture: PinchGesture;
    readonly previewStyle: AnimatedStyle<ViewStyle>;
}

/** Scales the picture of the score while the fingers move, and reflows once when they lift. */
export function usePinchToResize(percent: number, onResize: (percent: number) => void): PinchToResize {
    const scale = useSharedValue(1);
    const startSpan = useSharedValue(0);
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
                .onTouchesDown(({ allTouches }) => startSpan.set(measureSpan(allTouches)))
                .onTouchesMove(({ allTouches }, stateManager) => {
                    const spanChange = Math.abs(measureSpan(allTouches) - startSpan.get());
                    if (NEEDS_EARLY_ACTIVATION && allTouches.length === 2 && spanChange > ACTIVATION_SPAN_CHANGE_PX) {
                        stateManager.activate();
                    }
                })
                .onUpdate((event) => scale.set(clamp(event.scale, minScale, maxScale)))
                .onEnd(() => scheduleOnRN(finishPinch, scale.get())),
        [scale, startSpan, minScale, maxScale, finishPinch],
    );
    const previewStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return { gesture, previewStyle };
}
