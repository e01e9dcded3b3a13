package integration

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rastrum/server/api"
)

func TestEveryEntityRoundTripsWithItsOptionalFields(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder, workspace := user.newFolder(), user.newWorkspace()
	score := user.newScore().edit(object{
		"folderId": folder.getID(), "title": "Dvořák 🎻 '; --", "tags": []string{"a,b", `"c"`, "NULL"}, "xmlFileName": "a.mxl",
		"durationMs": 61000, "audioVersion": 1, "audioBlobKey": user.uploadBlob(audioContentType, []byte("audio")),
		"audioFileName": "a.mp3", "audioOffsetMs": -250, "measureTimesMs": []int{0, 2500}, "recordingMeasureOrder": []int{1, 1},
		"version": 2, "measureMappings": []object{{"fromVersion": 1, "measures": []any{1, nil, 2}, "parts": object{"P1": "P2"},
			"notes": []object{{"part": "P1", "measure": 1, "noteIndices": []any{1, nil}}}}},
	})
	setlist := user.newSetlist().edit(object{"items": []object{
		{"id": "a", "scoreId": score.getID(), "order": 0, "startMeasure": 5, "note": "attacca", "transposeSemitones": nil, "scoreVersion": 2},
	}})
	records := []record{
		folder, workspace, score, setlist, user.newShareLink(workspace, score),
		newInvite(workspace, newEmail(), api.MembershipRoleEditor).edit(object{"displayName": ""}),
		user.newAnnotation(score).edit(object{
			"type": "ink", "payload": object{"segments": []object{{"points": [][]float64{{0.123456789012, 1}}}}},
			"anchor": object{"part": "P2", "measure": 3, "noteIndex": 0, "staffOffsetY": 0.1, "staffIndex": 1, "scoreVersion": 2},
		}),
		user.newRehearsal().edit(object{"setlistId": setlist.getID(), "seriesId": uuid.NewString(), "items": []object{
			{"id": "b", "scoreId": score.getID(), "startMeasure": 1, "endMeasure": nil, "note": "", "scoreVersion": 1},
		}}),
		user.newPracticeState(score).edit(object{"loopStart": 5, "loopEnd": 8, "learnedSecPerMeasure": []float64{2.1, 0}, "scoreVersion": 2}),
	}

	for index, result := range user.pushOps(newOps(records)...) {
		requireApplied(t, result)
		assert.False(t, result.Record.IsSpecified(), "the result repeats an unchanged %s", records[index].entity)
		assert.JSONEq(t, string(encodeJSON(t, records[index].fields)), string(encodeJSON(t, user.pullRecord(records[index]))))
	}
}

func TestOmittedOptionalFieldKeepsItsValueAndNullClearsIt(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score := user.create(user.newScore().edit(object{"audioFileName": "a.mp3", "xmlFileName": "a.mxl"}))

	stored := getStoredRecord(t, user.push(score.omit("audioFileName", "xmlFileName").edit(object{"version": 2})))
	assert.Subset(t, stored, object{"audioFileName": "a.mp3", "xmlFileName": "a.mxl"})

	user.save(score.edit(object{"audioFileName": nil}))
	assert.Nil(t, user.pullRecord(score)["audioFileName"])
}

