import type { ScoreHeader } from '../../notation/model';
import { completeAlignment } from '../../playback/recording/alignmentEdits';
import type { RecordingAlignment } from '../../playback/recording/recordingTimeline';
import { getRecord } from '../../storage/records';
import { updateRecord } from '../../sync/edits';
import type { Account } from '../account/Account';
import { canEditScore } from '../permissions';

export function saveRecordingAlignment(
    account: Account,
    scoreId: string,
    header: ScoreHeader,
    alignment: RecordingAlignment,
): void {
    if (!canEditScore(getRecord(account.db, 'score', scoreId), account.userId)) {
        throw new Error(`save recording alignment scoreId=${scoreId}: userId=${account.userId} is not the owner`);
    }
    updateRecord(account, 'score', scoreId, completeAlignment(header, alignment));
}
