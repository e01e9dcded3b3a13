package recordsync

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
)

const (
	// A record's tombstone and change log entry outlive its purge, so this part of its size is never refunded.
	recordOverheadBytes = 256
	// An account that may create no more records can still edit and delete them, up to this multiple of its quota.
	maxEditQuotaFactor = 2
)

// applyWithinQuota applies an op unless it would exceed the user's record quota, and charges its growth to the user.
// Charging the writer rather than the record's owner needs no lock beyond the user's.
func (tx *Transaction) applyWithinQuota(ctx context.Context, op operation) error {
	if op.decodeError != nil {
		return tx.applyOperation(ctx, op)
	}
	storedBytes, err := tx.measureRecord(ctx, op.key)
	if err != nil {
		return err
	}
	limitBytes, overheadBytes := maxEditQuotaFactor*tx.recordQuotaBytes, int64(0)
	if storedBytes == 0 {
		limitBytes, overheadBytes = tx.recordQuotaBytes, recordOverheadBytes
	}
	usedBytes, growthBytes := tx.User.RecordBytes+tx.addedRecordBytes, op.bodyBytes+overheadBytes-storedBytes
	if growthBytes > 0 && usedBytes+growthBytes > limitBytes {
		return reject(api.OpErrorCodeRecordQuotaExceeded, "the account's records use %d of %d bytes", usedBytes, tx.recordQuotaBytes)
	}
	if err := tx.applyOperation(ctx, op); err != nil {
		return err
	}
	savedBytes, err := tx.measureRecord(ctx, op.key)
	// An op that was folded into another record stored nothing under its own key.
	if savedBytes > 0 {
		tx.addedRecordBytes += savedBytes + overheadBytes - storedBytes
	}
	return err
}

// refundRecords credits the user with the size of records that are about to be purged.
func (tx *Transaction) refundRecords(ctx context.Context, keys set[recordKey]) error {
	for chunk := range slices.Chunk(keys.toSlice(), readChunkSize) {
		// A store for each chunk, so that a large purge does not keep its records in memory.
		records, chunkKeys := newStore(tx.Queries), set[recordKey]{}
		chunkKeys.add(chunk...)
		if err := records.preloadRecords(ctx, chunkKeys); err != nil {
			return err
		}
		for _, key := range chunk {
			sizeBytes, err := records.measureRecord(ctx, key)
			if err != nil {
				return err
			}
			tx.addedRecordBytes -= sizeBytes
		}
	}
	return nil
}

func (tx *Transaction) saveRecordBytes(ctx context.Context) error {
	if tx.addedRecordBytes == 0 {
		return nil
	}
	if err := tx.Queries.AddRecordBytes(ctx, query.AddRecordBytesParams{ID: tx.User.ID, AddedBytes: tx.addedRecordBytes}); err != nil {
		return fmt.Errorf("add %d record bytes to user id=%s: %w", tx.addedRecordBytes, tx.User.ID, err)
	}
	return nil
}

// measureRecord returns the size of a record's wire form, or 0 if it is not stored.
func (s *store) measureRecord(ctx context.Context, key recordKey) (int64, error) {
	record, exists, err := s.getTable(key.entity).getRecord(ctx, key.id)
	if !exists {
		return 0, err
	}
	encoded, err := json.Marshal(record)
	if err != nil {
		return 0, fmt.Errorf("encode %s: %w", key, err)
	}
	return int64(len(encoded)), nil
}
