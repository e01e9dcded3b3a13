package recordsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
	"rastrum/server/internal/database/query"
	"rastrum/server/internal/emailaddress"
	"rastrum/server/internal/timestamp"
)

// maxMemberCount includes the owner and pending invites.
const maxMemberCount = 200

func newMembershipTable(queries *query.Queries) *table[query.Membership] {
	return newTable(table[query.Membership]{
		entity:     api.EntityMembership,
		getID:      func(row query.Membership) uuid.UUID { return row.ID },
		toRecord:   toMembershipRecord,
		selectRows: queries.ListMemberships,
		upsertRows: adaptUpsert(queries.UpsertMembership, func(row query.Membership) query.UpsertMembershipParams {
			return query.UpsertMembershipParams(row)
		}),
		deleteByID: queries.DeleteMemberships,
	})
}

func toMembershipRecord(row query.Membership) any {
	return api.Membership{
		ID:          row.ID,
		WorkspaceID: row.WorkspaceID,
		UserID:      toNullable(row.UserID),
		InviteEmail: row.InviteEmail,
		DisplayName: &row.DisplayName,
		Role:        row.Role,
		State:       row.State,
		InvitedAt:   new(timestamp.From(row.InvitedAt)),
		UpdatedAt:   timestamp.From(row.UpdatedAt),
	}
}

// findMembership looks up the membership that body names, by id and then by its natural key.
func (tx *Transaction) findMembership(ctx context.Context, body api.Membership) (query.Membership, bool, error) {
	if row, exists, err := tx.memberships.get(ctx, body.ID); err != nil || exists {
		return row, exists, err
	}
	memberships, err := tx.listMemberships(ctx, body.WorkspaceID)
	if err != nil {
		return query.Membership{}, false, err
	}
	email, addressError := emailaddress.Normalize(body.InviteEmail)
	for _, row := range memberships {
		if addressError == nil && row.InviteEmail == email {
			return *row, true, nil
		}
	}
	return query.Membership{}, false, nil
}

// applyMembership is the state machine invited → active → left → invited. ActivateInvites makes the first transition.
func (tx *Transaction) applyMembership(ctx context.Context, op operation, body api.Membership) error {
	workspace, err := getParent(ctx, tx, tx.workspaces, body.WorkspaceID)
	if err != nil {
		return err
	}
	row, exists, err := tx.findMembership(ctx, body)
	if err != nil {
		return err
	}
	isLeaving := op.isDeleted || body.State == api.MembershipStateLeft
	isWorkspaceOwner := workspace.OwnerID == tx.User.ID && workspace.DeletedAt == nil
	isOwnMembership := equalPointers(row.UserID, &tx.User.ID)
	isOwnerMembership := row.Role == api.MembershipRoleOwner

	switch {
	case exists && row.WorkspaceID != workspace.ID:
		return reject(api.OpErrorCodeForbidden, "workspaceId of %s cannot change", op.key)
	case !isWorkspaceOwner && (!isOwnMembership || !isLeaving):
		return reject(api.OpErrorCodeForbidden, "only the owner manages the members of workspace id=%s", workspace.ID)
	case isLeaving && isOwnerMembership:
		return reject(api.OpErrorCodeOwnerCannotLeave, "the owner cannot leave workspace id=%s", workspace.ID)
	case isLeaving && exists:
		return tx.endMembership(ctx, op, row)
	case isOwnerMembership != (body.Role == api.MembershipRoleOwner):
		return reject(api.OpErrorCodeForbidden, "the owner of workspace id=%s cannot change", workspace.ID)
	case !exists:
		return tx.createMembership(ctx, op, body, isLeaving)
	case row.State == api.MembershipStateLeft:
		return tx.renewInvite(ctx, op, body, row)
	}
	return tx.changeRole(op, body, row)
}

func (tx *Transaction) createMembership(ctx context.Context, op operation, body api.Membership, isLeaving bool) error {
	email, err := emailaddress.Normalize(body.InviteEmail)
	if err != nil {
		return reject(api.OpErrorCodeInvalidRecord, "inviteEmail: %v", err)
	}
	row := query.Membership{
		ID: body.ID, WorkspaceID: body.WorkspaceID, InviteEmail: email, Role: body.Role, State: api.MembershipStateLeft,
	}
	row.UpdatedAt, row.LastOpID = op.resolveTime(row.UpdatedAt), op.id
	row.InvitedAt = getInviteTime(body, row.UpdatedAt)
	if !isLeaving {
		if err := tx.invite(ctx, &row); err != nil {
			return err
		}
	}
	tx.addMembership(row)
	return nil
}

