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
} from '../../recordDrafts';
import { createTestUser } from '../TestDevice';
import { pullServerView } from '../serverView';
import type { ContractFixture } from './ContractFixture';
import {
    createLaterOp,
    createOp,
    findOnServer,
    getTimestamp,
    HOUR_MS,
    push,
    pushScore,
    uploadScoreFile,
} from './requests';

export function defineRecordTests(fixture: ContractFixture) {
    test('returns every entity as it was pushed', async () => {
        const { owner } = fixture;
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
            createOp('setlist', draftSetlist(owner.id, { items: [{ scoreId, order: 0, startMeasure: 1, note: '' }] })),
            createOp('rehearsal', draftRehearsal(owner.id, { workspaceId })),
            createOp('practiceState', draftPracticeState(owner.id, { scoreId, learnedSecPerMeasure: [1.5, 0] })),
        ];
        expect((await push(owner, ...ops)).map((result) => result.status)).toEqual(ops.map(() => 'applied'));
        const view = await pullServerView(owner.api);
        expect(ops.map((op) => view[`${op.entity}/${op.entityId}`])).toEqual(ops.map((op) => op.body));
    });

    test('answers an older edit with the stored record', async () => {
        const { owner } = fixture;
        const olderOp = createOp('folder', draftFolder(owner.id, { name: 'Older' }));
        await push(owner, createLaterOp(olderOp, { name: 'Newer' }));
        expect(await push(owner, olderOp)).toMatchObject([{ status: 'superseded', record: { name: 'Newer' } }]);
    });

    test('gives a tie to the greater op id', async () => {
        const { owner } = fixture;
        const folder = { ...draftFolder(owner.id), updatedAt: getTimestamp() };
        const [first, second, third] = ['b', 'c', 'a'].map((name) =>
            createOp('folder', { ...folder, name }, `${name}-${folder.id}`),
        );
        await push(owner, first, second, third);
        expect(await findOnServer(owner, first)).toMatchObject({ name: 'c' });
    });

    test('clamps a time that is ahead, and a replay of that op changes nothing', async () => {
        const { owner } = fixture;
        const futureOp = createOp('folder', { ...draftFolder(owner.id), updatedAt: getTimestamp(24 * HOUR_MS) });
        const [{ record }] = await push(owner, futureOp);
        expect(Date.parse(record.updatedAt)).toBeLessThan(Date.now() + HOUR_MS);
        await push(owner, createLaterOp({ entity: 'folder', body: record }, { name: 'Later' }));
        expect(await push(owner, futureOp)).toMatchObject([{ status: 'applied', record: { name: 'Later' } }]);
    });

    test('applies the rest of a batch that has an invalid op', async () => {
        const { owner } = fixture;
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
        const { owner } = fixture;
        const parent = createOp('folder', draftFolder(owner.id));
        const child = createOp('folder', draftFolder(owner.id, { parentId: parent.entityId }));
        expect(await push(owner, child)).toMatchObject([{ errorCode: 'missing_dependency' }]);
        expect(await push(owner, parent, child)).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    });

    test('stores a deletion of a record that it has never seen', async () => {
        const { owner } = fixture;
        const deletion = createOp('folder', draftFolder(owner.id, { deleted: true }));
        await push(owner, deletion);
        expect(await findOnServer(owner, deletion)).toMatchObject({ deleted: true });
    });

    test('refuses a move that would make a folder cycle', async () => {
        const { owner } = fixture;
        const parent = createOp('folder', draftFolder(owner.id));
        const child = createOp('folder', draftFolder(owner.id, { parentId: parent.entityId }));
        await push(owner, parent, child);
        const results = await push(owner, createLaterOp(parent, { parentId: child.entityId }));
        expect(results).toMatchObject([{ errorCode: 'folder_cycle', record: { parentId: null } }]);
    });

    test('pages through changes without repeating one', async () => {
        const { server } = fixture;
        const user = await createTestUser(server);
        await push(user, ...['A', 'B', 'C'].map((name) => createOp('folder', draftFolder(user.id, { name }))));
        const firstPage = await user.api.pullChanges('', 2);
        const secondPage = await user.api.pullChanges(firstPage.nextCursor, 2);
        const names = [...firstPage.changes, ...secondPage.changes].map((change) => change.record.name);
        expect([firstPage.hasMore, secondPage.hasMore, names.sort()]).toEqual([true, false, ['A', 'B', 'C']]);
        expect(await user.api.pullChanges(secondPage.nextCursor, 2)).toMatchObject({ changes: [] });
    });

    test('keeps its data generation from one pull to the next', async () => {
        const { owner } = fixture;
        const { dataGeneration, nextCursor } = await owner.api.pullChanges('', 1);
        await push(owner, createOp('folder', draftFolder(owner.id)));
        expect(dataGeneration).toEqual(expect.any(String));
        expect(await owner.api.pullChanges(nextCursor, 1)).toMatchObject({ dataGeneration });
    });
}
