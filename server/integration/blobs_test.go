package integration

import (
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

// startUpload sends the headers of an upload and the start of its body, and returns the open connection.
func (c *client) startUpload(key string, declaredBytes int, bodyStart string) net.Conn {
	c.t.Helper()
	connection, err := net.Dial("tcp", c.server.address)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = fmt.Fprintf(connection, "PUT /blobs/%s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		key, c.token, audioContentType, declaredBytes, bodyStart)
	require.NoError(c.t, err)
	return connection
}

func readStatusLine(t *testing.T, connection net.Conn) string {
	t.Helper()
	statusLine := make([]byte, len("HTTP/1.1 200"))
	_, err := io.ReadFull(connection, statusLine)
	require.NoError(t, err)
	return string(statusLine)
}

func TestBlobIsServedWholeAndInRanges(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	path := "/blobs/" + user.uploadBlob(audioContentType, []byte("0123456789"))

	whole := user.get(path)
	assert.Equal(t, "0123456789", string(whole.body))
	assert.Equal(t, audioContentType, whole.header.Get("Content-Type"))
	assert.Equal(t, "10", user.sendJSON(http.MethodHead, path, nil).header.Get("Content-Length"))

	user.header.Set("Range", "bytes=6-")
	part := user.get(path)
	requireStatus(t, part, http.StatusPartialContent)
	assert.Equal(t, "6789", string(part.body))

	user.header.Set("Range", "bytes=10-")
	requireStatus(t, user.get(path), http.StatusRequestedRangeNotSatisfiable)
}

func TestBlobKeyIsWriteOnceAndBoundToItsUploader(t *testing.T) {
	t.Parallel()
	user, other := sharedServer.signUp(t), sharedServer.signUp(t)
	key := user.uploadBlob(scoreContentType, []byte("first"))

	requireStatus(t, user.putBlob(key, scoreContentType, []byte("first")), http.StatusOK)
	requireProblem(t, user.putBlob(key, scoreContentType, []byte("second")), http.StatusConflict, api.ErrorCodeBlobConflict)
	requireProblem(t, other.putBlob(key, scoreContentType, []byte("first")), http.StatusConflict, api.ErrorCodeBlobConflict)
	assert.Equal(t, "first", string(user.get("/blobs/"+key).body))
}

func TestUploadRefusesOtherTypesAndEmptyBodies(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)

	html := user.putBlob(uuid.NewString(), "text/html", []byte("<p>"))
	requireProblem(t, html, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	requireProblem(t, user.putBlob(uuid.NewString(), scoreContentType, nil), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestScoreFileMayHaveTwentyMebibytes(t *testing.T) {
	t.Parallel()
	user, key := sharedServer.signUp(t), uuid.NewString()
	content := make([]byte, 20<<20+1)

	// A MultiReader hides the length, so the limit is only met while streaming.
	streamed := user.send(http.MethodPut, "/blobs/"+key, scoreContentType, io.MultiReader(bytes.NewReader(content)))

	requireProblem(t, streamed, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	requireStatus(t, user.putBlob(key, scoreContentType, content[1:]), http.StatusCreated)
}

func TestOversizedRecordingIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	connection := sharedServer.signUp(t).startUpload(uuid.NewString(), 200<<20+1, "")

	assert.Equal(t, "HTTP/1.1 413", readStatusLine(t, connection))
}

func TestCutOffUploadStoresNothingAndCanBeSentAgain(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, nil)
	user, key := s.signUp(t), uuid.NewString()
	connection := user.startUpload(key, 10, "01234")
	waitUntil(t, "the upload reaches the bucket", func() bool { return s.countBlobFiles(t) == 1 })

	require.NoError(t, connection.Close())

	waitUntil(t, "the partial file is removed", func() bool { return s.countBlobFiles(t) == 0 })
	requireStatus(t, user.get("/blobs/"+key), http.StatusNotFound)
	requireStatus(t, user.putBlob(key, audioContentType, []byte("0123456789")), http.StatusCreated)
	assert.Equal(t, "0123456789", string(user.get("/blobs/"+key).body))
}

func TestUploadInterruptedByACrashIsCleanedUp(t *testing.T) {
	t.Parallel()
	crashed := startIsolatedServer(t, nil)
	crashed.signUp(t).startUpload(uuid.NewString(), 10, "01234")
	waitUntil(t, "the upload reaches the bucket", func() bool { return crashed.countBlobFiles(t) == 1 })
	crashed.kill(t)

	crashed.execute(t, "UPDATE orphaned_objects SET delete_after = delete_after - interval '1 day'")
	crashed.startServer(t, nil)

	waitUntil(t, "the partial file is removed", func() bool { return crashed.countBlobFiles(t) == 0 })
}

func TestQuotaHoldsForConcurrentUploads(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, settings{"STORAGE_QUOTA_BYTES": "15"})
	user := s.signUp(t)
	slowUpload := user.startUpload(uuid.NewString(), 10, "01234")
	waitUntil(t, "the upload passes the first quota check", func() bool { return s.countBlobFiles(t) == 1 })
	key := user.uploadBlob(audioContentType, []byte("0123456789"))

	_, err := io.WriteString(slowUpload, "56789")
	require.NoError(t, err)

	assert.Equal(t, "HTTP/1.1 413", readStatusLine(t, slowUpload))
	requireProblem(t, user.putBlob(uuid.NewString(), audioContentType, []byte("012345")), http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
	requireStatus(t, user.putBlob(key, audioContentType, []byte("0123456789")), http.StatusOK)
	assert.Equal(t, api.StorageUsage{UsedBytes: 10, QuotaBytes: 15}, decodeResponse[api.StorageUsage](t, user.get("/me/storage"), http.StatusOK))
	waitUntil(t, "the refused file is removed", func() bool { return s.countBlobFiles(t) == 1 })
}

func TestDeletingFreesQuotaUntilTwiceTheQuotaIsStored(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, settings{"STORAGE_QUOTA_BYTES": "1000"})
	user, recording := s.signUp(t), make([]byte, 900)
	uploadRecording := func() response { return user.putBlob(uuid.NewString(), audioContentType, recording) }
	score := user.create(user.newScore().edit(object{"audioBlobKey": user.uploadBlob(audioContentType, recording)}))
	requireProblem(t, uploadRecording(), http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)

	t.Log("a deleted score stops counting")
	requireApplied(t, user.pushDelete(score))
	assert.Zero(t, decodeResponse[api.StorageUsage](t, user.get("/me/storage"), http.StatusOK).UsedBytes)
	score = user.create(user.newScore().edit(object{"audioBlobKey": user.uploadBlob(audioContentType, recording)}))

	t.Log("a removed recording stops counting")
	s.execute(t, "UPDATE blobs SET created_at = created_at - interval '1 hour'")
	user.save(score.edit(object{"audioBlobKey": nil}))
	user.uploadBlob(audioContentType, recording[:20])

	t.Log("the files that await the purge are bounded too")
	requireProblem(t, user.putBlob(uuid.NewString(), audioContentType, recording[:50]), http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
}
