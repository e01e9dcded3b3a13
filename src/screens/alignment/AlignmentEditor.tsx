import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { MeasureHighlight } from '../../components/practice/MeasureHighlight';
import { RecordingNotice } from '../../components/practice/RecordingNotice';
import { ScoreView } from '../../components/score/ScoreView';
import type { ScoreViewHandle } from '../../components/score/scoreViewTypes';
import { useScoreScroll } from '../../components/score/useScoreScroll';
import { Button, IconButton, showToast, Text, useDiscardGuard } from '../../components/ui';
import { moveCursor, useCursor, useTransportCursor } from '../../hooks/practice/useCursor';
import { useCursorFollowing } from '../../hooks/practice/useCursorFollowing';
import { useRecording, useRecordingPlayer } from '../../hooks/practice/useRecording';
import { useTransport } from '../../hooks/practice/useTransport';
import { useAccount } from '../../hooks/useAccount';
import { useAnnotationIndex } from '../../hooks/viewer/useAnnotationIndex';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import type { ScoreHit } from '../../notation/anchors/hitTest';
import { DEFAULT_TRANSPORT_SETTINGS } from '../../playback/Transport';
import { findMeasureEntryIndex } from '../../playback/position';
import type { ScoreAudio } from '../../services/account/scoreAudio';
import { saveRecordingAlignment } from '../../services/practice/recordingAlignment';
import { createThemedStyles, spacing } from '../../theme';
import { TopBar } from '../viewer/TopBar';
import { AlignmentOptionsSheet } from './AlignmentOptionsSheet';
import { AlignmentPanel, type AlignmentTool } from './AlignmentPanel';
import { useAlignmentDraft } from './useAlignmentDraft';

export const ALIGNMENT_TITLE = 'Align recording';

/** Tapping resumes this long before the chosen measure, so that the user can find the beat. */
const TAP_LEAD_IN_MS = 3000;
const NO_INSETS = { top: 0, bottom: 0 };

interface AlignmentEditorProps {
    readonly score: ReadyScore;
    readonly audio: ScoreAudio;
    readonly onClose: () => void;
}

export function AlignmentEditor({ score, audio, onClose }: AlignmentEditorProps): ReactElement {
    const styles = useStyles();
    const account = useAccount();
    const draft = useAlignmentDraft(score);
    const allowRemoval = useDiscardGuard(draft.hasChanges);
    const [tool, setTool] = useState<AlignmentTool>(draft.alignment.measureTimesMs ? 'correct' : 'start');
    const [isMetronomeOn, setIsMetronomeOn] = useState(false);
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);
    const { header, timeline } = draft;
    const lastIndex = timeline.entries.length - 1;
    const selectedIndex = Math.min(draft.selectedIndex, lastIndex);

    const scoreId = score.record.id;
    const { blobKey } = audio;
    const [recording, retry] = useRecording(useMemo(() => ({ scoreId, blobKey, semitones: 0 }), [scoreId, blobKey]));
    const player = useRecordingPlayer(recording, header);
    const settings = useMemo(() => ({ ...DEFAULT_TRANSPORT_SETTINGS, isMetronomeOn }), [isMetronomeOn]);
    const transport = useTransport({ header, timeline, player, settings });

    const annotations = useAnnotationIndex(score.record);
    const scoreViewRef = useRef<ScoreViewHandle>(null);
    const scroll = useScoreScroll();
    const cursor = useCursor();
    const measureCount = header.measures.length;
    const following = useCursorFollowing({
        isEnabled: true,
        cursor,
        loop: null,
        measureCount,
        scoreViewRef,
        scroll,
        insets: NO_INSETS,
    });
    // While tapping, the highlight shows the measure to tap next rather than an estimate of the one that sounds.
    useTransportCursor(cursor, tool === 'tap' ? null : transport, score.displaySource, score.partIds);
    const selectedMeasure = timeline.entries[selectedIndex].position;
    useEffect(() => {
        if (tool === 'tap') {
            moveCursor(cursor, selectedMeasure);
        }
    }, [tool, cursor, selectedMeasure]);

    function selectEntry(entryIndex: number, nextTool: AlignmentTool): void {
        const { startMs } = timeline.entries[entryIndex];
        draft.selectEntry(entryIndex);
        if (nextTool === 'tap') {
            transport.seek(entryIndex === 0 ? 0 : Math.max(0, startMs - TAP_LEAD_IN_MS));
        } else {
            transport.seek(nextTool === 'start' && entryIndex === 0 ? 0 : startMs);
        }
    }

    function handleTap({ measure }: ScoreHit): void {
        const fromIndex = tool === 'tap' ? selectedIndex : transport.getPosition().entryIndex;
        selectEntry(findMeasureEntryIndex(timeline, measure, fromIndex), tool);
    }

    function changeTool(newTool: AlignmentTool): void {
        setTool(newTool);
        transport.pause();
        selectEntry(newTool === 'start' || draft.selectedIndex > lastIndex ? 0 : selectedIndex, newTool);
    }

    function saveAlignment(): void {
        saveRecordingAlignment(account, scoreId, header, draft.alignment);
        allowRemoval();
        showToast('Alignment saved');
        onClose();
    }

    return (
        <View style={styles.screen}>
            <TopBar>
                <IconButton icon="close" label="Close" onPress={onClose} />
                <Text variant="section" role="heading" numberOfLines={2} style={styles.title}>
                    {ALIGNMENT_TITLE}
                </Text>
                <IconButton
                    icon="arrow-undo-outline"
                    label="Undo"
                    isDisabled={!draft.hasChanges}
                    onPress={draft.undoEdit}
                />
                <IconButton icon="options-outline" label="Alignment options" onPress={() => setAreOptionsOpen(true)} />
                <Button
                    label="Save"
                    isPill
                    isDisabled={!draft.hasChanges}
                    onPress={() => runReportingErrors(saveAlignment)}
                    style={styles.save}
                />
            </TopBar>
            <ScoreView
                ref={scoreViewRef}
                score={score}
                annotations={annotations}
                scroll={scroll}
                insets={NO_INSETS}
                renderSystemUnderlay={(system) => (
                    <MeasureHighlight system={system} cursor={cursor} hasPlayhead={tool !== 'tap'} />
                )}
                onTap={handleTap}
                {...following}
            />
            <AlignmentPanel
                tool={tool}
                onToolChange={changeTool}
                draft={draft}
                transport={transport}
                durationMs={recording.status === 'ready' ? recording.track.durationMs : null}
                notice={
                    <RecordingNotice state={recording} isLocal={audio.isLocal} shiftedKeyName={null} onRetry={retry} />
                }
            />
            {areOptionsOpen && (
                <AlignmentOptionsSheet
                    draft={draft}
                    isMetronomeOn={isMetronomeOn}
                    onMetronomeChange={setIsMetronomeOn}
                    onClose={() => setAreOptionsOpen(false)}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.scoreBackground },
    title: { flex: 1 },
    save: { marginRight: spacing.sm },
}));
