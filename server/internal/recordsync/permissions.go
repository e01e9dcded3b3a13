package recordsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
)

// placement says whose an annotation, setlist or rehearsal is, and the workspace that it is in, if any.
type placement struct {
	ownerID     uuid.UUID
	workspaceID *uuid.UUID
}

// checkPlacement authorizes a write of a record that is either personal or in a workspace. Owners and editors of the
// workspace may edit it there; only the record's owner may move it.
func (tx *Transaction) checkPlacement(ctx context.Context, key recordKey, exists bool, stored, requested placement) error {
	if !exists {
		stored = placement{ownerID: tx.User.ID}
	}
	if requested.ownerID != stored.ownerID {
		return reject(api.OpErrorCodeForbidden, "user id=%s does not own %s", requested.ownerID, key)
	}
	staysInWorkspace := stored.workspaceID != nil && equalPointers(stored.workspaceID, requested.workspaceID)
	if stored.ownerID != tx.User.ID && !staysInWorkspace {
		return reject(api.OpErrorCodeForbidden, "only its owner moves %s or writes it outside a workspace", key)
	}
	if stored.workspaceID != nil && !staysInWorkspace {
		if err := tx.checkCanEditWorkspace(ctx, *stored.workspaceID); err != nil {
			return err
		}
	}
	if requested.workspaceID != nil {
		return tx.checkCanEditWorkspace(ctx, *requested.workspaceID)
	}
	return nil
}

// checkCanEditWorkspace requires an active owner or editor of a workspace that is not deleted.
func (tx *Transaction) checkCanEditWorkspace(ctx context.Context, workspaceID uuid.UUID) error {
	workspace, err := getParent(ctx, tx, tx.workspaces, workspaceID)
	if err != nil {
		return err
	}
	if workspace.DeletedAt != nil {
		return reject(api.OpErrorCodeForbidden, "workspace id=%s is deleted", workspaceID)
	}
	if workspace.OwnerID == tx.User.ID {
		return nil
	}
	memberships, err := tx.listMemberships(ctx, workspaceID)
	if err != nil {
		return err
	}
	for _, row := range memberships {
		if row.State == api.MembershipStateActive && *row.UserID == tx.User.ID && row.Role == api.MembershipRoleEditor {
			return nil
		}
	}
	return reject(api.OpErrorCodeForbidden, "the user is not an owner or editor of workspace id=%s", workspaceID)
}

// getKnownScore returns a score that the user can read or once could. Private records made offline are accepted even
// after the score was unshared.
func (tx *Transaction) getKnownScore(ctx context.Context, scoreID uuid.UUID) (query.Score, error) {
	score, err := getParent(ctx, tx, tx.scores, scoreID)
	if err != nil || score.OwnerID == tx.User.ID {
		return score, err
	}
	return score, tx.checkWasReadable(ctx, recordKey{api.EntityScore, scoreID})
}

// checkWasReadable relies on the change log, which keeps a row for every record that ever reached the user.
func (tx *Transaction) checkWasReadable(ctx context.Context, key recordKey) error {
	if tx.onceReadableKeys.has(key) {
		return nil
	}
	isLogged, err := tx.Queries.HasUserChange(ctx, query.HasUserChangeParams{
		UserID: tx.User.ID, EntityID: key.id, Entity: key.entity,
	})
	if err != nil {
		return fmt.Errorf("look up %s in the change log: %w", key, err)
	}
	if !isLogged {
		return reject(api.OpErrorCodeForbidden, "the user has no access to %s", key)
	}
	tx.onceReadableKeys.add(key)
	return nil
}

// getParent returns a row that an op depends on, or the rejection for its absence.
func getParent[Row any](ctx context.Context, tx *Transaction, parents *table[Row], id uuid.UUID) (Row, error) {
	row, exists, err := parents.get(ctx, id)
	if err != nil || exists {
		return row, err
	}
	key := recordKey{parents.entity, id}
	_, isPurged, err := tx.getTombstone(ctx, key)
	switch {
	case err != nil:
		return row, err
	case isPurged:
		return row, reject(api.OpErrorCodeDependencyPurged, "%s is purged", key)
	}
	return row, reject(api.OpErrorCodeMissingDependency, "%s is unknown", key)
}
