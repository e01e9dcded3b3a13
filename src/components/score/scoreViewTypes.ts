import type { ReactNode } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import type { AnnotatedSystem } from '../../notation/anchors/annotatedSystem';
import type { PlacedSystem, ScoreHit } from '../../notation/anchors/hitTest';
import type { EngravedSystem, MeasureRange, StaffReference } from '../../notation/engraving/engravedSystem';

// "Content" coordinates are pixels from the top left of the scrolled content. They are valid until `onContentChange`.

export interface ContentPoint {
    readonly x: number;
    readonly y: number;
}

/** The parts of the view, in pixels, that bars and panels cover. */
export interface ScoreInsets {
    readonly top: number;
    readonly bottom: number;
}

export interface SystemFrame extends MeasureRange {
    /** Content y. */
    readonly top: number;
    readonly height: number;
}

export interface MountedSystem extends AnnotatedSystem, PlacedSystem {}

/** The scroll state that worklets can read and drive. */
export interface ScoreScroll {
    readonly scrollRef: AnimatedRef<Animated.ScrollView>;
    readonly offset: SharedValue<number>;
    readonly viewportHeight: SharedValue<number>;
}

export interface ScrollToMeasureOptions {
    /** Where the system's top goes within the uncovered part of the view: 0 (default) is the top, 1 the bottom. */
    readonly viewportFraction?: number;
    /** Applies only to a system near the viewport; a distant one is always shown at once. */
    readonly animated?: boolean;
    /** Leaves the position alone when the whole system is already visible. */
    readonly onlyIfHidden?: boolean;
    /** The staff to show when the system is taller than the screen. */
    readonly staff?: StaffReference;
}

export type PageDirection = 'next' | 'previous';

export interface ScoreViewHandle {
    scrollToMeasure(measure: number, options?: ScrollToMeasureOptions): void;
    /** Moves one screen, aligned to a system. Returns false, without moving, at that end of the score. */
    turnPage(direction: PageDirection): boolean;
    /** Exact for a system that has been near the viewport, otherwise an estimate. Engraves nothing. */
    getSystemFrame(measure: number): SystemFrame | null;
    /** The mounted systems from top to bottom: those in the viewport and a margin around it. */
    listPlacedSystems(): readonly MountedSystem[];
    /** The nearest mounted system, measure, staff and note. Null before the first layout. */
    hitTest(point: ContentPoint): ScoreHit | null;
    /** Converts a gesture's `absoluteX` and `absoluteY`. */
    convertWindowPoint(absoluteX: number, absoluteY: number): ContentPoint;
    /** Keeps this staff still on screen when annotations next change the height of systems. */
    pinStaff(measure: number, staff: StaffReference): void;
}

/** Renders inside a view that covers the system exactly. Multiply the system's bounds by `system.staffSpacePx`. */
export type SystemOverlayRenderer = (system: EngravedSystem) => ReactNode;

export interface ScoreViewListeners {
    readonly onTap?: (hit: ScoreHit, point: ContentPoint) => void;
    readonly onDragStart?: () => void;
    /** Called when the finger has lifted and the momentum has ended. */
    readonly onDragEnd?: () => void;
    /** Called after a reflow, or when measuring a system has changed content coordinates. */
    readonly onContentChange?: () => void;
    /** Reports the first measure of the system at the top of the uncovered area. */
    readonly onTopMeasureChange?: (measure: number) => void;
}
