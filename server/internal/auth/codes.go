package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
)

const (
	// CodeLifetime is how long a one-time code is valid.
	CodeLifetime        = 15 * time.Minute
	maxCodeAttemptCount = 5
	possibleCodeCount   = 1_000_000
)

type codeAttempt struct {
	userID        uuid.UUID
	email         string
	purpose       query.CodePurpose
	code          string
	clientAddress string
}

// IssueCode replaces the user's code for purpose with a random one. The mail job calls it just before sending, so the
// code is never stored in clear and its lifetime is not spent waiting for SMTP.
func (s *Service) IssueCode(ctx context.Context, userID uuid.UUID, purpose query.CodePurpose) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.Database.UpsertCode(ctx, query.UpsertCodeParams{
		UserID: userID, Purpose: purpose, CodeHash: s.hashCode(userID, purpose, code), ExpiresAt: time.Now().Add(CodeLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("store code of user id=%s: %w", userID, err)
	}
	return code, nil
}

// VerifyEmail marks the address as verified and activates its invites. Repeating it is harmless.
func (s *Service) VerifyEmail(ctx context.Context, userID uuid.UUID, code, clientAddress string) (api.User, error) {
	user, err := s.loadUser(ctx, userID)
	if err != nil || user.EmailVerified {
		return toAPIUser(user), err
	}
	attempt := codeAttempt{userID, user.Email, query.CodePurposeVerification, code, clientAddress}
	err = s.redeemCode(ctx, attempt, func(queries *query.Queries) error {
		if user, err = queries.MarkEmailVerified(ctx, userID); err != nil {
			return fmt.Errorf("verify address of user id=%s: %w", userID, err)
		}
		return nil
	})
	if err != nil {
		return api.User{}, err
	}
	return toAPIUser(user), s.Records.ActivateInvites(ctx, userID)
}

// ResendVerification queues a mail with a new verification code, unless the address is verified.
func (s *Service) ResendVerification(ctx context.Context, userID uuid.UUID) error {
	user, err := s.loadUser(ctx, userID)
	if err != nil || user.EmailVerified {
		return err
	}
	defer s.WakeJobs()
	return s.queueCodeMail(ctx, s.Database.Queries, user, query.MailKindVerification)
}

func (s *Service) queueCodeMail(ctx context.Context, queries *query.Queries, user query.User, kind query.MailKind) error {
	if err := s.limitCodeMails(ctx, queries, user.Email, kind); err != nil {
		return err
	}
	if err := queries.QueueCodeMail(ctx, query.QueueCodeMailParams{Kind: kind, UserID: user.ID}); err != nil {
		return fmt.Errorf("queue mail kind=%s for user id=%s: %w", kind, user.ID, err)
	}
	return nil
}

func (s *Service) limitCodeMails(ctx context.Context, queries *query.Queries, email string, kind query.MailKind) error {
	return s.Limits.MailsPerAddress.Consume(ctx, queries, string(kind)+":"+email)
}

// redeemCode checks a code, then deletes it and runs work in one transaction.
func (s *Service) redeemCode(ctx context.Context, attempt codeAttempt, work func(*query.Queries) error) error {
	codeHash := s.hashCode(attempt.userID, attempt.purpose, strings.TrimSpace(attempt.code))
	account := string(attempt.purpose) + ":" + attempt.email
	err := s.limitFailures(ctx, account, attempt.clientAddress, func() error {
		return s.Limits.CodeFailuresPerAccount.CountFailure(ctx, s.Database.Queries, account, func() error {
			return s.checkCodeHash(ctx, attempt, codeHash)
		})
	})
	if err != nil {
		return err
	}
	return s.Database.RunTransaction(ctx, func(queries *query.Queries) error {
		rowCount, err := queries.DeleteCode(ctx, query.DeleteCodeParams{
			UserID: attempt.userID, Purpose: attempt.purpose, CodeHash: codeHash,
		})
		if err != nil {
			return fmt.Errorf("delete code of user id=%s: %w", attempt.userID, err)
		}
		if rowCount == 0 {
			return newInvalidCodeError()
		}
		return work(queries)
	})
}

// checkCodeHash uses up one of the stored code's attempts.
func (s *Service) checkCodeHash(ctx context.Context, attempt codeAttempt, codeHash []byte) error {
	storedHash, err := s.Database.CountCodeAttempt(ctx, query.CountCodeAttemptParams{
		UserID: attempt.userID, Purpose: attempt.purpose, MaxAttemptCount: maxCodeAttemptCount,
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("count code attempt of user id=%s: %w", attempt.userID, err)
	}
	if !hmac.Equal(storedHash, codeHash) {
		return newInvalidCodeError()
	}
	return nil
}

// hashCode is keyed, because a plain hash of six digits can be reversed by trying them all.
func (s *Service) hashCode(userID uuid.UUID, purpose query.CodePurpose, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write(fmt.Appendf(nil, "code:%s:%s:%s", userID, purpose, code))
	return mac.Sum(nil)
}

func newInvalidCodeError() error {
	return apierror.New(api.ErrorCodeInvalidCode, "the code is wrong, expired or has no attempts left")
}
