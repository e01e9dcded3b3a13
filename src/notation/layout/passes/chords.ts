import { getGlyph } from '../../fonts/glyphs';
import { measureText } from '../../fonts/textMetrics';
import type { Chord, Note, PartMeasure, Voice } from '../../model';
import { findTiedAccidental } from '../../model/accidentals';
import { type Columns, findColumn } from '../columns';
import type { ChordLayout, HeadLayout, VoiceLayout } from '../measureLayout';
import { ABOVE, getStaffGeometry, type StaffGeometry } from '../staffGeometry';
import { layOutAccidental } from '../symbols/accidentals';
import { getRestName } from '../symbols/durations';
import { findNotehead } from '../symbols/noteheads';
import { findNotesOnSharedHeads } from './sharedHeads';

const BLACK_NOTEHEAD = getGlyph('noteheadBlack');
export const NOTEHEAD_WIDTH = BLACK_NOTEHEAD.right;
export const FRET_FONT = 'sansMedium';
export const FRET_FONT_SIZE = 1.6;
const GRACE_SCALE = 0.66;
const CUE_SCALE = 0.75;
export const BREVE_DURATION = 8;
export const HEAD_HALF_HEIGHT = 0.5;

interface ChordContext {
    readonly measure: PartMeasure;
    readonly columns: Columns;
    readonly geometries: readonly StaffGeometry[];
    readonly notesOnSharedHeads: ReadonlySet<Note> | undefined;
    /** Receives every chord of the part. */
    readonly chords: ChordLayout[];
}

/** A dead note is written as an x. */
export function formatFret(note: Note): string {
    const text = note.notehead?.shape === 'x' ? 'x' : String(note.fret);
    return note.notehead?.hasParentheses ? `(${text})` : text;
}

function createHead(
    note: Note,
    chord: Chord,
    measure: PartMeasure,
    geometry: StaffGeometry,
    scale: number,
): HeadLayout {
    const isFret = note.fret !== undefined;
    // A tied accidental always has its room, so that the spacing holds wherever the systems break.
    const accidental = note.accidental ?? (note.isTiedFromPrevious && findTiedAccidental(measure, chord, note));
    const isOrdinary = chord.value > 2 && scale === 1 && !note.notehead;
    const glyph =
        isFret || note.isHidden
            ? undefined
            : isOrdinary
              ? BLACK_NOTEHEAD
              : findNotehead(chord.value, note.notehead, scale);
    const glyphWidth = glyph ? glyph.right : NOTEHEAD_WIDTH * scale;
    return {
        note,
        glyph,
        width: isFret ? measureText(formatFret(note), FRET_FONT, FRET_FONT_SIZE * scale) : glyphWidth,
        y: (note.staffPosition / 2) * geometry.lineSpacing,
        x: 0,
        accidental: accidental && !isFret && !note.isHidden ? layOutAccidental(accidental, scale) : undefined,
        accidentalX: 0,
        dotY: undefined,
    };
}

function getRestValue({ rest, value, duration }: Chord): number {
    if (!rest?.isWholeMeasure) {
        return value;
    }
    return duration >= BREVE_DURATION ? 0.5 : 1;
}

function createChord(
    context: ChordContext,
    voice: Voice,
    chord: Chord,
    staffIndex: number,
    stemOwner: ChordLayout | undefined,
): ChordLayout {
    const geometry = context.geometries[staffIndex];
    const scale = chord.grace ? GRACE_SCALE : chord.isCueSize ? CUE_SCALE : 1;
    const isReplaced = context.measure.styles?.some((style) => style.staffIndex === staffIndex) ?? false;
    const heads: HeadLayout[] = [];
    let width = 0;
    for (const note of chord.notes) {
        const isShown = !note.isHidden || context.notesOnSharedHeads?.has(note);
        if (!isReplaced && isShown && (note.staffIndex ?? chord.staffIndex) === staffIndex) {
            const head = createHead(note, chord, context.measure, geometry, scale);
            heads.push(head);
            width = Math.max(width, head.width);
        }
    }
    if (heads.length > 1) {
        heads.sort((first, second) => first.y - second.y);
    }
    const hasRest = chord.rest !== undefined && !chord.rest.isHidden && !isReplaced;
    const rest = hasRest ? getGlyph(getRestName(getRestValue(chord)), scale) : undefined;
    // Tablature under a staff of notes takes its rhythm from that staff.
    const showsRhythm = !geometry.isTablature || context.geometries.length === 1;
    const layout: ChordLayout = {
        chord,
        index: context.chords.length,
        voice,
        staffIndex,
        geometry,
        scale,
        heads,
        rest,
        width: rest ? rest.right : geometry.isTablature || width === 0 ? NOTEHEAD_WIDTH * scale : width,
        column: findColumn(context.columns, chord.onset),
        stemOwner,
        hasStem: heads.length > 0 && chord.value >= 2 && chord.stem !== 'none' && !stemOwner && showsRhythm,
        stemSide: ABOVE,
        voiceSide: undefined,
        restY: 0,
        offsetX: 0,
        connectorRoom: 0,
        dotX: 0,
        arpeggioX: 0,
    };
    context.chords.push(layout);
    return layout;
}

export function spansStaves({ notes }: Chord): boolean {
    return notes.length > 1 && notes.some((note) => note.staffIndex !== undefined);
}

function createChordOnEachStaff(context: ChordContext, voice: Voice, chord: Chord): ChordLayout {
    if (!spansStaves(chord)) {
        return createChord(context, voice, chord, chord.staffIndex, undefined);
    }
    const staffIndices = new Set(chord.notes.map((note) => note.staffIndex ?? chord.staffIndex));
    // The stem belongs to the staff at its tip, where its flag is.
    const tipStaffIndex = (chord.stem === 'down' ? Math.max : Math.min)(...staffIndices);
    const owner = createChord(context, voice, chord, chord.beams ? chord.staffIndex : tipStaffIndex, undefined);
    staffIndices.delete(owner.staffIndex);
    staffIndices.forEach((staffIndex) => createChord(context, voice, chord, staffIndex, owner));
    return owner;
}

/** Chooses the glyph of every note and rest of a part. Later passes position them. */
export function createChords(measure: PartMeasure, columns: Columns): { voices: VoiceLayout[]; chords: ChordLayout[] } {
    const context: ChordContext = {
        measure,
        columns,
        geometries: measure.staves.map(getStaffGeometry),
        notesOnSharedHeads: findNotesOnSharedHeads(measure),
        chords: [],
    };
    const voices = measure.voices.map((voice) => ({
        voice,
        chords: voice.chords.map((chord) => createChordOnEachStaff(context, voice, chord)),
    }));
    return { voices, chords: context.chords };
}

export function isVisible(chord: ChordLayout): boolean {
    return chord.heads.length > 0 || chord.rest !== undefined;
}
