-- name: ListDuePurgeIDs :many
SELECT id FROM deployment WHERE next_purge_at <= now();

-- name: ClaimPurge :execrows
UPDATE deployment SET next_purge_at = now() + @purge_interval::interval WHERE next_purge_at <= now();

-- name: ListOwnersWithExpiredRecords :many
SELECT DISTINCT owner_id FROM all_records WHERE deleted_at < @deleted_before::timestamptz;

-- name: ListOwnedRecords :many
-- With a null deleted_before, all of the owner's records.
SELECT entity, entity_id, score_id, workspace_id FROM all_records
WHERE owner_id = @owner_id
    AND (sqlc.narg(deleted_before)::timestamptz IS NULL OR deleted_at < sqlc.narg(deleted_before)::timestamptz);

-- name: ListDependentRecords :many
SELECT entity, entity_id FROM all_records WHERE score_id = ANY(@score_ids::uuid[])
UNION
SELECT entity, entity_id FROM all_records WHERE workspace_id = ANY(@workspace_ids::uuid[]);

-- name: ListTombstones :many
SELECT * FROM tombstones WHERE entity_id = ANY(@entity_ids::uuid[]);

-- name: CreateTombstones :exec
-- The membership of an invitee without an account has no owner; the nil UUID lets nobody take its id.
INSERT INTO tombstones (entity_id, entity, owner_id, updated_at)
SELECT r.entity_id, r.entity, coalesce(r.owner_id, '00000000-0000-0000-0000-000000000000'), r.updated_at
FROM all_records r
WHERE r.entity = @entity::text AND r.entity_id = ANY(@entity_ids::uuid[])
ON CONFLICT (entity_id, entity) DO UPDATE SET owner_id = excluded.owner_id, updated_at = excluded.updated_at;

-- name: DeleteTombstone :exec
DELETE FROM tombstones WHERE entity_id = $1 AND entity = $2;
