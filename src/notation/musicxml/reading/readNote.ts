import type { Accidental, BeatUnit, Chord, Note, Notehead } from '../../model';
import type { Draft } from '../../model/draft';
import { getWrittenDuration, snapTime } from '../../model/time';
import { assertWithinLimit, MAX_VOICES_PER_MEASURE } from '../limits';
import { getChildText, isHidden, parseInteger, parseKeyword } from '../xml';
import type { XmlElement } from '../xml';
import type { ChordDraft, MeasureDraft, NoteDraft, ReadContext, TimeModification, VoiceDraft } from './drafts';
import { collectNoteFields } from './noteFields';
import type { NoteFields } from './noteFields';
import { readLyric } from './readLyric';
import { readNotations } from './readNotations';
import {
    deriveBeatUnit,
    MAX_DOT_COUNT,
    parseDuration,
    parseNoteValue,
    parseYesNo,
    readPitch,
    registerStaff,
} from './values';

export interface NoteContext extends ReadContext {
    /** The sum of the file's durations, in which tuplets may be rounded. `backup` and `forward` count from it. */
    fileTime: number;
    /** `onset` before snapping. */
    exactTime: number;
    noteIndex: number;
    previousChord: ChordDraft | undefined;
}

interface Rhythm extends BeatUnit {
    readonly duration: number;
    readonly fileDuration: number;
    readonly timeModification: TimeModification | undefined;
}

const QUARTER_VALUE = 4;
const DEFAULT_GRACE_VALUE = 8;
const MAX_TUPLET_COUNT = 10_000;
const MAX_BEAM_LEVEL = 8;
// Exporters round each tuplet note to whole divisions and give the remainder to one of them.
const TUPLET_ROUNDING_DIVISIONS = 2.5;
// Quarter notes by which rounded durations may overlap within one voice.
const VOICE_OVERLAP_TOLERANCE = 0.02;
const STEM_VALUES = ['up', 'down', 'none'] as const;
const SMALL_SIZES = ['cue', 'grace-cue'];

function readTimeModification(element: XmlElement | undefined): TimeModification | undefined {
    if (!element) {
        return undefined;
    }
    const actualCount = parseInteger(getChildText(element, 'actual-notes'), 1, MAX_TUPLET_COUNT);
    const normalCount = parseInteger(getChildText(element, 'normal-notes'), 1, MAX_TUPLET_COUNT);
    return actualCount && normalCount ? { actualCount, normalCount } : undefined;
}

function readRhythm(fields: NoteFields, context: NoteContext): Rhythm {
    const dotCount = Math.min(fields.dotCount, MAX_DOT_COUNT);
    const value = fields.type && parseNoteValue(fields.type.text);
    const timeModification = readTimeModification(fields.timeModification);
    if (fields.grace) {
        return { value: value ?? DEFAULT_GRACE_VALUE, dotCount, duration: 0, fileDuration: 0, timeModification };
    }
    const ratio = timeModification ? timeModification.normalCount / timeModification.actualCount : 1;
    const writtenDuration = getWrittenDuration({ value: value ?? QUARTER_VALUE, dotCount }) * ratio;
    const fileDuration = parseDuration(fields.duration?.text, context.part) ?? writtenDuration;
    if (value === undefined) {
        const unit = deriveBeatUnit(snapTime(fileDuration / ratio) || 1);
        return { value: unit.value, dotCount: unit.dotCount, duration: fileDuration, fileDuration, timeModification };
    }
    const error = Math.abs(writtenDuration - fileDuration);
    const isRounded = error * context.part.divisions < TUPLET_ROUNDING_DIVISIONS && error < writtenDuration / 4;
    const duration = timeModification && isRounded ? writtenDuration : fileDuration;
    return { value, dotCount, duration, fileDuration, timeModification };
}

function readAccidental(element: XmlElement): Accidental | undefined {
    const name = element.text.trim();
    const { parentheses, bracket, editorial } = element.attributes;
    if (!name) {
        return undefined;
    }
    if (parentheses === 'yes') {
        return { name, enclosure: 'parentheses' };
    }
    return bracket === 'yes' || (editorial === 'yes' && bracket !== 'no') ? { name, enclosure: 'brackets' } : { name };
}

function readNotehead(element: XmlElement): Notehead | undefined {
    const shape = element.text.trim() || 'normal';
    const isFilled = parseYesNo(element.attributes.filled);
    const hasParentheses = element.attributes.parentheses === 'yes' || undefined;
    return shape !== 'normal' || isFilled !== undefined || hasParentheses
        ? { shape, isFilled, hasParentheses }
        : undefined;
}

/** The voice with `voiceId`, or a further voice when that one is still sounding at `onset`. */
function findFreeVoice(measure: MeasureDraft, voiceId: string, onset: number): VoiceDraft {
    let occupiedCount = 0;
    for (const voice of measure.voices) {
        if (voice.id === voiceId || voice.id.startsWith(`${voiceId}.`)) {
            const { chord } = voice.chordDrafts[voice.chordDrafts.length - 1];
            if (onset >= chord.onset + chord.duration - Math.min(VOICE_OVERLAP_TOLERANCE, chord.duration / 2)) {
                return voice;
            }
            occupiedCount++;
        }
    }
    const voice = { id: occupiedCount === 0 ? voiceId : `${voiceId}.${occupiedCount}`, chordDrafts: [] };
    measure.voices.push(voice);
    assertWithinLimit(measure.voices.length, MAX_VOICES_PER_MEASURE);
    return voice;
}

