import type { AudioGraph, AudioTrack } from '../../device/audio';
import { clamp } from '../../notation/anchors/geometry';
import type { ScoreHeader } from '../../notation/model';
import {
    areRangesEqual,
    limitToLoop,
    type Player,
    type PlayerListener,
    type PlayerSettings,
    type TimeRange,
} from '../Player';
import { Metronome } from '../sound/Metronome';
import { computeNextPassTempo, convertTempoToRate } from '../tempo';

const POLL_INTERVAL_MS = 80;
const METRONOME_LOOKAHEAD_MS = 250;
/** A seek is silent for about twice this long, so starting it early centres the gap on the barline. */
const SEEK_LEAD_MS = 40;
/** Players may come to rest slightly short of the duration that they report. */
const END_TOLERANCE_MS = 60;

interface Playback {
    readonly listener: PlayerListener;
    settings: PlayerSettings;
    timer?: ReturnType<typeof setTimeout>;
    /** The last position read from the track. */
    polledMs: number;
    /** The `performance.now()` of `polledMs`. Null while the track waits for its start time or for a seek. */
    polledAt: number | null;
    /** The greatest time reported in this pass, so that polling never moves the cursor backwards. */
    reportedMs: number;
    clicksScheduledUntilMs: number;
}

/** Plays an attached recording. The track has no loop points of its own, so a loop turns with a timed seek. */
export class RecordingPlayer implements Player {
    private readonly metronome: Metronome;
    private playback: Playback | null = null;
    private preparedMs = 0;

    constructor(
        private readonly graph: AudioGraph,
        private readonly track: AudioTrack,
        header: ScoreHeader,
    ) {
        this.metronome = new Metronome(graph, header);
    }

    async prepare(startMs: number): Promise<void> {
        this.preparedMs = clamp(startMs, 0, this.track.durationMs);
        await this.track.seek(this.preparedMs);
    }

    start(startTime: number, settings: PlayerSettings, listener: PlayerListener): void {
        const startMs = this.preparedMs;
        const playback: Playback = {
            listener,
            settings,
            polledMs: startMs,
            polledAt: null,
            reportedMs: startMs,
            clicksScheduledUntilMs: startMs,
        };
        this.playback = playback;
        this.track.setRate(convertTempoToRate(settings.tempoPct));
        playback.timer = setTimeout(
            () => {
                this.track.play();
                this.poll(playback);
            },
            (startTime - this.graph.currentTime) * 1000,
        );
    }

    update(settings: PlayerSettings): void {
        const { playback } = this;
        if (!playback) {
            return;
        }
        if (settings.tempoPct !== playback.settings.tempoPct) {
            this.track.setRate(convertTempoToRate(settings.tempoPct));
        }
        const hasLoopChanged = !areRangesEqual(settings.loopRange, playback.settings.loopRange);
        playback.settings = settings;
        // The pending timer may be a turn of the previous loop.
        if (hasLoopChanged && playback.polledAt !== null) {
            clearTimeout(playback.timer);
            this.poll(playback);
        }
    }

    stop(): void {
        if (this.playback) {
            clearTimeout(this.playback.timer);
            this.playback = null;
            this.track.pause();
            this.metronome.stop();
        }
    }

    getTimeMs(): number {
        const { playback } = this;
        if (!playback) {
            return this.preparedMs;
        }
        const elapsedMs = playback.polledAt === null ? 0 : performance.now() - playback.polledAt;
        const estimatedMs = playback.polledMs + elapsedMs * convertTempoToRate(playback.settings.tempoPct);
        playback.reportedMs = limitToLoop(Math.max(playback.reportedMs, estimatedMs), playback.settings);
        return playback.reportedMs;
    }

    private poll(playback: Playback): void {
        playback.polledMs = this.track.getPositionMs();
        playback.polledAt = performance.now();
        this.scheduleClicks(playback);

        const trackEndMs = this.track.durationMs - END_TOLERANCE_MS;
        const { loopRange, tempoPct } = playback.settings;
        const isLoopOutsideTrack = loopRange !== null && (loopRange.startMs >= trackEndMs || loopRange.endMs <= 0);
        if (!loopRange || isLoopOutsideTrack) {
            if (isLoopOutsideTrack || playback.polledMs >= trackEndMs) {
                playback.listener.onEnd();
            } else {
                playback.timer = setTimeout(() => this.poll(playback), POLL_INTERVAL_MS);
            }
            return;
        }
        const remainingMs = (Math.min(loopRange.endMs, trackEndMs) - playback.polledMs) / convertTempoToRate(tempoPct);
        const turnDelayMs = remainingMs - SEEK_LEAD_MS;
        playback.timer =
            turnDelayMs <= POLL_INTERVAL_MS
                ? setTimeout(() => this.turnLoop(playback, loopRange).catch(playback.listener.onError), turnDelayMs)
                : setTimeout(() => this.poll(playback), POLL_INTERVAL_MS);
    }

    private async turnLoop(playback: Playback, loopRange: TimeRange): Promise<void> {
        const startMs = Math.max(0, loopRange.startMs);
        const tempoPct = computeNextPassTempo(playback.settings.tempoPct, playback.settings.trainer);
        this.update({ ...playback.settings, tempoPct });
        playback.polledAt = null;
        playback.polledMs = playback.reportedMs = playback.clicksScheduledUntilMs = startMs;
        await this.track.seek(startMs);
        if (playback === this.playback) {
            // The track has stopped by itself when the loop ends with the file.
            this.track.play();
            this.poll(playback);
            playback.listener.onLoopTurn(tempoPct);
        }
    }

    private scheduleClicks(playback: Playback): void {
        const { polledMs, settings } = playback;
        const rate = convertTempoToRate(settings.tempoPct);
        const startMs = playback.clicksScheduledUntilMs;
        const endMs = Math.min(polledMs + METRONOME_LOOKAHEAD_MS * rate, settings.loopRange?.endMs ?? Infinity);
        if (settings.metronomeTimeline) {
            const now = this.graph.currentTime;
            const convertToAudioTime = (timeMs: number): number => now + Math.max(0, timeMs - polledMs) / rate / 1000;
            this.metronome.scheduleRange(settings.metronomeTimeline, { startMs, endMs }, convertToAudioTime);
        }
        playback.clicksScheduledUntilMs = Math.max(startMs, endMs);
    }
}
