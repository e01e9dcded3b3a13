import type { FileStore } from '../../src/device/files';

type FileContent = string | Uint8Array;

/** The subset of Map that holds the files, so that the preview can persist each change. */
export interface FileTable {
    get(path: string): FileContent | undefined;
    set(path: string, content: FileContent): unknown;
    delete(path: string): unknown;
    keys(): Iterable<string>;
}

function toBytes(content: FileContent): Uint8Array<ArrayBuffer> {
    return typeof content === 'string' ? new TextEncoder().encode(content) : (content as Uint8Array<ArrayBuffer>);
}

/** A FileStore over a table of paths, with transfers through `fetch`. It runs in the browser and under Node. */
export function createMemoryFiles(table: FileTable = new Map<string, FileContent>()): FileStore {
    function getContent(path: string): FileContent {
        const content = table.get(path);
        if (content === undefined) {
            throw new Error(`File does not exist: path=${path}`);
        }
        return content;
    }

    function listDescendants(directoryPath: string): string[] {
        return [...table.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    }

    function listTree(path: string): string[] {
        return table.get(path) === undefined ? listDescendants(path) : [path];
    }

    return {
        exists: (path) => listTree(path).length > 0,
        getSizeBytes: (path) => listTree(path).reduce((total, filePath) => total + getContent(filePath).length, 0),
        listNames: (directoryPath) => [
            ...new Set(
                listDescendants(directoryPath).map((path) => path.slice(directoryPath.length + 1).split('/')[0]),
            ),
        ],
        readBytes: async (path) => toBytes(getContent(path)),
        readText(path) {
            const content = getContent(path);
            return typeof content === 'string' ? content : new TextDecoder().decode(content);
        },
        write: (path, content) => void table.set(path, content),
        async move(sourcePath, destinationPath) {
            table.set(destinationPath, getContent(sourcePath));
            table.delete(sourcePath);
        },
        copy: async (sourcePath, destinationPath) => void table.set(destinationPath, getContent(sourcePath)),
        delete: (path) => listTree(path).forEach((filePath) => table.delete(filePath)),
        getUri: (path) => URL.createObjectURL(new Blob([toBytes(getContent(path))])),
        async upload(path, { url, headers, signal, onProgress }) {
            const body = toBytes(getContent(path));
            const response = await fetch(url, { method: 'PUT', headers, signal, body });
            onProgress?.(body.length, body.length);
            return { status: response.status, body: await response.text() };
        },
        async download(path, { url, headers, signal, onProgress }) {
            const response = await fetch(url, { headers, signal });
            const body = new Uint8Array(await response.arrayBuffer());
            if (response.ok) {
                table.set(path, body);
                onProgress?.(body.length, body.length);
            }
            return response.status;
        },
    };
}
