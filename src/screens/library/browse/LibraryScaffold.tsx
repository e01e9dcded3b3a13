import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Screen, type ScreenProps } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { LibraryItems } from '../../../services/library/libraryEdits';
import { listAllScoreIds, type LibraryListing, type LibraryLocation } from '../../../services/library/libraryListing';
import { spacing } from '../../../theme';
import type { LibrarySheets } from '../useLibrarySheets';
import { SelectionToolbar } from './SelectionToolbar';
import type { Selection } from './useSelection';

interface LibraryScaffoldProps {
    readonly location: LibraryLocation;
    readonly listing: LibraryListing | undefined;
    /** False while the children are a placeholder, which scrolls and has its own import button. */
    readonly hasContent: boolean;
    readonly selection: Selection;
    readonly sheets: LibrarySheets;
    readonly onImport: () => void;
    readonly onMenu: () => void;
    readonly onSelect: () => void;
    readonly children: ReactNode;
}

type Bars = Omit<ScreenProps, 'children'>;

/** The bars around a library list, for browsing or for a selection. */
export function LibraryScaffold({
    location,
    listing,
    hasContent,
    selection,
    sheets,
    onImport,
    onMenu,
    onSelect,
    children,
}: LibraryScaffoldProps): ReactElement {
    const account = useAccount();
    const navigation = useNavigation();

    function getSelectionBars(items: LibraryItems): Bars {
        const selectAll = (): void =>
            selection.setItems({
                folderIds: listing?.folders.map(({ id }) => id) ?? [],
                scoreIds: listAllScoreIds(account, location),
            });
        return {
            barTitle: `${(items.folderIds.length + items.scoreIds.length).toLocaleString('en')} selected`,
            backIcon: 'close',
            backLabel: 'Stop selecting',
            onBack: selection.stopSelecting,
            actions: <Button label="Select all" variant="text" isPill onPress={selectAll} />,
            footer: (
                <SelectionToolbar items={items} location={location} sheets={sheets} onDone={selection.stopSelecting} />
            ),
        };
    }

    function getBrowsingBars(): Bars {
        if (location.kind === 'shared') {
            return {
                barTitle: 'Shared with me',
                onBack: navigation.goBack,
                actions: hasContent && <Button label="Select" variant="text" isPill onPress={onSelect} />,
            };
        }
        if (location.folderId === null) {
            return {
                title: 'Library',
                actions: (
                    <>
                        {hasContent && <Button label="Import" icon="add" isPill onPress={onImport} />}
                        <IconButton
                            icon="ellipsis-horizontal"
                            label="Library options"
                            onPress={onMenu}
                            style={styles.trailingAction}
                        />
                    </>
                ),
            };
        }
        return {
            barTitle: listing?.path.at(-1)?.name,
            onBack: navigation.goBack,
            actions: (
                <>
                    {hasContent && (
                        <IconButton icon="add-circle" label="Import" color="primary" iconSize={32} onPress={onImport} />
                    )}
                    <IconButton
                        icon="ellipsis-horizontal"
                        label="Folder options"
                        isDisabled={!listing}
                        onPress={onMenu}
                    />
                </>
            ),
        };
    }

    return (
        <Screen
            isWide
            isScrollable={!hasContent}
            {...(selection.items ? getSelectionBars(selection.items) : getBrowsingBars())}
        >
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    trailingAction: { marginRight: -spacing.md },
});
