import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { AccessoryLayout } from './AccessoryLayout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TONE_COLORS, type Tone } from './tones';

interface BannerProps {
    readonly message: string;
    readonly tone?: Tone;
    readonly icon?: IconName;
    readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon, action }: BannerProps): ReactElement {
    const { colors } = useTheme();
    const { background, content } = TONE_COLORS[tone];
    const isError = tone === 'danger';
    const actionButton = action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="section" color={content} style={styles.actionLabel}>
                {action.label}
            </Text>
        </Touchable>
    );
    return (
        <View
            role={isError ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.banner, { backgroundColor: colors[background] }]}
        >
            <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')} size={18} color={content} />
            <AccessoryLayout accessory={actionButton} breakpoint={sizes.tightStackedBreakpoint}>
                <Text variant="secondary" color={content} style={styles.message}>
                    {message}
                </Text>
            </AccessoryLayout>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
    message: { paddingVertical: spacing.cardGap },
    action: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        justifyContent: 'center',
    },
    actionLabel: { fontSize: 14 },
});
