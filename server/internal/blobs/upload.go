package blobs

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"hash"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
)

var kindByContentType = map[string]query.BlobKind{
	"application/vnd.recordare.musicxml+xml": query.BlobKindScore,
	"application/vnd.recordare.musicxml":     query.BlobKindScore,
	"application/xml":                        query.BlobKindScore,
	"text/xml":                               query.BlobKindScore,
	"audio/mpeg":                             query.BlobKindAudio,
	"audio/mp4":                              query.BlobKindAudio,
	"audio/x-m4a":                            query.BlobKindAudio,
}

var maxBytesByKind = map[query.BlobKind]int64{
	query.BlobKindScore: 20 << 20,
	query.BlobKindAudio: 200 << 20,
}

// Upload is a request to store a blob.
type Upload struct {
	Key         uuid.UUID
	OwnerID     uuid.UUID
	ContentType string
	// DeclaredBytes is -1 if the length is unknown.
	DeclaredBytes int64
	Body          io.Reader
}

// Store streams an upload to the bucket. It returns false if the owner already stored the same bytes under the key.
// No database connection is held during the transfer.
func (s *Service) Store(ctx context.Context, upload Upload) (isCreated bool, err error) {
	kind, isSupported := kindByContentType[upload.ContentType]
	if !isSupported {
		return false, apierror.New(api.ErrorCodeUnsupportedMediaType, "Content-Type is not a MusicXML, MP3 or M4A type")
	}
	body := &measuredReader{source: upload.Body, hash: sha256.New(), maxBytes: maxBytesByKind[kind]}
	if err := body.checkSize(upload.DeclaredBytes); err != nil {
		return false, err
	}
	existing, err := s.Database.GetBlob(ctx, upload.Key)
	if err == nil {
		return false, compareWithExisting(existing, upload.OwnerID, body)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return false, fmt.Errorf("get blob key=%s: %w", upload.Key, err)
	}
	if err := s.checkQuota(ctx, s.Database.Queries, upload.OwnerID, max(upload.DeclaredBytes, 1)); err != nil {
		return false, err
	}
	err = s.storeObject(ctx, upload.ContentType, body, func(queries *query.Queries, objectKey uuid.UUID) (bool, error) {
		isCreated, err = s.createBlob(ctx, queries, query.CreateBlobParams{
			Key: upload.Key, OwnerID: upload.OwnerID, Kind: kind, ContentType: upload.ContentType,
			SizeBytes: body.byteCount, SHA256: body.formatHash(), ObjectKey: objectKey,
		})
		return isCreated, err
	})
	return isCreated, err
}

// compareWithExisting reads the body without storing it, and fails unless it repeats the existing upload.
func compareWithExisting(existing query.Blob, ownerID uuid.UUID, body *measuredReader) error {
	if existing.OwnerID == ownerID {
		if _, err := io.Copy(io.Discard, body); err != nil {
			return err
		}
	}
	return checkSameBlob(existing, ownerID, body.formatHash())
}

func checkSameBlob(existing query.Blob, ownerID uuid.UUID, sha256 string) error {
	if existing.OwnerID != ownerID || existing.SHA256 != sha256 {
		return apierror.New(api.ErrorCodeBlobConflict, "blob key=%s already holds another upload", existing.Key)
	}
	return nil
}

// createBlob repeats the key and quota checks under the owner's lock, because uploads run concurrently.
func (s *Service) createBlob(ctx context.Context, queries *query.Queries, params query.CreateBlobParams) (bool, error) {
	if params.SizeBytes == 0 {
		return false, apierror.New(api.ErrorCodeInvalidRequest, "the body is empty")
	}
	if _, err := queries.LockUser(ctx, params.OwnerID); err != nil {
		return false, fmt.Errorf("lock user id=%s: %w", params.OwnerID, err)
	}
	existing, err := queries.GetBlob(ctx, params.Key)
	if err == nil {
		return false, checkSameBlob(existing, params.OwnerID, params.SHA256)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return false, fmt.Errorf("get blob key=%s: %w", params.Key, err)
	}
	if err := s.checkQuota(ctx, queries, params.OwnerID, params.SizeBytes); err != nil {
		return false, err
	}
	if err := queries.CreateBlob(ctx, params); err != nil {
		return false, fmt.Errorf("create blob key=%s: %w", params.Key, err)
	}
	return true, nil
}

// measuredReader hashes and counts a request body, and fails once it exceeds maxBytes.
type measuredReader struct {
	source    io.Reader
	hash      hash.Hash
	byteCount int64
	maxBytes  int64
}

func (r *measuredReader) Read(buffer []byte) (int, error) {
	count, err := r.source.Read(buffer)
	r.hash.Write(buffer[:count])
	r.byteCount += int64(count)
	if err := r.checkSize(r.byteCount); err != nil {
		return 0, err
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return count, apierror.New(api.ErrorCodeInvalidRequest, "the body ended early, after %d bytes", r.byteCount)
	}
	return count, err
}

func (r *measuredReader) checkSize(byteCount int64) error {
	if byteCount > r.maxBytes {
		return apierror.New(api.ErrorCodePayloadTooLarge, "the body exceeds %d bytes", r.maxBytes)
	}
	return nil
}

func (r *measuredReader) formatHash() string {
	return hex.EncodeToString(r.hash.Sum(nil))
}
