import { FlashList } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncRefreshControl } from '../../../components/app/useSyncRefreshControl';
import { FlashListCell, useCardColumnCount, useIsStackedLayout } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { LibraryListing, LibraryLocation } from '../../../services/library/libraryListing';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { spacing, useFontScale } from '../../../theme';
import { promptNewFolder } from '../libraryDialogs';
import { LibraryRowView } from './LibraryRowView';
import { buildLibraryRows, getRowKey, type ColumnCounts } from './libraryRows';
import type { Selection } from './useSelection';

/** Below this width, in points at the default text size, two folder cards do not fit side by side. */
const MIN_TWO_FOLDER_WIDTH = 350;

interface LibraryListProps {
    readonly location: LibraryLocation;
    readonly listing: LibraryListing;
    readonly selection: Selection;
    readonly header: ReactElement;
    readonly onScoreMenu: (score: ScoreSummary) => void;
    readonly onEndReached: () => void;
}

export function LibraryList({
    location,
    listing,
    selection,
    header,
    onScoreMenu,
    onEndReached,
}: LibraryListProps): ReactElement {
    const account = useAccount();
    const refreshControl = useSyncRefreshControl();
    const columns = useColumnCounts();
    const folderId = location.kind === 'folder' ? location.folderId : null;

    return (
        <FlashList
            CellRendererComponent={FlashListCell}
            data={buildLibraryRows(listing, location.kind === 'folder' && folderId === null, columns)}
            renderItem={({ item }) => (
                <LibraryRowView
                    row={item}
                    columns={columns}
                    selection={selection}
                    onNewFolder={() => promptNewFolder(account, folderId)}
                    onScoreMenu={onScoreMenu}
                />
            )}
            keyExtractor={getRowKey}
            getItemType={(row) => row.kind}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
            refreshControl={refreshControl}
        />
    );
}

function useColumnCounts(): ColumnCounts {
    const isStacked = useIsStackedLayout(MIN_TWO_FOLDER_WIDTH);
    const fontScale = useFontScale();
    if (useCardColumnCount() === 2) {
        return { folderColumnCount: fontScale > 1 ? 2 : 4, scoreColumnCount: 2 };
    }
    return { folderColumnCount: isStacked ? 1 : 2, scoreColumnCount: 1 };
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
});
