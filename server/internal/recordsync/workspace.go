package recordsync

import (
	"context"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

func newWorkspaceTable(queries *query.Queries) *table[query.Workspace] {
	return newTable(table[query.Workspace]{
		entity:     api.EntityWorkspace,
		getID:      func(row query.Workspace) uuid.UUID { return row.ID },
		toRecord:   toWorkspaceRecord,
		selectRows: queries.ListWorkspaces,
		upsertRows: adaptUpsert(queries.UpsertWorkspace, func(row query.Workspace) query.UpsertWorkspaceParams {
			return query.UpsertWorkspaceParams(row)
		}),
		deleteByID: queries.DeleteWorkspaces,
	})
}

func toWorkspaceRecord(row query.Workspace) any {
	return api.Workspace{
		ID:        row.ID,
		OwnerID:   row.OwnerID,
		Name:      row.Name,
		CreatedAt: timestamp.From(row.CreatedAt),
		UpdatedAt: timestamp.From(row.UpdatedAt),
		Deleted:   row.DeletedAt != nil,
	}
}

func (tx *Transaction) applyWorkspace(ctx context.Context, op operation, body api.Workspace) error {
	row, exists, err := tx.workspaces.get(ctx, body.ID)
	if err != nil {
		return err
	}
	if body.OwnerID != tx.User.ID || exists && row.OwnerID != tx.User.ID {
		return reject(api.OpErrorCodeForbidden, "only its owner writes %s", op.key)
	}
	wasDeleted := row.DeletedAt != nil
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt) {
		return errSuperseded
	}
	row.Name = body.Name
	if !exists {
		row.ID, row.OwnerID, row.CreatedAt = body.ID, body.OwnerID, body.CreatedAt.Time
		if err := tx.createOwnerMembership(ctx, row); err != nil {
			return err
		}
	} else if wasDeleted != op.isDeleted {
		tx.scope.workspaceIDs.add(row.ID)
	}
	tx.workspaces.put(row)
	return nil
}

// createOwnerMembership gives the membership the workspace's id, which an offline device can know in advance.
func (tx *Transaction) createOwnerMembership(ctx context.Context, workspace query.Workspace) error {
	isTaken, err := tx.memberships.contains(ctx, workspace.ID)
	if err != nil {
		return err
	}
	if isTaken {
		return reject(api.OpErrorCodeForbidden, "id=%s belongs to a membership", workspace.ID)
	}
	tx.addMembership(query.Membership{
		ID:          workspace.ID,
		WorkspaceID: workspace.ID,
		UserID:      &tx.User.ID,
		InviteEmail: tx.User.Email,
		DisplayName: tx.User.DisplayName,
		Role:        api.MembershipRoleOwner,
		State:       api.MembershipStateActive,
		InvitedAt:   workspace.UpdatedAt,
		UpdatedAt:   workspace.UpdatedAt,
	})
	return nil
}
