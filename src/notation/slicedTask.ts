import { yieldToEventLoop } from './eventLoop';

// Short enough that a slice and the step that overruns it stay under 100 ms without a JIT.
const SLICE_DURATION_MS = 30;

/** Yielded before a long step, so that the step has a slice to itself. */
export const END_OF_SLICE = 'endOfSlice';

/** Long work that yields its progress, from 0 to 1, wherever it may be interrupted. */
export type SlicedTask<Result> = Generator<number | typeof END_OF_SLICE, Result, void>;

export interface SliceOptions {
    /** Aborting rejects with an error named `AbortError`. */
    readonly signal?: AbortSignal;
    readonly onProgress?: (fraction: number) => void;
}

export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
    let step = task.next();
    while (!step.done) {
        step = task.next();
    }
    return step.value;
}

/** Runs `task`, returning to the event loop between slices. */
export async function runInSlices<Result>(task: SlicedTask<Result>, options: SliceOptions = {}): Promise<Result> {
    let progress = 0;
    for (;;) {
        if (options.signal?.aborted) {
            throw Object.assign(new Error('Sliced task aborted by its signal'), { name: 'AbortError' });
        }
        const deadline = Date.now() + SLICE_DURATION_MS;
        let step = task.next();
        while (!step.done && step.value !== END_OF_SLICE) {
            progress = step.value;
            if (Date.now() >= deadline) {
                break;
            }
            step = task.next();
        }
        if (step.done) {
            options.onProgress?.(1);
            return step.value;
        }
        options.onProgress?.(progress);
        await yieldToEventLoop();
    }
}

/** Maps the progress of `task` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(task: SlicedTask<Result>, start: number, end: number): SlicedTask<Result> {
    let step = task.next();
    while (!step.done) {
        yield step.value === END_OF_SLICE ? END_OF_SLICE : start + step.value * (end - start);
        step = task.next();
    }
    return step.value;
}
