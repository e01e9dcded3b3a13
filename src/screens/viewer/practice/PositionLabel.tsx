import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text, useIsStackedLayout } from '../../../components/ui';
import type { Cursor } from '../../../hooks/practice/useCursor';
import type { ScoreHeader } from '../../../notation/model';
import { spacing } from '../../../theme';
import { getMeasureLabel } from './labels';

interface PositionLabelProps {
    readonly header: ScoreHeader;
    readonly cursor: Cursor;
    readonly details: readonly string[];
}

/** With large text it takes a whole line, so its parent must wrap. */
export function PositionLabel({ header, cursor, details }: PositionLabelProps): ReactElement {
    const measure = useStore(cursor.store, (state) => state.measure);
    const beatNumber = useStore(cursor.store, (state) => state.countInBeatNumber);
    const isStacked = useIsStackedLayout();
    return (
        <View style={isStacked ? styles.line : styles.label}>
            <Text
                testID="practice-position"
                variant="bodyStrong"
                color={beatNumber === null ? 'text' : 'playbackHighlight'}

                style={styles.position}
            >
                {beatNumber === null ? `Measure ${getMeasureLabel(header, measure)}` : `Count ${beatNumber}`}
            </Text>
            <Text variant="caption">{details.join(isStacked ? ' · ' : '\n')}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    // Wide enough for "Measure 100" before the space around the buttons grows.
    label: { flexGrow: 1, flexShrink: 1, flexBasis: 92 },
    line: {
        width: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'center',
        columnGap: spacing.sm,
    },
    position: { fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
});
