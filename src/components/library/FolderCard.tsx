import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { ChoiceIndicator, Icon, Text, Touchable, type IconName } from '../ui';
import { NewContentDot } from './NewContentDot';

interface FolderCardProps {
    readonly name: string;
    readonly contents: string;
    readonly icon?: IconName;
    readonly hasNewContent?: boolean;
    readonly isDisabled?: boolean;
    readonly onPress: () => void;
    readonly onLongPress?: () => void;
    /** Makes the card a checkbox. */
    readonly isSelected?: boolean;
}

export function FolderCard({
    name,
    contents,
    icon = 'folder',
    hasNewContent,
    isDisabled,
    onPress,
    onLongPress,
    isSelected,
}: FolderCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={`${name}, ${contents}`}
            disabled={isDisabled}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            style={[styles.card, isSelected && styles.selected]}
        >
            {isSelected === undefined ? (
                <Icon name={icon} size={24} color="primary" />
            ) : (
                <ChoiceIndicator kind="checkbox" isSelected={isSelected} />
            )}
            <View style={styles.labels}>
                <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                    {name}
                </Text>
                <Text variant="caption">{contents}</Text>
            </View>
            {hasNewContent && <NewContentDot />}
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.cardGap,
        minHeight: 60,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.cardGap,
        borderRadius: radii.card,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    labels: { flex: 1 },
    name: { fontSize: 15, lineHeight: 20 },
}));
