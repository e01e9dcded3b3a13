import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { UnavailableScreen } from '../../components/app/QueryFallback';
import { CardList } from '../../components/ensemble/CardList';
import { joinDetails } from '../../components/ensemble/ensembleText';
import { filterByText } from '../../components/ensemble/filterByText';
import { Button, Card, EmptyState, Screen, ScreenTitle, SearchField } from '../../components/ui';
import { useWorkspace } from '../../hooks/ensemble/useWorkspaces';
import { hasPermission } from '../../services/permissions';
import { MemberRow } from './MemberRow';
import { formatMemberCounts } from './memberText';
import type { WorkspacesStackParamList } from './routes';

export function WorkspaceMembersScreen({
    navigation,
    route,
}: NativeStackScreenProps<WorkspacesStackParamList, 'WorkspaceMembers'>): ReactElement {
    const { workspaceId } = route.params;
    const query = useWorkspace(workspaceId);
    const [searchText, setSearchText] = useState('');
    if (!query.data) {
        return <UnavailableScreen query={query} noun="workspace" onBack={navigation.popToTop} />;
    }

    const { name, members, role } = query.data;
    const canManage = hasPermission(role, 'manageMembers');
    return (
        <Screen
            onBack={navigation.goBack}
            isScrollable={false}
            isWide
            actions={
                canManage && (
                    <Button
                        isPill
                        icon="add"
                        label="Invite"
                        onPress={() => navigation.navigate('InviteMembers', { workspaceId })}
                    />
                )
            }
        >
            <CardList
                items={filterByText(members, searchText, (member) => `${member.displayName} ${member.email}`)}
                getKey={(member) => member.membershipId}
                renderItem={(member) => (
                    <Card style={styles.card}>
                        <MemberRow member={member} canManage={canManage} />
                    </Card>
                )}
                header={
                    <>
                        <ScreenTitle title="Members" subtitle={joinDetails(name, formatMemberCounts(members))} />
                        <OfflineBanner />
                        <SearchField
                            label="Search members"
                            placeholder="Search"
                            value={searchText}
                            onChangeText={setSearchText}
                        />
                    </>
                }
                empty={
                    <EmptyState isCompact title="No matches" message="Check the spelling, or try part of the name." />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
});
