import { useMemo, useState } from 'react';
import { useRecordingAlignment } from '../../hooks/practice/useRecordingAlignment';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import type { ScoreHeader } from '../../notation/model';
import { buildRecordingTimeline, type RecordingAlignment } from '../../playback/recording/recordingTimeline';
import type { Timeline } from '../../playback/timeline/timeline';

interface Edit {
    readonly alignment: RecordingAlignment;
    /** The selection to return to when the edit is undone. */
    readonly previousIndex: number;
}

export interface AlignmentDraft {
    readonly header: ScoreHeader;
    readonly alignment: RecordingAlignment;
    readonly timeline: Timeline;
    /** The timeline entry to tap next or to correct. It is one past the last entry once that has been tapped. */
    readonly selectedIndex: number;
    readonly hasChanges: boolean;
    readonly selectEntry: (entryIndex: number) => void;
    readonly applyEdit: (alignment: RecordingAlignment, nextIndex?: number) => void;
    readonly undoEdit: () => void;
}

export function useAlignmentDraft(score: ReadyScore): AlignmentDraft {
    const { header } = score.source;
    const savedAlignment = useRecordingAlignment(score.record);
    const [edits, setEdits] = useState<readonly Edit[]>([]);
    const [selectedIndex, setSelectedIndex] = useState(0);
    const alignment = edits.at(-1)?.alignment ?? savedAlignment;
    const timeline = useMemo(() => buildRecordingTimeline(header, alignment), [header, alignment]);
    return {
        header,
        alignment,
        timeline,
        selectedIndex,
        hasChanges: edits.length > 0,
        selectEntry: setSelectedIndex,
        applyEdit: (newAlignment, nextIndex = selectedIndex) => {
            setEdits([...edits, { alignment: newAlignment, previousIndex: selectedIndex }]);
            setSelectedIndex(nextIndex);
        },
        undoEdit: () => {
            setSelectedIndex(edits.at(-1)?.previousIndex ?? selectedIndex);
            setEdits(edits.slice(0, -1));
        },
    };
}
