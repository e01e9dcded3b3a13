import { runReportingErrors } from '../../components/app/runReportingErrors';
import { offerSharing } from '../../components/ensemble/workspaceDialogs';
import { showActionSheet, showConfirmDialog, showPromptDialog, showToast, showUndoToast } from '../../components/ui';
import type { Account } from '../../services/account/Account';
import { describeError } from '../../services/account/describeError';
import { hasPermission } from '../../services/permissions';
import {
    deleteSetlist,
    duplicateSetlist,
    moveSetlistToWorkspace,
    removeSetlistItem,
    renameSetlist,
    restoreSetlist,
    restoreSetlistItem,
    setlistNameSchema,
} from '../../services/setlists/setlistEdits';
import type { Setlist, SetlistEntry } from '../../services/setlists/setlistQueries';
import { listJoinedWorkspaces } from '../../services/workspaces/workspaceQueries';
import type { JoinedWorkspace } from '../../storage/workspaces/workspaceRepository';

interface SetlistMenuListeners {
    readonly onDuplicated: (setlistId: string) => void;
    readonly onDeleted: () => void;
}

function promptRename(account: Account, setlist: Setlist): void {
    void showPromptDialog({
        title: 'Rename setlist',
        label: 'Setlist name',
        confirmLabel: 'Rename',
        initialValue: setlist.name,
        schema: setlistNameSchema,
        onSubmit: (name) => renameSetlist(account, setlist.id, name),
        describeError,
    });
}

async function moveToWorkspace(account: Account, setlist: Setlist, workspace: JoinedWorkspace): Promise<void> {
    const scoreIds = setlist.entries.map((entry) => entry.scoreId);
    if (await offerSharing(account, workspace, scoreIds)) {
        moveSetlistToWorkspace(account, setlist.id, workspace.id);
        showToast(`Moved to ${workspace.name}`);
    }
}

function showWorkspaceChoices(account: Account, setlist: Setlist, workspaces: readonly JoinedWorkspace[]): void {
    void showActionSheet({
        title: 'Move to a workspace',
        subtitle: 'Its members see the setlist and its notes.',
        actions: workspaces.map((workspace) => ({
            label: workspace.name,
            icon: 'people-outline',
            onPress: () => void runReportingErrors(() => moveToWorkspace(account, setlist, workspace)),
        })),
    });
}

async function confirmDeletion(account: Account, setlist: Setlist, onDeleted: () => void): Promise<void> {
    const isConfirmed =
        setlist.workspace === null ||
        (await showConfirmDialog({
            title: `Delete ${setlist.name}?`,
            message: `Everyone in ${setlist.workspace.name} loses this setlist. The scores stay.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        }));
    if (isConfirmed) {
        deleteSetlist(account, setlist.id);
        onDeleted();
        showUndoToast(
            `Deleted ${setlist.name}`,
            () => void runReportingErrors(() => restoreSetlist(account, setlist.id)),
        );
    }
}

export function showSetlistMenu(account: Account, setlist: Setlist, listeners: SetlistMenuListeners): void {
    const workspaces = listJoinedWorkspaces(account).filter(({ role }) => hasPermission(role, 'editSetlists'));
    const canMove = setlist.workspace === null && workspaces.length > 0;
    void showActionSheet({
        title: setlist.name,
        actions: [
            setlist.canEdit && {
                label: 'Rename',
                icon: 'pencil-outline',
                onPress: () => promptRename(account, setlist),
            },
            {
                label: setlist.canEdit ? 'Duplicate' : 'Make a personal copy',
                icon: 'copy-outline',
                onPress: () =>
                    void runReportingErrors(() => listeners.onDuplicated(duplicateSetlist(account, setlist.id).id)),
            },
            canMove && {
                label: 'Move to a workspace',
                icon: 'people-outline',
                onPress: () => showWorkspaceChoices(account, setlist, workspaces),
            },
            setlist.canEdit && {
                label: 'Delete setlist',
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => void runReportingErrors(() => confirmDeletion(account, setlist, listeners.onDeleted)),
            },
        ],
    });
}

export function removeEntry(account: Account, setlistId: string, entry: SetlistEntry): void {
    const removedItem = removeSetlistItem(account, setlistId, entry.id);
    showUndoToast(
        `Removed ${entry.score?.title ?? 'the missing score'}`,
        () => void runReportingErrors(() => restoreSetlistItem(account, setlistId, removedItem)),
    );
}
