import { buildMusicXml } from '../../../dev/demo/scores/builder/buildMusicXml';
import { createTestAccount, type TestAccount } from '../../../test/createTestAccount';
import { mapMeasure, mapNoteIndex } from '../../notation/editions/measureMappings';
import { getRecord } from '../../storage/records';
import { updateRecord } from '../../sync/edits';
import { MAX_PUSH_CHARACTERS } from '../../sync/outbox';
import { ImportBatch } from './ImportBatch';
import { applyEdition, prepareEdition } from './replaceEdition';

const ORIGINAL_VOICE = 'C5:1 | D5 | E5 | F5';
const EXTENDED_VOICE = 'C5:1 | D5 | A5 | B5 | E5 | F5';
const { signal } = new AbortController();
let account: TestAccount;
let scoreId: string;

function createFile(voice: string) {
    const xml = buildMusicXml({ title: 'Study', parts: [{ name: 'Flute', staves: [{ voices: [voice] }] }] });
    return account.services.createExternalFile('study.musicxml', new TextEncoder().encode(xml));
}

const prepareVoice = (voice: string) => prepareEdition(account, scoreId, createFile(voice), { signal });
const getScore = () => getRecord(account.db, 'score', scoreId);

beforeEach(async () => {
    account = await createTestAccount();
    const batch = new ImportBatch(account, [createFile(ORIGINAL_VOICE)]);
    await batch.previewFiles(signal);
    await batch.importFiles({ folderId: null, skipsDuplicates: false, signal });
    scoreId = batch.items[0].scoreId;
});

test('counts matched, added and removed measures before anything is saved', async () => {
    expect(await prepareVoice(EXTENDED_VOICE)).toMatchObject({
        keptMeasureCount: 4,
        addedMeasureCount: 2,
        removedMeasureCount: 0,
    });
    expect(getScore().version).toBe(1);
});

test('recognizes the file that the score already has', async () => {
    expect((await prepareVoice(ORIGINAL_VOICE)).isIdentical).toBe(true);
});

test('increases the version, keeps the title and maps measures through every edition', async () => {
    updateRecord(account, 'score', scoreId, { title: 'Renamed' });
    await applyEdition(account, await prepareVoice(EXTENDED_VOICE));
    await applyEdition(account, await prepareVoice('D5:1 | A5 | B5 | E5 | F5'));
    const score = getScore();
    expect(score).toMatchObject({ title: 'Renamed', version: 3, measureCount: 5 });
    expect([1, 2, 3, 4].map((position) => mapMeasure(score.measureMappings, 1, position))).toEqual([null, 1, 4, 5]);
});

test('stores where the notes of a corrected measure went', async () => {
    await applyEdition(account, await prepareVoice('C5:1 | B4+D5 | E5 | F5'));
    expect(mapNoteIndex(getScore().measureMappings, 1, { part: 'P1', measure: 2, noteIndex: 0 })).toBe(1);
});

test('stops storing note mappings before the record outgrows a push', async () => {
    const notes = [{ part: 'P1', measure: 1, noteIndices: Array(MAX_PUSH_CHARACTERS / 4).fill(10) }];
    const measureMappings = [{ fromVersion: 1, measures: [1, 2, 3, 4], notes }];
    updateRecord(account, 'score', scoreId, { version: 2, measureMappings });
    const edition = await prepareVoice(EXTENDED_VOICE);
    await applyEdition(account, { ...edition, alignment: { ...edition.alignment, notes } });
    expect(JSON.stringify(getScore()).length).toBeLessThan(MAX_PUSH_CHARACTERS);
});

test('keeps the recording’s alignment for a corrected note', async () => {
    const measureTimesMs = [0, 2000, 4000, 6000];
    updateRecord(account, 'score', scoreId, { measureTimesMs });
    await applyEdition(account, await prepareVoice('C5:1 | D5 | Eb5 | F5'));
    expect(getScore().measureTimesMs).toEqual(measureTimesMs);
});

test('resets the recording’s alignment for inserted measures', async () => {
    updateRecord(account, 'score', scoreId, { measureTimesMs: [0, 2000, 4000, 6000] });
    await applyEdition(account, await prepareVoice(EXTENDED_VOICE));
    expect(getScore().measureTimesMs).toBeNull();
});

test('refuses an edition that was aligned with a file since replaced', async () => {
    const staleEdition = await prepareVoice('C5:1 | D5');
    await applyEdition(account, await prepareVoice(EXTENDED_VOICE));
    await expect(applyEdition(account, staleEdition)).rejects.toThrow('aligned with');
});
