import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { UnzipFileInfo } from 'fflate';
import { runToCompletion } from '../slicedTask';
import type { SlicedTask } from '../slicedTask';
import { UnreadableScoreError } from './UnreadableScoreError';
import { decodeText } from './decodeText';
import { MAX_EXPANDED_BYTES } from './limits';
import { createXmlParser, findChild, parseXml } from './xml';

const CONTAINER_PATH = 'META-INF/container.xml';
const MAX_CONTAINER_BYTES = 64 * 1024;
// Scores compress up to 40 times, so one step inflates at most about 300 KB.
const COMPRESSED_STEP_BYTES = 8 * 1024;
const SCORE_ENTRY_NAME = /\.(musicxml|xml)$/i;
const METADATA_ENTRY_NAME = /(^|\/)(META-INF|__MACOSX)\//;

function convertArchiveError(error: unknown): UnreadableScoreError {
    return error instanceof UnreadableScoreError ? error : new UnreadableScoreError('damagedArchive', { cause: error });
}

function readRootFilePath(containerBytes: Uint8Array): string | undefined {
    const [container] = parseXml(createXmlParser(), runToCompletion(decodeText([containerBytes])).join(''));
    return findChild(findChild(container, 'rootfiles'), 'rootfile')?.attributes['full-path'];
}

/** The container's first root file or, in a plain zip of a score, the first XML file. */
function findScoreEntry(archive: Uint8Array): UnzipFileInfo {
    const entries: UnzipFileInfo[] = [];
    let hasContainer = false;
    const files = unzipSync(archive, {
        filter: (entry) => {
            entries.push(entry);
            const isContainer =
                !hasContainer &&
                entry.name === CONTAINER_PATH &&
                Math.max(entry.size, entry.originalSize) <= MAX_CONTAINER_BYTES;
            hasContainer ||= isContainer;
            return isContainer;
        },
    });
    if (entries.some((entry) => entry.name.endsWith('.mscx'))) {
        throw new UnreadableScoreError('museScore');
    }
    const rootFilePath = hasContainer ? readRootFilePath(files[CONTAINER_PATH]) : undefined;
    const scoreEntry =
        entries.find((entry) => entry.name === rootFilePath) ??
        entries.find((entry) => SCORE_ENTRY_NAME.test(entry.name) && !METADATA_ENTRY_NAME.test(entry.name));
    if (!scoreEntry) {
        throw new UnreadableScoreError('noScoreInArchive');
    }
    if (scoreEntry.originalSize > MAX_EXPANDED_BYTES) {
        throw new UnreadableScoreError('archiveTooLarge');
    }
    return scoreEntry;
}

function* inflateEntry(archive: Uint8Array, entry: UnzipFileInfo): SlicedTask<Uint8Array[]> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let isComplete = false;
    const unzip = new Unzip((file) => {
        if (file.name === entry.name && !isComplete) {
            file.ondata = (error, chunk, isFinal) => {
                if (error) {
                    throw error;
                }
                byteCount += chunk.length;
                // The size limit was checked against the declared size, so the data may not exceed that.
                if (byteCount > entry.originalSize) {
                    throw new UnreadableScoreError('damagedArchive');
                }
                chunks.push(chunk);
                isComplete = isFinal;
            };
            file.start();
        }
    });
    unzip.register(UnzipInflate);
    for (let offset = 0; !isComplete && offset < archive.length; offset += COMPRESSED_STEP_BYTES) {
        const end = offset + COMPRESSED_STEP_BYTES;
        unzip.push(archive.subarray(offset, end), end >= archive.length);
        yield offset / archive.length;
    }
    if (byteCount !== entry.originalSize) {
        throw new UnreadableScoreError('damagedArchive');
    }
    return chunks;
}

/** Returns the bytes of the score in an .mxl archive, in consecutive chunks. */
export function* extractScore(archive: Uint8Array): SlicedTask<Uint8Array[]> {
    try {
        return yield* inflateEntry(archive, findScoreEntry(archive));
    } catch (error) {
        throw convertArchiveError(error);
    }
}
