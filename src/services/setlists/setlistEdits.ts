import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { SetlistRecord } from '../../storage/entities';
import { getRecord } from '../../storage/records';
import { deleteRecords, restoreRecords, saveRecord, updateRecord } from '../../sync/edits';
import type { Account } from '../account/Account';
import { RuleViolationError } from '../account/RuleViolationError';
import { hasPermission } from '../permissions';
import { MAX_TRANSPOSE_SEMITONES } from '../practice/practiceSettings';
import { createNameSchema, createTextSchema } from '../textSchemas';
import { assertPermission, findWorkspace } from '../workspaces/workspaceQueries';
import { sortItems, type IdentifiedItem } from './setlistQueries';

/** Applies to setlists and to rehearsals. */
export const MAX_ITEM_COUNT = 100;
const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;
const COPY_SUFFIX = ' copy';

export const setlistNameSchema = createNameSchema('setlist', MAX_NAME_LENGTH);

export const itemNoteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const transposeSchema = z.int().min(-MAX_TRANSPOSE_SEMITONES).max(MAX_TRANSPOSE_SEMITONES).nullable();

export interface ItemSettings {
    readonly note?: string;
    /** A position in the score file of `scoreVersion`. */
    readonly start?: { readonly measure: number; readonly scoreVersion: number };
    readonly transposeSemitones?: number | null;
}

export interface RemovedItem {
    readonly item: IdentifiedItem;
    readonly index: number;
}

function getEditableSetlist(account: Account, setlistId: string): SetlistRecord {
    const setlist = getRecord(account.db, 'setlist', setlistId);
    assertPermission(account, setlist.workspaceId, 'editSetlists');
    return setlist;
}

function getEditableItems(account: Account, setlistId: string): IdentifiedItem[] {
    return sortItems(getEditableSetlist(account, setlistId).items);
}

function getItemIndex(items: readonly IdentifiedItem[], itemId: string): number {
    const index = items.findIndex((item) => item.id === itemId);
    if (index < 0) {
        throw new RuleViolationError(
            `find setlist item id=${itemId}: not found`,
            'That score is no longer in the setlist.',
        );
    }
    return index;
}

function saveItems(account: Account, setlistId: string, items: readonly IdentifiedItem[]): void {
    if (items.length > MAX_ITEM_COUNT) {
        throw new RuleViolationError(
            `save setlist id=${setlistId} itemCount=${items.length}: exceeds ${MAX_ITEM_COUNT}`,
            `A setlist holds up to ${MAX_ITEM_COUNT} scores.`,
        );
    }
    updateRecord(account, 'setlist', setlistId, { items: items.map((item, order) => ({ ...item, order })) });
}

export function createSetlist(account: Account, name: string, workspaceId: string | null): SetlistRecord {
    assertPermission(account, workspaceId, 'editSetlists');
    return saveRecord(account, 'setlist', {
        id: createUuid(),
        ownerId: account.userId,
        workspaceId,
        name: setlistNameSchema.parse(name),
    });
}

export function renameSetlist(account: Account, setlistId: string, name: string): void {
    getEditableSetlist(account, setlistId);
    updateRecord(account, 'setlist', setlistId, { name: setlistNameSchema.parse(name) });
}

/** The copy stays in the workspace when the user may edit setlists there, and is personal otherwise. */
export function duplicateSetlist(account: Account, setlistId: string): SetlistRecord {
    const source = getRecord(account.db, 'setlist', setlistId);
    const role = findWorkspace(account, source.workspaceId)?.role ?? null;
    const hasRoomForSuffix = source.name.length + COPY_SUFFIX.length <= MAX_NAME_LENGTH;
    return saveRecord(account, 'setlist', {
        id: createUuid(),
        ownerId: account.userId,
        workspaceId: hasPermission(role, 'editSetlists') ? source.workspaceId : null,
        name: hasRoomForSuffix ? source.name + COPY_SUFFIX : source.name,
        items: source.items,
    });
}

export function moveSetlistToWorkspace(account: Account, setlistId: string, workspaceId: string): void {
    const setlist = getRecord(account.db, 'setlist', setlistId);
    if (setlist.workspaceId !== null) {
        throw new RuleViolationError(
            `move setlist id=${setlistId}: already in workspaceId=${setlist.workspaceId}`,
            `“${setlist.name}” belongs to another workspace.`,
        );
    }
    assertPermission(account, workspaceId, 'editSetlists');
    updateRecord(account, 'setlist', setlistId, { workspaceId });
}

export function deleteSetlist(account: Account, setlistId: string): void {
    getEditableSetlist(account, setlistId);
    deleteRecords(account, 'setlist', [setlistId]);
}

export function restoreSetlist(account: Account, setlistId: string): void {
    restoreRecords(account, 'setlist', [setlistId]);
}

/** Appends the scores in the order of `scoreIds`. A score may appear more than once. */
export function addSetlistItems(account: Account, setlistId: string, scoreIds: readonly string[]): IdentifiedItem[] {
    const items = getEditableItems(account, setlistId);
    const newItems = scoreIds.map((scoreId, index) => ({
        id: createUuid(),
        scoreId,
        order: items.length + index,
        startMeasure: 1,
        note: '',
    }));
    saveItems(account, setlistId, [...items, ...newItems]);
    return newItems;
}

export function updateSetlistItem(account: Account, setlistId: string, itemId: string, settings: ItemSettings): void {
    const { note, start, transposeSemitones } = settings;
    const items = getEditableItems(account, setlistId);
    const index = getItemIndex(items, itemId);
    items[index] = {
        ...items[index],
        ...(note !== undefined && { note: itemNoteSchema.parse(note) }),
        ...(start && { startMeasure: start.measure, scoreVersion: start.scoreVersion }),
        ...(transposeSemitones !== undefined && { transposeSemitones: transposeSchema.parse(transposeSemitones) }),
    };
    saveItems(account, setlistId, items);
}

export function moveSetlistItem(account: Account, setlistId: string, itemId: string, toIndex: number): void {
    const items = getEditableItems(account, setlistId);
    const [item] = items.splice(getItemIndex(items, itemId), 1);
    items.splice(Math.max(0, toIndex), 0, item);
    saveItems(account, setlistId, items);
}

export function removeSetlistItem(account: Account, setlistId: string, itemId: string): RemovedItem {
    const items = getEditableItems(account, setlistId);
    const index = getItemIndex(items, itemId);
    const [item] = items.splice(index, 1);
    saveItems(account, setlistId, items);
    return { item, index };
}

export function restoreSetlistItem(account: Account, setlistId: string, { item, index }: RemovedItem): void {
    const items = getEditableItems(account, setlistId).filter(({ id }) => id !== item.id);
    items.splice(index, 0, item);
    saveItems(account, setlistId, items);
}
