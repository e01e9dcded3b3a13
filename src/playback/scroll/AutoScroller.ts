import { createStore } from 'zustand/vanilla';
import type { MeasureSummary } from '../../notation/model';
import type { Loop } from '../loop';
import { computeNextPassTempo, WRITTEN_TEMPO_PCT, type SpeedTrainer } from '../tempo';
import type { Timeline } from '../timeline/timeline';
import { ScrollRun, type NudgeDirection } from './ScrollRun';
import type { PaceObservations } from './pace';
import {
    convertPointToY,
    convertYToPoint,
    createKeyframe,
    type ScrollKeyframe,
    type SystemExtent,
} from './scrollGeometry';

const TICK_INTERVAL_MS = 100;
/** The UI thread keeps scrolling for this long when the JavaScript thread stalls. */
const KEYFRAME_HORIZON_MS = 4000;
const MIN_DRAG_PX = 4;
/** A drag back by more than this share of a system goes to an earlier line, so the user is rereading. */
const REREAD_SYSTEM_FRACTION = 0.75;

/** The scroll view, in content pixels. */
export interface ScrollSurface {
    /** The systems on and near the screen, from top to bottom. */
    listSystems(): readonly SystemExtent[];
    getReadingY(): number;
    /** Jumps to a measure that may be far from the screen. */
    showMeasure(measure: number): void;
    /** An empty list leaves the view to the user. */
    setKeyframes(keyframes: readonly ScrollKeyframe[]): void;
}

interface AutoScrollHost {
    /** Seconds per written measure at 100% tempo. */
    readPace(): readonly number[];
    onObserve(observations: PaceObservations): void;
    onTempoChange(tempoPct: number): void;
}

export interface AutoScrollSettings {
    readonly tempoPct: number;
    readonly loop: Loop | null;
    readonly trainer: SpeedTrainer | null;
}

interface AutoScrollState {
    readonly isRunning: boolean;
    readonly measure: number;
    /** The factor by which nudges have changed the pace in this run. */
    readonly speed: number;
}

function findSystem(systems: readonly SystemExtent[], measure: number): SystemExtent | undefined {
    return systems.find((system) => measure >= system.firstMeasure && measure <= system.lastMeasure);
}

/** Advances a ScrollRun in real time and turns it into keyframes. Its position is musical, so it survives a reflow. */
export class AutoScroller {
    readonly store = createStore<AutoScrollState>(() => ({ isRunning: false, measure: 1, speed: 1 }));
    private run: ScrollRun | null = null;
    private settings: AutoScrollSettings = { tempoPct: WRITTEN_TEMPO_PCT, loop: null, trainer: null };
    private timer: ReturnType<typeof setInterval> | null = null;
    private advancedAt = 0;
    private drag: { readonly readingY: number; readonly musicY: number } | null = null;

    constructor(
        private readonly measures: readonly MeasureSummary[],
        private readonly timeline: Timeline,
        private readonly surface: ScrollSurface,
        private readonly host: AutoScrollHost,
    ) {}

    /** Ends the current run, and cues a new one at the learned pace. `measure` gives way to a loop that excludes it. */
    beginRun(measure: number): void {
        this.run?.flushObservations();
        const run = new ScrollRun(this.timeline, this.host.readPace(), {
            onObserve: (observations) => this.host.onObserve(observations),
            onLoopTurn: () => this.handleLoopTurn(run),
        });
        run.tempoPct = this.settings.tempoPct;
        run.jumpTo({ measure, fraction: 0 });
        run.setLoop(this.settings.loop);
        this.run = run;
        this.advancedAt = Date.now();
        this.refresh();
    }

    endRun(): void {
        this.pause();
        this.run = null;
    }

    restart(): void {
        this.beginRun(this.settings.loop?.startMeasure ?? 1);
        this.surface.showMeasure(this.store.getState().measure);
    }

    /** Cues a new run at the current measure, after the stored pace has been replaced. */
    reloadPace(): void {
        if (this.run) {
            this.beginRun(this.run.getPoint().measure);
        }
    }

