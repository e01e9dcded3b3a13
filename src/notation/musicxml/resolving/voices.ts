import type { Chord, StaffChange, Voice } from '../../model';
import type { Draft } from '../../model/draft';
import { omitIfEmpty } from '../../model/draft';
import type { VoiceDraft } from '../reading/drafts';
import { resolveBeams } from './beams';
import type { AutomaticBeaming } from './beams';
import { deriveTuplets, pairTupletMarks } from './tuplets';

export interface VoiceOptions {
    /** The measure's length in quarter notes. */
    readonly duration: number;
    /** Absent when the file has its own beams. */
    readonly beaming: AutomaticBeaming | undefined;
    readonly hasTupletMarks: boolean;
    /** By staff index. */
    readonly hasSlashNoteheads: readonly boolean[];
    readonly changes: readonly StaffChange[] | undefined;
}

const WHOLE_VALUE = 1;

/** Whether the voice is one rest that stands for the measure, whatever length the file gives it. */
export function isWholeMeasureRest({ chordDrafts }: VoiceDraft): boolean {
    const { rest, onset, value, dotCount } = chordDrafts[0].chord;
    const isWholeValue = value === WHOLE_VALUE && !dotCount;
    return chordDrafts.length === 1 && onset === 0 && rest !== undefined && (rest.isWholeMeasure ?? isWholeValue);
}

function hasInnerSign(staffIndex: number, { changes = [], duration }: VoiceOptions): boolean {
    return changes.some((change) => change.staffIndex === staffIndex && change.onset > 0 && change.onset < duration);
}

/** A centred whole-measure rest could fall on a clef or signature inside its measure. */
function moveRestToFirstBeat(chord: Draft<Chord>): void {
    chord.rest &&= { ...chord.rest, isWholeMeasure: undefined };
    chord.value = Math.min(chord.value, WHOLE_VALUE);
    chord.dotCount = undefined;
}

function findMainStaff(chords: readonly Chord[]): number {
    const chordCounts: number[] = [];
    let mainStaffIndex = chords[0].staffIndex;
    for (const { staffIndex } of chords) {
        chordCounts[staffIndex] = (chordCounts[staffIndex] ?? 0) + 1;
        if (chordCounts[staffIndex] > chordCounts[mainStaffIndex]) {
            mainStaffIndex = staffIndex;
        }
    }
    return mainStaffIndex;
}

/** A two-note tremolo that lacks one of its notes is drawn on a single stem. */
function repairTremolo(chords: Draft<Chord>[], index: number): void {
    const { tremolo } = chords[index];
    const isUnpairedStart = tremolo?.type === 'start' && chords[index + 1]?.tremolo?.type !== 'stop';
    const isUnpairedStop = tremolo?.type === 'stop' && chords[index - 1]?.tremolo?.type !== 'start';
    if (tremolo && (isUnpairedStart || isUnpairedStop)) {
        tremolo.type = 'single';
    }
}

function resolveVoice(draft: VoiceDraft, options: VoiceOptions): Draft<Voice> {
    const { id, chordDrafts } = draft;
    const chords = chordDrafts.map((chordDraft) => chordDraft.chord);
    const isWholeMeasure = isWholeMeasureRest(draft);
    chords.forEach((chord, index) => {
        if (chord.rest) {
            chord.rest.isWholeMeasure = isWholeMeasure || undefined;
            chord.duration = isWholeMeasure ? options.duration : chord.duration;
        }
        if (isWholeMeasure && hasInnerSign(chord.staffIndex, options)) {
            moveRestToFirstBeat(chord);
        }
        if (options.hasSlashNoteheads[chord.staffIndex]) {
            chord.notes.forEach((note) => (note.notehead ??= { shape: 'slash' }));
        }
        repairTremolo(chords, index);
    });
    const hasTuplets = chordDrafts.some((chordDraft) => chordDraft.timeModification ?? chordDraft.tupletMarks);
    const findTuplets = options.hasTupletMarks ? pairTupletMarks : deriveTuplets;
    return {
        id,
        staffIndex: findMainStaff(chords),
        chords,
        beamGroups: omitIfEmpty(resolveBeams(chordDrafts, options.beaming)),
        tuplets: hasTuplets ? omitIfEmpty(findTuplets(chordDrafts)) : undefined,
    };
}

export function resolveVoices(drafts: readonly VoiceDraft[], options: VoiceOptions): Draft<Voice>[] {
    return drafts
        .map((draft) => resolveVoice(draft, options))
        .sort((first, second) => Number.parseFloat(first.id) - Number.parseFloat(second.id) || 0);
}
