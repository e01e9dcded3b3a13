import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTwoColumnPanel } from '../../../components/practice/PanelSurface';
import { Button } from '../../../components/ui';
import { spacing } from '../../../theme';
import { AccompanimentNotice } from './AccompanimentNotice';
import { PracticePanel } from './PracticePanel';
import { ApplyToAudioSwitch, TransposeStepper } from './TransposeControls';
import { getKeyName } from './labels';
import type { Accompaniment } from './useAccompaniment';
import type { Practice } from './usePractice';

interface TransposePanelProps {
    readonly practice: Practice;
    readonly accompaniment: Accompaniment;
    readonly onClose: () => void;
}

export function TransposePanel({ practice, accompaniment, onClose }: TransposePanelProps): ReactElement {
    const isTwoColumn = useIsTwoColumnPanel();
    return (
        <PracticePanel
            title="Transpose"
            onClose={onClose}
            notice={<AccompanimentNotice practice={practice} accompaniment={accompaniment} />}
        >
            <View style={isTwoColumn ? styles.columns : styles.rows}>
                <View style={[styles.key, isTwoColumn && styles.wideKey]}>
                    <View style={styles.fill}>
                        <TransposeStepper practice={practice} />
                    </View>
                    <Button
                        label="Reset"
                        accessibilityLabel={`Reset to the written key, ${getKeyName(practice.score.source, 0)}`}
                        variant="secondary"
                        isPill
                        isDisabled={practice.settings.transposeSemitones === 0}
                        onPress={() => practice.updateSettings({ transposeSemitones: 0 })}
                    />
                </View>
                <ApplyToAudioSwitch practice={practice} />
            </View>
        </PracticePanel>
    );
}

const styles = StyleSheet.create({
    rows: { gap: spacing.xs },
    columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
    key: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    wideKey: { flex: 1 },
    fill: { flex: 1 },
});
