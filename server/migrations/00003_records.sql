-- +goose Up

-- Every record table ends with the same three columns. updated_at and last_op_id order conflicting writes;
-- deleted_at is the server's time of the soft delete, from which the purge counts.
-- References to folders and setlists have no foreign key, because they outlive the purge of their target.

CREATE TABLE folders (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    parent_id uuid CHECK (parent_id <> id),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON folders (owner_id);

CREATE TABLE scores (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    folder_id uuid,
    title text NOT NULL,
    composer text NOT NULL,
    tags text[] NOT NULL,
    version integer NOT NULL CHECK (version >= 1),
    xml_blob_key uuid NOT NULL REFERENCES blobs,
    xml_hash text NOT NULL,
    xml_file_name text,
    parts text[] NOT NULL,
    measure_count integer NOT NULL CHECK (measure_count >= 1),
    written_tempo_bpm integer NOT NULL CHECK (written_tempo_bpm >= 1),
    lyrics_text text NOT NULL,
    duration_ms integer,
    measure_mappings jsonb,
    audio_version integer NOT NULL,
    audio_blob_key uuid REFERENCES blobs,
    audio_file_name text,
    audio_offset_ms integer NOT NULL,
    measure_times_ms integer[],
    recording_measure_order integer[],
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON scores (owner_id);
CREATE INDEX ON scores (xml_blob_key);
CREATE INDEX ON scores (audio_blob_key) WHERE audio_blob_key IS NOT NULL;

CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON workspaces (owner_id);

-- A membership is never soft-deleted: it ends in the state 'left'.
CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces,
    user_id uuid REFERENCES users,
    invite_email text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
    state text NOT NULL CHECK (state IN ('invited', 'active', 'left')),
    invited_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    UNIQUE (workspace_id, invite_email),
    CHECK (state <> 'active' OR user_id IS NOT NULL),
    CHECK (role <> 'owner' OR state = 'active')
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (invite_email) WHERE state = 'invited';

CREATE TABLE share_links (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces,
    score_id uuid NOT NULL REFERENCES scores,
    shared_by uuid NOT NULL REFERENCES users,
    shared_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz,
    UNIQUE (score_id, workspace_id)
);
CREATE INDEX ON share_links (workspace_id);
CREATE INDEX ON share_links (shared_by);

-- An annotation is shared exactly when workspace_id is set.
CREATE TABLE annotations (
    id uuid PRIMARY KEY,
    score_id uuid NOT NULL REFERENCES scores,
    author_id uuid NOT NULL REFERENCES users,
    workspace_id uuid REFERENCES workspaces,
    type text NOT NULL CHECK (type IN ('text', 'symbol', 'fingering', 'highlight', 'ink')),
    anchor jsonb NOT NULL,
    payload json NOT NULL,
    color text NOT NULL,
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON annotations (score_id);
CREATE INDEX ON annotations (author_id);
CREATE INDEX ON annotations (workspace_id) WHERE workspace_id IS NOT NULL;

CREATE TABLE setlists (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    workspace_id uuid REFERENCES workspaces,
    name text NOT NULL,
    items jsonb NOT NULL CHECK (jsonb_array_length(items) <= 100),
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON setlists (owner_id);
CREATE INDEX ON setlists (workspace_id) WHERE workspace_id IS NOT NULL;

CREATE TABLE rehearsals (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    workspace_id uuid REFERENCES workspaces,
    starts_at timestamptz NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min >= 1),
    location text NOT NULL,
    setlist_id uuid,
    notes text NOT NULL,
    series_id uuid,
    items jsonb,
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON rehearsals (owner_id);
CREATE INDEX ON rehearsals (workspace_id) WHERE workspace_id IS NOT NULL;

CREATE TABLE practice_states (
    id uuid PRIMARY KEY,
    score_id uuid NOT NULL REFERENCES scores,
    user_id uuid NOT NULL REFERENCES users,
    tempo_pct integer NOT NULL CHECK (tempo_pct BETWEEN 40 AND 200),
    transpose_semitones integer NOT NULL CHECK (transpose_semitones BETWEEN -12 AND 12),
    transpose_audio boolean NOT NULL,
    loop_start integer CHECK (loop_start >= 1),
    loop_end integer CHECK (loop_end >= loop_start),
    learned_sec_per_measure double precision[] NOT NULL,
    score_version integer,
    updated_at timestamptz NOT NULL,
    last_op_id text NOT NULL,
    deleted_at timestamptz,
    UNIQUE (score_id, user_id)
);
CREATE INDEX ON practice_states (user_id);

-- +goose Down
DROP TABLE practice_states, rehearsals, setlists, annotations, share_links, memberships, workspaces, scores, folders;
