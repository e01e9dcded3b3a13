import type { UseQueryResult } from '@tanstack/react-query';
import {
    findUnsharedScores,
    getSharingState,
    type SharingState,
    type UnsharedScores,
} from '../../services/workspaces/scoreSharing';
import {
    findWorkspace,
    listMembers,
    listScoreWorkspaces,
    listWorkspaces,
    type Member,
    type ScoreWorkspace,
    type WorkspaceSummary,
} from '../../services/workspaces/workspaceQueries';
import {
    hasNewScores,
    selectSharedScores,
    type JoinedWorkspace,
    type SharedScore,
} from '../../storage/workspaces/workspaceRepository';
import { useLocalQuery } from '../useLocalQuery';

export interface WorkspaceDetails extends JoinedWorkspace {
    readonly members: readonly Member[];
}

export function useWorkspaces(): UseQueryResult<WorkspaceSummary[]> {
    return useLocalQuery({
        key: ['workspaces'],
        topics: ['workspace', 'membership', 'shareLink', 'score'],
        read: listWorkspaces,
    });
}

/** The data is null once the workspace is deleted or the user is no longer in it. */
export function useWorkspace(workspaceId: string): UseQueryResult<WorkspaceDetails | null> {
    return useLocalQuery({
        key: ['workspace', workspaceId],
        topics: [['workspace', workspaceId], 'membership'],
        read: (account) => {
            const workspace = findWorkspace(account, workspaceId);
            return workspace && { ...workspace, members: listMembers(account, workspace) };
        },
    });
}

export function useSharedScores(workspaceId: string): UseQueryResult<SharedScore[]> {
    return useLocalQuery({
        key: ['workspaceScores', workspaceId],
        topics: ['shareLink', 'score', 'annotation'],
        read: (account) => selectSharedScores(account.db, workspaceId),
    });
}

/** The workspaces that the score is shared to. */
export function useScoreWorkspaces(scoreId: string): UseQueryResult<ScoreWorkspace[]> {
    return useLocalQuery({
        key: ['scoreWorkspaces', scoreId],
        topics: ['workspace', 'membership', 'shareLink'],
        read: (account) => listScoreWorkspaces(account, scoreId),
    });
}

export function useSharingState(scoreIds: readonly string[]): UseQueryResult<SharingState> {
    return useLocalQuery({
        key: ['sharingState', scoreIds],
        topics: ['workspace', 'membership', 'shareLink', 'score'],
        read: (account) => getSharingState(account, scoreIds),
    });
}

export function useHasNewScores(workspaceId: string): UseQueryResult<boolean> {
    return useLocalQuery({
        key: ['workspaceHasNewScores', workspaceId],
        topics: ['shareLink', 'score', 'scoreState'],
        read: ({ db, userId }) => hasNewScores(db, workspaceId, userId),
    });
}

export function useUnsharedScores(workspaceId: string, scoreIds: readonly string[]): UseQueryResult<UnsharedScores> {
    return useLocalQuery({
        key: ['unsharedScores', workspaceId, scoreIds],
        topics: ['shareLink', 'score'],
        read: (account) => findUnsharedScores(account, workspaceId, scoreIds),
        keepsPreviousData: true,
    });
}
