package recordsync

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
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
		Changes:    changes,
		NextCursor: timestamp.FormatCursor(since),
		HasMore:    len(entries) > len(changes),
		ServerTime: timestamp.From(time.Now()),
	}, nil
}

// readChanges returns the changes for a prefix of entries that fits a page.
func (s *Service) readChanges(ctx context.Context, userID uuid.UUID, entries []query.ListUserChangesRow) ([]api.Change, error) {
	changes := make([]api.Change, 0, len(entries))
	if len(entries) == 0 {
		return changes, nil
	}
	keys := make(set[recordKey], len(entries))
	for _, entry := range entries {
		keys.add(recordKey{entry.Entity, entry.EntityID})
	}
	// One snapshot for access and content, so that a record made private meanwhile cannot leak its new content.
	var records map[recordKey]any
	err := s.Database.ReadSnapshot(ctx, func(queries *query.Queries) (err error) {
		snapshot := newStore(queries)
		records, err = snapshot.readRecords(ctx, userID, keys)
		return err
	})
	if err != nil {
		return nil, err
	}
	for pageBytes := 0; len(changes) < len(entries) && pageBytes < maxPageBytes; {
		entry := entries[len(changes)]
		key := recordKey{entry.Entity, entry.EntityID}
		// An unreadable record is absent from the map, and encodes as null.
		encoded, err := json.Marshal(records[key])
		if err != nil {
			return nil, fmt.Errorf("encode %s: %w", key, err)
		}
		changes = append(changes, api.Change{Entity: key.entity, EntityID: key.id, Record: toNullable(new(json.RawMessage(encoded)))})
		pageBytes += len(encoded)
	}
	return changes, nil
}

// readRecords returns the wire form of those of keys that the user may read.
func (s *store) readRecords(ctx context.Context, userID uuid.UUID, keys set[recordKey]) (map[recordKey]any, error) {
	readableKeys, err := filterReadableKeys(ctx, s.Queries, userID, keys)
	if err != nil {
		return nil, err
	}
	if err := s.preloadRecords(ctx, readableKeys); err != nil {
		return nil, err
	}
	records := make(map[recordKey]any, len(readableKeys))
	for key := range readableKeys {
		record, exists, err := s.getTable(key.entity).getRecord(ctx, key.id)
		if membership, ok := record.(api.Membership); ok {
			record, err = s.redactMembership(ctx, userID, membership)
		}
		if err != nil {
			return nil, err
		}
		if exists {
			records[key] = record
		}
	}
	return records, nil
}

// redactMembership hides the address from everyone but the workspace owner and the member concerned.
func (s *store) redactMembership(ctx context.Context, userID uuid.UUID, record api.Membership) (api.Membership, error) {
	workspace, _, err := s.workspaces.get(ctx, record.WorkspaceID)
	if workspace.OwnerID != userID && !equalPointers(toPointer(record.UserID), &userID) {
		record.InviteEmail = ""
	}
	return record, err
}

func filterReadableKeys(ctx context.Context, queries *query.Queries, userID uuid.UUID, keys set[recordKey]) (set[recordKey], error) {
	readableKeys, remainingKeys := set[recordKey]{}, maps.Clone(keys)
	personalRecords, err := listPersonalRecords(ctx, queries, keys)
	if err != nil {
		return nil, err
	}
	for _, row := range personalRecords {
		if key := (recordKey{row.Entity, row.EntityID}); row.UserID == userID {
			readableKeys.add(key)
			delete(remainingKeys, key)
		}
	}
	workspaceRecords, err := listWorkspaceRecords(ctx, queries, remainingKeys)
	if err != nil || len(workspaceRecords) == 0 {
		return readableKeys, err
	}
	workspaceIDs, err := queries.ListUserWorkspaceIDs(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list workspaces of user id=%s: %w", userID, err)
	}
	for _, row := range workspaceRecords {
		if slices.Contains(workspaceIDs, row.WorkspaceID) {
			readableKeys.add(recordKey{row.Entity, row.EntityID})
		}
	}
	return readableKeys, nil
}
