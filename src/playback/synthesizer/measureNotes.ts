import { getMidiNoteNumber, type Chord, type Note, type PartMeasure, type Voice } from '../../notation/model';
import type { TimelineEntry } from '../timeline/timeline';
import type { PartDynamics } from './PartDynamics';
import { computeArpeggioDelay } from './arpeggios';
import { listOrnamentStrikes } from './ornaments';
import { FAST_NOTE_MS, type Strike } from './strikes';
import { listTremoloStrikes } from './tremolos';

export const MAX_VELOCITY = 127;
const ACCENT_VELOCITY_INCREASE = 16;
const ACCENT_NAMES = new Set(['accent', 'strong-accent']);
const SFORZANDO_VELOCITY_INCREASE = 24;
/** sf, sfz, fz, rfz and the like. */
const SFORZANDO_DYNAMIC = /^([sr]f+z?|f+z)$/;
/** fp, sfp and the like: a forte attack, with the soft level applying to the notes that follow. */
const FORTE_PIANO_DYNAMIC = /fz?p+$/;
const FORTE_VELOCITY = 96;
/** The notes of a trill or a roll are lighter than its first. */
const LATER_STRIKE_VELOCITY_RATIO = 0.88;
const STACCATO_NAMES = new Set(['staccato', 'staccatissimo', 'spiccato']);
const STACCATO_DURATION_RATIO = 0.5;
const MIDDLE_LINE_STAFF_POSITION = 4;
const MS_PER_MINUTE = 60_000;

/** A note as it sounds, or one note of an ornament or a tremolo. Times are in quarter notes from the start of its measure. */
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

interface MeasureContext {
    readonly measure: PartMeasure;
    readonly entry: TimelineEntry;
    readonly dynamics: PartDynamics;
    readonly getMeasure: (position: number) => PartMeasure;
}

function hasMark(chord: Chord, names: ReadonlySet<string>): boolean {
    return chord.marks?.some((mark) => names.has(mark.name)) ?? false;
}

function hasDynamic(measure: PartMeasure, chord: Chord, pattern: RegExp): boolean {
    return (measure.directions ?? []).some(
        ({ onset, items }) =>
            onset === chord.onset && items.some((item) => item.kind === 'dynamic' && pattern.test(item.text)),
    );
}

function computeAttackVelocity(measure: PartMeasure, chord: Chord, velocity: number): number {
    if (!chord.grace && hasDynamic(measure, chord, FORTE_PIANO_DYNAMIC)) {
        return Math.max(velocity, FORTE_VELOCITY);
    }
    if (!chord.grace && hasDynamic(measure, chord, SFORZANDO_DYNAMIC)) {
        return velocity + SFORZANDO_VELOCITY_INCREASE;
    }
    return velocity + (hasMark(chord, ACCENT_NAMES) ? ACCENT_VELOCITY_INCREASE : 0);
}

function computeVelocity(
    { measure, entry, dynamics }: MeasureContext,
    chord: Chord,
    onset: number,
    isAttack: boolean,
): number {
    const level = dynamics.getVelocity(entry.position, onset);
    const velocity = isAttack ? computeAttackVelocity(measure, chord, level) : level * LATER_STRIKE_VELOCITY_RATIO;
    return Math.min(velocity, MAX_VELOCITY);
}

/** Where the sustain pedal that is down at `onset` lifts, or 0 when it is up. It is renewed at each barline. */
function findPedalEndOnset({ measure, entry }: MeasureContext, onset: number): number {
    for (const { kind, start, end } of measure.spanners ?? []) {
        const startOnset = start.position < entry.position ? 0 : start.onset;
        const endOnset = end.position > entry.position ? entry.durationQuarters : end.onset;
        if (kind === 'pedal' && onset >= startOnset && onset < endOnset) {
            return endOnset;
        }
    }
    return 0;
}

/** `FAST_NOTE_MS` in quarter notes, at the tempo of `onset`. */
function computeFastNoteDuration({ tempos }: TimelineEntry, onset: number): number {
    const { bpm } = tempos.findLast((tempo) => tempo.onset <= onset) ?? tempos[0];
    return (FAST_NOTE_MS * bpm) / MS_PER_MINUTE;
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

function listNoteStrikes(context: MeasureContext, voice: Voice, chordIndex: number, note: Note): Strike[] {
    const { measure, entry, getMeasure } = context;
    const chord = voice.chords[chordIndex];
    const fastNoteDuration = computeFastNoteDuration(entry, chord.onset);
    return (
        listTremoloStrikes(voice, chordIndex, fastNoteDuration) ??
        listOrnamentStrikes(
            { measure, position: entry.position, getMeasure, fastNoteDuration },
            voice,
            chord,
            note,
        ) ?? [
            {
                onset: chord.onset + computeArpeggioDelay(measure, chord, note, fastNoteDuration),
                endOnset: chord.onset + (note.duration ?? chord.duration),
                semitones: 0,
            },
        ]
    );
}

function listSoundingNotes(context: MeasureContext, voice: Voice, chordIndex: number, note: Note): MeasureNote[] {
    const chord = voice.chords[chordIndex];
    const midiNoteNumber = computeSoundingPitch(context.measure, chord, note);
    const durationRatio = hasMark(chord, STACCATO_NAMES) ? STACCATO_DURATION_RATIO : 1;
    return listNoteStrikes(context, voice, chordIndex, note).map(({ onset, endOnset, semitones }, index, strikes) => {
        const isFirst = index === 0;
        const isLast = index === strikes.length - 1;
        const canTie = semitones === 0 && !chord.tremolo;
        // A string that is struck again stops its earlier sound, so the pedal holds only the last strike.
        const pedalEndOnset = isLast ? findPedalEndOnset(context, onset) : 0;
        return {
            staffIndex: voice.staffIndex,
            midiNoteNumber: midiNoteNumber + semitones,
            isUnpitched: !note.pitch,
            velocity: computeVelocity(context, chord, onset, isFirst),
            onset,
            endOnset,
            releaseOnset: Math.max(onset + (endOnset - onset) * durationRatio, pedalEndOnset),
            graceDistance: countGraceDistance(voice, chordIndex),
            isTiedToNext: canTie && isLast && note.isTiedToNext === true,
            isTiedFromPrevious: canTie && isFirst && note.isTiedFromPrevious === true,
        };
    });
}

/** `getMeasure` reads the measures of the part that `dynamics` belongs to. */
export function listMeasureNotes(
    entry: TimelineEntry,
    getMeasure: (position: number) => PartMeasure,
    dynamics: PartDynamics,
): MeasureNote[] {
    const measure = getMeasure(entry.position);
    const context = { measure, entry, dynamics, getMeasure };
    return measure.voices.flatMap((voice) =>
        voice.chords.flatMap((chord, chordIndex) =>
            chord.isSilent ? [] : chord.notes.flatMap((note) => listSoundingNotes(context, voice, chordIndex, note)),
        ),
    );
}
