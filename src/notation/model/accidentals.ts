import type { KeySignature } from './attributes';
import type { Draft } from './draft';
import type { Accidental, Chord, Note } from './notes';
import { getDiatonicNumber, STEPS_PER_OCTAVE } from './pitch';
import type { Pitch, Step } from './pitch';
import type { PartMeasure } from './score';
import { compareChords, getKeyAt, listChordsByOnset } from './traversal';

/** The order in which a signature gains sharps; flats come in the reverse order. */
const SHARP_INDICES: Readonly<Record<Step, number>> = { F: 0, C: 1, G: 2, D: 3, A: 4, E: 5, B: 6 };

const ACCIDENTAL_NAMES = new Map([
    [-3, 'triple-flat'],
    [-2, 'flat-flat'],
    [-1.5, 'three-quarters-flat'],
    [-1, 'flat'],
    [-0.5, 'quarter-flat'],
    [0, 'natural'],
    [0.5, 'quarter-sharp'],
    [1, 'sharp'],
    [1.5, 'three-quarters-sharp'],
    [2, 'double-sharp'],
    [3, 'triple-sharp'],
]);

interface StaffAccidentals {
    readonly key: KeySignature;
    /**
     * The alteration last written on each diatonic number in this measure. After an altered note that is tied over the
     * barline it is ambiguous, so the next note there gets a sign whatever its pitch.
     */
    readonly alters: Map<number, number | 'ambiguous'>;
}

/** The MusicXML accidental value for `alter`, rounded to the nearest sign. */
export function getAccidentalName(alter: number): string {
    return ACCIDENTAL_NAMES.get(Math.round(alter * 2) / 2) ?? (alter > 0 ? 'triple-sharp' : 'triple-flat');
}

/** The inverse of `getAccidentalName`; undefined for any other sign. */
export function getAccidentalAlter(name: string | undefined): number | undefined {
    return [...ACCIDENTAL_NAMES].find(([, candidate]) => candidate === name)?.[0];
}

export function getKeyAlter(key: KeySignature, step: Step): number {
    if (key.alterations) {
        return key.alterations.find((alteration) => alteration.step === step)?.alter ?? 0;
    }
    return Math.ceil((key.fifths - SHARP_INDICES[step]) / STEPS_PER_OCTAVE);
}

function applyAccidental(note: Draft<Note>, pitch: Pitch, staff: StaffAccidentals): void {
    const diatonicNumber = getDiatonicNumber(pitch);
    const impliedAlter = staff.alters.get(diatonicNumber) ?? getKeyAlter(staff.key, pitch.step);
    if (!note.accidental && !note.isTiedFromPrevious && impliedAlter !== pitch.alter) {
        note.accidental = { name: getAccidentalName(pitch.alter) };
    }
    if (note.accidental) {
        staff.alters.set(diatonicNumber, pitch.alter);
    } else if (impliedAlter !== pitch.alter) {
        staff.alters.set(diatonicNumber, 'ambiguous');
    }
}

/** The sign that a note tied over the barline repeats when its measure starts a system, if the key does not imply it. */
export function findTiedAccidental(measure: PartMeasure, chord: Chord, note: Note): Accidental | undefined {
    const { pitch } = note;
    if (!note.isTiedFromPrevious || chord.onset > 0 || !pitch) {
        return undefined;
    }
    const key = getKeyAt(measure, note.staffIndex ?? chord.staffIndex, chord.onset);
    return getKeyAlter(key, pitch.step) === pitch.alter ? undefined : { name: getAccidentalName(pitch.alter) };
}

function applyChord(measure: PartMeasure, staves: StaffAccidentals[], chord: Draft<Chord>, hasSign: boolean): void {
    for (const note of chord.notes) {
        if (note.pitch && !note.isHidden && note.fret === undefined && Boolean(note.accidental) === hasSign) {
            const staffIndex = note.staffIndex ?? chord.staffIndex;
            const key = getKeyAt(measure, staffIndex, chord.onset);
            if (staves[staffIndex]?.key !== key) {
                staves[staffIndex] = { key, alters: new Map() };
            }
            applyAccidental(note, note.pitch, staves[staffIndex]);
        }
    }
}

/** Adds every sign that the key and the earlier notes of `measure` make necessary. Existing signs stay. */
export function addRequiredAccidentals(measure: Draft<PartMeasure>): void {
    const staves: StaffAccidentals[] = [];
    const chords = listChordsByOnset(measure.voices);
    for (let start = 0, end = 1; start < chords.length; start = end++) {
        while (end < chords.length && !chords[start].grace && compareChords(chords[start], chords[end]) === 0) {
            end++;
        }
        // Among simultaneous notes, those with a sign go first, so that a unison does not get a second one.
        for (let index = start; index < end; index++) {
            applyChord(measure, staves, chords[index], true);
        }
        for (let index = start; index < end; index++) {
            applyChord(measure, staves, chords[index], false);
        }
    }
}
