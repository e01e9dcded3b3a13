import { draftScore } from '../../recordDrafts';
import { createScoreBytes } from '../testScores';
import type { ContractFixture } from './ContractFixture';
import {
    createLaterOp,
    createOp,
    findOnServer,
    getTimestamp,
    push,
    pushScore,
    pushSharedScore,
    requestBlob,
    SCORE_BYTES,
    uploadScoreFile,
} from './requests';

export function defineFileTests(fixture: ContractFixture) {
    test('refuses a score whose file was not uploaded', async () => {
        const { owner } = fixture;
        expect(await push(owner, createOp('score', draftScore(owner.id)))).toMatchObject([
            { errorCode: 'blob_missing' },
        ]);
    });

    test('accepts the same bytes again under a key, and no others', async () => {
        const { owner } = fixture;
        const { xmlBlobKey } = await uploadScoreFile(owner);
        expect((await requestBlob(owner, xmlBlobKey, SCORE_BYTES)).ok).toBe(true);
        expect((await requestBlob(owner, xmlBlobKey, createScoreBytes(3))).status).toBe(409);
    });

    test('keeps a replaced file when a later rename names the old one', async () => {
        const { owner } = fixture;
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
        const { owner } = fixture;
        const score = await pushScore(owner);
        const rename = createOp('score', { ...score.body, title: 'Renamed', updatedAt: getTimestamp(5000) });
        await push(owner, rename, createLaterOp(score, { audioOffsetMs: 250, audioVersion: 1 }));
        expect(await findOnServer(owner, score)).toMatchObject({ title: 'Renamed', audioOffsetMs: 250 });
    });

    test('serves a file to a member only while its score is shared', async () => {
        const { owner, member } = fixture;
        const { score, shareLink } = await pushSharedScore(owner, member, 'viewer');
        const response = await requestBlob(member, score.body.xmlBlobKey);
        expect(new Uint8Array(await response.arrayBuffer())).toEqual(SCORE_BYTES);
        await push(owner, createLaterOp(shareLink, { deleted: true }));
        expect((await requestBlob(member, score.body.xmlBlobKey)).status).toBe(404);
    });
}
