package app

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"rastrum/server/internal/blobs"
	"rastrum/server/internal/config"
	"rastrum/server/internal/httpapi"
	"rastrum/server/internal/jobs"
	"rastrum/server/internal/mail"
	"rastrum/server/internal/recordsync"
)

const (
	mailConcurrency           = 4
	objectDeletionConcurrency = 2
	objectDeletionTimeout     = time.Minute
	purgeInterval             = time.Hour
	// A render task outlasts the render's own timeout, so that the failure can be recorded.
	renderTaskMargin = time.Minute
)

func newQueues(settings config.Config, services *httpapi.Handlers, smtp *mail.SMTPSender) []jobs.Queue {
	db := services.Database
	outbox := &mail.Outbox{Database: db, Accounts: services.Accounts, Sender: smtp}
	renderer := &blobs.Renderer{Blobs: services.Blobs, FFmpegPath: settings.FFmpegPath, Timeout: settings.RenderTimeout}
	return []jobs.Queue{
		{
			Name: "mail", Concurrency: mailConcurrency, Timeout: mail.SendTimeout,
			ListDue: db.ListDueMailIDs, Process: outbox.Send,
		},
		{
			Name: "render", Concurrency: settings.RenderConcurrency, Timeout: settings.RenderTimeout + renderTaskMargin,
			ListDue: db.ListDuePitchedCopyIDs, Process: renderer.Render,
		},
		{
			Name: "object-deletion", Concurrency: objectDeletionConcurrency, Timeout: objectDeletionTimeout,
			ListDue: db.ListDueOrphanedObjects, Process: services.Blobs.DeleteOrphanedObject,
		},
		{
			Name: "purge", Concurrency: 1, Timeout: purgeInterval,
			ListDue: db.ListDuePurgeIDs, Process: func(ctx context.Context, _ uuid.UUID) error { return purge(ctx, services) },
		},
	}
}

// purge removes everything that has expired. One instance claims each run.
func purge(ctx context.Context, services *httpapi.Handlers) error {
	if rowCount, err := services.Database.ClaimPurge(ctx, purgeInterval); err != nil || rowCount == 0 {
		return err
	}
	return errors.Join(
		services.Records.PurgeExpired(ctx),
		services.Blobs.PurgeUnreferenced(ctx, time.Now().Add(-recordsync.RetentionPeriod)),
		services.Database.DeleteExpiredSessions(ctx),
		services.Database.DeleteExpiredRateLimitCounters(ctx),
	)
}
