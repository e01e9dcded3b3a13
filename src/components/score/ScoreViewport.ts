import { clamp } from '../../notation/anchors/geometry';
import { findStaffBounds } from '../../notation/anchors/measureBox';
import type { StaffReference } from '../../notation/engraving/engravedSystem';
import type { ScoreLayout } from '../../notation/layout/scoreLayout';
import type { ScoreAnnotationIndex } from '../../services/annotations/annotationQueries';
import { SystemCache } from './SystemCache';
import { getFrameBottom, SystemFrames } from './SystemFrames';
import { findNextPageTop, findPreviousPageTop, VISIBILITY_TOLERANCE_PX } from './pageTurns';
import type { MountedSystem, PageDirection, ScoreInsets, ScrollToMeasureOptions, SystemFrame } from './scoreViewTypes';
import { findTileRange, type TileRange } from './tiles';

// Fractions of the viewport's height.
const OVERSCAN_RATIO = 0.75;
const END_PADDING_RATIO = 0.3;
const RESTART_DISTANCE_RATIO = 2;
// In staff spaces, shown above and below a staff that is scrolled into view.
const STAFF_MARGIN = 6;

export interface ViewportOptions {
    readonly layout: ScoreLayout;
    readonly partIds: readonly string[];
    readonly measureCount: number;
    readonly annotations: ScoreAnnotationIndex;
    readonly height: number;
    readonly insets: ScoreInsets;
    /** The content y of the first system: the top padding and the title. */
    readonly startTop: number;
}

export interface ScrollRequest {
    readonly offset: number;
    readonly animated: boolean;
}

export interface ViewportSnapshot {
    readonly layout: ScoreLayout;
    readonly systems: readonly (MountedSystem & TileRange)[];
    readonly contentHeight: number;
    /** The estimated content y of the first system, which changes when systems above the screen are measured. */
    readonly startTop: number;
    readonly topMeasure: number;
    /** A new object for each scroll that the view must perform once this snapshot is on screen. */
    readonly scrollRequest: ScrollRequest | null;
}

/** Survives a reflow. `fraction` is the part of a tall system that is above the screen; null is the title. */
export type ReadingPosition = { readonly measure: number; readonly fraction: number } | null;

/** Decides which systems are mounted and where, for one layout. It has no React or native dependency. */
export class ScoreViewport {
    private readonly cache: SystemCache;
    private readonly frames: SystemFrames;
    private offset = 0;
    private overscanRatio = 0;
    private minContentHeight = 0;
    private scrollRequest: ScrollRequest | null = null;
    private pin: { readonly measure: number; readonly staff: StaffReference } | null = null;
    private systems: ViewportSnapshot['systems'] = [];

    constructor(
        private options: ViewportOptions,
        public position: ReadingPosition,
    ) {
        this.cache = new SystemCache(options.layout, options.partIds, options.measureCount, options.annotations);
        this.frames = new SystemFrames(this.cache, position?.measure ?? 1, options.startTop);
        const frame = this.frames.first;
        const hiddenHeight = frame.height > this.getReadableHeight() ? (position?.fraction ?? 0) * frame.height : 0;
        this.jumpTo(position ? frame.top + hiddenHeight - options.insets.top : 0, 0);
    }

    get layout(): ScoreLayout {
        return this.options.layout;
    }

    getSnapshot(): ViewportSnapshot {
        const { systems, scrollRequest } = this;
        const topMeasure = this.position?.measure ?? 1;
        const startTop = this.frames.getStartTop();
        return {
            layout: this.layout,
            systems,
            scrollRequest,
            topMeasure,
            startTop,
            contentHeight: this.getContentHeight(),
        };
    }

    getFrame(measure: number): SystemFrame {
        return this.frames.getFrame(measure);
    }

    /** Applies options that need no reflow: `options.layout` must be the current one. */
    setOptions(options: ViewportOptions): void {
        const pinnedY = this.findPinnedY();
        this.options = options;
        this.cache.annotations = options.annotations;
        this.measureSystems(this.overscanRatio);
        const newPinnedY = this.findPinnedY();
        if (pinnedY !== null && newPinnedY !== null && pinnedY !== newPinnedY) {
            this.frames.shift(pinnedY - newPinnedY);
            // A short score must be able to scroll by the distance that keeps the staff still.
            this.minContentHeight = this.offset + options.height + newPinnedY - pinnedY;
        }
        this.mountSystems(this.overscanRatio);
    }

    /** A jump mounts only the screen, so that it shows at once. This adds the systems around it. */
    fillOverscan(): void {
        this.mountSystems(OVERSCAN_RATIO);
    }

    setOffset(offset: number): void {
        if (Math.abs(offset - this.offset) < 1) {
            return;
        }
        const hasMoved = Math.abs(offset - this.offset) > VISIBILITY_TOLERANCE_PX;
        this.offset = offset;
        this.frames.restartIfDistant(offset, this.options.height * RESTART_DISTANCE_RATIO);
        this.mountSystems(OVERSCAN_RATIO);
        if (hasMoved) {
            this.position = this.findReadingPosition();
        }
    }

    pinStaff(measure: number, staff: StaffReference): void {
        this.pin = { measure, staff };
    }

