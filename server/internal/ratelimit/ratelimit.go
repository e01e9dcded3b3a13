// Package ratelimit counts events in fixed windows. The counters are in PostgreSQL, so they hold across instances and
// while Redis is down.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/config"
	"rastrum/server/internal/database/query"
)

const (
	authWindow = 15 * time.Minute
	// The limit across all IPs is higher than the one per IP, so that one client cannot lock a user out.
	distributedFailureFactor = 10
	// A code has only six digits, so guesses are limited per day too.
	dailyCodeFailureFactor = 2
)

// Limit allows MaxCount events per subject in each Window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limits holds every limit of the server.
type Limits struct {
	AuthPerIP               Limit
	FailuresPerAccountAndIP Limit
	FailuresPerAccount      Limit
	CodeFailuresPerAccount  Limit
	MailsPerAddress         Limit
	InvitesPerUser          Limit
}

// NewLimits applies the configured counts.
func NewLimits(counts config.RateLimits) Limits {
	return Limits{
		AuthPerIP:               Limit{"auth_per_ip", counts.AuthPerIP, authWindow},
		FailuresPerAccountAndIP: Limit{"failures_per_account_and_ip", counts.FailuresPerAccount, authWindow},
		FailuresPerAccount:      Limit{"failures_per_account", counts.FailuresPerAccount * distributedFailureFactor, authWindow},
		CodeFailuresPerAccount:  Limit{"code_failures_per_account", counts.FailuresPerAccount * dailyCodeFailureFactor, 24 * time.Hour},
		MailsPerAddress:         Limit{"mails_per_address", counts.MailsPerAddress, time.Hour},
		InvitesPerUser:          Limit{"invites_per_user", counts.InvitesPerUser, 24 * time.Hour},
	}
}

// Consume counts one event for subject, and returns a rate_limited error if it exceeds the limit.
func (l Limit) Consume(ctx context.Context, queries *query.Queries, subject string) error {
	counter, err := queries.IncrementRateLimitCounter(ctx, query.IncrementRateLimitCounterParams{
		KeyHash: l.hashKey(subject), WindowLength: l.Window,
	})
	if err != nil {
		return fmt.Errorf("increment rate limit name=%s: %w", l.Name, err)
	}
	if counter.EventCount <= l.MaxCount {
		return nil
	}
	limitError := apierror.New(api.ErrorCodeRateLimited, "limit %s allows %d events per %s", l.Name, l.MaxCount, l.Window)
	limitError.RetryAfter = max(time.Until(counter.WindowEndsAt), time.Second)
	return limitError
}

// CountFailure runs attempt unless subject has reached the limit. It counts the attempt before it runs and takes it back
// on success, so parallel guesses cannot pass the limit.
func (l Limit) CountFailure(ctx context.Context, queries *query.Queries, subject string, attempt func() error) error {
	if err := l.Consume(ctx, queries, subject); err != nil {
		return err
	}
	if err := attempt(); err != nil {
		return err
	}
	if err := queries.DecrementRateLimitCounter(ctx, l.hashKey(subject)); err != nil {
		return fmt.Errorf("decrement rate limit name=%s: %w", l.Name, err)
	}
	return nil
}

// hashKey keeps email and IP addresses out of the table.
func (l Limit) hashKey(subject string) []byte {
	hash := sha256.Sum256([]byte(l.Name + "\x00" + subject))
	return hash[:]
}
