import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScoreCardState } from '../../hooks/library/useScoreCardState';
import { useScoreBadge } from '../../hooks/useSyncStatus';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { ChoiceIndicator, IconButton, Text, Touchable, useIsStackedLayout } from '../ui';
import { NewContentDot } from './NewContentDot';
import { ScoreOpening } from './ScoreOpening';
import { SyncBadge } from './SyncBadge';

interface ScoreCardProps {
    readonly score: { readonly id: string; readonly title: string; readonly composer: string };
    /** Follows the composer, such as "Yesterday" or "6 shared marks". */
    readonly detail?: string;
    readonly onPress: () => void;
    readonly onLongPress?: () => void;
    readonly onMenuPress?: () => void;
    /** Makes the card a checkbox, without its badge and menu. */
    readonly isSelected?: boolean;
}

export function ScoreCard({
    score,
    detail,
    onPress,
    onLongPress,
    onMenuPress,
    isSelected,
}: ScoreCardProps): ReactElement {
    const styles = useStyles();
    const badge = useScoreBadge(score.id).data;
    const { opening = null, isNew = false } = useScoreCardState(score.id).data ?? {};
    const isSelectable = isSelected !== undefined;
    const isStacked = useIsStackedLayout();
    const hasAccessoriesBelow = useIsStackedLayout(sizes.tightStackedBreakpoint) && !isSelectable;
    const accessoryPadding = badge === 'error' ? styles.besideRetry : styles.besideAccessories;
    const titlePadding = isSelectable ? styles.besideCheckbox : accessoryPadding;

    return (
        <View role="group" aria-label={score.title} style={[styles.card, isSelected && styles.selected]}>
            <Touchable
                role={isSelectable ? 'checkbox' : 'button'}
                aria-checked={isSelected}
                aria-label={[score.title, score.composer, detail, isNew && 'New'].filter(Boolean).join(', ')}
                onPress={() => onPress()}
                onLongPress={onLongPress}
                style={styles.body}
            >
                <View>
                    <View style={[styles.titleRow, !hasAccessoriesBelow && titlePadding]}>
                        {isNew && <NewContentDot />}
                        <Text variant="scoreTitle" numberOfLines={2} style={styles.shrinkable}>
                            {score.title}
                        </Text>
                    </View>
                    <View style={!isStacked && styles.byline}>
                        {score.composer !== '' && (
                            <Text variant="composer" numberOfLines={1} style={styles.shrinkable}>
                                {score.composer}
                            </Text>
                        )}
                        {Boolean(detail) && (
                            <Text
                                variant="secondary"
                                numberOfLines={1}
                                style={[styles.detail, !isStacked && styles.trailingDetail]}
                            >
                                {score.composer === '' || isStacked ? detail : `· ${detail}`}
                            </Text>
                        )}
                    </View>
                </View>
                <ScoreOpening opening={opening} />
            </Touchable>
            {isSelectable ? (
                <View style={styles.checkbox}>
                    <ChoiceIndicator kind="checkbox" isSelected={isSelected} />
                </View>
            ) : (
                <View
                    style={[
                        styles.accessories,
                        !hasAccessoriesBelow && styles.overlaid,
                        !onMenuPress && styles.accessoriesWithoutMenu,
                    ]}
                >
                    {badge && <SyncBadge badge={badge} />}
                    {onMenuPress && (
                        <IconButton
                            icon="ellipsis-horizontal"
                            label={`Options for ${score.title}`}
                            color="textSecondary"
                            iconSize={20}
                            onPress={onMenuPress}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

// The badge and the menu overlay the body instead of being its children, since buttons cannot nest.
const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        flexGrow: 1,
        borderRadius: radii.card,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    body: {
        flexGrow: 1,
        justifyContent: 'space-between',
        paddingHorizontal: spacing.card,
        paddingTop: spacing.md,
        paddingBottom: spacing.xs,
    },

    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    besideAccessories: { paddingRight: 60 },
    besideCheckbox: { paddingRight: 28 },
    besideRetry: { paddingRight: 116 },
    byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, paddingTop: 2 },
    shrinkable: { flexShrink: 1 },
    detail: { fontSize: 13 },
    trailingDetail: { flexShrink: 0, maxWidth: '60%' },
    accessories: {
        flexDirection: 'row',
        justifyContent: 'flex-end',
        alignItems: 'center',
        minHeight: sizes.touchTarget,
        pointerEvents: 'box-none',
    },
    overlaid: { position: 'absolute', top: 2, right: 2 },
    accessoriesWithoutMenu: { paddingRight: spacing.md },
    checkbox: { position: 'absolute', top: spacing.md, right: spacing.card, pointerEvents: 'none' },
}));
