import type { Folder } from '../../storage/library/folderTree';
import type { LibraryNavigation } from './routes';

/** Makes the stack the root followed by each folder of `path`. Screens that are already there keep their state. */
export function showFolderPath(navigation: LibraryNavigation, path: readonly Folder[]): void {
    const { routes } = navigation.getState();
    const findOpenKey = (folderId: string): string | undefined =>
        routes.find((route) => route.name === 'Folder' && route.params?.folderId === folderId)?.key;
    navigation.reset({
        index: path.length,
        routes: [
            { key: routes[0].key, name: 'Library' },
            ...path.map(({ id }) => ({ key: findOpenKey(id), name: 'Folder' as const, params: { folderId: id } })),
        ],
    });
}
