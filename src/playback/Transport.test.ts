import { parseVoice } from '../../test/fixtures/scores';
import { detectOnsets } from '../../test/playback/signal';
import { createFakeTrack, createTestAudio, SAMPLE_RATE } from '../../test/playback/testAudio';
import { DEFAULT_TRANSPORT_SETTINGS, Transport, type TransportSettings } from './Transport';
import { RecordingPlayer } from './recording/RecordingPlayer';
import { buildRecordingTimeline } from './recording/recordingTimeline';
import { buildTimeline } from './timeline/timeline';

// Ten measures of one second each.
const { header } = parseVoice(Array(10).fill('C4:2').join(' | '), {
    time: '2/4',
    tempo: { text: 'Allegro', bpm: 120 },
});
const LOOP = { startMeasure: 5, endMeasure: 8 };

function createTimeline(audioOffsetMs: number) {
    return buildRecordingTimeline(header, { audioOffsetMs, measureTimesMs: null, recordingMeasureOrder: null });
}

function createPlayback(settings: Partial<TransportSettings> = {}, trackDurationMs = 12_000) {
    const audio = createTestAudio(2);
    const timeline = createTimeline(500);
    const track = createFakeTrack(trackDurationMs);
    const player = new RecordingPlayer(audio.graph, track, header);
    const listener = { onTempoChange: jest.fn(), onError: jest.fn() };
    const transport = new Transport(audio.services, header, timeline, listener);
    transport.setSource(timeline, player);
    transport.setSettings({ ...DEFAULT_TRANSPORT_SETTINGS, ...settings });
    const getMeasure = () => transport.getPosition().entry.position;
    return { ...audio, timeline, track, player, listener, transport, getMeasure };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays the lead-in of a recording and then follows its measures', async () => {
    const { transport, advance, track, getMeasure } = createPlayback();
    transport.play();
    await advance(2700);

    expect(track.seeks).toEqual([{ fromMs: 0, toMs: 0 }]);
    expect(getMeasure()).toBe(3);
});

test('returns from the end of measure 8 to measure 5 on every pass', async () => {
    const { transport, advance, track } = createPlayback({ loop: LOOP, tempoPct: 200 });
    transport.play();
    await advance(6200);

    expect(track.rate).toBe(2);
    expect(track.seeks.map((seek) => seek.toMs)).toEqual([4500, 4500, 4500, 4500]);
    track.seeks.slice(1).forEach((seek) => expect(Math.abs(seek.fromMs - 8500) / track.rate).toBeLessThan(50));
});

test('turns a loop that outlasts the recording at the end of the file', async () => {
    const { transport, advance, track } = createPlayback({ loop: LOOP }, 6000);
    transport.play();
    await advance(2000);

    expect(track.seeks).toHaveLength(2);
    expect(transport.store.getState().status).toBe('playing');
});

test('speeds a recording up on each pass with the trainer', async () => {
    const trainer = { stepPct: 10, targetPct: 200 };
    const { transport, advance, track, listener } = createPlayback({
        loop: { startMeasure: 1, endMeasure: 1 },
        trainer,
    });
    transport.play();
    await advance(2100);

    expect(listener.onTempoChange.mock.calls).toEqual([[110], [120]]);
    expect(track.rate).toBe(1.2);
});

test('jumps into a loop that is set elsewhere during playback', async () => {
    const { transport, advance, getMeasure } = createPlayback();
    transport.play();
    await advance(1000);
    transport.setSettings({ ...DEFAULT_TRANSPORT_SETTINGS, loop: LOOP });
    await advance(200);

    expect(getMeasure()).toBe(5);
});

test('plays on from a measure after the loop', async () => {
    const { transport, advance, getMeasure } = createPlayback({ loop: LOOP });
    transport.play();
    transport.seekToMeasure(9);
    await advance(1200);

    expect(getMeasure()).toBe(10);
});

test('pauses when the loop lies beyond the end of the recording', async () => {
    const { transport, advance, track } = createPlayback({ loop: LOOP }, 3000);
    transport.play();
    await advance(500);

    expect([track.isPlaying, transport.store.getState().status]).toEqual([false, 'paused']);
});

test('clicks on the beats of a recording', async () => {
    const { transport, advance, render } = createPlayback({ isMetronomeOn: true });
    transport.play();
    await advance(2000);

    const onsets = detectOnsets(await render(), SAMPLE_RATE);
    expect(onsets.map((seconds) => seconds.toFixed(2))).toEqual(['0.55', '1.05', '1.55']);
});

test('holds the recording until the count-in has ended', async () => {
    const { transport, advance, track } = createPlayback({ hasCountIn: true });
    transport.play();
    await advance(700);
    expect([transport.getCountInBeatNumber(), track.isPlaying]).toEqual([2, false]);

    await advance(400);
    expect([transport.getCountInBeatNumber(), track.isPlaying]).toEqual([null, true]);
});

