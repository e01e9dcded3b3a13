package integration

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"rastrum/server/api"
)

// The relations that an actor can have to a workspace and to the records of its author, who is an editor.
const (
	asAuthor   = "author"
	asOwner    = "owner"
	asEditor   = "editor"
	asViewer   = "viewer"
	asInvitee  = "unverified invitee"
	asRemoved  = "removed editor"
	asStranger = "stranger"
)

var (
	authorOnly  = []string{asAuthor}
	ownerOnly   = []string{asOwner}
	writers     = []string{asAuthor, asOwner, asEditor}
	members     = []string{asAuthor, asOwner, asEditor, asViewer}
	everMembers = []string{asAuthor, asOwner, asEditor, asViewer, asRemoved}
	everyone    = []string{asAuthor, asOwner, asEditor, asViewer, asInvitee, asRemoved, asStranger}
)

type accessRule struct {
	name string
	// build returns a record as the given user would create it.
	build                                    func(user *client) record
	creator                                  *client
	canRead, canCreate, canUpdate, canDelete []string
}

// listAccessRules returns the workspace last, because deleting it ends all other access.
func listAccessRules(choir ensemble, author *client) []accessRule {
	score, workspace := author.create(author.newScore()), choir.workspace
	author.save(author.newShareLink(workspace, score))
	shareNewScore := func(user *client) record { return user.newShareLink(workspace, user.create(user.newScore())) }
	return []accessRule{
		{"folder", (*client).newFolder, author, authorOnly, everyone, authorOnly, authorOnly},
		{"unshared score", (*client).newScore, author, authorOnly, everyone, authorOnly, authorOnly},
		{"personal setlist", (*client).newSetlist, author, authorOnly, everyone, authorOnly, authorOnly},
		{"personal rehearsal", (*client).newRehearsal, author, authorOnly, everyone, authorOnly, authorOnly},
		{"private annotation", func(user *client) record { return user.newAnnotation(choir.score) }, author, authorOnly, everMembers, authorOnly, authorOnly},
		{"practice state", func(user *client) record { return user.newPracticeState(choir.score).edit(nil) }, author, authorOnly, everMembers, authorOnly, authorOnly},
		{"shared annotation", func(user *client) record { return user.newAnnotation(score).moveTo(workspace) }, author, members, writers, writers, writers},
		{"workspace setlist", func(user *client) record { return user.newSetlist().moveTo(workspace) }, author, members, writers, writers, writers},
		{"workspace rehearsal", func(user *client) record { return user.newRehearsal().moveTo(workspace) }, author, members, writers, writers, writers},
		{"share link", shareNewScore, author, members, writers, authorOnly, []string{asAuthor, asOwner}},
		{"shared score", func(*client) record { return score }, author, members, authorOnly, authorOnly, authorOnly},
		{"membership", func(*client) record { return newInvite(workspace, newEmail(), api.MembershipRoleViewer) }, choir.owner, members, ownerOnly, ownerOnly, ownerOnly},
		{"workspace", func(*client) record { return workspace }, choir.owner, members, ownerOnly, ownerOnly, ownerOnly},
	}
}

func createActor(t *testing.T, relation string, choir ensemble, author *client) *client {
	t.Helper()
	switch relation {
	case asAuthor:
		return author
	case asOwner:
		return choir.owner
	case asEditor, asViewer:
		member, _ := choir.addMember(api.MembershipRole(relation))
		return member
	case asInvitee:
		invitee := sharedServer.signUpUnverified(t, newEmail())
		choir.owner.save(newInvite(choir.workspace, invitee.email, api.MembershipRoleEditor))
		return invitee
	case asRemoved:
		member, membership := choir.addMember(api.MembershipRoleEditor)
		requireApplied(t, choir.owner.pushDelete(membership))
		return member
	}
	return sharedServer.signUp(t)
}

func TestAccessByRoleEntityAndOperation(t *testing.T) {
	t.Parallel()
	for _, relation := range everyone {
		t.Run(relation, func(t *testing.T) {
			t.Parallel()
			choir := newEnsemble(t, sharedServer)
			author, _ := choir.addMember(api.MembershipRoleEditor)
			actor := createActor(t, relation, choir, author)
			for _, rule := range listAccessRules(choir, author) {
				checkAccessRule(t, rule, relation, actor)
			}
		})
	}
}

