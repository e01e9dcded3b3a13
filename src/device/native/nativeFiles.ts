import { Directory, File, Paths } from 'expo-file-system';
import type { ExternalFile, FileStore } from '../files';

// expo-file-system reports a refused download only as "response has status 404" (Android adds a colon).
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;
const HTTP_OK = 200;

function getFile(path: string): File {
    return new File(Paths.document, path);
}

function getEntry(path: string): File | Directory {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory : getFile(path);
}

function prepareDestination(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

export function createExternalFile(uri: string, name?: string): ExternalFile {
    const file = new File(uri);
    return {
        name: name ?? file.name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        copyTo: (path) => file.copy(prepareDestination(path), { overwrite: true }),
    };
}

export const nativeFiles: FileStore = {
    exists: (path) => getEntry(path).exists,
    getSizeBytes(path) {
        const entry = getEntry(path);
        return entry.exists ? (entry.size ?? 0) : 0;
    },
    listNames(directoryPath) {
        const directory = new Directory(Paths.document, directoryPath);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readBytes: (path) => getFile(path).bytes(),
    readText: (path) => getFile(path).textSync(),
    write: (path, content) => prepareDestination(path).write(content),
    move: (sourcePath, destinationPath) =>
        getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    copy: (sourcePath, destinationPath) =>
        getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
    delete(path) {
        const entry = getEntry(path);
        if (entry.exists) {
            entry.delete();
        }
    },
    getUri: (path) => getFile(path).uri,
    upload: (path, { url, headers, signal, onProgress }) =>
        getFile(path).upload(url, {
            httpMethod: 'PUT',
            // A background session would wait for a connection instead of failing, which hides the offline state.
            sessionType: 'foreground',
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent, totalBytes),
        }),
    async download(path, { url, headers, signal, onProgress }) {
        try {
            await File.downloadFileAsync(url, prepareDestination(path), {
                idempotent: true,
                headers,
                signal,
                onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten, totalBytes),
            });
            return HTTP_OK;
        } catch (error) {
            const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(String(error));
            if (!statusMatch) {
                throw error;
            }
            return Number(statusMatch[1]);
        }
    },
};