test('is silent while another pitch is prepared, and then continues from the same position', async () => {
    const { transport, advance, track, timeline, graph } = createPlayback();
    transport.play();
    await advance(3050);
    transport.setSource(timeline, null);
    await advance(5000);
    expect([track.isPlaying, transport.store.getState().status]).toEqual([false, 'starting']);

    const pitchedTrack = createFakeTrack(12_000);
    transport.setSource(timeline, new RecordingPlayer(graph, pitchedTrack, header));
    await advance(100);
    expect(pitchedTrack.isPlaying).toBe(true);
    expect(pitchedTrack.seeks[0].toMs).toBeCloseTo(3000);
});

test('keeps the measure when the source has other times', () => {
    const { transport, getMeasure } = createPlayback();
    transport.seekToMeasure(4);
    transport.setSource(createTimeline(9000), null);

    expect(getMeasure()).toBe(4);
});

test('does not interrupt a recording whose alignment changes', async () => {
    const { transport, advance, track, player, getMeasure } = createPlayback();
    transport.play();
    await advance(3700);
    transport.setSource(createTimeline(2500), player);

    expect([track.seeks.length, track.isPlaying, getMeasure()]).toEqual([1, true, 2]);
});

test('stays silent when paused before it has started', async () => {
    const { transport, advance, track } = createPlayback();
    transport.play();
    transport.pause();
    await advance(500);

    expect(track.isPlaying).toBe(false);
});

test('reports a refused audio session and asks for it again on the next play', async () => {
    const { transport, advance, track, services, listener } = createPlayback();
    services.activateSession.mockRejectedValueOnce(new Error('call in progress'));
    transport.play();
    await advance(100);
    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(transport.store.getState().status).toBe('paused');

    transport.play();
    await advance(100);
    expect(track.isPlaying).toBe(true);
});

test('asks for the audio session again when it was refused after a pause', async () => {
    const { transport, advance, track, services, listener } = createPlayback();
    services.activateSession.mockRejectedValueOnce(new Error('call in progress'));
    transport.play();
    transport.pause();
    await advance(100);
    transport.play();
    await advance(100);

    expect(listener.onError).not.toHaveBeenCalled();
    expect(track.isPlaying).toBe(true);
});

test('ignores a failed loop turn of a recording that has since been replaced', async () => {
    const { transport, advance, track, timeline, graph, listener } = createPlayback({ loop: LOOP });
    transport.play();
    await advance(100);
    let rejectSeek = (_: Error): void => undefined;
    track.seek = () => new Promise((_, reject) => (rejectSeek = reject));
    await advance(4000);
    const newTrack = createFakeTrack(12_000);
    transport.setSource(timeline, new RecordingPlayer(graph, newTrack, header));
    rejectSeek(new Error('track closed'));
    await advance(100);

    expect(listener.onError).not.toHaveBeenCalled();
    expect(newTrack.isPlaying).toBe(true);
});

test('does not turn a loop that is cleared just before its end', async () => {
    const { transport, advance, track } = createPlayback({ loop: LOOP });
    transport.play();
    await advance(3990);
    transport.setSettings(DEFAULT_TRANSPORT_SETTINGS);
    await advance(200);

    expect(track.seeks).toHaveLength(1);
});

test('counts in again after a seek during the count-in', async () => {
    const { transport, advance, track } = createPlayback({ hasCountIn: true });
    transport.play();
    await advance(700);
    transport.seekToMeasure(3);
    await advance(200);

    expect([transport.getCountInBeatNumber(), track.isPlaying]).toEqual([1, false]);
});

test('does not count in after a seek during the music', async () => {
    const { transport, advance, track } = createPlayback({ hasCountIn: true });
    transport.play();
    await advance(1200);
    transport.seekToMeasure(3);
    await advance(200);

    expect([transport.getCountInBeatNumber(), track.isPlaying]).toEqual([null, true]);
});

test('stays silent after a call during the count-in', async () => {
    const { transport, advance, track, render } = createPlayback({ hasCountIn: true });
    transport.play();
    await advance(300);
    transport.release();
    await advance(1500);

    expect(track.isPlaying).toBe(false);
    expect(detectOnsets(await render(), SAMPLE_RATE)).toHaveLength(1);
});

test('keeps a loop that leaves a repeat on its pass when a measure inside it is tapped', () => {
    // Playback order: 1 2 1 2 3. The loop is the last two entries.
    const repeatHeader = parseVoice('C4:1 | D4 :| E4').header;
    const listener = { onTempoChange: jest.fn(), onError: jest.fn() };
    const transport = new Transport(createTestAudio(1).services, repeatHeader, buildTimeline(repeatHeader), listener);
    transport.seekToMeasure(3);
    transport.setSettings({ ...DEFAULT_TRANSPORT_SETTINGS, loop: { startMeasure: 2, endMeasure: 3 } });
    transport.seekToMeasure(2);

    expect(transport.getPosition().entryIndex).toBe(3);
});

test('gives the audio session back on release and keeps its position', async () => {
    const { transport, advance, track, services, getMeasure } = createPlayback();
    transport.play();
    await advance(2000);
    transport.release();

    expect(services.deactivateSession).toHaveBeenCalledTimes(1);
    expect([track.isPlaying, getMeasure()]).toEqual([false, 2]);
});
