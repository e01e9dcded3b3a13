import { canEditAnnotation, canEditPlan, canUnshareScore, hasPermission } from './permissions';

test.each([
    ['manageWorkspace', ['owner']],
    ['manageMembers', ['owner']],
    ['leaveWorkspace', ['editor', 'viewer']],
    ['shareScores', ['owner', 'editor']],
    ['editSharedAnnotations', ['owner', 'editor']],
    ['editSetlists', ['owner', 'editor']],
    ['editRehearsals', ['owner', 'editor']],
])('grants %s to %j only', (permission, expectedRoles) => {
    expect(['owner', 'editor', 'viewer', null].filter((role) => hasPermission(role, permission))).toEqual(
        expectedRoles,
    );
});

test('lets only the sharer and the workspace owner unshare a score', () => {
    const shareLink = { sharedBy: 'sharer' };
    expect(canUnshareScore(shareLink, 'sharer', 'editor')).toBe(true);
    expect(canUnshareScore(shareLink, 'other', 'owner')).toBe(true);
    expect(canUnshareScore(shareLink, 'other', 'editor')).toBe(false);
});

test('lets a viewer edit their private annotation but not their earlier shared one', () => {
    expect(canEditAnnotation({ authorId: 'user', visibility: 'private' }, 'user', 'viewer')).toBe(true);
    expect(canEditAnnotation({ authorId: 'user', visibility: 'shared' }, 'user', 'viewer')).toBe(false);
});

test('requires a role only for a workspace setlist', () => {
    expect(canEditPlan({ workspaceId: null }, null, 'editSetlists')).toBe(true);
    expect(canEditPlan({ workspaceId: 'workspace' }, 'viewer', 'editSetlists')).toBe(false);
});
