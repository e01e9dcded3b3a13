import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FolderCard } from '../../../components/library/FolderCard';
import { ScoreCard } from '../../../components/library/ScoreCard';
import { formatContents, formatLastOpened } from '../../../components/library/libraryText';
import { SectionHeader, useIsWideLayout } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { usePreference } from '../../../hooks/usePreference';
import type { FolderSummary, LibraryListing, LibraryLocation } from '../../../services/library/libraryListing';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { spacing, useTheme } from '../../../theme';
import { CardRow } from '../CardRow';
import { promptNewFolder, runReportingErrors } from '../libraryDialogs';
import type { LibraryNavigation } from '../routes';
import { buildLibraryRows, SHARED_FOLDER, type LibraryRow } from './libraryRows';
import { showSortMenu, SORT_ORDER, SORT_ORDER_LABELS } from './sortOrder';
import type { Selection } from './useSelection';

/** Below this width, in points at the default text size, two folder cards do not fit side by side. */
const MIN_TWO_FOLDER_WIDTH = 350;

interface LibraryListProps {
    readonly location: LibraryLocation;
    readonly listing: LibraryListing;
    readonly selection: Selection;
    readonly header: ReactElement;
    readonly footer: ReactElement | null;
    readonly onOpenScore: (scoreId: string) => void;
    readonly onScoreMenu: (score: ScoreSummary) => void;
    readonly onEndReached: () => void;
}

export function LibraryList({
    location,
    listing,
    selection,
    header,
    footer,
    onOpenScore,
    onScoreMenu,
    onEndReached,
}: LibraryListProps): ReactElement {
    const account = useAccount();
    const navigation = useNavigation<LibraryNavigation>();
    const { colors } = useTheme();
    const [sortOrder, setSortOrder] = usePreference(SORT_ORDER);
    const [isRefreshing, setIsRefreshing] = useState(false);
    const { folderColumnCount, scoreColumnCount } = useColumnCounts();
    const folderId = location.kind === 'folder' ? location.folderId : null;
    const selectedItems = selection.items;

    const rows = buildLibraryRows(listing, {
        isRoot: location.kind === 'folder' && folderId === null,
        folderColumnCount,
        scoreColumnCount,
    });

    async function refreshLibrary(): Promise<void> {
        setIsRefreshing(true);
        await runReportingErrors(() => account.sync.syncNow());
        setIsRefreshing(false);
    }

    function renderFolder(folder: FolderSummary | typeof SHARED_FOLDER): ReactElement {
        if (folder === SHARED_FOLDER) {
            const { scoreCount, newCount } = listing.shared;
            return (
                <FolderCard
                    name="Shared with me"
                    icon="people"
                    contents={`${formatContents(0, scoreCount)}${newCount > 0 ? ` · ${newCount} new` : ''}`}
                    hasNewContent={newCount > 0}
                    isDisabled={selectedItems !== null}
                    onPress={() => navigation.push('SharedWithMe')}
                />
            );
        }
        const toggleFolder = (): void => selection.toggleItem('folderIds', folder.id);
        return (
            <FolderCard
                name={folder.name}
                contents={formatContents(folder.folderCount, folder.scoreCount)}
                isSelected={selectedItems?.folderIds.includes(folder.id)}
                onPress={selectedItems ? toggleFolder : () => navigation.push('Folder', { folderId: folder.id })}
                onLongPress={toggleFolder}
            />
        );
    }

    function renderScore(score: ScoreSummary): ReactElement {
        const toggleScore = (): void => selection.toggleItem('scoreIds', score.id);
        return (
            <ScoreCard
                score={score}
                detail={formatLastOpened(score.lastOpenedAt, new Date())}
                isSelected={selectedItems?.scoreIds.includes(score.id)}
                onPress={selectedItems ? toggleScore : () => onOpenScore(score.id)}
                onLongPress={toggleScore}
                onMenuPress={() => onScoreMenu(score)}
            />
        );
    }

    function renderRow({ item: row }: { item: LibraryRow }): ReactElement {
        switch (row.kind) {
            case 'foldersHeader':
                return (
                    <View style={styles.sectionHeader}>
                        <SectionHeader
                            title="Folders"
                            action={{ label: 'New folder', onPress: () => promptNewFolder(account, folderId) }}
                        />
                    </View>
                );
            case 'firstFolder':
                return (
                    <CardRow
                        columnCount={scoreColumnCount}
                        cards={[
                            <FolderCard
                                key={row.key}
                                name="New folder"
                                contents="Group scores by composer or concert"
                                icon="folder-open-outline"
                                isDisabled={selectedItems !== null}
                                onPress={() => promptNewFolder(account, folderId)}
                            />,
                        ]}
                    />
                );
            case 'scoresHeader':
                return (
                    <View style={styles.sectionHeader}>
                        <SectionHeader
                            title="Scores"
                            action={{
                                label: SORT_ORDER_LABELS[sortOrder],
                                accessibilityLabel: `Sort by ${SORT_ORDER_LABELS[sortOrder]}`,
                                trailingIcon: 'chevron-down',
                                onPress: () => showSortMenu(sortOrder, setSortOrder),
                            }}
                        />
                    </View>
                );
            case 'folders':
                return <CardRow columnCount={folderColumnCount} cards={row.folders.map(renderFolder)} />;
            case 'scores':
                return <CardRow columnCount={scoreColumnCount} cards={row.scores.map(renderScore)} />;
        }
    }

    return (
        <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    onRefresh={refreshLibrary}
                    tintColor={colors.primary}
                    colors={[colors.primary]}
                    progressBackgroundColor={colors.surface}
                />
            }
        />
    );
}

function useColumnCounts(): { folderColumnCount: number; scoreColumnCount: number } {
    const { width, fontScale } = useWindowDimensions();
    if (useIsWideLayout()) {
        return { folderColumnCount: 4, scoreColumnCount: 2 };
    }
    return { folderColumnCount: width / fontScale < MIN_TWO_FOLDER_WIDTH ? 1 : 2, scoreColumnCount: 1 };
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
    sectionHeader: { paddingBottom: spacing.md },
});
