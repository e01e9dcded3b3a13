package recordsync

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

const (
	defaultPageSize = 500
	maxPageSize     = 1000
	// A page ends early at this size, so that a phone never parses a huge response.
	maxPageBytes = 4 << 20
	// Records are loaded this many at a time, so that a page that ends early has not loaded all the rest.
	readChunkSize = 100
)

// Pull returns the next page of the user's change log, with each record as the user may read it now.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, params api.PullChangesParams) (api.PullResponse, error) {
	since, err := timestamp.ParseCursor(valueOr(params.Since, ""))
	if err != nil {
		return api.PullResponse{}, apierror.New(api.ErrorCodeInvalidRequest, "since is not a cursor")
	}
	pageSize := min(valueOr(params.Limit, defaultPageSize), maxPageSize)
	if pageSize < 1 {
		return api.PullResponse{}, apierror.New(api.ErrorCodeInvalidRequest, "limit=%d is not positive", pageSize)
	}
	if err := s.ActivateInvites(ctx, userID); err != nil {
		return api.PullResponse{}, err
	}
	dataGeneration, err := s.Database.GetDataGeneration(ctx)
	if err != nil {
		return api.PullResponse{}, fmt.Errorf("get data generation: %w", err)
	}
	entries, err := s.Database.ListUserChanges(ctx, query.ListUserChangesParams{
		UserID: userID, Since: since, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.PullResponse{}, fmt.Errorf("read change log of user id=%s: %w", userID, err)
	}
	changes, err := s.readChanges(ctx, userID, entries[:min(len(entries), pageSize)])
	if err != nil {
		return api.PullResponse{}, err
	}
	if len(changes) > 0 {
		since = entries[len(changes)-1].ChangedAt
	}
	return api.PullResponse{
		Changes:        changes,
		NextCursor:     timestamp.FormatCursor(since),
		HasMore:        len(entries) > len(changes),
		DataGeneration: dataGeneration,
		ServerTime:     timestamp.From(time.Now()),
	}, nil
}

// readChanges returns the changes for a prefix of entries that fits a page.
func (s *Service) readChanges(ctx context.Context, userID uuid.UUID, entries []query.ListUserChangesRow) ([]api.Change, error) {
	page := changePage{changes: make([]api.Change, 0, len(entries))}
	if len(entries) == 0 {
		return page.changes, nil
	}
	// One snapshot for access and content, so that a record made private meanwhile cannot leak its new content.
	err := s.Database.ReadSnapshot(ctx, func(queries *query.Queries) error {
		snapshot := newStore(queries)
		for chunk := range slices.Chunk(entries, readChunkSize) {
			if err := page.appendChanges(ctx, &snapshot, userID, chunk); err != nil || page.isFull() {
				return err
			}
		}
		return nil
	})
	return page.changes, err
}

type changePage struct {
	changes   []api.Change
	byteCount int
}

func (p *changePage) isFull() bool {
	return p.byteCount >= maxPageBytes
}

// appendChanges adds the changes for entries, in order, until the page is full.
func (p *changePage) appendChanges(ctx context.Context, snapshot *store, userID uuid.UUID, entries []query.ListUserChangesRow) error {
	keys := make(set[recordKey], len(entries))
	for _, entry := range entries {
		keys.add(recordKey{entry.Entity, entry.EntityID})
	}
	records, err := snapshot.readRecords(ctx, userID, keys)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if p.isFull() {
			break
		}
		key := recordKey{entry.Entity, entry.EntityID}
		// An unreadable record is absent from the map, and encodes as null.
		encoded, err := json.Marshal(records[key])
		if err != nil {
			return fmt.Errorf("encode %s: %w", key, err)
		}
		p.changes = append(p.changes, api.Change{Entity: key.entity, EntityID: key.id, Record: toNullable(new(json.RawMessage(encoded)))})
		p.byteCount += len(encoded)
	}
	return nil
}
