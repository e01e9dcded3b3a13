import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ShapeLayer } from '../../../components/score/ShapeLayer';
import { useStableCallback } from '../../../components/ui';
import { expandBox, mergeBoxes, type Point } from '../../../notation/anchors/geometry';
import type { PlacedSystem } from '../../../notation/anchors/hitTest';
import type { AnnotationShape } from '../../../notation/anchors/shapes';
import { createThemedStyles, sizes } from '../../../theme';
import { convertToPixelBox } from './pixelBox';

// In staff spaces.
const FRAME_PADDING = 0.6;
const MIN_DRAG_DISTANCE_PX = 3;

interface SelectionFrameProps {
    readonly placedSystem: PlacedSystem;
    /** The selected annotation's shapes in this system, which the system itself leaves undrawn. */
    readonly shapes: readonly AnnotationShape[];
    readonly isMovable: boolean;
    /** Returns false when the annotation stays where it was. */
    readonly onMove: (deltaPx: Point) => boolean;
}

export function SelectionFrame({ placedSystem, shapes, isMovable, onMove }: SelectionFrameProps): ReactElement {
    const styles = useStyles();
    const translationX = useSharedValue(0);
    const translationY = useSharedValue(0);
    const handleDrop = useStableCallback((deltaPx: Point | null) => {
        if (!deltaPx || !onMove(deltaPx)) {
            translationX.set(withTiming(0));
            translationY.set(withTiming(0));
        }
    });
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .enabled(isMovable)
                .minDistance(MIN_DRAG_DISTANCE_PX)
                .onUpdate((event) => {
                    translationX.set(event.translationX);
                    translationY.set(event.translationY);
                })
                .onEnd((event, isSuccessful) => {
                    scheduleOnRN(handleDrop, isSuccessful ? { x: event.translationX, y: event.translationY } : null);
                }),
        [isMovable, translationX, translationY, handleDrop],
    );
    const translation = useAnimatedStyle(() => ({
        transform: [{ translateX: translationX.get() }, { translateY: translationY.get() }],
    }));

    const frame = convertToPixelBox(
        placedSystem,
        expandBox(mergeBoxes(shapes.map((shape) => shape.box)), FRAME_PADDING),
    );
    const width = Math.max(frame.width, sizes.touchTarget);
    const height = Math.max(frame.height, sizes.touchTarget);
    const left = frame.left - (width - frame.width) / 2;
    const top = frame.top - (height - frame.height) / 2;
    return (
        <GestureDetector gesture={gesture}>
            <Animated.View
                testID="annotation-selection"
                style={[styles.target, { left, top, width, height }, translation]}
            >
                <View style={[styles.systemOrigin, { left: -left, top: placedSystem.top - top }]}>
                    <ShapeLayer shapes={shapes} system={placedSystem.system} />
                </View>
                <View style={[styles.frame, { width: frame.width, height: frame.height }]} />
            </Animated.View>
        </GestureDetector>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
    systemOrigin: { position: 'absolute', pointerEvents: 'none' },
    frame: { borderWidth: 1.5, borderStyle: 'dashed', borderRadius: 6, borderColor: colors.primary },
}));
