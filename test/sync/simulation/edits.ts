import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimer } from 'node:timers/promises';
import { attachAudio, removeAudio } from '../../../src/services/account/scoreAudio';
import { ENTITY_TABLES, type EntityName, type SetlistRecord } from '../../../src/storage/entities';
import { deleteRecords, restoreRecords, saveRecord, updateRecord } from '../../../src/sync/edits';
import {
    draftAnnotation,
    draftFolder,
    draftInvite,
    draftPracticeState,
    draftRehearsal,
    draftSetlist,
    draftShareLink,
} from '../../recordDrafts';
import type { TestDevice } from '../TestDevice';
import { importTestScore, replaceTestScore } from '../testScores';
import type { Random } from './random';

/** What the users did, for the checks at the end. */
export interface EditLog {
    /** The unique texts of annotations that are written once and never edited. */
    readonly witnesses: { device: TestDevice; text: string; isShared: boolean }[];
    readonly personalSetlistVersions: SetlistRecord[];
}

export interface EditContext {
    readonly device: TestDevice;
    readonly random: Random;
    readonly log: EditLog;
    readonly workspaceId: string;
    readonly memberEmail: string;
}

const WITNESS_PREFIX = 'witness';

/** Every private record carries this text, so that a leak shows in the other user's traffic. */
export function getPrivateMarker(userId: string): string {
    return `private-${userId}`;
}

function createText({ device, random }: EditContext, isPrivate: boolean): string {
    return `${isPrivate ? getPrivateMarker(device.account.userId) : 'shared'} ${random.pickInteger(1_000_000)}`;
}

/** A random record from the device's own, possibly stale, copy. Old ones are likelier, so that devices collide. */
function pickRecord({ device, random }: EditContext, entity: EntityName, isEligible = (record) => !record.deleted) {
    const records = device.account.db.select().from(ENTITY_TABLES[entity]).all().filter(isEligible);
    return random.pickItem(random.isChosen(0.5) ? records.slice(0, 1) : records);
}

function pickOwnScore(context: EditContext) {
    return pickRecord(context, 'score', (score) => !score.deleted && score.ownerId === context.device.account.userId);
}

/** The workspace, if this device believes that the user may write to it. */
function findWritableWorkspaceId(context: EditContext) {
    const { userId } = context.device.account;
    const canEdit = (member) => member.userId === userId && member.state === 'active' && member.role !== 'viewer';
    return pickRecord(context, 'membership', canEdit)?.workspaceId ?? null;
}

function pickAnnotationWorkspaceId(context: EditContext, scoreId: string) {
    const isShared = pickRecord(context, 'shareLink', (link) => !link.deleted && link.scoreId === scoreId);
    if (!isShared || context.random.isChosen(0.4)) {
        return null;
    }
    // A viewer writes too, as one does who has not yet pulled the demotion.
    return context.workspaceId;
}

function addFolder(context: EditContext) {
    const { account } = context.device;
    const fields = { name: createText(context, true), parentId: pickRecord(context, 'folder')?.id };
    saveRecord(account, 'folder', draftFolder(account.userId, fields));
}

// The move may make a cycle even on this device, which the server must then refuse.
function moveFolder(context: EditContext) {
    const [folder, parent] = [pickRecord(context, 'folder'), pickRecord(context, 'folder')];
    const isOnServer =
        folder && context.device.proxy.exchanges.some(({ responseBody }) => responseBody?.includes(folder.id));
    if (isOnServer) {
        updateRecord(context.device.account, 'folder', folder.id, {
            parentId: parent.id === folder.id ? null : parent.id,
        });
    }
}

async function addScore(context: EditContext) {
    await importTestScore(context.device.account, { folderId: pickRecord(context, 'folder')?.id });
}

async function editScore(context: EditContext) {
    const { account, services } = context.device;
    const score = pickOwnScore(context);
    const audioFile = services.createExternalFile('take.mp3', new TextEncoder().encode(randomUUID()));
    const edits = [
        () => updateRecord(account, 'score', score.id, { title: createText(context, false) }),
        () => replaceTestScore(account, score.id, 2 + context.random.pickInteger(5)),
        () => attachAudio(account, score.id, audioFile),
        () => removeAudio(account, score.id),
    ];
    if (score) {
        await context.random.pickItem(edits)();
    }
}

function shareScore(context: EditContext) {
    const { account } = context.device;
    const [score, workspaceId] = [pickOwnScore(context), findWritableWorkspaceId(context)];
    if (score && workspaceId) {
        saveRecord(account, 'shareLink', draftShareLink(account.userId, { scoreId: score.id, workspaceId }));
    }
}

