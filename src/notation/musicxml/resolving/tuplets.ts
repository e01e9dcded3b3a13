import type { Tuplet } from '../../model';
import { getWrittenDuration, snapTime } from '../../model/time';
import type { ChordDraft, TimeModification, TupletMark } from '../reading/drafts';

interface OpenTuplet extends TimeModification {
    readonly mark: TupletMark;
    readonly firstChordIndex: number;
    readonly depth: number;
}

const MAX_TUPLET_DEPTH = 6;
const TRIPLET: TimeModification = { actualCount: 3, normalCount: 2 };

/** The chord's ratio without the 2:1 that a two-note tremolo adds. */
function getTupletRatio({ chord, timeModification }: ChordDraft): TimeModification | undefined {
    const isTwoNoteTremolo = chord.tremolo?.type === 'start' || chord.tremolo?.type === 'stop';
    if (!timeModification) {
        return undefined;
    }
    const actualCount = timeModification.actualCount / (isTwoNoteTremolo ? 2 : 1);
    return actualCount === timeModification.normalCount || !Number.isInteger(actualCount)
        ? undefined
        : { actualCount, normalCount: timeModification.normalCount };
}

/** A note's ratio is the product of all the tuplets around it, so the outer ones are divided out. */
function openTuplet(mark: TupletMark, draft: ChordDraft, index: number, outer: readonly OpenTuplet[]): OpenTuplet {
    const ratio = getTupletRatio(draft) ?? TRIPLET;
    const divideCount = (key: keyof TimeModification): number => {
        const count = outer.reduce((quotient, tuplet) => quotient / tuplet[key], ratio[key]);
        return Number.isInteger(count) && count > 1 ? count : ratio[key];
    };
    return {
        mark,
        firstChordIndex: index,
        depth: outer.length,
        actualCount: mark.actualCount ?? divideCount('actualCount'),
        normalCount: mark.normalCount ?? divideCount('normalCount'),
    };
}

function closeTuplet(tuplet: OpenTuplet, lastChordIndex: number): Tuplet {
    const { mark, firstChordIndex, depth, actualCount, normalCount } = tuplet;
    const numbers = mark.shownNumbers === 'both' ? `${actualCount}:${normalCount}` : String(actualCount);
    const label = mark.shownNumbers === 'none' ? '' : numbers;
    return { firstChordIndex, lastChordIndex, depth, label, hasBracket: mark.hasBracket, placement: mark.placement };
}

/** Pairs the file's tuplet marks in one voice. An unclosed tuplet ends with its last modified note. */
export function pairTupletMarks(chordDrafts: readonly ChordDraft[]): Tuplet[] {
    const tuplets: Tuplet[] = [];
    const openTuplets: OpenTuplet[] = [];
    const closeFrom = (depth: number, lastChordIndex: number): void => {
        tuplets.push(...openTuplets.splice(depth).map((tuplet) => closeTuplet(tuplet, lastChordIndex)));
    };
    chordDrafts.forEach((draft, index) => {
        if (openTuplets.length > 0 && !draft.timeModification && !draft.chord.grace && !draft.tupletMarks) {
            closeFrom(0, index - 1);
        }
        for (const mark of draft.tupletMarks ?? []) {
            const depth = openTuplets.findIndex((tuplet) => tuplet.mark.number === mark.number);
            if (mark.type === 'stop' && depth >= 0) {
                closeFrom(depth, index);
            } else if (mark.type === 'start' && openTuplets[depth]?.firstChordIndex !== index) {
                closeFrom(depth >= 0 ? depth : MAX_TUPLET_DEPTH, Math.max(index - 1, 0));
                openTuplets.push(openTuplet(mark, draft, index, openTuplets));
            }
        }
    });
    closeFrom(0, chordDrafts.length - 1);
    return tuplets.filter(
        (tuplet) => tuplet.lastChordIndex >= tuplet.firstChordIndex && (tuplet.label || tuplet.hasBracket),
    );
}

/** Finds the tuplets of a voice from its durations alone: each ends when it fills a whole number of plain values. */
export function deriveTuplets(chordDrafts: readonly ChordDraft[]): Tuplet[] {
    const tuplets: Tuplet[] = [];
    let firstChordIndex = 0;
    let writtenDuration = 0;
    chordDrafts.forEach((draft, index) => {
        const ratio = getTupletRatio(draft);
        if (draft.chord.grace) {
            return;
        }
        if (!ratio) {
            writtenDuration = 0;
            return;
        }
        firstChordIndex = writtenDuration === 0 ? index : firstChordIndex;
        writtenDuration += getWrittenDuration(draft.chord);
        const unitDuration = snapTime(writtenDuration / ratio.actualCount);
        const firstDuration = getWrittenDuration(chordDrafts[firstChordIndex].chord);
        // A sextuplet of sixteenths passes through six thirty-seconds, which is not yet its end.
        if (
            Number.isInteger(Math.log2(unitDuration)) &&
            (ratio.actualCount % 2 === 1 || unitDuration >= firstDuration)
        ) {
            tuplets.push({ firstChordIndex, lastChordIndex: index, depth: 0, label: String(ratio.actualCount) });
            writtenDuration = 0;
        }
    });
    return tuplets;
}