    resume(): void {
        if (this.run?.isFinished()) {
            this.restart();
        }
        this.advancedAt = Date.now();
        this.timer ??= setInterval(() => this.refresh(), TICK_INTERVAL_MS);
        this.refresh();
    }

    pause(): void {
        this.advance();
        this.stopTimer();
        this.refresh();
    }

    toggle(): void {
        if (this.timer) {
            this.pause();
        } else {
            this.resume();
        }
    }

    /** False without a run, and once the run has reached the end of the score. */
    hasMusicLeft(): boolean {
        return this.run !== null && !this.run.isFinished();
    }

    nudge(direction: NudgeDirection): void {
        this.advance();
        this.run?.nudge(direction);
        this.refresh();
    }

    setSettings(settings: AutoScrollSettings): void {
        this.advance();
        const hasLoopChanged = settings.loop !== this.settings.loop;
        this.settings = settings;
        if (this.run) {
            this.run.tempoPct = settings.tempoPct;
            if (hasLoopChanged) {
                this.run.setLoop(settings.loop);
            }
            this.refresh();
        }
    }

    /** The run keeps advancing during a drag, because the user keeps playing. */
    beginDrag(): void {
        if (!this.run) {
            return;
        }
        const point = this.run.getPoint();
        const system = findSystem(this.surface.listSystems(), point.measure);
        const readingY = this.surface.getReadingY();
        this.drag = { readingY, musicY: system ? convertPointToY(this.measures, system, point) : readingY };
        this.refresh();
    }

    endDrag(): void {
        const { run, drag } = this;
        this.drag = null;
        if (!run || !drag) {
            return;
        }
        this.advance();
        const systems = this.surface.listSystems();
        const readingY = this.surface.getReadingY();
        const distance = readingY - drag.readingY;
        if (Math.abs(distance) >= MIN_DRAG_PX && systems.length > 0) {
            // Near the top of the score the music is not yet on the reading line. It never moves against the drag.
            const y = distance > 0 ? Math.max(readingY, drag.musicY) : Math.min(readingY, drag.musicY);
            const system = systems.findLast(({ top }) => top <= y) ?? systems[0];
            const target = convertYToPoint(this.measures, system, y);
            if (this.timer && -distance <= system.height * REREAD_SYSTEM_FRACTION) {
                run.correct(target);
            } else {
                run.jumpTo(target);
            }
        }
        this.refresh();
    }

    /** Publishes the position. Call it whenever content coordinates have changed. */
    refresh(): void {
        const { run } = this;
        if (!run) {
            return;
        }
        this.advance();
        if (run.isFinished()) {
            this.stopTimer();
        }
        const isRunning = this.timer !== null;
        this.surface.setKeyframes(isRunning && !this.drag ? this.createKeyframes(run) : []);
        this.store.setState({ isRunning, measure: run.getPoint().measure, speed: run.getSpeed() });
    }

    private advance(): void {
        const now = Date.now();
        const elapsedMs = now - this.advancedAt;
        this.advancedAt = now;
        if (this.timer) {
            this.run?.advance(Math.max(0, elapsedMs));
        }
    }

    private stopTimer(): void {
        if (this.timer) {
            clearInterval(this.timer);
            this.timer = null;
            this.run?.flushObservations();
        }
    }

    private handleLoopTurn(run: ScrollRun): void {
        const tempoPct = computeNextPassTempo(run.tempoPct, this.settings.trainer);
        if (tempoPct !== run.tempoPct) {
            run.tempoPct = tempoPct;
            this.host.onTempoChange(tempoPct);
        }
    }

    /** Stops at the first measure that is not laid out, since its position is only an estimate. */
    private createKeyframes(run: ScrollRun): ScrollKeyframe[] {
        const steps = run.listSteps(KEYFRAME_HORIZON_MS);
        if (!findSystem(this.surface.listSystems(), steps[0].measure)) {
            this.surface.showMeasure(steps[0].measure);
        }
        const systems = this.surface.listSystems();
        const keyframes: ScrollKeyframe[] = [];
        for (const step of steps) {
            const system = findSystem(systems, step.measure);
            if (!system) {
                break;
            }
            keyframes.push(createKeyframe(this.measures, system, step, this.advancedAt));
        }
        return keyframes;
    }
}
