package recordsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
)

// store is a transaction's view of the records, including its own unsaved changes.
type store struct {
	Queries *query.Queries

	workspaces     *table[query.Workspace]
	memberships    *table[query.Membership]
	folders        *table[query.Folder]
	scores         *table[query.Score]
	shareLinks     *table[query.ShareLink]
	setlists       *table[query.Setlist]
	rehearsals     *table[query.Rehearsal]
	practiceStates *table[query.PracticeState]
	annotations    *table[query.Annotation]

	// These caches hold nil for a key that is known to be absent.
	tombstones map[recordKey]*query.Tombstone
	blobs      map[uuid.UUID]*query.Blob

	onceReadableKeys set[recordKey]

	membershipIDsByWorkspace map[uuid.UUID][]uuid.UUID
	shareLinkIDsByScore      map[uuid.UUID][]uuid.UUID
}

func newStore(queries *query.Queries) store {
	return store{
		Queries:        queries,
		workspaces:     newWorkspaceTable(queries),
		memberships:    newMembershipTable(queries),
		folders:        newFolderTable(queries),
		scores:         newScoreTable(queries),
		shareLinks:     newShareLinkTable(queries),
		setlists:       newSetlistTable(queries),
		rehearsals:     newRehearsalTable(queries),
		practiceStates: newPracticeStateTable(queries),
		annotations:    newAnnotationTable(queries),

		tombstones:               map[recordKey]*query.Tombstone{},
		blobs:                    map[uuid.UUID]*query.Blob{},
		onceReadableKeys:         set[recordKey]{},
		membershipIDsByWorkspace: map[uuid.UUID][]uuid.UUID{},
		shareLinkIDsByScore:      map[uuid.UUID][]uuid.UUID{},
	}
}

func (s *store) getTable(entity api.Entity) recordTable {
	switch entity {
	case api.EntityWorkspace:
		return s.workspaces
	case api.EntityMembership:
		return s.memberships
	case api.EntityFolder:
		return s.folders
	case api.EntityScore:
		return s.scores
	case api.EntityShareLink:
		return s.shareLinks
	case api.EntitySetlist:
		return s.setlists
	case api.EntityRehearsal:
		return s.rehearsals
	case api.EntityPracticeState:
		return s.practiceStates
	case api.EntityAnnotation:
		return s.annotations
	}
	panic(fmt.Sprintf("no table for entity=%q", entity))
}

// listTables returns parents before their children.
func (s *store) listTables() []recordTable {
	tables := make([]recordTable, len(entityOrder))
	for index, entity := range entityOrder {
		tables[index] = s.getTable(entity)
	}
	return tables
}

func (s *store) preloadRecords(ctx context.Context, keys set[recordKey]) error {
	for entity, ids := range groupIDsByEntity(keys) {
		if err := s.getTable(entity).preload(ctx, ids); err != nil {
			return err
		}
	}
	return nil
}

// preloadTombstones looks up those of keys that have no row.
func (s *store) preloadTombstones(ctx context.Context, keys ...recordKey) error {
	var unknownIDs []uuid.UUID
	for _, key := range keys {
		exists, err := s.getTable(key.entity).contains(ctx, key.id)
		if err != nil {
			return err
		}
		if _, isKnown := s.tombstones[key]; !exists && !isKnown {
			s.tombstones[key] = nil
			unknownIDs = append(unknownIDs, key.id)
		}
	}
	if len(unknownIDs) == 0 {
		return nil
	}
	tombstones, err := s.Queries.ListTombstones(ctx, unknownIDs)
	if err != nil {
		return fmt.Errorf("load tombstones: %w", err)
	}
	for _, tombstone := range tombstones {
		s.tombstones[recordKey{tombstone.Entity, tombstone.EntityID}] = &tombstone
	}
	return nil
}

// getTombstone reports whether a record is purged and has not been created again.
func (s *store) getTombstone(ctx context.Context, key recordKey) (query.Tombstone, bool, error) {
	if exists, err := s.getTable(key.entity).contains(ctx, key.id); err != nil || exists {
		return query.Tombstone{}, false, err
	}
	if err := s.preloadTombstones(ctx, key); err != nil || s.tombstones[key] == nil {
		return query.Tombstone{}, false, err
	}
	return *s.tombstones[key], true, nil
}

