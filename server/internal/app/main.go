package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"rastrum/server/internal/config"
)

// Main runs the server as a process, configured by the environment, until SIGINT or SIGTERM. It returns the exit code.
func Main() int {
	var logLevel slog.LevelVar
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: &logLevel})))
	gin.SetMode(gin.ReleaseMode)
	redis.SetLogger(redisLogger{})
	if err := runUntilSignal(&logLevel); err != nil {
		slog.Error("server failed", "error", err)
		return 1
	}
	return 0
}

func runUntilSignal(logLevel *slog.LevelVar) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	defer listener.Close()
	return Run(ctx, settings, listener)
}

// redisLogger lowers go-redis's message for every failed dial to debug level. Its callers log an outage once.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, "go-redis", "detail", fmt.Sprintf(format, arguments...))
}
