package recordsync

import (
	"context"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

// maxFolderDepth bounds the cycle check.
const maxFolderDepth = 1000

func newFolderTable(queries *query.Queries) *table[query.Folder] {
	return newTable(table[query.Folder]{
		entity:     api.EntityFolder,
		getID:      func(row query.Folder) uuid.UUID { return row.ID },
		toRecord:   toFolderRecord,
		selectRows: queries.ListFolders,
		upsertRows: adaptUpsert(queries.UpsertFolder, func(row query.Folder) query.UpsertFolderParams {
			return query.UpsertFolderParams(row)
		}),
		deleteByID: queries.DeleteFolders,
	})
}

func toFolderRecord(row query.Folder) any {
	return api.Folder{
		ID:        row.ID,
		OwnerID:   row.OwnerID,
		ParentID:  toNullable(row.ParentID),
		Name:      row.Name,
		UpdatedAt: timestamp.From(row.UpdatedAt),
		Deleted:   row.DeletedAt != nil,
	}
}

func (tx *Transaction) applyFolder(ctx context.Context, op operation, body api.Folder) error {
	row, exists, err := tx.folders.get(ctx, body.ID)
	if err != nil {
		return err
	}
	if body.OwnerID != tx.User.ID || exists && row.OwnerID != tx.User.ID {
		return reject(api.OpErrorCodeForbidden, "only its owner writes %s", op.key)
	}
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt) {
		return errSuperseded
	}
	parentID := toPointer(body.ParentID)
	if parentID != nil && !equalPointers(parentID, row.ParentID) {
		if err := tx.checkNoFolderCycle(ctx, body.ID, parentID); err != nil {
			return err
		}
		if err := tx.checkOwnsFolder(ctx, *parentID); err != nil {
			return err
		}
	}
	row.ID, row.OwnerID, row.ParentID, row.Name = body.ID, body.OwnerID, parentID, body.Name
	tx.folders.put(row)
	return nil
}

// checkOwnsFolder accepts a deleted or purged folder too: its contents show at the root.
func (tx *Transaction) checkOwnsFolder(ctx context.Context, folderID uuid.UUID) error {
	key := recordKey{api.EntityFolder, folderID}
	folder, exists, err := tx.folders.get(ctx, folderID)
	if err != nil {
		return err
	}
	tombstone, isPurged, err := tx.getTombstone(ctx, key)
	switch {
	case err != nil:
		return err
	case !exists && !isPurged:
		return reject(api.OpErrorCodeMissingDependency, "%s is unknown", key)
	case exists && folder.OwnerID != tx.User.ID, isPurged && tombstone.OwnerID != tx.User.ID:
		return reject(api.OpErrorCodeForbidden, "%s belongs to another user", key)
	}
	return nil
}

// checkNoFolderCycle needs no lock beyond the user's, since only the owner moves folders.
func (tx *Transaction) checkNoFolderCycle(ctx context.Context, folderID uuid.UUID, ancestorID *uuid.UUID) error {
	for depth := 0; ancestorID != nil; depth++ {
		if *ancestorID == folderID {
			return reject(api.OpErrorCodeFolderCycle, "folder id=%s would be its own ancestor", folderID)
		}
		if depth == maxFolderDepth {
			return reject(api.OpErrorCodeInvalidRecord, "folder id=%s is deeper than %d levels", folderID, maxFolderDepth)
		}
		ancestor, _, err := tx.folders.get(ctx, *ancestorID)
		if err != nil {
			return err
		}
		ancestorID = ancestor.ParentID
	}
	return nil
}
