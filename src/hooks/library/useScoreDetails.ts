import type { UseQueryResult } from '@tanstack/react-query';
import { findScoreAudio, type ScoreAudio } from '../../services/account/scoreAudio';
import { openScoreModel } from '../../services/account/scoreModel';
import type { ScoreRecord } from '../../storage/entities';
import { getFolderPath, readFolderTree, type Folder } from '../../storage/library/folderTree';
import { findRecord } from '../../storage/records';
import { getScoreState } from '../../storage/scoreStates';
import { useLocalQuery } from '../useLocalQuery';

export interface ScoreDetails {
    readonly score: ScoreRecord;
    readonly folderPath: readonly Folder[];
    readonly audio: ScoreAudio | null;
    readonly keepOffline: boolean;
}

/** Null when the score is deleted or no longer shared with the user. */
export function useScoreDetails(scoreId: string): UseQueryResult<ScoreDetails | null> {
    return useLocalQuery({
        key: ['scoreDetails', scoreId],
        topics: ['folder', ['score', scoreId], ['scoreState', scoreId], ['localFile', scoreId]],
        read: (account) => {
            const score = findRecord(account.db, 'score', scoreId);
            if (!score || score.deleted) {
                return null;
            }
            return {
                score,
                folderPath: getFolderPath(readFolderTree(account.db), score.folderId),
                audio: findScoreAudio(account, scoreId),
                keepOffline: getScoreState(account.db, scoreId).keepOffline,
            };
        },
    });
}

/** The kinds of notation in the score's file that the app does not draw. Fails when the file cannot be fetched. */
export function useUndrawnFeatures({ id, xmlHash }: ScoreRecord): UseQueryResult<readonly string[]> {
    return useLocalQuery({
        key: ['undrawnFeatures', id, xmlHash],
        topics: [],
        read: async (account) => (await openScoreModel(account, id)).header.undrawnFeatures,
    });
}
