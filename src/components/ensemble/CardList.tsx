import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { useSyncRefreshControl } from '../app/useSyncRefreshControl';
import { FlashListCell, LoadingState, useCardColumnCount } from '../ui';
import { FirstSyncBanner } from './FirstSyncBanner';

const CELL_PADDING = spacing.cardGap / 2;

interface CardListProps<Item> {
    readonly items: readonly Item[];
    readonly getKey: (item: Item) => string;
    readonly renderItem: (item: Item) => ReactElement;
    /** A heading spans both columns of the wide layout. */
    readonly isHeading?: (item: Item) => boolean;
    readonly header?: ReactNode;
    readonly footer?: ReactNode;
    readonly empty: ReactElement;
}

/** A virtualized list of cards, in two columns on a wide screen. Pulling it down syncs. */
export function CardList<Item>({
    items,
    getKey,
    renderItem,
    isHeading,
    header,
    footer,
    empty,
}: CardListProps<Item>): ReactElement {
    const columnCount = useCardColumnCount();
    const isFirstSync = useSyncStatus((status) => status.isSyncing && !status.hasSyncedOnce && !status.errorCode);
    const refreshControl = useSyncRefreshControl();

    return (
        <FlashList
            CellRendererComponent={FlashListCell}
            data={items}
            numColumns={columnCount}
            keyExtractor={getKey}
            getItemType={(item) => (isHeading?.(item) ? 'heading' : 'card')}
            overrideItemLayout={(layout, item) => {
                layout.span = isHeading?.(item) ? columnCount : 1;
            }}
            renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    <FirstSyncBanner />
                </View>
            }
            ListFooterComponent={<View>{footer}</View>}
            ListEmptyComponent={
                <View style={styles.empty}>{isFirstSync ? <LoadingState label="Syncing" /> : empty}</View>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.page - CELL_PADDING, paddingBottom: spacing.xl },
    header: { gap: spacing.md, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md - CELL_PADDING },
    cell: { flexGrow: 1, padding: CELL_PADDING },
    empty: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
});
