import { selectUnsentStates, type UnsentState } from '../../storage/workspaces/unsentStates';
import { useLocalQuery } from '../useLocalQuery';

/** For a workspace, membership, setlist or rehearsal. Null when the server has the record as it is on this device. */
export function useUnsentState(recordId: string): UnsentState | null {
    const query = useLocalQuery({
        key: ['unsentStates'],
        topics: ['outbox'],
        read: ({ db }) => selectUnsentStates(db),
    });
    return query.data?.[recordId] ?? null;
}
