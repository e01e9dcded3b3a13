-- name: GetDeploymentNamespace :one
-- The database name tells a restored copy from its original.
SELECT (id::text || ':' || current_database())::text FROM deployment;

-- name: CreateUser :one
INSERT INTO users (id, email, display_name, password_hash) VALUES ($1, $2, $3, $4)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListVerifiedUsersByEmail :many
SELECT id, email FROM users WHERE email = ANY(@emails::text[]) AND email_verified;

-- name: MarkEmailVerified :one
UPDATE users SET email_verified = true WHERE id = $1 RETURNING *;

-- name: UpdateDisplayName :one
UPDATE users SET display_name = $2 WHERE id = $1 RETURNING *;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: AddRecordBytes :exec
UPDATE users SET record_bytes = greatest(record_bytes + @added_bytes::bigint, 0) WHERE id = @id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = $1;

-- name: CreateSession :execrows
-- Inserts nothing if the password changed after it was checked, so a login cannot outlive a concurrent reset.
INSERT INTO sessions (id, user_id, expires_at)
SELECT @id, users.id, @expires_at FROM users WHERE users.id = @user_id AND password_hash = @password_hash FOR SHARE;

-- name: GetSessionUserID :one
SELECT user_id FROM sessions WHERE id = $1 AND expires_at > now();

-- name: ListSessionStates :many
SELECT s.id, c.last_changed_at,
    ARRAY(SELECT m.workspace_id FROM active_members m WHERE m.user_id = s.user_id)::uuid[] AS workspace_ids
FROM sessions s
JOIN sync_cursors c ON c.user_id = s.user_id
WHERE s.id = ANY(@session_ids::uuid[]) AND s.expires_at > now();

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at < now();

-- name: UpsertCode :exec
INSERT INTO one_time_codes (user_id, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (user_id, purpose) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountCodeAttempt :one
UPDATE one_time_codes SET attempt_count = attempt_count + 1
WHERE user_id = @user_id AND purpose = @purpose AND expires_at > now() AND attempt_count < @max_attempt_count
RETURNING code_hash;

-- name: DeleteCode :execrows
DELETE FROM one_time_codes WHERE user_id = $1 AND purpose = $2 AND code_hash = $3;
