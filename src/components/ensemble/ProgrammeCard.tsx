import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import type { ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { MISSING_SCORE_CAUSE, MISSING_SCORE_TITLE } from './ensembleText';

interface ProgrammeCardProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
    readonly index: number;
    /** Null shows the item as missing. */
    readonly score: ScoreOutline | null;
    readonly detail: string;
    readonly onPress: () => void;
    /** A picture inside the pressable area. */
    readonly indicator?: ReactNode;
    /** A separate control beside the pressable area. */
    readonly accessory?: ReactNode;
    readonly isDragged?: boolean;
}

/** One numbered item of a setlist or a rehearsal. */
export function ProgrammeCard(props: ProgrammeCardProps): ReactElement {
    const { index, score, detail, onPress, indicator, accessory, isDragged, ...accessibilityProps } = props;
    const styles = useStyles();
    const title = score?.title ?? MISSING_SCORE_TITLE;
    const subtitle = score?.composer ?? MISSING_SCORE_CAUSE;
    return (
        <View style={[styles.card, isDragged && styles.dragged]}>
            <Touchable
                aria-label={[`${index + 1}. ${title}`, subtitle, detail].filter(Boolean).join(', ')}
                onPress={() => onPress()}
                style={[styles.body, !accessory && styles.bodyWithoutAccessory]}
                {...accessibilityProps}
            >
                <Text variant="label" color="textSecondary" align="center" style={styles.number}>
                    {index + 1}
                </Text>
                <View style={styles.labels}>
                    <View style={styles.titleRow}>
                        {!score && <Icon name="alert-circle" size={18} color="warning" />}
                        <Text
                            variant="scoreTitle"
                            color={score ? 'text' : 'warning'}
                            numberOfLines={2}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                    </View>
                    {subtitle !== '' && (
                        <Text variant={score ? 'composer' : 'secondary'} numberOfLines={2}>
                            {subtitle}
                        </Text>
                    )}
                    {detail !== '' && (
                        <Text variant="caption" style={styles.detail}>
                            {detail}
                        </Text>
                    )}
                </View>
                {indicator}
            </Touchable>
            {accessory}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.card,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    dragged: { borderColor: colors.primary, boxShadow: shadows.floating },
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: sizes.row,
        paddingLeft: spacing.xs,
        paddingVertical: spacing.md,
    },
    bodyWithoutAccessory: { paddingRight: spacing.card },
    number: { minWidth: 28, fontVariant: ['tabular-nums'] },
    labels: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
    detail: { marginTop: spacing.xs },
}));
