package blobs

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
)

const (
	pitchedContentType = "audio/mp4"
	maxSemitones       = 12
	// A worker renews its lease while it renders, so another takes over soon after a crash.
	renderLease          = 30 * time.Second
	leaseRenewalInterval = renderLease / 3
	failedRenderDelay    = time.Minute
)

// ErrRenderPending reports that a pitched copy is queued or being rendered.
var ErrRenderPending = errors.New("pitched copy is not rendered yet")

// requestPitchedCopy returns the object key of a rendered copy, or has it rendered.
func (s *Service) requestPitchedCopy(ctx context.Context, original query.Blob, semitones int) (uuid.UUID, error) {
	if original.Kind != query.BlobKindAudio || semitones < -maxSemitones || semitones > maxSemitones {
		return uuid.Nil, apierror.New(api.ErrorCodeInvalidRequest, "semitones needs a recording and a value within ±%d", maxSemitones)
	}
	params := query.GetPitchedCopyParams{BlobKey: original.Key, Semitones: semitones}
	row, err := s.Database.GetPitchedCopy(ctx, params)
	switch {
	case err != nil && !errors.Is(err, pgx.ErrNoRows):
		return uuid.Nil, fmt.Errorf("get pitched copy of blob key=%s: %w", original.Key, err)
	case row.State == query.RenderStateReady:
		return *row.ObjectKey, nil
	case row.State == query.RenderStatePending:
		return uuid.Nil, ErrRenderPending
	case row.State == query.RenderStateFailed && row.NextAttemptAt.After(time.Now()):
		renderError := apierror.New(api.ErrorCodeRenderFailed, "blob key=%s could not be rendered", original.Key)
		renderError.RetryAfter = time.Until(row.NextAttemptAt)
		return uuid.Nil, renderError
	}
	if err := s.Database.RequestPitchedCopy(ctx, query.RequestPitchedCopyParams(params)); err != nil {
		return uuid.Nil, fmt.Errorf("request pitched copy of blob key=%s: %w", original.Key, err)
	}
	s.WakeJobs()
	return uuid.Nil, ErrRenderPending
}

// Renderer produces the pitched copies that were requested.
type Renderer struct {
	Blobs      *Service
	FFmpegPath string
	Timeout    time.Duration
}

// Render produces one pitched copy if it is still pending and no other worker holds it.
func (r *Renderer) Render(ctx context.Context, copyID uuid.UUID) error {
	database := r.Blobs.Database
	row, err := database.ClaimPitchedCopy(ctx, query.ClaimPitchedCopyParams{ID: copyID, Lease: renderLease})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim pitched copy: %w", err)
	}
	renderContext, cancel := context.WithTimeout(ctx, r.Timeout)
	defer cancel()
	go r.renewLeaseUntilDone(renderContext, copyID)

	err = r.renderAndStore(renderContext, row)
	// After a shutdown the row stays pending, and is claimed again when its lease ends.
	if err == nil || ctx.Err() != nil {
		return err
	}
	return errors.Join(err, database.FailPitchedCopy(ctx, query.FailPitchedCopyParams{ID: copyID, RetryDelay: failedRenderDelay}))
}

func (r *Renderer) renewLeaseUntilDone(ctx context.Context, copyID uuid.UUID) {
	ticker := time.NewTicker(leaseRenewalInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			err := r.Blobs.Database.RenewPitchedCopyLease(ctx, query.RenewPitchedCopyLeaseParams{ID: copyID, Lease: renderLease})
			if err != nil && ctx.Err() == nil {
				slog.WarnContext(ctx, "renew render lease", "id", copyID, "error", err)
			}
		case <-ctx.Done():
			return
		}
	}
}

func (r *Renderer) renderAndStore(ctx context.Context, row query.PitchedCopy) error {
	directory, err := os.MkdirTemp("", "rastrum-render-")
	if err != nil {
		return fmt.Errorf("create render directory: %w", err)
	}
	defer os.RemoveAll(directory)
	inputPath, outputPath := filepath.Join(directory, "input"), filepath.Join(directory, "output.m4a")
	if err := r.downloadOriginal(ctx, row.BlobKey, inputPath); err != nil {
		return err
	}
	if err := shiftPitch(ctx, r.FFmpegPath, inputPath, outputPath, row.Semitones); err != nil {
		return err
	}
	output, err := os.Open(outputPath)
	if err != nil {
		return fmt.Errorf("open rendered file: %w", err)
	}
	defer output.Close()
	return r.Blobs.storeObject(ctx, pitchedContentType, output, func(queries *query.Queries, objectKey uuid.UUID) (bool, error) {
		rowCount, err := queries.CompletePitchedCopy(ctx, query.CompletePitchedCopyParams{ID: row.ID, ObjectKey: objectKey})
		return rowCount == 1, err
	})
}

// downloadOriginal makes a local copy, because ffmpeg must seek in M4A files and may open no protocol but files.
func (r *Renderer) downloadOriginal(ctx context.Context, key uuid.UUID, path string) error {
	original, err := r.Blobs.Database.GetBlob(ctx, key)
	if err != nil {
		return fmt.Errorf("get blob key=%s: %w", key, err)
	}
	reader, err := r.Blobs.Bucket.open(ctx, original.ObjectKey)
	if err != nil {
		return err
	}
	defer reader.Close()
	file, err := os.Create(path)
	if err != nil {
		return fmt.Errorf("create render input: %w", err)
	}
	_, err = io.Copy(file, reader)
	return errors.Join(err, file.Close())
}
