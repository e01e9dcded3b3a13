import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useBackgroundIndexing } from '../../hooks/library/useLibraryQueries';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { LibraryBrowser } from './browse/LibraryBrowser';
import { ImportScreen } from './import/ImportScreen';
import { useOpenedFileImport } from './import/useStartImport';
import type { LibraryStackParamList } from './routes';

const Stack = createNativeStackNavigator<LibraryStackParamList>();

export function LibraryNavigator(): ReactElement {
    useOpenedFileImport();
    useBackgroundIndexing();
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Library" component={LibraryScreen} />
            <Stack.Screen name="Folder" component={FolderScreen} />
            <Stack.Screen name="SharedWithMe" component={SharedWithMeScreen} />
            <Stack.Screen name="Import" component={ImportScreen} getId={({ params }) => params.selectionId} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        </Stack.Navigator>
    );
}

function LibraryScreen(): ReactElement {
    return <LibraryBrowser location={{ kind: 'folder', folderId: null }} />;
}

function FolderScreen({ route }: NativeStackScreenProps<LibraryStackParamList, 'Folder'>): ReactElement {
    return <LibraryBrowser location={{ kind: 'folder', folderId: route.params.folderId }} />;
}

function SharedWithMeScreen(): ReactElement {
    return <LibraryBrowser location={{ kind: 'shared' }} />;
}
