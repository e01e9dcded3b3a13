import { parseMeasures, parseSource, parseVoice, writeNote } from '../../../test/fixtures/scores';
import { decodePianoSamples, listPianoSamples } from '../../../test/playback/nodeAudio';
import { convertMidiToHz, detectMidiNote, detectOnsets, measureAmplitude } from '../../../test/playback/signal';
import { createTestAudio, SAMPLE_RATE } from '../../../test/playback/testAudio';
import type { Score } from '../../notation/model';
import { DEFAULT_TRANSPORT_SETTINGS, Transport, type TransportSettings } from '../Transport';
import { buildTimeline } from '../timeline/timeline';
import { Piano } from './Piano';
import { SampleBank } from './SampleBank';
import { SynthesizerPlayer } from './SynthesizerPlayer';
import { computePresetVolumes } from './mixer';

const START_SECONDS = 0.05;
const MAX_ONSET_ERROR_SECONDS = 0.005;
const ALLEGRO = { tempo: { text: 'Allegro', bpm: 120 } };

let samples: SampleBank;

beforeAll(async () => {
    samples = await decodePianoSamples(SAMPLE_RATE, [3, 4, 5]);
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPlayback(
    score: Score,
    durationSeconds: number,
    initialSettings: Partial<TransportSettings> = {},
    sampleBank = samples,
) {
    const audio = createTestAudio(durationSeconds);
    const timeline = buildTimeline(score.header);
    const piano = new Piano(audio.graph, sampleBank);
    const player = new SynthesizerPlayer(audio.graph, piano, score, timeline);
    const listener = { onTempoChange: jest.fn(), onError: jest.fn() };
    const transport = new Transport(audio.services, score.header, timeline, listener);
    const settings = { ...DEFAULT_TRANSPORT_SETTINGS, ...initialSettings };
    transport.setSource(timeline, player);
    transport.setSettings(settings);

    async function render() {
        await audio.advance((durationSeconds - audio.graph.currentTime) * 1000);
        const frames = await audio.render();
        const getExcerpt = (seconds: number) =>
            frames.slice(Math.round(seconds * SAMPLE_RATE), Math.round((seconds + 0.12) * SAMPLE_RATE));
        const onsets = detectOnsets(frames, SAMPLE_RATE);
        expect(listener.onError).not.toHaveBeenCalled();
        expect(frames.findIndex((frame) => frame > 1 || frame < -1)).toBe(-1);
        return {
            onsets,
            listNotes: () => onsets.map((onset) => detectMidiNote(getExcerpt(onset), SAMPLE_RATE)),
            getNoteAt: (seconds: number) => detectMidiNote(getExcerpt(START_SECONDS + seconds), SAMPLE_RATE),
            getLevel: (midiNoteNumber: number, seconds: number) =>
                measureAmplitude(getExcerpt(START_SECONDS + seconds), SAMPLE_RATE, convertMidiToHz(midiNoteNumber)),
        };
    }
    return { ...audio, piano, player, transport, listener, settings, render };
}

function renderScore(score: Score, durationSeconds: number, settings?: Partial<TransportSettings>) {
    const playback = createPlayback(score, durationSeconds, settings);
    playback.transport.play();
    return playback.render();
}

function expectOnsets(onsets: number[], expectedSeconds: number[]) {
    expect(onsets).toHaveLength(expectedSeconds.length);
    const errors = onsets.map((onset, index) => Math.abs(onset - START_SECONDS - expectedSeconds[index]));
    expect(Math.max(...errors)).toBeLessThan(MAX_ONSET_ERROR_SECONDS);
}

test('plays every key of an octave at its pitch, within 5 ms of its onset', async () => {
    const pitches = ['C4', 'C#4', 'D4', 'Eb4', 'E4', 'F4', 'F#4', 'G4', 'Ab4', 'A4', 'Bb4', 'B4'];
    const score = parseVoice(pitches.map((pitch) => `${pitch}:8 r`).join(' | '), { ...ALLEGRO, time: '1/4' });

    const { onsets, listNotes } = await renderScore(score, 7);

    expect(listNotes()).toEqual(pitches.map((_, index) => 60 + index));
    expectOnsets(
        onsets,
        pitches.map((_, index) => index * 0.5),
    );
});

test('does not drift over 50 passes of a loop', async () => {
    const score = parseVoice('C4:4 | A4:16 r r:8 | E4:4', { tempo: { text: 'Allegro', bpm: 131 }, time: '1/4' });

    const { onsets } = await renderScore(score, 27, { tempoPct: 87, loop: { startMeasure: 2, endMeasure: 2 } });

    const passSeconds = 60 / 131 / 0.87;
    expectOnsets(
        onsets.slice(0, 51),
        Array.from({ length: 51 }, (_, pass) => pass * passSeconds),
    );
});

test('follows repeats and endings', async () => {
    const score = parseVoice('|: C4:8 r | [1 D4 r :| [2 E4 r | F4 r', { ...ALLEGRO, time: '1/4' });

    expect((await renderScore(score, 3)).listNotes()).toEqual([60, 62, 60, 64, 65]);
});

test('follows a tempo change', async () => {
    const parsed = parseVoice('C4:8 r | D4 r | E4 r', { ...ALLEGRO, time: '1/4' });
    const measures = parsed.header.measures.map((measure, index) =>
        index === 1 ? { ...measure, tempos: [{ onset: 0, bpm: 60 }] } : measure,
    );
    const score = { header: { ...parsed.header, measures }, getPartMeasure: parsed.getPartMeasure.bind(parsed) };

    expectOnsets((await renderScore(score, 3)).onsets, [0, 0.5, 1.5]);
});

test('holds a note through a tie without striking it again', async () => {
    const { getLevel } = await renderScore(parseVoice('C5:2~ | C5:4 r', { ...ALLEGRO, time: '2/4' }), 3);

    expect(getLevel(72, 1.02)).toBeLessThan(getLevel(72, 0.02) / 2);
    expect(getLevel(72, 1.3)).toBeGreaterThan(0.002);
    expect(getLevel(72, 1.8)).toBeLessThan(0.0002);
});

test('strikes a tied note when playback starts after its beginning', async () => {
    const playback = createPlayback(parseVoice('C5:2~ | C5:4 r', { ...ALLEGRO, time: '2/4' }), 1);
    playback.transport.seekToMeasure(2);
    playback.transport.play();

    expect((await playback.render()).listNotes()).toEqual([72]);
});

test('strikes the middle of a tie when the tempo changes during the count-in', async () => {
    const score = parseVoice('C5:4~ | C5~ | C5', { ...ALLEGRO, time: '1/4' });
    const playback = createPlayback(score, 2, { hasCountIn: true });
    playback.transport.seekToMeasure(2);
    playback.transport.play();
    await playback.advance(200);
    playback.transport.setSettings({ ...playback.settings, tempoPct: 90 });

    expect((await playback.render()).getLevel(72, 0.52)).toBeGreaterThan(0.02);
});

test('sounds the rest of a tie that crosses the end of a loop once the loop is cleared', async () => {
    const score = parseVoice('C5:2~ | C5', { ...ALLEGRO, time: '2/4' });
    const playback = createPlayback(score, 2, { loop: { startMeasure: 1, endMeasure: 1 } });
    playback.transport.play();
    await playback.advance(200);
    playback.transport.setSettings({ ...playback.settings, loop: null });

    expect((await playback.render()).getLevel(72, 1.4)).toBeGreaterThan(0.002);
});

test('does not repeat a grace note when a setting changes between it and its beat', async () => {
    const grace = '<note><grace/><pitch><step>D</step><octave>5</octave></pitch></note>';
    const score = parseMeasures(`<sound tempo="120"/>${writeNote('rest', 12)}${grace}${writeNote('C5', 12)}`);
    const playback = createPlayback(score, 1);
    const createSound = jest.spyOn(playback.piano, 'createSound');
    playback.transport.play();
    await playback.advance(480);
    createSound.mockClear();
    playback.transport.setSettings({ ...playback.settings, isMetronomeOn: true });

    expect(createSound.mock.calls.map(([note]) => note.midiNoteNumber)).toEqual([72]);
});

test('plays forte louder than piano', async () => {
    const { getLevel } = await renderScore(parseVoice('!p A4:4 r !f A4 r', ALLEGRO), 2);

    expect(getLevel(69, 1)).toBeGreaterThan(getLevel(69, 0) * 2);
});

test('plays a trill without delaying the next note', async () => {
    const trill = writeNote('A4', 12, '<notations><ornaments><trill-mark/></ornaments></notations>');
    const score = parseMeasures(`<sound tempo="120"/>${trill}${writeNote('rest', 12)}${writeNote('E5', 3)}`);

    const { getLevel, onsets } = await renderScore(score, 2);

    expect(getLevel(71, 0.2)).toBeGreaterThan(0.01);
    expectOnsets(onsets, [0, 1]);
});

test('holds notes under the sustain pedal', async () => {
    const { getLevel } = await renderScore(parseVoice('!ped A4:8 r r:4 !up r:2', ALLEGRO), 2);

    expect(getLevel(69, 0.8)).toBeGreaterThan(0.002);
    expect(getLevel(69, 1.5)).toBeLessThan(0.0002);
});

test('plays a B♭ instrument a whole tone below its written pitch', async () => {
    const clarinet = { name: 'Clarinet', transposition: { steps: -1, semitones: -2 }, staves: [{ voices: ['D5:1'] }] };

    expect((await renderScore(parseSource({ parts: [clarinet] }), 1)).getNoteAt(0)).toBe(72);
});

test('shifts a sounding note as soon as the transposition changes', async () => {
    const playback = createPlayback(parseVoice('A4:1', ALLEGRO), 2);
    playback.transport.play();
    await playback.advance(500);
    playback.player.setSemitones(2);

    const { getNoteAt } = await playback.render();

    expect([getNoteAt(0.2), getNoteAt(0.55)]).toEqual([69, 71]);
});

test('silences only my part with "Without my part"', async () => {
    const parts = ['E5:1', 'C4:1'].map((voice, index) => ({ name: `Part ${index}`, staves: [{ voices: [voice] }] }));
    const score = parseSource({ parts });
    const playback = createPlayback(score, 1);
    playback.player.setVolumes(computePresetVolumes('withoutMyPart', score.header.parts, ['P1/0']));
    playback.transport.play();

    const { getLevel } = await playback.render();

    expect(getLevel(76, 0.1)).toBeLessThan(getLevel(60, 0.1) / 50);
});

test('applies a new tempo to notes that were already scheduled', async () => {
    const playback = createPlayback(parseVoice('C4:16 r r:8 D4:16 r r:8 E4:16 r r:8 r:4', ALLEGRO), 3);
    playback.transport.play();
    await playback.advance(320);
    playback.transport.setSettings({ ...playback.settings, tempoPct: 50 });

    // The change applies 300 ms into the music, so the remaining 200 ms of the first beat take 400 ms.
    expectOnsets((await playback.render()).onsets, [0, 0.7, 1.7]);
});

test('keeps time through a stall of the JavaScript thread', async () => {
    const playback = createPlayback(parseVoice('C4:8 r D4 r E4 r F4 r', ALLEGRO), 3);
    playback.transport.play();
    await playback.advance(200);
    playback.stall(600);

    expectOnsets((await playback.render()).onsets, [0, 0.5, 1, 1.5]);
});

test('plays nothing after a pause', async () => {
    const playback = createPlayback(parseVoice('C4:8 r D4 r E4 r F4 r', ALLEGRO), 3);
    playback.transport.play();
    await playback.advance(700);
    playback.transport.pause();

    expectOnsets((await playback.render()).onsets, [0, 0.5]);
});

test('clicks on each beat with the metronome on', async () => {
    const { onsets } = await renderScore(parseVoice('R | R', { ...ALLEGRO, time: '6/8' }), 4, { isMetronomeOn: true });

    expectOnsets(onsets, [0, 0.75, 1.5, 2.25]);
});

test('counts in a whole measure and the beats before a pickup', async () => {
    const score = parseVoice('G4:8 r | R', { ...ALLEGRO, time: '3/4', hasPickup: true });

    const { onsets, getNoteAt } = await renderScore(score, 3, { hasCountIn: true });

    expectOnsets(onsets, [0, 0.5, 1, 1.5, 2, 2.5]);
    expect(getNoteAt(2.5)).toBe(67);
});

test('raises the tempo on each pass until the trainer reaches its goal', async () => {
    const playback = createPlayback(parseVoice('A4:16 r r:8', { ...ALLEGRO, time: '1/4' }), 3, {
        tempoPct: 50,
        loop: { startMeasure: 1, endMeasure: 1 },
        trainer: { stepPct: 30, targetPct: 100 },
    });
    playback.transport.play();

    expectOnsets((await playback.render()).onsets, [0, 1, 1.625, 2.125, 2.625]);
    expect(playback.listener.onTempoChange.mock.calls).toEqual([[80], [100]]);
});

test('reads only the opening measures to start a long score', async () => {
    const score = parseVoice(Array(200).fill('C4:1').join(' | '), ALLEGRO);
    const getPartMeasure = jest.fn(score.getPartMeasure.bind(score));
    const playback = createPlayback({ header: score.header, getPartMeasure }, 1);
    playback.transport.play();
    await playback.advance(100);

    expect(new Set(getPartMeasure.mock.calls.map(([, position]) => position))).toEqual(new Set([1]));
});

/** A bank of A3 to C6 in which C6 decodes at once, and each other sample waits for `finishDecoding`. */
async function openSlowSampleBank() {
    const pendingDecodings = new Map<number, () => void>();
    const slowSamples = listPianoSamples(SAMPLE_RATE, [3, 4, 5]).map(async ({ midiNoteNumber, decode }) => {
        const buffer = await decode();
        const decodeSlowly = () =>
            new Promise<typeof buffer>((resolve) => pendingDecodings.set(midiNoteNumber, () => resolve(buffer)));
        return { midiNoteNumber, decode: midiNoteNumber === 84 ? async () => buffer : decodeSlowly };
    });
    return {
        sampleBank: new SampleBank(await Promise.all(slowSamples)),
        listRequestedNotes: () => [...pendingDecodings.keys()],
        finishDecoding: (midiNoteNumber: number) => pendingDecodings.get(midiNoteNumber)?.(),
    };
}

test('waits only for the samples of the first notes', async () => {
    const { sampleBank, listRequestedNotes, finishDecoding } = await openSlowSampleBank();
    const { transport, advance } = createPlayback(parseVoice('C5:8 A4 r:2.', ALLEGRO), 1, {}, sampleBank);
    transport.play();
    await advance(100);
    expect([transport.store.getState().status, listRequestedNotes()]).toEqual(['starting', [72]]);

    finishDecoding(72);
    await advance(0);
    expect([transport.store.getState().status, listRequestedNotes()]).toEqual(['playing', [72, 69]]);
});

test('requests the samples of the cued measure before play, at their transposed pitch', async () => {
    const { sampleBank, listRequestedNotes } = await openSlowSampleBank();
    const { transport, player } = createPlayback(parseVoice('R | C4:1', ALLEGRO), 1, {}, sampleBank);
    player.setSemitones(12);
    transport.seekToMeasure(2);

    expect(listRequestedNotes()).toEqual([72]);
});

test('plays a note whose sample is still decoding at its pitch and on time', async () => {
    const { sampleBank, finishDecoding } = await openSlowSampleBank();
    const playback = createPlayback(parseVoice('C4:8 r r:4 A4:8 r G5 r', ALLEGRO), 3, {}, sampleBank);
    playback.transport.play();
    finishDecoding(60);

    const { onsets, listNotes } = await playback.render();

    expect(listNotes()).toEqual([60, 69, 79]);
    expectOnsets(onsets, [0, 1, 1.5]);
});

test('starts at the latest seek when the samples of an earlier one arrive last', async () => {
    const { sampleBank, finishDecoding } = await openSlowSampleBank();
    const playback = createPlayback(parseVoice('C4:8 r r:2. | C5:8 r r:2.', ALLEGRO), 1, {}, sampleBank);
    playback.transport.play();
    playback.transport.seekToMeasure(2);
    finishDecoding(72);
    finishDecoding(60);

    expect((await playback.render()).listNotes()).toEqual([72]);
});

test('pauses at the start once the score has ended', async () => {
    const playback = createPlayback(parseVoice('C4:1', ALLEGRO), 3);
    playback.transport.play();
    await playback.advance(2200);

    expect(playback.transport.store.getState()).toEqual({ status: 'paused', cueMs: 0 });
});
