import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { formatContents } from '../../components/library/libraryText';
import { showChoiceDialog, showConfirmDialog, showPromptDialog, showToast, showUndoToast } from '../../components/ui';
import type { Account } from '../../services/account/Account';
import { describeError } from '../../services/account/describeError';
import {
    createFolder,
    deleteItems,
    deleteItemsKeepingContents,
    expandItems,
    renameFolder,
    restoreItems,
    updateScoreMetadata,
    type LibraryItems,
} from '../../services/library/libraryEdits';
import { folderNameSchema, scoreTitleSchema } from '../../services/library/librarySchemas';

import { listScoreAudience, type WorkspaceAudience } from '../../services/library/scoreAudience';
import { getRecord } from '../../storage/records';
import { DELETION_RETENTION_DAYS } from '../../sync/purge';

const MAX_NAMED_MEMBER_COUNT = 3;

/** A single item by its name, several by their counts. */
export function describeItems(account: Account, { folderIds, scoreIds }: LibraryItems): string {
    if (folderIds.length + scoreIds.length !== 1) {
        return formatContents(folderIds.length, scoreIds.length, ' and ');
    }
    const name =
        folderIds.length === 1
            ? getRecord(account.db, 'folder', folderIds[0]).name
            : getRecord(account.db, 'score', scoreIds[0]).title;
    return `“${name}”`;
}

/** Resolves with the new folder's id, or null when cancelled. */
export async function promptNewFolder(account: Account, parentId: string | null): Promise<string | null> {
    let folderId: string | null = null;
    await showPromptDialog({
        title: 'New folder',
        message: parentId === null ? undefined : `Inside “${getRecord(account.db, 'folder', parentId).name}”`,
        label: 'Folder name',
        confirmLabel: 'Create',
        schema: folderNameSchema,
        onSubmit: (name) => {
            folderId = createFolder(account, parentId, name).id;
        },
        describeError,
    });
    return folderId;
}

export async function promptRenameFolder(account: Account, folder: { id: string; name: string }): Promise<void> {
    await showPromptDialog({
        title: 'Rename folder',
        label: 'Folder name',
        confirmLabel: 'Rename',
        schema: folderNameSchema,
        initialValue: folder.name,
        onSubmit: (name) => renameFolder(account, folder.id, name),
        describeError,
    });
}

export async function promptRenameScore(account: Account, score: { id: string; title: string }): Promise<void> {
    await showPromptDialog({
        title: 'Rename score',
        label: 'Title',
        confirmLabel: 'Rename',
        schema: scoreTitleSchema,
        initialValue: score.title,
        onSubmit: (title) => updateScoreMetadata(account, score.id, { title }),
        describeError,
    });
}

function describeAudience({ workspaceName, memberNames }: WorkspaceAudience): string {
    if (memberNames.length === 0) {
        return workspaceName;
    }
    const unnamedCount = memberNames.length - MAX_NAMED_MEMBER_COUNT;
    const remainder = unnamedCount > 0 ? ` and ${formatCount(unnamedCount, 'other')}` : '';
    return `${workspaceName} (${memberNames.slice(0, MAX_NAMED_MEMBER_COUNT).join(', ')}${remainder})`;
}

async function confirmSharedScoreLoss(account: Account, scoreIds: readonly string[]): Promise<boolean> {
    const { sharedScoreCount, workspaces } = listScoreAudience(account, scoreIds);
    if (sharedScoreCount === 0) {
        return true;
    }
    const subject =
        scoreIds.length === 1
            ? describeItems(account, { folderIds: [], scoreIds })
            : formatCount(sharedScoreCount, 'shared score');
    return showConfirmDialog({
        title: 'Delete for everyone?',
        message: `${subject} will also be removed for ${workspaces.map(describeAudience).join(', ')}. You have ${DELETION_RETENTION_DAYS} days to change your mind in Recently deleted.`,
        confirmLabel: 'Delete for everyone',
        isDestructive: true,
    });
}

async function askAboutContents(account: Account, items: LibraryItems): Promise<'keep' | 'delete' | null> {
    const subtree = expandItems(account, { folderIds: items.folderIds, scoreIds: [] });
    const subfolderCount = subtree.folderIds.length - items.folderIds.length;
    if (subfolderCount + subtree.scoreIds.length === 0) {
        return 'delete';
    }
    const subject = items.folderIds.length === 1 ? 'Inside the folder' : 'Inside the folders';
    return showChoiceDialog({
        title: `Delete ${describeItems(account, items)}?`,
        message: `${subject}: ${formatContents(subfolderCount, subtree.scoreIds.length, ' and ')}.`,
        choices: [
            { value: 'keep', label: 'Move contents to Library' },
            { value: 'delete', label: 'Delete contents too', variant: 'dangerSecondary' },
        ],
    });
}

/** Asks about folder contents and shared scores where there are any, then deletes. Resolves with whether it did. */
export async function confirmAndDeleteItems(account: Account, items: LibraryItems): Promise<boolean> {
    const contentsChoice = await askAboutContents(account, items);
    const { scoreIds } = contentsChoice === 'delete' ? expandItems(account, items) : items;
    if (contentsChoice === null || !(await confirmSharedScoreLoss(account, scoreIds))) {
        return false;
    }
    const message = `Deleted ${describeItems(account, items)}`;
    return runReportingErrors(async () => {
        if (contentsChoice === 'keep') {
            await deleteItemsKeepingContents(account, items);
            showToast(message);
        } else {
            const deletedItems = await deleteItems(account, items);
            showUndoToast(message, () => runReportingErrors(() => restoreItems(account, deletedItems)));
        }
    });
}
