package recordsync

import (
	"context"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

func newSetlistTable(queries *query.Queries) *table[query.Setlist] {
	return newTable(table[query.Setlist]{
		entity:     api.EntitySetlist,
		getID:      func(row query.Setlist) uuid.UUID { return row.ID },
		toRecord:   toSetlistRecord,
		selectRows: queries.ListSetlists,
		upsertRows: adaptUpsert(queries.UpsertSetlist, func(row query.Setlist) query.UpsertSetlistParams {
			return query.UpsertSetlistParams(row)
		}),
		deleteByID: queries.DeleteSetlists,
	})
}

func toSetlistRecord(row query.Setlist) any {
	return api.Setlist{
		ID:          row.ID,
		OwnerID:     row.OwnerID,
		WorkspaceID: toNullable(row.WorkspaceID),
		Name:        row.Name,
		Items:       row.Items,
		UpdatedAt:   timestamp.From(row.UpdatedAt),
		Deleted:     row.DeletedAt != nil,
	}
}

// applySetlist does not check the items' scores: an item grants no access, and the app shows an unreadable one as missing.
func (tx *Transaction) applySetlist(ctx context.Context, op operation, body api.Setlist) error {
	row, exists, err := tx.setlists.get(ctx, body.ID)
	if err != nil {
		return err
	}
	stored, requested := placement{row.OwnerID, row.WorkspaceID}, placement{body.OwnerID, toPointer(body.WorkspaceID)}
	if err := tx.checkPlacement(ctx, op.key, exists, stored, requested); err != nil {
		return err
	}
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt) {
		return errSuperseded
	}
	row.ID, row.OwnerID, row.WorkspaceID = body.ID, body.OwnerID, requested.workspaceID
	row.Name, row.Items = body.Name, body.Items
	tx.setlists.put(row)
	return nil
}
