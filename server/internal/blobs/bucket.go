package blobs

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
	"gocloud.dev/gcerrors"
)

// objectWriter stores all of source durably under path, or nothing.
type objectWriter interface {
	write(ctx context.Context, path, contentType string, source io.Reader) error
}

// Bucket stores immutable objects in a directory or an S3-compatible service.
type Bucket struct {
	bucket *blob.Bucket
	writer objectWriter
}

// OpenBucket opens a file:// or s3:// URL.
func OpenBucket(ctx context.Context, blobURL string) (*Bucket, error) {
	parsed, err := url.Parse(blobURL)
	if err != nil {
		return nil, fmt.Errorf("parse BLOB_URL: %w", err)
	}
	var bucket *Bucket
	switch parsed.Scheme {
	case fileblob.Scheme:
		bucket, err = openDirectoryBucket(ctx, parsed)
	case s3blob.Scheme:
		bucket, err = openS3Bucket(ctx, parsed)
	default:
		err = fmt.Errorf("scheme=%q, expected file or s3", parsed.Scheme)
	}
	if err != nil {
		return nil, fmt.Errorf("open BLOB_URL: %w", err)
	}
	return bucket, nil
}

// Close releases the bucket.
func (b *Bucket) Close() error {
	return b.bucket.Close()
}

// formatObjectPath spreads objects over 256 directories.
func formatObjectPath(objectKey uuid.UUID) string {
	return objectKey.String()[:2] + "/" + objectKey.String()
}

func (b *Bucket) write(ctx context.Context, objectKey uuid.UUID, contentType string, source io.Reader) error {
	if err := b.writer.write(ctx, formatObjectPath(objectKey), contentType, source); err != nil {
		return fmt.Errorf("write object key=%s: %w", objectKey, err)
	}
	return nil
}

func (b *Bucket) open(ctx context.Context, objectKey uuid.UUID) (io.ReadSeekCloser, error) {
	reader, err := b.bucket.NewReader(ctx, formatObjectPath(objectKey), nil)
	if err != nil {
		return nil, fmt.Errorf("open object key=%s: %w", objectKey, err)
	}
	return reader, nil
}

// delete removes an object by prefix, which includes the temporary file of an upload that a crash interrupted.
func (b *Bucket) delete(ctx context.Context, objectKey uuid.UUID) error {
	objects := b.bucket.List(&blob.ListOptions{Prefix: formatObjectPath(objectKey)})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err == nil {
			err = b.bucket.Delete(ctx, object.Key)
		}
		if err != nil && (object == nil || gcerrors.Code(err) != gcerrors.NotFound) {
			return fmt.Errorf("delete object key=%s: %w", objectKey, err)
		}
	}
}
