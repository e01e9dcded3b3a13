import { UnreadableScoreError } from './UnreadableScoreError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_SCORE_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_EXPANDED_BYTES = 100 * BYTES_PER_MEGABYTE;
/** MusicXML itself nests about 10 elements deep. */
export const MAX_ELEMENT_DEPTH = 32;
export const MAX_PART_COUNT = 200;
export const MAX_MEASURE_COUNT = 20_000;
/** Parts times measures. Short parts are padded, so a small file could otherwise describe a huge score. */
export const MAX_PART_MEASURE_COUNT = 250_000;
/** One part's measure, in characters of XML: about 3,000 notes. */
export const MAX_MEASURE_LENGTH = BYTES_PER_MEGABYTE;
export const MAX_STAVES_PER_PART = 16;
export const MAX_VOICES_PER_MEASURE = 64;
/** Applies to a chord's marks and to its lyric lines separately. */
export const MAX_ITEMS_PER_CHORD = 64;

export function assertWithinLimit(count: number, limit: number): void {
    if (count > limit) {
        throw new UnreadableScoreError('tooComplex');
    }
}

export function assertScoreFileSize(sizeBytes: number): void {
    if (sizeBytes > MAX_SCORE_FILE_BYTES) {
        throw new UnreadableScoreError('tooLarge');
    }
}
