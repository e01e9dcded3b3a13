import { eq, sql } from 'drizzle-orm';
import type { LocalStore } from './LocalStore';
import { definePreparedQuery, type Database } from './database';
import { preferences } from './schema';

/** A JSON value that belongs to one account on one device. */
export interface Preference<Value> {
    readonly key: string;
    readonly defaultValue: Value;
}

const getPreferenceQuery = definePreparedQuery((db) =>
    db
        .select({ value: preferences.value })
        .from(preferences)
        .where(eq(preferences.key, sql.placeholder('key')))
        .prepare(),
);

export function definePreference<Value>(key: string, defaultValue: Value): Preference<Value> {
    return { key, defaultValue };
}

export function getPreference<Value>(db: Database, preference: Preference<Value>): Value {
    const row = getPreferenceQuery(db).get({ key: preference.key });
    return row ? (JSON.parse(row.value) as Value) : preference.defaultValue;
}

export function setPreference<Value>(store: LocalStore, { key }: Preference<Value>, newValue: Value): void {
    const value = JSON.stringify(newValue);
    store.db
        .insert(preferences)
        .values({ key, value })
        .onConflictDoUpdate({ target: preferences.key, set: { value } })
        .run();
    store.notifyChange('preference', [key]);
}