func checkAccessRule(t *testing.T, rule accessRule, relation string, actor *client) {
	t.Helper()
	stored, canRead := rule.creator.create(rule.build(rule.creator).edit(nil)), slices.Contains(rule.canRead, relation)
	assert.Equal(t, canRead, actor.pullRecord(stored) != nil, "read %s", rule.name)
	if stored.entity == api.EntityScore {
		assert.Equal(t, canRead, actor.get("/blobs/"+stored.getText("xmlBlobKey")).status == http.StatusOK, "download %s", rule.name)
	}
	checkWrite := func(operation string, allowed []string, result api.OpResult) {
		if slices.Contains(allowed, relation) {
			assert.Equal(t, api.OpStatusApplied, result.Status, "%s %s", operation, rule.name)
			return
		}
		assert.Equal(t, new(api.OpErrorCodeForbidden), result.ErrorCode, "%s %s", operation, rule.name)
		if !canRead {
			assert.Nil(t, result.Record.GetOrEmpty(), "the result of %s %s leaks the record", operation, rule.name)
		}
	}
	checkWrite("create", rule.canCreate, actor.push(rule.build(actor).edit(nil)))
	checkWrite("update", rule.canUpdate, actor.push(stored.edit(nil)))
	checkWrite("delete", rule.canDelete, actor.pushDelete(stored))
}

func TestForgedIDsAreRefused(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	victim, forger := choir.owner, sharedServer.signUp(t)
	victimFolder, victimSetlist, victimAnnotation := victim.newFolder(), victim.newSetlist(), victim.newAnnotation(choir.score)
	victim.save(victimFolder, victimSetlist, victimAnnotation)
	ownWorkspace, ownScore := forger.create(forger.newWorkspace()), forger.create(forger.newScore())
	ownLink := forger.create(forger.newShareLink(ownWorkspace, ownScore))
	ownInvite := forger.create(newInvite(ownWorkspace, newEmail(), api.MembershipRoleViewer))
	asVictim, asForger := object{"ownerId": victim.userID}, object{"ownerId": forger.userID}
	victim.pull()

	for _, result := range forger.pushOps(newOps([]record{
		forger.newFolder().edit(asVictim),
		ownScore.edit(asVictim),
		forger.newWorkspace().edit(asVictim),
		forger.newSetlist().edit(asVictim),
		forger.newRehearsal().edit(asVictim),
		forger.newAnnotation(ownScore).edit(object{"authorId": victim.userID}),
		victim.newPracticeState(ownScore),
		victimFolder.edit(asForger),
		choir.score.edit(asForger),
		choir.workspace.edit(asForger),
		victimSetlist.edit(asForger),
		victimSetlist.moveTo(ownWorkspace),
		victimAnnotation.edit(object{"authorId": forger.userID}),
		forger.newFolder().edit(object{"parentId": victimFolder.getID()}),
		ownScore.edit(object{"folderId": victimFolder.getID()}),
		forger.newRehearsal().edit(object{"setlistId": victimSetlist.getID()}),
		forger.newShareLink(ownWorkspace, choir.score),
		forger.newAnnotation(choir.score).moveTo(ownWorkspace),
		ownLink.edit(object{"scoreId": choir.score.getID()}),
		choir.shareLink.moveTo(ownWorkspace),
		newInvite(choir.workspace, forger.email, api.MembershipRoleEditor).edit(object{"userId": forger.userID, "state": "active"}),
		ownInvite.moveTo(choir.workspace),
		ownInvite.edit(object{"id": choir.workspace.getID()}),
	})...) {
		requireRejected(t, result, api.OpErrorCodeForbidden)
	}
	assert.Empty(t, victim.pull())
}

func TestScoreCannotReferToAnotherUsersBlob(t *testing.T) {
	t.Parallel()
	victim, forger := sharedServer.signUp(t), sharedServer.signUp(t)
	victimFile, victimAudioKey := victim.uploadScoreFile(), victim.uploadBlob(audioContentType, []byte("audio"))

	requireRejected(t, forger.push(forger.newScore().edit(victimFile)), api.OpErrorCodeBlobMissing)
	requireRejected(t, forger.push(forger.newScore().edit(object{"audioBlobKey": victimAudioKey})), api.OpErrorCodeBlobMissing)
	requireProblem(t, forger.get("/blobs/"+victimAudioKey), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEditorCannotTakeOverOrMoveAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	editor, _ := choir.addMember(api.MembershipRoleEditor)
	annotation := choir.owner.create(choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))
	setlist := choir.owner.create(choir.owner.newSetlist().moveTo(choir.workspace))
	editorScore := editor.create(editor.newScore())
	editor.save(editor.newShareLink(choir.workspace, editorScore))

	for _, result := range editor.pushOps(newOps([]record{
		annotation.edit(object{"visibility": "private", "workspaceId": nil}),
		annotation.edit(object{"authorId": editor.userID}),
		annotation.edit(object{"scoreId": editorScore.getID()}),
		setlist.edit(object{"workspaceId": nil}),
		setlist.moveTo(editor.create(editor.newWorkspace())),
	})...) {
		requireRejected(t, result, api.OpErrorCodeForbidden)
	}
}
