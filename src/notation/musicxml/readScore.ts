import { runInSlices } from '../slicedTask';
import type { SliceOptions } from '../slicedTask';
import { importScore } from './importScore';
import type { ImportOptions, ParsedScore } from './importScore';

export type ReadScoreOptions = ImportOptions & SliceOptions;

/** Reads a .musicxml, .xml or .mxl file in slices. Rejects with UnreadableScoreError, or `AbortError` on cancel. */
export function readScore(bytes: Uint8Array, options: ReadScoreOptions = {}): Promise<ParsedScore> {
    return runInSlices(importScore(bytes, options), options);
}
