import { createTestAccount } from '../../../test/createTestAccount';
import { receiveWorkspace } from '../../../test/workspaceRecords';
import { createSetlist } from '../setlists/setlistEdits';
import { listSetlists } from '../setlists/setlistQueries';
import { createWorkspace, deleteWorkspace, leaveWorkspace, renameWorkspace, restoreWorkspace } from './workspaceEdits';
import { listMembers, listWorkspaces } from './workspaceQueries';

let account;

beforeEach(async () => {
    account = await createTestAccount();
});

test('makes the creator the owner before any sync', () => {
    createWorkspace(account, '  Chamber choir ');
    const [workspace] = listWorkspaces(account);
    expect(workspace).toMatchObject({ name: 'Chamber choir', role: 'owner', memberCount: 1 });
    expect(listMembers(account, workspace)).toMatchObject([{ displayName: 'Director', isCurrentUser: true }]);
});

test('accepts names of 1 to 60 characters only', () => {
    expect(createWorkspace(account, 'x'.repeat(60)).name).toHaveLength(60);
    expect(() => createWorkspace(account, 'x'.repeat(61))).toThrow('Use 60 characters or fewer.');
    expect(() => createWorkspace(account, '  ')).toThrow('Give the workspace a name.');
});

test('hides the setlists of a deleted workspace until it is restored', () => {
    const { id } = createWorkspace(account, 'Chamber choir');
    createSetlist(account, 'Spring recital', id);
    deleteWorkspace(account, id);
    expect(listSetlists(account)).toEqual([]);
    restoreWorkspace(account, id);
    expect(listSetlists(account)).toHaveLength(1);
});

test('hides a workspace as soon as the member leaves it', () => {
    leaveWorkspace(account, receiveWorkspace(account, 'viewer'));
    expect(listWorkspaces(account)).toEqual([]);
});

test('refuses to let the owner leave', () => {
    expect(() => leaveWorkspace(account, createWorkspace(account, 'Band').id)).toThrow('permission=leaveWorkspace');
});

test('refuses a rename by an editor', () => {
    expect(() => renameWorkspace(account, receiveWorkspace(account, 'editor'), 'Band')).toThrow('denied');
});
