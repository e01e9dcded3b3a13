import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
    /** A pressable card is one control for screen readers, so it must not contain other buttons. */
    readonly onPress?: () => void;
    readonly onLongPress?: () => void;
    readonly accessibilityLabel?: string;
    readonly style?: StyleProp<ViewStyle>;
    readonly children: ReactNode;
}

export function Card({ onPress, onLongPress, accessibilityLabel, style, children }: CardProps): ReactElement {
    const styles = useStyles();
    const cardStyle = [styles.card, style];
    if (!onPress) {
        return <View style={cardStyle}>{children}</View>;
    }
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            style={cardStyle}
        >
            {children}
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        padding: spacing.card,
        borderRadius: radii.card,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