function startChord(element: XmlElement, fields: NoteFields, rhythm: Rhythm, context: NoteContext): ChordDraft {
    const { previousChord } = context;
    const sharesOnset = fields.chord !== undefined && previousChord !== undefined;
    const isSmall = fields.type?.attributes.size ? SMALL_SIZES.includes(fields.type.attributes.size) : fields.cue;
    const chord: Draft<Chord> = {
        onset: sharesOnset ? previousChord.chord.onset : context.onset,
        duration: snapTime(rhythm.duration),
        staffIndex: registerStaff(fields.staff?.text, context.part) ?? 0,
        value: rhythm.value,
        dotCount: rhythm.dotCount || undefined,
        notes: [],
        rest: fields.rest && {
            noteIndex: context.noteIndex,
            isWholeMeasure: fields.rest.attributes.measure === 'yes' || !fields.type || undefined,
            isHidden: isHidden(element),
        },
        grace: fields.grace && (fields.grace.attributes.slash === 'yes' ? 'slashed' : 'plain'),
        isCueSize: isSmall && !fields.grace ? true : undefined,
        isSilent: fields.cue && true,
        stem: parseKeyword(fields.stem?.text, STEM_VALUES),
    };
    const voice = findFreeVoice(context.measure, fields.voice?.text.trim() || '1', chord.onset);
    const chordDraft: ChordDraft = {
        chord,
        voiceId: voice.id,
        noteDrafts: [],
        restDisplayPitch: fields.rest && readPitch(fields.rest, 'display-'),
        timeModification: rhythm.timeModification,
    };
    voice.chordDrafts.push(chordDraft);
    context.previousChord = chordDraft;
    if (!sharesOnset) {
        context.fileTime += rhythm.fileDuration;
        context.exactTime += rhythm.duration;
        context.onset = snapTime(context.exactTime);
    }
    return chordDraft;
}

function createNoteDraft(element: XmlElement, fields: NoteFields, context: NoteContext): NoteDraft {
    const pitch = fields.pitch && readPitch(fields.pitch, '');
    context.part.hasPitchedNotes ||= pitch !== undefined;
    context.part.hasUnpitchedNotes ||= pitch === undefined;
    return {
        note: {
            noteIndex: context.noteIndex,
            pitch,
            staffPosition: 0,
            accidental: fields.accidental && readAccidental(fields.accidental),
            notehead: fields.notehead && readNotehead(fields.notehead),
            isHidden: isHidden(element),
        },
        displayPitch: pitch ?? (fields.unpitched && readPitch(fields.unpitched, 'display-')),
        startsTie: false,
        stopsTie: false,
    };
}

/** Records how a later note of `chord` differs from the first. */
function addChordMemberFields(note: Draft<Note>, chord: Chord, rhythm: Rhythm, staffIndex: number | undefined): void {
    if (staffIndex !== undefined && staffIndex !== chord.staffIndex) {
        note.staffIndex = staffIndex;
    }
    if (snapTime(rhythm.duration) !== chord.duration) {
        note.duration = snapTime(rhythm.duration);
        if (rhythm.value >= QUARTER_VALUE !== chord.value >= QUARTER_VALUE) {
            note.notehead = { shape: 'normal', isFilled: rhythm.value >= QUARTER_VALUE, ...note.notehead };
        }
    }
}

function readRepeatedChild(
    child: XmlElement,
    chordDraft: ChordDraft,
    noteDraft: NoteDraft | undefined,
    context: NoteContext,
): void {
    if (child.name === 'beam') {
        context.part.hasBeams = true;
        chordDraft.beamValues ??= [];
        chordDraft.beamValues[(parseInteger(child.attributes.number, 1, MAX_BEAM_LEVEL) ?? 1) - 1] ??=
            child.text.trim();
    } else if (child.name === 'notations') {
        readNotations(child, { chordDraft, noteDraft, noteIndex: context.noteIndex, context });
    } else if (noteDraft) {
        noteDraft.startsTie ||= child.attributes.type === 'start';
        noteDraft.stopsTie ||= child.attributes.type === 'stop';
    }
}

export function readNote(element: XmlElement, context: NoteContext): void {
    const fields = collectNoteFields(element);
    const rhythm = readRhythm(fields, context);
    const { previousChord } = context;
    const joinsChord =
        fields.chord !== undefined &&
        previousChord !== undefined &&
        !fields.rest &&
        !previousChord.chord.rest &&
        !(previousChord.chord.grace && !fields.grace);
    const chordDraft = joinsChord ? previousChord : startChord(element, fields, rhythm, context);
    const noteDraft = fields.rest ? undefined : createNoteDraft(element, fields, context);
    if (noteDraft) {
        if (joinsChord) {
            const staffIndex = registerStaff(fields.staff?.text, context.part);
            addChordMemberFields(noteDraft.note, chordDraft.chord, rhythm, staffIndex);
        }
        chordDraft.noteDrafts.push(noteDraft);
        chordDraft.chord.notes.push(noteDraft.note);
    }
    for (const child of fields.repeatedChildren) {
        if (child.name === 'lyric') {
            readLyric(child, element, chordDraft, context.part);
        } else {
            readRepeatedChild(child, chordDraft, noteDraft, context);
        }
    }
}
