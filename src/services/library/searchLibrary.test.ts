import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { createTestAccount, type TestAccount } from '../../../test/createTestAccount';
import { receiveScore, saveScore } from '../../../test/libraryRecords';
import { removeRecords, writeRecords } from '../../storage/records';
import { refreshSearchIndex } from '../../storage/search/searchIndex';
import { createFolder, deleteItems, moveItems, renameFolder, restoreItems, updateScoreMetadata } from './libraryEdits';
import { describeMatches, searchLibrary } from './searchLibrary';

let account: TestAccount;

beforeEach(async () => {
    account = await createTestAccount();
});

async function searchTitles(query: string) {
    return (await searchLibrary(account, query, 500)).results.map((result) => result.title);
}

test.each(['nocturne', 'chopin', 'audition', 'romantic', 'moonlight'])(
    'finds a score by its field that holds %s',
    async (query) => {
        const folderId = createFolder(account, null, 'Romantic').id;
        saveScore(account, {
            title: 'Nocturne',
            composer: 'Chopin',
            tags: ['audition'],
            folderId,
            lyricsText: 'by moonlight',
        });
        saveScore(account, { title: 'Minuet' });
        expect(await searchTitles(query)).toEqual(['Nocturne']);
    },
);

test.each([
    ['dvorak', 'Antonín Dvořák'],
    ['DVOŘ', 'Antonin Dvorak'],
    ['lutoslawski', 'Lutosławski'],
    ['grusse', 'Grüße'],
    ['norgard', 'Nørgård'],
    ['faure', 'Faure\u0301'],
    ['чаиковск', 'Чайковский'],
    ['の月', '荒城の月'],
    ['城', '荒城の月'],
    ['莉花', '茉莉花'],
    ['さくら', 'さ く ら さ く ら'],
    ['ぴあの', 'ピアノソナタ'],
    ['ﾋﾟｱﾉ', 'ピアノソナタ'],
    ['리랑', '아리랑'],
    ['saint-sa', 'Saint-Saëns'],
    ["o'er", 'O’er the hills'],
    ['"night" AND (day', 'Night and Day'],
    ['NOT', 'Not so fast'],
    ['op 9 no 2', 'Nocturne, Op. 9 No. 2'],
])('finds %s in %s', async (query, title) => {
    saveScore(account, { title });
    saveScore(account, { title: 'Minuet' });
    expect(await searchTitles(query)).toEqual([title]);
});

test.each([
    ['iver', 'Deep River'],
    ['river OR sea', 'Deep River'],
    ['title:river', 'Deep River'],
    ['*', 'Deep River'],
    ['月の', '荒城の月'],
    ['かき', 'がき'],
])('does not find %s in %s', async (query, title) => {
    saveScore(account, { title });
    expect(await searchTitles(query)).toEqual([]);
});

test('accepts any text as a query', async () => {
    saveScore(account, { title: 'Deep River' });
    const query = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    await fc.assert(
        fc.asyncProperty(query, async (text) => (await searchTitles(text)).length <= 1),
        { seed: 1 },
    );
});

test('requires every word, in any field', async () => {
    saveScore(account, { title: 'Minuet', composer: 'Bach' });
    saveScore(account, { title: 'Minuet and Trio', composer: 'Mozart' });
    expect(await searchTitles('bach minu')).toEqual(['Minuet']);
});

test('ranks a title match above a lyric match', async () => {
    saveScore(account, { title: 'Shenandoah', lyricsText: 'away you rolling river' });
    saveScore(account, { title: 'Deep River' });
    expect(await searchTitles('river')).toEqual(['Deep River', 'Shenandoah']);
});

test('follows a rename', async () => {
    const { id } = saveScore(account, { title: 'Draft' });
    expect(await searchTitles('draft')).toEqual(['Draft']);
    updateScoreMetadata(account, id, { title: 'Gavotte' });
    expect(await searchTitles('draft')).toEqual([]);
    expect(await searchTitles('gavotte')).toEqual(['Gavotte']);
});

test('omits a score while it is deleted', async () => {
    const items = { folderIds: [], scoreIds: [saveScore(account, { title: 'Gavotte' }).id] };
    expect(await searchTitles('gavotte')).toEqual(['Gavotte']);
    await deleteItems(account, items);
    expect(await searchTitles('gavotte')).toEqual([]);
    await restoreItems(account, items);
    expect(await searchTitles('gavotte')).toEqual(['Gavotte']);
});

test('follows the renaming and moving of a folder further up', async () => {
    const parent = createFolder(account, null, 'Songs');
    const child = createFolder(account, parent.id, 'Schubert');
    saveScore(account, { title: 'Die Forelle', folderId: child.id });
    expect(await searchTitles('songs')).toEqual(['Die Forelle']);
    renameFolder(account, parent.id, 'Lieder');
    expect(await searchTitles('lieder')).toEqual(['Die Forelle']);
    await moveItems(account, { folderIds: [child.id], scoreIds: [] }, null);
    expect(await searchTitles('lieder')).toEqual([]);
});

test('finds a shared score once it is pulled, and not after access is revoked', async () => {
    const score = receiveScore(account, { title: 'Ave verum', ownerId: 'director' });
    expect(await searchTitles('ave')).toEqual(['Ave verum']);
    removeRecords(account, 'score', [score.id]);
    receiveScore(account, { title: 'Minuet' });
    expect(await searchTitles('ave')).toEqual([]);
});

test('finds a score by a folder that is pulled after it', async () => {
    receiveScore(account, { title: 'Study', folderId: 'etudes' });
    expect(await searchTitles('etudes')).toEqual([]);
    const folder = { id: 'etudes', ownerId: account.userId, name: 'Études', updatedAt: new Date().toISOString() };
    writeRecords(account, 'folder', [folder]);
    expect(await searchTitles('etudes')).toEqual(['Study']);
});

test('indexes all of a large pull before it answers', async () => {
    for (let number = 1; number <= 120; number += 1) {
        receiveScore(account, { title: `Chorale ${number}` });
    }
    expect(await searchTitles('chorale')).toHaveLength(120);
    expect(await searchLibrary(account, 'chorale', 100)).toMatchObject({ hasMore: true, results: { length: 100 } });
});

test('reports only the fields that match', async () => {
    const folderId = createFolder(account, null, 'Spirituals').id;
    saveScore(account, { title: 'Deep River', tags: ['river songs'], folderId, lyricsText: 'my home is over Jordan' });
    const [result] = (await searchLibrary(account, 'river', 10)).results;
    expect(describeMatches(result, 'river')).toMatchObject({
        tags: [{ text: 'river', isMatch: true }, { text: ' songs' }],
        folders: null,
        lyric: null,
    });
});

test('searches what is already indexed when a full disk stops the indexing', async () => {
    saveScore(account, { title: 'Die Forelle' });
    await refreshSearchIndex(account);
    const lyricsText = Array.from({ length: 20_000 }, (_, index) => `word${index}`).join(' ');
    saveScore(account, { title: 'Forellenquintett', lyricsText });
    account.db.run(sql`vacuum`);
    account.db.run(sql`pragma max_page_count = 1`);

    const { results } = await searchLibrary(account, 'forelle', 10);
    expect(results.map((result) => result.title)).toEqual(['Die Forelle']);
});