function addAnnotation(context: EditContext) {
    const { device, log, random } = context;
    const scoreId = pickRecord(context, 'score')?.id;
    if (!scoreId) {
        return;
    }
    const workspaceId = pickAnnotationWorkspaceId(context, scoreId);
    let text = createText(context, workspaceId === null);
    if (random.isChosen(0.5)) {
        text = `${WITNESS_PREFIX} ${randomUUID()} ${text}`;
        log.witnesses.push({ device, text, isShared: workspaceId !== null });
    }
    const draft = draftAnnotation(device.account.userId, { scoreId, workspaceId, payload: { text } });
    saveRecord(device.account, 'annotation', draft);
}

function editAnnotation(context: EditContext) {
    const { account } = context.device;
    const annotation = pickRecord(context, 'annotation', ({ payload }) => !payload.text.startsWith(WITNESS_PREFIX));
    if (!annotation) {
        return;
    }
    const isAuthor = annotation.authorId === account.userId;
    const workspaceId = isAuthor ? pickAnnotationWorkspaceId(context, annotation.scoreId) : annotation.workspaceId;
    updateRecord(account, 'annotation', annotation.id, {
        workspaceId,
        visibility: workspaceId ? 'shared' : 'private',
        payload: { text: createText(context, workspaceId === null) },
        deleted: context.random.isChosen(0.25),
    });
}

function saveSetlist(context: EditContext) {
    const { account } = context.device;
    const newWorkspaceId = context.random.isChosen(0.5) ? findWritableWorkspaceId(context) : null;
    const stored = context.random.isChosen(0.75) ? pickRecord(context, 'setlist') : undefined;
    const draft = stored ?? draftSetlist(account.userId, { workspaceId: newWorkspaceId });
    const setlist = saveRecord(account, 'setlist', { ...draft, name: createText(context, draft.workspaceId === null) });
    if (setlist.workspaceId === null) {
        context.log.personalSetlistVersions.push(setlist);
    }
}

async function editSetlistDuringPush(context: EditContext) {
    const { account } = context.device;
    const { id } = saveRecord(account, 'setlist', draftSetlist(account.userId, { name: createText(context, true) }));
    // The push starts on an earlier timer than this one.
    await waitForTimer();
    context.log.personalSetlistVersions.push(updateRecord(account, 'setlist', id, { name: createText(context, true) }));
}

function addRehearsal(context: EditContext) {
    const { account } = context.device;
    const setlist = pickRecord(context, 'setlist');
    const workspaceId = setlist?.workspaceId ?? null;
    const fields = { workspaceId, setlistId: setlist?.id, notes: createText(context, workspaceId === null) };
    saveRecord(account, 'rehearsal', draftRehearsal(account.userId, fields));
}

function savePracticeState(context: EditContext) {
    const { account } = context.device;
    const scoreId = pickRecord(context, 'score')?.id;
    if (scoreId) {
        const tempoPct = 40 + context.random.pickInteger(160);
        saveRecord(account, 'practiceState', draftPracticeState(account.userId, { scoreId, tempoPct }));
    }
}

function toggleDeletion(context: EditContext) {
    const { account } = context.device;
    const entity = context.random.pickItem(['folder', 'score', 'shareLink', 'rehearsal', 'workspace'] as const);
    const isOwn = (record) => (record.ownerId ?? record.sharedBy) === account.userId;
    const record = pickRecord(context, entity, isOwn);
    // A deleted workspace stops most other edits, so it is rare.
    if (record && (entity !== 'workspace' || record.deleted || context.random.isChosen(0.3))) {
        (record.deleted ? restoreRecords : deleteRecords)(account, entity, [record.id]);
    }
}

function changeMembership(context: EditContext) {
    const { device, random, workspaceId, memberEmail } = context;
    const { account } = device;
    const membership = pickRecord(context, 'membership', ({ role, state }) => role !== 'owner' && state !== 'left');
    const role = random.pickItem(['editor', 'viewer'] as const);
    if (account.getUser().email === memberEmail) {
        if (membership && random.isChosen(0.3)) {
            updateRecord(account, 'membership', membership.id, { state: 'left' });
        }
    } else if (membership) {
        updateRecord(account, 'membership', membership.id, random.isChosen(0.25) ? { state: 'left' } : { role });
    } else {
        const invitedAt = account.clock.createTimestamp();
        saveRecord(account, 'membership', draftInvite(memberEmail, { workspaceId, role, invitedAt }));
    }
}

/** An edit that is listed more often is chosen more often. */
export const RANDOM_EDITS: readonly ((context: EditContext) => void | Promise<void>)[] = [
    addFolder,
    moveFolder,
    moveFolder,
    addScore,
    editScore,
    editScore,
    shareScore,
    addAnnotation,
    addAnnotation,
    addAnnotation,
    editAnnotation,
    editAnnotation,
    saveSetlist,
    saveSetlist,
    editSetlistDuringPush,
    addRehearsal,
    savePracticeState,
    toggleDeletion,
    toggleDeletion,
    changeMembership,
    changeMembership,
];