func (s *store) deleteTombstones(ctx context.Context, createdKeys []recordKey) error {
	for _, key := range createdKeys {
		if s.tombstones[key] == nil {
			continue
		}
		s.tombstones[key] = nil
		err := s.Queries.DeleteTombstone(ctx, query.DeleteTombstoneParams{EntityID: key.id, Entity: key.entity})
		if err != nil {
			return fmt.Errorf("delete tombstone of %s: %w", key, err)
		}
	}
	return nil
}

func (s *store) preloadBlobs(ctx context.Context, keys ...uuid.UUID) error {
	var unknownKeys []uuid.UUID
	for _, key := range keys {
		if _, isKnown := s.blobs[key]; !isKnown {
			s.blobs[key] = nil
			unknownKeys = append(unknownKeys, key)
		}
	}
	if len(unknownKeys) == 0 {
		return nil
	}
	blobs, err := s.Queries.ListBlobs(ctx, unknownKeys)
	if err != nil {
		return fmt.Errorf("load blobs: %w", err)
	}
	for _, blob := range blobs {
		s.blobs[blob.Key] = &blob
	}
	return nil
}

// listMemberships returns a workspace's memberships in every state. The caller must not modify them.
func (s *store) listMemberships(ctx context.Context, workspaceID uuid.UUID) ([]*query.Membership, error) {
	if _, isLoaded := s.membershipIDsByWorkspace[workspaceID]; !isLoaded {
		rows, err := s.Queries.ListMembershipsByWorkspace(ctx, workspaceID)
		if err != nil {
			return nil, fmt.Errorf("load memberships of workspace id=%s: %w", workspaceID, err)
		}
		s.memberships.cacheRows(rows)
		s.membershipIDsByWorkspace[workspaceID] = make([]uuid.UUID, len(rows))
		for index, row := range rows {
			s.membershipIDsByWorkspace[workspaceID][index] = row.ID
		}
	}
	ids := s.membershipIDsByWorkspace[workspaceID]
	memberships := make([]*query.Membership, len(ids))
	for index, id := range ids {
		memberships[index] = s.memberships.rows[id]
	}
	return memberships, nil
}

// addMembership buffers a new membership, after listMemberships loaded the others of its workspace.
func (s *store) addMembership(row query.Membership) {
	s.memberships.put(row)
	s.membershipIDsByWorkspace[row.WorkspaceID] = append(s.membershipIDsByWorkspace[row.WorkspaceID], row.ID)
}

func (s *store) preloadShareLinks(ctx context.Context, scoreIDs ...uuid.UUID) error {
	var unknownIDs []uuid.UUID
	for _, scoreID := range scoreIDs {
		if _, isLoaded := s.shareLinkIDsByScore[scoreID]; !isLoaded {
			s.shareLinkIDsByScore[scoreID] = nil
			unknownIDs = append(unknownIDs, scoreID)
		}
	}
	if len(unknownIDs) == 0 {
		return nil
	}
	rows, err := s.Queries.ListShareLinksByScore(ctx, unknownIDs)
	if err != nil {
		return fmt.Errorf("load share links: %w", err)
	}
	s.shareLinks.cacheRows(rows)
	for _, row := range rows {
		s.shareLinkIDsByScore[row.ScoreID] = append(s.shareLinkIDsByScore[row.ScoreID], row.ID)
	}
	return nil
}

func (s *store) findShareLink(ctx context.Context, share workspaceScore) (query.ShareLink, bool, error) {
	if err := s.preloadShareLinks(ctx, share.scoreID); err != nil {
		return query.ShareLink{}, false, err
	}
	for _, id := range s.shareLinkIDsByScore[share.scoreID] {
		if link := s.shareLinks.rows[id]; link.WorkspaceID == share.workspaceID {
			return *link, true, nil
		}
	}
	return query.ShareLink{}, false, nil
}

// addShareLink buffers a new link, after findShareLink loaded the others of its score.
func (s *store) addShareLink(row query.ShareLink) {
	s.shareLinks.put(row)
	s.shareLinkIDsByScore[row.ScoreID] = append(s.shareLinkIDsByScore[row.ScoreID], row.ID)
}
