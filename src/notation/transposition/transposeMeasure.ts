import { getDiatonicNumber, getMidiNoteNumber } from '../model';
import type {
    Chord,
    ChordSymbol,
    Interval,
    KeySignature,
    Note,
    NoteMark,
    PartMeasure,
    Pitch,
    PitchClass,
    StaffState,
    Voice,
} from '../model';
import { addRequiredAccidentals, getAccidentalAlter, getAccidentalName } from '../model/accidentals';
import type { Draft } from '../model/draft';
import { getIntervalFifths, transposePitch } from '../model/intervals';
import { findFretPosition } from '../model/tablature';
import { getKeyAt } from '../model/traversal';
import { adaptInterval, addIntervals, subtractIntervals } from './keyIntervals';

export interface PartTransposition {
    /** Moves both the written and the sounding pitch. */
    readonly interval: Interval;
    /** Moves only the written pitch. */
    readonly readingInterval: Interval;
}

interface MeasureContext extends PartTransposition {
    readonly measure: PartMeasure;
}

const MAX_NOTE_ALTER = 2;
const MAX_CHORD_SYMBOL_ALTER = 1;
const NO_INTERVAL: Interval = { steps: 0, semitones: 0 };

/** Percussion staves stay as they are, and frets follow the sounding pitch. */
function getWrittenInterval(context: MeasureContext, staffIndex: number, key: KeySignature): Interval {
    const { sign } = context.measure.staves[staffIndex].clef;
    if (sign === 'percussion') {
        return NO_INTERVAL;
    }
    const interval = sign === 'TAB' ? context.interval : addIntervals(context.interval, context.readingInterval);
    return adaptInterval(interval, key.fifths);
}

function getIntervalAt(context: MeasureContext, staffIndex: number, onset: number): Interval {
    return getWrittenInterval(context, staffIndex, getKeyAt(context.measure, staffIndex, onset));
}

/** A non-traditional signature has no transposed form, so its alterations become accidentals. */
export function transposeKey(key: KeySignature, interval: Interval): KeySignature {
    const fifths = getIntervalFifths(interval);
    if (fifths === 0 || key.mode === 'none') {
        return key;
    }
    return key.alterations ? { fifths: 0 } : { ...key, fifths: key.fifths + fifths };
}

function transposeWithinAlter(pitch: Pitch, interval: Interval, maxAlter: number): Pitch {
    let result = transposePitch(pitch, interval);
    while (Math.abs(result.alter) > maxAlter) {
        result = transposePitch(result, { steps: Math.sign(result.alter), semitones: 0 });
    }
    return result;
}

function transposeNote(note: Note, chord: Chord, context: MeasureContext): Note {
    if (!note.pitch) {
        return note;
    }
    const interval = getIntervalAt(context, note.staffIndex ?? chord.staffIndex, chord.onset);
    const pitch = transposeWithinAlter(note.pitch, interval, MAX_NOTE_ALTER);
    if (note.fret !== undefined) {
        return { ...note, pitch, fret: note.fret + interval.semitones };
    }
    const hasSameSign = !note.accidental || pitch.alter === note.pitch.alter;
    return {
        ...note,
        pitch,
        staffPosition: note.staffPosition + getDiatonicNumber(note.pitch) - getDiatonicNumber(pitch),
        accidental: hasSameSign ? note.accidental : { ...note.accidental, name: getAccidentalName(pitch.alter) },
    };
}

/** Moves notes that fell below the nut to lower strings. */
function restringNotes(notes: Note[], tuning: readonly number[]): Note[] {
    if (notes.every((note) => (note.fret ?? 0) >= 0)) {
        return notes;
    }
    const usedStrings = new Set<number>();
    const getStoppedNote = (note: Note): number => (tuning[note.staffPosition / 2] ?? 0) + (note.fret ?? 0);
    const restrungNotes = new Map<Note, Note>();
    for (const note of [...notes].sort((first, second) => getStoppedNote(second) - getStoppedNote(first))) {
        const { stringIndex, fret } = findFretPosition(getStoppedNote(note), tuning, usedStrings);
        usedStrings.add(stringIndex);
        restrungNotes.set(note, note.fret === undefined ? note : { ...note, fret, staffPosition: stringIndex * 2 });
    }
    return notes.map((note) => restrungNotes.get(note) ?? note);
}

