import type { AudioGraph } from '../../device/audio';
import type { Score } from '../../notation/model';
import {
    areRangesEqual,
    limitToLoop,
    type Player,
    type PlayerListener,
    type PlayerSettings,
    type TimeRange,
} from '../Player';
import { findPosition, listEntryIndicesInRange } from '../position';
import { Metronome } from '../sound/Metronome';
import { VoicePool } from '../sound/VoicePool';
import { computeNextPassTempo, convertTempoToRate } from '../tempo';
import type { Timeline } from '../timeline/timeline';
import { NoteReader, type NoteEvent } from './NoteReader';
import type { Piano } from './Piano';
import { SynthesizerOutput } from './SynthesizerOutput';
import type { ChannelVolumes } from './mixer';

const TICK_INTERVAL_MS = 50;
/** How far ahead sounds are scheduled, which is how long the JavaScript thread may stall without a gap. */
const LOOKAHEAD_SECONDS = 0.75;
/** A changed setting applies this long after the change, so that its first notes are not already late. */
const RESCHEDULE_DELAY_SECONDS = 0.03;
/** After a longer stall, a note is dropped rather than played in a burst with the others. */
const MAX_LATENESS_SECONDS = 0.08;
/** A start waits for the samples of the notes in this much of the timeline. */
const FIRST_NOTES_MS = 100;
const GRACE_NOTE_SECONDS = 0.06;
/** A note that began before the start position is struck there when this much of it remains. */
const MIN_RESUMED_NOTE_MS = 120;
const TIME_TOLERANCE_MS = 0.01;

/** A stretch of playback at one tempo, over which timeline time is linear in audio time. */
interface Segment {
    /** On the audio clock, in seconds. */
    readonly startTime: number;
    readonly startMs: number;
    readonly tempoPct: number;
    /** True after a change of settings. The sounds that start before `startTime` were then scheduled earlier. */
    readonly isRestart?: true;
    /** When the latest tied note of each tie key sounds. */
    readonly tiedRanges: Map<string, TimeRange>;
}

interface Playback {
    readonly listener: PlayerListener;
    readonly timer: ReturnType<typeof setInterval>;
    settings: PlayerSettings;
    /** The sounding segment, then the loop passes that are already scheduled. */
    segments: Segment[];
    /** The timeline time up to which the last segment is scheduled. */
    scheduledUntilMs: number;
}

function convertToAudioTime(segment: Segment, timeMs: number): number {
    return segment.startTime + (timeMs - segment.startMs) / 1000 / convertTempoToRate(segment.tempoPct);
}

function convertToTimelineMs(segment: Segment, time: number): number {
    return segment.startMs + Math.max(0, time - segment.startTime) * 1000 * convertTempoToRate(segment.tempoPct);
}

function findSegment({ segments }: Playback, time: number): Segment {
    return segments.findLast((segment) => segment.startTime <= time) ?? segments[0];
}

/** A range that starts with `event` is its own, from a strike that a restart has cancelled. */
function isHeldByEarlierNote({ tiedRanges }: Segment, { tieKey, startMs }: NoteEvent): boolean {
    const range = tiedRanges.get(tieKey);
    return range !== undefined && range.startMs !== startMs && range.endMs > startMs + TIME_TOLERANCE_MS;
}

/** Plays the score on the sampled piano. Timers only decide when to schedule; every onset is on the audio clock. */
export class SynthesizerPlayer implements Player {
    private readonly noteReader: NoteReader;
    private readonly output: SynthesizerOutput;
    private readonly voices: VoicePool;
    private readonly metronome: Metronome;
    private playback: Playback | null = null;
    private preparedMs = 0;
    private semitones = 0;

    constructor(
        private readonly graph: AudioGraph,
        private readonly piano: Piano,
        score: Score,
        private readonly timeline: Timeline,
    ) {
        this.noteReader = new NoteReader(score, timeline);
        this.output = new SynthesizerOutput(graph, score.header.parts);
        this.voices = new VoicePool(graph);
        this.metronome = new Metronome(graph, score.header);
    }

