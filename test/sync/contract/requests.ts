import { createHash, randomUUID } from 'node:crypto';
import { normalizeRecord } from '../../../src/storage/records';
import { draftInvite, draftScore, draftShareLink, draftWorkspace } from '../../recordDrafts';
import { pullServerView } from '../serverView';
import { createScoreBytes } from '../testScores';

export const HOUR_MS = 3_600_000;
export const SCORE_BYTES = createScoreBytes(2);

export function getTimestamp(offsetMs = 0) {
    return new Date(Date.now() + offsetMs).toISOString();
}

export function createOp(entity, fields, id = randomUUID()) {
    const record = normalizeRecord(entity, { updatedAt: getTimestamp(), ...fields });
    const body = entity === 'membership' ? { ...record, invitedAt: record.invitedAt ?? undefined } : record;
    return { id, entity, entityId: body.id, op: body.deleted ? 'delete' : 'upsert', body };
}

/** The same record with `changes`, one second later. */
export function createLaterOp({ entity, body }, changes) {
    return createOp(entity, {
        ...body,
        updatedAt: new Date(Date.parse(body.updatedAt) + 1000).toISOString(),
        ...changes,
    });
}

export async function push(user, ...ops) {
    return (await user.api.pushOps(ops)).results;
}

export async function findOnServer(user, op) {
    return (await pullServerView(user.api))[`${op.entity}/${op.entityId}`];
}

export function requestBlob(user, blobKey, body?) {
    const headers = { Authorization: `Bearer ${user.api.getToken()}`, 'Content-Type': 'application/xml' };
    return fetch(user.api.getBlobUrl(blobKey), { method: body ? 'PUT' : 'GET', headers, body });
}

export async function uploadScoreFile(user, bytes = SCORE_BYTES) {
    const xmlBlobKey = randomUUID();
    await requestBlob(user, xmlBlobKey, bytes);
    return { xmlBlobKey, xmlHash: createHash('sha256').update(bytes).digest('hex') };
}

export async function pushScore(user) {
    const score = createOp('score', draftScore(user.id, await uploadScoreFile(user)));
    await push(user, score);
    return score;
}

export async function pushSharedScore(owner, member, role) {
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
