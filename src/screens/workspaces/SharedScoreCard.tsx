import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { confirmUnsharing } from '../../components/ensemble/workspaceDialogs';
import { ScoreCard } from '../../components/library/ScoreCard';
import { showActionSheet } from '../../components/ui';
import type { WorkspaceDetails } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import { canUnshareScore } from '../../services/permissions';
import { unshareScores } from '../../services/workspaces/scoreSharing';
import type { SharedScore } from '../../storage/workspaces/workspaceRepository';

interface SharedScoreCardProps {
    readonly score: SharedScore;
    readonly workspace: WorkspaceDetails;
}

export function SharedScoreCard({ score, workspace }: SharedScoreCardProps): ReactElement {
    const account = useAccount();
    const navigation = useNavigation();
    const { sharedBy, annotationCount } = score;

    async function stopSharing(): Promise<void> {
        if (await confirmUnsharing([score], workspace.name)) {
            unshareScores(account, workspace.id, [score.id]);
        }
    }

    function showMenu(): void {
        const sharer = workspace.members.find((member) => member.userId === sharedBy);
        void showActionSheet({
            title: score.title,
            subtitle: sharer && `Shared by ${sharer.isCurrentUser ? 'you' : sharer.displayName}`,
            actions: [
                {
                    label: 'Details',
                    icon: 'information-circle-outline',
                    onPress: () => navigation.navigate('ScoreDetails', { scoreId: score.id }),
                },
                canUnshareScore(score, account.userId, workspace.role) && {
                    label: 'Stop sharing',
                    icon: 'remove-circle-outline',
                    isDestructive: true,
                    onPress: () => void runReportingErrors(stopSharing),
                },
            ],
        });
    }

    return (
        <ScoreCard
            score={score}
            detail={annotationCount > 0 ? formatCount(annotationCount, 'shared mark') : undefined}
            onPress={() => navigation.navigate('Viewer', { scoreId: score.id })}
            onMenuPress={showMenu}
        />
    );
}
