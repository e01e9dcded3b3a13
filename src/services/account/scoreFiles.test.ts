import { zipSync } from 'fflate';
import { draftAnnotation, draftSetlist } from '../../../test/recordDrafts';
import { pullServerView, readDeviceView } from '../../../test/sync/serverView';
import { failRequests, holdRequests, listPushedOps, setUpSyncScenario } from '../../../test/sync/syncScenario';
import { createScoreBytes, importTestScore, replaceTestScore } from '../../../test/sync/testScores';
import { parseScore } from '../../notation/musicxml/parseScore';
import { setPreference } from '../../storage/preferences';
import { findRecord } from '../../storage/records';
import { localFiles, scoreStates } from '../../storage/schema';
import { getScoreState, markScoreOpened, updateScoreState } from '../../storage/scoreStates';
import { deleteRecords, restoreRecords, saveRecord, updateRecord } from '../../sync/edits';
import { getModelDirectoryPath } from '../../sync/files/filePaths';
import { AUDIO_ON_WIFI_ONLY, KEEP_ALL_OFFLINE } from '../../sync/files/filePreferences';
import { listNotices } from '../../sync/notices';
import { discardSyncItem, getScoreBadge, listSyncItems } from '../../sync/syncItems';
import { describeError } from './describeError';
import { clearCache, ensureScoreFiles, getStorageUsage, listScoresMissingFiles, setKeepOffline } from './offlineFiles';
import { attachAudio, findScoreAudio, getAudioPath, getPitchedAudioPath, removeAudio } from './scoreAudio';
import { addScore } from './scoreImport';
import { openScoreModel } from './scoreModel';

const AUDIO_BYTES = new Uint8Array([1, 2, 3]);
const LONG_AGO = '2020-01-01T00:00:00.000Z';

const scenario = setUpSyncScenario();

function getBadge(device, scoreId) {
    return getScoreBadge(device.account.db, scoreId);
}

async function countMeasures(device, scoreId) {
    return (await openScoreModel(device.account, scoreId)).header.measures.length;
}

function throwDiskFullError() {
    throw new Error('write failed: ENOSPC (No space left on device)');
}

function attachRecording(device, scoreId, fileName = 'take.mp3') {
    return attachAudio(device.account, scoreId, device.services.createExternalFile(fileName, AUDIO_BYTES));
}

async function openDeviceWithScores(scoreCount = 1) {
    const phone = await scenario.openDevice();
    const scoreIds = [];
    while (scoreIds.length < scoreCount) {
        scoreIds.push((await importTestScore(phone.account)).id);
    }
    await phone.sync();
    return { phone, scoreIds, scoreId: scoreIds[0] };
}

