export type WorkspaceRole = 'owner' | 'editor' | 'viewer';

export type WorkspacePermission =
    | 'manageWorkspace'
    | 'manageMembers'
    | 'leaveWorkspace'
    | 'shareScores'
    | 'unshareAnyScore'
    | 'editSharedAnnotations'
    | 'editSetlists'
    | 'editRehearsals';

const CONTENT_PERMISSIONS = ['shareScores', 'editSharedAnnotations', 'editSetlists', 'editRehearsals'] as const;

// The server enforces the same table; this copy decides what the app offers and accepts while offline.
const PERMISSIONS_BY_ROLE: Record<WorkspaceRole, readonly WorkspacePermission[]> = {
    owner: [...CONTENT_PERMISSIONS, 'manageWorkspace', 'manageMembers', 'unshareAnyScore'],
    editor: [...CONTENT_PERMISSIONS, 'leaveWorkspace'],
    viewer: ['leaveWorkspace'],
};

/** `role` is null for a user who is not an active member. */
export function hasPermission(role: WorkspaceRole | null, permission: WorkspacePermission): boolean {
    return role !== null && PERMISSIONS_BY_ROLE[role].includes(permission);
}

/** Only a score's owner edits, replaces, deletes or shares it, whatever the workspace role. */
export function canEditScore(score: { readonly ownerId: string }, userId: string): boolean {
    return score.ownerId === userId;
}

export function canUnshareScore(
    shareLink: { readonly sharedBy: string },
    userId: string,
    role: WorkspaceRole | null,
): boolean {
    return hasPermission(role, 'unshareAnyScore') || (role !== null && shareLink.sharedBy === userId);
}

/** `role` is the user's role in the annotation's workspace. */
export function canEditAnnotation(
    annotation: { readonly authorId: string; readonly visibility: 'private' | 'shared' },
    userId: string,
    role: WorkspaceRole | null,
): boolean {
    return annotation.visibility === 'private'
        ? annotation.authorId === userId
        : hasPermission(role, 'editSharedAnnotations');
}

/** Only the user who planned a rehearsal moves it to another workspace, whatever the workspace role. */
export function canMoveRehearsal(rehearsal: { readonly ownerId: string }, userId: string): boolean {
    return rehearsal.ownerId === userId;
}

/** A setlist or rehearsal without a workspace is personal, and only its owner's devices hold it. */
export function canEditPlan(
    plan: { readonly workspaceId: string | null },
    role: WorkspaceRole | null,
    permission: 'editSetlists' | 'editRehearsals',
): boolean {
    return plan.workspaceId === null || hasPermission(role, permission);
}
