import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import {
    listFoldersDeletedSince,
    listScoresDeletedSince,
    type DeletedFolder,
    type DeletedScore,
} from '../../storage/library/deletedRecords';
import { listSubtreeIds } from '../../storage/library/folderTree';
import { DELETION_RETENTION_DAYS } from '../../sync/purge';
import type { Account } from '../account/Account';
import type { LibraryItems } from './libraryEdits';

/** One deletion stamps its records one after another, so their times differ by up to this much. */
const SAME_DELETION_TOLERANCE_MS = 1000;

export interface DeletedEntry {
    readonly kind: 'folder' | 'score';
    readonly id: string;
    readonly name: string;
    readonly composer: string;
    readonly deletedAt: string;
    readonly remainingDays: number;
    /** What restoring the entry brings back: for a folder, also what was deleted with it. */
    readonly items: LibraryItems;
}

/** A record deleted with its folder is stamped no earlier than the folder. */
function wasDeletedWith(record: { readonly deletedAt: string }, folder: DeletedFolder): boolean {
    return Date.parse(record.deletedAt) >= Date.parse(folder.deletedAt) - SAME_DELETION_TOLERANCE_MS;
}

function collectFolderItems(
    folder: DeletedFolder,
    deletedFolders: readonly DeletedFolder[],
    deletedScores: readonly DeletedScore[],
): LibraryItems {
    const candidates = deletedFolders.filter((candidate) => wasDeletedWith(candidate, folder));
    const folderIds = new Set(listSubtreeIds(candidates, [folder.id]));
    const scores = deletedScores.filter(
        (score) => folderIds.has(score.folderId ?? '') && wasDeletedWith(score, folder),
    );
    return { folderIds: [...folderIds], scoreIds: scores.map((score) => score.id) };
}

/** Folders, then scores, each newest first. Every score is listed, so that one can be restored without its folder. */
export function listRecentlyDeleted(account: Account, now: Date): DeletedEntry[] {
    const since = subDays(now, DELETION_RETENTION_DAYS);
    const deletedFolders = listFoldersDeletedSince(account.db, since);
    const deletedScores = listScoresDeletedSince(account.db, account.userId, since);
    const foldersById = new Map(deletedFolders.map((folder) => [folder.id, folder]));

    const describeDeletion = ({
        id,
        deletedAt,
    }: DeletedFolder | DeletedScore): Pick<DeletedEntry, 'id' | 'deletedAt' | 'remainingDays'> => {
        const remainingMs = addDays(deletedAt, DELETION_RETENTION_DAYS).getTime() - now.getTime();
        return {
            id,
            deletedAt,
            remainingDays: Math.min(DELETION_RETENTION_DAYS, Math.ceil(remainingMs / millisecondsInDay)),
        };
    };
    const folderEntries = deletedFolders
        .filter((folder) => {
            const parent = foldersById.get(folder.parentId ?? '');
            return !parent || !wasDeletedWith(folder, parent);
        })
        .map((folder): DeletedEntry => ({
            ...describeDeletion(folder),
            kind: 'folder',
            name: folder.name,
            composer: '',
            items: collectFolderItems(folder, deletedFolders, deletedScores),
        }));
    const scoreEntries = deletedScores.map((score): DeletedEntry => ({
        ...describeDeletion(score),
        kind: 'score',
        name: score.title,
        composer: score.composer,
        items: { folderIds: [], scoreIds: [score.id] },
    }));
    const sortNewestFirst = (entries: DeletedEntry[]): DeletedEntry[] =>
        entries.sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
    return [...sortNewestFirst(folderEntries), ...sortNewestFirst(scoreEntries)];
}
