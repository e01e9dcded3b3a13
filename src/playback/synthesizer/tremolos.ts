import type { Chord, Tremolo, Voice } from '../../notation/model';
import { getWrittenDuration } from '../../notation/model/time';
import { listStrikes, MAX_STRIKE_COUNT, type NoteSpan, type Strike } from './strikes';

const QUARTER_NOTE_VALUE = 4;
/** From three beams on, a tremolo means "as fast as possible" unless the tempo allows counting it. */
const UNMEASURED_BEAM_COUNT = 3;
/** A measured tremolo is at most this many times as fast as an unmeasured one. */
const MAX_MEASURED_SPEED_RATIO = 2;

/** `writtenDuration` is outside any tuplet, so that a dotted quarter with one stroke is three notes in a triplet too. */
function countStrikes(chord: Chord, tremolo: Tremolo, writtenDuration: number, fastNoteCount: number): number {
    const beamCount = tremolo.strokeCount + Math.max(0, Math.log2(chord.value / QUARTER_NOTE_VALUE));
    const measuredCount = tremolo.type === 'unmeasured' ? Infinity : writtenDuration * 2 ** beamCount;
    const isUnmeasured = tremolo.type === 'unmeasured' || beamCount >= UNMEASURED_BEAM_COUNT;
    const maxCount = fastNoteCount * (isUnmeasured ? 1 : MAX_MEASURED_SPEED_RATIO);
    return Math.max(2, Math.round(Math.min(measuredCount, maxCount, MAX_STRIKE_COUNT)));
}

function listEvenStrikes(span: NoteSpan, count: number): Strike[] {
    return listStrikes(span, Array<number>(count).fill(0), span.duration / count);
}

/** Null for a chord without a tremolo. The two chords of a pair alternate over the length of both. */
export function listTremoloStrikes(voice: Voice, chordIndex: number, fastNoteDuration: number): Strike[] | null {
    const chord = voice.chords[chordIndex];
    const { tremolo } = chord;
    if (!tremolo || chord.grace) {
        return null;
    }
    if (tremolo.type === 'single' || tremolo.type === 'unmeasured') {
        const count = countStrikes(chord, tremolo, getWrittenDuration(chord), chord.duration / fastNoteDuration);
        return listEvenStrikes(chord, count);
    }
    const indexInPair = tremolo.type === 'start' ? 0 : 1;
    const first: Chord | undefined = voice.chords[chordIndex - indexInPair];
    const second: Chord | undefined = voice.chords[chordIndex - indexInPair + 1];
    if (first?.tremolo?.type !== 'start' || second?.tremolo?.type !== 'stop') {
        return null;
    }
    const duration = first.duration + second.duration;
    const count = countStrikes(first, first.tremolo, duration, duration / fastNoteDuration);
    const strikes = listEvenStrikes({ onset: first.onset, duration }, count - (count % 2));
    return strikes.filter((_, index) => index % 2 === indexInPair);
}