describe('score files', () => {
    test('makes an imported score readable offline on a second device, with its opening', async () => {
        const { scoreId } = await openDeviceWithScores();
        const tablet = await scenario.openDevice();
        tablet.setOnline(false);
        await tablet.killAndRestart();
        expect(await countMeasures(tablet, scoreId)).toBe(2);
        expect(getBadge(tablet, scoreId)).toBe('offlineReady');
        expect(getScoreState(tablet.account.db, scoreId).opening).toEqual({ measureCount: 2 });
    });

    test('keeps a score and its annotation local, with an error badge, while its upload fails', async () => {
        const phone = await scenario.openDevice();
        failRequests(phone, '/blobs', 'serverError');
        const scoreId = (await importTestScore(phone.account)).id;
        saveRecord(phone.account, 'annotation', draftAnnotation(phone.account.userId, { scoreId }));
        await phone.sync();
        expect([listPushedOps(phone), getBadge(phone, scoreId)]).toEqual([[], 'error']);
        phone.proxy.setFaultRule(null);
        await phone.sync();
        expect(getBadge(phone, scoreId)).toBe('offlineReady');
        expect(await pullServerView(scenario.user.api)).toEqual(readDeviceView(phone.account.db));
    });

    test('lets the user discard a new score, with its annotation, when the cloud storage is full', async () => {
        const { account, services } = await scenario.openDevice();
        jest.spyOn(services.files, 'upload').mockResolvedValue({ status: 413, body: '{"errorCode":"quota_exceeded"}' });
        const scoreId = (await importTestScore(account)).id;
        saveRecord(account, 'annotation', draftAnnotation(account.userId, { scoreId }));
        await account.sync.syncWithFiles();
        const [item] = listSyncItems(account.db);
        expect(item).toMatchObject({ state: 'failed', errorCode: 'quota_exceeded', canDiscard: true });
        discardSyncItem(account, item.id);
        await account.sync.syncWithFiles();
        expect([listSyncItems(account.db), readDeviceView(account.db)]).toEqual([[], {}]);
        expect(getStorageUsage(account).scoreBytes).toBe(0);
    });

    test('gives a file name without an extension the one of its content', async () => {
        const { account } = await scenario.openDevice();
        const bytes = zipSync({ 'score.xml': createScoreBytes(2) });
        const fields = { title: 'Study', parts: ['Flute'], measureCount: 2, writtenTempoBpm: 120 };
        const score = await addScore(account, { bytes, fileName: '1234', model: parseScore(bytes), fields });
        expect(score.xmlFileName).toBe('1234.mxl');
    });

    test('uploads again when the server reports the file missing', async () => {
        const phone = await scenario.openDevice();
        const { arrival, release } = holdRequests(phone, '/sync/push');
        const score = await importTestScore(phone.account);
        await arrival;
        scenario.server.blobs.clear();
        release();
        await phone.sync();
        await phone.sync();
        expect((await pullServerView(scenario.user.api))[`score/${score.id}`]).toEqual(score);
    });

    test('discards a download whose hash differs, and recovers on retry', async () => {
        const tablet = await scenario.openDevice();
        const { scoreId } = await openDeviceWithScores();
        failRequests(tablet, '/blobs', 'corruptResponse');
        await tablet.sync();
        await expect(countMeasures(tablet, scoreId)).rejects.toMatchObject({ errorCode: 'hash_mismatch' });
        expect(getBadge(tablet, scoreId)).toBe('error');
        expect(tablet.services.files.listNames(tablet.account.directoryPath)).toEqual([]);
        tablet.proxy.setFaultRule(null);
        expect(await countMeasures(tablet, scoreId)).toBe(2);
    });

    test('limits concurrent downloads, and fetches an opened score ahead of them', async () => {
        const tablet = await scenario.openDevice();
        const { scoreIds } = await openDeviceWithScores(6);
        holdRequests(tablet, '/blobs');
        await tablet.account.sync.syncNow();
        const activeIds = tablet.account.sync.status.getState().transfers.map((transfer) => transfer.scoreId);
        expect(activeIds).toHaveLength(3);
        const { id, xmlBlobKey } = findRecord(
            tablet.account.db,
            'score',
            scoreIds.findLast((id) => !activeIds.includes(id)),
        );
        tablet.proxy.setFaultRule(({ path }) => (path.includes(xmlBlobKey) ? undefined : new Promise(() => undefined)));
        expect(await countMeasures(tablet, id)).toBe(2);
    });

    test('finishes the transfers that a killed app left', async () => {
        const tablet = await scenario.openDevice();
        const { scoreId } = await openDeviceWithScores();
        const { arrival } = holdRequests(tablet, '/blobs');
        await tablet.account.sync.syncNow();
        const importedId = (await importTestScore(tablet.account)).id;
        await arrival;
        tablet.proxy.setFaultRule(null);
        await tablet.killAndRestart();
        await tablet.sync();
        expect([getBadge(tablet, scoreId), getBadge(tablet, importedId)]).toEqual(['offlineReady', 'offlineReady']);
    });

    test('leaves no record or file when the disk fills during an import', async () => {
        const phone = await scenario.openDevice();
        const { files } = phone.services;
        const writeFile = files.write;
        jest.spyOn(files, 'write').mockImplementationOnce(writeFile).mockImplementation(throwDiskFullError);
        expect(await importTestScore(phone.account).catch(describeError)).toMatch(/out of storage/);
        expect([readDeviceView(phone.account.db), files.listNames(phone.account.directoryPath)]).toEqual([{}, []]);
    });

    test('rebuilds a missing model cache offline', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        phone.setOnline(false);
        const { xmlBlobKey } = findRecord(phone.account.db, 'score', scoreId);
        phone.services.files.delete(getModelDirectoryPath(phone.account, xmlBlobKey));
        expect(await countMeasures(phone, scoreId)).toBe(2);
    });

    test('opens a score whose model cannot be cached on a full disk', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        const { xmlBlobKey } = findRecord(phone.account.db, 'score', scoreId);
        phone.services.files.delete(getModelDirectoryPath(phone.account, xmlBlobKey));
        jest.spyOn(phone.services.files, 'write').mockImplementation(throwDiskFullError);
        expect(await countMeasures(phone, scoreId)).toBe(2);
    });

    test('delivers a replaced file to a member, and keeps the model of an open viewer readable', async () => {
        const { owner, member, scoreId } = await scenario.shareScore('viewer');
        const openModel = await openScoreModel(member.account, scoreId);
        await replaceTestScore(owner.account, scoreId, 4);
        await owner.sync();
        await member.sync();
        expect(await countMeasures(member, scoreId)).toBe(4);
        expect(getScoreState(member.account.db, scoreId).opening).toEqual({ measureCount: 4 });
        expect(openModel.getPartMeasure(0, 2).voices).toHaveLength(1);
    });

    test('keeps the earlier edition readable when the connection drops before its replacement arrives', async () => {
        const { owner, member, scoreId } = await scenario.shareScore('viewer');
        await replaceTestScore(owner.account, scoreId, 4);
        await owner.sync();
        failRequests(member, '/blobs', 'dropRequest');
        await member.sync();
        member.setOnline(false);
        expect(await countMeasures(member, scoreId)).toBe(2);
    });

    test('tells the device whose replacement lost to another one', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        const tablet = await scenario.openDevice();
        tablet.setOnline(false);
        await replaceTestScore(tablet.account, scoreId, 3);
        await replaceTestScore(phone.account, scoreId, 4);
        await phone.sync();
        tablet.setOnline(true);
        await tablet.sync();
        expect(await countMeasures(tablet, scoreId)).toBe(4);
        expect(listNotices(tablet.account.db)).toMatchObject([{ kind: 'fileSuperseded', label: 'Study' }]);
    });

    test("removes the records and files from a removed member's device", async () => {
        const { owner, member, scoreId, membershipId } = await scenario.shareScore('viewer');
        updateRecord(owner.account, 'membership', membershipId, { state: 'left' });
        await owner.sync();
        await member.sync();
        const { db, files, directoryPath } = member.account;
        expect([readDeviceView(db), db.select().from(scoreStates).all(), files.listNames(directoryPath)]).toEqual([
            {},
            [],
            [],
        ]);
        await expect(countMeasures(member, scoreId)).rejects.toMatchObject({ errorCode: 'score_missing' });
    });

    test('restores a deleted score offline', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        deleteRecords(phone.account, 'score', [scoreId]);
        await phone.sync();
        phone.setOnline(false);
        await phone.killAndRestart();
        restoreRecords(phone.account, 'score', [scoreId]);
        expect(await countMeasures(phone, scoreId)).toBe(2);
    });
});

