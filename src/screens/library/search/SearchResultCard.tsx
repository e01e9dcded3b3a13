import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../../../components/ui';
import { describeMatches, type SearchResult } from '../../../services/library/searchLibrary';
import type { TextSegment } from '../../../services/library/searchMatches';
import { createThemedStyles, radii, sizes, spacing, useTheme, type TextVariant } from '../../../theme';

interface SearchResultCardProps {
    readonly result: SearchResult;
    readonly query: string;
    readonly isShared: boolean;
    readonly isOpening: boolean;
    readonly onOpen: () => void;
    readonly onOpenLyric: (matchedText: string) => void;
}

export function SearchResultCard({
    result,
    query,
    isShared,
    isOpening,
    onOpen,
    onOpenLyric,
}: SearchResultCardProps): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const { title, composer, tags, folders, lyric } = useMemo(() => describeMatches(result, query), [result, query]);
    return (
        <View role="group" aria-label={result.title} style={styles.card}>
            <Touchable onPress={onOpen} style={styles.body}>
                <View>
                    <HighlightedText variant="scoreTitle" segments={title} />
                    {composer.length > 0 && <HighlightedText variant="composer" segments={composer} />}
                </View>
                {tags && <MatchedField icon="pricetag-outline" label="Tags" segments={tags} />}
                {folders && <MatchedField icon="folder-outline" label="Folder" segments={folders} />}
                {isShared && <MatchedField icon="people-outline" label="Shared with me" segments={[]} />}
            </Touchable>
            {lyric && (
                <Touchable
                    accessibilityHint="Opens the score at these words"
                    onPress={() => onOpenLyric(lyric.matchedText)}
                    style={styles.lyric}
                >
                    <View style={styles.fill}>
                        <Text variant="captionStrong" color="textSecondary">
                            Lyrics
                        </Text>
                        <HighlightedText variant="lyric" segments={lyric.excerpt} />
                    </View>
                    {isOpening ? (
                        <ActivityIndicator color={colors.primary} />
                    ) : (
                        <Icon name="arrow-forward" size={18} color="primary" />
                    )}
                </Touchable>
            )}
        </View>
    );
}

interface MatchedFieldProps {
    readonly icon: IconName;
    readonly label: string;
    readonly segments: readonly TextSegment[];
}

function MatchedField({ icon, label, segments }: MatchedFieldProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.field}>
            <Icon name={icon} size={14} color="textSecondary" />
            <Text variant="label" color="textSecondary">
                {label}
            </Text>
            <View style={styles.fill}>
                <HighlightedText variant="secondary" segments={segments} />
            </View>
        </View>
    );
}

function HighlightedText({
    variant,
    segments,
}: {
    readonly variant: TextVariant;
    readonly segments: readonly TextSegment[];
}): ReactElement {
    const styles = useStyles();
    return (
        <Text variant={variant} numberOfLines={2}>
            {segments.map(({ text, isMatch }, index) =>
                isMatch ? (
                    <Text key={index} testID="search-match" variant={variant} color="text" style={styles.match}>
                        {text}
                    </Text>
                ) : (
                    text
                ),
            )}
        </Text>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    fill: { flex: 1 },
    card: {
        flexGrow: 1,
        borderRadius: radii.card,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    body: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
    field: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    lyric: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.cardGap,
        borderTopWidth: sizes.border,
        borderTopColor: colors.border,
    },
    match: { backgroundColor: colors.searchMatch, borderRadius: 3 },
}));
