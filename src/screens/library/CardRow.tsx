import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
        items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    );
}

interface CardRowProps {
    readonly columnCount: number;
    readonly cards: readonly ReactNode[];
}

/** One row of a grid. Its cards share the height of the tallest. */
export function CardRow({ columnCount, cards }: CardRowProps): ReactElement {
    return (
        <View style={styles.row}>
            {Array.from({ length: columnCount }, (_, column) => (
                <View key={column} style={styles.cell}>
                    {cards.at(column)}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.cardGap, paddingBottom: spacing.cardGap },
    cell: { flex: 1 },
});
