import type { PartMeasure } from '../model';
import { collectColumns, type Columns, createSprings } from './columns';
import { createLane, type Lane, separateLanes } from './lanes';
import type { MeasureSpacing, PartLayout } from './measureLayout';
import { layOutChordSymbols } from './passes/chordSymbols';
import { createChords } from './passes/chords';
import { reserveConnectorRoom } from './passes/connectorRoom';
import { reserveDynamics } from './passes/dynamics';
import { layOutInnerBarlines, layOutInnerSigns } from './passes/innerSigns';
import { layOutLyrics, measureLyricLead } from './passes/lyrics';
import { arrangeNoteColumns } from './passes/noteColumns';
import { positionRests } from './passes/restPositions';
import { assignStemSides } from './passes/stemDirections';

/** How closely the notes of a measure may be set. */
export interface Density {
    readonly noteGap: number;
    readonly gapBeforeBarline: number;
    /** The least fraction of its ideal width that a column keeps. */
    readonly minStretch: number;
}

/** The closest setting in which the columns still show the rhythm. */
export const NORMAL_DENSITY: Density = { noteGap: 0.42, gapBeforeBarline: 0.7, minStretch: 0.72 };
/** For a measure that is wider than the screen: crowded notes are easier to read than small ones. */
export const TIGHT_DENSITY: Density = { noteGap: 0.16, gapBeforeBarline: 0.4, minStretch: 0.3 };

const GAP_AFTER_BARLINE = 1;
const ACCIDENTAL_GAP_AFTER_BARLINE = 0.55;
// Keeps room for a whole-measure rest or a repeat sign.
const MIN_CONTENT_WIDTH = 3.5;

interface MeasureLanes {
    readonly notes: Lane[];
    readonly lyrics: Lane[];
    readonly symbols: Lane[];
}

/** The passes over one part's measure, in order. */
function layOutPart(
    source: PartMeasure,
    position: number,
    columns: Columns,
    lanes: MeasureLanes,
    density: Density,
): PartLayout {
    const staffLanes = source.staves.map(() => createLane(columns, density.noteGap, density.gapBeforeBarline));
    lanes.notes.push(...staffLanes);

    const { voices, chords } = createChords(source, columns);
    assignStemSides(voices, chords, source.staves.length);
    positionRests(chords);
    reserveConnectorRoom(voices, source, position);
    arrangeNoteColumns(chords, staffLanes);
    const innerSigns = layOutInnerSigns(source, columns, staffLanes);
    const innerBarlines = layOutInnerBarlines(source, columns, staffLanes);
    const syllables = layOutLyrics(voices, columns, lanes.lyrics);
    const chordSymbols = layOutChordSymbols(source, columns, lanes.symbols);
    reserveDynamics(source, columns, lanes.symbols);
    return { source, voices, chords, syllables, innerSigns, innerBarlines, chordSymbols };
}

/** Lays out one measure of the given parts on shared columns. The result holds for any viewport. */
export function computeMeasureSpacing(
    measures: readonly PartMeasure[],
    position: number,
    duration: number,
    density: Density,
): MeasureSpacing {
    const columns = collectColumns(measures, duration);
    const lanes: MeasureLanes = { notes: [], lyrics: [], symbols: [] };
    const parts = measures.map((measure) => layOutPart(measure, position, columns, lanes, density));
    const noteLead = lanes.notes.reduce(
        (lead, lane) => Math.max(lead, (lane.left[0] ?? 0) + ACCIDENTAL_GAP_AFTER_BARLINE),
        GAP_AFTER_BARLINE,
    );
    const springs = createSprings(columns, measures, density.minStretch);
    if (springs.length === 1) {
        springs[0].minimum = Math.max(springs[0].minimum, MIN_CONTENT_WIDTH);
    }
    separateLanes(springs, [...lanes.notes, ...lanes.lyrics, ...lanes.symbols], noteLead);
    return { parts, onsets: columns.onsets, springs, noteLead, lyricLead: measureLyricLead(lanes.lyrics) };
}
