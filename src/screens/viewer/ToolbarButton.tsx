import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { createThemedStyles, radii, sizes } from '../../theme';

// Six labels share a 320 pt row, so they grow less than other text.
const MAX_LABEL_FONT_SCALE = 1.15;

interface ToolbarButtonProps {
    readonly label: string;
    readonly icon: ReactNode;
    readonly onPress: () => void;
    /** Makes the button a radio option. */
    readonly isSelected?: boolean;
    readonly style?: StyleProp<ViewStyle>;
}

export function ToolbarButton({ label, icon, onPress, isSelected, style }: ToolbarButtonProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onPress()}
            style={[styles.button, isSelected && styles.selected, style]}
        >
            <View style={styles.icon}>{icon}</View>
            <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        minWidth: sizes.touchTarget,
        minHeight: sizes.row,
        borderRadius: radii.control,
    },
    selected: { backgroundColor: colors.primaryContainer },
    icon: { height: 24, alignItems: 'center', justifyContent: 'center' },
    label: { fontSize: 11, letterSpacing: -0.1 },
}));
