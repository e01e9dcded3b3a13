// Sets up records through the HTTP API, so that a test spends its time on the screens that it is about.
import { createHash, randomUUID } from 'node:crypto';
import type { ApiSchemas } from '../../src/api/schemas';
import { parseScore } from '../../src/notation/musicxml/parseScore';
import { buildTimeline } from '../../src/playback/timeline/timeline';
import { draftInvite, draftScore, draftSetlist, draftShareLink, draftWorkspace } from '../../test/recordDrafts';
import { callApi } from './users';
import type { TestUser } from './users';

interface Invite {
    email: string;
    role?: 'editor' | 'viewer';
}

interface WorkspaceOptions {
    invites?: Invite[];
    scores?: { id: string }[];
    name?: string;
}

export async function pushRecords(user: TestUser, entity: string, drafts: { id: string }[]) {
    const ops = drafts.map((draft) => {
        const body = { deleted: false, updatedAt: new Date().toISOString(), ...draft };
        return { id: randomUUID(), entity, entityId: draft.id, op: body.deleted ? 'delete' : 'upsert', body };
    });
    const { results }: ApiSchemas['PushResponse'] = await callApi('POST', '/sync/push', {
        token: user.token,
        body: { ops },
    });
    const refusal = results.find((result) => result.status !== 'applied');
    if (refusal) {
        throw new Error(`Push refused: entity=${entity} status=${refusal.status} errorCode=${refusal.errorCode}`);
    }
}

/** The records of `entity` that the server lets `user` read. */
export async function pullRecords(user: TestUser, entity: string) {
    const { changes }: ApiSchemas['PullResponse'] = await callApi('GET', '/sync/pull?limit=1000', {
        token: user.token,
    });
    return changes.filter((change) => change.entity === entity && change.record).map((change) => change.record);
}

export async function uploadScore(owner: TestUser, { bytes }: { bytes: Uint8Array }) {
    const { header } = parseScore(bytes);
    const score = {
        ...draftScore(owner.id, {
            title: header.title,
            composer: header.composer,
            xmlHash: createHash('sha256').update(bytes).digest('hex'),
            parts: header.parts.map((part) => part.name),
            measureCount: header.measures.length,
            durationMs: Math.round(buildTimeline(header).durationMs),
        }),

        folderId: null,
        tags: [],
        lyricsText: '',
        version: 1,
        audioBlobKey: null,
        audioOffsetMs: 0,
        measureTimesMs: null,
    };
    await fetch(`${process.env.E2E_API_URL}/blobs/${score.xmlBlobKey}`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': 'application/vnd.recordare.musicxml+xml' },
        body: Buffer.from(bytes),
    });
    await pushRecords(owner, 'score', [score]);
    return score;
}

export async function pushInvites(owner: TestUser, workspaceId: string, invites: Invite[]) {
    const drafts = invites.map(({ email, role = 'viewer' }) => draftInvite(email, { workspaceId, role, userId: null }));
    await pushRecords(owner, 'membership', drafts);
}

/** Creates "Chamber choir" and resolves with its id. */
export async function pushWorkspace(
    owner: TestUser,
    { invites = [], scores = [], name = 'Chamber choir' }: WorkspaceOptions = {},
) {
    const workspace = draftWorkspace(owner.id, { name });
    const workspaceId = workspace.id;
    await pushRecords(owner, 'workspace', [workspace]);
    await pushInvites(owner, workspaceId, invites);
    await pushRecords(
        owner,
        'shareLink',
        scores.map(({ id }) => draftShareLink(owner.id, { workspaceId, scoreId: id })),
    );
    return workspaceId;
}

/** Creates "Spring recital" and resolves with its id. */
export async function pushSetlist(owner: TestUser, items: { scoreId: string }[], fields = {}) {
    const setlist = draftSetlist(owner.id, {
        name: 'Spring recital',
        workspaceId: null,
        items: items.map((item, order) => ({
            id: randomUUID(),
            order,
            startMeasure: 1,
            note: '',
            scoreVersion: 1,
            ...item,
        })),
        ...fields,
    });
    await pushRecords(owner, 'setlist', [setlist]);
    return setlist.id;
}
