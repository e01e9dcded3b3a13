import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { createThemedStyles, maxFontScales, radii, sizes, useFontScale } from '../../theme';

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
    // An enlarged long label takes its room from the short ones.
    const width = useFontScale() > 1 ? styles.contentWidth : styles.equalWidth;
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onPress()}
            style={[styles.button, width, isSelected && styles.selected, style]}
        >
            <View style={styles.icon}>{icon}</View>
            <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : 'text'}

                maxFontSizeMultiplier={maxFontScales.bar}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        minWidth: sizes.touchTarget,
        minHeight: sizes.row,
        borderRadius: radii.control,
    },
    equalWidth: { flex: 1 },
    contentWidth: { flexGrow: 1 },
    selected: { backgroundColor: colors.primaryContainer },
    icon: { height: 24, alignItems: 'center', justifyContent: 'center' },
    label: { fontSize: 11, letterSpacing: -0.1 },
}));
