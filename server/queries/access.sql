-- The id lists of different entities are merged, so these queries can return a record that was not asked for when two
-- entities share an id. The entity list only skips the branches of the views that cannot match.

-- name: ListPersonalRecords :many
SELECT entity, entity_id, user_id FROM personal_records
WHERE entity = ANY(@entities::text[]) AND entity_id = ANY(@entity_ids::uuid[]);

-- name: ListWorkspaceRecords :many
SELECT entity, entity_id, workspace_id FROM workspace_records
WHERE entity = ANY(@entities::text[]) AND entity_id = ANY(@entity_ids::uuid[]);

-- name: ListRecordsInWorkspaces :many
SELECT entity, entity_id, workspace_id FROM workspace_records WHERE workspace_id = ANY(@workspace_ids::uuid[]);

-- name: ListRecordsSharedWithScores :many
SELECT entity, entity_id, workspace_id, score_id::uuid FROM workspace_records
WHERE score_id IS NOT NULL AND score_id = ANY(@score_ids::uuid[]);

-- name: ListActiveMembers :many
SELECT workspace_id, user_id::uuid FROM active_members WHERE workspace_id = ANY(@workspace_ids::uuid[]);

-- name: ListUserWorkspaceIDs :many
SELECT workspace_id FROM active_members WHERE user_id = @user_id::uuid;

-- name: LockScores :exec
SELECT FROM scores WHERE id = ANY(@score_ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: LockWorkspaces :exec
-- Also locks the workspaces that the scores are shared to, and those that the movable records are stored in.
SELECT FROM workspaces
WHERE id = ANY(@workspace_ids::uuid[] || ARRAY(
    SELECT workspace_id FROM share_links WHERE score_id = ANY(@score_ids::uuid[]) AND deleted_at IS NULL
    UNION
    SELECT workspace_id FROM all_records
    WHERE entity IN ('annotation', 'setlist', 'rehearsal') AND entity_id = ANY(@movable_ids::uuid[])
))
ORDER BY id FOR NO KEY UPDATE;
