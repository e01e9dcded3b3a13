export interface TransferOptions {
    readonly url: string;
    readonly headers: Readonly<Record<string, string>>;
    readonly signal?: AbortSignal;
    readonly onProgress?: (transferredBytes: number, totalBytes: number) => void;
}

export interface UploadResponse {
    readonly status: number;
    readonly body: string;
}

/** A file outside the app's storage, chosen in the picker or sent by another app. */
export interface ExternalFile {
    readonly name: string;
    readonly sizeBytes: number;
    readBytes(): Promise<Uint8Array>;
    /** Copies the file to `path` in the FileStore without loading it into memory. */
    copyTo(path: string): Promise<void>;
}

/**
 * The app's private files. Every `path` is relative and uses `/`, because the absolute container path changes when
 * iOS updates the app. Writes create missing parent directories and replace an existing file.
 */
export interface FileStore {
    exists(path: string): boolean;
    /** The size of a file or, recursively, of a directory. 0 when `path` does not exist. */
    getSizeBytes(path: string): number;
    /** The names of a directory's direct children. Empty when `directoryPath` does not exist. */
    listNames(directoryPath: string): string[];
    readBytes(path: string): Promise<Uint8Array>;
    readText(path: string): string;
    write(path: string, content: string | Uint8Array): void;
    move(sourcePath: string, destinationPath: string): Promise<void>;
    copy(sourcePath: string, destinationPath: string): Promise<void>;
    /** Deletes a file or a directory tree. Does nothing when `path` does not exist. */
    delete(path: string): void;
    /** A URI that the platform's audio player can open. */
    getUri(path: string): string;
    /** Sends the file with PUT. Resolves for any HTTP status and rejects when no response arrives. */
    upload(path: string, options: TransferOptions): Promise<UploadResponse>;
    /** Resolves with the HTTP status and rejects when no response arrives. `path` is valid only after a 2xx. */
    download(path: string, options: TransferOptions): Promise<number>;
}

export interface FilePicker {
    /** Resolves with no files when the user cancels. */
    pickScoreFiles(): Promise<ExternalFile[]>;
    pickAudioFile(): Promise<ExternalFile | null>;
    /** Reports each file opened with the app from elsewhere, including the one that launched it. */
    subscribeToOpenedFiles(listener: (file: ExternalFile) => void): () => void;
}

export interface FileSharing {
    /** Opens the system share sheet for a FileStore file. Recipients see the last segment of `path` as its name. */
    shareFile(path: string, mimeType: string): Promise<void>;
}
