import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { createApiClient } from '../../src/api/ApiClient';
import { normalizeRecord } from '../../src/storage/records';
import {
    draftAnnotation,
    draftFolder,
    draftInvite,
    draftPracticeState,
    draftRehearsal,
    draftScore,
    draftSetlist,
    draftShareLink,
    draftWorkspace,
} from '../recordDrafts';
import { createTestUser, TEST_PASSWORD, type TestServer } from './TestDevice';
import { pullServerView } from './serverView';
import { createScoreBytes } from './testScores';

const HOUR_MS = 3_600_000;
const SCORE_BYTES = createScoreBytes(2);

function getTimestamp(offsetMs = 0) {
    return new Date(Date.now() + offsetMs).toISOString();
}

function createOp(entity, fields, id = randomUUID()) {
    const record = normalizeRecord(entity, { updatedAt: getTimestamp(), ...fields });
    const body = entity === 'membership' ? { ...record, invitedAt: record.invitedAt ?? undefined } : record;
    return { id, entity, entityId: body.id, op: body.deleted ? 'delete' : 'upsert', body };
}

/** The same record with `changes`, one second later. */
function createLaterOp({ entity, body }, changes) {
    return createOp(entity, {
        ...body,
        updatedAt: new Date(Date.parse(body.updatedAt) + 1000).toISOString(),
        ...changes,
    });
}

async function push(user, ...ops) {
    return (await user.api.pushOps(ops)).results;
}

async function findOnServer(user, op) {
    return (await pullServerView(user.api))[`${op.entity}/${op.entityId}`];
}

function requestBlob(user, blobKey, body?) {
    const headers = { Authorization: `Bearer ${user.api.getToken()}`, 'Content-Type': 'application/xml' };
    return fetch(user.api.getBlobUrl(blobKey), { method: body ? 'PUT' : 'GET', headers, body });
}

async function uploadScoreFile(user, bytes = SCORE_BYTES) {
    const xmlBlobKey = randomUUID();
    await requestBlob(user, xmlBlobKey, bytes);
    return { xmlBlobKey, xmlHash: createHash('sha256').update(bytes).digest('hex') };
}

async function pushScore(user) {
    const score = createOp('score', draftScore(user.id, await uploadScoreFile(user)));
    await push(user, score);
    return score;
}

async function pushSharedScore(owner, member, role) {
    const score = await pushScore(owner);
    const workspace = createOp('workspace', draftWorkspace(owner.id));
    const references = { workspaceId: workspace.entityId, scoreId: score.entityId };
    const invite = createOp(
        'membership',
        draftInvite(member.email, { ...references, role, invitedAt: getTimestamp() }),
    );
    const shareLink = createOp('shareLink', draftShareLink(owner.id, references));
    await push(owner, workspace, invite, shareLink);
    // The invitee's pull activates the invite.
    await pullServerView(member.api);
    return { score, invite, shareLink, references };
}

async function openSocket(user, token = user.api.getToken()) {
    const socket = new WebSocket(user.api.socketUrl);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token }));
    return socket;
}

function waitForMessage(socket, type) {
    return new Promise((resolve) => {
        socket.on('message', (data) => {
            const message = JSON.parse(String(data));
            if (message.type === type) {
                resolve(message);
            }
        });
    });
}

