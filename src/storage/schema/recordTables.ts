import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ApiSchemas } from '../../api/schemas';

export type MeasureMapping = ApiSchemas['MeasureMapping'];
export type AnnotationAnchor = ApiSchemas['AnnotationAnchor'];
export type SetlistItem = ApiSchemas['SetlistItem'];
export type RehearsalItem = ApiSchemas['RehearsalItem'];

// Records arrive in any order, so these tables have no foreign keys. Timestamps are ISO 8601 strings in UTC.
const recordColumns = {
    id: text('id').primaryKey(),
    updatedAt: text('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
};

export const folders = sqliteTable(
    'folders',
    {
        ...recordColumns,
        ownerId: text('owner_id').notNull(),
        parentId: text('parent_id'),
        name: text('name').notNull(),
    },
    (table) => [index('folders_parent_id').on(table.parentId)],
);

export const scores = sqliteTable(
    'scores',
    {
        ...recordColumns,
        ownerId: text('owner_id').notNull(),
        folderId: text('folder_id'),
        title: text('title').notNull(),
        composer: text('composer').notNull().default(''),
        tags: text('tags', { mode: 'json' }).$type<string[]>().notNull().default([]),
        version: integer('version').notNull().default(1),
        xmlBlobKey: text('xml_blob_key').notNull(),
        xmlHash: text('xml_hash').notNull(),
        xmlFileName: text('xml_file_name').notNull().default(''),
        parts: text('parts', { mode: 'json' }).$type<string[]>().notNull(),
        measureCount: integer('measure_count').notNull(),
        writtenTempoBpm: integer('written_tempo_bpm').notNull(),
        durationMs: integer('duration_ms').notNull().default(0),
        audioVersion: integer('audio_version').notNull().default(0),
        audioBlobKey: text('audio_blob_key'),
        audioFileName: text('audio_file_name'),
        audioOffsetMs: integer('audio_offset_ms').notNull().default(0),
        measureTimesMs: text('measure_times_ms', { mode: 'json' }).$type<number[]>(),
        recordingMeasureOrder: text('recording_measure_order', { mode: 'json' }).$type<number[]>(),
        measureMappings: text('measure_mappings', { mode: 'json' }).$type<MeasureMapping[]>().notNull().default([]),
        lyricsText: text('lyrics_text').notNull().default(''),
    },
    (table) => [index('scores_folder_id').on(table.folderId), index('scores_xml_hash').on(table.xmlHash)],
);

// Its index is on JSON expressions, which drizzle-kit cannot generate, so a custom migration creates it.
export const annotations = sqliteTable('annotations', {
    ...recordColumns,
    scoreId: text('score_id').notNull(),
    authorId: text('author_id').notNull(),
    visibility: text('visibility', { enum: ['private', 'shared'] }).notNull(),
    workspaceId: text('workspace_id'),
    type: text('type', { enum: ['text', 'symbol', 'fingering', 'highlight', 'ink'] }).notNull(),
    color: text('color').notNull(),
    anchor: text('anchor', { mode: 'json' }).$type<AnnotationAnchor>().notNull(),
    payload: text('payload', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
});

export const workspaces = sqliteTable('workspaces', {
    ...recordColumns,
    ownerId: text('owner_id').notNull(),
    name: text('name').notNull(),
    createdAt: text('created_at').notNull(),
});

export const memberships = sqliteTable(
    'memberships',
    {
        ...recordColumns,
        workspaceId: text('workspace_id').notNull(),
        userId: text('user_id'),
        inviteEmail: text('invite_email').notNull().default(''),
        displayName: text('display_name').notNull().default(''),
        role: text('role', { enum: ['owner', 'editor', 'viewer'] }).notNull(),
        state: text('state', { enum: ['invited', 'active', 'left'] }).notNull(),
        invitedAt: text('invited_at'),
    },
    (table) => [index('memberships_workspace_id_user_id').on(table.workspaceId, table.userId)],
);

export const shareLinks = sqliteTable(
    'share_links',
    {
        ...recordColumns,
        workspaceId: text('workspace_id').notNull(),
        scoreId: text('score_id').notNull(),
        sharedBy: text('shared_by').notNull(),
        sharedAt: text('shared_at').notNull(),
    },
    (table) => [
        index('share_links_workspace_id').on(table.workspaceId),
        index('share_links_score_id').on(table.scoreId),
    ],
);

export const setlists = sqliteTable(
    'setlists',
    {
        ...recordColumns,
        ownerId: text('owner_id').notNull(),
        workspaceId: text('workspace_id'),
        name: text('name').notNull(),
        items: text('items', { mode: 'json' }).$type<SetlistItem[]>().notNull().default([]),
    },
    (table) => [index('setlists_workspace_id').on(table.workspaceId)],
);

export const rehearsals = sqliteTable(
    'rehearsals',
    {
        ...recordColumns,
        ownerId: text('owner_id').notNull(),
        workspaceId: text('workspace_id'),
        seriesId: text('series_id'),
        startsAt: text('starts_at').notNull(),
        durationMin: integer('duration_min').notNull(),
        location: text('location').notNull().default(''),
        setlistId: text('setlist_id'),
        items: text('items', { mode: 'json' }).$type<RehearsalItem[]>().notNull().default([]),
        notes: text('notes').notNull().default(''),
    },
    (table) => [
        index('rehearsals_starts_at').on(table.startsAt),
        index('rehearsals_workspace_id').on(table.workspaceId),
    ],
);

export const practiceStates = sqliteTable(
    'practice_states',
    {
        ...recordColumns,
        scoreId: text('score_id').notNull(),
        userId: text('user_id').notNull(),
        scoreVersion: integer('score_version').notNull().default(1),
        tempoPct: integer('tempo_pct').notNull().default(100),
        transposeSemitones: integer('transpose_semitones').notNull().default(0),
        transposeAudio: integer('transpose_audio', { mode: 'boolean' }).notNull().default(false),
        loopStart: integer('loop_start'),
        loopEnd: integer('loop_end'),
        learnedSecPerMeasure: text('learned_sec_per_measure', { mode: 'json' }).$type<number[]>().notNull().default([]),
    },
    (table) => [index('practice_states_score_id').on(table.scoreId)],
);
