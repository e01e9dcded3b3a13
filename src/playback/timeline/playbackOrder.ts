import type { MeasureSummary } from '../../notation/model';
import { findRepeats } from './repeats';
import type { Repeat, RepeatStructure } from './repeats';

export interface PlaybackStep {
    /** The 1-based position of the written measure. */
    readonly position: number;
    /** From 1: the verse to sing. */
    readonly pass: number;
}

interface Player {
    readonly measures: readonly MeasureSummary[];
    readonly structure: RepeatStructure;
    readonly segnoIndices: readonly number[];
    readonly codaIndices: readonly number[];
    /** The pass under way in each repeat that has returned at least once. */
    readonly passes: Map<Repeat, number>;
    /** The indices of the jumps already taken; each is taken once. */
    readonly takenJumps: Set<number>;
    /** The index of the D.C. or D.S. whose passage is being replayed; -1 otherwise. */
    replayEndIndex: number;
}

// Nested repeats multiply. Past either limit, the rest is played without repeats.
const MAX_EXPANSION_FACTOR = 100;
const MAX_EXPANDED_LENGTH = 50_000;

/** A file may hold several movements, each numbered from 1. Repeats and jumps stay within their own. */
function splitMovements(measures: readonly MeasureSummary[]): MeasureSummary[][] {
    const movements: MeasureSummary[][] = [[]];
    let awaitsJump = false;
    measures.forEach((measure, index) => {
        const previous = measures[index - 1];
        const isRenumbered = Number(measure.label) <= 1 && Number(previous?.label) > 1;
        // A trio may be numbered afresh, after its minuet's Fine or closing repeat, and still lead back to the minuet.
        if (isRenumbered && !awaitsJump && (!previous.repeatCount || previous.navigation?.daCapo)) {
            movements.push([]);
        }
        movements[movements.length - 1].push(measure);
        const { fine, toCoda, daCapo, dalSegno } = measure.navigation ?? {};
        awaitsJump = (awaitsJump || (fine ?? toCoda) !== undefined) && (daCapo ?? dalSegno) === undefined;
    });
    return movements;
}

function isSkipped(player: Player, repeat: Repeat, index: number): boolean {
    return index <= player.replayEndIndex && !repeat.repeatsAfterJump;
}

/** Moves past the endings that the current pass does not play. After a jump, only the last ending is played. */
function skipEndings(player: Player, startIndex: number): number {
    let index = startIndex;
    for (let ending = player.structure.endings.get(index); ending; ending = player.structure.endings.get(index)) {
        const { repeat, passes, lastIndex } = ending;
        const pass = isSkipped(player, repeat, index) ? repeat.passCount : (player.passes.get(repeat) ?? 1);
        // Endings that nothing returns to would otherwise never be heard.
        const isUnconditional = !repeat.hasReturn && index > player.replayEndIndex;
        if (passes.includes(pass) || isUnconditional) {
            break;
        }
        index = lastIndex + 1;
    }
    return index;
}

function takeRepeat(player: Player, index: number): number | undefined {
    const repeat = player.structure.byClosingSign.get(index);
    const pass = (repeat && player.passes.get(repeat)) ?? 1;
    if (!repeat || pass >= repeat.passCount || isSkipped(player, repeat, index)) {
        return undefined;
    }
    for (const inner of player.passes.keys()) {
        if (inner.startIndex >= repeat.startIndex && inner.endIndex <= repeat.endIndex) {
            player.passes.delete(inner);
        }
    }
    player.passes.set(repeat, pass + 1);
    return repeat.startIndex;
}

/** The sign called `name` among `indices`, or else the first of them. */
function findSign(player: Player, kind: 'segno' | 'coda', name: string, indices: number[]): number | undefined {
    return indices.find((index) => player.measures[index].navigation?.[kind] === name) ?? indices[0];
}

function takeJump(player: Player, index: number): number | undefined {
    const { measures, replayEndIndex } = player;
    const { navigation } = measures[index];
    if (!navigation) {
        return undefined;
    }
    if (index <= replayEndIndex && navigation.fine) {
        return measures.length;
    }
    if (index <= replayEndIndex && navigation.toCoda !== undefined) {
        // A coda without a sign starts right after the jump.
        const laterIndices = player.codaIndices.filter((codaIndex) => codaIndex > replayEndIndex);
        return findSign(player, 'coda', navigation.toCoda, laterIndices) ?? replayEndIndex + 1;
    }
    if (player.takenJumps.has(index) || (!navigation.daCapo && navigation.dalSegno === undefined)) {
        return undefined;
    }
    const earlierIndices = player.segnoIndices.filter((segnoIndex) => segnoIndex <= index).reverse();
    const target =
        navigation.dalSegno === undefined ? 0 : findSign(player, 'segno', navigation.dalSegno, earlierIndices);
    if (target !== undefined) {
        player.takenJumps.add(index);
        player.replayEndIndex = index;
        player.passes.clear();
    }
    return target;
}

/** The indices of one movement's measures in the order played. */
function expandMovement(measures: readonly MeasureSummary[]): number[] {
    const player: Player = {
        measures,
        structure: findRepeats(measures),
        segnoIndices: [...measures.keys()].filter((index) => measures[index].navigation?.segno !== undefined),
        codaIndices: [...measures.keys()].filter((index) => measures[index].navigation?.coda !== undefined),
        passes: new Map(),
        takenJumps: new Set(),
        replayEndIndex: -1,
    };
    const indices: number[] = [];
    const maxLength = Math.min(measures.length * MAX_EXPANSION_FACTOR, MAX_EXPANDED_LENGTH);
    for (let index = skipEndings(player, 0); index < measures.length;) {
        indices.push(index);
        const target = indices.length < maxLength ? (takeRepeat(player, index) ?? takeJump(player, index)) : undefined;
        index = skipEndings(player, target ?? index + 1);
    }
    return indices;
}

/** A measure's pass is the number of times it has been played. An ending keeps the pass that led into it. */
export function numberPasses(measures: readonly MeasureSummary[], positions: readonly number[]): PlaybackStep[] {
    const playCounts = new Map<number, number>();
    let pass = 1;
    return positions.map((position) => {
        const playCount = (playCounts.get(position) ?? 0) + 1;
        playCounts.set(position, playCount);
        pass = measures[position - 1].ending ? Math.max(pass, playCount) : playCount;
        return { position, pass };
    });
}

/** Expands repeats, endings, D.C., D.S., Coda and Fine. After a jump, repeats are not taken again. */
export function computePlaybackOrder(measures: readonly MeasureSummary[]): PlaybackStep[] {
    let nextPosition = 1;
    const positions = splitMovements(measures).flatMap((movement) => {
        const firstPosition = nextPosition;
        nextPosition += movement.length;
        return expandMovement(movement).map((index) => firstPosition + index);
    });
    return numberPasses(measures, positions);
}
