import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { addImportSelection } from '../../../store/importSelections';
import type { LibraryNavigation } from '../routes';

/** Returns a function that opens the file picker and then the Import screen, with `folderId` as the destination. */
export function useStartImport(folderId: string | null, mode: 'push' | 'replace' = 'push'): () => void {
    const { filePicker } = useDeviceServices();
    const navigation = useNavigation<LibraryNavigation>();
    return () =>
        runReportingErrors(async () => {
            const files = await filePicker.pickScoreFiles();
            if (files.length > 0) {
                navigation[mode]('Import', { selectionId: addImportSelection(files), folderId });
            }
        });
}

/** Shows the Import screen for each file that another app opens with Rastrum. */
export function useOpenedFileImport(): void {
    const { filePicker } = useDeviceServices();
    const navigation = useNavigation();
    useEffect(
        () =>
            filePicker.subscribeToOpenedFiles((file) => {
                const params = { selectionId: addImportSelection([file]), folderId: null };
                navigation.navigate(
                    'Tabs',
                    { screen: 'LibraryTab', params: { screen: 'Import', params, initial: false } },
                    { pop: true },
                );
            }),
        [filePicker, navigation],
    );
}
