package recordsync

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
)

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
		if err != nil {
			return nil, err
		}
		if !exists {
			continue
		}
		if records[key], err = s.redactRecord(ctx, userID, record); err != nil {
			return nil, err
		}
	}
	return records, nil
}

// redactRecord hides a score's folder from everyone but its owner, and a membership's address from everyone but the
// workspace owner and the member concerned.
func (s *store) redactRecord(ctx context.Context, userID uuid.UUID, record any) (any, error) {
	switch record := record.(type) {
	case api.Score:
		if record.OwnerID != userID {
			record.FolderID.SetNull()
		}
		return record, nil
	case api.Membership:
		workspace, _, err := s.workspaces.get(ctx, record.WorkspaceID)
		if workspace.OwnerID != userID && !equalPointers(toPointer(record.UserID), &userID) {
			record.InviteEmail = ""
		}
		return record, err
	}
	return record, nil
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

func listPersonalRecords(ctx context.Context, queries *query.Queries, keys set[recordKey]) ([]query.PersonalRecord, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	entities, ids := splitKeys(keys)
	rows, err := queries.ListPersonalRecords(ctx, query.ListPersonalRecordsParams{Entities: entities, EntityIDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list personal records: %w", err)
	}
	return slices.DeleteFunc(rows, func(row query.PersonalRecord) bool {
		return !keys.has(recordKey{row.Entity, row.EntityID})
	}), nil
}

func listWorkspaceRecords(ctx context.Context, queries *query.Queries, keys set[recordKey]) ([]query.ListWorkspaceRecordsRow, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	entities, ids := splitKeys(keys)
	rows, err := queries.ListWorkspaceRecords(ctx, query.ListWorkspaceRecordsParams{Entities: entities, EntityIDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list workspace records: %w", err)
	}
	return slices.DeleteFunc(rows, func(row query.ListWorkspaceRecordsRow) bool {
		return !keys.has(recordKey{row.Entity, row.EntityID})
	}), nil
}
