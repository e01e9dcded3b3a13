import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { QueryFallback } from '../../components/app/QueryFallback';
import { VerifyEmailBanner } from '../../components/app/VerifyEmailBanner';
import { formatCount } from '../../components/app/formatCount';
import { CardList } from '../../components/ensemble/CardList';
import { SyncFailureChip } from '../../components/ensemble/SyncFailureChip';
import { joinDetails, ROLE_LABELS } from '../../components/ensemble/ensembleText';
import { promptNewWorkspace } from '../../components/ensemble/workspaceDialogs';
import { NewContentDot } from '../../components/library/NewContentDot';
import { Avatar, Button, Card, Chip, EmptyState, Icon, Screen, Text } from '../../components/ui';
import { useHasNewScores, useWorkspaces } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import type { WorkspaceSummary } from '../../services/workspaces/workspaceQueries';
import { spacing } from '../../theme';
import type { WorkspacesStackParamList } from './routes';

export function WorkspacesScreen({
    navigation,
}: NativeStackScreenProps<WorkspacesStackParamList, 'Workspaces'>): ReactElement {
    const account = useAccount();
    const query = useWorkspaces();
    const workspaces = query.data ?? [];
    const openWorkspace = ({ id }: { id: string }): void => navigation.navigate('Workspace', { workspaceId: id });
    const createWorkspace = (): void => void promptNewWorkspace(account, openWorkspace);

    const emptyState = (
        <EmptyState
            icon="people"
            title="Make music together"
            message="A workspace shares scores, marks, setlists and rehearsals with your ensemble or your students."
            action={{ label: 'Create a workspace', icon: 'add', onPress: createWorkspace }}
        />
    );
    return (
        <Screen
            title="Workspaces"
            isScrollable={false}
            isWide
            actions={
                workspaces.length > 0 && (
                    <Button
                        isPill
                        icon="add"
                        label="New"
                        accessibilityLabel="New workspace"
                        onPress={createWorkspace}
                    />
                )
            }
        >
            <CardList
                items={workspaces}
                getKey={(workspace) => workspace.id}
                renderItem={(workspace) => (
                    <WorkspaceCard workspace={workspace} onPress={() => openWorkspace(workspace)} />
                )}
                header={
                    <>
                        <OfflineBanner />
                        <VerifyEmailBanner />
                    </>
                }
                empty={query.data ? emptyState : <QueryFallback query={query} />}
            />
        </Screen>
    );
}

interface WorkspaceCardProps {
    readonly workspace: WorkspaceSummary;
    readonly onPress: () => void;
}

function WorkspaceCard({ workspace, onPress }: WorkspaceCardProps): ReactElement {
    const { id, name, role, memberCount, scoreCount } = workspace;
    const hasNewScores = useHasNewScores(id).data ?? false;
    const detail = joinDetails(formatCount(memberCount, 'member'), formatCount(scoreCount, 'score'));
    const label = [name, detail, ROLE_LABELS[role], hasNewScores && 'New'].filter(Boolean).join(', ');
    return (
        <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
            <Avatar name={name} size={46} />
            <View style={styles.labels}>
                <View style={styles.titleRow}>
                    {hasNewScores && <NewContentDot />}
                    <Text variant="section" numberOfLines={2} style={styles.title}>
                        {name}
                    </Text>
                </View>
                <View style={styles.details}>
                    <Chip label={ROLE_LABELS[role]} tone={role === 'owner' ? 'primary' : 'neutral'} />
                    <SyncFailureChip recordId={id} />
                    <Text variant="secondary">{detail}</Text>
                </View>
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    labels: { flex: 1, gap: spacing.xs },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flexShrink: 1 },
});
