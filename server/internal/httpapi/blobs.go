package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/blobs"
)

const (
	uploadIdleTimeout = time.Minute
	renderPollSeconds = "1"
)

// UploadBlob handles PUT /blobs/{key}.
func (h *Handlers) UploadBlob(c *gin.Context, key uuid.UUID) {
	isCreated, err := h.Blobs.Store(c.Request.Context(), blobs.Upload{
		Key:           key,
		OwnerID:       getIdentity(c).UserID,
		ContentType:   strings.ToLower(c.ContentType()),
		DeclaredBytes: c.Request.ContentLength,
		Body:          idleTimeoutReader{body: c.Request.Body, controller: http.NewResponseController(c.Writer)},
	})
	switch {
	case err != nil:
		respondWithError(c, err)
	case isCreated:
		c.Status(http.StatusCreated)
	default:
		c.Status(http.StatusOK)
	}
}

// DownloadBlob handles GET /blobs/{key}.
func (h *Handlers) DownloadBlob(c *gin.Context, key uuid.UUID, params api.DownloadBlobParams) {
	semitones := 0
	if params.Semitones != nil {
		semitones = *params.Semitones
	}
	download, err := h.Blobs.Open(c.Request.Context(), getIdentity(c).UserID, key, semitones)
	if errors.Is(err, blobs.ErrRenderPending) {
		c.Header("Retry-After", renderPollSeconds)
		c.Status(http.StatusAccepted)
		return
	}
	if err != nil {
		respondWithError(c, err)
		return
	}
	defer download.Close()
	c.Header("Content-Type", download.ContentType)
	c.Header("ETag", download.ETag)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, download)
}

// InspectBlob handles HEAD /blobs/{key}.
func (h *Handlers) InspectBlob(c *gin.Context, key uuid.UUID, params api.InspectBlobParams) {
	h.DownloadBlob(c, key, api.DownloadBlobParams(params))
}

// GetStorageUsage handles GET /me/storage.
func (h *Handlers) GetStorageUsage(c *gin.Context) {
	usage, err := h.Blobs.GetUsage(c.Request.Context(), getIdentity(c).UserID)
	respondWithJSON(c, http.StatusOK, usage, err)
}

// idleTimeoutReader ends an upload whose sender has gone silent, long before the transfer timeout would.
type idleTimeoutReader struct {
	body       io.Reader
	controller *http.ResponseController
}

func (r idleTimeoutReader) Read(buffer []byte) (int, error) {
	if err := r.controller.SetReadDeadline(time.Now().Add(uploadIdleTimeout)); err != nil {
		return 0, err
	}
	return r.body.Read(buffer)
}
