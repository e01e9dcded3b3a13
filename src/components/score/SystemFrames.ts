import { clamp } from '../../notation/anchors/geometry';
import type { MeasureRange } from '../../notation/engraving/engravedSystem';
import type { SystemFrame } from './scoreViewTypes';

export interface SystemMeasurer {
    readonly measureCount: number;
    findSystem(measure: number): MeasureRange;
    /** Engraves the system if needed. */
    getHeight(range: MeasureRange): number;
}

export function getFrameBottom(frame: SystemFrame): number {
    return frame.top + frame.height;
}

/**
 * The positions of one contiguous run of measured systems. The run grows in both directions from the system where it
 * started, so measuring never moves a system that is on screen. Everything outside the run is an estimate.
 */
export class SystemFrames {
    private frames: SystemFrame[];
    private readonly estimatedHeight: number;
    private readonly estimatedMeasuresPerSystem: number;

    /** `startTop` is the y of the score's first system. */
    constructor(
        private readonly measurer: SystemMeasurer,
        measure: number,
        startTop: number,
    ) {
        const range = measurer.findSystem(measure);
        this.estimatedHeight = measurer.getHeight(range);
        this.estimatedMeasuresPerSystem = range.lastMeasure - range.firstMeasure + 1;
        this.frames = [this.createFrame(range, startTop + this.estimateHeight(range.firstMeasure - 1))];
    }

    get first(): SystemFrame {
        return this.frames[0];
    }

    get last(): SystemFrame {
        return this.frames[this.frames.length - 1];
    }

    /** The y of the score's first system. */
    getStartTop(): number {
        return this.first.top - this.estimateHeight(this.first.firstMeasure - 1);
    }

    getEndBottom(): number {
        return getFrameBottom(this.last) + this.estimateHeight(this.measurer.measureCount - this.last.lastMeasure);
    }

    findMeasuredFrame(measure: number): SystemFrame | undefined {
        return this.frames.find((frame) => frame.firstMeasure <= measure && measure <= frame.lastMeasure);
    }

    /** Outside the run, every measure is its own frame with its share of the estimated height. */
    getFrame(measure: number): SystemFrame {
        const top =
            measure < this.first.firstMeasure
                ? this.first.top - this.estimateHeight(this.first.firstMeasure - measure)
                : getFrameBottom(this.last) + this.estimateHeight(measure - this.last.lastMeasure - 1);
        const estimate = { firstMeasure: measure, lastMeasure: measure, top, height: this.estimateHeight(1) };
        return this.findMeasuredFrame(measure) ?? estimate;
    }

    /** The measured frame that holds `y`, or the nearest one. */
    findFrameAt(y: number): SystemFrame {
        return this.frames.find((frame) => y < getFrameBottom(frame)) ?? this.last;
    }

    /** Starts a new run at the estimated position of `measure`. */
    restartAtMeasure(measure: number): void {
        const range = this.measurer.findSystem(measure);
        this.frames = [this.createFrame(range, this.getFrame(range.firstMeasure).top)];
    }

    /** Starts a new run when `y` is more than `maxDistance` away from the current one. */
    restartIfDistant(y: number, maxDistance: number): void {
        const distanceAbove = this.first.top - y;
        const distanceBelow = y - getFrameBottom(this.last);
        if (Math.max(distanceAbove, distanceBelow) <= maxDistance) {
            return;
        }
        const measure =
            distanceAbove > 0
                ? this.first.firstMeasure - distanceAbove / this.estimateHeight(1)
                : this.last.lastMeasure + distanceBelow / this.estimateHeight(1);
        this.restartAtMeasure(clamp(Math.round(measure), 1, this.measurer.measureCount));
    }

    /** Measures the systems from `top` to `bottom` and returns them. The top of the frame at `pivotY` stays put. */
    measureRange(top: number, bottom: number, pivotY: number): SystemFrame[] {
        const pivot = this.findFrameAt(pivotY);
        const measured = [this.createFrame(pivot, pivot.top)];
        for (let last = measured[0]; getFrameBottom(last) < bottom && last.lastMeasure < this.measurer.measureCount;) {
            last = this.createFrame(this.measurer.findSystem(last.lastMeasure + 1), getFrameBottom(last));
            measured.push(last);
        }
        while (measured[0].top > top && measured[0].firstMeasure > 1) {
            const range = this.measurer.findSystem(measured[0].firstMeasure - 1);
            measured.unshift(this.createFrame(range, measured[0].top - this.measurer.getHeight(range)));
        }
        this.mergeFrames(measured);
        const overlapping = measured.filter((frame) => frame.top < bottom && getFrameBottom(frame) > top);
        return overlapping.length > 0 ? overlapping : [this.findFrameAt(pivotY)];
    }

    shift(distance: number): void {
        this.frames = shiftFrames(this.frames, distance);
    }

    /** Replaces part of the run, and moves the rest of it to close any gap that a changed height leaves. */
    private mergeFrames(measured: readonly SystemFrame[]): void {
        const first = measured[0];
        const last = measured[measured.length - 1];
        const above = this.frames.filter((frame) => frame.lastMeasure < first.firstMeasure);
        const below = this.frames.filter((frame) => frame.firstMeasure > last.lastMeasure);
        this.frames = [
            ...shiftFrames(above, above.length > 0 ? first.top - getFrameBottom(above[above.length - 1]) : 0),
            ...measured,
            ...shiftFrames(below, below.length > 0 ? getFrameBottom(last) - below[0].top : 0),
        ];
    }

    private createFrame({ firstMeasure, lastMeasure }: MeasureRange, top: number): SystemFrame {
        return { firstMeasure, lastMeasure, top, height: this.measurer.getHeight({ firstMeasure, lastMeasure }) };
    }

    private estimateHeight(measureCount: number): number {
        return Math.round((measureCount * this.estimatedHeight) / this.estimatedMeasuresPerSystem);
    }
}

function shiftFrames(frames: SystemFrame[], distance: number): SystemFrame[] {
    return distance === 0 ? frames : frames.map((frame) => ({ ...frame, top: frame.top + distance }));
}
