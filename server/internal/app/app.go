// Package app assembles the server from its parts and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"rastrum/server/internal/auth"
	"rastrum/server/internal/blobs"
	"rastrum/server/internal/config"
	"rastrum/server/internal/database"
	"rastrum/server/internal/httpapi"
	"rastrum/server/internal/jobs"
	"rastrum/server/internal/mail"
	"rastrum/server/internal/ratelimit"
	"rastrum/server/internal/realtime"
	"rastrum/server/internal/recordsync"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 32 << 10
)

// backends holds the connections to everything that stores state.
type backends struct {
	database *database.Database
	redis    *redis.Client
	bucket   *blobs.Bucket
	smtp     *mail.SMTPSender
	// namespace prefixes the deployment's Redis keys and channels.
	namespace string
}

// Run migrates the database, then serves HTTP on listener and processes jobs until ctx ends.
func Run(ctx context.Context, settings config.Config, listener net.Listener) error {
	smtp, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	bucket, err := blobs.OpenBucket(ctx, settings.BlobURL)
	if err != nil {
		return err
	}
	defer bucket.Close()
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	namespace, err := db.GetDeploymentNamespace(ctx)
	if err != nil {
		return fmt.Errorf("get deployment namespace: %w", err)
	}
	return serve(ctx, settings, listener, backends{db, redisClient, bucket, smtp, "rastrum:" + namespace})
}

// newRedisClient does not connect, so the server starts while Redis is down.
func newRedisClient(redisURL string) (*redis.Client, error) {
	// The parser's error is not reported, because it would quote the password.
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis[s]://[user:password@]host[:port][/database]")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

func serve(ctx context.Context, settings config.Config, listener net.Listener, backends backends) error {
	hub := realtime.NewHub(backends.database, realtime.NewRelay(backends.redis, backends.namespace), settings.HeartbeatInterval)
	runner := jobs.NewRunner(backends.redis, backends.namespace)
	handlers := newHandlers(settings, backends, hub, runner)
	router, err := httpapi.NewRouter(handlers, settings.CORSOrigins, settings.TrustedProxies)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, router) })
	group.Go(func() error { return runner.Run(ctx, newQueues(settings, handlers, backends.smtp)) })
	group.Go(func() error {
		hub.Run(ctx)
		return nil
	})
	return group.Wait()
}

func newHandlers(settings config.Config, backends backends, hub *realtime.Hub, runner *jobs.Runner) *httpapi.Handlers {
	db, limits := backends.database, ratelimit.NewLimits(settings.RateLimits)
	records := &recordsync.Service{
		Database: db, Limits: limits, RecordQuotaBytes: settings.RecordQuotaBytes, Publish: hub.Publish, WakeJobs: runner.Wake,
	}
	return &httpapi.Handlers{
		Database: db,
		Limits:   limits,
		Hub:      hub,
		Records:  records,
		Blobs:    &blobs.Service{Database: db, Bucket: backends.bucket, QuotaBytes: settings.StorageQuotaBytes, WakeJobs: runner.Wake},
		Accounts: &auth.Service{
			Database:        db,
			Records:         records,
			Limits:          limits,
			Secret:          []byte(settings.JWTSecret),
			BcryptCost:      settings.BcryptCost,
			SessionLifetime: settings.SessionLifetime,
			Publish:         hub.Publish,
			WakeJobs:        runner.Wake,
		},
	}
}

// serveHTTP lets running requests finish when ctx ends, and cuts off those that outlast shutdownTimeout.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	slog.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		slog.WarnContext(ctx, "closing requests that outlasted the shutdown timeout")
		return server.Close()
	}
	return nil
}
