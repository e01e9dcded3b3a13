import { useMemo } from 'react';
import type { RecordingAlignment } from '../../playback/recording/recordingTimeline';
import type { ScoreRecord } from '../../storage/entities';

/** Keeps its identity when other fields of the record change, so that a rename does not restart playback. */
export function useRecordingAlignment(record: ScoreRecord): RecordingAlignment {
    const { audioOffsetMs, measureTimesMs, recordingMeasureOrder } = record;
    return useMemo(
        () => ({ audioOffsetMs, measureTimesMs, recordingMeasureOrder }),
        [audioOffsetMs, measureTimesMs, recordingMeasureOrder],
    );
}
