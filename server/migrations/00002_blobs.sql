-- +goose Up
CREATE TYPE blob_kind AS ENUM ('score', 'audio');

-- A row exists only for a complete upload. object_key is random, so concurrent uploads never share an object.
CREATE TABLE blobs (
    key uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    kind blob_kind NOT NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    sha256 text NOT NULL,
    object_key uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON blobs (owner_id) INCLUDE (size_bytes);

CREATE TYPE render_state AS ENUM ('pending', 'ready', 'failed');

CREATE TABLE pitched_copies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    blob_key uuid NOT NULL REFERENCES blobs ON DELETE CASCADE,
    semitones integer NOT NULL CHECK (semitones BETWEEN -12 AND 12 AND semitones <> 0),
    state render_state NOT NULL DEFAULT 'pending',
    object_key uuid CHECK ((object_key IS NOT NULL) = (state = 'ready')),
    -- While pending, the end of a worker's lease. When failed, the time from which a request renders again.
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (blob_key, semitones)
);
CREATE INDEX ON pitched_copies (next_attempt_at) WHERE state = 'pending';

-- Bucket objects that no row refers to: uploads in progress, and the content of deleted blobs.
CREATE TABLE orphaned_objects (
    object_key uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL
);
CREATE INDEX ON orphaned_objects (delete_after);

-- +goose Down
DROP TABLE orphaned_objects, pitched_copies, blobs;
DROP TYPE render_state, blob_kind;
