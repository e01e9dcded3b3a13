package httpapi

import (
	"context"
	"errors"
	"io"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/auth"
	"rastrum/server/internal/database"
)

const (
	maxRequestBytes = 16 << 10
	// The conventional status, for the log only, of a request whose client disconnected.
	statusClientClosedRequest = 499
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:       http.StatusBadRequest,
	api.ErrorCodeInvalidCode:          http.StatusBadRequest,
	api.ErrorCodeUnauthorized:         http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:   http.StatusUnauthorized,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeEmailTaken:           http.StatusConflict,
	api.ErrorCodeInviteNotPending:     http.StatusConflict,
	api.ErrorCodeBlobConflict:         http.StatusConflict,
	api.ErrorCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeQuotaExceeded:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	api.ErrorCodeRenderFailed:         http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeInternalError:        http.StatusInternalServerError,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

// decodeRequest validates the body against the schema of T. If it returns false, it has responded.
func decodeRequest[T any](c *gin.Context) (request T, ok bool) {
	body, ok := readBody(c, maxRequestBytes)
	if !ok {
		return request, false
	}
	request, err := api.Decode[T](body)
	if err != nil {
		respondWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", err))
	}
	return request, err == nil
}

// readBody reads at most maxBytes. If it returns false, it has responded.
func readBody(c *gin.Context, maxBytes int64) (body []byte, ok bool) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		respondWithError(c, apierror.New(api.ErrorCodePayloadTooLarge, "the body exceeds %d bytes", maxBytes))
	} else if err != nil {
		respondWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "the body ended early"))
	}
	return body, err == nil
}

func respondWithJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.JSON(status, body)
}

func respondWithNoContent(c *gin.Context, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondWithError writes an RFC 9457 problem document and stops the handler chain.
func respondWithError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
	publicError := toPublicError(err)
	status := statusByErrorCode[publicError.Code]
	switch {
	case status >= http.StatusInternalServerError && errors.Is(c.Request.Context().Err(), context.Canceled):
		status = statusClientClosedRequest
	case publicError.Code == api.ErrorCodeInvalidCredentials && getIdentity(c) != (auth.Identity{}):
		// The session is valid, and a 401 would make the app sign out.
		status = http.StatusForbidden
	case status == http.StatusUnauthorized:
		c.Header("WWW-Authenticate", "Bearer")
	}
	if publicError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(publicError.RetryAfter.Seconds()))))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, api.Problem{
		Title:     http.StatusText(status),
		Status:    status,
		ErrorCode: publicError.Code,
		Detail:    publicError.Detail,
		RequestID: new(c.Writer.Header().Get(requestIDHeader)),
	})
}

func toPublicError(err error) *apierror.Error {
	if publicError, ok := errors.AsType[*apierror.Error](err); ok {
		return publicError
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return apierror.New(api.ErrorCodeUnavailable, "a backing service did not answer")
	}
	return apierror.New(api.ErrorCodeInternalError, "the request failed; the log has the cause under this requestId")
}
