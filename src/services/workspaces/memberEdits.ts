import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { getRecord } from '../../storage/records';
import { selectMemberships } from '../../storage/workspaces/workspaceRepository';
import { saveRecords, updateRecord } from '../../sync/edits';
import type { Account } from '../account/Account';
import { RuleViolationError } from '../account/RuleViolationError';
import type { WorkspaceRole } from '../permissions';
import { parseEmailList } from './emailList';
import { assertPermission } from './workspaceQueries';

export const ASSIGNABLE_ROLES = ['viewer', 'editor'] as const satisfies WorkspaceRole[];

type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

export interface InvitePlan {
    readonly newAddresses: string[];
    /** Addresses of current members and open invites, which are not invited again. */
    readonly existingAddresses: string[];
}

/** Counts the owner and open invites. */
export const MAX_MEMBER_COUNT = 200;
// Room for a full workspace pasted as spreadsheet rows.
export const MAX_ADDRESS_TEXT_LENGTH = 100_000;
const MAX_QUOTED_ENTRY_COUNT = 3;

function describeInvalidEntries(entries: readonly string[]): string {
    const quotedEntries = entries.slice(0, MAX_QUOTED_ENTRY_COUNT).map((entry) => `“${entry}”`);
    const remainder = entries.length > quotedEntries.length ? ` and ${entries.length - quotedEntries.length} more` : '';
    const problem = entries.length === 1 ? 'isn’t an email address' : 'aren’t email addresses';
    return `${quotedEntries.join(', ')}${remainder} ${problem}.`;
}

const addressListSchema = z
    .string()
    .max(MAX_ADDRESS_TEXT_LENGTH, 'That is too much text. Paste only the addresses.')
    .transform((text, context) => {
        const { addresses, invalidEntries } = parseEmailList(text);
        if (invalidEntries.length > 0) {
            context.addIssue({ code: 'custom', message: describeInvalidEntries(invalidEntries) });
        } else if (addresses.length === 0) {
            context.addIssue({ code: 'custom', message: 'Enter at least one email address.' });
        }
        return addresses;
    });

export const inviteSchema = z.object({ addresses: addressListSchema, role: z.enum(ASSIGNABLE_ROLES) });

/** `addresses` are lowercase, as `parseEmailList` returns them. */
export function planInvites(memberAddresses: ReadonlySet<string>, addresses: readonly string[]): InvitePlan {
    return {
        newAddresses: addresses.filter((address) => !memberAddresses.has(address)),
        existingAddresses: addresses.filter((address) => memberAddresses.has(address)),
    };
}

function assertMemberLimit(memberCount: number, inviteCount: number): void {
    const freeCount = MAX_MEMBER_COUNT - memberCount;
    if (inviteCount > freeCount) {
        const advice =
            freeCount > 0
                ? `There is room for ${freeCount} more, and you entered ${inviteCount}.`
                : 'Remove someone to make room.';
        throw new RuleViolationError(
            `invite members inviteCount=${inviteCount} memberCount=${memberCount}: exceeds ${MAX_MEMBER_COUNT}`,
            `A workspace holds up to ${MAX_MEMBER_COUNT} people. ${advice}`,
        );
    }
}

/** Invites all the new addresses, or none when they would exceed the member limit. */
export function inviteMembers(
    account: Account,
    workspaceId: string,
    addresses: readonly string[],
    role: AssignableRole,
): InvitePlan {
    assertPermission(account, workspaceId, 'manageMembers');
    const memberships = selectMemberships(account.db, workspaceId);
    const currentAddresses = memberships.filter(({ state }) => state !== 'left').map(({ inviteEmail }) => inviteEmail);
    const memberAddresses = new Set([account.getUser().email, ...currentAddresses]);
    const plan = planInvites(memberAddresses, addresses);
    if (plan.newAddresses.length === 0) {
        throw new RuleViolationError(
            `invite members workspaceId=${workspaceId}: all ${addresses.length} addresses have a membership`,
            'Everyone you entered is already a member or invited.',
        );
    }
    assertMemberLimit(memberAddresses.size, plan.newAddresses.length);

    // A workspace has one membership per address, so inviting a former member reopens theirs.
    const membershipsByAddress = new Map(memberships.map((membership) => [membership.inviteEmail, membership]));
    const drafts = plan.newAddresses.map((inviteEmail) => {
        const formerMembership = membershipsByAddress.get(inviteEmail);
        return {
            ...(formerMembership ?? { id: createUuid(), workspaceId, inviteEmail }),
            role,
            state: 'invited' as const,
            invitedAt: account.clock.createTimestamp(formerMembership?.invitedAt ?? undefined),
        };
    });
    saveRecords(account, 'membership', drafts);
    return plan;
}

function assertManagesMember(account: Account, membershipId: string): void {
    assertPermission(account, getRecord(account.db, 'membership', membershipId).workspaceId, 'manageMembers');
}

export function changeMemberRole(account: Account, membershipId: string, role: AssignableRole): void {
    assertManagesMember(account, membershipId);
    updateRecord(account, 'membership', membershipId, { role });
}

/** Also withdraws an open invite. */
export function removeMember(account: Account, membershipId: string): void {
    assertManagesMember(account, membershipId);
    updateRecord(account, 'membership', membershipId, { state: 'left' });
}

/** Needs a connection. Syncs first, because the server may not have received the invite yet. */
export async function resendInvite(account: Account, membershipId: string): Promise<void> {
    assertManagesMember(account, membershipId);
    await account.sync.syncNow();
    await account.api.resendInvite(membershipId);
}
