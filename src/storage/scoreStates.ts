import { eq } from 'drizzle-orm';
import type { LocalStore } from './LocalStore';
import type { Database } from './database';
import { findRecord } from './records';
import { scoreStates } from './schema';
import { ignoreDiskFullError } from './storageErrors';

export type ScoreState = typeof scoreStates.$inferSelect;

export function getScoreState(db: Database, scoreId: string): ScoreState {
    const state = db.select().from(scoreStates).where(eq(scoreStates.scoreId, scoreId)).get();
    return state ?? { scoreId, lastOpenedAt: null, keepOffline: false, seenVersion: null, opening: null };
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

export function markScoreOpened(store: LocalStore, scoreId: string): void {
    const score = findRecord(store.db, 'score', scoreId);
    if (!score) {
        return;
    }
    try {
        updateScoreState(store, scoreId, { lastOpenedAt: new Date().toISOString(), seenVersion: score.version });
    } catch (error) {
        ignoreDiskFullError(error);
    }
}
