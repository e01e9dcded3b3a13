import type { MeasureSummary } from '../../notation/model';

/** A repeated passage. Indices count the measures of one movement from 0. */
export interface Repeat {
    readonly startIndex: number;
    /** The last measure of the passage, its endings included. */
    readonly endIndex: number;
    readonly passCount: number;
    readonly repeatsAfterJump: boolean;
    /** False for endings without a repeat sign. */
    readonly hasReturn: boolean;
}

export interface RepeatStructure {
    /** The repeat that a closing sign returns into, by the sign's measure index. */
    readonly byClosingSign: Map<number, Repeat>;
    /** By the index of each ending's first measure: its repeat, the passes that play it, and its last index. */
    readonly endings: Map<number, { repeat: Repeat; passes: readonly number[]; lastIndex: number }>;
}

interface EndingSpan {
    readonly firstIndex: number;
    readonly lastIndex: number;
    readonly passes: readonly number[];
}

/** The consecutive endings from `index` on. */
function listEndingSpans(measures: readonly MeasureSummary[], index: number): EndingSpan[] {
    const spans: EndingSpan[] = [];
    let firstIndex = index;
    for (let ending = measures[index].ending; ending; ending = measures[firstIndex]?.ending) {
        // Another first ending belongs to the next repeat.
        if (spans.length > 0 && ending.numbers.includes(1) && spans[0].passes.includes(1)) {
            break;
        }
        const lastIndex = Math.min(firstIndex + ending.last - ending.first, measures.length - 1);
        spans.push({ firstIndex, lastIndex, passes: ending.numbers });
        firstIndex = lastIndex + 1;
    }
    return spans;
}

/** Where the ending sends the player back. A repeat that both opens and closes inside it does not count. */
function findReturnIndex(measures: readonly MeasureSummary[], span: EndingSpan): number | undefined {
    let depth = 0;
    for (let index = span.firstIndex; index <= span.lastIndex; index++) {
        depth += measures[index].startsRepeat ? 1 : 0;
        if (measures[index].repeatCount && depth-- === 0) {
            return index;
        }
    }
    return undefined;
}

/** Records the endings from `index` on. Endings with no repeat sign are chosen by a D.C. or D.S. instead. */
function addEndings(
    measures: readonly MeasureSummary[],
    index: number,
    takeStartIndex: () => number,
    structure: RepeatStructure,
): Repeat {
    const spans = listEndingSpans(measures, index);
    const returns = spans.flatMap((span) => {
        const returnIndex = findReturnIndex(measures, span);
        return returnIndex === undefined ? [] : [{ span, returnIndex }];
    });
    const lastPass = Math.max(...spans.flatMap((span) => span.passes));
    // When the only marked ending returns, the last pass has no bracket.
    const hasUnmarkedPass = returns.length === spans.length && spans.length === 1;
    const repeat: Repeat = {
        startIndex: returns.length > 0 ? takeStartIndex() : index,
        endIndex: spans[spans.length - 1].lastIndex,
        passCount: hasUnmarkedPass ? lastPass + 1 : lastPass,
        hasReturn: returns.length > 0,
        repeatsAfterJump: returns.some(({ returnIndex }) => measures[returnIndex].repeatsAfterJump),
    };
    returns.forEach(({ returnIndex }) => structure.byClosingSign.set(returnIndex, repeat));
    spans.forEach(({ firstIndex, lastIndex, passes }) =>
        structure.endings.set(firstIndex, { repeat, passes, lastIndex }),
    );
    return repeat;
}

/**
 * Pairs closing signs with opening ones, which may nest. Without an opening sign, a repeat goes back to the end of
 * the previous one, or to the start.
 */
export function findRepeats(measures: readonly MeasureSummary[]): RepeatStructure {
    const structure: RepeatStructure = { byClosingSign: new Map(), endings: new Map() };
    const openIndices: number[] = [];
    let previousEndIndex = -1;
    measures.forEach(({ startsRepeat, ending, repeatCount, repeatsAfterJump = false }, index) => {
        const takeStartIndex = (): number => openIndices.pop() ?? Math.min(previousEndIndex + 1, index);
        if (ending && index > previousEndIndex) {
            previousEndIndex = addEndings(measures, index, takeStartIndex, structure).endIndex;
        }
        if (startsRepeat) {
            openIndices.push(index);
        }
        if (repeatCount && !structure.byClosingSign.has(index)) {
            const repeat = {
                startIndex: takeStartIndex(),
                endIndex: index,
                passCount: repeatCount,
                repeatsAfterJump,
                hasReturn: true,
            };
            structure.byClosingSign.set(index, repeat);
            previousEndIndex = Math.max(previousEndIndex, index);
        }
    });
    return structure;
}
