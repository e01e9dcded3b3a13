import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { EntityName, SyncedRecord } from '../entities';

const retryColumns = {
    tries: integer('tries').notNull().default(0),
    nextAttemptAtMs: integer('next_attempt_at_ms').notNull().default(0),
    errorCode: text('error_code'),
};

/** At most one op per record: a later edit replaces the op and keeps its `sequence`. */
export const outboxOps = sqliteTable(
    'outbox_ops',
    {
        sequence: integer('sequence').primaryKey({ autoIncrement: true }),
        id: text('id').notNull(),
        entity: text('entity').$type<EntityName>().notNull(),
        entityId: text('entity_id').notNull(),
        /** The score whose badge shows this op. */
        scoreId: text('score_id'),
        op: text('op', { enum: ['upsert', 'delete'] }).notNull(),
        state: text('state', { enum: ['pending', 'sent', 'failed'] })
            .notNull()
            .default('pending'),
        /** True while the server is not known to hold the record. */
        isCreate: integer('is_create', { mode: 'boolean' }).notNull(),
        /** True when the op failed because the server refused it, not because it ran out of tries. */
        isRejected: integer('is_rejected', { mode: 'boolean' }).notNull().default(false),
        /** Ops are sent by ascending `sendRank`, then by `sequence`. */
        sendRank: integer('send_rank').notNull(),
        /** The ids of this record's earlier ops that had been sent when an edit replaced them. */
        replacedOpIds: text('replaced_op_ids', { mode: 'json' }).$type<string[]>().notNull().default([]),
        ...retryColumns,
        body: text('body', { mode: 'json' }).$type<SyncedRecord>().notNull(),
    },
    (table) => [
        uniqueIndex('outbox_ops_entity_id_entity').on(table.entityId, table.entity),
        index('outbox_ops_send_rank').on(table.sendRank),
        index('outbox_ops_state').on(table.state),
        index('outbox_ops_score_id').on(table.scoreId),
    ],
);

/** The device's records from before a restore of the server, each until the server holds it again. */
export const snapshotRecords = sqliteTable(
    'snapshot_records',
    {
        entity: text('entity').$type<EntityName>().notNull(),
        entityId: text('entity_id').notNull(),
        body: text('body', { mode: 'json' }).$type<SyncedRecord>().notNull(),
        /** The server's older version. Null when no pull has brought one. */
        serverBody: text('server_body', { mode: 'json' }).$type<SyncedRecord>(),
        /** True while the server hides the record from the user, so that the versions cannot be compared. */
        isWithdrawn: integer('is_withdrawn', { mode: 'boolean' }).notNull().default(false),
        /** True once the device shows the server's state instead, because it could not send the record. */
        isDeferred: integer('is_deferred', { mode: 'boolean' }).notNull().default(false),
    },
    (table) => [primaryKey({ columns: [table.entityId, table.entity] })],
);

/** Score and audio files that are on this device or being fetched. */
export const localFiles = sqliteTable(
    'local_files',
    {
        blobKey: text('blob_key').primaryKey(),
        scoreId: text('score_id').notNull(),
        kind: text('kind', { enum: ['xml', 'audio'] }).notNull(),
        state: text('state', { enum: ['none', 'downloading', 'ready', 'error'] }).notNull(),
        /**
         * For a file added on this device: `pending` or `failed` until the server has the bytes, then `uploaded`.
         * Null once the server's score record names the key, and for downloads. Only such files may be evicted.
         */
        uploadState: text('upload_state', { enum: ['pending', 'failed', 'uploaded'] }),
        /** True for a file that the server had and lost. Unlike a new recording, it yields to one that replaced it. */
        isResent: integer('is_resent', { mode: 'boolean' }).notNull().default(false),
        fileName: text('file_name').notNull(),
        /** When the user added the file on this device. Null for downloads. */
        addedAt: text('added_at'),
        /** True once the model cache and the engraved opening of a score file have been built. */
        isPrepared: integer('is_prepared', { mode: 'boolean' }).notNull().default(false),
        ...retryColumns,
    },
    (table) => [
        index('local_files_score_id').on(table.scoreId),
        index('local_files_upload_state').on(table.uploadState, table.kind),
        index('local_files_state').on(table.state, table.kind, table.isPrepared),
    ],
);

/** What this device knows about a score. It never syncs, so it cannot overwrite another device's edit. */
export const scoreStates = sqliteTable('score_states', {
    scoreId: text('score_id').primaryKey(),
    lastOpenedAt: text('last_opened_at'),
    keepOffline: integer('keep_offline', { mode: 'boolean' }).notNull().default(false),
    /** The score's `SCORE_REVISION` at the last opening. */
    seenRevision: text('seen_revision'),
    /** The engraved first measures that library cards draw. */
    opening: text('opening', { mode: 'json' }).$type<unknown>(),
});

export const preferences = sqliteTable('preferences', {
    key: text('key').primaryKey(),
    value: text('value').notNull(),
});

/** Edits that sync changed or undid. A notice stays until the user dismisses it, and equal ones are stored once. */
export const syncNotices = sqliteTable(
    'sync_notices',
    {
        id: integer('id').primaryKey({ autoIncrement: true }),
        kind: text('kind', { enum: ['annotationKeptPrivate', 'editReverted', 'fileSuperseded'] }).notNull(),
        entity: text('entity').$type<EntityName>().notNull(),
        /** The name under which the user knows the record. */
        label: text('label').notNull(),
        errorCode: text('error_code'),
    },
    (table) => [uniqueIndex('sync_notices_kind_entity_label').on(table.kind, table.entity, table.label)],
);
