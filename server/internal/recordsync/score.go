package recordsync

import (
	"context"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/timestamp"
)

func newScoreTable(queries *query.Queries) *table[query.Score] {
	return newTable(table[query.Score]{
		entity:     api.EntityScore,
		getID:      func(row query.Score) uuid.UUID { return row.ID },
		toRecord:   toScoreRecord,
		selectRows: queries.ListScores,
		upsertRows: adaptUpsert(queries.UpsertScore, func(row query.Score) query.UpsertScoreParams {
			return query.UpsertScoreParams(row)
		}),
		deleteByID: queries.DeleteScores,
	})
}

func toScoreRecord(row query.Score) any {
	return api.Score{
		ID:                    row.ID,
		OwnerID:               row.OwnerID,
		FolderID:              toNullable(row.FolderID),
		Title:                 row.Title,
		Composer:              row.Composer,
		Tags:                  row.Tags,
		Version:               row.Version,
		XMLBlobKey:            row.XMLBlobKey,
		XMLHash:               row.XMLHash,
		XMLFileName:           row.XMLFileName,
		Parts:                 row.Parts,
		MeasureCount:          row.MeasureCount,
		WrittenTempoBpm:       row.WrittenTempoBpm,
		LyricsText:            row.LyricsText,
		DurationMs:            row.DurationMs,
		MeasureMappings:       toOptionalSlice(row.MeasureMappings),
		AudioVersion:          &row.AudioVersion,
		AudioBlobKey:          toNullable(row.AudioBlobKey),
		AudioFileName:         toNullable(row.AudioFileName),
		AudioOffsetMs:         row.AudioOffsetMs,
		MeasureTimesMs:        toNullable(toOptionalSlice(row.MeasureTimesMs)),
		RecordingMeasureOrder: toNullable(toOptionalSlice(row.RecordingMeasureOrder)),
		UpdatedAt:             timestamp.From(row.UpdatedAt),
		Deleted:               row.DeletedAt != nil,
	}
}

// applyScore merges three groups of fields separately, so that a rename from a device that has not seen a replaced
// file or an attached recording undoes neither, whichever of the two edits is later.
func (tx *Transaction) applyScore(ctx context.Context, op operation, body api.Score) error {
	stored, exists, err := tx.scores.get(ctx, body.ID)
	if err != nil {
		return err
	}
	if body.OwnerID != tx.User.ID || exists && stored.OwnerID != tx.User.ID {
		return reject(api.OpErrorCodeForbidden, "only its owner writes %s", op.key)
	}
	row := stored
	row.ID, row.OwnerID = body.ID, body.OwnerID
	isLatest := op.advanceRevision(&row.UpdatedAt, &row.LastOpID, &row.DeletedAt)
	hasNewerFile := body.Version > stored.Version
	audioVersion := valueOr(body.AudioVersion, stored.AudioVersion)
	hasNewerRecording := audioVersion > stored.AudioVersion || audioVersion == stored.AudioVersion && isLatest
	if !isLatest && !hasNewerFile && !hasNewerRecording {
		return errSuperseded
	}
	if isLatest {
		row.FolderID, row.Title, row.Composer, row.Tags = toPointer(body.FolderID), body.Title, body.Composer, body.Tags
	}
	if hasNewerFile {
		copyFileFields(&row, body)
	}
	if hasNewerRecording {
		copyRecordingFields(&row, body)
	}
	if err := tx.checkScoreReferences(ctx, stored, row); err != nil {
		return err
	}
	if exists && (stored.DeletedAt == nil) != (row.DeletedAt == nil) {
		tx.scope.scoreIDs.add(row.ID)
	}
	tx.scores.put(row)
	return nil
}

func copyFileFields(row *query.Score, body api.Score) {
	row.Version = body.Version
	row.XMLBlobKey = body.XMLBlobKey
	row.XMLHash = body.XMLHash
	row.XMLFileName = pointerOr(body.XMLFileName, row.XMLFileName)
	row.Parts = body.Parts
	row.MeasureCount = body.MeasureCount
	row.WrittenTempoBpm = body.WrittenTempoBpm
	row.LyricsText = body.LyricsText
	row.DurationMs = pointerOr(body.DurationMs, row.DurationMs)
	row.MeasureMappings = valueOr(body.MeasureMappings, row.MeasureMappings)
}

func copyRecordingFields(row *query.Score, body api.Score) {
	row.AudioVersion = valueOr(body.AudioVersion, row.AudioVersion)
	row.AudioBlobKey = toPointer(body.AudioBlobKey)
	row.AudioOffsetMs = body.AudioOffsetMs
	row.MeasureTimesMs = valueOr(toPointer(body.MeasureTimesMs), nil)
	if body.AudioFileName.IsSpecified() {
		row.AudioFileName = toPointer(body.AudioFileName)
	}
	if body.RecordingMeasureOrder.IsSpecified() {
		row.RecordingMeasureOrder = valueOr(toPointer(body.RecordingMeasureOrder), nil)
	}
}

// checkScoreReferences checks the folder and blobs that row refers to and stored does not.
func (tx *Transaction) checkScoreReferences(ctx context.Context, stored, row query.Score) error {
	if row.FolderID != nil && !equalPointers(row.FolderID, stored.FolderID) {
		if err := tx.checkOwnsFolder(ctx, *row.FolderID); err != nil {
			return err
		}
	}
	if row.Version != stored.Version {
		blob, err := tx.getOwnBlob(ctx, row.XMLBlobKey, query.BlobKindScore)
		if err != nil {
			return err
		}
		if blob.SHA256 != row.XMLHash {
			return reject(api.OpErrorCodeInvalidRecord, "xmlHash is not the SHA-256 of blob key=%s", blob.Key)
		}
	}
	if row.AudioBlobKey != nil && !equalPointers(row.AudioBlobKey, stored.AudioBlobKey) {
		_, err := tx.getOwnBlob(ctx, *row.AudioBlobKey, query.BlobKindAudio)
		return err
	}
	return nil
}

// getOwnBlob treats another user's blob as missing, since referring to it would grant access to it.
func (tx *Transaction) getOwnBlob(ctx context.Context, key uuid.UUID, kind query.BlobKind) (query.Blob, error) {
	if err := tx.preloadBlobs(ctx, key); err != nil {
		return query.Blob{}, err
	}
	blob := tx.blobs[key]
	if blob == nil || blob.OwnerID != tx.User.ID {
		return query.Blob{}, reject(api.OpErrorCodeBlobMissing, "the user has not uploaded blob key=%s", key)
	}
	if blob.Kind != kind {
		return query.Blob{}, reject(api.OpErrorCodeInvalidRecord, "blob key=%s has kind=%s, expected %s", key, blob.Kind, kind)
	}
	return *blob, nil
}
