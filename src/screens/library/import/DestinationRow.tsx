import { useState, type ReactElement } from 'react';
import { Row } from '../../../components/ui';
import { useFolderTree } from '../../../hooks/library/useLibraryQueries';
import { FolderPickerSheet, ROOT_FOLDER_NAME } from '../FolderPickerSheet';
import type { ImportSession } from './useImportSession';

export function DestinationRow({ session }: { readonly session: ImportSession }): ReactElement {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const folderName = useFolderTree().data?.get(session.folderId ?? '')?.name ?? ROOT_FOLDER_NAME;
    return (
        <>
            <Row
                icon="folder-outline"
                title="Folder"
                value={folderName}
                hasChevron
                isDisabled={session.isImporting}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <FolderPickerSheet
                    title="Choose a folder"
                    confirmLabel="Choose"
                    initialFolderId={session.folderId}
                    onConfirm={(folderId) => {
                        session.setFolderId(folderId);
                        setIsPickerOpen(false);
                    }}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
