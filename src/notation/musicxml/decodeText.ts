import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import type { SlicedTask } from '../slicedTask';
import { UnreadableScoreError } from './UnreadableScoreError';

const STEP_BYTES = 256 * 1024;

function createDecoder(leadingBytes: Uint8Array): InstanceType<typeof TextDecoder> {
    return new TextDecoder(getEncoding(leadingBytes, { defaultEncoding: 'utf-8' }));
}

/** Decodes consecutive `chunks` in the encoding that their byte order mark or XML declaration names, into pieces. */
export function* decodeText(chunks: readonly Uint8Array[]): SlicedTask<string[]> {
    const pieces: string[] = [];
    try {
        const decoder = createDecoder(chunks.find((chunk) => chunk.length > 0) ?? new Uint8Array());
        for (const [chunkIndex, chunk] of chunks.entries()) {
            for (let offset = 0; offset < chunk.length; offset += STEP_BYTES) {
                pieces.push(decoder.decode(chunk.subarray(offset, offset + STEP_BYTES), { stream: true }));
                yield (chunkIndex + offset / chunk.length) / chunks.length;
            }
        }
        pieces.push(decoder.decode());
    } catch (error) {
        throw new UnreadableScoreError('unsupportedEncoding', { cause: error });
    }
    return pieces;
}
