import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { QueryFallback } from '../../components/app/QueryFallback';
import { CardList } from '../../components/ensemble/CardList';
import { SyncFailureChip } from '../../components/ensemble/SyncFailureChip';
import { formatSetlistSize, joinDetails } from '../../components/ensemble/ensembleText';
import { Button, Card, EmptyState, Icon, Screen, Text } from '../../components/ui';
import { useSetlists } from '../../hooks/ensemble/useSetlists';
import type { Setlist } from '../../services/setlists/setlistQueries';
import { spacing } from '../../theme';
import { NewSetlistSheet } from './NewSetlistSheet';
import { SetlistSummary } from './SetlistSummary';
import type { SetlistsStackParamList } from './routes';

const MAX_PREVIEW_TITLE_COUNT = 8;

export function SetlistsScreen({
    navigation,
}: NativeStackScreenProps<SetlistsStackParamList, 'Setlists'>): ReactElement {
    const query = useSetlists();
    const [isCreating, setIsCreating] = useState(false);
    const setlists = query.data ?? [];
    const openSetlist = (setlistId: string): void => navigation.navigate('Setlist', { setlistId });

    const emptyState = (
        <EmptyState
            icon="list"
            title="Line up a programme"
            message="Put scores in running order, then play straight through them with a swipe or a pedal."
            action={{ label: 'Create a setlist', icon: 'add', onPress: () => setIsCreating(true) }}
        />
    );
    return (
        <Screen
            title="Setlists"
            isScrollable={false}
            isWide
            actions={
                setlists.length > 0 && (
                    <Button
                        isPill
                        icon="add"
                        label="New"
                        accessibilityLabel="New setlist"
                        onPress={() => setIsCreating(true)}
                    />
                )
            }
        >
            <CardList
                items={setlists}
                getKey={(setlist) => setlist.id}
                renderItem={(setlist) => <SetlistCard setlist={setlist} onPress={() => openSetlist(setlist.id)} />}
                header={<OfflineBanner />}
                empty={query.data ? emptyState : <QueryFallback query={query} />}
            />
            {isCreating && <NewSetlistSheet onCreated={openSetlist} onClose={() => setIsCreating(false)} />}
        </Screen>
    );
}

interface SetlistCardProps {
    readonly setlist: Setlist;
    readonly onPress: () => void;
}

function SetlistCard({ setlist, onPress }: SetlistCardProps): ReactElement {
    const titles = joinDetails(...setlist.entries.slice(0, MAX_PREVIEW_TITLE_COUNT).map(({ score }) => score?.title));
    const label = [setlist.name, setlist.workspace?.name ?? 'Personal', formatSetlistSize(setlist)].join(', ');
    return (
        <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
            <View style={styles.labels}>
                <Text variant="section" numberOfLines={2}>
                    {setlist.name}
                </Text>
                {titles !== '' && (
                    <Text variant="lyric" color="textSecondary" numberOfLines={2}>
                        {titles}
                    </Text>
                )}
                <SetlistSummary setlist={setlist} />
                <SyncFailureChip recordId={setlist.id} />
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    labels: { flex: 1, alignSelf: 'flex-start', gap: spacing.xs },
});
