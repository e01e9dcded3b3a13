package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/realtime"
	"rastrum/server/internal/timestamp"
)

const maxPushBytes = 4 << 20

// PushOps handles POST /sync/push. The ops stay encoded here, so that an invalid one is rejected on its own.
func (h *Handlers) PushOps(c *gin.Context) {
	body, ok := readBody(c, maxPushBytes)
	if !ok {
		return
	}
	var request struct {
		Ops []json.RawMessage `json:"ops"`
	}
	if err := json.Unmarshal(body, &request); err != nil || request.Ops == nil {
		respondWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "the body is not a JSON object with an ops array"))
		return
	}
	results, err := h.Records.Push(c.Request.Context(), getIdentity(c).UserID, request.Ops)
	respondWithJSON(c, http.StatusOK, api.PushResponse{Results: results, ServerTime: timestamp.From(time.Now())}, err)
}

// PullChanges handles GET /sync/pull.
func (h *Handlers) PullChanges(c *gin.Context, params api.PullChangesParams) {
	page, err := h.Records.Pull(c.Request.Context(), getIdentity(c).UserID, params)
	respondWithJSON(c, http.StatusOK, page, err)
}

// ResendInvite handles POST /memberships/{id}/resend-invite.
func (h *Handlers) ResendInvite(c *gin.Context, membershipID uuid.UUID) {
	respondWithNoContent(c, h.Records.ResendInvite(c.Request.Context(), getIdentity(c).UserID, membershipID))
}

// OpenSocket handles GET /ws.
func (h *Handlers) OpenSocket(c *gin.Context) {
	h.Hub.ServeSocket(c.Writer, c.Request, func(ctx context.Context, token string) (realtime.Session, error) {
		identity, err := h.Accounts.Authenticate(ctx, token)
		return realtime.Session(identity), err
	})
}
