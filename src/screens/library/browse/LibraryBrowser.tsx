import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../../components/app/OfflineBanner';
import { ErrorState, LoadingState, SearchField, useHardwareBack } from '../../../components/ui';
import { useLibraryListing } from '../../../hooks/library/useLibraryQueries';
import { usePreference } from '../../../hooks/usePreference';
import type { LibraryItems } from '../../../services/library/libraryEdits';
import type { LibraryLocation } from '../../../services/library/libraryListing';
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
import { LibraryScaffold } from './LibraryScaffold';
import { SORT_ORDER } from './sortOrder';
import { useLibraryMenus } from './useLibraryMenus';
import { NO_ITEMS, useSelection } from './useSelection';

/** The screen for the library's root, a folder, or "Shared with me". */
export function LibraryBrowser({ location }: { readonly location: LibraryLocation }): ReactElement {
    const navigation = useNavigation<LibraryNavigation>();
    const isFocused = useIsFocused();
    const [sortOrder] = usePreference(SORT_ORDER);
    const [scoreLimit, growScoreLimit] = useGrowingLimit();
    const { data: listing, isError, refetch } = useLibraryListing(location, sortOrder, scoreLimit);
    const [query, setQuery] = useState('');
    const selection = useSelection();
    const sheets = useLibrarySheets(selection.stopSelecting);
    const folderId = location.kind === 'folder' ? location.folderId : null;
    const menus = useLibraryMenus(folderId, sheets, startSelecting);
    const startImport = useStartImport(folderId);

    const folder = listing?.path.at(-1);
    const isSearching = query.trim() !== '';
    const hasItems = listing !== undefined && listing.folders.length + listing.scores.length > 0;
    const hasContent = listing !== undefined && (hasItems || listing.shared !== null);
    const isFolderDeleted = folderId !== null && listing !== undefined && folder === undefined;

    useEffect(() => {
        if (isFolderDeleted && isFocused) {
            navigation.goBack();
        }
    }, [isFolderDeleted, isFocused, navigation]);
    useHardwareBack(() => setQuery(''), isSearching && isFocused);

    function startSelecting(items: LibraryItems): void {
        setQuery('');
        selection.setItems(items);
    }

    function changeQuery(text: string): void {
        selection.stopSelecting();
        setQuery(text);
    }

    const header = (
        <View style={styles.listHeader}>
            <OfflineBanner />
            {listing && folder && (
                <Breadcrumbs path={listing.path} onNavigate={(path) => showFolderPath(navigation, path)} />
            )}
        </View>
    );

    function renderPlaceholder(): ReactElement {
        if (isError) {
            return <ErrorState title="Your library didn’t load" onRetry={refetch} />;
        }
        if (!listing || isFolderDeleted) {
            return <LoadingState />;
        }
        return <EmptyLibrary location={location} onImport={startImport} onBack={navigation.goBack} />;
    }

    return (
        <>
            <LibraryScaffold
                location={location}
                listing={listing}
                hasContent={hasContent}
                selection={selection}
                sheets={sheets}
                onImport={startImport}
                onMenu={() => menus.showLocationMenu(folder, hasItems)}
                onSelect={() => startSelecting(NO_ITEMS)}
            >
                {hasContent ? (
                    <View style={styles.search}>
                        <SearchField
                            label="Search library"
                            placeholder="Title, composer, tag or lyric"
                            value={query}
                            onChangeText={changeQuery}
                        />
                    </View>
                ) : (
                    header
                )}
                {!hasContent && renderPlaceholder()}
                {hasContent && isSearching && <SearchResultList query={query} onClear={() => setQuery('')} />}
                {hasContent && !isSearching && (
                    <LibraryList
                        location={location}
                        listing={listing}
                        selection={selection}
                        header={header}
                        onScoreMenu={menus.showScoreMenu}
                        onEndReached={() => listing.hasMoreScores && growScoreLimit(listing.scores.length)}
                    />
                )}
            </LibraryScaffold>
            {sheets.element}
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    listHeader: { gap: spacing.xs, paddingBottom: spacing.sm },
});
