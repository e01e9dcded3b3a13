import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../components/app/formatCount';
import { formatTime } from '../../../components/app/formatTime';
import { ScoreOpening } from '../../../components/library/ScoreOpening';
import { Card, Chip, Text } from '../../../components/ui';
import { useScoreCardState } from '../../../hooks/library/useScoreCardState';
import type { ScoreRecord } from '../../../storage/entities';
import { spacing } from '../../../theme';

export function ScoreOverview({ score }: { readonly score: ScoreRecord }): ReactElement {
    const opening = useScoreCardState(score.id).data?.opening ?? null;
    const facts = [
        formatCount(score.measureCount, 'measure'),
        `${score.writtenTempoBpm} bpm`,
        score.durationMs > 0 && formatTime(score.durationMs),
    ];
    return (
        <>
            <View style={styles.titles}>
                <Text variant="display" role="heading">
                    {score.title}
                </Text>
                {score.composer !== '' && (
                    <Text variant="composer" style={styles.composer}>
                        {score.composer}
                    </Text>
                )}
            </View>
            {score.tags.length > 0 && (
                <View style={styles.tags}>
                    {score.tags.map((tag) => (
                        <Chip key={tag} label={tag} icon="pricetag-outline" />
                    ))}
                </View>
            )}
            <Card style={styles.card}>
                <ScoreOpening opening={opening} />
                <Text variant="label">{facts.filter(Boolean).join(' · ')}</Text>
                <Text variant="secondary" numberOfLines={3}>
                    {score.parts.join(', ')}
                </Text>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    titles: { gap: 2 },
    composer: { fontSize: 17, lineHeight: 24 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    card: { gap: 2, paddingTop: spacing.sm },
});
