package blobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
)

const (
	// An upload precedes the record that refers to it, so it counts as used for this long without one.
	attachmentPeriod = time.Hour
	// Deleting a score or a recording frees quota at once, but the file stays until the purge. Those files included,
	// an account stores at most this multiple of its quota.
	maxStoredQuotaFactor = 2
)

// GetUsage returns the size of the user's uploads that are in use. Pitched copies do not count.
func (s *Service) GetUsage(ctx context.Context, userID uuid.UUID) (api.StorageUsage, error) {
	usedBytes, err := sumUsedBytes(ctx, s.Database.Queries, userID)
	return api.StorageUsage{UsedBytes: usedBytes, QuotaBytes: s.QuotaBytes}, err
}

func (s *Service) checkQuota(ctx context.Context, queries *query.Queries, ownerID uuid.UUID, addedBytes int64) error {
	storedBytes, err := queries.SumBlobSizes(ctx, ownerID)
	if err != nil {
		return fmt.Errorf("sum blob sizes of user id=%s: %w", ownerID, err)
	}
	// This spares most uploads the second query, which looks up the scores of every blob.
	if storedBytes+addedBytes <= s.QuotaBytes {
		return nil
	}
	usedBytes, err := sumUsedBytes(ctx, queries, ownerID)
	if err != nil {
		return err
	}
	if usedBytes+addedBytes > s.QuotaBytes || storedBytes+addedBytes > maxStoredQuotaFactor*s.QuotaBytes {
		return apierror.New(api.ErrorCodeQuotaExceeded, "the account uses %d of %d bytes, and %d more await the purge",
			usedBytes, s.QuotaBytes, storedBytes-usedBytes)
	}
	return nil
}

func sumUsedBytes(ctx context.Context, queries *query.Queries, ownerID uuid.UUID) (int64, error) {
	usedBytes, err := queries.SumUsedBlobSizes(ctx, query.SumUsedBlobSizesParams{OwnerID: ownerID, AttachmentPeriod: attachmentPeriod})
	if err != nil {
		return 0, fmt.Errorf("sum used blob sizes of user id=%s: %w", ownerID, err)
	}
	return usedBytes, nil
}
