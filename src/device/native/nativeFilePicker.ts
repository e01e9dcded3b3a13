import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPickerOptions } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import type { ExternalFile, FilePicker } from '../files';
import { createExternalFile } from './nativeFiles';

const FILE_URL_PATTERN = /^(file|content):/;

async function pickFiles(options: DocumentPickerOptions): Promise<ExternalFile[]> {
    const { assets } = await getDocumentAsync(options);
    return (assets ?? []).map((asset) => createExternalFile(asset.uri, asset.name));
}

/** iOS copies each file that is opened with the app into Documents/Inbox and never removes it. */
function clearIosInbox(): void {
    const inbox = new Directory(Paths.document, 'Inbox');
    if (inbox.exists) {
        inbox.list().forEach((entry) => entry.delete());
    }
}

export function createNativeFilePicker(): FilePicker {
    // getInitialURL repeats its answer for the life of the process, and the file must be offered only once.
    let hasReadInitialUrl = false;

    return {
        // iOS drops MIME types that it cannot map, MusicXML's among them, so the importer decides by content.
        pickScoreFiles: () => pickFiles({ type: '*/*', multiple: true }),
        pickAudioFile: async () => (await pickFiles({ type: 'audio/*' }))[0] ?? null,
        subscribeToOpenedFiles(listener) {
            function handleUrl(url: string | null): void {
                if (url && FILE_URL_PATTERN.test(url)) {
                    listener(createExternalFile(url));
                }
            }

            if (!hasReadInitialUrl) {
                hasReadInitialUrl = true;
                void Linking.getInitialURL().then((url) => (url ? handleUrl(url) : clearIosInbox()));
            }
            const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
            return () => subscription.remove();
        },
    };
}
