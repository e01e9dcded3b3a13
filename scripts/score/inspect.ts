import { formatPitch, getMidiNoteNumber } from '../../src/notation/model';
import type { Chord, PartMeasure, Score } from '../../src/notation/model';
import type { ParsedScore } from '../../src/notation/musicxml/parseScore';
import { transposeScore } from '../../src/notation/transposition/transposeScore';
import { buildTimeline } from '../../src/playback/timeline/timeline';
import type { ScoreOptions } from './options';
import { selectPartIds } from './selectParts';

export interface ScoreFacts {
    readonly title: string;
    readonly composer: string;
    readonly partNames: readonly string[];
    readonly measureCount: number;
    readonly measureLabels: readonly string[];
    readonly pitchedNoteCount: number;
    readonly unpitchedNoteCount: number;
    readonly restCount: number;
    readonly lyricSyllableCount: number;
    readonly lyricsText: string;
    readonly writtenTempoBpm: number;
    readonly keyFifths: number;
    readonly playbackOrder: readonly number[];
    readonly durationMs: number;
    readonly notes?: readonly NoteFacts[];
}

interface NoteFacts {
    readonly part: string;
    readonly measure: number;
    readonly onsetQuarters: number;
    readonly durationQuarters: number;
    readonly pitch: string;
    readonly midiNoteNumber: number;
    readonly accidental: string | null;
}

export interface LocatedMeasure {
    readonly partId: string;
    readonly position: number;
    readonly measure: PartMeasure;
    readonly chords: readonly Chord[];
}

/** Every measure of the given parts, part by part. */
export function listMeasures(score: Score, partIds?: readonly string[]): LocatedMeasure[] {
    const { header } = score;
    return selectPartIds(header, partIds).flatMap((partId) => {
        const partIndex = header.parts.findIndex((part) => part.id === partId);
        return header.measures.map((_, index) => {
            const measure = score.getPartMeasure(partIndex, index + 1);
            return { partId, position: index + 1, measure, chords: measure.voices.flatMap((voice) => voice.chords) };
        });
    });
}

function listNoteFacts({ partId, position, measure, chords }: LocatedMeasure): NoteFacts[] {
    return chords
        .flatMap((chord) => chord.notes.map((note) => ({ chord, note })))
        .sort((first, second) => first.note.noteIndex - second.note.noteIndex)
        .flatMap(({ chord, note }) => {
            if (!note.pitch) {
                return [];
            }
            const { transposition } = measure.staves[note.staffIndex ?? chord.staffIndex];
            return {
                part: partId,
                measure: position,
                onsetQuarters: chord.onset,
                durationQuarters: note.duration ?? chord.duration,
                pitch: formatPitch(note.pitch),
                midiNoteNumber: getMidiNoteNumber(note.pitch) + (transposition?.semitones ?? 0),
                accidental: note.isHidden ? null : (note.accidental?.name ?? null),
            };
        });
}

/** Counts cover all parts. `partIds` selects the parts whose notes are listed, and the part whose key is given. */
export function inspectScore(
    parsedScore: ParsedScore,
    options: Pick<ScoreOptions, 'partIds' | 'semitones'> & { readonly includesNotes: boolean },
): ScoreFacts {
    const score = transposeScore(parsedScore, { semitones: options.semitones });
    const { header } = score;
    const chords = listMeasures(score).flatMap((measure) => measure.chords);
    const notes = chords.flatMap((chord) => chord.notes);
    const pitchedNoteCount = notes.filter((note) => note.pitch).length;
    const selectedMeasures = listMeasures(score, options.partIds);
    const timeline = buildTimeline(header);
    return {
        title: header.title,
        composer: header.composer,
        partNames: parsedScore.declaredPartNames,
        measureCount: header.measures.length,
        measureLabels: header.measures.map((measure) => measure.label),
        pitchedNoteCount,
        unpitchedNoteCount: notes.length - pitchedNoteCount,
        restCount: chords.filter((chord) => chord.rest).length,
        lyricSyllableCount: parsedScore.lyricSyllableCount,
        lyricsText: parsedScore.lyricsText,
        writtenTempoBpm: header.writtenTempoBpm,
        keyFifths: selectedMeasures[0].measure.staves[0].key.fifths,
        playbackOrder: timeline.entries.map((entry) => entry.position),
        durationMs: Math.round(timeline.durationMs),
        notes: options.includesNotes ? selectedMeasures.flatMap(listNoteFacts) : undefined,
    };
}
