import { getMidiNoteNumber, SEMITONES_PER_OCTAVE } from '../model';
import type { PartMeasure } from '../model';

/** One `note` element. A rest has null for `pitch` and `pitchClass`. */
interface NoteIdentity {
    readonly noteIndex: number;
    readonly staffIndex: number;
    readonly voiceId: string;
    readonly onset: number;
    readonly kind: 'note' | 'grace' | 'rest';
    /** A MIDI note number, or the staff position of an unpitched note. */
    readonly pitch: number | null;
    readonly pitchClass: number | null;
}

type IdentityField = keyof NoteIdentity;

/** The fields that two notes share to be the same note, strongest evidence first. */
const MATCH_FIELDS: readonly (readonly IdentityField[])[] = [
    ['kind', 'onset', 'pitch', 'staffIndex', 'voiceId'],
    ['kind', 'onset', 'pitch', 'staffIndex'],
    ['kind', 'onset', 'pitch'],
    // Moved to another octave.
    ['kind', 'onset', 'pitchClass', 'staffIndex'],
    // Moved in time by a note that was added or removed before it.
    ['kind', 'pitch', 'staffIndex'],
    // Corrected in pitch.
    ['kind', 'onset', 'staffIndex'],
];

/** The first of equally good shifts wins. */
const OCTAVE_SHIFTS = [0, SEMITONES_PER_OCTAVE, -SEMITONES_PER_OCTAVE];

function listIdentities({ voices }: PartMeasure, shiftSemitones: number): NoteIdentity[] {
    const identities: NoteIdentity[] = [];
    for (const { id: voiceId, chords } of voices) {
        for (const { onset, staffIndex, notes, rest, grace } of chords) {
            if (rest) {
                const { noteIndex } = rest;
                identities.push({ noteIndex, staffIndex, voiceId, onset, kind: 'rest', pitch: null, pitchClass: null });
            }
            for (const note of notes) {
                const pitch = note.pitch ? getMidiNoteNumber(note.pitch) - shiftSemitones : note.staffPosition;
                identities.push({
                    noteIndex: note.noteIndex,
                    staffIndex: note.staffIndex ?? staffIndex,
                    voiceId,
                    onset,
                    kind: grace ? 'grace' : 'note',
                    pitch,
                    pitchClass: pitch % SEMITONES_PER_OCTAVE,
                });
            }
        }
    }
    return identities;
}

/** The octave, in semitones, by which `newNotes` lie above `oldNotes`. Both are on one staff. */
function findOctaveShift(oldNotes: readonly NoteIdentity[], newNotes: readonly NoteIdentity[]): number {
    const oldKeys = new Set(oldNotes.map(({ onset, pitch }) => `${onset},${pitch}`));
    const countMatches = (shift: number): number =>
        newNotes.filter(({ onset, pitch }) => pitch !== null && oldKeys.has(`${onset},${pitch - shift}`)).length;
    const matchCounts = OCTAVE_SHIFTS.map(countMatches);
    return OCTAVE_SHIFTS[matchCounts.indexOf(Math.max(...matchCounts))];
}

/**
 * A key signature gives a transposition only up to its octave, and a correction may move a staff's notes by one. Read
 * in the wrong octave, the two notes of an octave would match each other.
 */
function shiftToOldOctaves(oldNotes: readonly NoteIdentity[], newNotes: readonly NoteIdentity[]): NoteIdentity[] {
    return [...new Set(newNotes.map(({ staffIndex }) => staffIndex))].flatMap((staffIndex) => {
        const isOnStaff = (note: NoteIdentity): boolean => note.staffIndex === staffIndex;
        const staffNotes = newNotes.filter(isOnStaff);
        const shift = findOctaveShift(oldNotes.filter(isOnStaff), staffNotes);
        return staffNotes.map((note) =>
            shift === 0 || note.pitch === null ? note : { ...note, pitch: note.pitch - shift },
        );
    });
}

/**
 * The index in `newMeasure` of each note and rest of `oldMeasure`, or null for one that was removed.
 * `shiftSemitones` is the interval by which the new edition is transposed.
 */
export function alignNotes(
    oldMeasure: PartMeasure,
    newMeasure: PartMeasure,
    shiftSemitones: number,
): (number | null)[] {
    const oldNotes = listIdentities(oldMeasure, 0);
    const freeOldNotes = new Set(oldNotes);
    const freeNewNotes = new Set(shiftToOldOctaves(oldNotes, listIdentities(newMeasure, shiftSemitones)));
    const noteCount = oldNotes.reduce((count, { noteIndex }) => Math.max(count, noteIndex + 1), 0);
    const targets = new Array<number | null>(noteCount).fill(null);
    for (const fields of MATCH_FIELDS) {
        const formatKey = (note: NoteIdentity): string => fields.map((field) => note[field]).join();
        const candidatesByKey = new Map<string, NoteIdentity[]>();
        for (const note of freeNewNotes) {
            const key = formatKey(note);
            candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), note]);
        }
        for (const note of freeOldNotes) {
            const match = candidatesByKey.get(formatKey(note))?.shift();
            if (match) {
                targets[note.noteIndex] = match.noteIndex;
                freeOldNotes.delete(note);
                freeNewNotes.delete(match);
            }
        }
    }
    return targets;
}
