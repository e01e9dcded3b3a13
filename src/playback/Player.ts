import type { SpeedTrainer } from './tempo';
import type { Timeline } from './timeline/timeline';

/** Timeline times, in milliseconds. */
export interface TimeRange {
    readonly startMs: number;
    readonly endMs: number;
}

export interface PlayerSettings {
    readonly tempoPct: number;
    readonly loopRange: TimeRange | null;
    readonly trainer: SpeedTrainer | null;
    /** The timeline whose beats the metronome marks. Null while it is off. */
    readonly metronomeTimeline: Timeline | null;
}

export interface PlayerListener {
    /** The loop has turned, and its new pass plays at `tempoPct`. */
    onLoopTurn(tempoPct: number): void;
    onEnd(): void;
    onError(error: unknown): void;
}

/** A source of accompaniment. Times are on its timeline, which does not depend on the tempo setting. */
export interface Player {
    /** Called while paused at `startMs`, to begin the work that `prepare` would otherwise wait for. */
    preload?(startMs: number): void;
    /** Does the slow part of starting at `startMs`, so that `start` is on time. */
    prepare(startMs: number): Promise<void>;
    /** Plays from the prepared position when the audio clock reaches `startTime`, in seconds. */
    start(startTime: number, settings: PlayerSettings, listener: PlayerListener): void;
    /** Applies to the playback in progress. */
    update(settings: PlayerSettings): void;
    stop(): void;
    /** Valid between `start` and `stop`, and cheap enough to call on every frame. */
    getTimeMs(): number;
}

/** A player that is late in turning the loop must not report the measure after it. */
export function limitToLoop(timeMs: number, { loopRange }: PlayerSettings): number {
    return loopRange ? Math.min(timeMs, loopRange.endMs - 1) : timeMs;
}

export function areRangesEqual(first: TimeRange | null, second: TimeRange | null): boolean {
    return first?.startMs === second?.startMs && first?.endMs === second?.endMs;
}
