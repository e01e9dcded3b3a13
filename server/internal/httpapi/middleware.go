package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"rastrum/server/internal/auth"
)

const (
	requestIDHeader = "X-Request-Id"
	identityKey     = "identity"

	defaultTimeout = 15 * time.Second
	syncTimeout    = 2 * time.Minute
	// Long enough for 200 MB at 0.25 Mbit/s.
	transferTimeout = 2 * time.Hour
	// The connection outlasts the handler by this much, so that a timeout can still be reported.
	errorResponseTimeout = 5 * time.Second

	// One IPv6 subscriber controls a whole /64.
	ipv6SubscriberPrefixBits = 64
)

// logRequest logs the route pattern, never the URL, headers or body, which can hold secrets.
func logRequest(c *gin.Context) {
	startedAt, requestID := time.Now(), uuid.NewString()
	c.Header(requestIDHeader, requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
	}
	if identity := getIdentity(c); identity.UserID != uuid.Nil {
		attributes = append(attributes, slog.Any("user_id", identity.UserID))
	}
	if lastError := c.Errors.Last(); lastError != nil {
		attributes = append(attributes, slog.String("error", lastError.Error()))
	}
	if c.Writer.Status() >= http.StatusInternalServerError {
		level = slog.LevelError
	} else if c.FullPath() == "/healthz" {
		level = slog.LevelDebug
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func recoverFromPanic(c *gin.Context, value any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

// setSecurityHeaders keeps shared caches from storing a response, and browsers from running an uploaded XML file.
func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", "default-src 'none'; sandbox")
	c.Header("X-Content-Type-Options", "nosniff")
}

// setTimeouts sets deadlines per route, since a server-wide one would cut off a large transfer.
func setTimeouts(c *gin.Context) {
	timeout := defaultTimeout
	switch route := c.FullPath(); {
	case strings.HasPrefix(route, "/blobs/"):
		timeout = transferTimeout
	case strings.HasPrefix(route, "/sync/"), c.Request.Method == http.MethodDelete:
		timeout = syncTimeout
	}
	deadline, controller := time.Now().Add(timeout), http.NewResponseController(c.Writer)
	err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(errorResponseTimeout)))
	if err != nil {
		respondWithError(c, fmt.Errorf("set connection deadlines: %w", err))
		return
	}
	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// limitAuthRequests exempts logout, so that a token can always be revoked.
func (h *Handlers) limitAuthRequests(c *gin.Context) {
	if !strings.HasPrefix(c.FullPath(), "/auth/") || c.FullPath() == "/auth/logout" {
		return
	}
	if err := h.Limits.AuthPerIP.Consume(c.Request.Context(), h.Database.Queries, getClientAddress(c)); err != nil {
		respondWithError(c, err)
	}
}

func (h *Handlers) requireSession(publicRoutes map[string]bool) gin.HandlerFunc {
	return func(c *gin.Context) {
		if publicRoutes[c.Request.Method+" "+c.FullPath()] {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			token = ""
		}
		identity, err := h.Accounts.Authenticate(c.Request.Context(), token)
		if err != nil {
			respondWithError(c, err)
			return
		}
		c.Set(identityKey, identity)
	}
}

// getIdentity returns the zero value on a public route.
func getIdentity(c *gin.Context) auth.Identity {
	value, _ := c.Get(identityKey)
	identity, _ := value.(auth.Identity)
	return identity
}

// getClientAddress returns the subject of per-IP rate limits.
func getClientAddress(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
