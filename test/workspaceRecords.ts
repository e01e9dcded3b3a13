import { randomUUID } from 'node:crypto';
import type { Account } from '../src/services/account/Account';
import type { WorkspaceRole } from '../src/services/permissions';
import { writeRecords } from '../src/storage/records';
import { draftInvite, draftWorkspace } from './recordDrafts';

/** Stores another user's workspace, with the account as an active member, as a pull does. Returns its id. */
export function receiveWorkspace(account: Account, role: WorkspaceRole): string {
    const updatedAt = new Date().toISOString();
    const workspace = { ...draftWorkspace(randomUUID()), updatedAt };
    const fields = { workspaceId: workspace.id, userId: account.userId, role, state: 'active' } as const;
    writeRecords(account, 'workspace', [workspace]);
    writeRecords(account, 'membership', [{ ...draftInvite(account.getUser().email, fields), updatedAt }]);
    return workspace.id;
}
