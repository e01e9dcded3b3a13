import { createOfflineContext } from '../../../test/playback/nodeAudio';
import { SampleBank } from './SampleBank';

const buffer = createOfflineContext(1, 8000).createBuffer(1, 100, 8000);

function createSample(midiNoteNumber: number) {
    return { midiNoteNumber, decode: jest.fn(async () => buffer) };
}

test('decodes a sample once, however many notes ask for it', async () => {
    const sample = createSample(60);
    const bank = new SampleBank([sample, createSample(84)]);

    await Promise.all([bank.decodeForNotes([59, 61]), bank.decodeRemaining()]);

    expect(sample.decode).toHaveBeenCalledTimes(1);
});

test('uses a neighbour for a sample that failed in the background', async () => {
    const sample = createSample(60);
    sample.decode.mockRejectedValue(new Error('out of memory'));
    const bank = new SampleBank([sample, createSample(69), createSample(84)]);

    await bank.decodeRemaining();

    expect(bank.findSample(60).midiNoteNumber).toBe(69);
});

test('reports a failed sample and decodes it again on the next request', async () => {
    const sample = createSample(60);
    sample.decode.mockRejectedValueOnce(new Error('out of memory'));
    const bank = new SampleBank([sample, createSample(84)]);
    await expect(bank.decodeForNotes([60])).rejects.toThrow('out of memory');

    await bank.decodeForNotes([60]);

    expect(bank.findSample(60).midiNoteNumber).toBe(60);
});

test('has a sample for any note after a start that begins with a rest', async () => {
    const bank = new SampleBank([createSample(60), createSample(84)]);

    await bank.decodeForNotes([]);

    expect(bank.findSample(60).midiNoteNumber).toBe(84);
});
