import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { createTestAccount, type TestAccount } from '../../../test/createTestAccount';
import { receiveScore, saveScore } from '../../../test/libraryRecords';
import { draftScore } from '../../../test/recordDrafts';
import { getRecord } from '../../storage/records';
import { saveRecords } from '../../sync/edits';
import { createFolder, deleteItems, deleteItemsKeepingContents, moveItems, restoreItems } from './libraryEdits';
import { listAllScoreIds, readLibraryListing } from './libraryListing';
import { listRecentlyDeleted } from './recentlyDeleted';

let account: TestAccount;
let now: Date;

beforeEach(async () => {
    now = new Date('2027-01-10T12:00:00Z');
    account = await createTestAccount({ getDeviceTimeMs: () => now.getTime() });
});

function createNestedFolders() {
    const parent = createFolder(account, null, 'Lieder');
    const child = createFolder(account, parent.id, 'Schubert');
    const parentScore = saveScore(account, { title: 'Wiegenlied', folderId: parent.id });
    const childScore = saveScore(account, { title: 'Die Forelle', folderId: child.id });
    return { parent, child, parentScore, childScore, parentItems: { folderIds: [parent.id], scoreIds: [] } };
}

async function listNames(folderId: string | null) {
    const { folders, scores } = await readLibraryListing(account, { kind: 'folder', folderId }, 'title', 100);
    return [...folders.map((folder) => folder.name), ...scores.map((score) => score.title)];
}

test.each(['', '   ', 'x'.repeat(81)])('refuses the folder name "%s"', (name) => {
    expect(() => createFolder(account, null, name)).toThrow();
});

test('refuses to move a folder below itself', async () => {
    const { child, parentItems } = createNestedFolders();
    await expect(moveItems(account, parentItems, child.id)).rejects.toThrow('inside one of them');
});

test('refuses to delete another user’s score', async () => {
    const score = receiveScore(account, { ownerId: 'director' });
    await expect(deleteItems(account, { folderIds: [], scoreIds: [score.id] })).rejects.toThrow('owned by');
    expect(getRecord(account.db, 'score', score.id).deleted).toBe(false);
});

test('moves a deleted folder’s contents to the root, keeping subfolders whole', async () => {
    const { child, parentItems } = createNestedFolders();
    await deleteItemsKeepingContents(account, parentItems);
    expect(await listNames(null)).toEqual(['Schubert', 'Wiegenlied']);
    expect(await listNames(child.id)).toEqual(['Die Forelle']);
});

test('deletes a folder with everything below it, and undoes that', async () => {
    const { child, parentItems } = createNestedFolders();
    const deletedItems = await deleteItems(account, parentItems);
    expect(await listNames(null)).toEqual([]);
    await restoreItems(account, deletedItems);
    expect(await listNames(null)).toEqual(['Lieder']);
    expect(await listNames(child.id)).toEqual(['Die Forelle']);
});

test('deletes a large folder in several transactions, and restores all of it as one entry', async () => {
    const folder = createFolder(account, null, 'Hymns');
    saveRecords(
        account,
        'score',
        Array.from({ length: 250 }, () => draftScore(account.userId, { folderId: folder.id })),
    );
    const batchSizes = [];
    account.subscribeToChanges((changes) => changes.has('score') && batchSizes.push(changes.get('score').size));

    await deleteItems(account, { folderIds: [folder.id], scoreIds: [] });
    expect(batchSizes).toEqual([100, 100, 50]);

    await restoreItems(account, listRecentlyDeleted(account, now)[0].items);
    expect(listAllScoreIds(account, { kind: 'folder', folderId: folder.id })).toHaveLength(250);
});

describe('recently deleted', () => {
    test('restores a folder with what was deleted with it, but not what was deleted before', async () => {
        const { parent, child, parentScore, parentItems } = createNestedFolders();
        await deleteItems(account, { folderIds: [], scoreIds: [parentScore.id] });
        now = addHours(now, 1);
        await deleteItems(account, parentItems);

        const entries = listRecentlyDeleted(account, now);
        expect(entries.map((entry) => entry.name)).toEqual(['Lieder', 'Die Forelle', 'Wiegenlied']);
        await restoreItems(account, entries[0].items);
        expect(await listNames(parent.id)).toEqual(['Schubert']);
        expect(await listNames(child.id)).toEqual(['Die Forelle']);
    });

    test('restores a score without its folder to the root', async () => {
        await deleteItems(account, createNestedFolders().parentItems);
        await restoreItems(
            account,
            listRecentlyDeleted(account, now).find((entry) => entry.name === 'Die Forelle').items,
        );
        expect(await listNames(null)).toEqual(['Die Forelle']);
    });

    test('counts down and stops listing after 30 days', async () => {
        await deleteItems(account, { folderIds: [], scoreIds: [saveScore(account, {}).id] });
        expect(listRecentlyDeleted(account, now)).toMatchObject([{ remainingDays: 30 }]);
        expect(listRecentlyDeleted(account, addHours(now, 29.5 * 24))).toMatchObject([{ remainingDays: 1 }]);
        expect(listRecentlyDeleted(account, addDays(now, 31))).toEqual([]);
    });

    test('omits a shared score that its owner deleted', () => {
        receiveScore(account, { ownerId: 'director', deleted: true, updatedAt: now.toISOString() });
        expect(listRecentlyDeleted(account, now)).toEqual([]);
    });
});
