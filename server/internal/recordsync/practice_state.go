package recordsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

func newPracticeStateTable(queries *query.Queries) *table[query.PracticeState] {
	return newTable(table[query.PracticeState]{
		entity:     api.EntityPracticeState,
		getID:      func(row query.PracticeState) uuid.UUID { return row.ID },
		toRecord:   toPracticeStateRecord,
		selectRows: queries.ListPracticeStates,
		upsertRows: adaptUpsert(queries.UpsertPracticeState, func(row query.PracticeState) query.UpsertPracticeStateParams {
			return query.UpsertPracticeStateParams(row)
		}),
		deleteByID: queries.DeletePracticeStates,
	})
}

func toPracticeStateRecord(row query.PracticeState) any {
	return api.PracticeState{
		ID:                   row.ID,
		ScoreID:              row.ScoreID,
		UserID:               row.UserID,
		TempoPct:             row.TempoPct,
		TransposeSemitones:   row.TransposeSemitones,
		TransposeAudio:       row.TransposeAudio,
		LoopStart:            toNullable(row.LoopStart),
		LoopEnd:              toNullable(row.LoopEnd),
		LearnedSecPerMeasure: row.LearnedSecPerMeasure,
		ScoreVersion:         row.ScoreVersion,
		UpdatedAt:            timestamp.From(row.UpdatedAt),
		Deleted:              row.DeletedAt != nil,
	}
}

func validatePracticeState(body api.PracticeState) error {
	if body.ID != uuid.NewSHA1(body.UserID, []byte(body.ScoreID.String())) {
		return fmt.Errorf("id=%s is not the UUIDv5 of userId and scoreId", body.ID)
	}
	if start, end := toPointer(body.LoopStart), toPointer(body.LoopEnd); start != nil && end != nil && *start > *end {
		return fmt.Errorf("loopStart=%d is after loopEnd=%d", *start, *end)
	}
	return nil
}

// applyPracticeState need not compare userId and scoreId with the stored row, since the id is derived from them.
func (tx *Transaction) applyPracticeState(ctx context.Context, op operation, body api.PracticeState) error {
	if body.UserID != tx.User.ID {
		return reject(api.OpErrorCodeForbidden, "only its user writes %s", op.key)
	}
	row, _, err := tx.practiceStates.get(ctx, body.ID)
	if err != nil {
		return err
	}
	score, err := tx.getKnownScore(ctx, body.ScoreID)
	if err != nil {
		return err
	}
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt) {
		return errSuperseded
	}
	row.ID, row.ScoreID, row.UserID = body.ID, body.ScoreID, body.UserID
	row.TempoPct, row.TransposeSemitones, row.TransposeAudio = body.TempoPct, body.TransposeSemitones, body.TransposeAudio
	row.LoopStart, row.LoopEnd = toPointer(body.LoopStart), toPointer(body.LoopEnd)
	row.LearnedSecPerMeasure = body.LearnedSecPerMeasure
	row.ScoreVersion = pointerOr(body.ScoreVersion, row.ScoreVersion)

	// The measure count of an earlier edition is not stored.
	isCurrentEdition := valueOr(row.ScoreVersion, score.Version) == score.Version
	if lastMeasure := max(valueOr(row.LoopStart, 0), valueOr(row.LoopEnd, 0)); isCurrentEdition && lastMeasure > score.MeasureCount {
		return reject(api.OpErrorCodeInvalidRecord, "loop measure=%d exceeds measureCount=%d", lastMeasure, score.MeasureCount)
	}
	tx.practiceStates.put(row)
	return nil
}
