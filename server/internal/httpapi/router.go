// Package httpapi implements api/openapi.yaml on Gin. Handlers decode, call a service and respond.
package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/auth"
	"rastrum/server/internal/blobs"
	"rastrum/server/internal/database"
	"rastrum/server/internal/ratelimit"
	"rastrum/server/internal/realtime"
	"rastrum/server/internal/recordsync"
)

const (
	preflightLifetime  = 2 * time.Hour
	minCompressedBytes = 1024
)

// Handlers implements api.ServerInterface.
type Handlers struct {
	Database *database.Database
	Accounts *auth.Service
	Records  *recordsync.Service
	Blobs    *blobs.Service
	Hub      *realtime.Hub
	Limits   ratelimit.Limits
}

// NewRouter returns the HTTP handler. Forwarding headers count only on connections from trustedProxies.
func NewRouter(handlers *Handlers, corsOrigins, trustedProxies []string) (http.Handler, error) {
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	publicRoutes, err := listPublicRoutes()
	if err != nil {
		return nil, err
	}
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, recoverFromPanic), setSecurityHeaders, setTimeouts)
	if len(corsOrigins) > 0 {
		corsConfig := newCORSConfig(corsOrigins)
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.NoRoute(func(c *gin.Context) {
		respondWithError(c, apierror.New(api.ErrorCodeNotFound, "no route matches the method and path"))
	})
	routes := router.Group("", handlers.limitAuthRequests, handlers.requireSession(publicRoutes), compressSyncResponses())
	api.RegisterHandlersWithOptions(routes, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			respondWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", err))
		},
	})
	return router, nil
}

// listPublicRoutes returns "METHOD path" for each operation that the OpenAPI document exempts from authentication.
func listPublicRoutes() (map[string]bool, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	publicRoutes := map[string]bool{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			publicRoutes[method+" "+path] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return publicRoutes, nil
}

func newCORSConfig(origins []string) cors.Config {
	config := cors.DefaultConfig()
	config.AllowOrigins = origins
	config.AddAllowHeaders("Authorization", "Range")
	config.ExposeHeaders = []string{"Retry-After", "Content-Range", requestIDHeader}
	config.MaxAge = preflightLifetime
	return config
}

// compressSyncResponses leaves blobs alone, since they are served in ranges.
func compressSyncResponses() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithCustomShouldCompressFn(func(c *gin.Context) bool {
		return strings.HasPrefix(c.FullPath(), "/sync/") && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
	}))
}
