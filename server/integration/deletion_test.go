package integration

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rastrum/server/api"
)

// purgeAfterDays moves every deletion and upload of the deployment into the past, and makes the purge due.
func purgeAfterDays(t *testing.T, s *server, dayCount int) {
	t.Helper()
	waitUntil(t, "the purge at start-up is claimed", func() bool { return s.countRows(t, "deployment WHERE next_purge_at > now()") == 1 })
	for _, table := range []string{"folders", "scores", "workspaces", "annotations"} {
		s.execute(t, "UPDATE "+table+" SET deleted_at = deleted_at - make_interval(days => $1)", dayCount)
	}
	s.execute(t, "UPDATE blobs SET created_at = created_at - make_interval(days => $1)", dayCount)
	s.execute(t, "UPDATE deployment SET next_purge_at = now()")
}

func TestPurgeAfterThirtyDays(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, nil)
	choir := newEnsemble(t, s)
	owner := choir.owner
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	privateAnnotation := viewer.create(viewer.newAnnotation(choir.score))
	folder, studio, recentlyDeleted := owner.create(owner.newFolder()), owner.create(owner.newWorkspace()), owner.create(owner.newScore())
	keptScore := owner.create(owner.newScore().edit(object{"folderId": folder.getID()}))
	owner.save(owner.newShareLink(studio, keptScore), owner.newSetlist().moveTo(studio))
	owner.uploadBlob(audioContentType, []byte("never attached"))
	owner.pull()
	viewer.pull()
	staleEdit := choir.score.edit(nil)
	for _, deleted := range []record{choir.score, folder, studio, recentlyDeleted} {
		requireApplied(t, owner.pushDelete(deleted))
	}
	s.execute(t, "UPDATE scores SET deleted_at = deleted_at + interval '2 days' WHERE id = $1", recentlyDeleted.getID())

	purgeAfterDays(t, s, 31)
	waitUntil(t, "only the files of two scores remain", func() bool { return s.countBlobFiles(t) == 2 })

	t.Log("devices that were away learn of the purge, and other records stay")
	for _, purged := range []record{choir.score, choir.shareLink, folder, studio} {
		assert.Nil(t, owner.pullRecord(purged), purged.entity)
	}
	assert.Nil(t, viewer.pullRecord(privateAnnotation))
	assert.NotNil(t, owner.pullRecord(keptScore))
	assert.NotNil(t, owner.pullRecord(recentlyDeleted))
	assert.Zero(t, s.countRows(t, "setlists"))

	t.Log("the id stays reserved, and its children are refused for good")
	requireRejected(t, viewer.push(viewer.newFolder().edit(object{"id": folder.getID()})), api.OpErrorCodeForbidden)
	requireRejected(t, viewer.push(viewer.newAnnotation(choir.score)), api.OpErrorCodeDependencyPurged)
	staleResult := owner.push(staleEdit)
	assert.Equal(t, api.OpStatusSuperseded, staleResult.Status)
	assert.True(t, staleResult.Record.IsNull())
	owner.save(recentlyDeleted.edit(object{"folderId": folder.getID()}))

	t.Log("a later edit by the owner creates the record again, once its file is uploaded again")
	requireRejected(t, owner.push(choir.score.edit(nil)), api.OpErrorCodeBlobMissing)
	owner.save(choir.score.edit(owner.uploadScoreFile()), studio.edit(nil))
	assert.NotNil(t, owner.pullRecord(choir.score))
	assert.NotNil(t, owner.pullRecord(record{api.EntityMembership, studio.fields}))
}

func TestAccountDeletionRemovesRecordsAndFilesForEveryone(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, nil)
	ownChoir, otherChoir := newEnsemble(t, s), newEnsemble(t, s)
	user := ownChoir.owner
	editor, _ := ownChoir.addMember(api.MembershipRoleEditor)
	editorScore := editor.create(editor.newScore())
	editor.save(editor.newShareLink(ownChoir.workspace, editorScore), editor.newAnnotation(ownChoir.score), editor.newSetlist().moveTo(ownChoir.workspace))
	otherChoir.owner.pull()
	otherReplicaBefore := maps.Clone(otherChoir.owner.replica)
	otherChoir.owner.save(newInvite(otherChoir.workspace, user.email, api.MembershipRoleEditor))
	user.pull()
	user.save(
		user.newFolder(), user.newRehearsal(), user.newPracticeState(otherChoir.score),
		user.newShareLink(otherChoir.workspace, ownChoir.score), user.newAnnotation(otherChoir.score).moveTo(otherChoir.workspace),
	)
	editor.pull()
	otherChoir.owner.pull()

	requireProblem(t, user.sendJSON(http.MethodDelete, "/me", object{"password": "wrong"}), http.StatusForbidden, api.ErrorCodeInvalidCredentials)
	requireStatus(t, user.sendJSON(http.MethodDelete, "/me", object{"password": password}), http.StatusNoContent)

	requireStatus(t, user.get("/me"), http.StatusUnauthorized)
	assert.NotNil(t, editor.pullRecord(editorScore))
	assert.Len(t, editor.replica, 1)
	otherChoir.owner.pull()
	assert.Equal(t, otherReplicaBefore, otherChoir.owner.replica)
	for _, rows := range []string{"all_records WHERE owner_id", "blobs WHERE owner_id", "user_changes WHERE user_id", "processed_ops WHERE user_id"} {
		assert.Zero(t, s.countRows(t, rows+" = $1", user.userID), rows)
	}
	waitUntil(t, "only the files of the other two users remain", func() bool { return s.countBlobFiles(t) == 2 })
	assert.Empty(t, s.signUpUnverified(t, user.email).pull())
}
