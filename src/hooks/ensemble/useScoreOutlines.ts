import type { UseQueryResult } from '@tanstack/react-query';
import { selectScoreOutlines, type ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { useLocalQuery } from '../useLocalQuery';

/** Every score that the user can open, by title. */
export function useScoreOutlines(): UseQueryResult<ScoreOutline[]> {
    return useLocalQuery({ key: ['scoreOutlines'], topics: ['score'], read: ({ db }) => selectScoreOutlines(db) });
}
