-- +goose Up

-- The operator replaces it after restoring a backup, which makes every device send what the backup lacks.
ALTER TABLE deployment ADD COLUMN data_generation uuid NOT NULL DEFAULT gen_random_uuid();

-- +goose Down
ALTER TABLE deployment DROP COLUMN data_generation;
