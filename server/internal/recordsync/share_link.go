package recordsync

import (
	"context"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

func newShareLinkTable(queries *query.Queries) *table[query.ShareLink] {
	return newTable(table[query.ShareLink]{
		entity:     api.EntityShareLink,
		getID:      func(row query.ShareLink) uuid.UUID { return row.ID },
		toRecord:   toShareLinkRecord,
		selectRows: queries.ListShareLinks,
		upsertRows: adaptUpsert(queries.UpsertShareLink, func(row query.ShareLink) query.UpsertShareLinkParams {
			return query.UpsertShareLinkParams(row)
		}),
		deleteByID: queries.DeleteShareLinks,
	})
}

func toShareLinkRecord(row query.ShareLink) any {
	return api.ShareLink{
		ID:          row.ID,
		WorkspaceID: row.WorkspaceID,
		ScoreID:     row.ScoreID,
		SharedBy:    row.SharedBy,
		SharedAt:    timestamp.From(row.SharedAt),
		UpdatedAt:   timestamp.From(row.UpdatedAt),
		Deleted:     row.DeletedAt != nil,
	}
}

// findStoredShareLink looks up the link that body names, by id and then by its natural key.
func (tx *Transaction) findStoredShareLink(ctx context.Context, body api.ShareLink) (query.ShareLink, bool, error) {
	if row, exists, err := tx.shareLinks.get(ctx, body.ID); err != nil || exists {
		return row, exists, err
	}
	return tx.findShareLink(ctx, workspaceScore{body.WorkspaceID, body.ScoreID})
}

func (tx *Transaction) applyShareLink(ctx context.Context, op operation, body api.ShareLink) error {
	row, exists, err := tx.findStoredShareLink(ctx, body)
	if err != nil {
		return err
	}
	if exists && (row.WorkspaceID != body.WorkspaceID || row.ScoreID != body.ScoreID) {
		return reject(api.OpErrorCodeForbidden, "workspaceId and scoreId of %s cannot change", op.key)
	}
	if exists && op.isDeleted {
		err = tx.checkCanUnshare(ctx, row)
	} else {
		err = tx.checkCanShare(ctx, body)
	}
	if err != nil {
		return err
	}
	wasShared := exists && row.DeletedAt == nil
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt) {
		return errSuperseded
	}
	if wasShared == op.isDeleted {
		tx.scope.shares.add(workspaceScore{body.WorkspaceID, body.ScoreID})
	}
	row.SharedAt = body.SharedAt.Time
	if exists {
		tx.shareLinks.put(row)
		return nil
	}
	row.ID, row.WorkspaceID, row.ScoreID, row.SharedBy = body.ID, body.WorkspaceID, body.ScoreID, body.SharedBy
	tx.addShareLink(row)
	return nil
}

func (tx *Transaction) checkCanShare(ctx context.Context, body api.ShareLink) error {
	score, err := getParent(ctx, tx, tx.scores, body.ScoreID)
	if err != nil {
		return err
	}
	if score.OwnerID != tx.User.ID || body.SharedBy != tx.User.ID {
		return reject(api.OpErrorCodeForbidden, "only its owner shares score id=%s", score.ID)
	}
	return tx.checkCanEditWorkspace(ctx, body.WorkspaceID)
}

func (tx *Transaction) checkCanUnshare(ctx context.Context, link query.ShareLink) error {
	workspace, err := getParent(ctx, tx, tx.workspaces, link.WorkspaceID)
	if err != nil {
		return err
	}
	if link.SharedBy != tx.User.ID && workspace.OwnerID != tx.User.ID {
		return reject(api.OpErrorCodeForbidden, "only the sharer or the workspace owner removes shareLink id=%s", link.ID)
	}
	return nil
}
