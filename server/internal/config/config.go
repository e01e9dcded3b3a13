// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minJWTSecretBytes = 32

// Config holds every setting. docs/deployment.md describes each one.
type Config struct {
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	BlobURL     string `env:"BLOB_URL,notEmpty"`
	SMTPURL     string `env:"SMTP_URL,notEmpty"`
	MailFrom    string `env:"MAIL_FROM,notEmpty"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`

	CORSOrigins       []string      `env:"CORS_ORIGINS"`
	TrustedProxies    []string      `env:"TRUSTED_PROXIES"`
	LogLevel          slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	BcryptCost        int           `env:"BCRYPT_COST" envDefault:"10"`
	SessionLifetime   time.Duration `env:"SESSION_LIFETIME" envDefault:"2160h"`
	HeartbeatInterval time.Duration `env:"HEARTBEAT_INTERVAL" envDefault:"15s"`
	StorageQuotaBytes int64         `env:"STORAGE_QUOTA_BYTES" envDefault:"5000000000"`
	RecordQuotaBytes  int64         `env:"RECORD_QUOTA_BYTES" envDefault:"500000000"`
	FFmpegPath        string        `env:"FFMPEG_PATH" envDefault:"ffmpeg"`
	RenderConcurrency int           `env:"RENDER_CONCURRENCY" envDefault:"2"`
	RenderTimeout     time.Duration `env:"RENDER_TIMEOUT" envDefault:"20m"`
	RateLimits        RateLimits    `envPrefix:"RATE_LIMIT_"`
}

// RateLimits holds the number of events that each limit allows per window.
type RateLimits struct {
	AuthPerIP          int `env:"AUTH_PER_IP" envDefault:"1000"`
	FailuresPerAccount int `env:"FAILURES_PER_ACCOUNT" envDefault:"10"`
	MailsPerAddress    int `env:"MAILS_PER_ADDRESS" envDefault:"5"`
	InvitesPerUser     int `env:"INVITES_PER_USER" envDefault:"1000"`
}

// Parse reads and validates the settings in environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	return config, config.validate()
}

func (c Config) validate() error {
	switch {
	case len(c.JWTSecret) < minJWTSecretBytes:
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minJWTSecretBytes)
	case c.BcryptCost < bcrypt.MinCost || c.BcryptCost > bcrypt.MaxCost:
		return fmt.Errorf("BCRYPT_COST=%d is outside %d..%d", c.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost)
	case c.SessionLifetime <= 0 || c.HeartbeatInterval <= 0 || c.RenderTimeout <= 0 || c.RenderConcurrency <= 0:
		return errors.New("SESSION_LIFETIME, HEARTBEAT_INTERVAL, RENDER_TIMEOUT and RENDER_CONCURRENCY must be positive")
	case c.StorageQuotaBytes <= 0 || c.RecordQuotaBytes <= 0:
		return errors.New("STORAGE_QUOTA_BYTES and RECORD_QUOTA_BYTES must be positive")
	}
	return nil
}
