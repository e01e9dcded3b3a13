import { clamp } from '../../notation/anchors/geometry';
import { findSeekEntryIndex, isIndexInSpan, resolveLoopSpan, type Loop, type LoopSpan } from '../loop';
import { convertTempoToRate, WRITTEN_TEMPO_PCT } from '../tempo';
import type { Timeline } from '../timeline/timeline';
import { blendPace, type PaceObservations } from './pace';

const NUDGE_RATIO = 1.1;
/** Eleven nudges reach about a third of the pace, or three times it. */
const MAX_NUDGE_COUNT = 11;
/** A drag that implies a pace further than this factor from the current one is a skip, not a correction. */
const MAX_CORRECTION_RATIO = 3;

export type NudgeDirection = 'slower' | 'faster';

export interface MeasurePoint {
    readonly measure: number;
    /** From 0 at the start of the measure to 1 at its end. */
    readonly fraction: number;
}

export interface ScrollStep {
    readonly measure: number;
    /** From now. Negative for the measure in progress. */
    readonly startMs: number;
    readonly durationMs: number;
}

interface ScrollRunListener {
    onObserve(observations: PaceObservations): void;
    onLoopTurn(): void;
}

/**
 * The position and speed of auto-scroll, in playback order. It has no clock: the caller advances it by the time spent
 * scrolling, so a pause cannot be learned. Each correction reports the measures passed since the previous one.
 */
export class ScrollRun {
    tempoPct = WRITTEN_TEMPO_PCT;
    /** Entry indices from the previous correction to the entry in progress, which is last. */
    private path = [0];
    /** Where the previous correction was, within the first entry of `path`. */
    private pathStartFraction = 0;
    private fraction = 0;
    /** Nudges towards faster minus nudges towards slower. */
    private nudgeCount = 0;
    private loopSpan: LoopSpan | null = null;
    private readonly paceSeconds: number[];

    /** `paceSeconds` has one value per written measure, at 100% tempo. */
    constructor(
        private readonly timeline: Timeline,
        paceSeconds: readonly number[],
        private readonly listener: ScrollRunListener,
    ) {
        this.paceSeconds = [...paceSeconds];
    }

    getEntryIndex(): number {
        return this.path[this.path.length - 1];
    }

    getPoint(): MeasurePoint {
        return { measure: this.getMeasure(this.getEntryIndex()), fraction: this.fraction };
    }

    /** The factor by which nudges have changed the pace. */
    getSpeed(): number {
        return NUDGE_RATIO ** this.nudgeCount;
    }

    isFinished(): boolean {
        return this.fraction >= 1;
    }

    setLoop(loop: Loop | null): void {
        this.loopSpan = loop && resolveLoopSpan(this.timeline, loop, this.getEntryIndex());
        if (this.loopSpan && !isIndexInSpan(this.loopSpan, this.getEntryIndex())) {
            this.jumpToStart();
        }
    }

    advance(elapsedMs: number): void {
        let remainingMs = this.fraction * this.getDurationMs(this.getEntryIndex()) + elapsedMs;
        while (remainingMs >= this.getDurationMs(this.getEntryIndex())) {
            const entryIndex = this.getEntryIndex();
            const nextIndex = this.getNextIndex(entryIndex);
            if (nextIndex === null) {
                this.fraction = 1;
                return;
            }
            remainingMs -= this.getDurationMs(entryIndex);
            this.path.push(nextIndex);
            if (nextIndex <= entryIndex) {
                this.listener.onLoopTurn();
            }
        }
        this.fraction = remainingMs / this.getDurationMs(this.getEntryIndex());
    }

    /** The measure in progress and those that follow it, until they cover `horizonMs` or the score ends. */
    listSteps(horizonMs: number): ScrollStep[] {
        const steps: ScrollStep[] = [];
        let entryIndex: number | null = this.getEntryIndex();
        let startMs = -this.fraction * this.getDurationMs(entryIndex);
        while (entryIndex !== null && startMs < horizonMs) {
            const durationMs = this.getDurationMs(entryIndex);
            steps.push({ measure: this.getMeasure(entryIndex), startMs, durationMs });
            startMs += durationMs;
            entryIndex = this.getNextIndex(entryIndex);
        }
        return steps;
    }

    /** Changes the speed at once. The measures passed are observed at the new speed, which is the one the user plays. */
    nudge(direction: NudgeDirection): void {
        this.nudgeCount = clamp(this.nudgeCount + (direction === 'faster' ? 1 : -1), -MAX_NUDGE_COUNT, MAX_NUDGE_COUNT);
        this.reportObservations(this.path.slice(0, -1), 1);
        this.restartPath(this.getEntryIndex(), this.fraction);
    }

