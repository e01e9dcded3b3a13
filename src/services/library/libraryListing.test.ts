import { createTestAccount, type TestAccount } from '../../../test/createTestAccount';
import { receiveScore, saveScore } from '../../../test/libraryRecords';
import type { ScoreSortOrder } from '../../storage/library/scoreLists';
import { markScoreOpened, updateScoreState } from '../../storage/scoreStates';
import { deleteRecords } from '../../sync/edits';
import { createFolder } from './libraryEdits';
import { readLibraryListing, type LibraryLocation } from './libraryListing';

const ROOT = { kind: 'folder', folderId: null } as const;
let account: TestAccount;

beforeEach(async () => {
    account = await createTestAccount();
});

async function listTitles(sortOrder: ScoreSortOrder, location: LibraryLocation = ROOT) {
    return (await readLibraryListing(account, location, sortOrder, 100)).scores.map((score) => score.title);
}

test('sorts titles without regard to case or accents, and numbers by value', async () => {
    ['Étude No. 10', 'waltz', 'Etude No. 2', 'Air'].forEach((title) => saveScore(account, { title }));
    expect(await listTitles('title')).toEqual(['Air', 'Etude No. 2', 'Étude No. 10', 'waltz']);
});

test('sorts composers by surname, with unknown ones last', async () => {
    const composers = ['', 'Franz Schubert (1797–1828)', 'Johann Strauss II', 'Bach, J. S.', 'Antonín Dvořák'];
    composers.forEach((composer) => saveScore(account, { title: composer || 'Folk song', composer }));
    expect(await listTitles('composer')).toEqual([
        'Bach, J. S.',
        'Antonín Dvořák',
        'Franz Schubert (1797–1828)',
        'Johann Strauss II',
        'Folk song',
    ]);
});

test('sorts by last opening, counting an unopened score from its last change', async () => {
    const opened = receiveScore(account, { title: 'Opened', updatedAt: '2026-01-01T00:00:00.000Z' });
    updateScoreState(account, opened.id, { lastOpenedAt: '2026-03-01T00:00:00.000Z' });
    receiveScore(account, { title: 'Old', updatedAt: '2026-02-01T00:00:00.000Z' });
    receiveScore(account, { title: 'Just imported', updatedAt: '2026-04-01T00:00:00.000Z' });
    expect(await listTitles('lastOpened')).toEqual(['Just imported', 'Opened', 'Old']);
});

test('shows a score whose folder is deleted at the root', async () => {
    const folder = createFolder(account, null, 'Etudes');
    saveScore(account, { title: 'Study', folderId: folder.id });
    expect(await listTitles('title')).toEqual([]);
    deleteRecords(account, 'folder', [folder.id]);
    expect(await listTitles('title')).toEqual(['Study']);
});

test('counts a folder’s scores at any depth', async () => {
    const parent = createFolder(account, null, 'Lieder');
    saveScore(account, { folderId: parent.id });
    saveScore(account, { folderId: createFolder(account, parent.id, 'Schubert').id });
    const { folders } = await readLibraryListing(account, ROOT, 'title', 100);
    expect(folders).toMatchObject([{ name: 'Lieder', folderCount: 1, scoreCount: 2 }]);
});

test('reads no more scores than the limit and reports the rest', async () => {
    ['A', 'B', 'C'].forEach((title) => saveScore(account, { title }));
    expect(await readLibraryListing(account, ROOT, 'title', 2)).toMatchObject({
        scores: { length: 2 },
        hasMoreScores: true,
    });
});

test('lists other people’s scores only under Shared with me', async () => {
    receiveScore(account, { title: 'Ave verum', ownerId: 'director', folderId: 'their-folder' });
    saveScore(account, { title: 'Study' });
    expect(await listTitles('title')).toEqual(['Study']);
    expect(await listTitles('title', { kind: 'shared' })).toEqual(['Ave verum']);
});

async function countNewScores() {
    return (await readLibraryListing(account, ROOT, 'title', 100)).shared.newCount;
}

test('counts a shared score as new until it is opened', async () => {
    const score = receiveScore(account, { ownerId: 'director' });
    expect(await countNewScores()).toBe(1);
    markScoreOpened(account, score.id);
    expect(await countNewScores()).toBe(0);
});

test.each([
    [{ version: 2 }, 1],
    [{ title: 'Renamed' }, 1],
    [{ composer: 'Anonymous' }, 1],
    [{ audioBlobKey: 'recording' }, 1],
    [{ folderId: 'another-folder' }, 0],
])('after the change %j to an opened shared score, counts %i as new', async (change, expectedCount) => {
    const score = receiveScore(account, { ownerId: 'director' });
    markScoreOpened(account, score.id);
    receiveScore(account, { ...score, ...change, updatedAt: '2999-01-01T00:00:00.000Z' });
    expect(await countNewScores()).toBe(expectedCount);
});
