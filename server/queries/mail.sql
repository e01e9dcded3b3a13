-- name: QueueCodeMail :exec
-- Replaces an unsent mail of the same kind, whose code the new one would invalidate.
WITH replaced AS (DELETE FROM outgoing_mails m WHERE m.user_id = @user_id::uuid AND m.kind = @kind)
INSERT INTO outgoing_mails (kind, user_id) VALUES (@kind, @user_id::uuid);

-- name: QueueInviteMails :exec
WITH replaced AS (DELETE FROM outgoing_mails WHERE membership_id = ANY(@membership_ids::uuid[]))
INSERT INTO outgoing_mails (kind, membership_id)
SELECT 'invite', id FROM memberships WHERE id = ANY(@membership_ids::uuid[]);

-- name: ListDueMailIDs :many
-- Codes go first, because their recipient is waiting for them.
SELECT id FROM outgoing_mails WHERE next_attempt_at <= now() ORDER BY kind, next_attempt_at LIMIT 200;

-- name: ClaimMail :one
UPDATE outgoing_mails SET next_attempt_at = now() + @lease::interval, attempt_count = attempt_count + 1
WHERE id = @id AND next_attempt_at <= now()
RETURNING *;

-- name: PostponeMail :exec
UPDATE outgoing_mails SET next_attempt_at = now() + @delay::interval WHERE id = @id;

-- name: DeleteMail :exec
DELETE FROM outgoing_mails WHERE id = $1;

-- name: GetInvite :one
SELECT m.invite_email, m.role, m.state, w.name AS workspace_name, w.owner_id, u.display_name AS owner_name,
    EXISTS (SELECT FROM users i WHERE i.email = m.invite_email)::boolean AS has_account,
    EXISTS (SELECT FROM users i WHERE i.email = m.invite_email AND i.email_verified)::boolean AS is_verified
FROM memberships m
JOIN workspaces w ON w.id = m.workspace_id
JOIN users u ON u.id = w.owner_id
WHERE m.id = $1 AND w.deleted_at IS NULL;
