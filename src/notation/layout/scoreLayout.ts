import type { Drawing } from '../engraving/displayList';
import { engraveSystem } from '../engraving/engraveSystem';
import type { EngravedSystem, MeasureRange, SystemOverlays } from '../engraving/engravedSystem';
import { engraveTitleBlock, type ScoreTitles } from '../engraving/titleBlock';
import type { Score } from '../model';
import { breakSystems } from './breakSystems';
import { LruCache } from './lruCache';
import { listSlots, measureSlot } from './measureSlots';
import { selectParts } from './partSelection';
import { computeSystemFrame } from './systemFrame';
import { divideIntoWindows, findRangeIndex, joinSlots } from './windows';

export const DEFAULT_STAFF_SPACE_PX = 7.2;

const TYPICAL_STAFF_HEIGHT = 11;
const CACHED_STAVES = 64;
// In staff spaces. A narrower viewport, such as one that is not measured yet, shows this width scaled down.
const MIN_WIDTH = 20;

export interface ScoreLayoutOptions {
    readonly widthPx: number;
    readonly staffSpacePx: number;
    /** Defaults to all parts. */
    readonly partIds?: readonly string[];
    /** Measures that must not be folded into a multi-measure rest. */
    readonly unfoldedMeasures?: ReadonlySet<number>;
}

/** A score at one width. Nothing is read, broken or engraved until it is asked for. */
export interface ScoreLayout {
    /** Fixed ranges that cover the score. Each starts a system, and its breaks depend on its own measures only. */
    readonly windows: readonly MeasureRange[];
    readonly estimatedSystemHeightPx: number;
    listSystems(window: MeasureRange): readonly MeasureRange[];
    /** A position outside the score gives the first or last system. */
    findSystem(measure: number): MeasureRange;
    engraveSystem(system: MeasureRange, overlays?: SystemOverlays): EngravedSystem;
    /** `titles` replaces those of the score's header. */
    engraveTitle(titles?: Partial<ScoreTitles>): Drawing;
}

export function createScoreLayout(score: Score, options: ScoreLayoutOptions): ScoreLayout {
    const { widthPx, staffSpacePx } = options;
    const width = Math.max(MIN_WIDTH, widthPx / staffSpacePx);
    const selection = selectParts(score, options.partIds);
    const slots = listSlots(selection, options.unfoldedMeasures);
    const windows = divideIntoWindows(selection, slots, width);
    const firstFrame = computeSystemFrame(selection, width, true);
    const laterFrame = computeSystemFrame(selection, width, false);
    const systemsByWindow = new Map<number, readonly MeasureRange[]>();
    const engravedSystems = new LruCache<number, EngravedSystem>(Math.ceil(CACHED_STAVES / selection.staffCount));

    function sliceSlots({ firstMeasure, lastMeasure }: MeasureRange): MeasureRange[] {
        return slots.slice(findRangeIndex(slots, firstMeasure), findRangeIndex(slots, lastMeasure) + 1);
    }

    function breakWindow(window: MeasureRange): MeasureRange[] {
        const windowSlots = sliceSlots(window);
        const startIndices = breakSystems(
            windowSlots.map((slot) => measureSlot(selection, slot)),
            {
                firstWidth:
                    width - laterFrame.rightMargin - (window.firstMeasure === 1 ? firstFrame : laterFrame).staffLeft,
                width: width - laterFrame.rightMargin - laterFrame.staffLeft,
            },
        );
        return joinSlots(windowSlots, startIndices);
    }

    function listSystems(window: MeasureRange): readonly MeasureRange[] {
        const systems = systemsByWindow.get(window.firstMeasure) ?? breakWindow(window);
        systemsByWindow.set(window.firstMeasure, systems);
        return systems;
    }

    function engrave(system: MeasureRange, overlays: SystemOverlays): EngravedSystem {
        const frame = system.firstMeasure === 1 ? firstFrame : laterFrame;
        return engraveSystem({ selection, slots: sliceSlots(system), frame, width, widthPx, staffSpacePx, overlays });
    }

    return {
        windows,
        estimatedSystemHeightPx: selection.staffCount * TYPICAL_STAFF_HEIGHT * staffSpacePx,
        listSystems,
        findSystem(measure) {
            const systems = listSystems(windows[findRangeIndex(windows, measure)]);
            return systems[findRangeIndex(systems, measure)];
        },
        engraveSystem: (system, overlays) =>
            overlays?.attachments?.length || overlays?.requiredStaves?.length
                ? engrave(system, overlays)
                : engravedSystems.getOrCreate(system.firstMeasure, () => engrave(system, {})),
        engraveTitle: (titles) => engraveTitleBlock({ ...score.header, ...titles }, widthPx),
    };
}

/** Reads the whole score. */
export function listAllSystems(layout: ScoreLayout): MeasureRange[] {
    return layout.windows.flatMap((window) => layout.listSystems(window));
}
