import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '../../../notation/anchors/geometry';
import { buildStrokePath } from '../../../notation/anchors/shapes';
import { resolveInkColor, useTheme } from '../../../theme';

// Path data is in whole units, and a finger is tracked more finely than a pixel.
const UNITS_PER_PIXEL = 10;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LiveStrokeProps {
    /** In pixels from the top left of the viewport. */
    readonly points: SharedValue<Point[]>;
    readonly scrollOffset: SharedValue<number>;
    readonly color: string;
    readonly widthPx: number;
}

/** The stroke under the finger. It has its own <Svg> and is updated on the UI thread, so no system is redrawn. */
export function LiveStroke({ points, scrollOffset, color, widthPx }: LiveStrokeProps): ReactElement {
    const theme = useTheme();
    const { width, height } = useWindowDimensions();
    const position = useAnimatedStyle(() => ({
        transform: [{ translateY: points.get().length > 0 ? scrollOffset.get() : 0 }],
    }));
    // A lone move command draws nothing, whereas an empty path is not applied on every platform.
    const pathProps = useAnimatedProps(() => ({
        d: points.get().length > 1 ? buildStrokePath(points.get(), UNITS_PER_PIXEL) : 'M0 0',
    }));
    return (
        <Animated.View style={[styles.layer, position]}>
            <Svg width={width} height={height} viewBox={`0 0 ${width * UNITS_PER_PIXEL} ${height * UNITS_PER_PIXEL}`}>
                <AnimatedPath
                    testID="live-stroke"
                    animatedProps={pathProps}
                    fill="none"
                    stroke={resolveInkColor(color, theme)}
                    strokeWidth={widthPx * UNITS_PER_PIXEL}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