describe('recordings', () => {
    test('plays a recording at once, and syncs the record before the recording uploads', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        const { release } = holdRequests(phone, '/blobs');
        await attachRecording(phone, scoreId);
        updateRecord(phone.account, 'score', scoreId, { title: 'Gavotte' });
        await phone.account.sync.syncNow();
        expect(listPushedOps(phone).at(-1).body).toMatchObject({ title: 'Gavotte', audioBlobKey: null });
        expect(findScoreAudio(phone.account, scoreId)).toMatchObject({ isLocal: true, isUploaded: false });
        release();
        await phone.sync();
        const tablet = await scenario.openDevice();
        expect(await tablet.account.files.readBytes(await getAudioPath(tablet.account, scoreId))).toEqual(AUDIO_BYTES);
    });

    test('does not undo a rename from another device when an offline recording uploads', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        const tablet = await scenario.openDevice();
        phone.setOnline(false);
        await attachRecording(phone, scoreId);
        updateRecord(tablet.account, 'score', scoreId, { title: 'Gavotte' });
        await tablet.sync();
        phone.setOnline(true);
        await phone.sync();
        const score = (await pullServerView(scenario.user.api))[`score/${scoreId}`];
        expect(score).toMatchObject({ title: 'Gavotte', audioFileName: 'take.mp3' });
    });

    test('does not attach a recording that was removed during its upload', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        const { arrival, release } = holdRequests(phone, '/blobs');
        await attachRecording(phone, scoreId);
        await arrival;
        removeAudio(phone.account, scoreId);
        release();
        await phone.sync();
        expect([findScoreAudio(phone.account, scoreId), getStorageUsage(phone.account).audioBytes]).toEqual([null, 0]);
    });

    test('refuses a file that is not mp3 or m4a', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        await expect(attachRecording(phone, scoreId, 'take.wav')).rejects.toMatchObject({
            errorCode: 'unsupported_audio',
        });
    });

    test('waits for Wi-Fi when recordings are limited to it', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        setPreference(phone.account, AUDIO_ON_WIFI_ONLY, true);
        phone.services.setNetwork({ isMetered: true });
        await attachRecording(phone, scoreId);
        await phone.sync();
        expect(findScoreAudio(phone.account, scoreId).isUploaded).toBe(false);
        phone.services.setNetwork({ isMetered: false });
        await phone.sync();
        expect(findRecord(phone.account.db, 'score', scoreId).audioFileName).toBe('take.mp3');
    });

    test('keeps a pitched copy for offline use until the cache is cleared', async () => {
        const { phone, scoreId } = await openDeviceWithScores();
        await attachRecording(phone, scoreId);
        await phone.sync();
        const path = await getPitchedAudioPath(phone.account, scoreId, 2);
        phone.setOnline(false);
        expect(await getPitchedAudioPath(phone.account, scoreId, 2)).toBe(path);
        clearCache(phone.account);
        await expect(getPitchedAudioPath(phone.account, scoreId, 2)).rejects.toMatchObject({ errorCode: 'offline' });
    });
});

