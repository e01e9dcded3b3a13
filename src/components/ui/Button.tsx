import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerSecondary' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { readonly background?: ColorRole; readonly content: ColorRole }> = {
    primary: { background: 'primary', content: 'onPrimary' },
    secondary: { background: 'primaryContainer', content: 'primary' },
    neutral: { background: 'inputBackground', content: 'text' },
    danger: { background: 'danger', content: 'onDanger' },
    dangerSecondary: { background: 'dangerContainer', content: 'danger' },
    text: { content: 'primary' },
};

interface ButtonProps {
    readonly label: string;
    readonly onPress: () => void;
    readonly variant?: ButtonVariant;
    readonly icon?: IconName;
    /** The compact rounded shape for headers and inline actions. */
    readonly isPill?: boolean;
    readonly isBusy?: boolean;
    readonly isDisabled?: boolean;
    /** Read by screen readers instead of `label`. */
    readonly accessibilityLabel?: string;
    readonly style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isPill = false,
    isBusy = false,
    isDisabled = false,
    accessibilityLabel = label,
    style,
}: ButtonProps): ReactElement {
    const { colors } = useTheme();
    const { background, content } = VARIANT_COLORS[variant];
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={isBusy ? undefined : () => onPress()}
            style={[styles.target, style]}
        >
            <View
                style={[
                    styles.face,
                    isPill ? styles.pill : styles.block,
                    background && { backgroundColor: colors[background] },
                ]}
            >
                {isBusy && <ActivityIndicator size="small" color={colors[content]} aria-hidden />}
                {!isBusy && icon && <Icon name={icon} size={isPill ? 18 : 20} color={content} />}
                <Text variant={isPill ? 'label' : 'bodyStrong'} color={content} align="center" style={styles.label}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
    block: { minHeight: sizes.control, paddingVertical: spacing.sm, gap: spacing.sm, borderRadius: radii.control },
    pill: { minHeight: 36, paddingVertical: spacing.xs, gap: spacing.xs, borderRadius: radii.pill },
    label: { flexShrink: 1 },
});
