import { createScoreLayout } from '../layout/scoreLayout';
import type { PartMeasure, Score, Voice } from '../model';
import type { Drawing } from './displayList';

const MAX_MEASURE_COUNT = 8;
// The card shows the first part that plays within this many measures.
const SEARCHED_MEASURE_COUNT = 3;
const DEFAULT_WIDTH_PX = 300;
const DEFAULT_STAFF_SPACE_PX = 5;

export interface OpeningOptions {
    readonly widthPx?: number;
    readonly staffSpacePx?: number;
}

function findOpeningPart(score: Score): number {
    const positions = score.header.measures.slice(0, SEARCHED_MEASURE_COUNT).map((_, index) => index + 1);
    const isPlaying = (voice: Voice): boolean => voice.staffIndex === 0 && voice.chords.some((chord) => !chord.rest);
    const partIndex = score.header.parts.findIndex((_, index) =>
        positions.some((position) => score.getPartMeasure(index, position).voices.some(isPlaying)),
    );
    return Math.max(0, partIndex);
}

/** Hides the notes that are written on another staff, and drops the words and marks. */
function reduceVoice(voice: Voice): Voice {
    const chords = voice.chords.map(({ lyrics: _lyrics, marks: _marks, ...chord }) => ({
        ...chord,
        staffIndex: 0,
        notes: chord.notes.map(({ fingerings: _fingerings, staffIndex = chord.staffIndex, ...note }) =>
            staffIndex === 0 ? note : { ...note, isHidden: true as const },
        ),
    }));
    return { ...voice, chords, tuplets: undefined };
}

function reduceMeasure({ staves, changes, voices, spanners }: PartMeasure): PartMeasure {
    return {
        staves: staves.slice(0, 1),
        changes: changes?.filter((change) => change.staffIndex === 0),
        voices: voices.filter((voice) => voice.staffIndex === 0).map(reduceVoice),
        spanners: spanners?.filter(({ kind, start, end }) => kind === 'tie' && start.staffIndex + end.staffIndex === 0),
    };
}

/** The first measures on one staff, notes only. The result is plain JSON. */
export function engraveOpening(score: Score, options: OpeningOptions = {}): Drawing {
    const partIndex = findOpeningPart(score);
    const excerpt: Score = {
        header: {
            ...score.header,
            parts: [{ ...score.header.parts[partIndex], staffCount: 1, restRanges: [] }],
            partGroups: [],
            measures: score.header.measures
                .slice(0, MAX_MEASURE_COUNT)
                .map((measure) => ({ ...measure, systemDirections: undefined, ending: undefined })),
        },
        getPartMeasure: (_, position) => reduceMeasure(score.getPartMeasure(partIndex, position)),
    };
    const layout = createScoreLayout(excerpt, {
        widthPx: options.widthPx ?? DEFAULT_WIDTH_PX,
        staffSpacePx: options.staffSpacePx ?? DEFAULT_STAFF_SPACE_PX,
    });
    const { displayList, widthPx, heightPx } = layout.engraveSystem(layout.findSystem(1));
    return { displayList, widthPx, heightPx };
}
