import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TONE_COLORS, type Tone } from './tones';

interface ChipProps {
    readonly label: string;
    readonly tone?: Tone;
    readonly icon?: IconName;
    readonly trailingIcon?: IconName;
    readonly onPress?: () => void;
    readonly accessibilityLabel?: string;
}

export function Chip({
    label,
    tone = 'primary',
    icon,
    trailingIcon,
    onPress,
    accessibilityLabel,
}: ChipProps): ReactElement {
    const { colors } = useTheme();
    const { background, content } = TONE_COLORS[tone];
    const face = (
        <View style={[styles.chip, { backgroundColor: colors[background] }]}>
            {icon && <Icon name={icon} size={14} color={content} />}
            <Text variant="label" color={content} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
        </View>
    );
    if (!onPress) {
        return <View style={styles.container}>{face}</View>;
    }
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            onPress={() => onPress()}
            style={[styles.container, styles.target]}
        >
            {face}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: 5,
        paddingHorizontal: 11,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1, fontSize: 13 },
});
