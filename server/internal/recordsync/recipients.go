package recordsync

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"rastrum/server/internal/realtime"
)

type workspaceMember struct {
	workspaceID uuid.UUID
	userID      uuid.UUID
}

type workspaceScore struct {
	workspaceID uuid.UUID
	scoreID     uuid.UUID
}

// changeScope describes what a write affects: the records themselves, and the changes of access that make other
// records appear or vanish.
type changeScope struct {
	records set[recordKey]
	// workspaceIDs and scoreIDs were deleted or restored.
	workspaceIDs set[uuid.UUID]
	scoreIDs     set[uuid.UUID]
	// shares were started or ended.
	shares set[workspaceScore]
	// members joined or left.
	members set[workspaceMember]
}

func newChangeScope() changeScope {
	return changeScope{
		records:      set[recordKey]{},
		workspaceIDs: set[uuid.UUID]{},
		scoreIDs:     set[uuid.UUID]{},
		shares:       set[workspaceScore]{},
		members:      set[workspaceMember]{},
	}
}

// delivery says that each of userIDs must pull each of keys, and in which room to tell them.
type delivery struct {
	room    string
	userIDs []uuid.UUID
	keys    set[recordKey]
	// changesAccess is set when the users' sockets may have lost the right to a room.
	changesAccess bool
}

// keysByID groups record keys by user or by workspace.
type keysByID map[uuid.UUID]set[recordKey]

func (k keysByID) add(id uuid.UUID, key recordKey) {
	if k[id] == nil {
		k[id] = set[recordKey]{}
	}
	k[id].add(key)
}

// collectDeliveries notes who can read the records of scope in the database's current state.
func (tx *Transaction) collectDeliveries(ctx context.Context, scope changeScope) error {
	personalRecords, err := listPersonalRecords(ctx, tx.Queries, scope.records)
	if err != nil {
		return err
	}
	keysByUser := keysByID{}
	for _, row := range personalRecords {
		keysByUser.add(row.UserID, recordKey{row.Entity, row.EntityID})
	}
	for userID, keys := range keysByUser {
		tx.deliveries = append(tx.deliveries, delivery{room: realtime.FormatUserRoom(userID), userIDs: []uuid.UUID{userID}, keys: keys})
	}
	return tx.collectWorkspaceDeliveries(ctx, scope)
}

func (tx *Transaction) collectWorkspaceDeliveries(ctx context.Context, scope changeScope) error {
	changedKeys, err := tx.listChangedKeysByWorkspace(ctx, scope)
	if err != nil {
		return err
	}
	allKeys, err := tx.listAllKeysByWorkspace(ctx, scope)
	if err != nil || len(changedKeys)+len(allKeys) == 0 {
		return err
	}
	workspaceIDs := slices.AppendSeq(slices.Collect(maps.Keys(changedKeys)), maps.Keys(allKeys))
	members, err := tx.Queries.ListActiveMembers(ctx, workspaceIDs)
	if err != nil {
		return fmt.Errorf("list active members: %w", err)
	}
	userIDsByWorkspace := map[uuid.UUID][]uuid.UUID{}
	for _, member := range members {
		userIDsByWorkspace[member.WorkspaceID] = append(userIDsByWorkspace[member.WorkspaceID], member.UserID)
		// A user who gains a workspace has not joined its room yet, so they are told in their own.
		if scope.workspaceIDs.has(member.WorkspaceID) || scope.members.has(workspaceMember{member.WorkspaceID, member.UserID}) {
			tx.deliveries = append(tx.deliveries, delivery{
				room:          realtime.FormatUserRoom(member.UserID),
				userIDs:       []uuid.UUID{member.UserID},
				keys:          allKeys[member.WorkspaceID],
				changesAccess: true,
			})
		}
	}
	for workspaceID, keys := range changedKeys {
		tx.deliveries = append(tx.deliveries, delivery{
			room: realtime.FormatWorkspaceRoom(workspaceID), userIDs: userIDsByWorkspace[workspaceID], keys: keys,
		})
	}
	return nil
}

// listChangedKeysByWorkspace returns the records of scope that concern all members of a workspace.
func (tx *Transaction) listChangedKeysByWorkspace(ctx context.Context, scope changeScope) (keysByID, error) {
	changedKeys := keysByID{}
	workspaceRecords, err := listWorkspaceRecords(ctx, tx.Queries, scope.records)
	if err != nil {
		return nil, err
	}
	for _, row := range workspaceRecords {
		changedKeys.add(row.WorkspaceID, recordKey{row.Entity, row.EntityID})
	}
	scoreIDs := scope.scoreIDs.toSlice()
	for share := range scope.shares {
		scoreIDs = append(scoreIDs, share.scoreID)
	}
	if len(scoreIDs) == 0 {
		return changedKeys, nil
	}
	scoreRecords, err := tx.Queries.ListRecordsSharedWithScores(ctx, scoreIDs)
	if err != nil {
		return nil, fmt.Errorf("list records shared with scores: %w", err)
	}
	for _, row := range scoreRecords {
		if scope.scoreIDs.has(row.ScoreID) || scope.shares.has(workspaceScore{row.WorkspaceID, row.ScoreID}) {
			changedKeys.add(row.WorkspaceID, recordKey{row.Entity, row.EntityID})
		}
	}
	return changedKeys, nil
}

// listAllKeysByWorkspace returns every record of the workspaces that someone in scope gains or loses.
func (tx *Transaction) listAllKeysByWorkspace(ctx context.Context, scope changeScope) (keysByID, error) {
	allKeys, workspaceIDs := keysByID{}, scope.workspaceIDs.toSlice()
	for member := range scope.members {
		workspaceIDs = append(workspaceIDs, member.workspaceID)
	}
	if len(workspaceIDs) == 0 {
		return allKeys, nil
	}
	rows, err := tx.Queries.ListRecordsInWorkspaces(ctx, workspaceIDs)
	if err != nil {
		return nil, fmt.Errorf("list records in workspaces: %w", err)
	}
	for _, row := range rows {
		allKeys.add(row.WorkspaceID, recordKey{row.Entity, row.EntityID})
	}
	return allKeys, nil
}
