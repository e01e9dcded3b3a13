import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { QueryFallback, UnavailableScreen } from '../../components/app/QueryFallback';
import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { CardList } from '../../components/ensemble/CardList';
import { ScorePickerSheet } from '../../components/ensemble/ScorePickerSheet';
import { filterByText } from '../../components/ensemble/filterByText';
import {
    EmptyState,
    IconButton,
    Row,
    RowGroup,
    Screen,
    ScreenTitle,
    SearchField,
    SectionHeader,
    showToast,
} from '../../components/ui';
import { useSharedScores, useWorkspace, type WorkspaceDetails } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import { canEditScore, hasPermission } from '../../services/permissions';
import { shareScores } from '../../services/workspaces/scoreSharing';
import type { SharedScore } from '../../storage/workspaces/workspaceRepository';
import { MemberRow } from './MemberRow';
import { SharedScoreCard } from './SharedScoreCard';
import { formatMemberCounts } from './memberText';
import type { WorkspacesStackParamList } from './routes';
import { showWorkspaceMenu } from './workspaceActions';

// A long member list would push the scores off the screen, so it gets its own screen.
const MAX_PREVIEW_ROW_COUNT = 5;
const MIN_SEARCHABLE_SCORE_COUNT = 8;

type WorkspaceScreenProps = NativeStackScreenProps<WorkspacesStackParamList, 'Workspace'>;

interface WorkspaceContentProps extends Pick<WorkspaceScreenProps, 'navigation'> {
    readonly workspace: WorkspaceDetails;
}

export function WorkspaceScreen({ navigation, route }: WorkspaceScreenProps): ReactElement {
    const query = useWorkspace(route.params.workspaceId);
    if (!query.data) {
        return <UnavailableScreen query={query} noun="workspace" onBack={navigation.goBack} />;
    }
    return <WorkspaceContent workspace={query.data} navigation={navigation} />;
}

function WorkspaceContent({ workspace, navigation }: WorkspaceContentProps): ReactElement {
    const account = useAccount();
    const scoresQuery = useSharedScores(workspace.id);
    const [searchText, setSearchText] = useState('');
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const sharedScores = scoresQuery.data ?? [];
    const canShare = hasPermission(workspace.role, 'shareScores');
    const shareAction = canShare
        ? { label: 'Share', accessibilityLabel: 'Share scores', onPress: () => setIsPickerOpen(true) }
        : undefined;

    function renderEmptyState(): ReactElement {
        if (!scoresQuery.data) {
            return <QueryFallback query={scoresQuery} />;
        }
        if (sharedScores.length > 0) {
            return <EmptyState isCompact title="No matches" message="Try another title or composer." />;
        }
        return (
            <EmptyState
                isCompact
                title="Nothing shared yet"
                message={
                    canShare
                        ? 'Members get the scores you share, and every later correction.'
                        : 'Scores appear here as soon as the owner or an editor shares them.'
                }
                action={shareAction && { label: 'Choose scores', icon: 'share-outline', onPress: shareAction.onPress }}
            />
        );
    }

    return (
        <Screen
            onBack={navigation.goBack}
            isScrollable={false}
            isWide
            actions={
                <IconButton
                    icon="ellipsis-horizontal"
                    label="Workspace options"
                    onPress={() => showWorkspaceMenu(account, workspace, navigation.goBack)}
                />
            }
        >
            <CardList
                items={filterByText(sharedScores, searchText, (score) => `${score.title} ${score.composer}`)}
                getKey={(score) => score.id}
                renderItem={(score) => <SharedScoreCard score={score} workspace={workspace} />}
                header={
                    <>
                        <ScreenTitle title={workspace.name} subtitle={formatMemberCounts(workspace.members)} />
                        <OfflineBanner />
                        <MemberPreview workspace={workspace} navigation={navigation} />
                        <SectionHeader title="Shared scores" action={shareAction} />
                        {(sharedScores.length >= MIN_SEARCHABLE_SCORE_COUNT || searchText !== '') && (
                            <SearchField
                                label="Search shared scores"
                                placeholder="Title or composer"
                                value={searchText}
                                onChangeText={setSearchText}
                            />
                        )}
                    </>
                }
                empty={renderEmptyState()}
            />
            {isPickerOpen && (
                <SharePicker workspace={workspace} sharedScores={sharedScores} onClose={() => setIsPickerOpen(false)} />
            )}
        </Screen>
    );
}

function MemberPreview({ workspace, navigation }: WorkspaceContentProps): ReactElement {
    const { id: workspaceId, members, role } = workspace;
    const canManage = hasPermission(role, 'manageMembers');
    const isTruncated = members.length > MAX_PREVIEW_ROW_COUNT;
    const inviteAction = { label: 'Invite', onPress: () => navigation.navigate('InviteMembers', { workspaceId }) };
    return (
        <>
            <SectionHeader title="Members" action={canManage ? inviteAction : undefined} />
            <RowGroup>
                {(isTruncated ? members.slice(0, MAX_PREVIEW_ROW_COUNT - 1) : members).map((member) => (
                    <MemberRow key={member.membershipId} member={member} canManage={canManage} />
                ))}
                {isTruncated && (
                    <Row
                        title={`See all ${members.length}`}
                        hasChevron
                        onPress={() => navigation.navigate('WorkspaceMembers', { workspaceId })}
                    />
                )}
            </RowGroup>
        </>
    );
}

interface SharePickerProps {
    readonly workspace: WorkspaceDetails;
    readonly sharedScores: readonly SharedScore[];
    readonly onClose: () => void;
}

function SharePicker({ workspace, sharedScores, onClose }: SharePickerProps): ReactElement {
    const account = useAccount();
    const sharedIds = new Set(sharedScores.map((score) => score.id));

    function shareSelection(scoreIds: readonly string[]): void {
        shareScores(account, workspace.id, scoreIds);
        onClose();
        showToast(`Shared ${formatCount(scoreIds.length, 'score')} with ${workspace.name}`);
    }

    return (
        <ScorePickerSheet
            title="Share scores"
            verb="Share"
            emptyMessage="Scores that you import in the Library, and haven’t shared here yet, are listed here."
            isOffered={(score) => canEditScore(score, account.userId) && !sharedIds.has(score.id)}
            onConfirm={(scoreIds) => void runReportingErrors(() => shareSelection(scoreIds))}
            onClose={onClose}
        />
    );
}
