import { DEMO_SCORES } from '../../../dev/demo/scores';
import { createTestAccount, type TestAccount } from '../../../test/createTestAccount';
import { getRecord } from '../../storage/records';
import { scores } from '../../storage/schema';
import { ImportBatch, type ImportOptions } from './ImportBatch';
import { createFolder } from './libraryEdits';
import { locateLyric } from './searchLibrary';

const { shenandoah, furElise, minuetInG } = DEMO_SCORES;
const TEXT_FILE = { fileName: 'notes.xml', bytes: new TextEncoder().encode('Bring pencils.') };
let account: TestAccount;

beforeEach(async () => {
    account = await createTestAccount();
});

async function previewFiles(...files: { fileName: string; bytes: Uint8Array }[]) {
    const externalFiles = files.map(({ fileName, bytes }) => account.services.createExternalFile(fileName, bytes));
    const batch = new ImportBatch(account, externalFiles);
    await batch.previewFiles(new AbortController().signal);
    return batch;
}

function importFiles(batch: ImportBatch, options: Partial<ImportOptions> = {}) {
    return batch.importFiles({
        folderId: null,
        skipsDuplicates: false,
        signal: new AbortController().signal,
        ...options,
    });
}

const listStatuses = (batch: ImportBatch) => batch.items.map((item) => item.status);
const listSavedTitles = () =>
    account.db
        .select()
        .from(scores)
        .all()
        .map((score) => score.title);

test('previews a file without saving it', async () => {
    const batch = await previewFiles(shenandoah);
    expect(batch.items[0].preview).toMatchObject({ metadata: { title: 'Shenandoah' }, partNames: ['Voice', 'Piano'] });
    expect(listSavedTitles()).toEqual([]);
});

test('saves the edited metadata with the fields that the file determines', async () => {
    const folderId = createFolder(account, null, 'Songs').id;
    const batch = await previewFiles(shenandoah);
    batch.setMetadata(0, { title: 'River song', composer: 'Anonymous', tags: [] });
    await importFiles(batch, { folderId });
    expect(getRecord(account.db, 'score', batch.items[0].scoreId)).toMatchObject({
        title: 'River song',
        composer: 'Anonymous',
        folderId,
        parts: ['Voice', 'Piano'],
        measureCount: 17,
        writtenTempoBpm: 63,
        lyricsText: expect.stringContaining('rolling river'),
    });
});

test('locates a lyric of an imported score', async () => {
    const batch = await previewFiles(shenandoah);
    await importFiles(batch);
    expect(await locateLyric(account, { scoreId: batch.items[0].scoreId, text: 'river' })).toBe(8);
});

test('refuses a file over 20 MB without reading it', async () => {
    const readBytes = jest.fn();
    const batch = new ImportBatch(account, [
        { name: 'huge.xml', sizeBytes: 21 * 1024 * 1024, readBytes, copyTo: jest.fn() },
    ]);
    await batch.previewFiles(new AbortController().signal);
    expect(batch.items[0].failure.explanation).toContain('20 MB');
    expect(readBytes).not.toHaveBeenCalled();
});

test('imports the readable files of a batch and refuses the others', async () => {
    const cutOffFile = { fileName: 'cut.xml', bytes: minuetInG.bytes.slice(0, -500) };
    const batch = await previewFiles(TEXT_FILE, shenandoah, cutOffFile);
    await importFiles(batch);
    expect(listStatuses(batch)).toEqual(['refused', 'imported', 'refused']);
    expect(batch.items[0].failure.title).toBe('Not a readable MusicXML file');
    expect(listSavedTitles()).toEqual(['Shenandoah']);
});

test('skips duplicates of the library and of the batch when asked to', async () => {
    await importFiles(await previewFiles(shenandoah));
    const batch = await previewFiles(shenandoah, furElise, furElise);
    await importFiles(batch, { skipsDuplicates: true });
    expect(listStatuses(batch)).toEqual(['skipped', 'imported', 'skipped']);
});

test('keeps finished scores on cancel and imports the rest on a second run', async () => {
    const batch = await previewFiles(shenandoah, furElise, minuetInG);
    const controller = new AbortController();
    batch.store.subscribe(({ items }) => items[1].status === 'importing' && controller.abort());
    await importFiles(batch, { signal: controller.signal });
    expect(listStatuses(batch)).toEqual(['imported', 'ready', 'ready']);
    expect(batch.items[1].failure).toBeNull();

    await importFiles(batch);
    expect(listSavedTitles()).toHaveLength(3);
});

test('reports a full disk and lets the user try again', async () => {
    const batch = await previewFiles(shenandoah);
    jest.spyOn(account.files, 'write').mockImplementationOnce(() => {
        throw new Error('ENOSPC: no space left on device');
    });
    await importFiles(batch);
    expect(batch.items[0]).toMatchObject({
        status: 'ready',
        failure: { explanation: expect.stringContaining('out of storage') },
    });
    expect(listSavedTitles()).toEqual([]);

    await importFiles(batch);
    expect(listSavedTitles()).toEqual(['Shenandoah']);
});
