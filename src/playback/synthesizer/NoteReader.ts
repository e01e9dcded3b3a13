import type { PartMeasure, Score } from '../../notation/model';
import { convertOnsetToMs, type Timeline } from '../timeline/timeline';
import { listMeasureStartTimes, PartDynamics } from './PartDynamics';
import { listMeasureNotes, type MeasureNote } from './measureNotes';
import { getChannelId } from './mixer';

const ONSET_TOLERANCE = 1e-6;
/** A piano has died away by then, so a longer tie is struck again. It also bounds how far ahead measures are read. */
const MAX_TIE_MS = 16_000;
const MAX_CACHED_ENTRY_COUNT = 16;

/** Times are on the timeline, in milliseconds. */
export interface NoteEvent {
    readonly note: MeasureNote;
    readonly channelId: string;
    /** Equal for the notes that a tie can join. */
    readonly tieKey: string;
    readonly startMs: number;
    /** The release of the last note that this one is tied to. */
    readonly endMs: number;
}

/** Reads the notes of one timeline entry at a time, so that the cost of starting does not grow with the score. */
export class NoteReader {
    private readonly cachedEvents = new Map<number, readonly NoteEvent[]>();
    private readonly partDynamics: readonly PartDynamics[];

    constructor(
        private readonly score: Score,
        private readonly timeline: Timeline,
    ) {
        const measureStartTimes = listMeasureStartTimes(score);
        this.partDynamics = score.header.parts.map((_, index) => new PartDynamics(score, index, measureStartTimes));
    }

    /** Sorted by start time. */
    readEvents(entryIndex: number): readonly NoteEvent[] {
        let events = this.cachedEvents.get(entryIndex);
        if (!events) {
            events = this.score.header.parts
                .flatMap((_, partIndex) => this.readPartEvents(partIndex, entryIndex))
                .sort((first, second) => first.startMs - second.startMs);
            if (this.cachedEvents.size >= MAX_CACHED_ENTRY_COUNT) {
                this.cachedEvents.clear();
            }
            this.cachedEvents.set(entryIndex, events);
        }
        return events;
    }

    private readNotes(partIndex: number, entryIndex: number): MeasureNote[] {
        const getMeasure = (position: number): PartMeasure => this.score.getPartMeasure(partIndex, position);
        return listMeasureNotes(this.timeline.entries[entryIndex], getMeasure, this.partDynamics[partIndex]);
    }

    private readPartEvents(partIndex: number, entryIndex: number): NoteEvent[] {
        const partId = this.score.header.parts[partIndex].id;
        const notes = this.readNotes(partIndex, entryIndex);
        return notes.map((note) => ({
            note,
            channelId: getChannelId(partId, note.staffIndex),
            tieKey: `${partIndex}/${note.midiNoteNumber}`,
            startMs: convertOnsetToMs(this.timeline.entries[entryIndex], note.onset),
            endMs: this.findEndMs(partIndex, entryIndex, notes, note),
        }));
    }

    /** Follows ties in playback order, so a tie into a second ending or back to a repeat holds too. */
    private findEndMs(
        partIndex: number,
        firstIndex: number,
        firstNotes: MeasureNote[],
        firstNote: MeasureNote,
    ): number {
        const { entries } = this.timeline;
        let last = { note: firstNote, notes: firstNotes, entryIndex: firstIndex };
        while (last.note.isTiedToNext && entries[last.entryIndex].startMs - entries[firstIndex].startMs < MAX_TIE_MS) {
            const reachesBarline = last.note.endOnset >= entries[last.entryIndex].durationQuarters - ONSET_TOLERANCE;
            const entryIndex = last.entryIndex + (reachesBarline ? 1 : 0);
            if (entryIndex === entries.length) {
                break;
            }
            const notes = reachesBarline ? this.readNotes(partIndex, entryIndex) : last.notes;
            const note = findTiedNote(notes, firstNote.midiNoteNumber, reachesBarline ? 0 : last.note.endOnset);
            if (!note) {
                break;
            }
            last = { note, notes, entryIndex };
        }
        return convertOnsetToMs(entries[last.entryIndex], last.note.releaseOnset);
    }
}

function findTiedNote(notes: readonly MeasureNote[], midiNoteNumber: number, onset: number): MeasureNote | undefined {
    return notes.find(
        (note) =>
            note.isTiedFromPrevious &&
            note.midiNoteNumber === midiNoteNumber &&
            Math.abs(note.onset - onset) < ONSET_TOLERANCE &&
            note.endOnset > onset + ONSET_TOLERANCE,
    );
}
