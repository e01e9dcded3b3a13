import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { showChoiceDialog, showConfirmDialog } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { ImportBatch, type ImportItem } from '../../../services/library/ImportBatch';
import { getFolderPath, readFolderTree } from '../../../storage/library/folderTree';
import { getImportSelection, removeImportSelection } from '../../../store/importSelections';
import { showFolderPath } from '../folderNavigation';
import type { LibraryNavigation, LibraryStackParamList } from '../routes';

export interface ImportSession {
    readonly batch: ImportBatch;
    readonly items: readonly ImportItem[];
    readonly folderId: string | null;
    readonly isImporting: boolean;
    setFolderId(folderId: string | null): void;
    /** Asks about duplicates, then imports every ready file. */
    importFiles(): Promise<void>;
    cancelImport(): void;
    showDestination(): void;
}

async function askAboutDuplicates(items: readonly ImportItem[]): Promise<'import' | 'skip' | null> {
    const duplicateTitles = items
        .filter((item) => item.status === 'ready' || item.status === 'reading')
        .flatMap((item) => item.preview?.duplicateTitle ?? []);
    if (duplicateTitles.length === 0) {
        return 'import';
    }
    const title = 'Import anyway?';
    if (items.length === 1) {
        const message = `The same file is already in your library as “${duplicateTitles[0]}”.`;
        return (await showConfirmDialog({ title, message, confirmLabel: 'Import anyway' })) ? 'import' : null;
    }
    return showChoiceDialog({
        title,
        message:
            duplicateTitles.length === 1
                ? `One file is a duplicate of “${duplicateTitles[0]}”.`
                : `${duplicateTitles.length} of these files are duplicates.`,
        choices: [
            { value: 'skip', label: 'Skip duplicates', variant: 'primary' },
            { value: 'import', label: 'Import anyway' },
        ],
    });
}

/** Previews the picked files while the screen is mounted. Leaving it stops whatever is still being read. */
export function useImportSession(params: LibraryStackParamList['Import']): ImportSession {
    const { selectionId } = params;
    const account = useAccount();
    const navigation = useNavigation<LibraryNavigation>();
    const [batch] = useState(() => new ImportBatch(account, getImportSelection(selectionId)));
    const items = useStore(batch.store, (state) => state.items);
    const [folderId, setFolderId] = useState(params.folderId);
    const [isImporting, setIsImporting] = useState(false);
    const importControllerRef = useRef<AbortController | null>(null);

    useEffect(() => {
        const previewController = new AbortController();
        void batch.previewFiles(previewController.signal);
        return () => {
            previewController.abort();
            importControllerRef.current?.abort();
            removeImportSelection(selectionId);
        };
    }, [batch, selectionId]);

    async function importFiles(): Promise<void> {
        const duplicateChoice = await askAboutDuplicates(batch.items);
        if (duplicateChoice === null) {
            return;
        }
        const controller = new AbortController();
        importControllerRef.current = controller;
        setIsImporting(true);
        await batch.importFiles({ folderId, skipsDuplicates: duplicateChoice === 'skip', signal: controller.signal });
        setIsImporting(false);
    }

    return {
        batch,
        items,
        folderId,
        isImporting,
        setFolderId,
        importFiles,
        cancelImport: () => importControllerRef.current?.abort(),
        showDestination: () => showFolderPath(navigation, getFolderPath(readFolderTree(account.db), folderId)),
    };
}
