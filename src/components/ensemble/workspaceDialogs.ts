import type { Account } from '../../services/account/Account';
import { describeError } from '../../services/account/describeError';
import { findUnsharedScores, shareScores } from '../../services/workspaces/scoreSharing';
import { createWorkspace, workspaceNameSchema } from '../../services/workspaces/workspaceEdits';
import type { WorkspaceRecord } from '../../storage/entities';
import { showChoiceDialog, showConfirmDialog, showPromptDialog } from '../ui';
import { formatScoreNames } from './ensembleText';

/** Asks for a name and creates the workspace. `onCreated` is not called when the user cancels. */
export async function promptNewWorkspace(
    account: Account,
    onCreated: (workspace: WorkspaceRecord) => void,
): Promise<void> {
    await showPromptDialog({
        title: 'New workspace',
        message: 'For a choir, a band or your students. You invite people next.',
        label: 'Workspace name',
        confirmLabel: 'Create',
        schema: workspaceNameSchema,
        inputProps: { placeholder: 'Chamber choir' },
        onSubmit: (name) => onCreated(createWorkspace(account, name)),
        describeError,
    });
}

export function confirmUnsharing(scores: readonly { title: string }[], workspaceName: string): Promise<boolean> {
    return showConfirmDialog({
        title: `Stop sharing ${formatScoreNames(scores)}?`,
        message: `The members of ${workspaceName} lose access. All marks are kept, and return if you share again.`,
        confirmLabel: 'Stop sharing',
        isDestructive: true,
    });
}

/** Offers to share those of `scoreIds` that the workspace cannot open yet. Resolves with false when the user cancels. */
export async function offerSharing(
    account: Account,
    workspace: WorkspaceRecord | null,
    scoreIds: readonly string[],
): Promise<boolean> {
    if (!workspace) {
        return true;
    }
    const { ownScores, foreignScores } = findUnsharedScores(account, workspace.id, scoreIds);
    const foreignMessage = `${formatScoreNames(foreignScores)} came from someone else and will show as missing in ${workspace.name}, because only a score’s owner can share it.`;
    if (ownScores.length === 0) {
        return (
            foreignScores.length === 0 ||
            showConfirmDialog({ title: 'Not shared here', message: foreignMessage, confirmLabel: 'Continue' })
        );
    }
    const ownMessage = `Members can’t open ${formatScoreNames(ownScores)} yet. Your private marks stay private.`;
    const choice = await showChoiceDialog({
        title: `Share with ${workspace.name}?`,
        message: foreignScores.length > 0 ? `${ownMessage}\n\n${foreignMessage}` : ownMessage,
        choices: [
            { value: 'share', label: 'Share', variant: 'primary' },
            { value: 'skip', label: 'Continue without sharing' },
        ],
    });
    if (choice === 'share') {
        shareScores(
            account,
            workspace.id,
            ownScores.map((score) => score.id),
        );
    }
    return choice !== null;
}
