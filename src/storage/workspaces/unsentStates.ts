import { inList, type Database } from '../database';
import { outboxOps } from '../schema';

export type UnsentState = 'waiting' | 'failed';

/** The workspaces, memberships, setlists and rehearsals with an edit that the server has not accepted, by id. */
export function selectUnsentStates(db: Database): Record<string, UnsentState> {
    const ops = db
        .select({ entityId: outboxOps.entityId, state: outboxOps.state })
        .from(outboxOps)
        .where(inList(outboxOps.entity, ['workspace', 'membership', 'setlist', 'rehearsal']))
        .all();
    return Object.fromEntries(ops.map(({ entityId, state }) => [entityId, state === 'failed' ? 'failed' : 'waiting']));
}
