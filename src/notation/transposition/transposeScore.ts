import { SEMITONES_PER_OCTAVE } from '../model';
import type { Part, PartMeasure, Score } from '../model';
import { adaptInterval, addIntervals, chooseInterval, INSTRUMENT_INTERVALS } from './keyIntervals';
import type { InstrumentKey } from './keyIntervals';
import { transposeKey, transposeMeasure } from './transposeMeasure';

export type { InstrumentKey };

export interface TranspositionOptions {
    /** Moves the music. */
    readonly semitones: number;
    /** Rewrites concert-pitch parts for an instrument in this key, without changing how they sound. */
    readonly instrumentKey?: InstrumentKey;
}

function isConcertPitch(part: Part): boolean {
    return !part.isPercussion && part.transpositionSemitones % SEMITONES_PER_OCTAVE === 0;
}

/**
 * A view of `score` that transposes each measure when it is first read. `header.key` is the key that the reader of a
 * concert-pitch part sees.
 */
export function transposeScore(score: Score, { semitones, instrumentKey = 'C' }: TranspositionOptions): Score {
    if (semitones === 0 && instrumentKey === 'C') {
        return score;
    }
    const { header } = score;
    const interval = chooseInterval(header.key.fifths, semitones);
    const instrumentInterval = INSTRUMENT_INTERVALS[instrumentKey];
    const readingIntervals = header.parts.map((part) =>
        isConcertPitch(part) ? instrumentInterval : INSTRUMENT_INTERVALS.C,
    );
    const keyInterval = header.parts.some(isConcertPitch) ? addIntervals(interval, instrumentInterval) : interval;
    // Weak keys let a transposed measure be collected when the cache drops its source.
    const transposedMeasures = new WeakMap<PartMeasure, PartMeasure>();
    return {
        header: {
            ...header,
            key: transposeKey(header.key, adaptInterval(keyInterval, header.key.fifths)),
            parts: header.parts.map((part, partIndex) => ({
                ...part,
                transpositionSemitones: part.transpositionSemitones - readingIntervals[partIndex].semitones,
            })),
        },
        getPartMeasure(partIndex, position) {
            const source = score.getPartMeasure(partIndex, position);
            if (header.parts[partIndex].isPercussion) {
                return source;
            }
            const measure =
                transposedMeasures.get(source) ??
                transposeMeasure(source, { interval, readingInterval: readingIntervals[partIndex] });
            transposedMeasures.set(source, measure);
            return measure;
        },
    };
}
