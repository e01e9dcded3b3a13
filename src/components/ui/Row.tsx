import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing, type TextVariant } from '../../theme';
import { AccessoryLayout } from './AccessoryLayout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsStackedLayout } from './useIsStackedLayout';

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
    /** Replaces `value` with a wide element, such as a Stepper. Like `value`, it moves under large text. */
    readonly accessory?: ReactNode;
    /** A narrow element that stays at the row's end. It may be a button only when the row has no `onPress`. */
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
    accessory,
    trailing,
    hasChevron = false,
    onPress,
    role = 'button',
    isChecked,
    accessibilityLabel,
}: RowProps): ReactElement {
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const valueText = value !== undefined && (
        <Text variant="secondary" numberOfLines={2} style={!isStacked && styles.trailingValue}>
            {value}
        </Text>
    );
    const content = (
        <>
            {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />)}
            <AccessoryLayout accessory={accessory ?? valueText}>
                <Text variant={titleVariant} color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
                    {title}
                </Text>
                {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
            </AccessoryLayout>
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
    trailingValue: { maxWidth: '60%', textAlign: 'right' },
}));
