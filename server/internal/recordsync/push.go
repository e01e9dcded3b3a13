package recordsync

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database"
	"rastrum/server/internal/database/query"
)

const maxOpCount = 500

// Push applies ops in order and returns one result for each. The ops are committed when it returns.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, encodedOps []json.RawMessage) ([]api.OpResult, error) {
	if len(encodedOps) > maxOpCount {
		return nil, apierror.New(api.ErrorCodePayloadTooLarge, "push has %d ops, expected at most %d", len(encodedOps), maxOpCount)
	}
	receivedAt := time.Now()
	ops := make([]operation, len(encodedOps))
	for index, data := range encodedOps {
		ops[index] = decodeOperation(data, receivedAt)
	}
	return s.pushBatch(ctx, userID, ops)
}

// pushBatch saves ops in bulk. If PostgreSQL refuses a value that validation let through, it bisects the batch to
// isolate that op.
func (s *Service) pushBatch(ctx context.Context, userID uuid.UUID, ops []operation) ([]api.OpResult, error) {
	var results []api.OpResult
	err := s.RunTransaction(ctx, userID, func(tx *Transaction) (err error) {
		results, err = tx.applyBatch(ctx, ops)
		return err
	})
	if !database.IsInvalidData(err) {
		return results, err
	}
	if len(ops) == 1 {
		slog.WarnContext(ctx, "PostgreSQL refused an op", "entity", ops[0].key.entity, "error", err)
		result, err := buildResult(ops[0], reject(api.OpErrorCodeInvalidRecord, "%s cannot be stored", ops[0].key))
		return []api.OpResult{result}, err
	}
	firstResults, err := s.pushBatch(ctx, userID, ops[:len(ops)/2])
	if err != nil {
		return nil, err
	}
	lastResults, err := s.pushBatch(ctx, userID, ops[len(ops)/2:])
	return append(firstResults, lastResults...), err
}

func (tx *Transaction) applyBatch(ctx context.Context, ops []operation) ([]api.OpResult, error) {
	if err := tx.prepareBatch(ctx, ops); err != nil {
		return nil, err
	}
	statusByOpID, err := tx.loadProcessedOps(ctx, ops)
	if err != nil {
		return nil, err
	}
	results := make([]api.OpResult, len(ops))
	processed := query.CreateProcessedOpsParams{UserID: tx.User.ID}
	for index, op := range ops {
		if status, isReplay := statusByOpID[op.id]; isReplay && op.decodeError == nil {
			results[index] = api.OpResult{ID: op.id, Status: status}
			continue
		}
		if results[index], err = buildResult(op, tx.applyWithinQuota(ctx, op)); err != nil {
			return nil, err
		}
		// A rejected op is not remembered, so that the client can send it again.
		if status := results[index].Status; status != api.OpStatusRejected {
			statusByOpID[op.id] = status
			processed.OpIDs, processed.Statuses = append(processed.OpIDs, op.id), append(processed.Statuses, string(status))
		}
	}
	if err := tx.Queries.CreateProcessedOps(ctx, processed); err != nil {
		return nil, fmt.Errorf("save processed ops: %w", err)
	}
	if err := tx.saveRecords(ctx); err != nil {
		return nil, err
	}
	return results, tx.attachStoredRecords(ctx, ops, results)
}

func (tx *Transaction) loadProcessedOps(ctx context.Context, ops []operation) (map[string]api.OpStatus, error) {
	params := query.ListProcessedOpsParams{UserID: tx.User.ID}
	for _, op := range ops {
		if op.decodeError == nil {
			params.OpIDs = append(params.OpIDs, op.id)
		}
	}
	rows, err := tx.Queries.ListProcessedOps(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("load processed ops: %w", err)
	}
	statusByOpID := make(map[string]api.OpStatus, len(ops))
	for _, row := range rows {
		statusByOpID[row.OpID] = api.OpStatus(row.Status)
	}
	return statusByOpID, nil
}

