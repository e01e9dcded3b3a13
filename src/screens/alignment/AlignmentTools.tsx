import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatTime } from '../../components/app/formatTime';
import { Button, playHaptic, Stepper, Text, Touchable } from '../../components/ui';
import type { Transport } from '../../playback/Transport';
import { correctMeasureTime, recordDownbeat, setStartTime } from '../../playback/recording/alignmentEdits';
import type { TimelineEntry } from '../../playback/timeline/timeline';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { AlignmentDraft } from './useAlignmentDraft';

const START_STEP_MS = 50;
const CORRECTION_STEP_MS = 20;
/** A recording may begin this far into the music. */
const MIN_START_MS = -60_000;
const TOOL_HEIGHT = 56;

interface ToolProps {
    readonly draft: AlignmentDraft;
    readonly transport: Transport;
    readonly durationMs: number;
}

function describeEntry({ header }: AlignmentDraft, { position, pass }: TimelineEntry): string {
    const { label } = header.measures[position - 1];
    return pass > 1 ? `${label} (pass ${pass})` : label;
}

function formatPreciseTime(timeMs: number): string {
    return formatTime(timeMs, 2);
}

function ToolLayout({ hint, children }: { readonly hint: string; readonly children: ReactNode }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.tool}>
            <Text variant="secondary">{hint}</Text>
            <View style={styles.controls}>{children}</View>
        </View>
    );
}

export function StartTool({ draft, transport, durationMs }: ToolProps): ReactElement {
    const styles = useStyles();
    const moveStart = (startMs: number): void => draft.applyEdit(setStartTime(draft.alignment, startMs));
    return (
        <ToolLayout hint="Play, and mark where the first measure begins.">
            <View style={styles.stepper}>
                <Stepper
                    label="start time"
                    value={draft.timeline.entries[0].startMs}
                    min={MIN_START_MS}
                    max={durationMs}
                    step={START_STEP_MS}
                    formatValue={formatPreciseTime}
                    onChange={moveStart}
                />
            </View>
            <Button
                label="Starts here"
                variant="secondary"
                onPress={() => moveStart(transport.getTimeMs())}
                style={styles.button}
            />
        </ToolLayout>
    );
}

export function TapTool({ draft, transport }: ToolProps): ReactElement {
    const styles = useStyles();
    const isPlaying = useStore(transport.store, ({ status }) => status === 'playing');
    const touchTimeMsRef = useRef<number | null>(null);
    const { header, alignment, selectedIndex } = draft;
    const entry = draft.timeline.entries.at(selectedIndex);

    // The beat is when the finger lands. A screen reader's activation has no touch, and takes the current time.
    function recordTap(): void {
        const newAlignment = recordDownbeat(
            header,
            alignment,
            selectedIndex,
            touchTimeMsRef.current ?? transport.getTimeMs(),
        );
        touchTimeMsRef.current = null;
        playHaptic(newAlignment === alignment ? 'error' : 'snap');
        if (newAlignment !== alignment) {
            draft.applyEdit(newAlignment, selectedIndex + 1);
        }
    }

    return (
        <ToolLayout
            hint={entry ? 'Play, and tap on the first beat of each measure.' : 'Check it under Correct, or save.'}
        >
            <Touchable
                disabled={!entry || !isPlaying}
                onPressIn={() => {
                    touchTimeMsRef.current = transport.getTimeMs();
                }}
                onPress={recordTap}
                style={styles.tapButton}
            >
                <Text variant="section" color="onPrimary" align="center">
                    {entry ? `Tap at measure ${describeEntry(draft, entry)}` : 'Every measure is tapped'}
                </Text>
            </Touchable>
        </ToolLayout>
    );
}

export function CorrectionTool({ draft, transport, durationMs }: ToolProps): ReactElement {
    const styles = useStyles();
    const { header, alignment, timeline, selectedIndex } = draft;
    const entry = timeline.entries[selectedIndex];

    function playMeasure(): void {
        transport.seek(entry.startMs);
        transport.play();
    }

    return (
        <ToolLayout hint={`Measure ${describeEntry(draft, entry)} starts here. Tap another to select it.`}>
            <View style={styles.stepper}>
                <Stepper
                    label="measure time"
                    value={entry.startMs}
                    min={0}
                    max={Math.max(durationMs, timeline.durationMs)}
                    step={CORRECTION_STEP_MS}
                    formatValue={formatPreciseTime}
                    onChange={(timeMs) => draft.applyEdit(correctMeasureTime(header, alignment, selectedIndex, timeMs))}
                />
            </View>
            <Button label="Listen" icon="ear-outline" variant="secondary" onPress={playMeasure} style={styles.button} />
        </ToolLayout>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    tool: { gap: spacing.sm },
    controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, minHeight: TOOL_HEIGHT },
    // Beside the stepper the button keeps almost its own width. Wrapped, it fills the line.
    stepper: { flexGrow: 100 },
    button: { flexGrow: 1 },
    tapButton: {
        flex: 1,
        minHeight: TOOL_HEIGHT,
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.primary,
    },
}));
