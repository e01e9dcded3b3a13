import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
    readonly onPress: () => void;
}

/** Unlike the library's backdrop, a press only reports itself, so the sheet can ask before it discards a form. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
    const { colors } = useTheme();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
    }));
    return (
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
        </Animated.View>
    );
}
