// Package blobs stores score files and recordings, and renders pitched copies of recordings.
//
// A PostgreSQL row decides who owns a key and whether its upload is complete. The bucket holds only bytes, under
// random object keys, and every object is either referenced by a row or listed in orphaned_objects for deletion.
package blobs

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database"
	"rastrum/server/internal/database/query"
)

const (
	// An object that no row has claimed by then belongs to an interrupted upload or render.
	unclaimedObjectLifetime = 24 * time.Hour
	purgeBatchSize          = 100
)

// Service implements uploads, downloads and cleanup.
type Service struct {
	Database   *database.Database
	Bucket     *Bucket
	QuotaBytes int64
	// WakeJobs is called after a render is requested.
	WakeJobs func()
}

// Download is the content of a blob or of a pitched copy. The caller closes it.
type Download struct {
	io.ReadSeekCloser
	ContentType string
	// ETag never changes for the same bytes.
	ETag string
}

// Open returns a blob that the user may read, or its pitched copy if semitones is not 0. It returns ErrRenderPending
// until the copy is ready.
func (s *Service) Open(ctx context.Context, userID, key uuid.UUID, semitones int) (Download, error) {
	row, err := s.Database.GetReadableBlob(ctx, query.GetReadableBlobParams{Key: key, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return Download{}, apierror.New(api.ErrorCodeNotFound, "no readable blob has key=%s", key)
	}
	if err != nil {
		return Download{}, fmt.Errorf("get blob key=%s: %w", key, err)
	}
	objectKey, contentType := row.ObjectKey, row.ContentType
	if semitones != 0 {
		if objectKey, err = s.requestPitchedCopy(ctx, row, semitones); err != nil {
			return Download{}, err
		}
		contentType = pitchedContentType
	}
	reader, err := s.Bucket.open(ctx, objectKey)
	return Download{ReadSeekCloser: reader, ContentType: contentType, ETag: `"` + objectKey.String() + `"`}, err
}

// PurgeUnreferenced deletes the blobs that were uploaded before createdBefore and that no score refers to.
func (s *Service) PurgeUnreferenced(ctx context.Context, createdBefore time.Time) error {
	keys, err := s.Database.ListUnreferencedBlobKeys(ctx, createdBefore)
	if err != nil {
		return fmt.Errorf("list unreferenced blobs: %w", err)
	}
	for batch := range slices.Chunk(keys, purgeBatchSize) {
		if err := s.Database.DeleteUnreferencedBlobs(ctx, batch); err != nil {
			return fmt.Errorf("delete unreferenced blobs: %w", err)
		}
	}
	return nil
}

// DeleteOrphanedObject removes an object that orphaned_objects lists as due.
func (s *Service) DeleteOrphanedObject(ctx context.Context, objectKey uuid.UUID) error {
	if err := s.Bucket.delete(ctx, objectKey); err != nil {
		return err
	}
	return s.Database.DeleteOrphanedObject(ctx, objectKey)
}

// storeObject writes source under a new object key, and then runs claim in a transaction. If claim returns true it has
// made a row refer to the object; in every other case, a crash included, the object is deleted later.
func (s *Service) storeObject(
	ctx context.Context,
	contentType string,
	source io.Reader,
	claim func(queries *query.Queries, objectKey uuid.UUID) (bool, error),
) error {
	objectKey := uuid.New()
	err := s.Database.CreateOrphanedObject(ctx, query.CreateOrphanedObjectParams{ObjectKey: objectKey, Delay: unclaimedObjectLifetime})
	if err != nil {
		return fmt.Errorf("register object key=%s: %w", objectKey, err)
	}
	if err := s.Bucket.write(ctx, objectKey, contentType, source); err != nil {
		return err
	}
	isClaimed := false
	err = s.Database.RunTransaction(ctx, func(queries *query.Queries) (err error) {
		if isClaimed, err = claim(queries, objectKey); err != nil || !isClaimed {
			return err
		}
		return queries.DeleteOrphanedObject(ctx, objectKey)
	})
	if !isClaimed {
		return errors.Join(err, s.Database.ExpireOrphanedObject(ctx, objectKey))
	}
	return err
}
