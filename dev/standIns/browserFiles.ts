import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPickerOptions } from 'expo-document-picker';
import { createStore, del, entries, set } from 'idb-keyval';
import type { ExternalFile, FilePicker, FileSharing, FileStore } from '../../src/device/files';
import { createMemoryFiles } from './memoryFiles';

const contentStore = createStore('rastrum-files', 'contents');

/** FileStore reads are synchronous, so all files stay in memory and each change is copied to IndexedDB. */
export async function createBrowserFiles(): Promise<FileStore> {
    const contents = new Map(await entries<string, string | Uint8Array>(contentStore));
    return createMemoryFiles({
        get: (path) => contents.get(path),
        keys: () => contents.keys(),
        set(path, content) {
            contents.set(path, content);
            void set(path, content, contentStore);
        },
        delete(path) {
            contents.delete(path);
            void del(path, contentStore);
        },
    });
}

export function createBrowserFilePicker(files: FileStore): FilePicker {
    function toExternalFile(file: File): ExternalFile {
        const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
        return {
            name: file.name,
            sizeBytes: file.size,
            readBytes,
            copyTo: async (path) => files.write(path, await readBytes()),
        };
    }

    async function pickFiles(options: DocumentPickerOptions): Promise<ExternalFile[]> {
        const { assets } = await getDocumentAsync({ ...options, base64: false });
        return (assets ?? []).flatMap(({ file }) => (file ? [toExternalFile(file)] : []));
    }

    return {
        pickScoreFiles: () => pickFiles({ multiple: true }),
        pickAudioFile: async () => (await pickFiles({ type: 'audio/*' }))[0] ?? null,
        // Dropping a file on the page stands in for "Open with Rastrum".
        subscribeToOpenedFiles(listener) {
            const controller = new AbortController();
            const options = { signal: controller.signal };
            window.addEventListener('dragover', (event) => event.preventDefault(), options);
            window.addEventListener(
                'drop',
                (event) => {
                    event.preventDefault();
                    Array.from(event.dataTransfer?.files ?? [], toExternalFile).forEach((file) => listener(file));
                },
                options,
            );
            return () => controller.abort();
        },
    };
}

/** A download stands in for the share sheet. */
export function createBrowserSharing(files: FileStore): FileSharing {
    return {
        async shareFile(path) {
            const link = document.createElement('a');
            link.href = files.getUri(path);
            link.download = path.slice(path.lastIndexOf('/') + 1);
            link.click();
        },
    };
}
