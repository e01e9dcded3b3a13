package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

func TestInviteMailKeepsUserTextAsText(t *testing.T) {
	t.Parallel()
	owner, email := sharedServer.signUp(t), newEmail()
	requireStatus(t, owner.sendJSON(http.MethodPatch, "/me", object{"displayName": "Dirigentin <b>Ö</b>"}), http.StatusOK)
	workspace := owner.create(owner.newWorkspace().edit(object{"name": "<i>Choir</i>\r\nBcc: other@example.com"}))

	owner.save(newInvite(workspace, email, api.MembershipRoleEditor))

	invite := sharedServer.smtp.takeMail(t, email, "invited")
	assert.Equal(t, "Dirigentin <b>Ö</b> invited you to <i>Choir</i> Bcc: other@example.com on Rastrum", invite.subject)
	assert.Empty(t, invite.header.Get("Bcc"))
	assert.Contains(t, invite.text, "Join <i>Choir</i>")
	assert.Contains(t, invite.html, "Join &lt;i&gt;Choir&lt;/i&gt;")
	assert.NotContains(t, invite.html, "<b>")
}

func TestInviteMailSaysWhatTheInviteeStillHasToDo(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	for email, expectedSteps := range map[string]string{
		newEmail(): "create an account.*\n- Verify.*\n- Find",
		sharedServer.signUpUnverified(t, newEmail()).email: "sign in.*\n- Verify.*\n- Find",
		sharedServer.signUp(t).email:                       "sign in.*\n- Find",
	} {
		choir.owner.save(newInvite(choir.workspace, email, api.MembershipRoleViewer))
		assert.Regexp(t, expectedSteps, sharedServer.smtp.takeMail(t, email, "invited").text)
	}
}

func TestOnlyTheOwnerResendsAPendingInvite(t *testing.T) {
	t.Parallel()
	choir, email := newEnsemble(t, sharedServer), newEmail()
	editor, membership := choir.addMember(api.MembershipRoleEditor)
	path := "/memberships/" + choir.owner.create(newInvite(choir.workspace, email, api.MembershipRoleViewer)).getID() + "/resend-invite"
	sharedServer.smtp.takeMail(t, email, "invited")

	requireStatus(t, choir.owner.post(path, nil), http.StatusNoContent)

	sharedServer.smtp.takeMail(t, email, "invited")
	requireProblem(t, editor.post(path, nil), http.StatusNotFound, api.ErrorCodeNotFound)
	active := choir.owner.post("/memberships/"+membership.getID()+"/resend-invite", nil)
	requireProblem(t, active, http.StatusConflict, api.ErrorCodeInviteNotPending)
}

func TestMailToAnUnknownMailboxIsNotRetried(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)

	invite := choir.owner.create(newInvite(choir.workspace, unknownMailboxPrefix+newEmail(), api.MembershipRoleViewer))

	waitUntil(t, "the mail is abandoned", func() bool {
		return sharedServer.countRows(t, "outgoing_mails WHERE membership_id = $1", invite.getID()) == 0
	})
}

func TestMailSurvivesSMTPBeingDownAndRedisBeingEmptied(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	smtpProxy := startProxy(t, "tcp", deployment.smtp.address)
	smtpProxy.cut()
	s := deployment.startServer(t, settings{"SMTP_URL": "smtp://" + smtpProxy.address})
	choir, user := newEnsemble(t, s), s.signUpUnverified(t, newEmail())
	invite := choir.owner.create(newInvite(choir.workspace, newEmail(), api.MembershipRoleViewer))
	withdrawn := choir.owner.create(newInvite(choir.workspace, newEmail(), api.MembershipRoleViewer))
	requireApplied(t, choir.owner.pushDelete(withdrawn))
	waitUntil(t, "both mails have failed", func() bool {
		return strings.Contains(s.readLog(), "send mail kind=invite") && strings.Contains(s.readLog(), "send mail kind=verification")
	})

	require.NoError(t, deployment.deleteRedisKeys())
	smtpProxy.restore()

	waitUntil(t, "no mail is owed", func() bool { return s.countRows(t, "outgoing_mails") == 0 })
	assert.Len(t, s.smtp.listMails(invite.getText("inviteEmail")), 1)
	assert.Empty(t, s.smtp.listMails(withdrawn.getText("inviteEmail")))
	code := s.smtp.takeCode(t, user.email, "verification")
	requireStatus(t, user.post("/auth/verify-email", object{"verificationCode": code}), http.StatusOK)
}
