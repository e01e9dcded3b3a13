package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/realtime"
)

// Identity is the result of authenticating a token.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Authenticate verifies a token and checks that its session is not revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, tokenError := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithExpirationRequired(), jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	sessionID, idError := uuid.Parse(claims.ID)
	if tokenError != nil || idError != nil {
		return Identity{}, apierror.New(api.ErrorCodeUnauthorized, "the bearer token is missing, invalid or expired")
	}
	userID, err := s.Database.GetSessionUserID(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Identity{}, apierror.New(api.ErrorCodeUnauthorized, "the session is revoked")
	}
	if err != nil {
		return Identity{}, fmt.Errorf("get session: %w", err)
	}
	return Identity{UserID: userID, SessionID: sessionID}, nil
}

// LogOut revokes a session.
func (s *Service) LogOut(ctx context.Context, identity Identity) error {
	if err := s.Database.DeleteSession(ctx, identity.SessionID); err != nil {
		return fmt.Errorf("delete session of user id=%s: %w", identity.UserID, err)
	}
	s.announceRevocation(identity.UserID)
	return nil
}

func (s *Service) createSession(ctx context.Context, queries *query.Queries, user query.User) (api.Session, error) {
	sessionID, now := uuid.New(), time.Now()
	expiresAt := now.Add(s.SessionLifetime)
	rowCount, err := queries.CreateSession(ctx, query.CreateSessionParams{
		ID: sessionID, UserID: user.ID, PasswordHash: user.PasswordHash, ExpiresAt: expiresAt,
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("create session of user id=%s: %w", user.ID, err)
	}
	if rowCount == 0 {
		return api.Session{}, newInvalidCredentialsError()
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Subject:   user.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.Secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: toAPIUser(user)}, nil
}

// announceRevocation closes the user's sockets whose session is gone.
func (s *Service) announceRevocation(userID uuid.UUID) {
	s.Publish(realtime.Notification{RevalidatedUserIDs: []uuid.UUID{userID}})
}
