import { getMidiNoteNumber, type Chord, type Note, type PartMeasure, type Voice } from '../../notation/model';

/** Mezzo-forte, for music before the first dynamic. */
const DEFAULT_VELOCITY = 80;
export const MAX_VELOCITY = 127;
const ACCENT_VELOCITY_INCREASE = 16;
const ACCENT_NAMES = new Set(['accent', 'strong-accent']);
const STACCATO_NAMES = new Set(['staccato', 'staccatissimo', 'spiccato']);
const STACCATO_DURATION_RATIO = 0.5;
const MIDDLE_LINE_STAFF_POSITION = 4;

/** A note as it sounds. Times are in quarter notes from the start of its measure. */
export interface MeasureNote {
    /** The staff of the note's voice, so that a cross-staff note stays with its hand in the mixer. */
    readonly staffIndex: number;
    /** Sounding pitch. For an unpitched note, its height above the middle line. */
    readonly midiNoteNumber: number;
    readonly isUnpitched: boolean;
    readonly velocity: number;
    readonly onset: number;
    readonly endOnset: number;
    /** When the sound stops: before `endOnset` for a staccato, and after it under the sustain pedal. */
    readonly releaseOnset: number;
    /** 0 for an ordinary note, 1 for the grace note just before it, 2 for the one before that. */
    readonly graceDistance: number;
    readonly isTiedToNext: boolean;
    readonly isTiedFromPrevious: boolean;
}

function hasMark(chord: Chord, names: ReadonlySet<string>): boolean {
    return chord.marks?.some((mark) => names.has(mark.name)) ?? false;
}

function computeVelocity(measure: PartMeasure, chord: Chord): number {
    const change = measure.dynamicChanges?.findLast(({ onset }) => onset <= chord.onset);
    const velocity = change?.velocity ?? measure.velocity ?? DEFAULT_VELOCITY;
    return Math.min(velocity + (hasMark(chord, ACCENT_NAMES) ? ACCENT_VELOCITY_INCREASE : 0), MAX_VELOCITY);
}

/** Where the sustain pedal that is down at `onset` lifts, or 0 when it is up. It is renewed at each barline. */
function findPedalEndOnset(measure: PartMeasure, position: number, measureDuration: number, onset: number): number {
    for (const { kind, start, end } of measure.spanners ?? []) {
        const startOnset = start.position < position ? 0 : start.onset;
        const endOnset = end.position > position ? measureDuration : end.onset;
        if (kind === 'pedal' && onset >= startOnset && onset < endOnset) {
            return endOnset;
        }
    }
    return 0;
}

function countGraceDistance(voice: Voice, chordIndex: number): number {
    let distance = 0;
    while (voice.chords[chordIndex + distance]?.grace) {
        distance++;
    }
    return distance;
}

function computeSoundingPitch(measure: PartMeasure, chord: Chord, note: Note): number {
    if (!note.pitch) {
        return MIDDLE_LINE_STAFF_POSITION - note.staffPosition;
    }
    const staff = measure.staves[note.staffIndex ?? chord.staffIndex];
    return getMidiNoteNumber(note.pitch) + (staff.transposition?.semitones ?? 0);
}

export function listMeasureNotes(measure: PartMeasure, position: number, measureDuration: number): MeasureNote[] {
    return measure.voices.flatMap((voice) =>
        voice.chords.flatMap((chord, chordIndex) => {
            if (chord.isSilent || chord.rest) {
                return [];
            }
            const velocity = computeVelocity(measure, chord);
            const durationRatio = hasMark(chord, STACCATO_NAMES) ? STACCATO_DURATION_RATIO : 1;
            const pedalEndOnset = findPedalEndOnset(measure, position, measureDuration, chord.onset);
            const graceDistance = countGraceDistance(voice, chordIndex);
            return chord.notes.map((note): MeasureNote => {
                const duration = note.duration ?? chord.duration;
                return {
                    staffIndex: voice.staffIndex,
                    midiNoteNumber: computeSoundingPitch(measure, chord, note),
                    isUnpitched: !note.pitch,
                    velocity,
                    onset: chord.onset,
                    endOnset: chord.onset + duration,
                    releaseOnset: Math.max(chord.onset + duration * durationRatio, pedalEndOnset),
                    graceDistance,
                    isTiedToNext: note.isTiedToNext ?? false,
                    isTiedFromPrevious: note.isTiedFromPrevious ?? false,
                };
            });
        }),
    );
}
