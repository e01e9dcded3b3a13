package integration

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

func TestUnsharingHidesAScoreAndSharingAgainReturnsItsAnnotations(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	sharedAnnotation := choir.owner.create(choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))
	privateAnnotation := viewer.create(viewer.newAnnotation(choir.score))
	viewer.pull()

	requireApplied(t, choir.owner.pushDelete(choir.shareLink))

	assert.Nil(t, viewer.pullRecord(choir.score))
	assert.Nil(t, viewer.pullRecord(sharedAnnotation))
	assert.NotNil(t, viewer.pullRecord(privateAnnotation))
	requireStatus(t, viewer.get("/blobs/"+choir.score.getText("xmlBlobKey")), http.StatusNotFound)
	requireRejected(t, choir.owner.push(sharedAnnotation.edit(nil)), api.OpErrorCodeForbidden)

	choir.owner.save(choir.owner.newShareLink(choir.workspace, choir.score).edit(nil))

	assert.NotNil(t, viewer.pullRecord(choir.score))
	assert.NotNil(t, viewer.pullRecord(sharedAnnotation))
}

func TestDeletingAndRestoringAScoreReachesEveryMember(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	annotation := choir.owner.create(choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	replicaBefore := maps.Clone(viewer.replica)

	requireApplied(t, choir.owner.pushDelete(choir.score))

	assert.Equal(t, true, choir.owner.pullRecord(choir.score)["deleted"])
	for _, hidden := range []record{choir.score, choir.shareLink, annotation} {
		assert.Nil(t, viewer.pullRecord(hidden), hidden.entity)
	}

	choir.owner.save(choir.score.edit(nil))
	viewer.pull()

	assert.ElementsMatch(t, slices.Collect(maps.Keys(replicaBefore)), slices.Collect(maps.Keys(viewer.replica)))
}

func TestDeletingAndRestoringAWorkspaceReachesEveryMember(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	setlist := choir.owner.create(choir.owner.newSetlist().moveTo(choir.workspace))
	editor, _ := choir.addMember(api.MembershipRoleEditor)
	recordCount := len(editor.replica)

	requireApplied(t, choir.owner.pushDelete(choir.workspace))

	editor.pull()
	assert.Empty(t, editor.replica)
	assert.Equal(t, true, choir.owner.pullRecord(choir.workspace)["deleted"])
	requireRejected(t, editor.push(setlist.edit(nil)), api.OpErrorCodeForbidden)

	choir.owner.save(choir.workspace.edit(nil))
	editor.pull()

	assert.Len(t, editor.replica, recordCount)
}

func TestAnnotationMadePrivateVanishesForOtherMembers(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	annotation := choir.owner.create(choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	require.NotNil(t, viewer.pullRecord(annotation))

	choir.owner.save(annotation.edit(object{"visibility": "private"}))

	assert.Nil(t, viewer.pullRecord(annotation))
	assert.Subset(t, choir.owner.pullRecord(annotation), object{"visibility": "private", "workspaceId": nil})
}

func TestPrivateRecordsLeaveNoTraceInAnotherMembersPull(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	viewer, _ := choir.addMember(api.MembershipRoleViewer)

	choir.owner.save(choir.owner.newAnnotation(choir.score), choir.owner.newPracticeState(choir.score))

	assert.Empty(t, viewer.pull())
}

func TestSharedAnnotationStaysInItsOwnWorkspace(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	studio := ensemble{owner: choir.owner, workspace: choir.owner.create(choir.owner.newWorkspace())}
	choir.owner.save(choir.owner.newShareLink(studio.workspace, choir.score))
	student, _ := studio.addMember(api.MembershipRoleViewer)

	annotation := choir.owner.create(choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))

	assert.NotNil(t, student.pullRecord(choir.score))
	assert.Nil(t, student.pullRecord(annotation))
}

func TestScoreSharedTwiceStaysWhenOneLinkEnds(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	studio := choir.owner.create(choir.owner.newWorkspace())
	choir.owner.save(choir.owner.newShareLink(studio, choir.score), newInvite(studio, viewer.email, api.MembershipRoleViewer))

	requireApplied(t, choir.owner.pushDelete(choir.shareLink))

	assert.NotNil(t, viewer.pullRecord(choir.score))
}

func TestMembersDoNotLearnTheFolderOfASharedScore(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	folder := choir.owner.create(choir.owner.newFolder())

	choir.owner.save(choir.score.edit(object{"folderId": folder.getID()}))

	assert.Equal(t, folder.getID(), choir.owner.pullRecord(choir.score)["folderId"])
	assert.Nil(t, viewer.pullRecord(choir.score)["folderId"])
	assert.Nil(t, getStoredRecord(t, viewer.push(choir.score.edit(nil)))["folderId"])
}
