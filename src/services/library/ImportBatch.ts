import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExternalFile } from '../../device/files';
import type { Drawing } from '../../notation/engraving/displayList';
import type { Score } from '../../notation/model';
import { readScore } from '../../notation/musicxml/readScore';
import { findTitleByHash } from '../../storage/library/scoreLists';
import { tryComputeOpening } from '../../sync/files/ModelCache';
import type { Account } from '../account/Account';
import { addScore } from '../account/scoreImport';
import { MAX_TITLE_LENGTH, type ScoreMetadata } from './librarySchemas';
import {
    describeImportFailure,
    extractContentFields,
    readFileBytes,
    readScoreFile,
    truncateText,
    type ImportFailure,
    type ScoreFileContent,
} from './scoreFiles';

/** The share of a file's progress that parsing takes. Writing the model takes the rest. */
const READING_SHARE = 0.85;

export interface ImportPreview {
    readonly metadata: ScoreMetadata;
    readonly opening: Drawing | null;
    readonly partNames: readonly string[];
    /** The title of a score with the same content, in the library or earlier in the batch. */
    readonly duplicateTitle: string | null;
}

export interface ImportItem {
    readonly fileName: string;
    /** A `ready` item with a `failure` could not be saved and may be tried again. A `refused` one may not. */
    readonly status: 'waiting' | 'reading' | 'ready' | 'importing' | 'imported' | 'skipped' | 'refused';
    /** From 0 to 1, while reading or importing. */
    readonly progress: number;
    readonly preview: ImportPreview | null;
    readonly failure: ImportFailure | null;
    readonly scoreId: string | null;
}

export interface ImportOptions {
    readonly folderId: string | null;
    readonly skipsDuplicates: boolean;
    readonly signal: AbortSignal;
}

/** Previews picked files and then imports them, one at a time. Nothing is saved before `importFiles`. */
export class ImportBatch {
    readonly store: StoreApi<{ readonly items: readonly ImportItem[] }>;
    private readonly titlesByHash = new Map<string, string>();
    /** A single file is read whole while the user reviews it. In a larger batch that would hold every model in memory. */
    private onlyFileContent: ScoreFileContent | null = null;
    private previewTask: Promise<void> = Promise.resolve();

    constructor(
        private readonly account: Account,
        private readonly files: readonly ExternalFile[],
    ) {
        this.store = createStore<{ readonly items: readonly ImportItem[] }>(() => ({
            items: files.map((file) => ({
                fileName: file.name,
                status: 'waiting',
                progress: 0,
                preview: null,
                failure: null,
                scoreId: null,
            })),
        }));
    }

    get items(): readonly ImportItem[] {
        return this.store.getState().items;
    }

    previewFiles(signal: AbortSignal): Promise<void> {
        this.previewTask = this.processFiles(signal, (index) => this.previewFile(index, signal));
        return this.previewTask;
    }

    setMetadata(index: number, metadata: ScoreMetadata): void {
        const { preview } = this.items[index];
        this.updateItem(index, { preview: preview && { ...preview, metadata } });
    }

    /** Imports each `ready` item. After `signal` aborts, the items that were not saved are `ready` again. */
    async importFiles(options: ImportOptions): Promise<void> {
        await this.previewTask;
        await this.processFiles(options.signal, (index) => this.importFile(index, options));
    }

    private async processFiles(signal: AbortSignal, processFile: (index: number) => Promise<void>): Promise<void> {
        for (let index = 0; index < this.files.length && !signal.aborted; index += 1) {
            try {
                await processFile(index);
            } catch (error) {
                const failure = signal.aborted ? null : describeImportFailure(error);
                const canRetry = this.items[index].preview !== null && failure?.isRetryable !== false;
                this.updateItem(index, { status: canRetry ? 'ready' : 'refused', failure });
            }
        }
    }

    private async previewFile(index: number, signal: AbortSignal): Promise<void> {
        const file = this.files[index];
        this.updateItem(index, { status: 'reading' });
        const bytes = await readFileBytes(file);
        const xmlHash = await this.account.computeSha256(bytes);
        const showPreview = (opening: Score): void =>
            this.updateItem(index, { preview: this.createPreview(opening, xmlHash) });

        if (this.files.length === 1) {
            const onProgress = this.trackProgress(index, 0, READING_SHARE);
            const model = await readScore(bytes, { fileName: file.name, signal, onProgress, onPreview: showPreview });
            this.onlyFileContent = { fileName: file.name, bytes, model };
        } else {
            showPreview(await readOpening(bytes, file.name));
        }
        this.updateItem(index, { status: 'ready' });
    }

    private createPreview(opening: Score, xmlHash: string): ImportPreview {
        const { title, composer, parts } = opening.header;
        const duplicateTitle =
            findTitleByHash(this.account.db, this.account.userId, xmlHash) ?? this.titlesByHash.get(xmlHash) ?? null;
        this.titlesByHash.set(xmlHash, title);
        return {
            metadata: {
                title: truncateText(title, MAX_TITLE_LENGTH) || 'Untitled',
                composer: truncateText(composer, MAX_TITLE_LENGTH),
                tags: [],
            },
            opening: tryComputeOpening(this.account, opening) as Drawing | null,
            partNames: parts.map((part) => part.name),
            duplicateTitle,
        };
    }

    private async importFile(index: number, { folderId, skipsDuplicates, signal }: ImportOptions): Promise<void> {
        const { status, preview } = this.items[index];
        if (status !== 'ready' || preview === null) {
            return;
        }
        if (skipsDuplicates && preview.duplicateTitle !== null) {
            this.updateItem(index, { status: 'skipped' });
            return;
        }
        this.updateItem(index, { status: 'importing', failure: null });
        const content =
            this.onlyFileContent ??
            (await readScoreFile(this.files[index], {
                signal,
                onProgress: this.trackProgress(index, 0, READING_SHARE),
            }));
        const score = await addScore(this.account, {
            ...content,
            fields: { ...extractContentFields(content.model), ...preview.metadata, folderId },
            signal,
            onProgress: this.trackProgress(index, READING_SHARE, 1),
        });
        this.updateItem(index, { status: 'imported', scoreId: score.id });
    }

    /** Returns a listener that maps one step's fraction onto the range `start` to `end` of the item's progress. */
    private trackProgress(index: number, start: number, end: number): (fraction: number) => void {
        return (fraction) => this.updateItem(index, { progress: start + fraction * (end - start) });
    }

    private updateItem(index: number, patch: Partial<ImportItem>): void {
        this.store.setState({
            items: this.items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...patch } : item)),
        });
    }
}

/** Reads only the header and the first measures. */
function readOpening(bytes: Uint8Array, fileName: string): Promise<Score> {
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
        const onPreview = (opening: Score): void => {
            resolve(opening);
            controller.abort();
        };
        readScore(bytes, { fileName, signal: controller.signal, onPreview }).then(resolve, reject);
    });
}
