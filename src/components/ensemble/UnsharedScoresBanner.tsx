import type { ReactElement } from 'react';
import { useUnsharedScores } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import { hasPermission } from '../../services/permissions';
import { shareScores } from '../../services/workspaces/scoreSharing';
import type { JoinedWorkspace } from '../../storage/workspaces/workspaceRepository';
import { runReportingErrors } from '../app/runReportingErrors';
import { Banner } from '../ui';
import { formatScoreNames } from './ensembleText';

interface UnsharedScoresBannerProps {
    readonly workspace: JoinedWorkspace;
    readonly scoreIds: readonly string[];
}

/** Warns that the other members see some of the user's scores as missing. */
export function UnsharedScoresBanner({ workspace, scoreIds }: UnsharedScoresBannerProps): ReactElement | null {
    const account = useAccount();
    const scores = useUnsharedScores(workspace.id, scoreIds).data?.ownScores ?? [];
    if (scores.length === 0 || !hasPermission(workspace.role, 'shareScores')) {
        return null;
    }
    const unsharedIds = scores.map((score) => score.id);
    return (
        <Banner
            icon="eye-off-outline"
            message={`Members can’t open ${formatScoreNames(scores)} yet.`}
            action={{
                label: 'Share',
                onPress: () => void runReportingErrors(() => shareScores(account, workspace.id, unsharedIds)),
            }}
        />
    );
}
