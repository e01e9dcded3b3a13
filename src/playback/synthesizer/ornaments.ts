import {
    getDiatonicNumber,
    getMidiNoteNumber,
    type Chord,
    type Note,
    type NoteMark,
    type PartMeasure,
    type Pitch,
    type Spanner,
    type Voice,
} from '../../notation/model';
import { compareTimes } from '../../notation/model/time';
import { computeNeighborSemitones, type NeighborSide } from './neighborNotes';
import { listStrikes, MAX_STRIKE_COUNT, type NoteSpan, type Strike } from './strikes';

/** 0 is the written note. */
type Figure = readonly (NeighborSide | 0)[];

const TRILL_NAMES = new Set(['trill-mark', 'shake']);
const TURN: Figure = [1, 0, -1, 0];
const INVERTED_TURN: Figure = [-1, 0, 1, 0];
/** These start on the beat, and hold their last note. */
const FIGURES = new Map<string, Figure>([
    ['mordent', [0, -1, 0]],
    ['inverted-mordent', [0, 1, 0]],
    ['turn', TURN],
    ['vertical-turn', TURN],
    ['haydn', TURN],
    ['inverted-turn', INVERTED_TURN],
    ['inverted-vertical-turn', INVERTED_TURN],
]);
/** These hold the written note first, and lead into the next one. */
const DELAYED_FIGURES = new Map<string, Figure>([
    ['delayed-turn', TURN],
    ['delayed-inverted-turn', INVERTED_TURN],
]);

export interface OrnamentContext {
    readonly measure: PartMeasure;
    readonly position: number;
    /** Reads another measure of the same part. */
    readonly getMeasure: (position: number) => PartMeasure;
    /** `FAST_NOTE_MS` in quarter notes. */
    readonly fastNoteDuration: number;
}

function findOrnamentMark(chord: Chord): NoteMark | undefined {
    return chord.marks?.find(({ name }) => TRILL_NAMES.has(name) || FIGURES.has(name) || DELAYED_FIGURES.has(name));
}

function isTopNote(chord: Chord, pitch: Pitch): boolean {
    return chord.notes.every((note) => !note.pitch || getDiatonicNumber(note.pitch) <= getDiatonicNumber(pitch));
}

/** A line belongs to the voice of the notes at its ends or, in a measure between them, to the top voice of its staff. */
function isLineOfVoice({ measure, position }: OrnamentContext, voice: Voice, { start, end }: Spanner): boolean {
    const point = [start, end].find((candidate) => candidate.position === position);
    return point
        ? voice.chords.some(({ notes, rest }) => [...notes, rest].some((note) => note?.noteIndex === point.noteIndex))
        : voice === measure.voices.find(({ staffIndex }) => staffIndex === start.staffIndex);
}

function findTrillLine(context: OrnamentContext, voice: Voice, chord: Chord): Spanner | undefined {
    const point = { position: context.position, onset: chord.onset, staffIndex: chord.staffIndex };
    return context.measure.spanners?.find(
        (spanner) =>
            spanner.kind === 'trillLine' &&
            compareTimes(spanner.start, point) <= 0 &&
            compareTimes(point, spanner.end) <= 0 &&
            isLineOfVoice(context, voice, spanner),
    );
}

/** A trill that continues on the pitch where its line starts keeps that note's neighbour, whose sign is not repeated. */
function findContinuedTrillSemitones(context: OrnamentContext, { start }: Spanner, pitch: Pitch): number | undefined {
    const measure = context.getMeasure(start.position);
    const chord = measure.voices
        .flatMap(({ chords }) => chords)
        .find(({ notes }) => notes.some(({ noteIndex }) => noteIndex === start.noteIndex));
    return chord?.notes.some((note) => note.pitch && getMidiNoteNumber(note.pitch) === getMidiNoteNumber(pitch))
        ? computeNeighborSemitones(measure, chord, pitch, findOrnamentMark(chord), 1)
        : undefined;
}

/** From the written note, and back to it unless the trill continues on a tied note. */
function listTrillStrikes(span: NoteSpan, semitones: number, fastNoteDuration: number, isContinued: boolean): Strike[] {
    const pairCount = Math.max(1, Math.floor(Math.min(span.duration / fastNoteDuration, MAX_STRIKE_COUNT) / 2));
    const length = 2 * pairCount + (isContinued ? 0 : 1);
    const sequence = Array.from({ length }, (_, index) => (index % 2) * semitones);
    return listStrikes(span, sequence, span.duration / length);
}

function listDelayedStrikes(span: NoteSpan, sequence: readonly number[], fastNoteDuration: number): Strike[] {
    const stepDuration = Math.min(fastNoteDuration, span.duration / (sequence.length + 1));
    const duration = sequence.length * stepDuration;
    const onset = span.onset + span.duration - duration;
    return [
        { onset: span.onset, endOnset: onset, semitones: 0 },
        ...listStrikes({ onset, duration }, sequence, stepDuration),
    ];
}

/** Null for a note without an ornament. A chord's ornament is played on its top note. */
export function listOrnamentStrikes(context: OrnamentContext, voice: Voice, chord: Chord, note: Note): Strike[] | null {
    const { measure, position, fastNoteDuration } = context;
    const { pitch } = note;
    const mark = findOrnamentMark(chord);
    const trillLine = findTrillLine(context, voice, chord);
    if ((!mark && !trillLine) || chord.grace || !pitch || !isTopNote(chord, pitch)) {
        return null;
    }
    const span = { onset: chord.onset, duration: note.duration ?? chord.duration };
    const getSemitones = (side: NeighborSide | 0): number =>
        side === 0 ? 0 : computeNeighborSemitones(measure, chord, pitch, mark, side);

    const figure = mark && FIGURES.get(mark.name);
    if (figure) {
        return listStrikes(span, figure.map(getSemitones), Math.min(fastNoteDuration, span.duration / figure.length));
    }
    const delayedFigure = mark && DELAYED_FIGURES.get(mark.name);
    if (delayedFigure) {
        return listDelayedStrikes(span, delayedFigure.map(getSemitones), fastNoteDuration);
    }
    const isLineLonger = trillLine && (trillLine.end.position > position || trillLine.end.onset > chord.onset);
    const continuedSemitones = trillLine && !mark ? findContinuedTrillSemitones(context, trillLine, pitch) : undefined;
    return listTrillStrikes(
        span,
        continuedSemitones ?? getSemitones(1),
        fastNoteDuration,
        Boolean(isLineLonger && note.isTiedToNext),
    );
}
