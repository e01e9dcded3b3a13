package blobs

import (
	"context"
	"errors"
	"io"
	"net/url"
	"os"
	"path/filepath"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
)

const privateDirectoryMode = 0o700

func openDirectoryBucket(ctx context.Context, blobURL *url.URL) (*Bucket, error) {
	// Without NoTempDir, the final rename fails when the directory is on its own volume.
	opener := fileblob.URLOpener{Options: fileblob.Options{
		CreateDir: true, NoTempDir: true, Metadata: fileblob.MetadataDontWrite, DirFileMode: privateDirectoryMode,
	}}
	bucket, err := opener.OpenBucketURL(ctx, blobURL)
	if err != nil {
		return nil, err
	}
	return &Bucket{bucket: bucket, writer: directoryWriter{bucket}}, nil
}

// directoryWriter syncs each file. fileblob never does, so a power cut could lose a file that was acknowledged.
type directoryWriter struct {
	bucket *blob.Bucket
}

func (w directoryWriter) write(ctx context.Context, path, contentType string, source io.Reader) error {
	ctx, abort := context.WithCancel(ctx)
	defer abort()
	var file *os.File
	writer, err := w.bucket.NewWriter(ctx, path, &blob.WriterOptions{
		ContentType: contentType,
		BeforeWrite: func(as func(any) bool) error {
			as(&file)
			return nil
		},
	})
	if err != nil {
		return err
	}
	if _, err = io.Copy(writer, source); err == nil {
		err = file.Sync()
	}
	if err != nil {
		// Close commits the partial object unless the context is cancelled first, and then reports only that.
		abort()
		_ = writer.Close()
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(file.Name()))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
