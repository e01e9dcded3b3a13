import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql } from 'drizzle-orm';
import { ENTITY_NAMES, ENTITY_TABLES } from '../storage/entities';
import { removeRecords } from '../storage/records';
import type { SyncContext } from './SyncContext';

/** How long a deleted record can be restored. */
export const DELETION_RETENTION_DAYS = 30;

/** Removes deletions that are past restoring and that the server has acknowledged. */
export function purgeDeletedRecords(context: SyncContext): void {
    const cutoff = subDays(context.clock.getTimeMs(), DELETION_RETENTION_DAYS).toISOString();
    context.runTransaction(() => {
        for (const entity of ENTITY_NAMES) {
            const table = ENTITY_TABLES[entity];
            const isAcknowledged = sql`${table.id} not in (select entity_id from outbox_ops)`;
            const rows = context.db
                .select({ id: table.id })
                .from(table)
                .where(and(eq(table.deleted, true), lt(table.updatedAt, cutoff), isAcknowledged))
                .all();
            removeRecords(
                context,
                entity,
                rows.map((row) => row.id),
            );
        }
    });
}
