import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../components/ui';
import type { Cursor } from '../../../hooks/practice/useCursor';
import type { ScoreHeader } from '../../../notation/model';
import { getMeasureLabel } from './labels';

interface PositionLabelProps {
    readonly header: ScoreHeader;
    readonly cursor: Cursor;
    readonly detail: string;
}

export function PositionLabel({ header, cursor, detail }: PositionLabelProps): ReactElement {
    const measure = useStore(cursor.store, (state) => state.measure);
    const beatNumber = useStore(cursor.store, (state) => state.countInBeatNumber);
    return (
        <View style={styles.label}>
            <Text
                testID="practice-position"
                variant="bodyStrong"
                color={beatNumber === null ? 'text' : 'playbackHighlight'}
                numberOfLines={2}
                style={styles.position}
            >
                {beatNumber === null ? `Measure ${getMeasureLabel(header, measure)}` : `Count ${beatNumber}`}
            </Text>
            <Text variant="caption" numberOfLines={2}>
                {detail}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    // Wide enough for "Measure 100" before the space around the buttons grows.
    label: { flexGrow: 1, flexShrink: 1, flexBasis: 92 },
    position: { fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
});
