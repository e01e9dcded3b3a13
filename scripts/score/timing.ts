export interface Stopwatch {
    /** Leaves what ran so far, the preparation, out of the time. */
    restart(): void;
    /** Leaves what runs from here on out of the time. */
    stop(): void;
}

const MIN_RUN_COUNT = 3;
const MAX_RUN_COUNT = 15;
// Quick operations repeat until they have used this much time, which also warms up the JIT.
const TIME_BUDGET_MS = 1000;

export function computeMedian(values: readonly number[]): number {
    return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Collects the results of several consecutive runs. */
export async function repeatRuns<Result>(run: () => Result | Promise<Result>): Promise<Result[]> {
    const results: Result[] = [];
    const deadline = performance.now() + TIME_BUDGET_MS;
    while (results.length < MIN_RUN_COUNT || (results.length < MAX_RUN_COUNT && performance.now() < deadline)) {
        results.push(await run());
    }
    return results;
}

/** The median time of `run`, which is awaited, to 0.01 ms. */
export async function measureMedianMs(run: (stopwatch: Stopwatch) => unknown): Promise<number> {
    const times = await repeatRuns(async () => {
        let startMs = performance.now();
        let endMs: number | undefined;
        await run({
            restart: () => (startMs = performance.now()),
            stop: () => (endMs = performance.now()),
        });
        return (endMs ?? performance.now()) - startMs;
    });
    return Math.round(computeMedian(times) * 100) / 100;
}
