package recordsync

import (
	"context"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/database/query"
)

// batchPlan lists what a batch must lock, and what it is about to read. The reads are only an optimization: the store
// loads anything else on demand.
type batchPlan struct {
	locks          query.LockWorkspacesParams
	recordKeys     set[recordKey]
	blobKeys       []uuid.UUID
	sharedScoreIDs []uuid.UUID
}

// prepareBatch takes the batch's locks, and then loads its records with one query per table.
func (tx *Transaction) prepareBatch(ctx context.Context, ops []operation) error {
	plan := batchPlan{recordKeys: set[recordKey]{}}
	for _, op := range ops {
		if op.decodeError == nil {
			plan.addOperation(op)
		}
	}
	if err := tx.lockParents(ctx, plan.locks); err != nil {
		return err
	}
	if err := tx.preloadRecords(ctx, plan.recordKeys); err != nil {
		return err
	}
	if err := tx.preloadTombstones(ctx, plan.recordKeys.toSlice()...); err != nil {
		return err
	}
	if err := tx.preloadBlobs(ctx, plan.blobKeys...); err != nil {
		return err
	}
	return tx.preloadShareLinks(ctx, plan.sharedScoreIDs...)
}

func (p *batchPlan) addOperation(op operation) {
	p.recordKeys.add(op.key)
	switch body := op.body.(type) {
	case api.Folder:
		p.addReference(api.EntityFolder, toPointer(body.ParentID))
	case api.Score:
		p.locks.ScoreIDs = append(p.locks.ScoreIDs, body.ID)
		p.addReference(api.EntityFolder, toPointer(body.FolderID))
		p.blobKeys = append(p.blobKeys, body.XMLBlobKey, valueOr(toPointer(body.AudioBlobKey), body.XMLBlobKey))
	case api.Annotation:
		workspaceID := getAnnotationWorkspaceID(body)
		p.addMovable(body.ID, workspaceID)
		p.addReference(api.EntityScore, &body.ScoreID)
		if workspaceID != nil {
			p.sharedScoreIDs = append(p.sharedScoreIDs, body.ScoreID)
		}
	case api.Workspace:
		p.addWorkspace(body.ID)
	case api.Membership:
		p.addWorkspace(body.WorkspaceID)
	case api.ShareLink:
		p.locks.ScoreIDs = append(p.locks.ScoreIDs, body.ScoreID)
		p.addWorkspace(body.WorkspaceID)
		p.addReference(api.EntityScore, &body.ScoreID)
		p.sharedScoreIDs = append(p.sharedScoreIDs, body.ScoreID)
	case api.Setlist:
		p.addMovable(body.ID, toPointer(body.WorkspaceID))
	case api.Rehearsal:
		p.addMovable(body.ID, toPointer(body.WorkspaceID))
		p.addReference(api.EntitySetlist, toPointer(body.SetlistID))
	case api.PracticeState:
		p.addReference(api.EntityScore, &body.ScoreID)
	}
}

func (p *batchPlan) addReference(entity api.Entity, id *uuid.UUID) {
	if id != nil {
		p.recordKeys.add(recordKey{entity, *id})
	}
}

func (p *batchPlan) addWorkspace(workspaceID uuid.UUID) {
	p.locks.WorkspaceIDs = append(p.locks.WorkspaceIDs, workspaceID)
	p.addReference(api.EntityWorkspace, &workspaceID)
}

// addMovable locks both the workspace that a record is stored in and the one that the op puts it in.
func (p *batchPlan) addMovable(id uuid.UUID, workspaceID *uuid.UUID) {
	p.locks.MovableIDs = append(p.locks.MovableIDs, id)
	if workspaceID != nil {
		p.addWorkspace(*workspaceID)
	}
}
