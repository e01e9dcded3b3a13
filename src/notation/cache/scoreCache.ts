import type { PartMeasure, Score, ScoreHeader } from '../model';
import { assertMeasureExists } from '../model/score';
import { runInSlices } from '../slicedTask';
import type { SlicedTask, SliceOptions } from '../slicedTask';

/** The part of a file system that the cache needs. `write` creates missing directories. */
export interface TextStore {
    exists(path: string): boolean;
    readText(path: string): string;
    write(path: string, text: string): void;
}

/**
 * One part's consecutive measures: a line of JSON each, parsed when first read. Most measures have the same clefs and
 * signatures, so the file's first line lists the distinct values of `staves`, and each measure has an index instead.
 */
interface Chunk {
    readonly distinctStaves: readonly PartMeasure['staves'][];
    readonly lines: readonly string[];
    readonly measures: PartMeasure[];
}

/** Increase it whenever the model or the importer's output changes, so that older caches read as missing. */
const MODEL_VERSION = 3;
const MEASURES_PER_CHUNK = 32;
// Bounds memory while a long score is scrolled: the chunks around the screen stay loaded, the others are dropped.
const LOADED_CHUNKS_PER_PART = 4;

function getHeaderPath(directory: string): string {
    return `${directory}/v${MODEL_VERSION}/header.json`;
}

function getChunkPath(directory: string, partIndex: number, chunkIndex: number): string {
    return `${directory}/v${MODEL_VERSION}/${partIndex}-${chunkIndex}.jsonl`;
}

function serializeChunk(measures: readonly PartMeasure[]): string {
    // The importer gives consecutive measures the same array until a clef or signature changes.
    const distinctStaves = [...new Set(measures.map(({ staves }) => staves))];
    const lines = measures.map((measure) =>
        JSON.stringify({ ...measure, staves: distinctStaves.indexOf(measure.staves) }),
    );
    return [JSON.stringify(distinctStaves), ...lines].join('\n');
}

function parseChunk(text: string): Chunk {
    const [firstLine, ...lines] = text.split('\n');
    return { distinctStaves: JSON.parse(firstLine), lines, measures: [] };
}

function parseMeasure({ distinctStaves, lines }: Chunk, lineIndex: number): PartMeasure {
    const measure = JSON.parse(lines[lineIndex]);
    measure.staves = distinctStaves[measure.staves];
    return measure;
}

function* writeChunks(store: TextStore, directory: string, score: Score): SlicedTask<void> {
    const { header } = score;
    const chunkCount = Math.ceil(header.measures.length / MEASURES_PER_CHUNK);
    for (let partIndex = 0; partIndex < header.parts.length; partIndex++) {
        for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
            const lastPosition = Math.min((chunkIndex + 1) * MEASURES_PER_CHUNK, header.measures.length);
            const measures: PartMeasure[] = [];
            for (let position = chunkIndex * MEASURES_PER_CHUNK + 1; position <= lastPosition; position++) {
                measures.push(score.getPartMeasure(partIndex, position));
            }
            store.write(getChunkPath(directory, partIndex, chunkIndex), serializeChunk(measures));
            yield (partIndex + chunkIndex / chunkCount) / header.parts.length;
        }
    }
    store.write(getHeaderPath(directory), JSON.stringify(header));
}

/** Writes the header last, so that an interrupted write reads as a missing cache. */
export function writeScoreCache(
    store: TextStore,
    directory: string,
    score: Score,
    options?: SliceOptions,
): Promise<void> {
    return runInSlices(writeChunks(store, directory, score), options);
}

function readHeader(store: TextStore, directory: string): ScoreHeader | null {
    const path = getHeaderPath(directory);
    if (!store.exists(path)) {
        return null;
    }
    const text = store.readText(path);
    try {
        return JSON.parse(text);
    } catch {
        // The app was stopped while it wrote the header.
        return null;
    }
}

/** Reads only the header. Null when there is no complete cache of the current model version in `directory`. */
export function openScoreCache(store: TextStore, directory: string): Score | null {
    const header = readHeader(store, directory);
    if (!header) {
        return null;
    }
    const chunksByPart = header.parts.map(() => new Map<number, Chunk>());

    function loadChunk(partIndex: number, chunkIndex: number): Chunk {
        const chunks = chunksByPart[partIndex];
        if (chunks.size >= LOADED_CHUNKS_PER_PART) {
            const [farthestIndex] = [...chunks.keys()].sort(
                (first, second) => Math.abs(second - chunkIndex) - Math.abs(first - chunkIndex),
            );
            chunks.delete(farthestIndex);
        }
        const chunk = parseChunk(store.readText(getChunkPath(directory, partIndex, chunkIndex)));
        chunks.set(chunkIndex, chunk);
        return chunk;
    }

    return {
        header,
        getPartMeasure(partIndex, position) {
            assertMeasureExists(header, partIndex, position);
            const chunkIndex = Math.floor((position - 1) / MEASURES_PER_CHUNK);
            const lineIndex = (position - 1) % MEASURES_PER_CHUNK;
            const chunk = chunksByPart[partIndex].get(chunkIndex) ?? loadChunk(partIndex, chunkIndex);
            chunk.measures[lineIndex] ??= parseMeasure(chunk, lineIndex);
            return chunk.measures[lineIndex];
        },
    };
}
