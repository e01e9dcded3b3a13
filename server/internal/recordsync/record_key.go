package recordsync

import (
	"bytes"
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"rastrum/server/api"
)

// entityOrder lists parents before their children.
var entityOrder = []api.Entity{
	api.EntityWorkspace,
	api.EntityMembership,
	api.EntityFolder,
	api.EntityScore,
	api.EntityShareLink,
	api.EntitySetlist,
	api.EntityRehearsal,
	api.EntityPracticeState,
	api.EntityAnnotation,
}

type recordKey struct {
	entity api.Entity
	id     uuid.UUID
}

func (k recordKey) String() string {
	return fmt.Sprintf("%s id=%s", k.entity, k.id)
}

// compareKeys orders parents before their children.
func compareKeys(a, b recordKey) int {
	if a.entity == b.entity {
		return bytes.Compare(a.id[:], b.id[:])
	}
	return cmp.Compare(slices.Index(entityOrder, a.entity), slices.Index(entityOrder, b.entity))
}

func groupIDsByEntity(keys set[recordKey]) map[api.Entity][]uuid.UUID {
	idsByEntity := map[api.Entity][]uuid.UUID{}
	for key := range keys {
		idsByEntity[key.entity] = append(idsByEntity[key.entity], key.id)
	}
	return idsByEntity
}

// splitKeys returns the distinct entities and the ids of keys, as the access queries take them.
func splitKeys(keys set[recordKey]) (entities []string, ids []uuid.UUID) {
	for entity, entityIDs := range groupIDsByEntity(keys) {
		entities = append(entities, string(entity))
		ids = append(ids, entityIDs...)
	}
	return entities, ids
}
