-- +goose Up

-- The net size of the records that the user's transactions stored. Records from before this migration are not counted.
ALTER TABLE users ADD COLUMN record_bytes bigint NOT NULL DEFAULT 0;

-- +goose Down
ALTER TABLE users DROP COLUMN record_bytes;
