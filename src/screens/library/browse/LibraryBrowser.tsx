import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../../components/library/OfflineBanner';
import {
    Button,
    EmptyState,
    ErrorState,
    IconButton,
    LoadingState,
    Screen,
    SearchField,
    useHardwareBack,
    type ScreenProps,
} from '../../../components/ui';
import { useLibraryListing } from '../../../hooks/library/useLibraryQueries';
import { useAccount } from '../../../hooks/useAccount';
import { usePreference } from '../../../hooks/usePreference';
import type { LibraryItems } from '../../../services/library/libraryEdits';
import { listAllScoreIds, type LibraryListing, type LibraryLocation } from '../../../services/library/libraryListing';
import { spacing } from '../../../theme';
import { showFolderPath } from '../folderNavigation';
import { useStartImport } from '../import/useStartImport';
import type { LibraryNavigation } from '../routes';
import { SearchResultList } from '../search/SearchResultList';
import { useGrowingLimit } from '../useGrowingLimit';
import { useLibrarySheets } from '../useLibrarySheets';
import { Breadcrumbs } from './Breadcrumbs';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryList } from './LibraryList';
import { SelectionToolbar } from './SelectionToolbar';
import { SORT_ORDER } from './sortOrder';
import { useLibraryMenus } from './useLibraryMenus';
import { NO_ITEMS, useSelection } from './useSelection';

/** The screen for the library's root, a folder, or "Shared with me". */
export function LibraryBrowser({ location }: { readonly location: LibraryLocation }): ReactElement {
    const account = useAccount();
    const navigation = useNavigation<LibraryNavigation>();
    const rootNavigation = useNavigation();
    const isFocused = useIsFocused();
    const [sortOrder] = usePreference(SORT_ORDER);
    const [scoreLimit, growScoreLimit] = useGrowingLimit();
    const { data: listing, isError, refetch } = useLibraryListing(location, sortOrder, scoreLimit);
    const [query, setQuery] = useState('');
    const selection = useSelection();
    const endSelection = (): void => selection.setItems(null);
    const sheets = useLibrarySheets(endSelection);
    const menus = useLibraryMenus(location, selection, sheets);

    const folderId = location.kind === 'folder' ? location.folderId : null;
    const isRoot = location.kind === 'folder' && folderId === null;
    const folder = listing?.path.at(-1);
    const startImport = useStartImport(folderId);
    const isSearching = query.trim() !== '';
    const hasItems = listing !== undefined && listing.folders.length + listing.scores.length > 0;
    const hasContent = hasItems || (isRoot && listing !== undefined && listing.shared.scoreCount > 0);

    const isFolderDeleted = folderId !== null && listing !== undefined && folder === undefined;
    useEffect(() => {
        if (isFolderDeleted && isFocused) {
            navigation.goBack();
        }
    }, [isFolderDeleted, isFocused, navigation]);
    useHardwareBack(() => setQuery(''), isSearching && isFocused);

    function getSelectionBar(items: LibraryItems): Partial<ScreenProps> {
        const selectAll = (): void =>
            selection.setItems({
                folderIds: listing?.folders.map(({ id }) => id) ?? [],
                scoreIds: listAllScoreIds(account, location),
            });
        return {
            barTitle: `${(items.folderIds.length + items.scoreIds.length).toLocaleString('en')} selected`,
            backIcon: 'close',
            backLabel: 'Stop selecting',
            onBack: endSelection,
            actions: <Button label="Select all" variant="text" isPill onPress={selectAll} />,
            footer: <SelectionToolbar items={items} location={location} sheets={sheets} onDone={endSelection} />,
        };
    }

    function getBrowsingBar(): Partial<ScreenProps> {
        if (location.kind === 'shared') {
            return {
                barTitle: 'Shared with me',
                onBack: navigation.goBack,
                actions: hasItems && !isSearching && (
                    <Button label="Select" variant="text" isPill onPress={() => selection.setItems(NO_ITEMS)} />
                ),
            };
        }
        const actions = (
            <>
                {hasContent && isRoot && <Button label="Import" icon="add" isPill onPress={startImport} />}
                {hasContent && !isRoot && (
                    <IconButton icon="add-circle" label="Import" color="primary" iconSize={32} onPress={startImport} />
                )}
                <IconButton
                    icon="ellipsis-horizontal"
                    label={isRoot ? 'Library options' : 'Folder options'}
                    onPress={() => menus.showLocationMenu(folder, hasItems && !isSearching)}
                    style={isRoot && styles.trailingAction}
                />
            </>
        );
        return isRoot ? { title: 'Library', actions } : { barTitle: folder?.name, onBack: navigation.goBack, actions };
    }

    const header = (
        <View style={styles.listHeader}>
            <OfflineBanner />
            {listing && folder && (
                <Breadcrumbs path={listing.path} onNavigate={(path) => showFolderPath(navigation, path)} />
            )}
        </View>
    );

    function renderList(currentListing: LibraryListing): ReactElement {
        const importAction = { label: 'Import scores', icon: 'add', onPress: startImport } as const;
        return (
            <LibraryList
                location={location}
                listing={currentListing}
                selection={selection}
                header={header}
                footer={
                    currentListing.scores.length === 0 && !selection.items ? (
                        <EmptyState
                            isCompact
                            title="No scores at this level"
                            message="Open a folder, or import scores here."
                            action={importAction}
                        />
                    ) : null
                }
                onOpenScore={(scoreId) => rootNavigation.navigate('Viewer', { scoreId })}
                onScoreMenu={menus.showScoreMenu}
                onEndReached={() => currentListing.hasMoreScores && growScoreLimit(currentListing.scores.length)}
            />
        );
    }

    function renderPlaceholder(): ReactElement {
        if (isError) {
            return <ErrorState title="Your library didn’t load" onRetry={refetch} />;
        }
        return listing && !isFolderDeleted ? (
            <EmptyLibrary location={location} onImport={startImport} onBack={navigation.goBack} />
        ) : (
            <LoadingState />
        );
    }

    return (
        <Screen
            isWide
            isScrollable={!hasContent}
            {...(selection.items ? getSelectionBar(selection.items) : getBrowsingBar())}
        >
            {hasContent && (
                <View style={styles.search}>
                    <SearchField
                        label="Search library"
                        placeholder="Title, composer, tag or lyric"
                        value={query}
                        onChangeText={(text) => {
                            endSelection();
                            setQuery(text);
                        }}
                    />
                </View>
            )}
            {hasContent &&
                (isSearching ? <SearchResultList query={query} onClear={() => setQuery('')} /> : renderList(listing))}
            {!hasContent && header}
            {!hasContent && renderPlaceholder()}
            {sheets.element}
        </Screen>
    );
}

const styles = StyleSheet.create({
    trailingAction: { marginRight: -spacing.md },
    search: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    listHeader: { gap: spacing.xs, paddingBottom: spacing.xs },
});
