package integration

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

func TestOlderEditIsSupersededAndGetsTheStoredRecord(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder := user.newFolder()
	older, newer := folder.edit(object{"name": "older"}), folder.edit(object{"name": "newer"})
	user.save(newer)

	result := user.push(older)

	assert.Equal(t, api.OpStatusSuperseded, result.Status)
	assert.Equal(t, "newer", getStoredRecord(t, result)["name"])
}

func TestTieGoesToTheGreaterOpID(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder := user.newFolder()
	for _, opID := range []string{"b", "c", "a"} {
		op := newOp(folder.edit(object{"name": opID, "updatedAt": folder.fields["updatedAt"]}))
		op["id"] = opID
		user.pushOps(op)
	}
	assert.Equal(t, "c", user.pullRecord(folder)["name"])
}

func TestFutureTimeIsClampedAndItsReplayChangesNothing(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder := user.newFolder()
	futureOp := newOp(folder.editAt(time.Now().Add(24*time.Hour), object{"name": "future"}))
	clampedAt, err := time.Parse(time.RFC3339, fmt.Sprint(getStoredRecord(t, user.pushOps(futureOp)[0])["updatedAt"]))
	require.NoError(t, err)
	assert.False(t, clampedAt.After(time.Now()))
	user.save(folder.editAt(clampedAt.Add(time.Millisecond), object{"name": "present"}))
	user.pull()

	replay := user.pushOps(futureOp)[0]

	requireApplied(t, replay)
	assert.Equal(t, "present", getStoredRecord(t, replay)["name"])
	assert.Empty(t, user.pull())
}

func TestFastClockDoesNotLoseItsOwnLaterEdit(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder, tomorrow := user.newFolder(), time.Now().Add(24*time.Hour)
	first, second := newOp(folder.editAt(tomorrow, nil)), newOp(folder.editAt(tomorrow.Add(time.Second), object{"name": "second"}))
	first["id"], second["id"] = "z", "a"

	user.pushOps(first, second)

	assert.Equal(t, "second", user.pullRecord(folder)["name"])
}

func TestConcurrentMovesDoNotMakeAFolderCycle(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	first, second := user.create(user.newFolder()), user.create(user.newFolder())
	user.save(first.edit(object{"parentId": second.getID()}))

	result := user.push(second.edit(object{"parentId": first.getID()}))

	requireRejected(t, result, api.OpErrorCodeFolderCycle)
	assert.Nil(t, getStoredRecord(t, result)["parentId"])
	requireRejected(t, user.push(second.edit(object{"parentId": second.getID()})), api.OpErrorCodeFolderCycle)
}

func TestRenameFromAStaleDeviceKeepsANewFileAndRecording(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	for _, isRenamePushedFirst := range []bool{false, true} {
		score := user.create(user.newScore().edit(object{"audioVersion": 0}))
		replaced := score.edit(user.uploadScoreFile()).edit(object{"version": 2})
		recorded := score.edit(object{"audioVersion": 1, "audioBlobKey": user.uploadBlob(audioContentType, []byte("audio"))})
		edits := []record{replaced, recorded, score.edit(object{"title": "Lullaby"})}
		if isRenamePushedFirst {
			slices.Reverse(edits)
		}

		for _, edit := range edits {
			user.save(edit)
		}

		assert.Subset(t, user.pullRecord(score), object{
			"title": "Lullaby", "xmlBlobKey": replaced.fields["xmlBlobKey"], "audioBlobKey": recorded.fields["audioBlobKey"],
		}, "isRenamePushedFirst=%t", isRenamePushedFirst)
	}
}

func TestFileFieldsDoNotChangeWithoutAHigherVersion(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score := user.create(user.newScore())

	result := user.push(score.edit(user.uploadScoreFile()))

	assert.Equal(t, score.fields["xmlHash"], getStoredRecord(t, result)["xmlHash"])
}

func TestSecondShareLinkFoldsIntoTheStoredOne(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	op := newOp(choir.owner.newShareLink(choir.workspace, choir.score).edit(nil))

	for range 2 {
		assert.Equal(t, choir.shareLink.getID(), getStoredRecord(t, choir.owner.pushOps(op)[0])["id"])
	}
	assert.Equal(t, 1, sharedServer.countRows(t, "share_links WHERE score_id = $1", choir.score.getID()))
}
