import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing, type TextVariant } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContentProps {
    readonly title: string;
    readonly titleVariant?: TextVariant;
    readonly subtitle?: string;
    readonly icon?: IconName;
    /** Shown instead of `icon`, such as an Avatar. */
    readonly leading?: ReactNode;
    readonly isDestructive?: boolean;
    readonly isDisabled?: boolean;
}

interface RowProps extends RowContentProps {
    readonly value?: string;
    /** May be a button only when the row has no `onPress`. */
    readonly trailing?: ReactNode;
    readonly hasChevron?: boolean;
    readonly onPress?: () => void;
    readonly role?: 'button' | 'switch' | 'checkbox' | 'radio';
    readonly isChecked?: boolean;
    readonly accessibilityLabel?: string;
}

export function Row({
    title,
    titleVariant = 'body',
    subtitle,
    icon,
    leading,
    isDestructive = false,
    isDisabled,
    value,
    trailing,
    hasChevron = false,
    onPress,
    role = 'button',
    isChecked,
    accessibilityLabel,
}: RowProps): ReactElement {
    const styles = useStyles();
    const content = (
        <>
            {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />)}
            <View style={styles.labels}>
                <Text variant={titleVariant} color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
                    {title}
                </Text>
                {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
            </View>
            {value !== undefined && (
                <Text variant="secondary" align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </Text>
            )}
            {trailing}
            {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            role={role}
            aria-checked={isChecked}
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.row}
            pressedStyle={styles.pressed}
        >
            {content}
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.row,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.sm,
    },
    pressed: { backgroundColor: colors.inputBackground },
    labels: { flex: 1 },
    value: { maxWidth: '50%' },
}));
