import type { ExternalFile } from '../../device/files';
import { UnreadableScoreError } from '../../notation/musicxml/UnreadableScoreError';
import { assertScoreFileSize } from '../../notation/musicxml/limits';
import type { ParsedScore } from '../../notation/musicxml/parseScore';
import { readScore } from '../../notation/musicxml/readScore';
import { buildTimeline } from '../../playback/timeline/timeline';
import type { ScoreRecord } from '../../storage/entities';
import { describeError } from '../account/describeError';

// The server's limits for the fields that describe a file.
const MAX_NAME_LENGTH = 500;
const MAX_LYRICS_LENGTH = 200_000;

export interface ScoreFileContent {
    readonly fileName: string;
    readonly bytes: Uint8Array;
    readonly model: ParsedScore;
}

export interface ReadOptions {
    readonly signal: AbortSignal;
    readonly onProgress?: (fraction: number) => void;
}

export async function readFileBytes(file: ExternalFile): Promise<Uint8Array> {
    assertScoreFileSize(file.sizeBytes);
    return file.readBytes();
}

export async function readScoreFile(file: ExternalFile, options: ReadOptions): Promise<ScoreFileContent> {
    const bytes = await readFileBytes(file);
    return { fileName: file.name, bytes, model: await readScore(bytes, { ...options, fileName: file.name }) };
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
    return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

type ContentFields = Pick<ScoreRecord, 'parts' | 'measureCount' | 'writtenTempoBpm' | 'durationMs' | 'lyricsText'>;

/** The fields of a score record that its file determines. */
export function extractContentFields({ header, lyricsText }: ParsedScore): ContentFields {
    return {
        parts: header.parts.map((part) => truncateText(part.name.replaceAll('\n', ' '), MAX_NAME_LENGTH)),
        measureCount: header.measures.length,
        writtenTempoBpm: Math.max(1, Math.round(header.writtenTempoBpm)),
        durationMs: Math.round(buildTimeline(header).durationMs),
        lyricsText: truncateText(lyricsText, MAX_LYRICS_LENGTH),
    };
}

export interface ImportFailure {
    readonly title: string;
    readonly explanation: string;
    /** False when the file itself is the cause. */
    readonly isRetryable: boolean;
}

export function describeImportFailure(error: unknown): ImportFailure {
    return error instanceof UnreadableScoreError
        ? { title: error.message, explanation: error.explanation, isRetryable: false }
        : { title: 'The file couldn’t be imported', explanation: describeError(error), isRetryable: true };
}
