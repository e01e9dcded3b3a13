import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, SectionHeader, Text } from '../../../components/ui';
import { useUndrawnFeatures } from '../../../hooks/library/useScoreDetails';
import type { ScoreRecord } from '../../../storage/entities';
import { spacing } from '../../../theme';

export function UndrawnNotationSection({ score }: { readonly score: ScoreRecord }): ReactElement | null {
    const { data: features } = useUndrawnFeatures(score);
    if (!features?.length) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Notation not shown" />
            <Card style={styles.card}>
                <View style={styles.features}>
                    {features.map((feature) => (
                        <Chip key={feature} label={feature} tone="warning" />
                    ))}
                </View>
                <Text variant="secondary">Rastrum doesn’t draw this notation. It stays in the original file.</Text>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.cardGap },
    features: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
