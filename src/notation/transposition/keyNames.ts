import { STEPS_PER_OCTAVE } from '../model';
import type { KeySignature } from '../model';

const LINE_OF_FIFTHS = 'FCGDAEB';
/** Where each mode's tonic lies on `LINE_OF_FIFTHS` when the signature is empty. */
const TONIC_INDICES = new Map([
    ['lydian', 0],
    ['major', 1],
    ['ionian', 1],
    ['mixolydian', 2],
    ['dorian', 3],
    ['minor', 4],
    ['aeolian', 4],
    ['phrygian', 5],
    ['locrian', 6],
]);

/** `E♭ major`. A signature without a known mode is named as major. */
export function formatKeyName(key: KeySignature): string {
    if (key.alterations) {
        return 'Custom key';
    }
    const mode = key.mode !== undefined && TONIC_INDICES.has(key.mode) ? key.mode : 'major';
    const index = key.fifths + (TONIC_INDICES.get(mode) ?? 0);
    const alter = Math.floor(index / STEPS_PER_OCTAVE);
    const sign = (alter > 0 ? '\u266f' : '\u266d').repeat(Math.abs(alter));
    return `${LINE_OF_FIFTHS[index - alter * STEPS_PER_OCTAVE]}${sign} ${mode}`;
}