    preload(startMs: number): void {
        // `prepare` repeats this work and reports its errors.
        this.decodeSamples(startMs).catch(() => undefined);
    }

    async prepare(startMs: number): Promise<void> {
        this.preparedMs = startMs;
        await this.decodeSamples(startMs);
    }

    start(startTime: number, settings: PlayerSettings, listener: PlayerListener): void {
        const startMs = this.preparedMs;
        const segment = { startTime, startMs, tempoPct: settings.tempoPct, tiedRanges: new Map() };
        const timer = setInterval(() => this.handleTick(playback), TICK_INTERVAL_MS);
        const playback: Playback = { listener, timer, settings, segments: [segment], scheduledUntilMs: startMs };
        this.playback = playback;
        this.resumeHeldNotes(playback, segment);
        this.scheduleAhead(playback);
    }

    update(settings: PlayerSettings): void {
        const { playback } = this;
        if (!playback) {
            return;
        }
        const previous = playback.settings;
        playback.settings = settings;
        if (
            settings.tempoPct !== previous.tempoPct ||
            settings.metronomeTimeline !== previous.metronomeTimeline ||
            settings.trainer !== previous.trainer ||
            !areRangesEqual(settings.loopRange, previous.loopRange)
        ) {
            this.restartSegment(playback);
            this.scheduleAhead(playback);
        }
    }

    /** Shifts the notes that are sounding as well as those to come. */
    setSemitones(semitones: number): void {
        const { playback } = this;
        const hasChanged = semitones !== this.semitones;
        this.semitones = semitones;
        if (playback && hasChanged) {
            this.voices.stopAll();
            const segment = this.restartSegment(playback);
            segment.tiedRanges.clear();
            this.resumeHeldNotes(playback, segment);
            this.scheduleAhead(playback);
        }
    }

    setVolumes(volumes: ChannelVolumes): void {
        this.output.setVolumes(volumes, this.playback !== null);
    }

    stop(): void {
        clearInterval(this.playback?.timer);
        this.playback = null;
        this.voices.stopAll();
        this.metronome.stop();
    }

    close(): void {
        this.stop();
        this.output.close();
    }

    getTimeMs(): number {
        const now = this.graph.currentTime;
        const { playback } = this;
        return playback
            ? limitToLoop(convertToTimelineMs(findSegment(playback, now), now), playback.settings)
            : this.preparedMs;
    }

    /** Resolves once the first notes have their samples. Those of the notes that follow are requested next. */
    private async decodeSamples(startMs: number): Promise<void> {
        const { samples } = this.piano;
        await samples.decodeForNotes(this.listNoteNumbers({ startMs, endMs: startMs + FIRST_NOTES_MS }));
        samples.preloadForNotes(this.listNoteNumbers({ startMs, endMs: startMs + LOOKAHEAD_SECONDS * 1000 }));
    }

    /** The transposed pitches that sound within `range`. */
    private listNoteNumbers(range: TimeRange): number[] {
        return listEntryIndicesInRange(this.timeline, range)
            .flatMap((entryIndex) => this.noteReader.readEvents(entryIndex))
            .filter(({ note, startMs, endMs }) => !note.isUnpitched && startMs < range.endMs && endMs >= range.startMs)
            .map(({ note }) => note.midiNoteNumber + this.semitones);
    }

    private handleTick(playback: Playback): void {
        const { listener, segments } = playback;
        try {
            this.voices.removeEndedVoices();
            this.scheduleAhead(playback);
        } catch (error) {
            listener.onError(error);
            return;
        }
        const segment = findSegment(playback, this.graph.currentTime);
        if (segment !== segments[0]) {
            playback.segments = segments.slice(segments.indexOf(segment));
            playback.settings = { ...playback.settings, tempoPct: segment.tempoPct };
            listener.onLoopTurn(segment.tempoPct);
        } else if (!playback.settings.loopRange && this.getTimeMs() >= this.timeline.durationMs) {
            listener.onEnd();
        }
    }