/** What the app relies on from a server. It runs against the Go server and the in-memory one, so they cannot drift. */
export function describeServerContract(startServer: () => Promise<TestServer>) {
    let server;
    let owner;
    let member;

    beforeAll(async () => {
        server = await startServer();
        [owner, member] = await Promise.all([createTestUser(server), createTestUser(server, { isVerified: true })]);
    }, 600_000);

    afterAll(() => server.stop());

    describe('accounts', () => {
        test('refuses a second account for an address, whatever its case', async () => {
            const request = { email: owner.email.toUpperCase(), password: TEST_PASSWORD, displayName: 'Director' };
            await expect(createApiClient(server).signUp(request)).rejects.toMatchObject({ errorCode: 'email_taken' });
        });

        test('refuses a wrong password', async () => {
            const login = createApiClient(server).logIn({ email: owner.email, password: 'wrong password' });
            await expect(login).rejects.toMatchObject({ errorCode: 'invalid_credentials' });
        });

        test('revokes the token at logout', async () => {
            const { api } = await createTestUser(server);
            await api.logOut();
            await expect(api.getCurrentUser()).rejects.toMatchObject({ errorCode: 'unauthorized' });
        });

        test('revokes only the other sessions when the password changes', async () => {
            const user = await createTestUser(server);
            const { token } = await createApiClient(server).logIn({ email: user.email, password: TEST_PASSWORD });
            await user.api.changePassword({ currentPassword: TEST_PASSWORD, newPassword: 'another password' });
            const otherApi = createApiClient({ apiUrl: server.apiUrl, getToken: () => token });
            await expect(otherApi.getCurrentUser()).rejects.toMatchObject({ errorCode: 'unauthorized' });
            await expect(user.api.getCurrentUser()).resolves.toMatchObject({ id: user.id });
        });
    });

    describe('records', () => {
        test('returns every entity as it was pushed', async () => {
            const scoreId = (await pushScore(owner)).entityId;
            const workspace = createOp('workspace', draftWorkspace(owner.id));
            const workspaceId = workspace.entityId;
            const ops = [
                workspace,
                createOp('membership', draftInvite('alto@example.test', { workspaceId, invitedAt: getTimestamp() })),
                createOp('folder', draftFolder(owner.id, { name: 'Études "🎼"' })),
                createOp('score', draftScore(owner.id, { ...(await uploadScoreFile(owner)), tags: ['baroque'] })),
                createOp('shareLink', draftShareLink(owner.id, { workspaceId, scoreId })),
                createOp('annotation', draftAnnotation(owner.id, { scoreId })),
                createOp(
                    'setlist',
                    draftSetlist(owner.id, { items: [{ scoreId, order: 0, startMeasure: 1, note: '' }] }),
                ),
                createOp('rehearsal', draftRehearsal(owner.id, { workspaceId })),
                createOp('practiceState', draftPracticeState(owner.id, { scoreId, learnedSecPerMeasure: [1.5, 0] })),
            ];
            expect((await push(owner, ...ops)).map((result) => result.status)).toEqual(ops.map(() => 'applied'));
            const view = await pullServerView(owner.api);
            expect(ops.map((op) => view[`${op.entity}/${op.entityId}`])).toEqual(ops.map((op) => op.body));
        });

        test('answers an older edit with the stored record', async () => {
            const olderOp = createOp('folder', draftFolder(owner.id, { name: 'Older' }));
            await push(owner, createLaterOp(olderOp, { name: 'Newer' }));
            expect(await push(owner, olderOp)).toMatchObject([{ status: 'superseded', record: { name: 'Newer' } }]);
        });

        test('gives a tie to the greater op id', async () => {
            const folder = { ...draftFolder(owner.id), updatedAt: getTimestamp() };
            const [first, second, third] = ['b', 'c', 'a'].map((name) =>
                createOp('folder', { ...folder, name }, `${name}-${folder.id}`),
            );
            await push(owner, first, second, third);
            expect(await findOnServer(owner, first)).toMatchObject({ name: 'c' });
        });

        test('clamps a time that is ahead, and a replay of that op changes nothing', async () => {
            const futureOp = createOp('folder', { ...draftFolder(owner.id), updatedAt: getTimestamp(24 * HOUR_MS) });
            const [{ record }] = await push(owner, futureOp);
            expect(Date.parse(record.updatedAt)).toBeLessThan(Date.now() + HOUR_MS);
            await push(owner, createLaterOp({ entity: 'folder', body: record }, { name: 'Later' }));
            expect(await push(owner, futureOp)).toMatchObject([{ status: 'applied', record: { name: 'Later' } }]);
        });

        test('applies the rest of a batch that has an invalid op', async () => {
            const ops = ['First', '', 'Last'].map((name) => createOp('folder', draftFolder(owner.id, { name })));
            const results = await push(owner, ...ops);
            expect(results.map((result) => result.errorCode ?? result.status)).toEqual([
                'applied',
                'invalid_record',
                'applied',
            ]);
            expect(results[1].record).toBeUndefined();
        });

        test('accepts the same op once its parent has arrived', async () => {
            const parent = createOp('folder', draftFolder(owner.id));
            const child = createOp('folder', draftFolder(owner.id, { parentId: parent.entityId }));
            expect(await push(owner, child)).toMatchObject([{ errorCode: 'missing_dependency' }]);
            expect(await push(owner, parent, child)).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
        });

        test('stores a deletion of a record that it has never seen', async () => {
            const deletion = createOp('folder', draftFolder(owner.id, { deleted: true }));
            await push(owner, deletion);
            expect(await findOnServer(owner, deletion)).toMatchObject({ deleted: true });
        });

        test('refuses a move that would make a folder cycle', async () => {
            const parent = createOp('folder', draftFolder(owner.id));
            const child = createOp('folder', draftFolder(owner.id, { parentId: parent.entityId }));
            await push(owner, parent, child);
            const results = await push(owner, createLaterOp(parent, { parentId: child.entityId }));
            expect(results).toMatchObject([{ errorCode: 'folder_cycle', record: { parentId: null } }]);
        });

        test('pages through changes without repeating one', async () => {
            const user = await createTestUser(server);
            await push(user, ...['A', 'B', 'C'].map((name) => createOp('folder', draftFolder(user.id, { name }))));
            const firstPage = await user.api.pullChanges('', 2);
            const secondPage = await user.api.pullChanges(firstPage.nextCursor, 2);
            const names = [...firstPage.changes, ...secondPage.changes].map((change) => change.record.name);
            expect([firstPage.hasMore, secondPage.hasMore, names.sort()]).toEqual([true, false, ['A', 'B', 'C']]);
            expect(await user.api.pullChanges(secondPage.nextCursor, 2)).toMatchObject({ changes: [] });
        });
    });

    describe('files', () => {
        test('refuses a score whose file was not uploaded', async () => {
            expect(await push(owner, createOp('score', draftScore(owner.id)))).toMatchObject([
                { errorCode: 'blob_missing' },
            ]);
        });

        test('accepts the same bytes again under a key, and no others', async () => {
            const { xmlBlobKey } = await uploadScoreFile(owner);
            expect((await requestBlob(owner, xmlBlobKey, SCORE_BYTES)).ok).toBe(true);
            expect((await requestBlob(owner, xmlBlobKey, createScoreBytes(3))).status).toBe(409);
        });

        test('keeps a replaced file when a later rename names the old one', async () => {
            const score = await pushScore(owner);
            const replacement = createLaterOp(score, {
                ...(await uploadScoreFile(owner, createScoreBytes(3))),
                version: 2,
            });
            await push(
                owner,
                replacement,
                createLaterOp(replacement, { ...score.body, updatedAt: getTimestamp(5000), title: 'Renamed' }),
            );
            const { xmlBlobKey } = replacement.body;
            expect(await findOnServer(owner, score)).toMatchObject({ title: 'Renamed', version: 2, xmlBlobKey });
        });

        test('takes the recording fields with the higher audioVersion from an older edit', async () => {
            const score = await pushScore(owner);
            const rename = createOp('score', { ...score.body, title: 'Renamed', updatedAt: getTimestamp(5000) });
            await push(owner, rename, createLaterOp(score, { audioOffsetMs: 250, audioVersion: 1 }));
            expect(await findOnServer(owner, score)).toMatchObject({ title: 'Renamed', audioOffsetMs: 250 });
        });

        test('serves a file to a member only while its score is shared', async () => {
            const { score, shareLink } = await pushSharedScore(owner, member, 'viewer');
            const response = await requestBlob(member, score.body.xmlBlobKey);
            expect(new Uint8Array(await response.arrayBuffer())).toEqual(SCORE_BYTES);
            await push(owner, createLaterOp(shareLink, { deleted: true }));
            expect((await requestBlob(member, score.body.xmlBlobKey)).status).toBe(404);
        });
    });

    describe('sharing', () => {
        test('shows a member the shared annotation and not the private one', async () => {
            const { references } = await pushSharedScore(owner, member, 'viewer');
            const sharedOp = createOp('annotation', draftAnnotation(owner.id, references));
            const privateOp = createOp('annotation', draftAnnotation(owner.id, { scoreId: references.scoreId }));
            await push(owner, sharedOp, privateOp);
            expect(await findOnServer(member, sharedOp)).toEqual(sharedOp.body);
            expect(await findOnServer(member, privateOp)).toBeUndefined();
        });

        test("hides the owner's folder from a member", async () => {
            const { score } = await pushSharedScore(owner, member, 'viewer');
            const folder = createOp('folder', draftFolder(owner.id));
            await push(owner, folder, createLaterOp(score, { folderId: folder.entityId, title: 'Filed' }));
            expect(await findOnServer(member, score)).toMatchObject({ title: 'Filed', folderId: null });
        });

        test('does not activate an invite for an unverified address', async () => {
            const unverifiedUser = await createTestUser(server);
            await pushSharedScore(owner, unverifiedUser, 'editor');
            expect(await pullServerView(unverifiedUser.api)).toEqual({});
        });

        test('refuses a shared annotation from a viewer', async () => {
            const { references } = await pushSharedScore(owner, member, 'viewer');
            const results = await push(member, createOp('annotation', draftAnnotation(member.id, references)));
            expect(results).toMatchObject([{ errorCode: 'forbidden' }]);
        });

        test("answers an edit of another user's private record with null", async () => {
            const folder = createOp('folder', draftFolder(owner.id));
            await push(owner, folder);
            const results = await push(member, createLaterOp(folder, { ownerId: member.id }));
            expect(results).toMatchObject([{ errorCode: 'forbidden', record: null }]);
        });

        test('folds a second share link into the stored one', async () => {
            const { shareLink } = await pushSharedScore(owner, member, 'viewer');
            const results = await push(owner, createLaterOp(shareLink, { id: randomUUID() }));
            expect(results).toMatchObject([{ record: { id: shareLink.entityId } }]);
        });

        test('withdraws the score from a removed member, whose private annotation is still accepted', async () => {
            const { score, invite } = await pushSharedScore(owner, member, 'editor');
            await push(
                owner,
                createOp('membership', { ...invite.body, state: 'left', updatedAt: getTimestamp(-HOUR_MS) }),
            );
            expect(await findOnServer(member, score)).toBeUndefined();
            const annotation = createOp('annotation', draftAnnotation(member.id, { scoreId: score.entityId }));
            expect(await push(member, annotation)).toMatchObject([{ status: 'applied' }]);
        });

        test('does not let a role change reverse a departure', async () => {
            const { invite } = await pushSharedScore(owner, member, 'viewer');
            await push(member, createOp('membership', { ...(await findOnServer(member, invite)), state: 'left' }));
            const results = await push(
                owner,
                createOp('membership', { ...invite.body, role: 'editor', updatedAt: getTimestamp(5000) }),
            );
            expect(results).toMatchObject([{ status: 'superseded', record: { state: 'left' } }]);
        });
    });

    describe('socket', () => {
        test("announces a change to the user's other devices", async () => {
            const user = await createTestUser(server);
            const socket = await openSocket(user);
            await waitForMessage(socket, 'ready');
            const announcement = waitForMessage(socket, 'record:changed');
            const folder = createOp('folder', draftFolder(user.id));
            await push(user, folder);
            expect(await announcement).toMatchObject({ entity: 'folder', id: folder.entityId });
            socket.close();
        });

        test('closes with 4401 for an invalid token', async () => {
            const [closeCode] = await once(await openSocket(owner, 'invalid'), 'close');
            expect(closeCode).toBe(4401);
        });
    });
}
