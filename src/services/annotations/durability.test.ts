import { createCircle, placeSystems } from '../../../test/annotations/placeSystems';
import { parseVoice } from '../../../test/fixtures/scores';
import { startMemoryServer } from '../../../test/memoryServer/startMemoryServer';
import { createTestUser, TestDevice } from '../../../test/sync/TestDevice';
import { importTestScore } from '../../../test/sync/testScores';
import { createInk } from '../../notation/anchors/createInk';
import { buildAnnotation, PRIVATE_AUDIENCE } from './annotationEdits';
import { commitEdit, EMPTY_HISTORY } from './annotationHistory';
import { listScoreAnnotations } from './annotationQueries';

let server;
let devices;

beforeEach(async () => {
    server = await startMemoryServer();
    devices = [await TestDevice.start(server), await TestDevice.start(server)];
});

afterEach(async () => {
    await Promise.all(devices.map((device) => device.stop()));
    await server.stop();
});

test('a stroke survives the app being killed in the same tick, and then reaches another device', async () => {
    const [phone, tablet] = devices;
    const user = await createTestUser(server);
    await phone.signIn(user);
    const score = await importTestScore(phone.account);
    const { systems, findNote } = placeSystems(parseVoice('C5:1 | C5:1'));
    const ink = createInk(systems, createCircle(findNote(2, 0).pointPx, 14), 0.3);

    const stroke = buildAnnotation(phone.account, score, ink, '#D32F2F', PRIVATE_AUDIENCE);
    commitEdit(phone.account, EMPTY_HISTORY, [{ before: null, after: stroke }]);
    await phone.killAndRestart();

    expect(listScoreAnnotations(phone.account.db, score).placed).toMatchObject([ink]);
    await phone.sync();
    await tablet.signIn(user);
    await tablet.sync();
    expect(listScoreAnnotations(tablet.account.db, score).placed).toMatchObject([ink]);
});
