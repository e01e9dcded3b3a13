import { and, eq } from 'drizzle-orm';
import type { Database } from '../database';
import type { RehearsalRecord } from '../entities';
import { rehearsals } from '../schema';

/** Selects the rehearsals of one series, or all of them, earliest first. */
export function selectRehearsals(db: Database, seriesId?: string): RehearsalRecord[] {
    return db
        .select()
        .from(rehearsals)
        .where(and(eq(rehearsals.deleted, false), seriesId ? eq(rehearsals.seriesId, seriesId) : undefined))
        .orderBy(rehearsals.startsAt)
        .all();
}