describe('retention', () => {
    test('keeps only pinned, recently opened and setlist scores when keep-all is off', async () => {
        const { scoreIds } = await openDeviceWithScores(4);
        const [pinnedId, recentId, setlistScoreId, staleId] = scoreIds;
        const { account } = await scenario.openDevice();
        setKeepOffline(account, [pinnedId], true);
        markScoreOpened(account, recentId);
        updateScoreState(account, staleId, { lastOpenedAt: LONG_AGO });
        const items = [{ scoreId: setlistScoreId, order: 0, startMeasure: 1, note: '' }];
        saveRecord(account, 'setlist', draftSetlist(account.userId, { items }));
        setPreference(account, KEEP_ALL_OFFLINE, false);
        expect(listScoresMissingFiles(account, scoreIds)).toEqual([staleId]);
        expect(getScoreBadge(account.db, staleId)).toBe('cloudOnly');
        await ensureScoreFiles(account, scoreIds);
        expect(listScoresMissingFiles(account, scoreIds)).toEqual([]);
    });

    test('never evicts a file that is not uploaded', async () => {
        const phone = await scenario.openDevice();
        phone.setOnline(false);
        const { id } = await importTestScore(phone.account);
        phone.account.db.update(localFiles).set({ addedAt: LONG_AGO }).run();
        setPreference(phone.account, KEEP_ALL_OFFLINE, false);
        clearCache(phone.account);
        expect(await countMeasures(phone, id)).toBe(2);
    });
});