// renewInvite reverses "left" only for an explicit new invite. A role change from a device that still shows the first
// invite has the same state, but not a later invitedAt.
func (tx *Transaction) renewInvite(ctx context.Context, op operation, body api.Membership, row query.Membership) error {
	updatedAt := op.resolveTime(row.UpdatedAt)
	invitedAt := getInviteTime(body, updatedAt)
	if body.State != api.MembershipStateInvited || !updatedAt.After(row.UpdatedAt) || !invitedAt.After(row.InvitedAt) {
		return errSuperseded
	}
	if err := tx.invite(ctx, &row); err != nil {
		return err
	}
	row.Role, row.InvitedAt, row.UpdatedAt, row.LastOpID = body.Role, invitedAt, updatedAt, op.id
	tx.memberships.put(row)
	return nil
}

func getInviteTime(body api.Membership, updatedAt time.Time) time.Time {
	if body.InvitedAt == nil || body.InvitedAt.After(updatedAt) {
		return updatedAt
	}
	return body.InvitedAt.Time
}

// invite checks the limits, sets the state of row to invited, and has its mail queued.
func (tx *Transaction) invite(ctx context.Context, row *query.Membership) error {
	memberships, err := tx.listMemberships(ctx, row.WorkspaceID)
	if err != nil {
		return err
	}
	memberCount := 0
	for _, membership := range memberships {
		if membership.State != api.MembershipStateLeft {
			memberCount++
		}
	}
	if memberCount >= maxMemberCount {
		return reject(api.OpErrorCodeMemberLimit, "workspace id=%s has %d members", row.WorkspaceID, maxMemberCount)
	}
	err = tx.limits.InvitesPerUser.Consume(ctx, tx.Queries, tx.User.ID.String())
	if limitError, ok := errors.AsType[*apierror.Error](err); ok {
		return reject(api.OpErrorCodeRateLimited, "%s", limitError.Detail)
	}
	if err != nil {
		return err
	}
	row.State, row.UserID, row.DisplayName = api.MembershipStateInvited, nil, ""
	tx.invitedMembershipIDs = append(tx.invitedMembershipIDs, row.ID)
	return nil
}

func (tx *Transaction) changeRole(op operation, body api.Membership, row query.Membership) error {
	if !op.advanceRevision(&row.UpdatedAt, &row.LastOpID, new(*time.Time)) {
		return errSuperseded
	}
	row.Role = body.Role
	if body.InvitedAt != nil {
		row.InvitedAt = getLaterTime(row.InvitedAt, getInviteTime(body, row.UpdatedAt))
	}
	tx.memberships.put(row)
	return nil
}

// endMembership wins whatever the op's time, so that a concurrent role change cannot keep a removed member in.
func (tx *Transaction) endMembership(ctx context.Context, op operation, row query.Membership) error {
	if row.State == api.MembershipStateActive {
		member := workspaceMember{row.WorkspaceID, *row.UserID}
		if err := tx.deleteShareLinksOfMember(ctx, member); err != nil {
			return err
		}
		tx.scope.members.add(member)
	}
	row.State = api.MembershipStateLeft
	row.UpdatedAt, row.LastOpID = getLaterTime(row.UpdatedAt, op.resolveTime(row.UpdatedAt)), op.id
	tx.memberships.put(row)
	return nil
}

func (tx *Transaction) deleteShareLinksOfMember(ctx context.Context, member workspaceMember) error {
	rows, err := tx.Queries.ListShareLinksBySharer(ctx, query.ListShareLinksBySharerParams{
		WorkspaceID: member.workspaceID, SharedBy: member.userID,
	})
	if err != nil {
		return fmt.Errorf("load share links of user id=%s: %w", member.userID, err)
	}
	tx.shareLinks.cacheRows(rows)
	links := tx.shareLinks.filterCached(func(link *query.ShareLink) bool {
		return link.WorkspaceID == member.workspaceID && link.SharedBy == member.userID && link.DeletedAt == nil
	})
	for _, link := range links {
		link.UpdatedAt, link.DeletedAt = getTimeAfter(link.UpdatedAt, tx.now), &tx.now
		tx.shareLinks.put(link)
		tx.scope.shares.add(workspaceScore{link.WorkspaceID, link.ScoreID})
	}
	return nil
}
