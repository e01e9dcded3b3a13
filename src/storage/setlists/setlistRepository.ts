import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import type { SetlistRecord } from '../entities';
import { setlists } from '../schema';

export function selectSetlists(db: Database): SetlistRecord[] {
    return db
        .select()
        .from(setlists)
        .where(eq(setlists.deleted, false))
        .orderBy(sql`${setlists.name} collate nocase`)
        .all();
}
