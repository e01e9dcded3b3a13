import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { useIsSheetOpen } from './overlayStore';

interface SheetBackdropProps extends BottomSheetBackdropProps {
    readonly sheetId: string;
    readonly onPress: () => void;
}

/** Unlike the library's backdrop, a press only reports itself, so the sheet can ask before it discards a form. */
export function SheetBackdrop({ animatedIndex, sheetId, onPress }: SheetBackdropProps): ReactElement {
    const { colors } = useTheme();
    const isOpen = useIsSheetOpen(sheetId);
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
    }));
    return (
        <Animated.View
            pointerEvents={isOpen ? 'auto' : 'none'}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
        >
            <Pressable
                testID="sheet-backdrop"
                aria-hidden
                tabIndex={-1}
                onPress={onPress}
                style={StyleSheet.absoluteFill}
            />
        </Animated.View>
    );
}
