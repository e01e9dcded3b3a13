-- +goose Up

-- One row. Its id namespaces the Redis keys and channels of the instances that share this database.
CREATE TABLE deployment (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    next_purge_at timestamptz NOT NULL DEFAULT now()
);
INSERT INTO deployment DEFAULT VALUES;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash bytea NOT NULL,
    email_verified boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TYPE code_purpose AS ENUM ('verification', 'password_reset');

CREATE TABLE one_time_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- Unlogged: the counters are written on every login, and losing them in a crash only restarts their windows.
CREATE UNLOGGED TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    event_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limit_counters, one_time_codes, sessions, users, deployment;
DROP TYPE code_purpose;
