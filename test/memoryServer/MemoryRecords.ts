import { isDeepStrictEqual } from 'node:util';
import type { ApiSchemas, User } from '../../src/api/schemas';
import { getOwnerId, viewRecord } from './access';
import { applyOp, findTarget, type OpContext, type Outcome } from './applyOp';
import { RecordTable } from './recordTable';

type Change = ApiSchemas['Change'];

interface LoggedChange {
    readonly cursor: string;
    readonly change: Change;
}

const CURSOR_WIDTH = 12;

/** The records and each user's change log. It finds changes by comparing whole views, which is slow but plainly right. */
export class MemoryRecords {
    private readonly table = new RecordTable();
    private readonly opOutcomes = new Map<string, Outcome>();
    private readonly changeLogs = new Map<string, Map<string, LoggedChange>>();
    private changeCount = 0;

    constructor(
        private readonly listUsers: () => User[],
        private readonly onChange: (userId: string, change: Change) => void,
    ) {}

    push(context: Omit<OpContext, 'table'>, ops: readonly ApiSchemas['Op'][]): ApiSchemas['OpResult'][] {
        const outcomes = ops.map((op) => {
            const outcome = this.opOutcomes.get(op.id) ?? applyOp({ ...context, table: this.table }, op);
            if (outcome === 'applied' || outcome === 'superseded') {
                this.opOutcomes.set(op.id, outcome);
            }
            return outcome;
        });
        const results = ops.map((op, index) => this.createResult(op, outcomes[index], context.user.id));
        this.publishChanges();
        return results;
    }

    pull(
        userId: string,
        since: string,
        limit: number,
    ): Omit<ApiSchemas['PullResponse'], 'dataGeneration' | 'serverTime'> {
        const loggedChanges = [...this.getChangeLog(userId).values()].filter(({ cursor }) => cursor > since);
        const page = loggedChanges.slice(0, limit);
        const nextCursor = page.at(-1)?.cursor ?? since;
        return { changes: page.map(({ change }) => change), nextCursor, hasMore: loggedChanges.length > limit };
    }

    canReadBlob(userId: string, blobKey: string): boolean {
        return this.table
            .listRecords('score')
            .filter((score) => score.xmlBlobKey === blobKey || score.audioBlobKey === blobKey)
            .some((record) => viewRecord(this.table, { entity: 'score', record }, userId) !== null);
    }

    deleteUserRecords(userId: string): void {
        const entries = this.table.listEntries().filter((entry) => getOwnerId(entry) === userId);
        entries.forEach((entry) => this.table.deleteEntry(entry));
        this.publishChanges();
    }

    /** Activates the invites of verified users, then logs whatever differs in each user's view. */
    publishChanges(): void {
        for (const member of this.table.listRecords('membership').filter(({ state }) => state === 'invited')) {
            const user = this.listUsers().find(
                ({ email, emailVerified }) => emailVerified && email === member.inviteEmail,
            );
            if (user) {
                const record = { ...member, userId: user.id, displayName: user.displayName, state: 'active' as const };
                this.table.putEntry({ entity: 'membership', record });
            }
        }
        this.listUsers().forEach((user) => this.logViewChanges(user.id));
    }

    private logViewChanges(userId: string): void {
        const changeLog = this.getChangeLog(userId);
        const view = new Map<string, Change>(
            [...changeLog].map(([key, { change }]) => [key, { ...change, record: null }]),
        );
        for (const entry of this.table.listEntries()) {
            const change = {
                entity: entry.entity,
                entityId: entry.record.id,
                record: viewRecord(this.table, entry, userId),
            };
            view.set(`${change.entity}/${change.entityId}`, change);
        }
        for (const [key, change] of view) {
            if (!isDeepStrictEqual(change.record, changeLog.get(key)?.change.record ?? null)) {
                this.changeCount += 1;
                // Reinserting keeps the map in cursor order.
                changeLog.delete(key);
                changeLog.set(key, { cursor: String(this.changeCount).padStart(CURSOR_WIDTH, '0'), change });
                this.onChange(userId, change);
            }
        }
    }

    private getChangeLog(userId: string): Map<string, LoggedChange> {
        const changeLog = this.changeLogs.get(userId) ?? new Map<string, LoggedChange>();
        this.changeLogs.set(userId, changeLog);
        return changeLog;
    }

    private createResult(op: ApiSchemas['Op'], outcome: Outcome, userId: string): ApiSchemas['OpResult'] {
        const target = findTarget(this.table, op);
        const storedRecord = target && viewRecord(this.table, target.entry, userId);
        const record = isDeepStrictEqual(storedRecord, op.body) ? undefined : storedRecord;
        return outcome === 'applied' || outcome === 'superseded'
            ? { id: op.id, status: outcome, record }
            : { id: op.id, status: 'rejected', errorCode: outcome, record };
    }
}
