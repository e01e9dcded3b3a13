package recordsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

func newRehearsalTable(queries *query.Queries) *table[query.Rehearsal] {
	return newTable(table[query.Rehearsal]{
		entity:     api.EntityRehearsal,
		getID:      func(row query.Rehearsal) uuid.UUID { return row.ID },
		toRecord:   toRehearsalRecord,
		selectRows: queries.ListRehearsals,
		upsertRows: adaptUpsert(queries.UpsertRehearsal, func(row query.Rehearsal) query.UpsertRehearsalParams {
			return query.UpsertRehearsalParams(row)
		}),
		deleteByID: queries.DeleteRehearsals,
	})
}

func toRehearsalRecord(row query.Rehearsal) any {
	return api.Rehearsal{
		ID:          row.ID,
		OwnerID:     row.OwnerID,
		WorkspaceID: toNullable(row.WorkspaceID),
		StartsAt:    timestamp.From(row.StartsAt),
		DurationMin: row.DurationMin,
		Location:    row.Location,
		SetlistID:   toNullable(row.SetlistID),
		Notes:       row.Notes,
		SeriesID:    toNullable(row.SeriesID),
		Items:       toOptionalSlice(row.Items),
		UpdatedAt:   timestamp.From(row.UpdatedAt),
		Deleted:     row.DeletedAt != nil,
	}
}

func validateRehearsal(body api.Rehearsal) error {
	for index, item := range valueOr(body.Items, nil) {
		if start, end := toPointer(item.StartMeasure), toPointer(item.EndMeasure); start != nil && end != nil && *start > *end {
			return fmt.Errorf("items[%d] has startMeasure=%d after endMeasure=%d", index, *start, *end)
		}
	}
	return nil
}

func (tx *Transaction) applyRehearsal(ctx context.Context, op operation, body api.Rehearsal) error {
	row, exists, err := tx.rehearsals.get(ctx, body.ID)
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
	setlistID := toPointer(body.SetlistID)
	if setlistID != nil && !equalPointers(setlistID, row.SetlistID) {
		if err := tx.checkSetlistIsKnown(ctx, *setlistID); err != nil {
			return err
		}
	}
	row.ID, row.OwnerID, row.WorkspaceID, row.SetlistID = body.ID, body.OwnerID, requested.workspaceID, setlistID
	row.StartsAt, row.DurationMin, row.Location, row.Notes = body.StartsAt.Time, body.DurationMin, body.Location, body.Notes
	row.Items = valueOr(body.Items, row.Items)
	if body.SeriesID.IsSpecified() {
		row.SeriesID = toPointer(body.SeriesID)
	}
	tx.rehearsals.put(row)
	return nil
}

// checkSetlistIsKnown accepts a purged setlist, since a rehearsal outlives its setlist.
func (tx *Transaction) checkSetlistIsKnown(ctx context.Context, setlistID uuid.UUID) error {
	key := recordKey{api.EntitySetlist, setlistID}
	if _, isPurged, err := tx.getTombstone(ctx, key); err != nil || isPurged {
		return err
	}
	setlist, err := getParent(ctx, tx, tx.setlists, setlistID)
	if err != nil || setlist.OwnerID == tx.User.ID {
		return err
	}
	return tx.checkWasReadable(ctx, key)
}
