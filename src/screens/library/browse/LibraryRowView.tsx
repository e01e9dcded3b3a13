import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../components/app/formatCount';
import { FolderCard } from '../../../components/library/FolderCard';
import { ScoreCard } from '../../../components/library/ScoreCard';
import { formatContents, formatLastOpened } from '../../../components/library/libraryText';
import { SectionHeader } from '../../../components/ui';
import { usePreference } from '../../../hooks/usePreference';
import type { FolderSummary, SharedSummary } from '../../../services/library/libraryListing';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { spacing } from '../../../theme';
import { CardRow } from '../CardRow';
import type { LibraryNavigation } from '../routes';
import type { ColumnCounts, LibraryRow } from './libraryRows';
import { showSortMenu, SORT_ORDER, SORT_ORDER_LABELS } from './sortOrder';
import type { Selection } from './useSelection';

interface LibraryRowViewProps {
    readonly row: LibraryRow;
    readonly columns: ColumnCounts;
    readonly selection: Selection;
    readonly onNewFolder: () => void;
    readonly onScoreMenu: (score: ScoreSummary) => void;
}

export function LibraryRowView({
    row,
    columns,
    selection,
    onNewFolder,
    onScoreMenu,
}: LibraryRowViewProps): ReactElement {
    const navigation = useNavigation<LibraryNavigation>();
    const rootNavigation = useNavigation();
    const isSelecting = selection.items !== null;

    function renderSharedFolder({ scoreCount, newCount }: SharedSummary): ReactElement {
        return (
            <FolderCard
                name="Shared with me"
                icon="people"
                contents={`${formatCount(scoreCount, 'score')}${newCount > 0 ? ` · ${newCount} new` : ''}`}
                hasNewContent={newCount > 0}
                isDisabled={isSelecting}
                onPress={() => navigation.push('SharedWithMe')}
            />
        );
    }

    function renderFirstFolder(): ReactElement {
        return (
            <FolderCard
                name="New folder"
                icon="folder-open-outline"
                contents="Group scores by composer or concert"
                isDisabled={isSelecting}
                onPress={onNewFolder}
            />
        );
    }

    function renderFolder(folder: FolderSummary): ReactElement {
        const toggleFolder = (): void => selection.toggleItem('folderIds', folder.id);
        return (
            <FolderCard
                name={folder.name}
                contents={formatContents(folder.folderCount, folder.scoreCount)}
                isSelected={selection.items?.folderIds.includes(folder.id)}
                onPress={isSelecting ? toggleFolder : () => navigation.push('Folder', { folderId: folder.id })}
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
                isSelected={selection.items?.scoreIds.includes(score.id)}
                onPress={isSelecting ? toggleScore : () => rootNavigation.navigate('Viewer', { scoreId: score.id })}
                onLongPress={toggleScore}
                onMenuPress={() => onScoreMenu(score)}
            />
        );
    }

    switch (row.kind) {
        case 'shared':
            return <CardRow columnCount={columns.scoreColumnCount} cards={[renderSharedFolder(row.shared)]} />;
        case 'firstFolder':
            return <CardRow columnCount={columns.scoreColumnCount} cards={[renderFirstFolder()]} />;
        case 'foldersHeader':
            return (
                <View style={styles.sectionHeader}>
                    <SectionHeader title="Folders" action={{ label: 'New folder', onPress: onNewFolder }} />
                </View>
            );
        case 'folders':
            return <CardRow columnCount={columns.folderColumnCount} cards={row.folders.map(renderFolder)} />;
        case 'scoresHeader':
            return <ScoresHeader />;
        case 'scores':
            return <CardRow columnCount={columns.scoreColumnCount} cards={row.scores.map(renderScore)} />;
    }
}

function ScoresHeader(): ReactElement {
    const [sortOrder, setSortOrder] = usePreference(SORT_ORDER);
    const label = SORT_ORDER_LABELS[sortOrder];
    return (
        <View style={styles.sectionHeader}>
            <SectionHeader
                title="Scores"
                action={{
                    label,
                    accessibilityLabel: `Sort by ${label}`,
                    trailingIcon: 'chevron-down',
                    onPress: () => showSortMenu(sortOrder, setSortOrder),
                }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    sectionHeader: { paddingBottom: spacing.md },
});
