-- name: GetDataGeneration :one
SELECT data_generation FROM deployment;

-- name: CreateSyncCursor :exec
INSERT INTO sync_cursors (user_id) VALUES ($1);

-- name: LockSyncCursors :many
SELECT * FROM sync_cursors WHERE user_id = ANY(@user_ids::uuid[]) ORDER BY user_id FOR UPDATE;

-- name: UpdateSyncCursors :exec
INSERT INTO sync_cursors (user_id, last_changed_at)
SELECT unnest(@user_ids::uuid[]), unnest(@last_changed_ats::timestamptz[])
ON CONFLICT (user_id) DO UPDATE SET last_changed_at = excluded.last_changed_at;

-- name: UpsertUserChanges :exec
INSERT INTO user_changes (user_id, entity_id, entity, changed_at)
SELECT unnest(@user_ids::uuid[]), unnest(@entity_ids::uuid[]), unnest(@entities::text[]),
    unnest(@changed_ats::timestamptz[])
ON CONFLICT (user_id, entity_id, entity) DO UPDATE SET changed_at = excluded.changed_at;

-- name: ListUserChanges :many
SELECT entity, entity_id, changed_at FROM user_changes
WHERE user_id = @user_id AND changed_at > @since
ORDER BY changed_at LIMIT @row_limit::integer;

-- name: HasUserChange :one
SELECT EXISTS (SELECT FROM user_changes WHERE user_id = $1 AND entity_id = $2 AND entity = $3);

-- name: DeleteUserChanges :exec
DELETE FROM user_changes WHERE user_id = $1;

-- name: ListProcessedOps :many
SELECT op_id, status FROM processed_ops WHERE user_id = @user_id AND op_id = ANY(@op_ids::text[]);

-- name: CreateProcessedOps :exec
INSERT INTO processed_ops (user_id, op_id, status)
SELECT @user_id, unnest(@op_ids::text[]), unnest(@statuses::text[]);

-- name: DeleteProcessedOpsBefore :exec
DELETE FROM processed_ops WHERE processed_at < $1;

-- name: DeleteProcessedOpsByUser :exec
DELETE FROM processed_ops WHERE user_id = $1;
