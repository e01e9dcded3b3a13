import { DEMO_SCORES } from '../../../dev/demo/scores';
import { listChords } from '../../../test/fixtures/scores';
import { parseScore } from './parseScore';
import { readScore } from './readScore';

const { bytes } = DEMO_SCORES.shenandoah;

// A clock that jumps at every reading ends each slice after one step.
beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1000));
});

afterEach(() => jest.restoreAllMocks());

test('gives the same score as a synchronous parse, also after a preview', async () => {
    const score = await readScore(bytes, { onPreview: jest.fn() });
    const expected = parseScore(bytes);
    expect(score.header).toEqual(expected.header);
    expect(listChords(score, 1)).toEqual(listChords(expected, 1));
});

test('reports progress that only rises, and ends at 1', async () => {
    const fractions = [];
    await readScore(bytes, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions[0]).toBeLessThan(0.2);
    expect(fractions.at(-1)).toBe(1);
});

test('delivers the title and first measures, and can be cancelled then', async () => {
    const controller = new AbortController();
    const onPreview = jest.fn(() => controller.abort());
    await expect(readScore(bytes, { signal: controller.signal, onPreview })).rejects.toMatchObject({
        name: 'AbortError',
    });
    const [[{ header }]] = onPreview.mock.calls;
    expect([header.title, header.measures.length]).toEqual(['Shenandoah', 8]);
});
