// Package recordsync replicates records between devices: it applies pushed ops, enforces access, and keeps the change
// log that each user pulls from.
//
// A write loads records into a store, changes them in memory, and saves them in bulk. The SQL views personal_records,
// workspace_records and active_members alone define who may read a record; the apply functions define who may write.
package recordsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/ratelimit"
	"rastrum/server/internal/realtime"
)

// Service reads and writes records.
type Service struct {
	Database *database.Database
	Limits   ratelimit.Limits
	// RecordQuotaBytes limits the size of the records that one user stores.
	RecordQuotaBytes int64
	// Publish announces a committed transaction. It must not block.
	Publish func(realtime.Notification)
	// WakeJobs is called after a transaction queued mail.
	WakeJobs func()
}

// Transaction writes records on behalf of one user.
type Transaction struct {
	store
	// User is locked, so one user's transactions run one at a time.
	User query.User

	limits           ratelimit.Limits
	recordQuotaBytes int64
	now              time.Time
	// addedRecordBytes is the change of User.RecordBytes that is not saved yet.
	addedRecordBytes int64
	// scope holds the changes of access that are not saved yet.
	scope                changeScope
	deliveries           []delivery
	invitedMembershipIDs []uuid.UUID
}

// RunTransaction runs work, saves the records that it changed, logs them for their readers and announces them.
// work runs again after a conflict with a concurrent transaction.
func (s *Service) RunTransaction(ctx context.Context, userID uuid.UUID, work func(*Transaction) error) error {
	var tx *Transaction
	err := s.Database.RunTransaction(ctx, func(queries *query.Queries) error {
		user, err := queries.LockUser(ctx, userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apierror.New(api.ErrorCodeUnauthorized, "user id=%s is deleted", userID)
		}
		if err != nil {
			return fmt.Errorf("lock user id=%s: %w", userID, err)
		}
		tx = &Transaction{
			store: newStore(queries), User: user, limits: s.Limits, recordQuotaBytes: s.RecordQuotaBytes,
			now: time.Now(), scope: newChangeScope(),
		}
		if err := work(tx); err != nil {
			return err
		}
		return tx.finish(ctx)
	})
	if err != nil {
		return err
	}
	if len(tx.deliveries) > 0 {
		s.Publish(buildNotification(tx.deliveries))
	}
	if len(tx.invitedMembershipIDs) > 0 {
		s.WakeJobs()
	}
	return nil
}

func (tx *Transaction) finish(ctx context.Context) error {
	if err := tx.saveRecords(ctx); err != nil {
		return err
	}
	if err := tx.saveRecordBytes(ctx); err != nil {
		return err
	}
	if err := tx.announceInvites(ctx); err != nil {
		return err
	}
	return appendToChangeLog(ctx, tx.Queries, tx.deliveries)
}

// lockParents serializes the transaction with those that could change who reads its records. Every writer locks in the
// same order: its user, scores, workspaces, and last the recipients' cursors.
func (tx *Transaction) lockParents(ctx context.Context, parents query.LockWorkspacesParams) error {
	if len(parents.ScoreIDs) > 0 {
		if err := tx.Queries.LockScores(ctx, parents.ScoreIDs); err != nil {
			return fmt.Errorf("lock scores: %w", err)
		}
	}
	if len(parents.ScoreIDs)+len(parents.WorkspaceIDs)+len(parents.MovableIDs) > 0 {
		if err := tx.Queries.LockWorkspaces(ctx, parents); err != nil {
			return fmt.Errorf("lock workspaces: %w", err)
		}
	}
	return nil
}

// saveRecords writes the changed records, and notes a delivery to everyone who could read them before or can now.
func (tx *Transaction) saveRecords(ctx context.Context) error {
	scope := tx.scope
	tx.scope = newChangeScope()
	var createdKeys []recordKey
	for _, table := range tx.listTables() {
		created, updated := table.listChangedKeys()
		createdKeys = append(createdKeys, created...)
		scope.records.add(updated...)
	}
	if err := tx.collectDeliveries(ctx, scope); err != nil {
		return err
	}
	for _, table := range tx.listTables() {
		if err := table.save(ctx); err != nil {
			return err
		}
	}
	if err := tx.deleteTombstones(ctx, createdKeys); err != nil {
		return err
	}
	scope.records.add(createdKeys...)
	return tx.collectDeliveries(ctx, scope)
}
