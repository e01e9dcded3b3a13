// Package mail sends the mail that is recorded as owed in PostgreSQL.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/auth"
	"rastrum/server/internal/database"
	"rastrum/server/internal/database/query"
)

const (
	// SendTimeout bounds one attempt, and is the lease on its row.
	SendTimeout       = time.Minute
	initialRetryDelay = time.Second
	maxRetryDoublings = 6
	maxMailAge        = 7 * 24 * time.Hour
)

// errObsolete means that the reason for a mail has gone, such as an invite that was withdrawn.
var errObsolete = errors.New("mail is obsolete")

// Outbox sends the rows of outgoing_mails. Delivery is at least once.
type Outbox struct {
	Database *database.Database
	Accounts *auth.Service
	Sender   *SMTPSender
}

// Send attempts one mail if it is due, and deletes it or schedules the next attempt.
func (o *Outbox) Send(ctx context.Context, mailID uuid.UUID) error {
	row, err := o.Database.ClaimMail(ctx, query.ClaimMailParams{ID: mailID, Lease: SendTimeout})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim mail: %w", err)
	}
	err = o.deliver(ctx, row)
	switch {
	case err == nil, errors.Is(err, errObsolete):
		return o.Database.DeleteMail(ctx, mailID)
	case errors.Is(err, errRecipientRefused), time.Since(row.CreatedAt) > maxMailAge:
		return errors.Join(fmt.Errorf("abandon mail kind=%s: %w", row.Kind, err), o.Database.DeleteMail(ctx, mailID))
	}
	delay := initialRetryDelay << min(row.AttemptCount-1, maxRetryDoublings)
	return errors.Join(
		fmt.Errorf("send mail kind=%s attempt=%d: %w", row.Kind, row.AttemptCount, err),
		o.Database.PostponeMail(ctx, query.PostponeMailParams{ID: mailID, Delay: delay}),
	)
}

func (o *Outbox) deliver(ctx context.Context, row query.OutgoingMail) error {
	switch row.Kind {
	case query.MailKindVerification:
		return o.deliverCode(ctx, *row.UserID, query.CodePurposeVerification, composeVerification)
	case query.MailKindPasswordReset:
		return o.deliverCode(ctx, *row.UserID, query.CodePurposePasswordReset, composePasswordReset)
	case query.MailKindInvite:
		return o.deliverInvite(ctx, *row.MembershipID)
	}
	return fmt.Errorf("unknown mail kind=%s", row.Kind)
}

func (o *Outbox) deliverCode(ctx context.Context, userID uuid.UUID, purpose query.CodePurpose, compose func(code string) content) error {
	user, err := o.Database.GetUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("get user id=%s: %w", userID, err)
	}
	if purpose == query.CodePurposeVerification && user.EmailVerified {
		return errObsolete
	}
	code, err := o.Accounts.IssueCode(ctx, userID, purpose)
	if err != nil {
		return err
	}
	return o.Sender.send(ctx, user.Email, compose(code))
}

// deliverInvite also mails an invitee whose app has already activated the membership.
func (o *Outbox) deliverInvite(ctx context.Context, membershipID uuid.UUID) error {
	invite, err := o.Database.GetInvite(ctx, membershipID)
	if errors.Is(err, pgx.ErrNoRows) || invite.State == api.MembershipStateLeft {
		return errObsolete
	}
	if err != nil {
		return fmt.Errorf("get invite id=%s: %w", membershipID, err)
	}
	return o.Sender.send(ctx, invite.InviteEmail, composeInvite(invite))
}
