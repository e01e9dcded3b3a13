import { randomUUID } from 'node:crypto';
import { draftAnnotation, draftFolder } from '../../recordDrafts';
import { createTestUser } from '../TestDevice';
import { pullServerView } from '../serverView';
import type { ContractFixture } from './ContractFixture';
import { createLaterOp, createOp, findOnServer, getTimestamp, HOUR_MS, push, pushSharedScore } from './requests';

export function defineSharingTests(fixture: ContractFixture) {
    test('shows a member the shared annotation and not the private one', async () => {
        const { owner, member } = fixture;
        const { references } = await pushSharedScore(owner, member, 'viewer');
        const sharedOp = createOp('annotation', draftAnnotation(owner.id, references));
        const privateOp = createOp('annotation', draftAnnotation(owner.id, { scoreId: references.scoreId }));
        await push(owner, sharedOp, privateOp);
        expect(await findOnServer(member, sharedOp)).toEqual(sharedOp.body);
        expect(await findOnServer(member, privateOp)).toBeUndefined();
    });

    test("hides the owner's folder from a member", async () => {
        const { owner, member } = fixture;
        const { score } = await pushSharedScore(owner, member, 'viewer');
        const folder = createOp('folder', draftFolder(owner.id));
        await push(owner, folder, createLaterOp(score, { folderId: folder.entityId, title: 'Filed' }));
        expect(await findOnServer(member, score)).toMatchObject({ title: 'Filed', folderId: null });
    });

    test('does not activate an invite for an unverified address', async () => {
        const { server, owner } = fixture;
        const unverifiedUser = await createTestUser(server);
        await pushSharedScore(owner, unverifiedUser, 'editor');
        expect(await pullServerView(unverifiedUser.api)).toEqual({});
    });

    test('refuses a shared annotation from a viewer', async () => {
        const { owner, member } = fixture;
        const { references } = await pushSharedScore(owner, member, 'viewer');
        const results = await push(member, createOp('annotation', draftAnnotation(member.id, references)));
        expect(results).toMatchObject([{ errorCode: 'forbidden' }]);
    });

    test("answers an edit of another user's private record with null", async () => {
        const { owner, member } = fixture;
        const folder = createOp('folder', draftFolder(owner.id));
        await push(owner, folder);
        const results = await push(member, createLaterOp(folder, { ownerId: member.id }));
        expect(results).toMatchObject([{ errorCode: 'forbidden', record: null }]);
    });

    test('folds a second share link into the stored one', async () => {
        const { owner, member } = fixture;
        const { shareLink } = await pushSharedScore(owner, member, 'viewer');
        const results = await push(owner, createLaterOp(shareLink, { id: randomUUID() }));
        expect(results).toMatchObject([{ record: { id: shareLink.entityId } }]);
    });

    test('withdraws the score from a removed member, whose private annotation is still accepted', async () => {
        const { owner, member } = fixture;
        const { score, invite } = await pushSharedScore(owner, member, 'editor');
        await push(owner, createOp('membership', { ...invite.body, state: 'left', updatedAt: getTimestamp(-HOUR_MS) }));
        expect(await findOnServer(member, score)).toBeUndefined();
        const annotation = createOp('annotation', draftAnnotation(member.id, { scoreId: score.entityId }));
        expect(await push(member, annotation)).toMatchObject([{ status: 'applied' }]);
    });

    test('does not let a role change reverse a departure', async () => {
        const { owner, member } = fixture;
        const { invite } = await pushSharedScore(owner, member, 'viewer');
        await push(member, createOp('membership', { ...(await findOnServer(member, invite)), state: 'left' }));
        const results = await push(
            owner,
            createOp('membership', { ...invite.body, role: 'editor', updatedAt: getTimestamp(5000) }),
        );
        expect(results).toMatchObject([{ status: 'superseded', record: { state: 'left' } }]);
    });
}
