import { createTestAccount } from '../../../test/createTestAccount';
import { receiveWorkspace } from '../../../test/workspaceRecords';
import { selectMemberships } from '../../storage/workspaces/workspaceRepository';
import { changeMemberRole, inviteMembers, removeMember } from './memberEdits';
import { createWorkspace } from './workspaceEdits';

let account;
let workspaceId;

beforeEach(async () => {
    account = await createTestAccount();
    workspaceId = createWorkspace(account, 'Chamber choir').id;
});

function createAddresses(prefix, count) {
    return Array.from({ length: count }, (_, index) => `${prefix}${index}@example.com`);
}

function inviteAlto() {
    inviteMembers(account, workspaceId, ['alto@example.com'], 'viewer');
    return selectMemberships(account.db, workspaceId)[0];
}

test('skips the owner and addresses that are already invited', () => {
    inviteAlto();
    const addresses = [account.getUser().email, 'alto@example.com', 'bass@example.com'];
    expect(inviteMembers(account, workspaceId, addresses, 'editor').newAddresses).toEqual(['bass@example.com']);
    expect(
        selectMemberships(account.db, workspaceId)
            .map(({ role }) => role)
            .sort(),
    ).toEqual(['editor', 'viewer']);
});

test('counts the owner and open invites toward 200, and invites nobody past it', () => {
    inviteMembers(account, workspaceId, createAddresses('alto', 198), 'viewer');
    expect(() => inviteMembers(account, workspaceId, createAddresses('bass', 2), 'viewer')).toThrow('exceeds 200');
    inviteMembers(account, workspaceId, createAddresses('bass', 1), 'viewer');
    expect(selectMemberships(account.db, workspaceId)).toHaveLength(199);
});

test('reopens the membership of a removed address with a later invite time', () => {
    const { id, invitedAt } = inviteAlto();
    removeMember(account, id);
    const membership = inviteAlto();
    expect(membership).toMatchObject({ id, state: 'invited' });
    expect(Date.parse(membership.invitedAt)).toBeGreaterThan(Date.parse(invitedAt));
});

test('keeps the invite time on a role change, so that it cannot undo a removal', () => {
    const { id, invitedAt } = inviteAlto();
    changeMemberRole(account, id, 'editor');
    expect(selectMemberships(account.db, workspaceId)).toMatchObject([{ role: 'editor', invitedAt }]);
});

test('refuses an invite by an editor', () => {
    const joinedId = receiveWorkspace(account, 'editor');
    expect(() => inviteMembers(account, joinedId, ['alto@example.com'], 'viewer')).toThrow('denied');
});
