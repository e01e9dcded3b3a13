package recordsync

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/database"
)

// recordTable is the part of a table that does not depend on its row type.
type recordTable interface {
	preload(ctx context.Context, ids []uuid.UUID) error
	// getRecord returns the wire form of a row.
	getRecord(ctx context.Context, id uuid.UUID) (record any, exists bool, err error)
	contains(ctx context.Context, id uuid.UUID) (bool, error)
	listChangedKeys() (created, updated []recordKey)
	save(ctx context.Context) error
	deleteRows(ctx context.Context, ids []uuid.UUID) error
}

// table caches one entity's rows for the length of a transaction, and buffers writes to them.
type table[Row any] struct {
	entity     api.Entity
	getID      func(Row) uuid.UUID
	toRecord   func(Row) any
	selectRows func(context.Context, []uuid.UUID) ([]Row, error)
	upsertRows func(context.Context, []Row) error
	deleteByID func(context.Context, []uuid.UUID) error

	// rows holds nil for an id that is known to be absent.
	rows map[uuid.UUID]*Row
	// isCreatedByID has an entry for each unsaved row.
	isCreatedByID map[uuid.UUID]bool
}

func newTable[Row any](definition table[Row]) *table[Row] {
	definition.rows = map[uuid.UUID]*Row{}
	definition.isCreatedByID = map[uuid.UUID]bool{}
	return &definition
}

func (t *table[Row]) preload(ctx context.Context, ids []uuid.UUID) error {
	var unknownIDs []uuid.UUID
	for _, id := range ids {
		if _, isKnown := t.rows[id]; !isKnown {
			t.rows[id] = nil
			unknownIDs = append(unknownIDs, id)
		}
	}
	if len(unknownIDs) == 0 {
		return nil
	}
	rows, err := t.selectRows(ctx, unknownIDs)
	if err != nil {
		return fmt.Errorf("load records entity=%s: %w", t.entity, err)
	}
	t.cacheRows(rows)
	return nil
}

// cacheRows adds rows that were read from the database, without replacing unsaved changes.
func (t *table[Row]) cacheRows(rows []Row) {
	for index := range rows {
		if id := t.getID(rows[index]); t.rows[id] == nil {
			t.rows[id] = &rows[index]
		}
	}
}

// get returns a copy of a row, or the zero row if it is absent.
func (t *table[Row]) get(ctx context.Context, id uuid.UUID) (row Row, exists bool, err error) {
	if err := t.preload(ctx, []uuid.UUID{id}); err != nil || t.rows[id] == nil {
		return row, false, err
	}
	return *t.rows[id], true, nil
}

// put buffers a write. The row must have been looked up first.
func (t *table[Row]) put(row Row) {
	id := t.getID(row)
	t.isCreatedByID[id] = t.isCreatedByID[id] || t.rows[id] == nil
	t.rows[id] = &row
}

// filterCached returns the cached rows that match.
func (t *table[Row]) filterCached(matches func(*Row) bool) []Row {
	var rows []Row
	for _, row := range t.rows {
		if row != nil && matches(row) {
			rows = append(rows, *row)
		}
	}
	return rows
}

func (t *table[Row]) contains(ctx context.Context, id uuid.UUID) (bool, error) {
	_, exists, err := t.get(ctx, id)
	return exists, err
}

func (t *table[Row]) getRecord(ctx context.Context, id uuid.UUID) (any, bool, error) {
	row, exists, err := t.get(ctx, id)
	if !exists {
		return nil, false, err
	}
	return t.toRecord(row), true, nil
}

func (t *table[Row]) listChangedKeys() (created, updated []recordKey) {
	for id, isCreated := range t.isCreatedByID {
		if isCreated {
			created = append(created, recordKey{t.entity, id})
		} else {
			updated = append(updated, recordKey{t.entity, id})
		}
	}
	return created, updated
}

func (t *table[Row]) save(ctx context.Context) error {
	if len(t.isCreatedByID) == 0 {
		return nil
	}
	rows := make([]Row, 0, len(t.isCreatedByID))
	for id := range t.isCreatedByID {
		rows = append(rows, *t.rows[id])
	}
	clear(t.isCreatedByID)
	if err := t.upsertRows(ctx, rows); err != nil {
		return fmt.Errorf("save records entity=%s: %w", t.entity, err)
	}
	return nil
}

func (t *table[Row]) deleteRows(ctx context.Context, ids []uuid.UUID) error {
	if err := t.deleteByID(ctx, ids); err != nil {
		return fmt.Errorf("delete records entity=%s: %w", t.entity, err)
	}
	return nil
}

type upsertResults interface {
	QueryRow(func(index int, id uuid.UUID, err error))
}

// adaptUpsert turns a generated batch upsert into a function of rows.
func adaptUpsert[Row, Params any, Results upsertResults](
	upsert func(context.Context, []Params) Results,
	toParams func(Row) Params,
) func(context.Context, []Row) error {
	return func(ctx context.Context, rows []Row) error {
		params := make([]Params, len(rows))
		for index, row := range rows {
			params[index] = toParams(row)
		}
		var firstError error
		upsert(ctx, params).QueryRow(func(_ int, _ uuid.UUID, err error) {
			if firstError == nil {
				firstError = err
			}
		})
		if errors.Is(firstError, pgx.ErrNoRows) {
			return database.ErrConcurrentWrite
		}
		return firstError
	}
}
