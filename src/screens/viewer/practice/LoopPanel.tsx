import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTwoColumnPanel } from '../../../components/practice/PanelSurface';
import { Button, Stepper, Text } from '../../../components/ui';
import { getEdgeMeasure, moveLoopEdge, type Loop, type LoopEdge } from '../../../playback/loop';
import { spacing } from '../../../theme';
import { PracticePanel } from './PracticePanel';
import { getMeasureLabel } from './labels';
import type { LoopEditor } from './useLoopEditor';
import type { Practice } from './usePractice';

interface LoopPanelProps {
    readonly practice: Practice;
    readonly editor: LoopEditor;
    readonly onRevealMeasure: (measure: number) => void;
    readonly onPlay: () => void;
    readonly onAutoScroll: () => void;
    readonly onClose: () => void;
}

export function LoopPanel(props: LoopPanelProps): ReactElement {
    const { practice, editor, onRevealMeasure, onPlay, onAutoScroll, onClose } = props;
    const { header, updateSettings } = practice;
    const { shownLoop, isChoosingEnd } = editor;
    const isTwoColumn = useIsTwoColumnPanel();

    function renderEdgeStepper(loop: Loop, edge: LoopEdge): ReactElement {
        return (
            <View style={styles.fill}>
                <Stepper
                    label={`loop ${edge}`}
                    value={getEdgeMeasure(loop, edge)}
                    min={1}
                    max={header.measures.length}
                    formatValue={(measure) => getMeasureLabel(header, measure)}
                    onChange={(measure) => {
                        updateSettings({ loop: moveLoopEdge(loop, edge, measure) });
                        onRevealMeasure(measure);
                    }}
                />
            </View>
        );
    }

    function clearLoop(): void {
        updateSettings({ loop: null });
        onClose();
    }

    const hint = (
        <Text variant="secondary" aria-live="polite" style={isTwoColumn && styles.fill}>
            {isChoosingEnd ? 'Now tap the last measure.' : 'Tap the first measure, or drag the handles.'}
        </Text>
    );
    const actions = (
        <View style={[styles.line, styles.actions]}>
            <Button
                label="Play"
                accessibilityLabel="Play loop"
                icon="play"
                isPill
                onPress={onPlay}
                style={styles.action}
            />
            <Button
                label="Scroll"
                accessibilityLabel="Auto-scroll loop"
                icon="arrow-down-circle-outline"
                variant="secondary"
                isPill
                onPress={onAutoScroll}
                style={styles.action}
            />
            <Button
                label="Clear"
                accessibilityLabel="Clear loop"
                variant="neutral"
                isPill
                onPress={clearLoop}
                style={styles.action}
            />
        </View>
    );
    return (
        <PracticePanel
            title="Loop"
            onClose={onClose}
            notice={
                isTwoColumn ? (
                    <View style={styles.line}>
                        {hint}
                        {actions}
                    </View>
                ) : (
                    hint
                )
            }
        >
            {shownLoop && (
                <View style={styles.line}>
                    {renderEdgeStepper(shownLoop, 'start')}
                    <Text variant="secondary">to</Text>
                    {renderEdgeStepper(shownLoop, 'end')}
                </View>
            )}
            {!isTwoColumn && actions}
        </PracticePanel>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    actions: { flexWrap: 'wrap' },
    action: { flexGrow: 1 },
    fill: { flex: 1 },
});
