package recordsync

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/realtime"
)

// ActivateInvites makes the user a member wherever their address is invited, provided that it is verified.
func (s *Service) ActivateInvites(ctx context.Context, userID uuid.UUID) error {
	invites, err := s.Database.ListPendingInvites(ctx, userID)
	if err != nil {
		return fmt.Errorf("list invites of user id=%s: %w", userID, err)
	}
	if len(invites) == 0 {
		return nil
	}
	return s.RunTransaction(ctx, userID, func(tx *Transaction) error {
		return tx.updateMemberships(ctx, invites, func(row *query.Membership) bool {
			if row.State != api.MembershipStateInvited {
				return false
			}
			row.State, row.UserID, row.DisplayName = api.MembershipStateActive, &userID, tx.User.DisplayName
			tx.scope.members.add(workspaceMember{row.WorkspaceID, userID})
			return true
		})
	})
}

// RenameMemberships sets the display name on the user's memberships.
func (tx *Transaction) RenameMemberships(ctx context.Context, displayName string) error {
	memberships, err := tx.Queries.ListMembershipsByUser(ctx, tx.User.ID)
	if err != nil {
		return fmt.Errorf("list memberships of user id=%s: %w", tx.User.ID, err)
	}
	return tx.updateMemberships(ctx, memberships, func(row *query.Membership) bool {
		row.DisplayName = displayName
		return equalPointers(row.UserID, &tx.User.ID)
	})
}

// updateMemberships locks the candidates' workspaces, reads each again, and saves those for which update returns true.
// It leaves updatedAt alone, so that a role change that the owner made offline still applies.
func (tx *Transaction) updateMemberships(ctx context.Context, candidates []query.Membership, update func(*query.Membership) bool) error {
	var locks query.LockWorkspacesParams
	for _, candidate := range candidates {
		locks.WorkspaceIDs = append(locks.WorkspaceIDs, candidate.WorkspaceID)
	}
	if err := tx.lockParents(ctx, locks); err != nil {
		return err
	}
	for _, candidate := range candidates {
		row, exists, err := tx.memberships.get(ctx, candidate.ID)
		if err != nil {
			return err
		}
		if exists && update(&row) {
			tx.memberships.put(row)
		}
	}
	return nil
}

// announceInvites queues the invite mails. It also logs each invite for a verified invitee, which prompts the pull
// that activates it.
func (tx *Transaction) announceInvites(ctx context.Context) error {
	if len(tx.invitedMembershipIDs) == 0 {
		return nil
	}
	if err := tx.Queries.QueueInviteMails(ctx, tx.invitedMembershipIDs); err != nil {
		return fmt.Errorf("queue invite mails: %w", err)
	}
	var emails []string
	keysByEmail := map[string]set[recordKey]{}
	for _, id := range tx.invitedMembershipIDs {
		email := tx.memberships.rows[id].InviteEmail
		if keysByEmail[email] == nil {
			keysByEmail[email], emails = set[recordKey]{}, append(emails, email)
		}
		keysByEmail[email].add(recordKey{api.EntityMembership, id})
	}
	invitees, err := tx.Queries.ListVerifiedUsersByEmail(ctx, emails)
	if err != nil {
		return fmt.Errorf("list verified invitees: %w", err)
	}
	for _, invitee := range invitees {
		tx.deliveries = append(tx.deliveries, delivery{
			room: realtime.FormatUserRoom(invitee.ID), userIDs: []uuid.UUID{invitee.ID}, keys: keysByEmail[invitee.Email],
		})
	}
	return nil
}

// ResendInvite queues the mail of a pending invite to one of the user's workspaces again.
func (s *Service) ResendInvite(ctx context.Context, userID, membershipID uuid.UUID) error {
	invite, err := s.Database.GetInvite(ctx, membershipID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("get invite id=%s: %w", membershipID, err)
	}
	if err != nil || invite.OwnerID != userID {
		return apierror.New(api.ErrorCodeNotFound, "the user's workspaces have no membership id=%s", membershipID)
	}
	if invite.State != api.MembershipStateInvited {
		return apierror.New(api.ErrorCodeInviteNotPending, "membership id=%s has state=%s", membershipID, invite.State)
	}
	if err := s.Limits.MailsPerAddress.Consume(ctx, s.Database.Queries, "invite:"+membershipID.String()); err != nil {
		return err
	}
	if err := s.Limits.InvitesPerUser.Consume(ctx, s.Database.Queries, userID.String()); err != nil {
		return err
	}
	if err := s.Database.QueueInviteMails(ctx, []uuid.UUID{membershipID}); err != nil {
		return fmt.Errorf("queue mail of invite id=%s: %w", membershipID, err)
	}
	s.WakeJobs()
	return nil
}
