import { useState } from 'react';
import { showActionSheet, showConfirmDialog, showMessageDialog } from '../../../components/ui';
import { useScoreWorkspaces } from '../../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../../hooks/useAccount';
import { PRIVATE_AUDIENCE, type AnnotationAudience } from '../../../services/annotations/annotationEdits';
import { canEditScore, hasPermission } from '../../../services/permissions';
import type { ScoreWorkspace } from '../../../services/workspaces/workspaceQueries';
import type { ScoreRecord } from '../../../storage/entities';

export interface AudienceChoice {
    /** Who sees new annotations. It starts private each time a score opens, so nothing is shared by habit. */
    readonly audience: AnnotationAudience;
    /** Every workspace that the score is shared to. */
    readonly workspaces: readonly ScoreWorkspace[];
    readonly setAudience: (audience: AnnotationAudience) => void;
    /** Picks a workspace, asking when there are several and explaining when there is none. */
    readonly chooseWorkspace: (onChoose: (audience: AnnotationAudience) => void) => void;
}

function createSharedAudience(workspaceId: string): AnnotationAudience {
    return { visibility: 'shared', workspaceId };
}

export function useAudience(score: ScoreRecord, onShareScore: () => void): AudienceChoice {
    const { userId } = useAccount();
    const workspaces = useScoreWorkspaces(score.id).data ?? [];
    const writableWorkspaces = workspaces.filter(({ role }) => hasPermission(role, 'editSharedAnnotations'));
    const [chosenAudience, setAudience] = useState(PRIVATE_AUDIENCE);
    const isStillWritable = writableWorkspaces.some(({ id }) => id === chosenAudience.workspaceId);

    async function explainSharing(): Promise<void> {
        if (workspaces.length > 0 || !canEditScore(score, userId)) {
            await showMessageDialog({
                title: 'Your marks stay private',
                message:
                    'Only a workspace’s owner and editors can add shared marks. Ask its owner to make you an editor.',
            });
            return;
        }
        const isConfirmed = await showConfirmDialog({
            title: 'Share the score first',
            message: 'Shared marks are seen by everyone in a workspace, and this score isn’t in one yet.',
            confirmLabel: 'Share score',
            cancelLabel: 'Not now',
        });
        if (isConfirmed) {
            onShareScore();
        }
    }

    function chooseWorkspace(onChoose: (audience: AnnotationAudience) => void): void {
        if (writableWorkspaces.length === 0) {
            void explainSharing();
        } else if (writableWorkspaces.length === 1) {
            onChoose(createSharedAudience(writableWorkspaces[0].id));
        } else {
            void showActionSheet({
                title: 'Share marks with',
                actions: writableWorkspaces.map(({ id, name }) => ({
                    label: name,
                    icon: 'people-outline',
                    isSelected: id === chosenAudience.workspaceId,
                    onPress: () => onChoose(createSharedAudience(id)),
                })),
            });
        }
    }

    return { audience: isStillWritable ? chosenAudience : PRIVATE_AUDIENCE, workspaces, setAudience, chooseWorkspace };
}
