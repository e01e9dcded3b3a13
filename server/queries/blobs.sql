-- name: ListBlobs :many
SELECT * FROM blobs WHERE key = ANY(@keys::uuid[]);

-- name: GetBlob :one
SELECT * FROM blobs WHERE key = $1;

-- name: GetReadableBlob :one
SELECT * FROM blobs b
WHERE b.key = @key AND (
    b.owner_id = @user_id OR EXISTS (
        SELECT FROM scores s
        WHERE (s.xml_blob_key = @key OR s.audio_blob_key = @key)
            AND ARRAY(SELECT l.workspace_id FROM shared_scores l WHERE l.score_id = s.id)
                && ARRAY(SELECT m.workspace_id FROM active_members m WHERE m.user_id = @user_id)
    )
);

-- name: SumBlobSizes :one
SELECT coalesce(sum(size_bytes), 0)::bigint FROM blobs WHERE owner_id = $1;

-- name: SumUsedBlobSizes :one
-- A blob is in use while a score that is not deleted refers to it, and while it is new and no score refers to it yet.
SELECT coalesce(sum(b.size_bytes), 0)::bigint FROM blobs b
WHERE b.owner_id = @owner_id AND coalesce(
    (SELECT bool_or(s.deleted_at IS NULL) FROM scores s WHERE s.xml_blob_key = b.key OR s.audio_blob_key = b.key),
    b.created_at > now() - @attachment_period::interval
);

-- name: CreateBlob :exec
INSERT INTO blobs (key, owner_id, kind, content_type, size_bytes, sha256, object_key)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListUnreferencedBlobKeys :many
SELECT b.key FROM blobs b
WHERE b.created_at < @created_before
    AND NOT EXISTS (SELECT FROM scores s WHERE s.xml_blob_key = b.key)
    AND NOT EXISTS (SELECT FROM scores s WHERE s.audio_blob_key = b.key);

-- name: ListBlobKeysByOwner :many
SELECT key FROM blobs WHERE owner_id = $1;

-- name: DeleteUnreferencedBlobs :exec
WITH deleted AS (
    DELETE FROM blobs b
    WHERE b.key = ANY(@keys::uuid[])
        AND NOT EXISTS (SELECT FROM scores s WHERE s.xml_blob_key = b.key)
        AND NOT EXISTS (SELECT FROM scores s WHERE s.audio_blob_key = b.key)
    RETURNING b.key, b.object_key
)
INSERT INTO orphaned_objects (object_key, delete_after)
SELECT d.object_key, now() FROM deleted d
UNION ALL
SELECT c.object_key, now() FROM pitched_copies c JOIN deleted d ON d.key = c.blob_key WHERE c.state = 'ready';

-- name: CreateOrphanedObject :exec
INSERT INTO orphaned_objects (object_key, delete_after) VALUES (@object_key, now() + @delay::interval);

-- name: ExpireOrphanedObject :exec
UPDATE orphaned_objects SET delete_after = now() WHERE object_key = $1;

-- name: ListDueOrphanedObjects :many
SELECT object_key FROM orphaned_objects WHERE delete_after <= now() ORDER BY delete_after LIMIT 200;

-- name: DeleteOrphanedObject :exec
DELETE FROM orphaned_objects WHERE object_key = $1;

-- name: GetPitchedCopy :one
SELECT * FROM pitched_copies WHERE blob_key = $1 AND semitones = $2;

-- name: RequestPitchedCopy :exec
INSERT INTO pitched_copies AS c (blob_key, semitones) VALUES ($1, $2)
ON CONFLICT (blob_key, semitones) DO UPDATE SET state = 'pending'
WHERE c.state = 'failed' AND c.next_attempt_at <= now();

-- name: ListDuePitchedCopyIDs :many
SELECT id FROM pitched_copies WHERE state = 'pending' AND next_attempt_at <= now() ORDER BY next_attempt_at LIMIT 200;

-- name: ClaimPitchedCopy :one
UPDATE pitched_copies SET next_attempt_at = now() + @lease::interval
WHERE id = @id AND state = 'pending' AND next_attempt_at <= now()
RETURNING *;

-- name: RenewPitchedCopyLease :exec
UPDATE pitched_copies SET next_attempt_at = now() + @lease::interval WHERE id = @id AND state = 'pending';

-- name: CompletePitchedCopy :execrows
UPDATE pitched_copies SET state = 'ready', object_key = @object_key::uuid WHERE id = @id AND state <> 'ready';

-- name: FailPitchedCopy :exec
UPDATE pitched_copies SET state = 'failed', next_attempt_at = now() + @retry_delay::interval
WHERE id = @id AND state = 'pending';
