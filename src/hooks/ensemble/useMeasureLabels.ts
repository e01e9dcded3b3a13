import type { UseQueryResult } from '@tanstack/react-query';
import { openScoreModel } from '../../services/account/scoreModel';
import { listUniqueLabels } from '../../services/setlists/measureLabels';
import type { ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { findLocalFile } from '../../sync/files/localFiles';
import { useLocalQuery } from '../useLocalQuery';

/** The printed number of each measure, by position. Needs the score's file; null for a null `score`. */
export function useMeasureLabels(score: ScoreOutline | null): UseQueryResult<string[] | null> {
    const { data: isOnDevice } = useLocalQuery({
        key: ['isScoreFileReady', score?.xmlBlobKey],
        topics: score ? [['localFile', score.id]] : [],
        read: ({ db }) => score !== null && findLocalFile(db, score.xmlBlobKey)?.state === 'ready',
    });
    // `isOnDevice` is in the key, not a topic, because a failed download changes that topic and would retry forever.
    return useLocalQuery({
        key: ['measureLabels', score?.xmlBlobKey, isOnDevice],
        enabled: isOnDevice !== undefined,
        topics: [],
        read: async (account) => score && listUniqueLabels((await openScoreModel(account, score.id)).header.measures),
    });
}
