import { getMidiNoteNumber } from '../../model';
import type { SpannerPoint } from '../../model';
import { compareChords } from '../../model/traversal';
import type { ChordDraft, MeasureDraft, NoteDraft } from '../reading/drafts';
import { addSpanner } from './spannerList';
import type { SpannerList } from './spannerList';

interface OpenTie {
    readonly noteDraft: NoteDraft;
    readonly chordDraft: ChordDraft;
    readonly position: number;
    /** Absent when no notehead is drawn for the note. */
    readonly point: SpannerPoint | undefined;
    /** Quarter notes from the start of the score. */
    readonly endTime: number;
}

export interface TieTracker {
    readonly list: SpannerList;
    openTies: OpenTie[];
    /** Quarter notes from the start of the score to the current measure. */
    measureTime: number;
}

// Quarter notes; absorbs durations that the exporter rounded.
const ADJACENCY_TOLERANCE = 0.02;
const MAX_OPEN_TIE_COUNT = 64;

function isSamePitch({ displayPitch: first }: NoteDraft, { displayPitch: second }: NoteDraft): boolean {
    return first && second ? getMidiNoteNumber(first) === getMidiNoteNumber(second) : first === second;
}

/** A marked stop takes the best open tie of its pitch. Some exporters omit stops, so the next note of a voice counts too. */
function findOpenTie(tracker: TieTracker, chordDraft: ChordDraft, noteDraft: NoteDraft): OpenTie | undefined {
    const time = tracker.measureTime + chordDraft.chord.onset;
    const candidates = tracker.openTies.filter(
        (tie) =>
            tie.chordDraft !== chordDraft &&
            tie.endTime <= time + ADJACENCY_TOLERANCE &&
            isSamePitch(tie.noteDraft, noteDraft),
    );
    const adjacentTies = candidates.filter((tie) => time - tie.endTime <= ADJACENCY_TOLERANCE);
    const nextInVoice = adjacentTies.find((tie) => tie.chordDraft.voiceId === chordDraft.voiceId);
    if (!noteDraft.stopsTie) {
        return chordDraft.chord.grace ? undefined : nextInVoice;
    }
    const earlierInVoice = candidates.findLast((tie) => tie.chordDraft.voiceId === chordDraft.voiceId);
    return nextInVoice ?? adjacentTies[0] ?? earlierInVoice ?? candidates.at(-1);
}

/**
 * The notehead that a tie is drawn to. Notation programs tie two voices with a hidden note, which stands in for a
 * visible one of the same pitch.
 */
function findTiePoint(
    measure: MeasureDraft,
    position: number,
    { chord }: ChordDraft,
    noteDraft: NoteDraft,
): SpannerPoint | undefined {
    const staffIndex = noteDraft.note.staffIndex ?? chord.staffIndex;
    const visible = noteDraft.note.isHidden
        ? measure.voices
              .flatMap((voice) => voice.chordDrafts)
              .filter((other) => compareChords(other.chord, chord) === 0 && other.chord.staffIndex === staffIndex)
              .flatMap((other) => other.noteDrafts)
              .find((other) => !other.note.isHidden && isSamePitch(other, noteDraft))
        : noteDraft;
    return visible && { position, onset: chord.onset, staffIndex, noteIndex: visible.note.noteIndex };
}

function connectNote(
    tracker: TieTracker,
    measure: MeasureDraft,
    position: number,
    chordDraft: ChordDraft,
    noteDraft: NoteDraft,
): void {
    const { chord } = chordDraft;
    const { note } = noteDraft;
    const point = findTiePoint(measure, position, chordDraft, noteDraft);
    const tie = findOpenTie(tracker, chordDraft, noteDraft);
    if (tie) {
        const { note: firstNote, isTieDashed, tiePlacement } = tie.noteDraft;
        tracker.openTies.splice(tracker.openTies.indexOf(tie), 1);
        firstNote.isTiedToNext = true;
        firstNote.openTie = firstNote.openTie === 'before' ? 'before' : undefined;
        note.isTiedFromPrevious = true;
        // A hidden voice that only doubles a visible one has its ties hidden too.
        if (tie.point && point && !(firstNote.isHidden && note.isHidden)) {
            const lineStyle = isTieDashed ? 'dashed' : undefined;
            addSpanner(tracker.list, { kind: 'tie', lineStyle }, tie.point, point, tiePlacement);
        }
    } else if (noteDraft.stopsTie && !noteDraft.startsTie) {
        note.openTie ??= 'before';
    }
    if (noteDraft.startsTie) {
        // Stays open unless a later note takes the tie.
        note.openTie ??= 'after';
        const endTime = tracker.measureTime + chord.onset + (note.duration ?? chord.duration);
        tracker.openTies.push({ noteDraft, chordDraft, position, point, endTime });
        tracker.openTies.splice(0, tracker.openTies.length - MAX_OPEN_TIE_COUNT);
    }
}

/** Connects the ties that end in one measure of `duration` quarter notes. A tie reaches at most the next measure. */
export function connectTies(tracker: TieTracker, measure: MeasureDraft, position: number, duration: number): void {
    const hasTies = measure.voices.some((voice) =>
        voice.chordDrafts.some((draft) => draft.noteDrafts.some((note) => note.startsTie || note.stopsTie)),
    );
    if (hasTies || tracker.openTies.length > 0) {
        const chordDrafts = measure.voices
            .flatMap((voice) => voice.chordDrafts)
            .sort((first, second) => compareChords(first.chord, second.chord));
        for (const chordDraft of chordDrafts) {
            for (const noteDraft of chordDraft.noteDrafts) {
                if (noteDraft.startsTie || noteDraft.stopsTie || tracker.openTies.length > 0) {
                    connectNote(tracker, measure, position, chordDraft, noteDraft);
                }
            }
        }
        tracker.openTies = tracker.openTies.filter((tie) => tie.position === position);
    }
    tracker.measureTime += duration;
}
