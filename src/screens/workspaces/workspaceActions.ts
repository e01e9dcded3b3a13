import { runReportingErrors } from '../../components/app/runReportingErrors';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../components/ensemble/ensembleText';
import { showActionSheet, showConfirmDialog, showPromptDialog, showToast, showUndoToast } from '../../components/ui';
import type { Account } from '../../services/account/Account';
import { describeError } from '../../services/account/describeError';
import { hasPermission } from '../../services/permissions';
import { ASSIGNABLE_ROLES, changeMemberRole, removeMember, resendInvite } from '../../services/workspaces/memberEdits';
import {
    deleteWorkspace,
    leaveWorkspace,
    renameWorkspace,
    restoreWorkspace,
    workspaceNameSchema,
} from '../../services/workspaces/workspaceEdits';
import type { Member } from '../../services/workspaces/workspaceQueries';
import type { JoinedWorkspace } from '../../storage/workspaces/workspaceRepository';

function promptRename(account: Account, workspace: JoinedWorkspace): void {
    void showPromptDialog({
        title: 'Rename workspace',
        label: 'Workspace name',
        confirmLabel: 'Rename',
        initialValue: workspace.name,
        schema: workspaceNameSchema,
        onSubmit: (name) => renameWorkspace(account, workspace.id, name),
        describeError,
    });
}

async function confirmDeletion(account: Account, workspace: JoinedWorkspace, onRemoved: () => void): Promise<void> {
    const isConfirmed = await showConfirmDialog({
        title: `Delete ${workspace.name}?`,
        message:
            'Everyone loses its shared marks, setlists and rehearsals. Scores stay in the library of whoever imported them.',
        confirmLabel: 'Delete',
        isDestructive: true,
    });
    if (isConfirmed) {
        deleteWorkspace(account, workspace.id);
        onRemoved();
        showUndoToast(
            `Deleted ${workspace.name}`,
            () => void runReportingErrors(() => restoreWorkspace(account, workspace.id)),
        );
    }
}

async function confirmLeaving(account: Account, workspace: JoinedWorkspace, onRemoved: () => void): Promise<void> {
    const isConfirmed = await showConfirmDialog({
        title: `Leave ${workspace.name}?`,
        message:
            'You lose its scores, setlists and rehearsals, and scores you shared are taken back. To return you need a new invite.',
        confirmLabel: 'Leave',
        isDestructive: true,
    });
    if (isConfirmed) {
        leaveWorkspace(account, workspace.id);
        onRemoved();
        showToast(`You left ${workspace.name}`);
    }
}

/** `onRemoved` is called once the user has deleted or left the workspace. */
export function showWorkspaceMenu(account: Account, workspace: JoinedWorkspace, onRemoved: () => void): void {
    const canManage = hasPermission(workspace.role, 'manageWorkspace');
    void showActionSheet({
        title: workspace.name,
        subtitle: `${ROLE_LABELS[workspace.role]}: ${ROLE_DESCRIPTIONS[workspace.role].toLowerCase()}`,
        actions: [
            canManage && { label: 'Rename', icon: 'pencil-outline', onPress: () => promptRename(account, workspace) },
            canManage && {
                label: 'Delete workspace',
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => void runReportingErrors(() => confirmDeletion(account, workspace, onRemoved)),
            },
            hasPermission(workspace.role, 'leaveWorkspace') && {
                label: 'Leave workspace',
                icon: 'exit-outline',
                isDestructive: true,
                onPress: () => void runReportingErrors(() => confirmLeaving(account, workspace, onRemoved)),
            },
        ],
    });
}

async function confirmRemoval(account: Account, member: Member): Promise<void> {
    const isInvite = member.invitedAt !== null;
    const isConfirmed = await showConfirmDialog({
        title: isInvite ? 'Withdraw this invite?' : `Remove ${member.displayName}?`,
        message: isInvite
            ? `${member.email} will no longer be able to join.`
            : 'They lose this workspace’s scores, setlists and rehearsals, and any scores they shared leave with them.',
        confirmLabel: isInvite ? 'Withdraw' : 'Remove',
        isDestructive: true,
    });
    if (isConfirmed) {
        removeMember(account, member.membershipId);
    }
}

async function sendInviteAgain(account: Account, member: Member): Promise<void> {
    await resendInvite(account, member.membershipId);
    showToast(`Invite sent again to ${member.email}`);
}

export function showMemberMenu(account: Account, member: Member): void {
    const isInvite = member.invitedAt !== null;
    void showActionSheet({
        title: member.displayName,
        subtitle: isInvite ? 'Joins after signing in and verifying this address' : member.email,
        actions: [
            ...ASSIGNABLE_ROLES.map((role) => ({
                label: ROLE_LABELS[role],
                description: ROLE_DESCRIPTIONS[role],
                icon: role === 'editor' ? ('create-outline' as const) : ('eye-outline' as const),
                isSelected: member.role === role,
                onPress: () => void runReportingErrors(() => changeMemberRole(account, member.membershipId, role)),
            })),
            isInvite && {
                label: 'Resend invite',
                icon: 'mail-outline',
                onPress: () => void runReportingErrors(() => sendInviteAgain(account, member)),
            },
            {
                label: isInvite ? 'Withdraw invite' : 'Remove from workspace',
                icon: 'person-remove-outline',
                isDestructive: true,
                onPress: () => void runReportingErrors(() => confirmRemoval(account, member)),
            },
        ],
    });
}
