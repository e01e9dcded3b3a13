import { diffArrays } from 'diff';
import { getMidiNoteNumber, SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from '../model';
import type { Score } from '../model';
import { runInSlices } from '../slicedTask';
import type { SlicedTask } from '../slicedTask';
import { alignNotes } from './alignNotes';
import { alignParts, listChangedPartIds, type PartPair } from './alignParts';
import type { NoteMapping } from './measureMappings';

export interface EditionAlignment {
    /** The new position of each old measure; null when it was removed. */
    readonly measures: (number | null)[];
    /** New part ids by old id, for the ids that changed. */
    readonly parts: Record<string, string>;
    /** The measures in which a note's index changed. */
    readonly notes: NoteMapping[];
}

interface MeasureContent {
    readonly position: number;
    /** One token per note, sorted. */
    readonly notes: readonly string[];
    /** Equal for measures with the same notes, in either edition. */
    readonly contentId: number;
}

/** Measures of the two editions that lie between the same two matches. */
interface Gap {
    readonly oldMeasures: readonly MeasureContent[];
    readonly newMeasures: readonly MeasureContent[];
}

type MeasureComparator = (oldMeasure: MeasureContent, newMeasure: MeasureContent) => boolean;

// The diff's cost grows with the square of the number of differences.
const MAX_EDIT_LENGTH = 500;
const MAX_SIMILARITY_COMPARISONS = 2500;
const TRITONE_SEMITONES = 6;
/** The share of notes that a corrected measure keeps, strictest first. */
const SIMILARITY_THRESHOLDS = [0.7, 0.4];

/** Pitches are taken without octaves and less `shiftSemitones`, so that an edition in another key still matches. */
function* listContents(
    score: Score,
    partIndices: readonly number[],
    shiftSemitones: number,
    contentIds: Map<string, number>,
): SlicedTask<MeasureContent[]> {
    const contents: MeasureContent[] = [];
    const measureCount = score.header.measures.length;
    for (let position = 1; position <= measureCount; position++) {
        const notes: string[] = [];
        partIndices.forEach((partIndex, pairIndex) => {
            for (const chord of score.getPartMeasure(partIndex, position).voices.flatMap((voice) => voice.chords)) {
                for (const { pitch, staffPosition } of chord.notes) {
                    const degree = pitch && (getMidiNoteNumber(pitch) - shiftSemitones) % SEMITONES_PER_OCTAVE;
                    notes.push(`${pairIndex}:${chord.onset}:${degree ?? staffPosition}`);
                }
            }
        });
        const signature = notes.sort().join();
        const contentId = contentIds.get(signature) ?? contentIds.size;
        contentIds.set(signature, contentId);
        contents.push({ position, notes, contentId });
        yield position / measureCount;
    }
    return contents;
}

/** The semitones, from -6 to 5, by which the key signature moved. */
function getKeyShift(oldScore: Score, newScore: Score): number {
    const shift = (newScore.header.key.fifths - oldScore.header.key.fifths) * STEPS_PER_OCTAVE;
    return shift - Math.floor((shift + TRITONE_SEMITONES) / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE;
}

/** The share of notes that two measures have in common, from 0 to 1. */
function computeSimilarity({ notes: first }: MeasureContent, { notes: second }: MeasureContent): number {
    let sharedCount = 0;
    for (let firstIndex = 0, secondIndex = 0; firstIndex < first.length && secondIndex < second.length;) {
        const [firstNote, secondNote] = [first[firstIndex], second[secondIndex]];
        sharedCount += Number(firstNote === secondNote);
        firstIndex += Number(firstNote <= secondNote);
        secondIndex += Number(firstNote >= secondNote);
    }
    return (2 * sharedCount) / (first.length + second.length || 1);
}

/** Records in `targets` the measures of `gap` that match, and returns the smaller gaps between them. */
function matchGap(gap: Gap, comparator: MeasureComparator, targets: (number | null)[]): Gap[] {
    const options = { comparator, maxEditLength: MAX_EDIT_LENGTH };
    const changes = diffArrays([...gap.oldMeasures], [...gap.newMeasures], options);
    if (!changes) {
        return [gap];
    }
    const gaps: { oldMeasures: MeasureContent[]; newMeasures: MeasureContent[] }[] = [];
    let openGap: (typeof gaps)[number] | undefined;
    let oldIndex = 0;
    let newIndex = 0;
    for (const { added, removed, count } of changes) {
        const oldMeasures = added ? [] : gap.oldMeasures.slice(oldIndex, (oldIndex += count));
        const newMeasures = removed ? [] : gap.newMeasures.slice(newIndex, (newIndex += count));
        if (!added && !removed) {
            oldMeasures.forEach((measure, index) => (targets[measure.position - 1] = newMeasures[index].position));
            openGap = undefined;
        } else if (openGap) {
            openGap.oldMeasures.push(...oldMeasures);
            openGap.newMeasures.push(...newMeasures);
        } else {
            openGap = { oldMeasures, newMeasures };
            gaps.push(openGap);
        }
    }
    return gaps;
}

/**
 * Matches identical measures, then similar ones between those. What is left pairs up in order: a measure that was
 * rewritten where it stood is still that measure.
 */
function* alignMeasures(whole: Gap): SlicedTask<(number | null)[]> {
    const targets: (number | null)[] = whole.oldMeasures.map(() => null);
    let gaps = matchGap(whole, (first, second) => first.contentId === second.contentId, targets);
    for (const threshold of SIMILARITY_THRESHOLDS) {
        const isSimilar: MeasureComparator = (first, second) => computeSimilarity(first, second) >= threshold;
        const remainingGaps: Gap[] = [];
        for (const gap of gaps) {
            const isSmall = gap.oldMeasures.length * gap.newMeasures.length <= MAX_SIMILARITY_COMPARISONS;
            remainingGaps.push(...(isSmall ? matchGap(gap, isSimilar, targets) : [gap]));
            yield 1;
        }
        gaps = remainingGaps;
    }
    for (const { oldMeasures, newMeasures } of gaps) {
        oldMeasures.forEach((measure, index) => (targets[measure.position - 1] = newMeasures[index]?.position ?? null));
    }
    return targets;
}

function* listNoteMappings(
    oldScore: Score,
    newScore: Score,
    pairs: readonly PartPair[],
    measures: readonly (number | null)[],
    shiftSemitones: number,
): SlicedTask<NoteMapping[]> {
    const mappings: NoteMapping[] = [];
    for (const [index, newPosition] of measures.entries()) {
        if (newPosition === null) {
            continue;
        }
        for (const { oldIndex, newIndex } of pairs) {
            const oldMeasure = oldScore.getPartMeasure(oldIndex, index + 1);
            const noteIndices = alignNotes(oldMeasure, newScore.getPartMeasure(newIndex, newPosition), shiftSemitones);
            if (noteIndices.some((target, noteIndex) => target !== noteIndex)) {
                mappings.push({ part: oldScore.header.parts[oldIndex].id, measure: index + 1, noteIndices });
            }
        }
        yield 1;
    }
    return mappings;
}

function* computeAlignment(oldScore: Score, newScore: Score): SlicedTask<EditionAlignment> {
    const pairs = alignParts(oldScore.header.parts, newScore.header.parts);
    const contentIds = new Map<string, number>();
    const oldIndices = pairs.map((pair) => pair.oldIndex);
    const newIndices = pairs.map((pair) => pair.newIndex);
    const oldMeasures = yield* listContents(oldScore, oldIndices, 0, contentIds);
    const oldContentCount = contentIds.size;
    const countMatches = (measures: readonly MeasureContent[]): number =>
        measures.filter((measure) => measure.contentId < oldContentCount).length;

    const unshiftedMeasures = yield* listContents(newScore, newIndices, 0, contentIds);
    // Another key signature means either a transposed edition or a corrected signature.
    const keyShift = getKeyShift(oldScore, newScore);
    const shiftedMeasures = keyShift === 0 ? [] : yield* listContents(newScore, newIndices, keyShift, contentIds);
    const isTransposed = countMatches(shiftedMeasures) > countMatches(unshiftedMeasures);
    const newMeasures = isTransposed ? shiftedMeasures : unshiftedMeasures;
    const measures = yield* alignMeasures({ oldMeasures, newMeasures });
    return {
        measures,
        notes: yield* listNoteMappings(oldScore, newScore, pairs, measures, isTransposed ? keyShift : 0),
        parts: listChangedPartIds(oldScore.header.parts, newScore.header.parts, pairs),
    };
}

/** Finds where each measure, part and note of `oldScore` is in its corrected edition `newScore`. */
export function alignEditions(oldScore: Score, newScore: Score): Promise<EditionAlignment> {
    return runInSlices(computeAlignment(oldScore, newScore));
}
