import { useState, type ReactElement } from 'react';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { ShareScoreSheet } from '../../components/ensemble/ShareScoreSheet';
import { showToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { moveItems, type LibraryItems } from '../../services/library/libraryEdits';
import { FolderPickerSheet } from './FolderPickerSheet';
import { describeItems } from './libraryDialogs';

interface MoveRequest {
    readonly items: LibraryItems;
    readonly description: string;
    readonly currentFolderId: string | null;
}

export interface LibrarySheets {
    openMoveSheet(items: LibraryItems, currentFolderId: string | null): void;
    openShareSheet(scoreIds: readonly string[]): void;
    /** Render this once in the screen. */
    readonly element: ReactElement;
}

export function useLibrarySheets(onMoved?: () => void): LibrarySheets {
    const account = useAccount();
    const [moveRequest, setMoveRequest] = useState<MoveRequest | null>(null);
    const [sharedScoreIds, setSharedScoreIds] = useState<readonly string[] | null>(null);

    async function confirmMove(
        { items, description }: MoveRequest,
        folderId: string | null,
        folderName: string,
    ): Promise<void> {
        if (await runReportingErrors(() => moveItems(account, items, folderId))) {
            setMoveRequest(null);
            showToast(`Moved ${description} to ${folderName}`);
            onMoved?.();
        }
    }

    return {
        openMoveSheet: (items, currentFolderId) =>
            setMoveRequest({ items, currentFolderId, description: describeItems(account, items) }),
        openShareSheet: setSharedScoreIds,
        element: (
            <>
                {moveRequest && (
                    <FolderPickerSheet
                        title="Move to a folder"
                        subtitle={moveRequest.description}
                        confirmLabel="Move here"
                        initialFolderId={moveRequest.currentFolderId}
                        excludedFolderIds={moveRequest.items.folderIds}
                        onConfirm={(folderId, folderName) => confirmMove(moveRequest, folderId, folderName)}
                        onClose={() => setMoveRequest(null)}
                    />
                )}
                {sharedScoreIds && (
                    <ShareScoreSheet scoreIds={sharedScoreIds} onClose={() => setSharedScoreIds(null)} />
                )}
            </>
        ),
    };
}