func TestInvalidOpsLeaveTheRestOfTheBatchApplied(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score := user.create(user.newScore())
	folder, annotation, practice := user.newFolder(), user.newAnnotation(score), user.newPracticeState(score)
	item := object{"id": "a", "scoreId": score.getID(), "order": 0, "startMeasure": 9, "endMeasure": 8, "note": ""}
	segment := object{"points": slices.Repeat([]any{[]int{0, 1}}, 1001)}
	invalidOps := append(newOps([]record{
		folder.edit(object{"name": ""}),
		folder.edit(object{"name": strings.Repeat("x", 81)}),
		folder.edit(object{"name": "a\x00b"}),
		folder.edit(object{"updatedAt": "yesterday"}),
		folder.edit(object{"parentId": "root"}),
		folder.omit("name"),
		{"playlist", folder.fields},
		score.edit(object{"tags": nil}),
		score.edit(object{"audioOffsetMs": 1 << 40}),
		score.edit(object{"version": 2, "xmlHash": strings.Repeat("0", 64)}),
		score.edit(object{"audioBlobKey": score.fields["xmlBlobKey"]}),
		annotation.edit(object{"visibility": "shared"}),
		annotation.edit(object{"payload": object{"text": strings.Repeat("x", 501)}}),
		annotation.edit(object{"payload": object{"segments": []object{segment, segment}}}),
		annotation.edit(object{"payload": object{"other": strings.Repeat("x", 256<<10)}}),
		user.newWorkspace().edit(object{"name": strings.Repeat("x", 61)}),
		user.newSetlist().edit(object{"items": slices.Repeat([]object{item}, 101)}),
		user.newRehearsal().edit(object{"items": []object{item}}),
		practice.edit(object{"id": uuid.NewString()}),
		practice.edit(object{"tempoPct": 39}),
		practice.edit(object{"transposeSemitones": 13}),
		practice.edit(object{"loopStart": 8, "loopEnd": 5}),
		practice.edit(object{"loopStart": 5, "loopEnd": 19}),
	}), 7, nil, object{"id": "a", "entity": "folder", "entityId": uuid.NewString(), "op": "upsert", "body": folder.fields})
	first, last := user.newFolder(), user.newFolder()

	results := user.pushOps(slices.Concat([]any{newOp(first)}, invalidOps, []any{newOp(last)})...)

	for _, result := range results[1 : len(results)-1] {
		requireRejected(t, result, api.OpErrorCodeInvalidRecord)
	}
	assert.NotNil(t, user.pullRecord(first))
	assert.NotNil(t, user.pullRecord(last))
	assert.Len(t, user.replica, 3)
}

func TestOpThatPostgreSQLRefusesLeavesTheRestOfTheBatchApplied(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, nil)
	s.execute(t, "ALTER TABLE folders ADD CHECK (name <> 'refused')")
	user := s.signUp(t)
	folders := []record{user.newFolder(), user.newFolder(), user.newFolder().edit(object{"name": "refused"}), user.newFolder()}

	results := user.pushOps(newOps(folders)...)

	requireRejected(t, results[2], api.OpErrorCodeInvalidRecord)
	assert.Len(t, user.pull(), 3)
}

func TestLimitsCountCharactersRatherThanBytes(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score := user.create(user.newScore())

	user.save(
		user.newFolder().edit(object{"name": strings.Repeat("é", 80)}),
		user.newWorkspace().edit(object{"name": strings.Repeat("🎻", 60)}),
		user.newAnnotation(score).edit(object{"payload": object{"text": strings.Repeat("🎻", 500)}}),
	)
}

func TestEmojiCutInHalfIsStored(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score, halfEmoji := user.create(user.newScore()), json.RawMessage(`"a\ud83c"`)
	folder := user.newFolder().edit(object{"name": halfEmoji})
	annotation := user.newAnnotation(score).edit(object{"payload": object{"text": halfEmoji}})

	user.save(folder, annotation)

	assert.Equal(t, "a\uFFFD", user.pullRecord(folder)["name"])
	assert.NotNil(t, user.pullRecord(annotation))
}

func TestFieldInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score := user.create(user.newScore().edit(object{"lyricstext": strings.Repeat("x", 200_001)}))

	assert.Equal(t, score.fields["lyricsText"], user.pullRecord(score)["lyricsText"])
}

func TestChildOfAnUnknownParentCanBeRetriedUnderTheSameOpID(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder, score, workspace, setlist := user.newFolder(), user.newScore(), user.newWorkspace(), user.newSetlist()
	childOps := newOps([]record{
		user.newFolder().edit(object{"parentId": folder.getID()}),
		user.newAnnotation(score),
		user.newPracticeState(score),
		user.newShareLink(workspace, score),
		newInvite(workspace, newEmail(), api.MembershipRoleViewer),
		user.newRehearsal().edit(object{"setlistId": setlist.getID()}),
	})
	for _, result := range user.pushOps(childOps...) {
		requireRejected(t, result, api.OpErrorCodeMissingDependency)
		assert.False(t, result.Record.IsSpecified())
	}

	user.save(folder, score, workspace, setlist)

	for _, result := range user.pushOps(childOps...) {
		requireApplied(t, result)
	}
}

func TestDeleteOfAnUnknownRecordStoresItRestorably(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	folder := user.newFolder()

	requireApplied(t, user.pushDelete(folder))
	assert.Equal(t, true, user.pullRecord(folder)["deleted"])

	user.save(folder.edit(nil))
	assert.Equal(t, false, user.pullRecord(folder)["deleted"])
}
