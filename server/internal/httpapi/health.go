package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
)

const healthTimeout = 2 * time.Second

// GetHealth handles GET /healthz. Redis is not checked, because sync works without it.
func (h *Handlers) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthTimeout)
	defer cancel()
	if err := h.Database.Ping(ctx); err != nil {
		respondWithError(c, errors.Join(apierror.New(api.ErrorCodeUnavailable, "PostgreSQL did not answer"), err))
		return
	}
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}
