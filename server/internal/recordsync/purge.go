package recordsync

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
)

const (
	// RetentionPeriod is how long a deleted record can be restored.
	RetentionPeriod = 30 * 24 * time.Hour
	// A replay of an op older than this is decided by last-writer-wins alone.
	processedOpRetention = 365 * 24 * time.Hour
)

// PurgeExpired removes the records that were deleted more than RetentionPeriod ago, with their dependents and blobs.
func (s *Service) PurgeExpired(ctx context.Context) error {
	deletedBefore := time.Now().Add(-RetentionPeriod)
	ownerIDs, err := s.Database.ListOwnersWithExpiredRecords(ctx, deletedBefore)
	if err != nil {
		return fmt.Errorf("list owners of expired records: %w", err)
	}
	var failures []error
	for _, ownerID := range ownerIDs {
		err := s.RunTransaction(ctx, ownerID, func(tx *Transaction) error { return tx.purgeOwnedRecords(ctx, &deletedBefore) })
		if err != nil {
			failures = append(failures, fmt.Errorf("purge records of user id=%s: %w", ownerID, err))
		}
	}
	if err := s.Database.DeleteProcessedOpsBefore(ctx, time.Now().Add(-processedOpRetention)); err != nil {
		failures = append(failures, fmt.Errorf("delete old processed ops: %w", err))
	}
	return errors.Join(failures...)
}

// DeleteUser removes the user with every record and blob that they own.
func (tx *Transaction) DeleteUser(ctx context.Context) error {
	if err := tx.purgeOwnedRecords(ctx, nil); err != nil {
		return err
	}
	blobKeys, err := tx.Queries.ListBlobKeysByOwner(ctx, tx.User.ID)
	if err != nil {
		return fmt.Errorf("list blobs of user id=%s: %w", tx.User.ID, err)
	}
	if err := tx.Queries.DeleteUnreferencedBlobs(ctx, blobKeys); err != nil {
		return fmt.Errorf("delete blobs of user id=%s: %w", tx.User.ID, err)
	}
	// The user goes first: that removes their cursor, after which no other transaction can log a change for them.
	for _, deleteRows := range []func(context.Context, uuid.UUID) error{
		tx.Queries.DeleteUser, tx.Queries.DeleteUserChanges, tx.Queries.DeleteProcessedOpsByUser,
	} {
		if err := deleteRows(ctx, tx.User.ID); err != nil {
			return fmt.Errorf("delete user id=%s: %w", tx.User.ID, err)
		}
	}
	return nil
}

// purgeOwnedRecords replaces the user's records that were deleted before deletedBefore, or all of them if it is nil,
// with tombstones.
func (tx *Transaction) purgeOwnedRecords(ctx context.Context, deletedBefore *time.Time) error {
	scope, err := tx.lockPurgeScope(ctx, deletedBefore)
	if err != nil {
		return err
	}
	if err := tx.collectDeliveries(ctx, scope); err != nil {
		return err
	}
	// An account that is being deleted needs no refund.
	if deletedBefore != nil {
		if err := tx.refundRecords(ctx, scope.records); err != nil {
			return err
		}
	}
	scores, err := tx.Queries.ListScores(ctx, scope.scoreIDs.toSlice())
	if err != nil {
		return fmt.Errorf("load purged scores: %w", err)
	}
	idsByEntity := groupIDsByEntity(scope.records)
	for _, entity := range slices.Backward(entityOrder) {
		err := tx.Queries.CreateTombstones(ctx, query.CreateTombstonesParams{Entity: string(entity), EntityIDs: idsByEntity[entity]})
		if err != nil {
			return fmt.Errorf("create tombstones entity=%s: %w", entity, err)
		}
		if err := tx.getTable(entity).deleteRows(ctx, idsByEntity[entity]); err != nil {
			return err
		}
	}
	var blobKeys []uuid.UUID
	for _, score := range scores {
		blobKeys = append(blobKeys, score.XMLBlobKey, valueOr(score.AudioBlobKey, score.XMLBlobKey))
	}
	if err := tx.Queries.DeleteUnreferencedBlobs(ctx, blobKeys); err != nil {
		return fmt.Errorf("delete blobs of purged scores: %w", err)
	}
	return nil
}

// lockPurgeScope returns the records to purge and their dependents, with their scores and workspaces locked.
func (tx *Transaction) lockPurgeScope(ctx context.Context, deletedBefore *time.Time) (changeScope, error) {
	params := query.ListOwnedRecordsParams{OwnerID: tx.User.ID, DeletedBefore: deletedBefore}
	candidates, err := tx.Queries.ListOwnedRecords(ctx, params)
	if err != nil {
		return changeScope{}, fmt.Errorf("list purge candidates: %w", err)
	}
	var locks query.LockWorkspacesParams
	for _, row := range candidates {
		if row.Entity == api.EntityScore {
			locks.ScoreIDs = append(locks.ScoreIDs, row.EntityID)
		}
		if row.WorkspaceID != nil {
			locks.WorkspaceIDs = append(locks.WorkspaceIDs, *row.WorkspaceID)
		}
	}
	if err := tx.lockParents(ctx, locks); err != nil {
		return changeScope{}, err
	}
	// An editor may have restored a candidate before the locks were taken.
	rows, err := tx.Queries.ListOwnedRecords(ctx, params)
	if err != nil {
		return changeScope{}, fmt.Errorf("list records to purge: %w", err)
	}
	scope := newChangeScope()
	for _, row := range rows {
		scope.records.add(recordKey{row.Entity, row.EntityID})
		switch row.Entity {
		case api.EntityScore:
			scope.scoreIDs.add(row.EntityID)
		case api.EntityWorkspace:
			scope.workspaceIDs.add(row.EntityID)
		default:
		}
	}
	dependents, err := tx.Queries.ListDependentRecords(ctx, query.ListDependentRecordsParams{
		ScoreIDs: scope.scoreIDs.toSlice(), WorkspaceIDs: scope.workspaceIDs.toSlice(),
	})
	if err != nil {
		return changeScope{}, fmt.Errorf("list dependents to purge: %w", err)
	}
	for _, row := range dependents {
		scope.records.add(recordKey{row.Entity, row.EntityID})
	}
	return scope, nil
}
