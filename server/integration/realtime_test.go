package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

const closeCodeUnauthorized = 4401

// withoutHeartbeats leaves events as the only way that a socket can learn of a change.
var withoutHeartbeats = settings{"HEARTBEAT_INTERVAL": "1h"}

func TestSocketRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	anonymous := sharedServer.newClient(t)
	anonymous.token = "not a token"

	assert.Equal(t, closeCodeUnauthorized, anonymous.dialSocket().waitForCloseCode())
}

func TestPrivateChangeGoesOnlyToTheUsersOwnRoom(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	ownerSocket, viewerSocket := choir.owner.openSocket(), viewer.openSocket()
	require.Equal(t, "joined", viewerSocket.join(formatRoom(choir.workspace)))

	private := choir.owner.create(choir.owner.newAnnotation(choir.score))
	shared := choir.owner.create(choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))

	assert.Equal(t, "user:"+choir.owner.userID, ownerSocket.waitForRecord(private).Room)
	expected := socketMessage{Type: "record:changed", Room: formatRoom(choir.workspace), Entity: "annotation", ID: shared.getID()}
	assert.Equal(t, expected, viewerSocket.waitForType("record:changed"))
}

func TestSocketCannotJoinTheRoomsOfOthers(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	socket := sharedServer.signUp(t).openSocket()

	for _, room := range []string{formatRoom(choir.workspace), "user:" + choir.owner.userID, "workspace:", ""} {
		assert.Equal(t, "join:denied", socket.join(room), room)
	}
}

func TestRemovedMemberIsDroppedFromTheRoom(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, startIsolatedServer(t, withoutHeartbeats))
	member, membership := choir.addMember(api.MembershipRoleViewer)
	socket := member.openSocket()
	require.Equal(t, "joined", socket.join(formatRoom(choir.workspace)))

	requireApplied(t, choir.owner.pushDelete(membership))

	socket.waitForRecord(membership)
	assert.Equal(t, formatRoom(choir.workspace), socket.waitForType("left").Room)
	choir.owner.save(choir.score.edit(nil))
	ownFolder := member.create(member.newFolder())
	assert.Equal(t, ownFolder.getID(), socket.waitForType("record:changed").ID)
	assert.Equal(t, "join:denied", socket.join(formatRoom(choir.workspace)))
}

func TestVerifiedInviteeIsPromptedToPull(t *testing.T) {
	t.Parallel()
	choir, invitee := newEnsemble(t, sharedServer), sharedServer.signUp(t)
	socket := invitee.openSocket()

	socket.waitForRecord(choir.owner.create(newInvite(choir.workspace, invitee.email, api.MembershipRoleViewer)))

	assert.NotNil(t, invitee.pullRecord(choir.workspace))
}

func TestTwoInstancesServeOneUser(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	first, second := deployment.startServer(t, withoutHeartbeats), deployment.startServer(t, withoutHeartbeats)
	waitUntil(t, "both instances have subscribed", func() bool { return deployment.countRelaySubscribers(t) == 2 })
	phone := first.signUp(t)
	tablet := phone.logInOn(second)
	socket := tablet.openSocket()

	score := phone.create(phone.newScore())

	socket.waitForRecord(score)
	assert.NotNil(t, tablet.pullRecord(score))
	requireStatus(t, tablet.get("/blobs/"+score.getText("xmlBlobKey")), http.StatusOK)

	tablet.server = first
	requireStatus(t, tablet.post("/auth/logout", nil), http.StatusNoContent)
	assert.Equal(t, closeCodeUnauthorized, socket.waitForCloseCode())
}
