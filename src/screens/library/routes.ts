import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type LibraryStackParamList = {
    readonly Library: undefined;
    readonly Folder: { readonly folderId: string };
    readonly SharedWithMe: undefined;
    /** `selectionId` names the picked files in the import store. `folderId` is the proposed destination. */
    readonly Import: { readonly selectionId: string; readonly folderId: string | null };
    readonly RecentlyDeleted: undefined;
};

export type LibraryNavigation = NativeStackNavigationProp<LibraryStackParamList>;
