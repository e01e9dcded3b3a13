import { DEMO_SCORES } from '../../../dev/demo/scores';
import { parseSource } from '../../../test/fixtures/scores';
import { parseScore } from '../musicxml/parseScore';
import { openScoreCache, writeScoreCache } from './scoreCache';

const longPart = { name: 'Flute', staves: [{ voices: ['C4:1 | '.repeat(200)] }] };
const longScore = parseSource({ parts: [longPart, longPart, longPart] });

function createStore() {
    const files = new Map();
    return {
        files,
        exists: (path) => files.has(path),
        readText: jest.fn((path) => files.get(path)),
        write: jest.fn((path, text) => files.set(path, text)),
    };
}

test('returns every measure as it was imported', async () => {
    const store = createStore();
    const score = parseScore(DEMO_SCORES.shenandoah.bytes);
    await writeScoreCache(store, 'cache', score);
    const listMeasures = (source) => source.header.measures.map((_, index) => source.getPartMeasure(1, index + 1));
    const cachedScore = openScoreCache(store, 'cache');
    expect(cachedScore.header).toEqual(score.header);
    expect(listMeasures(cachedScore)).toEqual(listMeasures(score));
});

test('reads only the header and one chunk for neighbouring measures of one part', async () => {
    const store = createStore();
    await writeScoreCache(store, 'cache', longScore);
    const score = openScoreCache(store, 'cache');
    score.getPartMeasure(2, 100);
    score.getPartMeasure(2, 101);
    expect(store.readText).toHaveBeenCalledTimes(2);
});

test('drops distant chunks while a score is read through', async () => {
    const store = createStore();
    await writeScoreCache(store, 'cache', longScore);
    const score = openScoreCache(store, 'cache');
    const measures = score.header.measures.map((_, index) => score.getPartMeasure(0, index + 1));
    expect(score.getPartMeasure(0, 200)).toBe(measures[199]);
    expect(score.getPartMeasure(0, 1)).not.toBe(measures[0]);
});

test('reads an interrupted write as a missing cache', async () => {
    const store = createStore();
    store.write.mockImplementationOnce((path, text) => store.files.set(path, text));
    store.write.mockImplementationOnce(() => {
        throw new Error('No space left');
    });
    await expect(writeScoreCache(store, 'cache', longScore)).rejects.toThrow('No space left');
    expect(openScoreCache(store, 'cache')).toBeNull();
});

test('reads a truncated header as a missing cache', async () => {
    const store = createStore();
    await writeScoreCache(store, 'cache', longScore);
    const [path, text] = store.write.mock.lastCall;
    store.files.set(path, text.slice(0, 50));
    expect(openScoreCache(store, 'cache')).toBeNull();
});

test('names the position that is outside the score', async () => {
    const store = createStore();
    await writeScoreCache(store, 'cache', longScore);
    expect(() => openScoreCache(store, 'cache').getPartMeasure(0, 201)).toThrow(/position=201/);
});
