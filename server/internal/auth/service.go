// Package auth manages accounts, passwords, sessions and one-time codes.
package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/emailaddress"
	"rastrum/server/internal/ratelimit"
	"rastrum/server/internal/realtime"
	"rastrum/server/internal/recordsync"
	"rastrum/server/internal/timestamp"
)

// Service implements the account use cases.
type Service struct {
	Database *database.Database
	Records  *recordsync.Service
	Limits   ratelimit.Limits
	// Secret signs tokens and keys the hashes of one-time codes.
	Secret          []byte
	BcryptCost      int
	SessionLifetime time.Duration
	// Publish announces revoked sessions to open sockets. It must not block.
	Publish func(realtime.Notification)
	// WakeJobs is called after mail or the deletion of files is queued.
	WakeJobs func()
}

// SignUp creates an account, queues its verification mail and starts a session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	displayName, err := normalizeDisplayName(request.DisplayName)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return api.Session{}, err
	}
	var session api.Session
	err = s.Database.RunTransaction(ctx, func(queries *query.Queries) error {
		user, err := createUser(ctx, queries, query.CreateUserParams{
			ID: uuid.New(), Email: email, DisplayName: displayName, PasswordHash: passwordHash,
		})
		if err != nil {
			return err
		}
		if err := s.queueCodeMail(ctx, queries, user, query.MailKindVerification); err != nil {
			return err
		}
		session, err = s.createSession(ctx, queries, user)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	s.WakeJobs()
	return session, nil
}

func createUser(ctx context.Context, queries *query.Queries, params query.CreateUserParams) (query.User, error) {
	user, err := queries.CreateUser(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return query.User{}, apierror.New(api.ErrorCodeEmailTaken, "the address already has an account")
	}
	if err != nil {
		return query.User{}, fmt.Errorf("create user: %w", err)
	}
	if err := queries.CreateSyncCursor(ctx, user.ID); err != nil {
		return query.User{}, fmt.Errorf("create sync cursor of user id=%s: %w", user.ID, err)
	}
	return user, nil
}

// LogIn checks the password, activates the user's invites and starts a session.
func (s *Service) LogIn(ctx context.Context, request api.LogInRequest, clientAddress string) (api.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	// An unknown address has no password hash, and fails the check like a wrong password.
	user, err := s.Database.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, fmt.Errorf("get user by email: %w", err)
	}
	user.Email = email
	if err := s.checkPassword(ctx, user, request.Password, clientAddress); err != nil {
		return api.Session{}, err
	}
	if err := s.Records.ActivateInvites(ctx, user.ID); err != nil {
		return api.Session{}, err
	}
	return s.createSession(ctx, s.Database.Queries, user)
}

// GetUser returns a user's profile.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := s.loadUser(ctx, userID)
	return toAPIUser(user), err
}

// UpdateUser changes the display name, on the user's memberships too.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, request api.UpdateUserRequest) (api.User, error) {
	displayName, err := normalizeDisplayName(request.DisplayName)
	if err != nil {
		return api.User{}, err
	}
	var user query.User
	err = s.Records.RunTransaction(ctx, userID, func(tx *recordsync.Transaction) error {
		user, err = tx.Queries.UpdateDisplayName(ctx, query.UpdateDisplayNameParams{ID: userID, DisplayName: displayName})
		if err != nil {
			return fmt.Errorf("update display name of user id=%s: %w", userID, err)
		}
		return tx.RenameMemberships(ctx, displayName)
	})
	return toAPIUser(user), err
}

// DeleteUser checks the password and deletes the account with all that it owns.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID, password, clientAddress string) error {
	user, err := s.loadUser(ctx, userID)
	if err != nil {
		return err
	}
	if err := s.checkPassword(ctx, user, password, clientAddress); err != nil {
		return err
	}
	err = s.Records.RunTransaction(ctx, userID, func(tx *recordsync.Transaction) error { return tx.DeleteUser(ctx) })
	if err != nil {
		return err
	}
	s.announceRevocation(userID)
	s.WakeJobs()
	return nil
}

func (s *Service) loadUser(ctx context.Context, userID uuid.UUID) (query.User, error) {
	user, err := s.Database.GetUser(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return query.User{}, apierror.New(api.ErrorCodeUnauthorized, "user id=%s is deleted", userID)
	}
	if err != nil {
		return query.User{}, fmt.Errorf("get user id=%s: %w", userID, err)
	}
	return user, nil
}

func normalizeEmail(text string) (string, error) {
	email, err := emailaddress.Normalize(text)
	if err != nil {
		return "", apierror.New(api.ErrorCodeInvalidRequest, "email: %v", err)
	}
	return email, nil
}

// normalizeDisplayName collapses white space, line breaks included.
func normalizeDisplayName(text string) (string, error) {
	displayName := strings.Join(strings.Fields(text), " ")
	if displayName == "" {
		return "", apierror.New(api.ErrorCodeInvalidRequest, "displayName is blank")
	}
	return displayName, nil
}

func toAPIUser(user query.User) api.User {
	return api.User{
		ID:            user.ID,
		Email:         user.Email,
		DisplayName:   user.DisplayName,
		EmailVerified: user.EmailVerified,
		CreatedAt:     timestamp.From(user.CreatedAt),
	}
}
