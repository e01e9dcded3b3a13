import { useNavigation } from '@react-navigation/native';
import { showActionSheet, type SheetAction } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { LibraryItems } from '../../../services/library/libraryEdits';
import { canEditScore } from '../../../services/permissions';
import type { Folder } from '../../../storage/library/folderTree';
import type { ScoreSummary } from '../../../storage/library/scoreLists';
import { confirmAndDeleteItems, promptNewFolder, promptRenameFolder, promptRenameScore } from '../libraryDialogs';
import type { LibraryNavigation } from '../routes';
import type { LibrarySheets } from '../useLibrarySheets';
import { NO_ITEMS } from './useSelection';

interface LibraryMenus {
    showScoreMenu(score: ScoreSummary): void;
    /** `folder` is undefined at the root. */
    showLocationMenu(folder: Folder | undefined, hasItems: boolean): void;
}

export function useLibraryMenus(
    folderId: string | null,
    sheets: LibrarySheets,
    onSelect: (items: LibraryItems) => void,
): LibraryMenus {
    const account = useAccount();
    const navigation = useNavigation<LibraryNavigation>();
    const rootNavigation = useNavigation();

    function showScoreMenu(score: ScoreSummary): void {
        const items = { folderIds: [], scoreIds: [score.id] };
        const isOwner = canEditScore(score, account.userId);
        void showActionSheet({
            title: score.title,
            subtitle: score.composer,
            actions: [
                {
                    label: 'Details',
                    icon: 'information-circle-outline',
                    onPress: () => rootNavigation.navigate('ScoreDetails', { scoreId: score.id }),
                },
                isOwner && { label: 'Share', icon: 'people-outline', onPress: () => sheets.openShareSheet([score.id]) },
                isOwner && {
                    label: 'Rename',
                    icon: 'create-outline',
                    onPress: () => promptRenameScore(account, score),
                },
                isOwner && {
                    label: 'Move',
                    icon: 'folder-open-outline',
                    onPress: () => sheets.openMoveSheet(items, folderId),
                },
                { label: 'Select', icon: 'checkbox-outline', onPress: () => onSelect(items) },
                isOwner && {
                    label: 'Delete',
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () => confirmAndDeleteItems(account, items),
                },
            ],
        });
    }

    function listFolderActions(folder: Folder): SheetAction[] {
        const items = { folderIds: [folder.id], scoreIds: [] };
        return [
            { label: 'Rename folder', icon: 'create-outline', onPress: () => promptRenameFolder(account, folder) },
            {
                label: 'Move folder',
                icon: 'folder-open-outline',
                onPress: () => sheets.openMoveSheet(items, folder.parentId),
            },
            {
                label: 'Delete folder',
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => confirmAndDeleteItems(account, items),
            },
        ];
    }

    function showLocationMenu(folder: Folder | undefined, hasItems: boolean): void {
        const rootActions: SheetAction[] = [
            { label: 'Recently deleted', icon: 'trash-outline', onPress: () => navigation.push('RecentlyDeleted') },
        ];
        void showActionSheet({
            title: folder?.name ?? 'Library',
            actions: [
                { label: 'New folder', icon: 'add', onPress: () => promptNewFolder(account, folderId) },
                hasItems && { label: 'Select', icon: 'checkbox-outline', onPress: () => onSelect(NO_ITEMS) },
                ...(folder ? listFolderActions(folder) : rootActions),
            ],
        });
    }

    return { showScoreMenu, showLocationMenu };
}
