package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"rastrum/server/api"
	"rastrum/server/internal/auth"
	"rastrum/server/internal/database/query"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
)

// content is the wording of one mail, which both templates lay out.
type content struct {
	Subject      string
	Heading      string
	Introduction string
	Code         string
	Steps        []string
	Footer       string
}

// The code mails do not greet by name: anyone can sign up with another person's address and a name of their choice.

func composeVerification(code string) content {
	return content{
		Subject:      "Your Rastrum verification code",
		Heading:      "Verify your email address",
		Introduction: "Enter this code in Rastrum. Once your address is verified, any workspace you were invited to appears.",
		Code:         code,
		Footer:       describeCodeLifetime() + " If you didn't create a Rastrum account, you can ignore this email.",
	}
}

func composePasswordReset(code string) content {
	return content{
		Subject:      "Your Rastrum password reset code",
		Heading:      "Reset your password",
		Introduction: "Enter this code in Rastrum to choose a new password. Your other devices will be signed out.",
		Code:         code,
		Footer:       describeCodeLifetime() + " If you didn't ask for it, ignore this email and your password stays the same.",
	}
}

func describeCodeLifetime() string {
	return fmt.Sprintf("The code works for %.0f minutes.", auth.CodeLifetime.Minutes())
}

func composeInvite(invite query.GetInviteRow) content {
	workspaceName := strings.Join(strings.Fields(invite.WorkspaceName), " ")
	abilities := "As a viewer you can read its scores, setlists and rehearsal plans, even offline, and keep your own private marks."
	if invite.Role == api.MembershipRoleEditor {
		abilities = "As an editor you can share scores, add marks for everyone, and plan setlists and rehearsals."
	}
	return content{
		Subject:      fmt.Sprintf("%s invited you to %s on Rastrum", invite.OwnerName, workspaceName),
		Heading:      "Join " + workspaceName,
		Introduction: fmt.Sprintf("%s invited you to a workspace on Rastrum, the sheet music app. %s", invite.OwnerName, abilities),
		Steps:        listInviteSteps(invite, workspaceName),
		Footer:       "If you weren't expecting this invitation, you can ignore this email.",
	}
}

func listInviteSteps(invite query.GetInviteRow, workspaceName string) []string {
	openWorkspace := fmt.Sprintf("Find %s under Workspaces.", workspaceName)
	signIn := fmt.Sprintf("Open Rastrum and sign in as %s.", invite.InviteEmail)
	switch {
	case invite.IsVerified:
		return []string{signIn, openWorkspace}
	case invite.HasAccount:
		return []string{signIn, "Verify your email address in Settings. We'll send you a six-digit code.", openWorkspace}
	}
	return []string{
		fmt.Sprintf("Install Rastrum on your phone or tablet and create an account with %s.", invite.InviteEmail),
		"Verify your email address with the six-digit code we send you.",
		openWorkspace,
	}
}
