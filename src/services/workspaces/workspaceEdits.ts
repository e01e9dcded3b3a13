import { v4 as createUuid } from 'uuid';
import type { WorkspaceRecord } from '../../storage/entities';
import { selectMemberships } from '../../storage/workspaces/workspaceRepository';
import { deleteRecords, restoreRecords, saveRecord, updateRecord, updateRecords } from '../../sync/edits';
import type { Account } from '../account/Account';
import { createNameSchema } from '../textSchemas';
import { assertPermission } from './workspaceQueries';

const MAX_WORKSPACE_NAME_LENGTH = 60;

export const workspaceNameSchema = createNameSchema('workspace', MAX_WORKSPACE_NAME_LENGTH);

export function createWorkspace(account: Account, name: string): WorkspaceRecord {
    return saveRecord(account, 'workspace', {
        id: createUuid(),
        ownerId: account.userId,
        name: workspaceNameSchema.parse(name),
        createdAt: new Date().toISOString(),
    });
}

export function renameWorkspace(account: Account, workspaceId: string, name: string): void {
    assertPermission(account, workspaceId, 'manageWorkspace');
    updateRecord(account, 'workspace', workspaceId, { name: workspaceNameSchema.parse(name) });
}

export function deleteWorkspace(account: Account, workspaceId: string): void {
    assertPermission(account, workspaceId, 'manageWorkspace');
    deleteRecords(account, 'workspace', [workspaceId]);
}

export function restoreWorkspace(account: Account, workspaceId: string): void {
    restoreRecords(account, 'workspace', [workspaceId]);
}

export function leaveWorkspace(account: Account, workspaceId: string): void {
    assertPermission(account, workspaceId, 'leaveWorkspace');
    const membershipIds = selectMemberships(account.db, workspaceId)
        .filter(({ userId, state }) => userId === account.userId && state === 'active')
        .map((membership) => membership.id);
    updateRecords(account, 'membership', membershipIds, { state: 'left' });
}
