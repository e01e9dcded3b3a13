package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

func TestWorkspaceGetsAnOwnerMembershipWithItsOwnID(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	pushedByClient := newInvite(choir.workspace, choir.owner.email, api.MembershipRoleOwner).edit(nil)

	membership := record{api.EntityMembership, getStoredRecord(t, choir.owner.push(pushedByClient))}

	assert.Subset(t, membership.fields, object{"id": choir.workspace.getID(), "userId": choir.owner.userID, "state": "active"})
	requireRejected(t, choir.owner.pushDelete(membership), api.OpErrorCodeOwnerCannotLeave)
	requireRejected(t, choir.owner.push(membership.edit(object{"role": "viewer"})), api.OpErrorCodeForbidden)
	requireRejected(t, choir.owner.push(newInvite(choir.workspace, newEmail(), api.MembershipRoleOwner)), api.OpErrorCodeForbidden)
}

func TestInviteActivatesOnlyOnceTheAddressIsVerified(t *testing.T) {
	t.Parallel()
	choir, email := newEnsemble(t, sharedServer), newEmail()
	invite := choir.owner.create(newInvite(choir.workspace, " "+strings.ToUpper(email), api.MembershipRoleViewer))
	invitee := sharedServer.signUpUnverified(t, email).logInOn(sharedServer)
	assert.Empty(t, invitee.pull())

	code := sharedServer.smtp.takeCode(t, email, "verification")
	requireStatus(t, invitee.post("/auth/verify-email", object{"verificationCode": code}), http.StatusOK)

	assert.Subset(t, choir.owner.pullRecord(invite), object{"state": "active", "userId": invitee.userID, "displayName": "Musician"})
	assert.NotNil(t, invitee.pullRecord(choir.score))
}

func TestOnlyTheInviteesLoginActivatesAnInvite(t *testing.T) {
	t.Parallel()
	choir, invitee := newEnsemble(t, sharedServer), sharedServer.signUp(t)
	invite := newInvite(choir.workspace, invitee.email, api.MembershipRoleViewer).edit(object{"state": "active", "userId": invitee.userID})
	assert.Subset(t, getStoredRecord(t, choir.owner.push(invite)), object{"state": "invited", "userId": nil})

	invitee.logInOn(sharedServer)

	assert.Equal(t, "active", choir.owner.pullRecord(invite)["state"])
}

func TestSecondInviteFoldsIntoTheStoredMembership(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	member, membership := choir.addMember(api.MembershipRoleViewer)

	result := choir.owner.push(newInvite(choir.workspace, member.email, api.MembershipRoleEditor).edit(nil))

	assert.Subset(t, getStoredRecord(t, result), object{"id": membership.getID(), "state": "active", "role": "editor"})
}

func TestAddressesAreHiddenFromOtherMembers(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	member, membership := choir.addMember(api.MembershipRoleViewer)
	editor, _ := choir.addMember(api.MembershipRoleEditor)

	assert.Equal(t, member.email, member.pullRecord(membership)["inviteEmail"])
	assert.Equal(t, member.email, choir.owner.pullRecord(membership)["inviteEmail"])
	assert.Subset(t, editor.pullRecord(membership), object{"inviteEmail": "", "displayName": "Musician"})
	probe := editor.push(newInvite(choir.workspace, member.email, api.MembershipRoleViewer))
	assert.False(t, probe.Record.IsSpecified(), "a rejected invite reveals who has the address")
}

func TestMemberCannotChangeTheirOwnRole(t *testing.T) {
	t.Parallel()
	member, membership := newEnsemble(t, sharedServer).addMember(api.MembershipRoleViewer)

	requireRejected(t, member.push(membership.edit(object{"role": "editor"})), api.OpErrorCodeForbidden)
}

func TestLeavingWinsOverALaterRoleChange(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	member, membership := choir.addMember(api.MembershipRoleViewer)
	leave := membership.edit(object{"state": "left"})
	choir.owner.save(membership.edit(object{"role": "editor"}))

	result := member.push(leave)

	requireApplied(t, result)
	assert.True(t, result.Record.IsNull())
	member.pull()
	assert.Empty(t, member.replica)
}

func TestOnlyAnExplicitInviteReversesARemoval(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	member, membership := choir.addMember(api.MembershipRoleViewer)
	requireApplied(t, choir.owner.pushDelete(membership))

	for _, staleState := range []string{"active", "invited"} {
		roleChange := membership.edit(object{"role": "editor", "state": staleState})
		assert.Equal(t, api.OpStatusSuperseded, choir.owner.push(roleChange).Status)
	}
	requireRejected(t, member.push(membership.edit(object{"state": "invited"})), api.OpErrorCodeForbidden)
	assert.Nil(t, member.pullRecord(choir.score))

	choir.owner.save(membership.edit(object{"state": "invited", "invitedAt": formatTime(advanceEditClock())}))

	assert.NotNil(t, member.pullRecord(choir.score))
}

func TestRemovedMembersShareLinksGoWithThem(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	editor, membership := choir.addMember(api.MembershipRoleEditor)
	score := editor.create(editor.newScore())
	link := editor.create(editor.newShareLink(choir.workspace, score))
	require.NotNil(t, choir.owner.pullRecord(score))

	requireApplied(t, choir.owner.pushDelete(membership))

	assert.Nil(t, choir.owner.pullRecord(score))
	assert.Equal(t, true, choir.owner.pullRecord(link)["deleted"])
	assert.NotNil(t, editor.pullRecord(score))
}

func TestEditorDemotedWhileOfflineCanKeepAPrivateCopy(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	editor, membership := choir.addMember(api.MembershipRoleEditor)
	offlineAnnotation := editor.newAnnotation(choir.score).moveTo(choir.workspace)
	choir.owner.save(membership.edit(object{"role": "viewer"}))

	requireRejected(t, editor.push(offlineAnnotation), api.OpErrorCodeForbidden)
	editor.save(offlineAnnotation.edit(object{"id": uuid.NewString(), "visibility": "private", "workspaceId": nil}))
}

func TestWorkspaceHoldsTwoHundredMembers(t *testing.T) {
	t.Parallel()
	// Its own server, so that the invite mails do not delay the codes that other tests wait for.
	choir := newEnsemble(t, startIsolatedServer(t, nil))
	invites := make([]record, 200)
	for index := range invites {
		invites[index] = newInvite(choir.workspace, newEmail(), api.MembershipRoleViewer)
	}
	choir.owner.save(invites[:199]...)

	requireRejected(t, choir.owner.push(invites[199]), api.OpErrorCodeMemberLimit)
	requireApplied(t, choir.owner.pushDelete(invites[0]))
	choir.owner.save(invites[199])
}
