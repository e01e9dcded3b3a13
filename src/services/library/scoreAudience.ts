import { listLinkedScoreIds } from '../../storage/library/scoreLists';
import type { Account } from '../account/Account';
import { listScoreWorkspaces } from '../workspaces/workspaceQueries';

export interface WorkspaceAudience {
    readonly workspaceName: string;
    /** Active members other than the user. */
    readonly memberNames: readonly string[];
}

export interface ScoreAudience {
    readonly sharedScoreCount: number;
    readonly workspaces: readonly WorkspaceAudience[];
}

/** Who loses access when `scoreIds` are deleted. */
export function listScoreAudience(account: Account, scoreIds: readonly string[]): ScoreAudience {
    const workspacesPerScore = listLinkedScoreIds(account.db, scoreIds).map((scoreId) =>
        listScoreWorkspaces(account, scoreId),
    );
    const workspacesById = new Map(workspacesPerScore.flat().map((workspace) => [workspace.id, workspace]));
    return {
        sharedScoreCount: workspacesPerScore.filter((workspaces) => workspaces.length > 0).length,
        workspaces: [...workspacesById.values()].map(({ name, members }) => ({
            workspaceName: name,
            memberNames: members
                .filter((member) => member.userId !== account.userId)
                .map((member) => member.displayName),
        })),
    };
}