    /** Cancels the sounds that have not started, and continues from that point with the current settings. */
    private restartSegment(playback: Playback): Segment {
        const startTime = Math.max(this.graph.currentTime + RESCHEDULE_DELAY_SECONDS, playback.segments[0].startTime);
        const previous = findSegment(playback, startTime);
        const startMs = convertToTimelineMs(previous, startTime);
        const { tempoPct } = playback.settings;
        const segment: Segment = { ...previous, startTime, startMs, tempoPct, isRestart: true };
        this.voices.cancelFrom(startTime);
        this.metronome.cancelFrom(startTime);
        playback.segments = [segment];
        playback.scheduledUntilMs = startMs;
        return segment;
    }

    private scheduleAhead(playback: Playback): void {
        const { loopRange, trainer } = playback.settings;
        const passEndMs = loopRange?.endMs ?? this.timeline.durationMs;
        const horizonTime = this.graph.currentTime + LOOKAHEAD_SECONDS;
        let segment = playback.segments[playback.segments.length - 1];
        while (segment.startTime < horizonTime) {
            const endMs = Math.min(convertToTimelineMs(segment, horizonTime), passEndMs);
            this.scheduleRange(playback, segment, { startMs: playback.scheduledUntilMs, endMs });
            playback.scheduledUntilMs = Math.max(playback.scheduledUntilMs, endMs);
            if (!loopRange || endMs < passEndMs) {
                return;
            }
            segment = {
                startTime: convertToAudioTime(segment, Math.max(passEndMs, segment.startMs)),
                startMs: loopRange.startMs,
                tempoPct: computeNextPassTempo(segment.tempoPct, trainer),
                tiedRanges: new Map(),
            };
            playback.segments.push(segment);
            playback.scheduledUntilMs = loopRange.startMs;
        }
    }

    private scheduleRange(playback: Playback, segment: Segment, range: TimeRange): void {
        for (const entryIndex of listEntryIndicesInRange(this.timeline, range)) {
            for (const event of this.noteReader.readEvents(entryIndex)) {
                if (event.startMs >= range.startMs && event.startMs < range.endMs) {
                    this.scheduleNote(playback, segment, event);
                }
            }
        }
        const { metronomeTimeline } = playback.settings;
        if (metronomeTimeline) {
            this.metronome.scheduleRange(metronomeTimeline, range, (timeMs) => convertToAudioTime(segment, timeMs));
        }
    }

    private resumeHeldNotes(playback: Playback, segment: Segment): void {
        const { entryIndex } = findPosition(this.timeline, segment.startMs);
        for (const event of this.noteReader.readEvents(entryIndex)) {
            if (event.startMs < segment.startMs && event.endMs > segment.startMs + MIN_RESUMED_NOTE_MS) {
                this.scheduleNote(playback, segment, { ...event, startMs: segment.startMs });
            }
        }
    }

    private scheduleNote(playback: Playback, segment: Segment, event: NoteEvent): void {
        const { note, tieKey, startMs, endMs } = event;
        if (note.isTiedFromPrevious && isHeldByEarlierNote(segment, event)) {
            return;
        }
        const releaseMs = Math.min(endMs, playback.settings.loopRange?.endMs ?? endMs);
        if (note.isTiedToNext) {
            segment.tiedRanges.set(tieKey, { startMs, endMs: releaseMs });
        }

        const now = this.graph.currentTime;
        const beatTime = convertToAudioTime(segment, startMs);
        const strikeTime = beatTime - note.graceDistance * GRACE_NOTE_SECONDS;
        if (beatTime < now - MAX_LATENESS_SECONDS || (segment.isRestart && strikeTime < segment.startTime)) {
            return;
        }
        const startTime = Math.max(now, strikeTime);
        const sound = this.piano.createSound({
            midiNoteNumber: note.midiNoteNumber + (note.isUnpitched ? 0 : this.semitones),
            isUnpitched: note.isUnpitched,
            velocity: note.velocity,
            startTime,
            endTime: releaseMs > startMs ? convertToAudioTime(segment, releaseMs) : startTime + GRACE_NOTE_SECONDS,
        });
        this.voices.startSound(sound, this.output.getChannel(event.channelId));
    }
}
