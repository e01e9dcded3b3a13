import type { ApiSchemas } from '../api/schemas';
import type { SyncContext } from './SyncContext';
import { isRejectedForLostAccess, keepAnnotationPrivate } from './annotationRescue';
import { requeueUploads } from './files/localFiles';
import { addNotice } from './notices';
import {
    findCurrentOpIds,
    getOpRecord,
    listWireOpIds,
    markKnownToServer,
    recordOpFailures,
    removeOps,
    updateOps,
    type OutboxOp,
} from './outbox';
import { applyRemoteChanges, type RemoteChange } from './remoteChanges';
import { getErrorCode } from './syncErrors';

type OpResult = ApiSchemas['OpResult'];

const RETRYABLE_ERROR_CODES: readonly string[] = ['missing_dependency', 'blob_missing', 'rate_limited'];

function toWireOps(op: OutboxOp): ApiSchemas['Op'][] {
    const { entity, record } = getOpRecord(op);
    const body = entity === 'membership' ? { ...record, invitedAt: record.invitedAt ?? undefined } : record;
    return listWireOpIds(op).map((id) => ({ id, entity, entityId: op.entityId, op: op.op, body }));
}

/** A folded membership or share link comes back under the stored record's id, which replaces the local one. */
function toRemoteChanges({ entity, entityId }: OutboxOp, record: OpResult['record']): RemoteChange[] {
    if (record === undefined) {
        return [];
    }
    const withdrawal = { entity, entityId, record: null };
    if (record === null) {
        return [withdrawal];
    }
    const adoption = { entity, entityId: record.id, record };
    return record.id === entityId ? [adoption] : [withdrawal, adoption];
}

function revertOp(context: SyncContext, op: OutboxOp, result: OpResult): void {
    removeOps(context, [op]);
    applyRemoteChanges(context, toRemoteChanges(op, result.record ?? null));
}

function applyRejection(context: SyncContext, op: OutboxOp, result: OpResult): void {
    const edit = getOpRecord(op);
    const errorCode = result.errorCode ?? 'unexpected_error';
    if (edit.entity === 'annotation' && isRejectedForLostAccess(context, edit.record, result)) {
        revertOp(context, op, result);
        keepAnnotationPrivate(context, edit.record);
    } else if (RETRYABLE_ERROR_CODES.includes(errorCode)) {
        if (edit.entity === 'score' && errorCode === 'blob_missing') {
            requeueUploads(context, edit.record);
        }
        recordOpFailures(context, [op], errorCode);
    } else if (result.record !== undefined) {
        revertOp(context, op, result);
        addNotice(context, 'editReverted', edit, errorCode);
    } else if (edit.record.deleted) {
        // The server holds nothing and the user deleted the record, so there is nothing to keep.
        revertOp(context, op, result);
    } else {
        updateOps(context, [op], { state: 'failed', isRejected: true, isCreate: true, errorCode });
    }
}

function applyResults(context: SyncContext, ops: readonly OutboxOp[], results: readonly OpResult[]): void {
    const currentOpIds = findCurrentOpIds(context.db, ops);
    const resultsByOpId = new Map(results.map((result) => [result.id, result]));
    const outcomes = ops.map((op) => {
        const result = resultsByOpId.get(op.id);
        if (!result) {
            throw new Error(`apply push results: no result for op id=${op.id}`);
        }
        return { op, result };
    });
    const accepted = outcomes.filter(({ result }) => result.status !== 'rejected');
    const rejected = outcomes.filter(({ op, result }) => result.status === 'rejected' && currentOpIds.has(op.id));

    // An op that an edit replaced during the push leaves its successor queued, and the record stays as edited.
    for (const { op } of accepted.filter((outcome) => !currentOpIds.has(outcome.op.id))) {
        markKnownToServer(context.db, op.entity, [op.entityId]);
    }
    removeOps(
        context,
        accepted.map(({ op }) => op),
    );
    applyRemoteChanges(
        context,
        accepted.flatMap(({ op, result }) => toRemoteChanges(op, result.record)),
    );
    rejected.forEach(({ op, result }) => applyRejection(context, op, result));
}

/** Sends one batch and stores its results. A request that `signal` aborted does not count as a try. */
export async function pushOps(context: SyncContext, ops: readonly OutboxOp[], signal: AbortSignal): Promise<void> {
    updateOps(context, ops, { state: 'sent' });
    try {
        const response = await context.api.pushOps(ops.flatMap(toWireOps), signal);
        context.clock.observeServerTime(response.serverTime);
        context.runTransaction(() => applyResults(context, ops, response.results));
    } catch (error) {
        if (!signal.aborted) {
            recordOpFailures(context, ops, getErrorCode(error));
        }
        throw error;
    }
}
