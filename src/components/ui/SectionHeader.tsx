import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
    readonly title: string;
    readonly action?: {
        readonly label: string;
        readonly onPress: () => void;
        readonly trailingIcon?: IconName;
        readonly accessibilityLabel?: string;
    };
}

/** Its negative margin offsets the 12 pt gap of a Screen, so that it sits close to the content that it names. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
    return (
        <View style={styles.header}>
            <Text variant="section" role="heading" style={styles.title}>
                {title}
            </Text>
            {action && (
                <Touchable
                    aria-label={action.accessibilityLabel}
                    onPress={() => action.onPress()}
                    style={styles.action}
                >
                    <Text variant="label" color="primary">
                        {action.label}
                    </Text>
                    {action.trailingIcon && <Icon name={action.trailingIcon} size={14} color="primary" />}
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: spacing.md,
        minHeight: sizes.touchTarget,
        marginBottom: -spacing.md,
    },
    title: { flexGrow: 1 },
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.xs,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
    },
});
