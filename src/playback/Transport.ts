import { createStore } from 'zustand/vanilla';
import type { AudioServices } from '../device/audio';
import type { ScoreHeader } from '../notation/model';
import type { Player, PlayerSettings } from './Player';
import { findSeekEntryIndex, isIndexInSpan, resolveLoopSpan, type Loop, type LoopSpan } from './loop';
import { listCountInBeats, type Beat } from './meter';
import { findMeasureEntryIndex, findPosition, getEntryEndMs, type PlaybackPosition } from './position';
import { Metronome } from './sound/Metronome';
import { convertTempoToRate, WRITTEN_TEMPO_PCT, type SpeedTrainer } from './tempo';
import type { Timeline } from './timeline/timeline';

/** Gives the first notes time to reach the audio thread. */
export const START_DELAY_SECONDS = 0.05;
const SECONDS_PER_MINUTE = 60;

/** `starting` lasts from a play request until the player is loaded and prepared. */
export type TransportStatus = 'paused' | 'starting' | 'playing';

export interface TransportSettings {
    readonly tempoPct: number;
    readonly loop: Loop | null;
    readonly trainer: SpeedTrainer | null;
    readonly isMetronomeOn: boolean;
    readonly hasCountIn: boolean;
}

interface TransportState {
    readonly status: TransportStatus;
    /** The timeline time of the last pause or seek. */
    readonly cueMs: number;
}

interface TransportListener {
    onTempoChange(tempoPct: number): void;
    onError(error: unknown): void;
}

export const DEFAULT_TRANSPORT_SETTINGS: TransportSettings = {
    tempoPct: WRITTEN_TEMPO_PCT,
    loop: null,
    trainer: null,
    isMetronomeOn: false,
    hasCountIn: false,
};

/** Play, pause, seek, loop and count-in, the same for every player. It keeps its position when the player changes. */
export class Transport {
    readonly store = createStore<TransportState>(() => ({ status: 'paused', cueMs: 0 }));
    private player: Player | null = null;
    private settings = DEFAULT_TRANSPORT_SETTINGS;
    private loopSpan: LoopSpan | null = null;
    /** Incremented by every stop, which invalidates a start that is still in progress. */
    private startId = 0;
    private sessionActivation: Promise<void> | null = null;
    private isCountInPending = false;
    private countInMetronome: Metronome | null = null;
    /** Audio clock times of the count-in's beats, and of its end, which has no number. */
    private countIn: readonly { readonly time: number; readonly beatNumber: number | null }[] = [];

    constructor(
        private readonly audio: AudioServices,
        private readonly header: ScoreHeader,
        private timeline: Timeline,
        private readonly listener: TransportListener,
    ) {}

    getTimeMs(): number {
        const { status, cueMs } = this.store.getState();
        return status === 'playing' && this.player ? this.player.getTimeMs() : cueMs;
    }

    getPosition(): PlaybackPosition {
        return findPosition(this.timeline, this.getTimeMs());
    }

    /** The position that playback will reach in `leadMs` of real time, around the loop if need be. */
    getUpcomingPosition(leadMs: number): PlaybackPosition {
        const { loopRange, tempoPct } = this.getPlayerSettings();
        const timeMs = this.getTimeMs() + leadMs * convertTempoToRate(tempoPct);
        return findPosition(this.timeline, loopRange && timeMs >= loopRange.endMs ? loopRange.startMs : timeMs);
    }

    /** True in the part of a recording that comes before the first measure. */
    isInLeadIn(): boolean {
        return this.getTimeMs() < this.timeline.entries[0].startMs;
    }

    getCountInBeatNumber(): number | null {
        if (this.countIn.length === 0) {
            return null;
        }
        const now = this.audio.getGraph().currentTime;
        return (this.countIn.findLast(({ time }) => time <= now) ?? this.countIn[0]).beatNumber;
    }

    /** With a null `player`, sound stops and a play request waits for the next player. */
    setSource(timeline: Timeline, player: Player | null): void {
        if (player && player === this.player) {
            this.realign(timeline, player);
            return;
        }
        const { entry, entryIndex } = this.getPosition();
        let cueMs = this.getTimeMs();
        this.stopSound();
        if (timeline !== this.timeline) {
            const fromIndex = Math.min(entryIndex, timeline.entries.length - 1);
            const newIndex = findMeasureEntryIndex(timeline, entry.position, fromIndex);
            cueMs = cueMs === 0 ? 0 : timeline.entries[newIndex].startMs;
            this.timeline = timeline;
            this.resolveLoop(newIndex);
        }
        this.player = player;
        this.cue(cueMs);
    }

    setSettings(settings: TransportSettings): void {
        const previousLoop = this.settings.loop;
        this.settings = settings;
        if (settings.loop !== previousLoop) {
            this.resolveLoop(this.getPosition().entryIndex);
            const { loopRange } = this.getPlayerSettings();
            const timeMs = this.getTimeMs();
            if (loopRange && (timeMs < loopRange.startMs || timeMs >= loopRange.endMs)) {
                this.seekToStart();
            }
        }
        this.player?.update(this.getPlayerSettings());
    }

    play(): void {
        if (this.store.getState().status !== 'paused') {
            return;
        }
        const { hasCountIn } = this.settings;
        const cueMs = hasCountIn ? this.getPosition().entry.startMs : this.getTimeMs();
        this.store.setState({ status: 'starting', cueMs });
        this.isCountInPending = hasCountIn;
        void this.startPlayer();
    }

    pause(): void {
        const cueMs = this.getTimeMs();
        this.stopSound();
        this.store.setState({ status: 'paused', cueMs });
    }

