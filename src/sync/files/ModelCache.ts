import { and, eq } from 'drizzle-orm';
import { openScoreCache, writeScoreCache } from '../../notation/cache/scoreCache';
import { yieldToEventLoop } from '../../notation/eventLoop';
import type { Score } from '../../notation/model';
import { readScore } from '../../notation/musicxml/readScore';
import { definePreparedQuery } from '../../storage/database';
import { findRecord } from '../../storage/records';
import { localFiles } from '../../storage/schema';
import { updateScoreState } from '../../storage/scoreStates';
import { ignoreDiskFullError } from '../../storage/storageErrors';
import type { SyncContext } from '../SyncContext';
import { getBlobDirectoryPath, getLocalFilePath, getModelDirectoryPath } from './filePaths';
import { findLocalFile, updateLocalFile, type FileIdentity } from './localFiles';

const getUnpreparedFileQuery = definePreparedQuery((db) =>
    db
        .select()
        .from(localFiles)
        .where(and(eq(localFiles.state, 'ready'), eq(localFiles.kind, 'xml'), eq(localFiles.isPrepared, false)))
        .limit(1)
        .prepare(),
);

/** The opening only decorates a library card, so a score that cannot be engraved is still stored. */
export function tryComputeOpening(context: SyncContext, model: Score): unknown {
    try {
        return context.computeOpening?.(model) ?? null;
    } catch (error) {
        console.warn('compute opening', error);
        return null;
    }
}

/** Parses each downloaded score file once, so that opening a score needs no XML work. */
export class ModelCache {
    private readonly builds = new Map<string, Promise<Score>>();
    private readonly controller = new AbortController();
    private preparation: Promise<void> | null = null;

    constructor(private readonly context: SyncContext) {}

    /** Null when there is no cache, or when an earlier version of the app wrote it. */
    findModel(file: FileIdentity): Score | null {
        return openScoreCache(this.context.files, getModelDirectoryPath(this.context, file.blobKey));
    }

    /** The score file must be on the device. */
    buildModel(file: FileIdentity): Promise<Score> {
        const build =
            this.builds.get(file.blobKey) ?? this.parseFile(file).finally(() => this.builds.delete(file.blobKey));
        this.builds.set(file.blobKey, build);
        return build;
    }

    /** Builds the model and the opening of each downloaded file in the background, one file at a time. */
    prepareDownloadedFiles(): void {
        this.preparation ??= this.prepareFiles()
            .catch((error: unknown) => console.warn('prepare downloaded files', error))
            .finally(() => (this.preparation = null));
    }

    async waitUntilIdle(): Promise<void> {
        await this.preparation;
        await Promise.allSettled(this.builds.values());
    }

    async stop(): Promise<void> {
        this.controller.abort();
        await this.waitUntilIdle();
    }

    private async parseFile(file: FileIdentity): Promise<Score> {
        const { files } = this.context;
        const { signal } = this.controller;
        const bytes = await files.readBytes(getLocalFilePath(this.context, file));
        const parsedScore = await readScore(bytes, { fileName: file.fileName, signal });
        const modelDirectoryPath = getModelDirectoryPath(this.context, file.blobKey);
        await writeScoreCache(files, modelDirectoryPath, parsedScore, { signal }).catch(ignoreDiskFullError);
        if (!findLocalFile(this.context.db, file.blobKey)) {
            // Access was revoked during the build.
            files.delete(getBlobDirectoryPath(this.context, 'xml', file.blobKey));
        }
        // The cached model loads measures on demand, so the parsed one can be collected.
        return this.findModel(file) ?? parsedScore;
    }

    private findUnpreparedFile(): FileIdentity | undefined {
        return getUnpreparedFileQuery(this.context.db).get();
    }

    private async prepareFiles(): Promise<void> {
        const { context } = this;
        for (let file = this.findUnpreparedFile(); file; file = this.findUnpreparedFile()) {
            // A file that fails here is parsed again when the user opens it, and the viewer shows the reason.
            const model = this.findModel(file) ?? (await this.buildModel(file).catch(() => null));
            await yieldToEventLoop();
            if (this.controller.signal.aborted) {
                return;
            }
            if (model && findRecord(context.db, 'score', file.scoreId)?.xmlBlobKey === file.blobKey) {
                updateScoreState(context, file.scoreId, { opening: tryComputeOpening(context, model) });
            }
            updateLocalFile(context, file.blobKey, { isPrepared: true });
        }
    }
}
