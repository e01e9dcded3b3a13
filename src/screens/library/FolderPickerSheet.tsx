import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, ChoiceRow, Icon, RowGroup, Sheet } from '../../components/ui';
import { useFolderTree } from '../../hooks/library/useLibraryQueries';
import { useAccount } from '../../hooks/useAccount';
import { groupFoldersByParent, readFolderTree, type Folder, type FolderTree } from '../../storage/library/folderTree';
import { MaxFontScaleContext, maxFontScales, sizes, spacing, useFontScale } from '../../theme';
import { promptNewFolder } from './libraryDialogs';

const MAX_INDENTED_DEPTH = 6;
/** The root's row, and room that shows the list can grow. */
const SPARE_ROW_COUNT = 2;
const ROW_PITCH = sizes.row + sizes.border;

interface FolderPickerSheetProps {
    readonly title: string;
    readonly subtitle?: string;
    readonly confirmLabel: string;
    readonly initialFolderId: string | null;
    /** These folders and everything below them are left out. */
    readonly excludedFolderIds?: readonly string[];
    readonly onConfirm: (folderId: string | null, folderName: string) => void;
    readonly onClose: () => void;
}

export const ROOT_FOLDER_NAME = 'Library';

export function FolderPickerSheet({
    title,
    subtitle,
    confirmLabel,
    initialFolderId,
    excludedFolderIds = [],
    onConfirm,
    onClose,
}: FolderPickerSheetProps): ReactElement {
    const account = useAccount();
    const tree: FolderTree = useFolderTree().data ?? new Map();
    const [chosenId, setChosenId] = useState(initialFolderId);
    const [revealedId, setRevealedId] = useState(initialFolderId);
    const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
    const fontScale = useFontScale();
    const selectedId = tree.get(chosenId ?? '')?.id ?? null;

    const indentedFolders = flattenTree(tree, excludedFolderIds);

    async function addFolder(): Promise<void> {
        const folderId = await promptNewFolder(account, selectedId);
        if (folderId !== null) {
            setChosenId(folderId);
            setRevealedId(folderId);
        }
    }

    function revealFolder(): void {
        const index = indentedFolders.findIndex(({ folder }) => folder.id === revealedId);
        scrollRef.current?.scrollTo({ y: Math.max(0, index) * ROW_PITCH, animated: false });
    }

    function confirmChoice(): void {
        // `tree` can lag behind a folder that was created a moment ago.
        const folder = readFolderTree(account.db).get(chosenId ?? '');
        onConfirm(folder?.id ?? null, folder?.name ?? ROOT_FOLDER_NAME);
    }

    return (
        <Sheet
            title={title}
            subtitle={subtitle}
            layout="list"
            listHeight={(indentedFolders.length + SPARE_ROW_COUNT) * ROW_PITCH * fontScale}
            onClose={onClose}
            footer={
                <MaxFontScaleContext value={maxFontScales.bar}>
                    <ButtonRow>
                        <Button label="New folder" variant="secondary" onPress={addFolder} />
                        <Button label={confirmLabel} onPress={confirmChoice} />
                    </ButtonRow>
                </MaxFontScaleContext>
            }
        >
            <BottomSheetScrollView
                ref={scrollRef}
                onContentSizeChange={revealFolder}
                contentContainerStyle={{ paddingHorizontal: spacing.page }}
            >
                <RowGroup>
                    <ChoiceRow
                        kind="radio"
                        icon="library-outline"
                        title={ROOT_FOLDER_NAME}
                        isSelected={selectedId === null}
                        onPress={() => setChosenId(null)}
                    />
                    {indentedFolders.map(({ folder, depth }) => (
                        <ChoiceRow
                            key={folder.id}
                            kind="radio"
                            leading={
                                <View style={{ paddingLeft: Math.min(depth, MAX_INDENTED_DEPTH) * spacing.lg }}>
                                    <Icon name="folder" color="primary" />
                                </View>
                            }
                            title={folder.name}
                            isSelected={folder.id === selectedId}
                            onPress={() => setChosenId(folder.id)}
                        />
                    ))}
                </RowGroup>
            </BottomSheetScrollView>
        </Sheet>
    );
}

interface IndentedFolder {
    readonly folder: Folder;
    readonly depth: number;
}

function flattenTree(tree: FolderTree, excludedIds: readonly string[]): IndentedFolder[] {
    const childrenByParentId = groupFoldersByParent(tree.values());
    const listDescendants = (parentId: string | null, depth: number): IndentedFolder[] =>
        (childrenByParentId.get(parentId) ?? [])
            .filter((folder) => !excludedIds.includes(folder.id))
            .flatMap((folder) => [{ folder, depth }, ...listDescendants(folder.id, depth + 1)]);
    return listDescendants(null, 1);
}
