package recordsync

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
)

const maxOpIDBytes = 64

// errSuperseded is the outcome of an op that lost to a later write.
var errSuperseded = errors.New("op is superseded")

// rejection is the outcome of an op that is invalid or not allowed. It leaves the rest of the batch unaffected.
type rejection struct {
	code   api.OpErrorCode
	detail string
}

func reject(code api.OpErrorCode, format string, arguments ...any) error {
	return &rejection{code: code, detail: fmt.Sprintf(format, arguments...)}
}

func (r *rejection) Error() string {
	return fmt.Sprintf("%s: %s", r.code, r.detail)
}

// operation is a decoded op.
type operation struct {
	id string
	// key is the zero value if the op names no valid entity and id.
	key recordKey
	// body is the record type of key.entity, such as api.Score.
	body       any
	bodyBytes  int64
	updatedAt  time.Time
	isDeleted  bool
	receivedAt time.Time
	// decodeError is set for an invalid op.
	decodeError error
}

func decodeOperation(data json.RawMessage, receivedAt time.Time) operation {
	var envelope struct {
		ID       string          `json:"id"`
		Entity   api.Entity      `json:"entity"`
		EntityID string          `json:"entityId"`
		Op       api.OpKind      `json:"op"`
		Body     json.RawMessage `json:"body"`
	}
	// A field of the wrong type leaves the others decoded, so the result can still carry the op's id.
	envelopeError := json.Unmarshal(data, &envelope)
	entityID, entityIDError := uuid.Parse(envelope.EntityID)
	op := operation{id: envelope.ID, receivedAt: receivedAt}
	switch {
	case envelopeError != nil:
		op.decodeError = errors.New("op must be an object whose id, entity, entityId and op are strings")
	case op.id == "" || len(op.id) > maxOpIDBytes || strings.ContainsRune(op.id, 0):
		op.decodeError = fmt.Errorf("op id must have 1 to %d bytes and no U+0000", maxOpIDBytes)
	case !envelope.Entity.Valid() || !envelope.Op.Valid():
		op.decodeError = errors.New("entity or op is not a known value")
	case entityIDError != nil:
		op.decodeError = errors.New("entityId is not a UUID")
	default:
		op.key, op.bodyBytes = recordKey{envelope.Entity, entityID}, int64(len(envelope.Body))
		op.decodeError = op.decodeBody(envelope.Body)
		op.isDeleted = op.isDeleted || envelope.Op == api.OpKindDelete
	}
	return op
}

func (op *operation) decodeBody(data []byte) error {
	var err error
	switch op.key.entity {
	case api.EntityFolder:
		op.body, err = api.Decode[api.Folder](data)
	case api.EntityScore:
		op.body, err = api.Decode[api.Score](data)
	case api.EntityAnnotation:
		op.body, err = decodeAndValidate(data, validateAnnotation)
	case api.EntityWorkspace:
		op.body, err = api.Decode[api.Workspace](data)
	case api.EntityMembership:
		op.body, err = api.Decode[api.Membership](data)
	case api.EntityShareLink:
		op.body, err = api.Decode[api.ShareLink](data)
	case api.EntitySetlist:
		op.body, err = api.Decode[api.Setlist](data)
	case api.EntityRehearsal:
		op.body, err = decodeAndValidate(data, validateRehearsal)
	case api.EntityPracticeState:
		op.body, err = decodeAndValidate(data, validatePracticeState)
	}
	if err != nil {
		return err
	}
	id, updatedAt, isDeleted := getCommonFields(op.body)
	if id != op.key.id {
		return fmt.Errorf("body id=%s differs from entityId=%s", id, op.key.id)
	}
	op.updatedAt, op.isDeleted = updatedAt.Time, isDeleted
	return nil
}

func decodeAndValidate[Record any](data []byte, validate func(Record) error) (Record, error) {
	record, err := api.Decode[Record](data)
	if err != nil {
		return record, err
	}
	return record, validate(record)
}

func getCommonFields(record any) (id uuid.UUID, updatedAt api.Timestamp, isDeleted bool) {
	switch record := record.(type) {
	case api.Folder:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.Score:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.Annotation:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.Workspace:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.Membership:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.ShareLink:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.Setlist:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.Rehearsal:
		return record.ID, record.UpdatedAt, record.Deleted
	case api.PracticeState:
		return record.ID, record.UpdatedAt, record.Deleted
	}
	panic(fmt.Sprintf("type %T is not a record", record))
}
