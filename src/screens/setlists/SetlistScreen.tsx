import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { UnavailableScreen } from '../../components/app/QueryFallback';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { UnsharedScoresBanner } from '../../components/ensemble/UnsharedScoresBanner';
import { MISSING_SCORE_TITLE } from '../../components/ensemble/ensembleText';
import {
    Button,
    EmptyState,
    IconButton,
    Screen,
    ScreenTitle,
    SectionHeader,
    showActionSheet,
} from '../../components/ui';
import { useSetlist } from '../../hooks/ensemble/useSetlists';
import { useAccount } from '../../hooks/useAccount';
import type { Setlist, SetlistEntry } from '../../services/setlists/setlistQueries';
import { spacing } from '../../theme';
import { AddScoresSheet } from './AddScoresSheet';
import { ReadinessLine } from './ReadinessLine';
import { RunningOrderRow } from './RunningOrderRow';
import { SetlistItemSheet } from './SetlistItemSheet';
import { SetlistSummary } from './SetlistSummary';
import type { SetlistsStackParamList } from './routes';
import { removeEntry, showSetlistMenu } from './setlistActions';
import { useRunningOrder } from './useRunningOrder';

// The dragged card stays opaque, so that the cards under it do not show through.
const CELL_ANIMATIONS = { opacity: 1 };
// Only a vertical movement starts a drag, which leaves the back swipe of iOS working.
const DRAG_ACTIVATION_DISTANCE_PX = 4;

/** Both the Setlists and the Rehearsals stack hold this route. */
type SetlistScreenProps = NativeStackScreenProps<Pick<SetlistsStackParamList, 'Setlist'>, 'Setlist'>;

export function SetlistScreen({ navigation, route }: SetlistScreenProps): ReactElement {
    const account = useAccount();
    const query = useSetlist(route.params.setlistId);
    const setlist = query.data;
    if (!setlist) {
        return <UnavailableScreen query={query} noun="setlist" onBack={navigation.goBack} />;
    }

    const menuListeners = {
        onDuplicated: (setlistId: string) => navigation.replace('Setlist', { setlistId }),
        onDeleted: navigation.goBack,
    };
    return (
        <Screen
            onBack={navigation.goBack}
            isScrollable={false}
            actions={
                <IconButton
                    icon="ellipsis-horizontal"
                    label="Setlist options"
                    onPress={() => showSetlistMenu(account, setlist, menuListeners)}
                />
            }
        >
            <RunningOrder setlist={setlist} />
        </Screen>
    );
}

function RunningOrder({ setlist }: { readonly setlist: Setlist }): ReactElement {
    const account = useAccount();
    const navigation = useNavigation();
    const { entries, moveEntry } = useRunningOrder(setlist);
    const [isAdding, setIsAdding] = useState(false);
    const [editedEntry, setEditedEntry] = useState<SetlistEntry | null>(null);
    const dragGesture = useMemo(
        () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE_PX, DRAG_ACTIVATION_DISTANCE_PX]),
        [],
    );
    const { id: setlistId, canEdit } = setlist;
    const addAction = canEdit ? { label: 'Add scores', onPress: () => setIsAdding(true) } : undefined;

    function showEntryMenu(entry: SetlistEntry, index: number): void {
        const { score, scoreId, startMeasure } = entry;
        const isAvailable = score !== null;
        void showActionSheet({
            title: score?.title ?? MISSING_SCORE_TITLE,
            subtitle: `${index + 1} of ${entries.length}`,
            actions: [
                {
                    label: 'Perform from here',
                    icon: 'play-outline',
                    onPress: () => navigation.navigate('Performance', { setlistId, startItemIndex: index }),
                },
                isAvailable && {
                    label: 'Open to practise',
                    icon: 'musical-notes-outline',
                    onPress: () => navigation.navigate('Viewer', { scoreId, startMeasure }),
                },
                canEdit &&
                    isAvailable && {
                        label: 'Note, starting measure and key',
                        icon: 'create-outline',
                        onPress: () => setEditedEntry(entry),
                    },
                canEdit &&
                    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveEntry(index, index - 1) },
                canEdit &&
                    index < entries.length - 1 && {
                        label: 'Move down',
                        icon: 'arrow-down',
                        onPress: () => moveEntry(index, index + 1),
                    },
                canEdit && {
                    label: 'Remove from setlist',
                    icon: 'remove-circle-outline',
                    isDestructive: true,
                    onPress: () => void runReportingErrors(() => removeEntry(account, setlistId, entry)),
                },
            ],
        });
    }

    return (
        <>
            <ReorderableList
                data={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={({ item: entry, index }) => (
                    <RunningOrderRow
                        entry={entry}
                        index={index}
                        isMovable={canEdit && entries.length > 1}
                        onPress={() => showEntryMenu(entry, index)}
                        onMove={(toIndex) => moveEntry(index, toIndex)}
                    />
                )}
                onReorder={({ from, to }) => moveEntry(from, to)}
                panGesture={dragGesture}
                shouldUpdateActiveItem
                cellAnimations={CELL_ANIMATIONS}
                ListHeaderComponent={<SetlistHeader setlist={setlist} addAction={addAction} />}
                ListEmptyComponent={
                    <View style={styles.empty}>
                        <EmptyState
                            icon="list"
                            title="What will you play?"
                            message={
                                canEdit
                                    ? 'Tick scores in running order. You can drag them later.'
                                    : 'The owner or an editor adds the scores.'
                            }
                            action={addAction && { ...addAction, icon: 'add' }}
                        />
                    </View>
                }
                contentContainerStyle={styles.content}
            />
            {isAdding && <AddScoresSheet setlist={setlist} onClose={() => setIsAdding(false)} />}
            {editedEntry?.score && (
                <SetlistItemSheet
                    setlistId={setlistId}
                    entry={editedEntry}
                    score={editedEntry.score}
                    onClose={() => setEditedEntry(null)}
                />
            )}
        </>
    );
}

interface SetlistHeaderProps {
    readonly setlist: Setlist;
    readonly addAction?: { readonly label: string; readonly onPress: () => void };
}

function SetlistHeader({ setlist, addAction }: SetlistHeaderProps): ReactElement {
    const navigation = useNavigation();
    const { id: setlistId, name, workspace, entries } = setlist;
    return (
        <View style={styles.header}>
            <ScreenTitle title={name} subtitle={<SetlistSummary setlist={setlist} />} />
            <OfflineBanner />
            {entries.length > 0 && (
                <>
                    <Button
                        label="Perform"
                        icon="play"
                        onPress={() => navigation.navigate('Performance', { setlistId })}
                    />
                    <ReadinessLine entries={entries} />
                    {workspace && (
                        <UnsharedScoresBanner workspace={workspace} scoreIds={entries.map((entry) => entry.scoreId)} />
                    )}
                    <SectionHeader title="Running order" action={addAction} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.xl },
    header: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
    empty: { flexGrow: 1, paddingHorizontal: spacing.page },
});