// applyOperation returns nil, errSuperseded, a *rejection, or an error that aborts the batch. An op changes the store
// only once it can no longer be rejected.
func (tx *Transaction) applyOperation(ctx context.Context, op operation) error {
	if op.decodeError != nil {
		return reject(api.OpErrorCodeInvalidRecord, "%v", op.decodeError)
	}
	if err := tx.checkTombstone(ctx, op); err != nil {
		return err
	}
	switch body := op.body.(type) {
	case api.Folder:
		return tx.applyFolder(ctx, op, body)
	case api.Score:
		return tx.applyScore(ctx, op, body)
	case api.Annotation:
		return tx.applyAnnotation(ctx, op, body)
	case api.Workspace:
		return tx.applyWorkspace(ctx, op, body)
	case api.Membership:
		return tx.applyMembership(ctx, op, body)
	case api.ShareLink:
		return tx.applyShareLink(ctx, op, body)
	case api.Setlist:
		return tx.applySetlist(ctx, op, body)
	case api.Rehearsal:
		return tx.applyRehearsal(ctx, op, body)
	case api.PracticeState:
		return tx.applyPracticeState(ctx, op, body)
	}
	return fmt.Errorf("no handler for body type %T", op.body)
}

// checkTombstone lets only a later edit by its owner create a purged record again.
func (tx *Transaction) checkTombstone(ctx context.Context, op operation) error {
	tombstone, isPurged, err := tx.getTombstone(ctx, op.key)
	switch {
	case err != nil || !isPurged:
		return err
	case tombstone.OwnerID != tx.User.ID:
		return reject(api.OpErrorCodeForbidden, "%s belonged to another user", op.key)
	case op.isDeleted || !op.resolveTime(tombstone.UpdatedAt).After(tombstone.UpdatedAt):
		return errSuperseded
	}
	return nil
}

func buildResult(op operation, outcome error) (api.OpResult, error) {
	if outcome == nil {
		return api.OpResult{ID: op.id, Status: api.OpStatusApplied}, nil
	}
	if errors.Is(outcome, errSuperseded) {
		return api.OpResult{ID: op.id, Status: api.OpStatusSuperseded}, nil
	}
	if rejected, ok := errors.AsType[*rejection](outcome); ok {
		return api.OpResult{ID: op.id, Status: api.OpStatusRejected, ErrorCode: &rejected.code, Detail: &rejected.detail}, nil
	}
	return api.OpResult{}, fmt.Errorf("apply op to %s: %w", op.key, outcome)
}

// attachStoredRecords sets each result's record: null if the user may not read it, omitted if it equals the body or
// nothing is stored.
func (tx *Transaction) attachStoredRecords(ctx context.Context, ops []operation, results []api.OpResult) error {
	storedKeyByIndex, storedKeys := map[int]recordKey{}, set[recordKey]{}
	for index, op := range ops {
		key, isStored, err := tx.findStoredKey(ctx, op, results[index].Status)
		if err != nil {
			return err
		}
		if isStored {
			storedKeyByIndex[index] = key
			storedKeys.add(key)
		}
	}
	records, err := tx.readRecords(ctx, tx.User.ID, storedKeys)
	if err != nil {
		return err
	}
	for index, key := range storedKeyByIndex {
		record, isReadable := records[key]
		if !isReadable {
			results[index].Record.SetNull()
			continue
		}
		body, bodyError := json.Marshal(ops[index].body)
		encoded, recordError := json.Marshal(record)
		if err := errors.Join(bodyError, recordError); err != nil {
			return fmt.Errorf("encode %s: %w", key, err)
		}
		if ops[index].decodeError != nil || !bytes.Equal(body, encoded) {
			results[index].Record.Set(encoded)
		}
	}
	return nil
}

// findStoredKey returns the key of the record or tombstone that an op addressed. A rejected op is not folded, because
// the folded record would tell a member which address another member has.
func (tx *Transaction) findStoredKey(ctx context.Context, op operation, status api.OpStatus) (recordKey, bool, error) {
	if op.key == (recordKey{}) {
		return op.key, false, nil
	}
	if _, isPurged, err := tx.getTombstone(ctx, op.key); err != nil || isPurged {
		return op.key, isPurged, err
	}
	if status != api.OpStatusRejected {
		switch body := op.body.(type) {
		case api.Membership:
			row, exists, err := tx.findMembership(ctx, body)
			return recordKey{op.key.entity, row.ID}, exists, err
		case api.ShareLink:
			row, exists, err := tx.findStoredShareLink(ctx, body)
			return recordKey{op.key.entity, row.ID}, exists, err
		}
	}
	exists, err := tx.getTable(op.key.entity).contains(ctx, op.key.id)
	return op.key, exists, err
}
