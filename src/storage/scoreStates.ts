import { eq, sql } from 'drizzle-orm';
import type { LocalStore } from './LocalStore';
import type { Database } from './database';
import { scores, scoreStates } from './schema';
import { ignoreDiskFullError } from './storageErrors';

export type ScoreState = typeof scoreStates.$inferSelect;

/** Changes with what a reader of a shared score can notice. The owner's filing and alignment leave it as it is. */
export const SCORE_REVISION = sql<string>`json_array(${scores.version}, ${scores.audioBlobKey}, ${scores.title}, ${scores.composer})`;

export function getScoreState(db: Database, scoreId: string): ScoreState {
    const state = db.select().from(scoreStates).where(eq(scoreStates.scoreId, scoreId)).get();
    return state ?? { scoreId, lastOpenedAt: null, keepOffline: false, seenRevision: null, opening: null };
}

export function updateScoreState(
    store: LocalStore,
    scoreId: string,
    patch: Partial<Omit<ScoreState, 'scoreId'>>,
): void {
    store.db
        .insert(scoreStates)
        .values({ scoreId, ...patch })
        .onConflictDoUpdate({ target: scoreStates.scoreId, set: patch })
        .run();
    store.notifyChange('scoreState', [scoreId]);
}

/** Uses one statement, because a selection can hold the whole library. */
export function updateKeepOffline(store: LocalStore, scoreIds: readonly string[], keepOffline: boolean): void {
    store.db.run(sql`
        insert into score_states (score_id, keep_offline)
        select value, ${Number(keepOffline)} from json_each(${JSON.stringify(scoreIds)}) where true
        on conflict (score_id) do update set keep_offline = excluded.keep_offline
    `);
    store.notifyChange('scoreState', scoreIds);
}

export function markScoreOpened(store: LocalStore, scoreId: string): void {
    const score = store.db.select({ revision: SCORE_REVISION }).from(scores).where(eq(scores.id, scoreId)).get();
    if (!score) {
        return;
    }
    try {
        updateScoreState(store, scoreId, { lastOpenedAt: new Date().toISOString(), seenRevision: score.revision });
    } catch (error) {
        ignoreDiskFullError(error);
    }
}
