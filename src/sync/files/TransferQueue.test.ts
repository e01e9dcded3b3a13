import { failRequests, setUpSyncScenario } from '../../../test/sync/syncScenario';
import { importTestScore } from '../../../test/sync/testScores';

const scenario = setUpSyncScenario();

/** Makes the device's transfers report these `[transferredBytes, totalBytes]` pairs before they complete. */
function reportProgress({ services }, direction, reports) {
    const transfer = services.files[direction];
    jest.spyOn(services.files, direction).mockImplementation(async (path, options) => {
        for (const [transferredBytes, totalBytes] of reports) {
            await Promise.resolve();
            options.onProgress(transferredBytes, totalBytes);
        }
        return transfer(path, options);
    });
}

/** Collects each value of `status.transfers`. */
function recordTransfers({ account }) {
    const history = [];
    account.sync.status.subscribe(({ transfers }, previous) => {
        if (transfers !== previous.transfers) {
            history.push(transfers);
        }
    });
    return history;
}

function listFractions(history) {
    return history.flat().map((transfer) => transfer.fraction);
}

/** A device that starts one transfer in `direction` at its next sync. */
async function prepareTransfer(direction) {
    const [phone, tablet] = [await scenario.openDevice(), await scenario.openDevice()];
    const device = direction === 'upload' ? phone : tablet;
    device.setOnline(false);
    const scoreId = (await importTestScore(phone.account)).id;
    await phone.sync();
    return { device, scoreId };
}

async function runTransfer(device) {
    const history = recordTransfers(device);
    device.setOnline(true);
    await device.sync();
    return history;
}

describe.each(['upload', 'download'])('%s progress', (direction) => {
    test('rises from 0 to 1, and leaves the status at the end', async () => {
        const { device, scoreId } = await prepareTransfer(direction);
        reportProgress(device, direction, [[250, 1000]]);
        const progress = { scoreId, kind: 'xml', direction };
        expect(await runTransfer(device)).toEqual([
            [{ ...progress, fraction: 0 }],
            [{ ...progress, fraction: 0.25 }],
            [{ ...progress, fraction: 1 }],
            [],
        ]);
    });

    test('changes once per whole percent', async () => {
        const { device } = await prepareTransfer(direction);
        const reports = [1, 9, 10, 19, 20].map((transferredBytes) => [transferredBytes, 1000]);
        reportProgress(device, direction, reports);
        expect(listFractions(await runTransfer(device))).toEqual([0, 0.01, 0.02, 1]);
    });

    test('stays at 0 while the size is unknown', async () => {
        const { device } = await prepareTransfer(direction);
        reportProgress(device, direction, [[500, -1]]);
        expect(listFractions(await runTransfer(device))).toEqual([0, 1]);
    });

    test('stays within 1 when a compressed body outgrows its declared size', async () => {
        const { device } = await prepareTransfer(direction);
        reportProgress(device, direction, [[3000, 1000]]);
        expect(listFractions(await runTransfer(device))).toEqual([0, 1]);
    });

    test('leaves the status when the transfer fails midway', async () => {
        const { device } = await prepareTransfer(direction);
        reportProgress(device, direction, [[500, 1000]]);
        failRequests(device, '/blobs', 'dropRequest');
        const history = await runTransfer(device);
        expect([listFractions(history), history.at(-1)]).toEqual([[0, 0.5], []]);
    });
});
