package blobs

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestS3BucketSendsOnlyCompleteObjects(t *testing.T) {
	requests := make(chan string, 2)
	service := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- request.Method + " " + request.URL.Path + " " + string(body)
	}))
	defer service.Close()
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	t.Setenv("AWS_ACCESS_KEY_ID", "test")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "test")
	t.Setenv("AWS_EC2_METADATA_DISABLED", "true")
	bucket, err := OpenBucket(t.Context(), "s3://rastrum?region=us-east-1&use_path_style=true&prefix=files/&endpoint="+service.URL)
	require.NoError(t, err)
	defer bucket.Close()
	objectKey, readError := uuid.New(), errors.New("connection lost")

	truncatedSource := io.MultiReader(strings.NewReader("01234"), iotest.ErrReader(readError))
	require.ErrorIs(t, bucket.write(t.Context(), objectKey, "audio/mpeg", truncatedSource), readError)
	require.NoError(t, bucket.write(t.Context(), objectKey, "audio/mpeg", strings.NewReader("0123456789")))

	require.Len(t, requests, 1)
	assert.Equal(t, "PUT /rastrum/files/"+formatObjectPath(objectKey)+" 0123456789", <-requests)
	remainingFiles, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, remainingFiles)
}
