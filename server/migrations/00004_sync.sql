-- +goose Up

-- A writer holds a user's row until it commits, so that user's changed_at values become visible in increasing order.
CREATE TABLE sync_cursors (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    last_changed_at timestamptz NOT NULL DEFAULT 'epoch'
);

-- No foreign key: a write to a large workspace adds thousands of rows, and the locked sync_cursors row already proves
-- that the user exists.
CREATE TABLE user_changes (
    user_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    entity text NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, entity_id, entity)
);
CREATE INDEX ON user_changes (user_id, changed_at);

CREATE TABLE processed_ops (
    user_id uuid NOT NULL,
    op_id text NOT NULL,
    status text NOT NULL,
    processed_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, op_id)
);

-- What remains of a purged record, so that nobody but its owner can take its id.
CREATE TABLE tombstones (
    entity_id uuid NOT NULL,
    entity text NOT NULL,
    owner_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (entity_id, entity)
);

-- The access views check a parent with a scalar subquery instead of a join. That fixes the join order: without fresh
-- statistics the planner takes "deleted_at IS NULL" for a rare condition, and starts from every score.

CREATE VIEW active_members AS
SELECT m.workspace_id, m.user_id
FROM memberships m
WHERE m.state = 'active' AND (SELECT w.deleted_at IS NULL FROM workspaces w WHERE w.id = m.workspace_id);

CREATE VIEW shared_scores AS
SELECT l.workspace_id, l.score_id
FROM share_links l
WHERE l.deleted_at IS NULL AND (SELECT s.deleted_at IS NULL FROM scores s WHERE s.id = l.score_id);

-- The records that the active members of a workspace may read.
CREATE VIEW workspace_records AS
SELECT 'workspace'::text AS entity, id AS entity_id, id AS workspace_id, NULL::uuid AS score_id FROM workspaces
UNION ALL
SELECT 'membership', id, workspace_id, NULL FROM memberships
UNION ALL
SELECT 'setlist', id, workspace_id, NULL FROM setlists WHERE workspace_id IS NOT NULL
UNION ALL
SELECT 'rehearsal', id, workspace_id, NULL FROM rehearsals WHERE workspace_id IS NOT NULL
UNION ALL
SELECT 'score', score_id, workspace_id, score_id FROM shared_scores
UNION ALL
SELECT 'shareLink', l.id, l.workspace_id, l.score_id
FROM share_links l
WHERE (SELECT s.deleted_at IS NULL FROM scores s WHERE s.id = l.score_id)
UNION ALL
SELECT 'annotation', a.id, a.workspace_id, a.score_id
FROM annotations a
WHERE a.workspace_id IS NOT NULL
    AND (SELECT true FROM shared_scores s WHERE s.score_id = a.score_id AND s.workspace_id = a.workspace_id);

-- The records that a user may read whatever their memberships.
CREATE VIEW personal_records AS
SELECT 'folder'::text AS entity, id AS entity_id, owner_id AS user_id FROM folders
UNION ALL
SELECT 'score', id, owner_id FROM scores
UNION ALL
SELECT 'workspace', id, owner_id FROM workspaces
UNION ALL
SELECT 'practiceState', id, user_id FROM practice_states
UNION ALL
SELECT 'annotation', id, author_id FROM annotations WHERE workspace_id IS NULL
UNION ALL
SELECT 'setlist', id, owner_id FROM setlists WHERE workspace_id IS NULL
UNION ALL
SELECT 'rehearsal', id, owner_id FROM rehearsals WHERE workspace_id IS NULL;

-- Every record with its owner and the parents whose removal removes it.
CREATE VIEW all_records AS
SELECT 'folder'::text AS entity, id AS entity_id, owner_id, NULL::uuid AS score_id, NULL::uuid AS workspace_id,
    updated_at, deleted_at
FROM folders
UNION ALL
SELECT 'score', id, owner_id, id, NULL, updated_at, deleted_at FROM scores
UNION ALL
SELECT 'workspace', id, owner_id, NULL, id, updated_at, deleted_at FROM workspaces
UNION ALL
SELECT 'membership', id, user_id, NULL, workspace_id, updated_at, NULL FROM memberships
UNION ALL
SELECT 'shareLink', id, shared_by, score_id, workspace_id, updated_at, deleted_at FROM share_links
UNION ALL
SELECT 'annotation', id, author_id, score_id, workspace_id, updated_at, deleted_at FROM annotations
UNION ALL
SELECT 'setlist', id, owner_id, NULL, workspace_id, updated_at, deleted_at FROM setlists
UNION ALL
SELECT 'rehearsal', id, owner_id, NULL, workspace_id, updated_at, deleted_at FROM rehearsals
UNION ALL
SELECT 'practiceState', id, user_id, score_id, NULL, updated_at, deleted_at FROM practice_states;

-- +goose Down
DROP VIEW all_records, personal_records, workspace_records, shared_scores, active_members;
DROP TABLE tombstones, processed_ops, user_changes, sync_cursors;
