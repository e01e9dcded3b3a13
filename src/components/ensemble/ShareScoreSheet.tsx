import type { ReactElement } from 'react';
import { useSharingState } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import { hasPermission } from '../../services/permissions';
import {
    shareScores,
    unshareScores,
    type ShareTarget,
    type SharingState,
} from '../../services/workspaces/scoreSharing';
import { QueryFallback } from '../app/QueryFallback';
import { formatCount } from '../app/formatCount';
import { runReportingErrors } from '../app/runReportingErrors';
import { Avatar, Banner, Button, EmptyState, Row, RowGroup, Sheet, SwitchRow, Text } from '../ui';
import { formatScoreNames, joinDetails } from './ensembleText';
import { confirmUnsharing, promptNewWorkspace } from './workspaceDialogs';

interface ShareScoreSheetProps {
    readonly scoreIds: readonly string[];
    readonly onClose: () => void;
}

/** Shares and unshares scores, with one switch per workspace. */
export function ShareScoreSheet({ scoreIds, onClose }: ShareScoreSheetProps): ReactElement {
    const query = useSharingState(scoreIds);
    const state = query.data;
    return (
        <Sheet title="Share" subtitle={state && formatScoreNames(state.scores)} onClose={onClose}>
            {!state && <QueryFallback query={query} />}
            {state?.isOwner === true && <WorkspaceSwitches {...state} />}
            {state?.isOwner === false && <SharedByOthers {...state} />}
        </Sheet>
    );
}

function SharedByOthers({ targets }: SharingState): ReactElement {
    const sourceTargets = targets.filter(({ sharedCount }) => sharedCount > 0);
    return (
        <>
            <Banner
                tone="primary"
                message="Shared with you. Only the person who imported a score can share it further."
            />
            {sourceTargets.length > 0 && (
                <RowGroup>
                    {sourceTargets.map(({ workspace }) => (
                        <Row
                            key={workspace.id}
                            title={workspace.name}
                            subtitle={formatCount(workspace.memberCount, 'member')}
                            leading={<Avatar name={workspace.name} />}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}

function describeTarget({ workspace, sharedCount }: ShareTarget, scoreCount: number): string {
    return joinDetails(
        workspace.memberCount > 1
            ? formatCount(workspace.memberCount, 'member')
            : 'Only you so far. Invite others in Workspaces',
        sharedCount > 0 && sharedCount < scoreCount && `${sharedCount} of ${scoreCount} shared`,
        !hasPermission(workspace.role, 'shareScores') && 'Viewers can’t share',
    );
}

function WorkspaceSwitches({ scores, targets }: SharingState): ReactElement {
    const account = useAccount();
    const scoreIds = scores.map((score) => score.id);

    async function setShared({ workspace }: ShareTarget, isShared: boolean): Promise<void> {
        if (isShared) {
            shareScores(account, workspace.id, scoreIds);
        } else if (await confirmUnsharing(scores, workspace.name)) {
            unshareScores(account, workspace.id, scoreIds);
        }
    }

    function shareToNewWorkspace(): void {
        void promptNewWorkspace(
            account,
            (workspace) => void runReportingErrors(() => shareScores(account, workspace.id, scoreIds)),
        );
    }

    if (targets.length === 0) {
        return (
            <EmptyState
                isCompact
                title="Share through a workspace"
                message="Create one for your ensemble or students, then invite them from the Workspaces tab."
                action={{ label: 'New workspace', icon: 'add', onPress: shareToNewWorkspace }}
            />
        );
    }
    return (
        <>
            <RowGroup>
                {targets.map((target) => (
                    <SwitchRow
                        key={target.workspace.id}
                        title={target.workspace.name}
                        subtitle={describeTarget(target, scores.length)}
                        leading={<Avatar name={target.workspace.name} />}
                        value={target.sharedCount >= scores.length}
                        isDisabled={!hasPermission(target.workspace.role, 'shareScores') && target.sharedCount === 0}
                        onValueChange={(isShared) => void runReportingErrors(() => setShared(target, isShared))}
                    />
                ))}
            </RowGroup>
            <Text variant="caption">
                Members get the music, its recording and every later correction. Your private marks stay private.
            </Text>
            <Button label="New workspace" icon="add" variant="secondary" onPress={shareToNewWorkspace} />
        </>
    );
}
