package blobs

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme.
	"gocloud.dev/gcerrors"
)

const (
	privateDirectoryMode = 0o700
	// The smallest part that S3 accepts, sent one at a time, keeps the memory of an upload constant.
	uploadPartBytes = 5 << 20
)

// Bucket stores immutable objects in a directory or an S3-compatible service.
type Bucket struct {
	bucket *blob.Bucket
}

// OpenBucket opens a file:// or s3:// URL.
func OpenBucket(ctx context.Context, blobURL string) (*Bucket, error) {
	parsed, err := url.Parse(blobURL)
	if err != nil {
		return nil, fmt.Errorf("parse BLOB_URL: %w", err)
	}
	var bucket *blob.Bucket
	if parsed.Scheme == fileblob.Scheme {
		// Without NoTempDir, the final rename fails when the directory is on its own volume.
		opener := fileblob.URLOpener{Options: fileblob.Options{
			CreateDir: true, NoTempDir: true, Metadata: fileblob.MetadataDontWrite, DirFileMode: privateDirectoryMode,
		}}
		bucket, err = opener.OpenBucketURL(ctx, parsed)
	} else {
		bucket, err = blob.OpenBucket(ctx, blobURL)
	}
	if err != nil {
		return nil, fmt.Errorf("open BLOB_URL: %w", err)
	}
	return &Bucket{bucket: bucket}, nil
}

// Close releases the bucket.
func (b *Bucket) Close() error {
	return b.bucket.Close()
}

// formatObjectPath spreads objects over 256 directories.
func formatObjectPath(objectKey uuid.UUID) string {
	return objectKey.String()[:2] + "/" + objectKey.String()
}

// write stores all of source durably, or nothing.
func (b *Bucket) write(ctx context.Context, objectKey uuid.UUID, contentType string, source io.Reader) error {
	ctx, abort := context.WithCancel(ctx)
	defer abort()
	var file *os.File
	writer, err := b.bucket.NewWriter(ctx, formatObjectPath(objectKey), &blob.WriterOptions{
		ContentType:    contentType,
		BufferSize:     uploadPartBytes,
		MaxConcurrency: 1,
		BeforeWrite: func(as func(any) bool) error {
			as(&file)
			return nil
		},
	})
	if err != nil {
		return fmt.Errorf("create object key=%s: %w", objectKey, err)
	}
	// fileblob never syncs, so a power cut could lose a file that was acknowledged.
	if _, err = io.Copy(writer, source); err == nil && file != nil {
		err = file.Sync()
	}
	if err != nil {
		// Close commits the partial object unless the context is cancelled first, and then reports only that.
		abort()
		_ = writer.Close()
		return fmt.Errorf("write object key=%s: %w", objectKey, err)
	}
	if err = writer.Close(); err == nil && file != nil {
		err = syncDirectory(filepath.Dir(file.Name()))
	}
	if err != nil {
		return fmt.Errorf("commit object key=%s: %w", objectKey, err)
	}
	return nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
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