    toggle(): void {
        if (this.store.getState().status === 'paused') {
            this.play();
        } else {
            this.pause();
        }
    }

    /** Pauses and gives the audio output back to other apps. */
    release(): void {
        this.pause();
        this.deactivateSession();
    }

    seek(timeMs: number): void {
        this.stopSound();
        this.cue(timeMs);
    }

    /** A measure outside the loop suspends the loop until it is set again. */
    seekToMeasure(measure: number): void {
        const entryIndex = findSeekEntryIndex(this.timeline, this.loopSpan, measure, this.getPosition().entryIndex);
        if (!this.isIndexInLoop(entryIndex)) {
            this.resolveLoop(entryIndex);
            this.loopSpan = this.isIndexInLoop(entryIndex) ? this.loopSpan : null;
        }
        this.seek(this.timeline.entries[entryIndex].startMs);
    }

    /** To the start of the loop, or of the score or recording. */
    seekToStart(): void {
        this.seek(this.getPlayerSettings().loopRange?.startMs ?? 0);
    }

    /** The same sound continues under new measure times. */
    private realign(timeline: Timeline, player: Player): void {
        this.timeline = timeline;
        this.resolveLoop(this.getPosition().entryIndex);
        player.update(this.getPlayerSettings());
        this.store.setState({ cueMs: this.getTimeMs() });
    }

    private resolveLoop(entryIndex: number): void {
        this.loopSpan = this.settings.loop && resolveLoopSpan(this.timeline, this.settings.loop, entryIndex);
    }

    private isIndexInLoop(entryIndex: number): boolean {
        return this.loopSpan !== null && isIndexInSpan(this.loopSpan, entryIndex);
    }

    private getPlayerSettings(): PlayerSettings {
        const { tempoPct, trainer, isMetronomeOn } = this.settings;
        const { entries } = this.timeline;
        const loopRange = this.loopSpan && {
            startMs: entries[this.loopSpan.firstIndex].startMs,
            endMs: entries[this.loopSpan.lastIndex + 1]?.startMs ?? getEntryEndMs(entries[this.loopSpan.lastIndex]),
        };
        return { tempoPct, trainer, loopRange, metronomeTimeline: isMetronomeOn ? this.timeline : null };
    }

    private stopSound(): void {
        this.startId++;
        // A restart that interrupts the count-in counts in again.
        this.isCountInPending ||= this.getCountInBeatNumber() !== null;
        this.player?.stop();
        this.countInMetronome?.stop();
        this.countIn = [];
    }

    /** Sets the position of a stopped player, and restarts it unless the user has paused. */
    private cue(cueMs: number): void {
        if (this.store.getState().status === 'paused') {
            this.store.setState({ cueMs });
            this.player?.preload?.(cueMs);
        } else {
            this.store.setState({ status: 'starting', cueMs });
            void this.startPlayer();
        }
    }

    private async startPlayer(): Promise<void> {
        const { player, startId } = this;
        if (!player) {
            return;
        }
        const handleError = (error: unknown): void => {
            if (startId === this.startId) {
                this.release();
                this.listener.onError(error);
            }
        };
        try {
            await Promise.all([this.activateSession(), player.prepare(this.getTimeMs())]);
            if (startId !== this.startId) {
                return;
            }
            const earliestTime = this.audio.getGraph().currentTime + START_DELAY_SECONDS;
            const startTime = this.isCountInPending ? this.scheduleCountIn(earliestTime) : earliestTime;
            this.isCountInPending = false;
            player.start(startTime, this.getPlayerSettings(), {
                onLoopTurn: (tempoPct) => this.handleLoopTurn(tempoPct),
                onEnd: () => this.handleEnd(),
                onError: handleError,
            });
            this.store.setState({ status: 'playing' });
        } catch (error) {
            handleError(error);
        }
    }

    private activateSession(): Promise<void> {
        if (!this.sessionActivation) {
            const activation = this.audio.activateSession();
            this.sessionActivation = activation;
            // A refusal must not be reused, also when the start that waited for it has been cancelled.
            activation.catch(() => {
                if (this.sessionActivation === activation) {
                    this.deactivateSession();
                }
            });
        }
        return this.sessionActivation;
    }

    private deactivateSession(): void {
        if (this.sessionActivation) {
            this.sessionActivation = null;
            // The system has already taken the session during a call, and the next activation does not depend on this.
            this.audio.deactivateSession().catch(() => undefined);
        }
    }

    /** Returns the audio clock time at which the music starts. */
    private scheduleCountIn(firstBeatTime: number): number {
        const { entry } = this.getPosition();
        const quarterSeconds = SECONDS_PER_MINUTE / entry.tempos[0].bpm / convertTempoToRate(this.settings.tempoPct);
        const beats = listCountInBeats(this.header, entry.position);
        const startTime = firstBeatTime - beats[0].onset * quarterSeconds;
        const getBeatTime = (beat: Beat): number => startTime + beat.onset * quarterSeconds;
        const metronome = (this.countInMetronome ??= new Metronome(this.audio.getGraph(), this.header));
        beats.forEach((beat) => metronome.scheduleBeat(beat, getBeatTime(beat)));
        this.countIn = [
            ...beats.map((beat) => ({ time: getBeatTime(beat), beatNumber: beat.number })),
            { time: startTime, beatNumber: null },
        ];
        return startTime;
    }

    private handleLoopTurn(tempoPct: number): void {
        if (tempoPct !== this.settings.tempoPct) {
            this.settings = { ...this.settings, tempoPct };
            this.listener.onTempoChange(tempoPct);
        }
    }

    private handleEnd(): void {
        this.pause();
        this.seekToStart();
    }
}
