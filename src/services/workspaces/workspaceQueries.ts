import type { MembershipRecord } from '../../storage/entities';
import {
    countWorkspaceContents,
    selectJoinedWorkspaces,
    selectMemberships,
    selectShareLinks,
    type JoinedWorkspace,
    type WorkspaceCounts,
} from '../../storage/workspaces/workspaceRepository';
import type { Account } from '../account/Account';
import { RuleViolationError } from '../account/RuleViolationError';
import { hasPermission, type WorkspacePermission, type WorkspaceRole } from '../permissions';

export type WorkspaceSummary = JoinedWorkspace & WorkspaceCounts;

export interface Member {
    readonly membershipId: string;
    readonly userId: string | null;
    /** The address stands in for the name until the invite is accepted. */
    readonly displayName: string;
    /** Empty unless the user owns the workspace or is this member. */
    readonly email: string;
    readonly role: WorkspaceRole;
    readonly isCurrentUser: boolean;
    /** Set while the invite has not been accepted. */
    readonly invitedAt: string | null;
}

export interface ScoreWorkspace extends JoinedWorkspace {
    /** The active members, the user included. */
    readonly members: readonly Member[];
}

const ROLE_ORDER: readonly WorkspaceRole[] = ['owner', 'editor', 'viewer'];

const compareNames = new Intl.Collator().compare;

export function listJoinedWorkspaces(account: Account): JoinedWorkspace[] {
    return selectJoinedWorkspaces(account.db, account.userId).sort((left, right) =>
        compareNames(left.name, right.name),
    );
}

export function listWorkspaces(account: Account): WorkspaceSummary[] {
    return listJoinedWorkspaces(account).map((workspace) => ({
        ...workspace,
        ...countWorkspaceContents(account.db, workspace.id),
    }));
}

/** Null for a workspace that is deleted or in which the user is not an active member. */
export function findWorkspace(account: Account, workspaceId: string | null): JoinedWorkspace | null {
    return listJoinedWorkspaces(account).find((workspace) => workspace.id === workspaceId) ?? null;
}

export function getWorkspaceRole(account: Account, workspaceId: string): WorkspaceRole | null {
    return findWorkspace(account, workspaceId)?.role ?? null;
}

/** `workspaceId` is null for a personal record, which needs no permission. */
export function assertPermission(account: Account, workspaceId: string | null, permission: WorkspacePermission): void {
    if (workspaceId !== null && !hasPermission(getWorkspaceRole(account, workspaceId), permission)) {
        throw new RuleViolationError(
            `check permission=${permission} workspaceId=${workspaceId}: denied`,
            'Your role in this workspace doesn’t allow that. Ask its owner.',
        );
    }
}

/** Pairs records with their workspace, and drops those of a workspace that the user has left or deleted. */
export function attachWorkspaces<Plan extends { readonly workspaceId: string | null }>(
    account: Account,
    plans: readonly Plan[],
): (Plan & { readonly workspace: JoinedWorkspace | null })[] {
    const workspacesById = new Map(listJoinedWorkspaces(account).map((workspace) => [workspace.id, workspace]));
    return plans
        .filter(({ workspaceId }) => workspaceId === null || workspacesById.has(workspaceId))
        .map((plan) => ({ ...plan, workspace: workspacesById.get(plan.workspaceId ?? '') ?? null }));
}

function convertToMember(membership: MembershipRecord, userId: string): Member {
    const isInvited = membership.state === 'invited';
    return {
        membershipId: membership.id,
        userId: membership.userId,
        displayName: isInvited ? membership.inviteEmail : membership.displayName,
        email: membership.inviteEmail,
        role: membership.role,
        isCurrentUser: membership.userId === userId,
        invitedAt: isInvited ? (membership.invitedAt ?? membership.updatedAt) : null,
    };
}

// The server gives the owner's membership the id of its workspace.
function createOwnerMember(account: Account, workspaceId: string): Member {
    const { id: userId, displayName, email } = account.getUser();
    return {
        membershipId: workspaceId,
        userId,
        displayName,
        email,
        role: 'owner',
        isCurrentUser: true,
        invitedAt: null,
    };
}

function compareMembers(left: Member, right: Member): number {
    return (
        Number(left.invitedAt !== null) - Number(right.invitedAt !== null) ||
        ROLE_ORDER.indexOf(left.role) - ROLE_ORDER.indexOf(right.role) ||
        compareNames(left.displayName, right.displayName)
    );
}

/** Active members by role and name. The owner, who alone may see addresses, also gets the open invites. */
export function listMembers(account: Account, workspace: JoinedWorkspace): Member[] {
    const isOwner = hasPermission(workspace.role, 'manageMembers');
    const members = selectMemberships(account.db, workspace.id)
        .filter(({ state, role }) => (isOwner ? state !== 'left' && role !== 'owner' : state === 'active'))
        .map((membership) => convertToMember(membership, account.userId))
        .sort(compareMembers);
    return isOwner ? [createOwnerMember(account, workspace.id), ...members] : members;
}

export function listScoreWorkspaces(account: Account, scoreId: string): ScoreWorkspace[] {
    const liveLinks = selectShareLinks(account.db, [scoreId]).filter((link) => !link.deleted);
    return listJoinedWorkspaces(account)
        .filter((workspace) => liveLinks.some((link) => link.workspaceId === workspace.id))
        .map((workspace) => ({
            ...workspace,
            members: listMembers(account, workspace).filter((member) => member.invitedAt === null),
        }));
}
