import type { UseQueryResult } from '@tanstack/react-query';
import type { Drawing } from '../../notation/engraving/displayList';
import { isScoreNew } from '../../storage/library/scoreLists';
import { getScoreState } from '../../storage/scoreStates';
import { useLocalQuery } from '../useLocalQuery';

interface ScoreCardState {
    /** Engraved once, when the file reaches this device. */
    readonly opening: Drawing | null;
    readonly isNew: boolean;
}

export function useScoreCardState(scoreId: string): UseQueryResult<ScoreCardState> {
    return useLocalQuery({
        key: ['scoreCard', scoreId],
        topics: [
            ['score', scoreId],
            ['scoreState', scoreId],
        ],
        read: ({ db, userId }) => ({
            opening: getScoreState(db, scoreId).opening as Drawing | null,
            isNew: isScoreNew(db, userId, scoreId),
        }),
    });
}
