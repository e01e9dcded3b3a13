package recordsync

import (
	"context"
	"encoding/json"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

const (
	maxPayloadBytes = 256 << 10
	maxTextLength   = 500
	maxPointCount   = 2000
)

func newAnnotationTable(queries *query.Queries) *table[query.Annotation] {
	return newTable(table[query.Annotation]{
		entity:     api.EntityAnnotation,
		getID:      func(row query.Annotation) uuid.UUID { return row.ID },
		toRecord:   toAnnotationRecord,
		selectRows: queries.ListAnnotations,
		upsertRows: adaptUpsert(queries.UpsertAnnotation, func(row query.Annotation) query.UpsertAnnotationParams {
			return query.UpsertAnnotationParams(row)
		}),
		deleteByID: queries.DeleteAnnotations,
	})
}

func toAnnotationRecord(row query.Annotation) any {
	visibility := api.AnnotationVisibilityPrivate
	if row.WorkspaceID != nil {
		visibility = api.AnnotationVisibilityShared
	}
	return api.Annotation{
		ID:          row.ID,
		ScoreID:     row.ScoreID,
		AuthorID:    row.AuthorID,
		Visibility:  visibility,
		WorkspaceID: toNullable(row.WorkspaceID),
		Type:        row.Type,
		Anchor:      row.Anchor,
		Payload:     row.Payload,
		Color:       row.Color,
		UpdatedAt:   timestamp.From(row.UpdatedAt),
		Deleted:     row.DeletedAt != nil,
	}
}

func validateAnnotation(body api.Annotation) error {
	if body.Visibility == api.AnnotationVisibilityShared && body.WorkspaceID.IsNull() {
		return fmt.Errorf("visibility=%s requires a workspaceId", body.Visibility)
	}
	if len(body.Payload) > maxPayloadBytes {
		return fmt.Errorf("payload has %d bytes, expected at most %d", len(body.Payload), maxPayloadBytes)
	}
	// A payload this short can exceed neither limit, which spares most annotations another parse.
	if len(body.Payload) <= min(maxTextLength, maxPointCount) {
		return nil
	}
	var payload map[string]any
	if err := json.Unmarshal(body.Payload, &payload); err != nil {
		return fmt.Errorf("decode payload: %w", err)
	}
	if text, _ := payload["text"].(string); utf8.RuneCountInString(text) > maxTextLength {
		return fmt.Errorf("payload.text has more than %d characters", maxTextLength)
	}
	if pointCount := countPoints(payload); pointCount > maxPointCount {
		return fmt.Errorf("payload has %d points, expected at most %d", pointCount, maxPointCount)
	}
	return nil
}

func countPoints(payload map[string]any) int {
	points, _ := payload["points"].([]any)
	segments, _ := payload["segments"].([]any)
	pointCount := len(points)
	for _, segment := range segments {
		fields, _ := segment.(map[string]any)
		pointCount += countPoints(fields)
	}
	return pointCount
}

// getAnnotationWorkspaceID returns nil for a private annotation, whatever its workspaceId.
func getAnnotationWorkspaceID(body api.Annotation) *uuid.UUID {
	if body.Visibility == api.AnnotationVisibilityPrivate {
		return nil
	}
	return toPointer(body.WorkspaceID)
}

func (tx *Transaction) applyAnnotation(ctx context.Context, op operation, body api.Annotation) error {
	row, exists, err := tx.annotations.get(ctx, body.ID)
	if err != nil {
		return err
	}
	if exists && row.ScoreID != body.ScoreID {
		return reject(api.OpErrorCodeForbidden, "scoreId of %s cannot change", op.key)
	}
	workspaceID := getAnnotationWorkspaceID(body)
	stored, requested := placement{row.AuthorID, row.WorkspaceID}, placement{body.AuthorID, workspaceID}
	if err := tx.checkPlacement(ctx, op.key, exists, stored, requested); err != nil {
		return err
	}
	if workspaceID != nil {
		err = tx.checkScoreIsShared(ctx, workspaceScore{*workspaceID, body.ScoreID})
	} else if !exists {
		_, err = tx.getKnownScore(ctx, body.ScoreID)
	}
	if err != nil {
		return err
	}
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt) {
		return errSuperseded
	}
	row.ID, row.ScoreID, row.AuthorID, row.WorkspaceID = body.ID, body.ScoreID, body.AuthorID, workspaceID
	row.Type, row.Anchor, row.Payload, row.Color = body.Type, body.Anchor, body.Payload, body.Color
	tx.annotations.put(row)
	return nil
}

func (tx *Transaction) checkScoreIsShared(ctx context.Context, share workspaceScore) error {
	score, err := getParent(ctx, tx, tx.scores, share.scoreID)
	if err != nil {
		return err
	}
	link, exists, err := tx.findShareLink(ctx, share)
	if err != nil || exists && link.DeletedAt == nil {
		return err
	}
	code := api.OpErrorCodeForbidden
	if !exists && score.OwnerID == tx.User.ID {
		code = api.OpErrorCodeMissingDependency
	}
	return reject(code, "score id=%s is not shared to workspace id=%s", share.scoreID, share.workspaceID)
}
