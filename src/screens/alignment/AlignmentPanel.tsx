import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelSurface, useIsTwoColumnPanel } from '../../components/practice/PanelSurface';
import { SegmentedControl } from '../../components/ui';
import type { Transport } from '../../playback/Transport';
import { spacing } from '../../theme';
import { CorrectionTool, StartTool, TapTool } from './AlignmentTools';
import { RecordingScrubber } from './RecordingScrubber';
import type { AlignmentDraft } from './useAlignmentDraft';

const TOOLS = { start: StartTool, tap: TapTool, correct: CorrectionTool };

export type AlignmentTool = keyof typeof TOOLS;

const TOOL_OPTIONS: readonly { readonly value: AlignmentTool; readonly label: string }[] = [
    { value: 'start', label: 'Start' },
    { value: 'tap', label: 'Tap along' },
    { value: 'correct', label: 'Correct' },
];

interface AlignmentPanelProps {
    readonly tool: AlignmentTool;
    readonly onToolChange: (tool: AlignmentTool) => void;
    readonly draft: AlignmentDraft;
    readonly transport: Transport;
    /** Null until the recording is open. `notice` then stands in for the tool. */
    readonly durationMs: number | null;
    readonly notice: ReactNode;
}

export function AlignmentPanel(props: AlignmentPanelProps): ReactElement {
    const { tool, onToolChange, draft, transport, durationMs, notice } = props;
    const isTwoColumn = useIsTwoColumnPanel();
    const Tool = TOOLS[tool];
    return (
        <PanelSurface label="Alignment">
            <View style={[styles.content, isTwoColumn && styles.columns]}>
                <View style={[styles.group, isTwoColumn && styles.fill]}>
                    <SegmentedControl label="Method" options={TOOL_OPTIONS} value={tool} onChange={onToolChange} />
                    <RecordingScrubber transport={transport} durationMs={durationMs} />
                </View>
                <View style={isTwoColumn && styles.fill}>
                    {durationMs === null ? (
                        notice
                    ) : (
                        <Tool draft={draft} transport={transport} durationMs={durationMs} />
                    )}
                </View>
            </View>
        </PanelSurface>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingTop: spacing.lg },
    columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl, paddingTop: spacing.md },
    group: { gap: spacing.md },
    fill: { flex: 1 },
});