/** An ornament's accidental applies to the note a step above or below the chord's highest. */
function transposeMark(mark: NoteMark, chord: Chord, context: MeasureContext): NoteMark {
    const [pitch] = chord.notes
        .flatMap((note) => note.pitch ?? [])
        .sort((first, second) => getMidiNoteNumber(second) - getMidiNoteNumber(first));
    const transposeSign = (name: string | undefined, steps: number): string | undefined => {
        const alter = getAccidentalAlter(name);
        if (!pitch || alter === undefined) {
            return name;
        }
        const neighbour = { ...transposePitch(pitch, { steps, semitones: 0 }), alter };
        return getAccidentalName(
            transposePitch(neighbour, getIntervalAt(context, chord.staffIndex, chord.onset)).alter,
        );
    };
    return {
        ...mark,
        accidentalAbove: transposeSign(mark.accidentalAbove, mark.name === 'mordent' ? -1 : 1),
        accidentalBelow: transposeSign(mark.accidentalBelow, -1),
    };
}

function transposeChord(chord: Chord, isOnlyVoice: boolean, context: MeasureContext): Chord {
    const { steps, semitones } = getIntervalAt(context, chord.staffIndex, chord.onset);
    const { tuning } = context.measure.staves[chord.staffIndex];
    if (chord.rest) {
        const { staffPosition } = chord.rest;
        // An even distance keeps the rest on the same kind of line or space.
        const movedPosition = staffPosition === undefined ? undefined : staffPosition - Math.trunc(steps / 2) * 2;
        return { ...chord, rest: { ...chord.rest, staffPosition: isOnlyVoice ? undefined : movedPosition } };
    }
    const notes = chord.notes.map((note) => transposeNote(note, chord, context));
    // The file's stem directions suit the old pitches, unless they tell voices apart or bind two measures.
    const hasFreeStem =
        isOnlyVoice &&
        !chord.isBeamedAcrossBarline &&
        semitones !== 0 &&
        !tuning &&
        !chord.grace &&
        chord.stem !== 'none';
    return {
        ...chord,
        notes: tuning ? restringNotes(notes, tuning) : notes,
        stem: hasFreeStem ? undefined : chord.stem,
        marks: chord.marks?.map((mark) => (mark.kind === 'ornament' ? transposeMark(mark, chord, context) : mark)),
    };
}

function transposeVoice(voice: Voice, context: MeasureContext): Voice {
    const isOnlyVoice = context.measure.voices.every((other) =>
        other.chords.every((chord) => (chord.staffIndex === voice.staffIndex) === (other === voice)),
    );
    return { ...voice, chords: voice.chords.map((chord) => transposeChord(chord, isOnlyVoice, context)) };
}

function transposeChordSymbol(symbol: ChordSymbol, context: MeasureContext): ChordSymbol {
    const key = getKeyAt(context.measure, symbol.staffIndex, symbol.onset);
    const interval = adaptInterval(addIntervals(context.interval, context.readingInterval), key.fifths);
    const transposePitchClass = (pitchClass: PitchClass): PitchClass => {
        const { step, alter } = transposeWithinAlter({ ...pitchClass, octave: 0 }, interval, MAX_CHORD_SYMBOL_ALTER);
        return { step, alter };
    };
    return {
        ...symbol,
        root: symbol.root && transposePitchClass(symbol.root),
        bass: symbol.bass && transposePitchClass(symbol.bass),
    };
}

function transposeStaff(staff: StaffState, staffIndex: number, context: MeasureContext): StaffState {
    const interval = getWrittenInterval(context, staffIndex, staff.key);
    const isReadTransposed = context.readingInterval.semitones !== 0 && !staff.tuning && interval !== NO_INTERVAL;
    return {
        ...staff,
        key: transposeKey(staff.key, interval),
        transposition: isReadTransposed
            ? subtractIntervals(staff.transposition ?? NO_INTERVAL, context.readingInterval)
            : staff.transposition,
    };
}

export function transposeMeasure(measure: PartMeasure, transposition: PartTransposition): PartMeasure {
    const context = { ...transposition, measure };
    const transposeStaffKey = (key: KeySignature | undefined, staffIndex: number): KeySignature | undefined =>
        key && transposeKey(key, getWrittenInterval(context, staffIndex, key));
    const result: PartMeasure = {
        ...measure,
        staves: measure.staves.map((staff, staffIndex) => transposeStaff(staff, staffIndex, context)),
        changes: measure.changes?.map((change) => ({
            ...change,
            key: transposeStaffKey(change.key, change.staffIndex),
            previousKey: transposeStaffKey(change.previousKey, change.staffIndex),
        })),
        voices: measure.voices.map((voice) => transposeVoice(voice, context)),
        chordSymbols: measure.chordSymbols?.map((symbol) => transposeChordSymbol(symbol, context)),
    };
    // Only pitched notes are modified, and each of those is a new object.
    addRequiredAccidentals(result as Draft<PartMeasure>);
    return result;
}
