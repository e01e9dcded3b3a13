import type { ScoreHeader } from '../../notation/model';
import { completeAlignment } from '../../playback/recording/alignmentEdits';
import type { RecordingAlignment } from '../../playback/recording/recordingTimeline';
import { updateRecord } from '../../sync/edits';
import type { Account } from '../account/Account';
import { assertOwnsScores } from '../library/libraryEdits';

export function saveRecordingAlignment(
    account: Account,
    scoreId: string,
    header: ScoreHeader,
    alignment: RecordingAlignment,
): void {
    assertOwnsScores(account, [scoreId]);
    updateRecord(account, 'score', scoreId, completeAlignment(header, alignment));
}
