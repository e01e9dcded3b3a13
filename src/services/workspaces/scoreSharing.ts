import { v4 as createUuid } from 'uuid';
import type { ShareLinkRecord } from '../../storage/entities';
import { selectScoreOutlines, selectShareLinks, type ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { deleteRecords, saveRecords } from '../../sync/edits';
import type { Account } from '../account/Account';
import { RuleViolationError } from '../account/RuleViolationError';
import { canEditScore, canUnshareScore } from '../permissions';
import { assertPermission, getWorkspaceRole, listWorkspaces, type WorkspaceSummary } from './workspaceQueries';

export interface ShareTarget {
    readonly workspace: WorkspaceSummary;
    /** How many of the scores in question are shared there. */
    readonly sharedCount: number;
}

export interface SharingState {
    /** The scores in question: the user's own, or the others when the user owns none of them. */
    readonly scores: readonly ScoreOutline[];
    readonly isOwner: boolean;
    readonly targets: readonly ShareTarget[];
}

export interface UnsharedScores {
    readonly ownScores: readonly ScoreOutline[];
    /** Scores of other users, which only they can share. */
    readonly foreignScores: readonly ScoreOutline[];
}

function listWorkspaceLinks(account: Account, workspaceId: string, scoreIds: readonly string[]): ShareLinkRecord[] {
    return selectShareLinks(account.db, scoreIds).filter((link) => link.workspaceId === workspaceId);
}

export function getSharingState(account: Account, scoreIds: readonly string[]): SharingState {
    const allScores = selectScoreOutlines(account.db, scoreIds);
    const ownScores = allScores.filter((score) => canEditScore(score, account.userId));
    const scores = ownScores.length > 0 ? ownScores : allScores;
    const ids = scores.map((score) => score.id);
    const liveLinks = selectShareLinks(account.db, ids).filter((link) => !link.deleted);
    const targets = listWorkspaces(account).map((workspace) => ({
        workspace,
        sharedCount: liveLinks.filter((link) => link.workspaceId === workspace.id).length,
    }));
    return { scores, isOwner: ownScores.length > 0, targets };
}

/** Finds those of `scoreIds` that the workspace's members cannot open. */
export function findUnsharedScores(account: Account, workspaceId: string, scoreIds: readonly string[]): UnsharedScores {
    const liveLinks = listWorkspaceLinks(account, workspaceId, scoreIds).filter((link) => !link.deleted);
    const sharedIds = new Set(liveLinks.map((link) => link.scoreId));
    const unsharedIds = scoreIds.filter((scoreId) => !sharedIds.has(scoreId));
    const scores = selectScoreOutlines(account.db, unsharedIds);
    return {
        ownScores: scores.filter((score) => canEditScore(score, account.userId)),
        foreignScores: scores.filter((score) => !canEditScore(score, account.userId)),
    };
}

/** Skips the scores that are already shared there. */
export function shareScores(account: Account, workspaceId: string, scoreIds: readonly string[]): void {
    assertPermission(account, workspaceId, 'shareScores');
    const { ownScores, foreignScores } = findUnsharedScores(account, workspaceId, scoreIds);
    if (foreignScores.length > 0) {
        throw new RuleViolationError(
            `share score id=${foreignScores[0].id}: owned by ownerId=${foreignScores[0].ownerId}`,
            `Only the person who imported “${foreignScores[0].title}” can share it.`,
        );
    }
    const linkIds = new Map(listWorkspaceLinks(account, workspaceId, scoreIds).map((link) => [link.scoreId, link.id]));
    const sharedAt = new Date().toISOString();
    const drafts = ownScores.map(({ id: scoreId }) => ({
        id: linkIds.get(scoreId) ?? createUuid(),
        workspaceId,
        scoreId,
        sharedBy: account.userId,
        sharedAt,
    }));
    saveRecords(account, 'shareLink', drafts);
}

export function unshareScores(account: Account, workspaceId: string, scoreIds: readonly string[]): void {
    const role = getWorkspaceRole(account, workspaceId);
    const links = listWorkspaceLinks(account, workspaceId, scoreIds).filter((link) => !link.deleted);
    const forbiddenLink = links.find((link) => !canUnshareScore(link, account.userId, role));
    if (forbiddenLink) {
        throw new RuleViolationError(
            `unshare score id=${forbiddenLink.scoreId} workspaceId=${workspaceId}: denied for role=${role}`,
            'Only the person who shared a score, or the workspace owner, can stop sharing it.',
        );
    }
    const linkIds = links.map((link) => link.id);
    deleteRecords(account, 'shareLink', linkIds);
}
