import { getMidiNoteNumber, type Chord, type Note, type PartMeasure } from '../../notation/model';

/** The delay between the notes of a rolled chord, as a fraction of a fast note. */
const STEP_RATIO = 0.5;
/** A roll takes at most this fraction of its shortest chord. */
const MAX_DURATION_RATIO = 0.5;

function isRolled({ arpeggio }: Chord): boolean {
    return arpeggio !== undefined && arpeggio.type !== 'bracket';
}

/** Quarter notes from the beat to `note`. Chords that share one line are rolled as one, across voices and staves. */
export function computeArpeggioDelay(measure: PartMeasure, chord: Chord, note: Note, fastNoteDuration: number): number {
    if (!isRolled(chord) || chord.grace || !note.pitch || note.isTiedFromPrevious) {
        return 0;
    }
    const chords = measure.voices
        .flatMap((voice) => voice.chords)
        .filter((other) => isRolled(other) && !other.grace)
        .filter((other) => other.onset === chord.onset && other.arpeggio?.number === chord.arpeggio?.number);
    const noteNumbers = chords
        .flatMap(({ notes }) => notes)
        .flatMap(({ pitch, isTiedFromPrevious }) => (pitch && !isTiedFromPrevious ? [getMidiNoteNumber(pitch)] : []));
    const ownNumber = getMidiNoteNumber(note.pitch);
    const isDownward = chords.some(({ arpeggio }) => arpeggio?.type === 'down');
    const earlierCount = noteNumbers.filter((other) => (isDownward ? other > ownNumber : other < ownNumber)).length;
    const maxRollDuration = Math.min(...chords.map(({ duration }) => duration)) * MAX_DURATION_RATIO;
    return earlierCount * Math.min(fastNoteDuration * STEP_RATIO, maxRollDuration / noteNumbers.length);
}
