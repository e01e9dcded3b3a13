import { END_OF_SLICE, runInSlices, scaleProgress } from './slicedTask';

afterEach(() => jest.restoreAllMocks());

test('ends a slice before its deadline when a nested task yields END_OF_SLICE', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(0);
    const events = [];
    function* runSteps() {
        yield 0.2;
        yield 0.5;
        yield END_OF_SLICE;
        events.push('long step');
    }
    await runInSlices(scaleProgress(runSteps(), 0, 0.5), { onProgress: (fraction) => events.push(fraction) });
    expect(events).toEqual([0.25, 'long step', 1]);
});
