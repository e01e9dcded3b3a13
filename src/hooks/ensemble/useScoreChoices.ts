import type { UseQueryResult } from '@tanstack/react-query';
import { openScoreModel } from '../../services/account/scoreModel';
import { listUniqueLabels } from '../../services/setlists/measureLabels';
import { selectScoreOutlines, type ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { useLocalQuery } from '../useLocalQuery';

/** Every score that the user can open, by title. */
export function useScoreOutlines(): UseQueryResult<ScoreOutline[]> {
    return useLocalQuery({ key: ['scoreOutlines'], topics: ['score'], read: ({ db }) => selectScoreOutlines(db) });
}

/** The printed number of each measure, by position. Needs the score's file; null for a null `score`. */
export function useMeasureLabels(score: ScoreOutline | null): UseQueryResult<string[] | null> {
    return useLocalQuery({
        key: ['measureLabels', score?.id, score?.xmlHash],
        topics: [],
        read: async (account) => score && listUniqueLabels((await openScoreModel(account, score.id)).header.measures),
    });
}