    /** Moves to where the user really is. The time since the previous correction is observed for the way there. */
    correct(target: MeasurePoint): void {
        const correctedPath = this.findPathTo(target.measure);
        if (!correctedPath) {
            this.jumpTo(target);
            return;
        }
        const ratio = this.measurePath(this.path, this.fraction) / this.measurePath(correctedPath, target.fraction);
        if (ratio >= 1 / MAX_CORRECTION_RATIO && ratio <= MAX_CORRECTION_RATIO) {
            const passedIndices = correctedPath.slice(0, -1);
            this.reportObservations(passedIndices, ratio);
            // The next pass of a loop or repeat already moves at the corrected pace.
            for (const measure of this.listMeasures(passedIndices)) {
                this.paceSeconds[measure - 1] *= blendPace(1, ratio);
            }
        }
        this.restartPath(correctedPath[correctedPath.length - 1], target.fraction);
    }

    /** Moves without treating the distance as pace: to reread, to skip, or while paused. */
    jumpTo({ measure, fraction }: MeasurePoint): void {
        const entryIndex = findSeekEntryIndex(this.timeline, this.loopSpan, measure, this.getEntryIndex());
        if (this.loopSpan && !isIndexInSpan(this.loopSpan, entryIndex)) {
            this.jumpToStart();
        } else {
            this.flushObservations();
            this.restartPath(entryIndex, fraction);
        }
    }

    /** To the start of the loop or of the score. */
    jumpToStart(): void {
        this.flushObservations();
        this.restartPath(this.loopSpan?.firstIndex ?? 0, 0);
    }

    /** Reports the measures that have passed at a nudged speed since the last correction. */
    flushObservations(): void {
        if (this.nudgeCount !== 0) {
            this.reportObservations(this.isFinished() ? this.path : this.path.slice(0, -1), 1);
        }
        this.restartPath(this.getEntryIndex(), this.fraction);
    }

    private restartPath(entryIndex: number, fraction: number): void {
        this.path = [entryIndex];
        this.fraction = this.pathStartFraction = fraction;
    }

    private getMeasure(entryIndex: number): number {
        return this.timeline.entries[entryIndex].position;
    }

    private listMeasures(entryIndices: readonly number[]): number[] {
        return [...new Set(entryIndices.map((entryIndex) => this.getMeasure(entryIndex)))];
    }

    private getPaceSeconds(entryIndex: number): number {
        return this.paceSeconds[this.getMeasure(entryIndex) - 1];
    }

    private getDurationMs(entryIndex: number): number {
        return (this.getPaceSeconds(entryIndex) * 1000) / this.getSpeed() / convertTempoToRate(this.tempoPct);
    }

    private getNextIndex(entryIndex: number): number | null {
        if (entryIndex === this.loopSpan?.lastIndex) {
            return this.loopSpan.firstIndex;
        }
        return entryIndex + 1 < this.timeline.entries.length ? entryIndex + 1 : null;
    }

    /** The pace in seconds from the previous correction to `endFraction` of the last entry of `path`. */
    private measurePath(path: readonly number[], endFraction: number): number {
        const seconds = path.map((entryIndex) => this.getPaceSeconds(entryIndex));
        const total = seconds.reduce((sum, value) => sum + value, 0);
        return total - this.pathStartFraction * seconds[0] - (1 - endFraction) * seconds[seconds.length - 1];
    }

    /** `path`, lengthened or shortened to end at `measure`. Null when a repeat, a jump or a correction lies between. */
    private findPathTo(measure: number): number[] | null {
        const path = [...this.path];
        const step = Math.sign(measure - this.getPoint().measure);
        for (let current = this.getPoint().measure; current !== measure; current += step) {
            const nextIndex = this.getNextIndex(path[path.length - 1]);
            if (step < 0) {
                path.pop();
            } else if (nextIndex !== null) {
                path.push(nextIndex);
            }
            if (path.length === 0 || this.getMeasure(path[path.length - 1]) !== current + step) {
                return null;
            }
        }
        return path;
    }

    /** The user took `ratio` times as long over these entries as the scroll does at its current speed. */
    private reportObservations(entryIndices: readonly number[], ratio: number): void {
        const observations = new Map(
            this.listMeasures(entryIndices).map((measure) => [
                measure,
                (this.paceSeconds[measure - 1] * ratio) / this.getSpeed(),
            ]),
        );
        if (observations.size > 0) {
            this.listener.onObserve(observations);
        }
    }
}
