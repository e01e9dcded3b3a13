package blobs

import (
	"context"
	"errors"
	"io"
	"net/url"
	"os"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"gocloud.dev/blob"
)

func openS3Bucket(ctx context.Context, blobURL *url.URL) (*Bucket, error) {
	bucket, err := blob.OpenBucket(ctx, blobURL.String())
	if err != nil {
		return nil, err
	}
	writer := s3Writer{bucketName: blobURL.Host, keyPrefix: blobURL.Query().Get("prefix")}
	if !bucket.As(&writer.client) {
		return nil, errors.Join(errors.New("bucket has no S3 client"), bucket.Close())
	}
	return &Bucket{bucket: bucket, writer: writer}, nil
}

// s3Writer buffers an object in a temporary file and sends it in one request. The bucket's own writer buffers in
// memory, about 85 MB for each large upload at its smallest part size.
type s3Writer struct {
	client     *s3.Client
	bucketName string
	keyPrefix  string
}

func (w s3Writer) write(ctx context.Context, path, contentType string, source io.Reader) error {
	file, err := os.CreateTemp("", "rastrum-upload-")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	defer file.Close()
	byteCount, err := io.Copy(file, source)
	if err != nil {
		return err
	}
	_, err = w.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: &w.bucketName, Key: new(w.keyPrefix + path), ContentType: &contentType, Body: io.NewSectionReader(file, 0, byteCount),
	})
	return err
}
