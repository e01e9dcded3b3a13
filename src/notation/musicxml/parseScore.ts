import { runToCompletion } from '../slicedTask';
import { importScore } from './importScore';
import type { ParsedScore } from './importScore';

export type { ParsedScore };

/** Reads a .musicxml, .xml or .mxl file without yielding. Screens use `readScore`. Throws UnreadableScoreError. */
export function parseScore(bytes: Uint8Array, fileName?: string): ParsedScore {
    return runToCompletion(importScore(bytes, { fileName }));
}
