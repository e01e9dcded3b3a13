import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    readonly style?: StyleProp<ViewStyle>;
    /** Replaces the default dimming while pressed. */
    readonly pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable with a button role and visible pressed and disabled states. */
export function Touchable({ style, pressedStyle = styles.pressed, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [style, pressed && pressedStyle, pressableProps.disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
