import { createTestAccount } from '../../../test/createTestAccount';
import { saveScore } from '../../../test/libraryRecords';
import { draftSetlist } from '../../../test/recordDrafts';
import { receiveWorkspace } from '../../../test/workspaceRecords';
import { deleteRecords, saveRecord, updateRecord } from '../../sync/edits';
import {
    addSetlistItems,
    createSetlist,
    duplicateSetlist,
    moveSetlistItem,
    removeSetlistItem,
    restoreSetlistItem,
    updateSetlistItem,
} from './setlistEdits';
import { findSetlist } from './setlistQueries';

let account;
let setlistId;
let items;

beforeEach(async () => {
    account = await createTestAccount();
    setlistId = createSetlist(account, 'Spring recital', null).id;
    const scoreIds = ['A', 'B', 'C'].map(
        (title) => saveScore(account, { title, measureCount: 4, durationMs: 60_000 }).id,
    );
    items = addSetlistItems(account, setlistId, scoreIds);
});

const getEntries = () => findSetlist(account, setlistId).entries;
const listTitles = () => getEntries().map(({ score }) => score?.title ?? null);

function replaceFirstScore(measures, measureCount) {
    const measureMappings = [{ fromVersion: 1, measures }];
    updateRecord(account, 'score', items[0].scoreId, { version: 2, measureCount, measureMappings });
}

test('moves an item to the given index', () => {
    moveSetlistItem(account, setlistId, items[0].id, 2);
    moveSetlistItem(account, setlistId, items[2].id, 0);
    expect(listTitles()).toEqual(['C', 'B', 'A']);
});

test('restores a removed item at its index with its note', () => {
    updateSetlistItem(account, setlistId, items[1].id, { note: 'Softer' });
    const removedItem = removeSetlistItem(account, setlistId, items[1].id);
    expect(listTitles()).toEqual(['A', 'C']);
    restoreSetlistItem(account, setlistId, removedItem);
    expect(getEntries()[1]).toMatchObject({ scoreId: items[1].scoreId, note: 'Softer' });
});

test('holds 100 items and refuses the next', () => {
    addSetlistItems(account, setlistId, Array(97).fill(items[0].scoreId));
    expect(() => addSetlistItems(account, setlistId, [items[0].scoreId])).toThrow('exceeds 100');
    expect(getEntries()).toHaveLength(100);
});

test('leaves skipped measures and missing scores out of the duration', () => {
    updateSetlistItem(account, setlistId, items[0].id, { start: { measure: 3, scoreVersion: 1 } });
    deleteRecords(account, 'score', [items[1].scoreId]);
    expect(listTitles()).toEqual(['A', null, 'C']);
    expect(findSetlist(account, setlistId).durationMs).toBe(90_000);
});

test('keeps a starting measure on its music through a replaced file and a later note edit', () => {
    updateSetlistItem(account, setlistId, items[0].id, { start: { measure: 3, scoreVersion: 1 } });
    replaceFirstScore([1, 4, 5, 6], 6);
    updateSetlistItem(account, setlistId, items[0].id, { note: 'Softer' });
    expect(getEntries()[0].startMeasure).toBe(5);
});

test('still starts at the beginning when an edition inserts opening measures', () => {
    updateSetlistItem(account, setlistId, items[0].id, { start: { measure: 1, scoreVersion: 1 } });
    replaceFirstScore([3, 4, 5, 6], 6);
    expect(getEntries()[0].startMeasure).toBe(1);
});

test('orders and edits items that arrived without ids', () => {
    const bareItems = items.map(({ scoreId, order }) => ({ scoreId, order: 10 - order, startMeasure: 1, note: '' }));
    updateRecord(account, 'setlist', setlistId, { items: bareItems });
    moveSetlistItem(account, setlistId, getEntries()[0].id, 1);
    expect(listTitles()).toEqual(['B', 'C', 'A']);
});

function saveReadOnlySetlist() {
    const workspaceId = receiveWorkspace(account, 'viewer');
    return saveRecord(account, 'setlist', draftSetlist(account.userId, { workspaceId, items })).id;
}

test('refuses an edit of a workspace setlist by a viewer', () => {
    expect(() => moveSetlistItem(account, saveReadOnlySetlist(), items[0].id, 1)).toThrow('denied');
});

test('gives a viewer a personal copy of a workspace setlist', () => {
    const id = saveReadOnlySetlist();
    expect(duplicateSetlist(account, id)).toMatchObject({ workspaceId: null, name: 'Spring concert copy', items });
});
