package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
)

const (
	minPasswordBytes = 8
	// bcrypt ignores everything after this many bytes.
	maxPasswordBytes = 72
)

// ChangePassword checks the current password, sets the new one and revokes the user's other sessions.
func (s *Service) ChangePassword(ctx context.Context, identity Identity, request api.ChangePasswordRequest, clientAddress string) error {
	user, err := s.loadUser(ctx, identity.UserID)
	if err != nil {
		return err
	}
	if err := s.checkPassword(ctx, user, request.CurrentPassword, clientAddress); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(request.NewPassword)
	if err != nil {
		return err
	}
	err = s.Database.RunTransaction(ctx, func(queries *query.Queries) error {
		return setPassword(ctx, queries, identity, passwordHash)
	})
	if err != nil {
		return err
	}
	s.announceRevocation(user.ID)
	return nil
}

// RequestPasswordReset queues a mail with a reset code if the address has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.PasswordResetCodeRequest) error {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return err
	}
	user, err := s.Database.GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		// The limit applies all the same, so that it does not reveal which addresses have accounts.
		return s.limitCodeMails(ctx, s.Database.Queries, email, query.MailKindPasswordReset)
	}
	if err != nil {
		return fmt.Errorf("get user by email: %w", err)
	}
	defer s.WakeJobs()
	return s.queueCodeMail(ctx, s.Database.Queries, user, query.MailKindPasswordReset)
}

// ResetPassword sets the password, revokes all sessions and starts a new one. The code also proves the address.
func (s *Service) ResetPassword(ctx context.Context, request api.ResetPasswordRequest, clientAddress string) (api.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword(request.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	// An unknown address has no code, and fails the check like a wrong one.
	user, err := s.Database.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, fmt.Errorf("get user by email: %w", err)
	}
	var session api.Session
	attempt := codeAttempt{user.ID, email, query.CodePurposePasswordReset, request.ResetCode, clientAddress}
	err = s.redeemCode(ctx, attempt, func(queries *query.Queries) error {
		if err := setPassword(ctx, queries, Identity{UserID: user.ID, SessionID: uuid.Nil}, passwordHash); err != nil {
			return err
		}
		verifiedUser, err := queries.MarkEmailVerified(ctx, user.ID)
		if err != nil {
			return fmt.Errorf("verify address of user id=%s: %w", user.ID, err)
		}
		session, err = s.createSession(ctx, queries, verifiedUser)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	s.announceRevocation(user.ID)
	return session, s.Records.ActivateInvites(ctx, user.ID)
}

// setPassword revokes every session of the user except that of kept.
func setPassword(ctx context.Context, queries *query.Queries, kept Identity, passwordHash []byte) error {
	err := queries.UpdatePasswordHash(ctx, query.UpdatePasswordHashParams{ID: kept.UserID, PasswordHash: passwordHash})
	if err != nil {
		return fmt.Errorf("update password of user id=%s: %w", kept.UserID, err)
	}
	err = queries.DeleteOtherSessions(ctx, query.DeleteOtherSessionsParams{UserID: kept.UserID, KeptSessionID: kept.SessionID})
	if err != nil {
		return fmt.Errorf("revoke sessions of user id=%s: %w", kept.UserID, err)
	}
	return nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if len(password) < minPasswordBytes || len(password) > maxPasswordBytes {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "password must have %d to %d bytes", minPasswordBytes, maxPasswordBytes)
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return passwordHash, nil
}

func (s *Service) checkPassword(ctx context.Context, user query.User, password, clientAddress string) error {
	return s.limitFailures(ctx, "password:"+user.Email, clientAddress, func() error {
		if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) != nil {
			return newInvalidCredentialsError()
		}
		return nil
	})
}

// limitFailures runs attempt within the account's limits for one client address and for all of them.
func (s *Service) limitFailures(ctx context.Context, account, clientAddress string, attempt func() error) error {
	return s.Limits.FailuresPerAccountAndIP.CountFailure(ctx, s.Database.Queries, account+" "+clientAddress, func() error {
		return s.Limits.FailuresPerAccount.CountFailure(ctx, s.Database.Queries, account, attempt)
	})
}

func newInvalidCredentialsError() error {
	return apierror.New(api.ErrorCodeInvalidCredentials, "the email or password is wrong")
}
