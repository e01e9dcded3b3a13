-- +goose Up
CREATE TYPE mail_kind AS ENUM ('verification', 'password_reset', 'invite');

-- Mail that is owed. A row holds no content: a one-time code is generated when its mail is sent.
CREATE TABLE outgoing_mails (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind mail_kind NOT NULL,
    user_id uuid REFERENCES users ON DELETE CASCADE CHECK ((user_id IS NULL) = (kind = 'invite')),
    membership_id uuid REFERENCES memberships ON DELETE CASCADE CHECK ((membership_id IS NULL) = (kind <> 'invite')),
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON outgoing_mails (next_attempt_at);
CREATE INDEX ON outgoing_mails (user_id);
CREATE INDEX ON outgoing_mails (membership_id);

-- +goose Down
DROP TABLE outgoing_mails;
DROP TYPE mail_kind;