    scrollToMeasure(requestedMeasure: number, options: ScrollToMeasureOptions = {}): void {
        const measure = clamp(requestedMeasure, 1, this.options.measureCount);
        const isMounted = this.findMountedSystem(measure) !== undefined;
        if (!this.frames.findMeasuredFrame(measure)) {
            this.frames.restartAtMeasure(measure);
        }
        const frame = this.narrowToStaff(this.frames.getFrame(measure), options.staff);
        if (options.onlyIfHidden && isMounted && this.isVisible(frame)) {
            return;
        }
        const spareHeight = Math.max(0, this.getReadableHeight() - frame.height);
        const distanceFromTop = Math.min((options.viewportFraction ?? 0) * this.getReadableHeight(), spareHeight);
        const offset = frame.top - this.options.insets.top - distanceFromTop;
        if (isMounted && options.animated) {
            this.scrollRequest = { offset: this.clampOffset(offset), animated: true };
            return;
        }
        this.jumpTo(offset, isMounted ? OVERSCAN_RATIO : 0);
        this.position = distanceFromTop === 0 ? { measure, fraction: 0 } : this.findReadingPosition();
    }

    turnPage(direction: PageDirection): boolean {
        const area = { top: this.offset + this.options.insets.top, height: this.getReadableHeight() };
        const top = direction === 'next' ? findNextPageTop(this.frames, area) : findPreviousPageTop(this.frames, area);
        if (top === null) {
            return false;
        }
        this.jumpTo(top - this.options.insets.top, OVERSCAN_RATIO);
        this.position = this.findReadingPosition();
        return true;
    }

    private narrowToStaff(frame: SystemFrame, staffReference: StaffReference | undefined): SystemFrame {
        if (!staffReference || frame.height <= this.getReadableHeight()) {
            return frame;
        }
        const { system } = this.cache.getSystem(frame);
        const staff = findStaffBounds(system, staffReference);
        if (!staff) {
            return frame;
        }
        const top = frame.top + (staff.top - STAFF_MARGIN) * system.staffSpacePx;
        return { ...frame, top, height: (staff.height + 2 * STAFF_MARGIN) * system.staffSpacePx };
    }

    private jumpTo(offset: number, overscanRatio: number): void {
        this.offset = Math.round(offset);
        this.mountSystems(overscanRatio);
        // The end of the score is known only once it has been measured.
        if (this.clampOffset(this.offset) !== this.offset) {
            this.offset = this.clampOffset(this.offset);
            this.mountSystems(overscanRatio);
        }
        this.scrollRequest = { offset: this.offset, animated: false };
    }

    private clampOffset(offset: number): number {
        return clamp(offset, 0, this.getContentHeight() - this.options.height);
    }

    private measureSystems(overscanRatio: number): SystemFrame[] {
        const overscan = this.options.height * overscanRatio;
        const bottom = this.offset + this.options.height + overscan;
        return this.frames.measureRange(this.offset - overscan, bottom, this.offset + this.options.insets.top);
    }

    private mountSystems(overscanRatio: number): void {
        this.overscanRatio = overscanRatio;
        let frames = this.measureSystems(overscanRatio);
        if (this.correctStartTop()) {
            frames = this.measureSystems(overscanRatio);
        }
        const overscan = this.options.height * overscanRatio;
        this.systems = frames.map((frame) => {
            const { system, shapes } = this.cache.getSystem(frame);
            const top = this.offset - overscan - frame.top;
            const tileRange = findTileRange(system.heightPx, top, top + this.options.height + 2 * overscan);
            return { system, shapes, top: frame.top, ...tileRange };
        });
        this.cache.evictOutside({
            firstMeasure: frames[0].firstMeasure,
            lastMeasure: frames[frames.length - 1].lastMeasure,
        });
    }

    /**
     * The space above the measured systems is an estimate. Correcting it scrolls the view, which ends a fling, so it
     * waits until the first system is measured or the space runs out.
     */
    private correctStartTop(): boolean {
        const { first } = this.frames;
        const error = this.frames.getStartTop() - this.options.startTop;
        if (error === 0 || (first.firstMeasure > 1 && first.top > this.options.startTop)) {
            return false;
        }
        this.frames.shift(-error);
        this.offset = Math.max(0, this.offset - error);
        this.scrollRequest = { offset: this.offset, animated: false };
        return true;
    }

    private findMountedSystem(measure: number): MountedSystem | undefined {
        return this.systems.find(({ system }) => system.firstMeasure <= measure && measure <= system.lastMeasure);
    }

    private findPinnedY(): number | null {
        if (!this.pin || !this.findMountedSystem(this.pin.measure)) {
            return null;
        }
        const frame = this.frames.getFrame(this.pin.measure);
        const { system } = this.cache.getSystem(frame);
        const staff = findStaffBounds(system, this.pin.staff);
        return staff ? Math.round(frame.top + staff.top * system.staffSpacePx) : null;
    }

    private findReadingPosition(): ReadingPosition {
        if (this.offset <= 0) {
            return null;
        }
        const top = this.offset + this.options.insets.top;
        const frame = this.frames.findFrameAt(top);
        const isMostlyHidden = getFrameBottom(frame) - top < Math.min(frame.height, this.getReadableHeight()) / 2;
        if (isMostlyHidden && frame.lastMeasure < this.options.measureCount) {
            return { measure: frame.lastMeasure + 1, fraction: 0 };
        }
        return { measure: frame.firstMeasure, fraction: clamp((top - frame.top) / frame.height, 0, 1) };
    }

    private isVisible(frame: SystemFrame): boolean {
        const top = this.offset + this.options.insets.top;
        const visibleHeight =
            Math.min(getFrameBottom(frame), top + this.getReadableHeight()) - Math.max(frame.top, top);
        return visibleHeight >= Math.min(frame.height, this.getReadableHeight()) - VISIBILITY_TOLERANCE_PX;
    }

    private getReadableHeight(): number {
        const { height, insets } = this.options;
        return Math.max(1, height - insets.top - insets.bottom);
    }

    private getContentHeight(): number {
        const { height, insets } = this.options;
        const endPadding = Math.max(insets.bottom, height * END_PADDING_RATIO);
        return Math.round(Math.max(this.frames.getEndBottom() + endPadding, this.minContentHeight, height));
    }
}
