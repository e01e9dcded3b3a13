import { offerSharing } from '../../components/ensemble/workspaceDialogs';
import { showChoiceDialog, showConfirmDialog } from '../../components/ui';
import type { Account } from '../../services/account/Account';
import type { SeriesScope } from '../../services/rehearsals/rehearsalEdits';
import { listFollowingRehearsals, type Rehearsal } from '../../services/rehearsals/rehearsalQueries';
import type { RehearsalValues } from '../../services/rehearsals/rehearsalSchema';
import { findSetlist } from '../../services/setlists/setlistQueries';
import { findWorkspace } from '../../services/workspaces/workspaceQueries';

/** Asks only when the rehearsal has later ones in its series. Resolves with null when the user cancels. */
export async function chooseSeriesScope(
    account: Account,
    rehearsal: Rehearsal,
    title: string,
): Promise<SeriesScope | null> {
    const followingCount = listFollowingRehearsals(account, rehearsal).length;
    if (followingCount === 0) {
        return 'single';
    }
    return showChoiceDialog({
        title,
        message: 'This rehearsal repeats every week.',
        choices: [
            { value: 'single', label: 'Only this one' },
            {
                value: 'following',
                label: followingCount === 1 ? 'This and the next' : `This and the next ${followingCount}`,
            },
        ],
    });
}

/**
 * Asks before a personal setlist moves into the rehearsal's workspace, and offers to share the scores that its members
 * cannot open. Resolves with false when the user cancels.
 */
export async function confirmWorkspaceAccess(account: Account, values: RehearsalValues): Promise<boolean> {
    const workspace = findWorkspace(account, values.workspaceId);
    const setlist = values.setlistId === null ? null : findSetlist(account, values.setlistId);
    if (workspace && setlist?.workspace === null) {
        const isConfirmed = await showConfirmDialog({
            title: `Move “${setlist.name}” to ${workspace.name}?`,
            message:
                'It is a personal setlist. Once moved, the members see it and its notes, and editors can change it.',
            confirmLabel: 'Move',
        });
        if (!isConfirmed) {
            return false;
        }
    }
    const scoreIds = [...(setlist?.entries ?? []), ...values.items].map((item) => item.scoreId);
    return offerSharing(account, workspace, scoreIds);
}
