-- Each upsert lists every column in table order, so that its parameter type converts from the row type. It returns no
-- row when a concurrent transaction created the id with other immutable columns.

-- name: ListFolders :many
SELECT * FROM folders WHERE id = ANY(@ids::uuid[]);

-- name: UpsertFolder :batchone
INSERT INTO folders AS stored (id, owner_id, parent_id, name, updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE
SET parent_id = excluded.parent_id, name = excluded.name, updated_at = excluded.updated_at,
    last_op_id = excluded.last_op_id, deleted_at = excluded.deleted_at
WHERE stored.owner_id = excluded.owner_id
RETURNING id;

-- name: DeleteFolders :exec
DELETE FROM folders WHERE id = ANY(@ids::uuid[]);

-- name: ListScores :many
SELECT * FROM scores WHERE id = ANY(@ids::uuid[]);

-- name: UpsertScore :batchone
INSERT INTO scores AS stored (id, owner_id, folder_id, title, composer, tags, version, xml_blob_key, xml_hash,
    xml_file_name, parts, measure_count, written_tempo_bpm, lyrics_text, duration_ms, measure_mappings,
    audio_version, audio_blob_key, audio_file_name, audio_offset_ms, measure_times_ms, recording_measure_order,
    updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22,
    $23, $24, $25)
ON CONFLICT (id) DO UPDATE
SET folder_id = excluded.folder_id, title = excluded.title, composer = excluded.composer, tags = excluded.tags,
    version = excluded.version, xml_blob_key = excluded.xml_blob_key, xml_hash = excluded.xml_hash,
    xml_file_name = excluded.xml_file_name, parts = excluded.parts, measure_count = excluded.measure_count,
    written_tempo_bpm = excluded.written_tempo_bpm, lyrics_text = excluded.lyrics_text,
    duration_ms = excluded.duration_ms, measure_mappings = excluded.measure_mappings,
    audio_version = excluded.audio_version, audio_blob_key = excluded.audio_blob_key,
    audio_file_name = excluded.audio_file_name, audio_offset_ms = excluded.audio_offset_ms,
    measure_times_ms = excluded.measure_times_ms, recording_measure_order = excluded.recording_measure_order,
    updated_at = excluded.updated_at, last_op_id = excluded.last_op_id, deleted_at = excluded.deleted_at
WHERE stored.owner_id = excluded.owner_id
RETURNING id;

-- name: DeleteScores :exec
DELETE FROM scores WHERE id = ANY(@ids::uuid[]);

-- name: ListWorkspaces :many
SELECT * FROM workspaces WHERE id = ANY(@ids::uuid[]);

-- name: UpsertWorkspace :batchone
INSERT INTO workspaces AS stored (id, owner_id, name, created_at, updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, updated_at = excluded.updated_at, last_op_id = excluded.last_op_id,
    deleted_at = excluded.deleted_at
WHERE stored.owner_id = excluded.owner_id
RETURNING id;

-- name: DeleteWorkspaces :exec
DELETE FROM workspaces WHERE id = ANY(@ids::uuid[]);

-- name: ListMemberships :many
SELECT * FROM memberships WHERE id = ANY(@ids::uuid[]);

-- name: UpsertMembership :batchone
INSERT INTO memberships AS stored (id, workspace_id, user_id, invite_email, display_name, role, state,
    invited_at, updated_at, last_op_id)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (id) DO UPDATE
SET user_id = excluded.user_id, display_name = excluded.display_name, role = excluded.role, state = excluded.state,
    invited_at = excluded.invited_at, updated_at = excluded.updated_at, last_op_id = excluded.last_op_id
WHERE stored.workspace_id = excluded.workspace_id AND stored.invite_email = excluded.invite_email
RETURNING id;

-- name: DeleteMemberships :exec
DELETE FROM memberships WHERE id = ANY(@ids::uuid[]);

-- name: ListShareLinks :many
SELECT * FROM share_links WHERE id = ANY(@ids::uuid[]);

-- name: UpsertShareLink :batchone
INSERT INTO share_links AS stored (id, workspace_id, score_id, shared_by, shared_at, updated_at, last_op_id,
    deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET shared_at = excluded.shared_at, updated_at = excluded.updated_at, last_op_id = excluded.last_op_id,
    deleted_at = excluded.deleted_at
WHERE stored.workspace_id = excluded.workspace_id AND stored.score_id = excluded.score_id AND
    stored.shared_by = excluded.shared_by
RETURNING id;

-- name: DeleteShareLinks :exec
DELETE FROM share_links WHERE id = ANY(@ids::uuid[]);

-- name: ListAnnotations :many
SELECT * FROM annotations WHERE id = ANY(@ids::uuid[]);

-- name: UpsertAnnotation :batchone
INSERT INTO annotations AS stored (id, score_id, author_id, workspace_id, type, anchor, payload, color,
    updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (id) DO UPDATE
SET workspace_id = excluded.workspace_id, type = excluded.type, anchor = excluded.anchor, payload = excluded.payload,
    color = excluded.color, updated_at = excluded.updated_at, last_op_id = excluded.last_op_id,
    deleted_at = excluded.deleted_at
WHERE stored.score_id = excluded.score_id AND stored.author_id = excluded.author_id
RETURNING id;

-- name: DeleteAnnotations :exec
DELETE FROM annotations WHERE id = ANY(@ids::uuid[]);

-- name: ListSetlists :many
SELECT * FROM setlists WHERE id = ANY(@ids::uuid[]);

-- name: UpsertSetlist :batchone
INSERT INTO setlists AS stored (id, owner_id, workspace_id, name, items, updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET workspace_id = excluded.workspace_id, name = excluded.name, items = excluded.items,
    updated_at = excluded.updated_at, last_op_id = excluded.last_op_id, deleted_at = excluded.deleted_at
WHERE stored.owner_id = excluded.owner_id
RETURNING id;

-- name: DeleteSetlists :exec
DELETE FROM setlists WHERE id = ANY(@ids::uuid[]);

-- name: ListRehearsals :many
SELECT * FROM rehearsals WHERE id = ANY(@ids::uuid[]);

-- name: UpsertRehearsal :batchone
INSERT INTO rehearsals AS stored (id, owner_id, workspace_id, starts_at, duration_min, location, setlist_id,
    notes, series_id, items, updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (id) DO UPDATE
SET workspace_id = excluded.workspace_id, starts_at = excluded.starts_at, duration_min = excluded.duration_min,
    location = excluded.location, setlist_id = excluded.setlist_id, notes = excluded.notes,
    series_id = excluded.series_id, items = excluded.items, updated_at = excluded.updated_at,
    last_op_id = excluded.last_op_id, deleted_at = excluded.deleted_at
WHERE stored.owner_id = excluded.owner_id
RETURNING id;

-- name: DeleteRehearsals :exec
DELETE FROM rehearsals WHERE id = ANY(@ids::uuid[]);

-- name: ListPracticeStates :many
SELECT * FROM practice_states WHERE id = ANY(@ids::uuid[]);

-- name: UpsertPracticeState :batchone
INSERT INTO practice_states AS stored (id, score_id, user_id, tempo_pct, transpose_semitones, transpose_audio,
    loop_start, loop_end, learned_sec_per_measure, score_version, updated_at, last_op_id, deleted_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (id) DO UPDATE
SET tempo_pct = excluded.tempo_pct, transpose_semitones = excluded.transpose_semitones,
    transpose_audio = excluded.transpose_audio, loop_start = excluded.loop_start, loop_end = excluded.loop_end,
    learned_sec_per_measure = excluded.learned_sec_per_measure, score_version = excluded.score_version,
    updated_at = excluded.updated_at, last_op_id = excluded.last_op_id, deleted_at = excluded.deleted_at
WHERE stored.score_id = excluded.score_id AND stored.user_id = excluded.user_id
RETURNING id;

-- name: DeletePracticeStates :exec
DELETE FROM practice_states WHERE id = ANY(@ids::uuid[]);

-- name: ListMembershipsByWorkspace :many
SELECT * FROM memberships WHERE workspace_id = $1;

-- name: ListMembershipsByUser :many
SELECT * FROM memberships WHERE user_id = @user_id::uuid;

-- name: ListPendingInvites :many
SELECT m.* FROM memberships m
JOIN users u ON u.email = m.invite_email
WHERE u.id = @user_id AND u.email_verified AND m.state = 'invited';

-- name: ListShareLinksByScore :many
SELECT * FROM share_links WHERE score_id = ANY(@score_ids::uuid[]);

-- name: ListShareLinksBySharer :many
SELECT * FROM share_links WHERE workspace_id = $1 AND shared_by = $2;
