/** Runs `task` once, `delayMs` after the first of any number of requests. */
export class DeferredTask {
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly delayMs: number,
        private readonly task: () => void,
    ) {}

    schedule(): void {
        this.timer ??= setTimeout(() => this.flush(), this.delayMs);
    }

    /** Runs the task now if it is scheduled. */
    flush(): void {
        if (this.timer !== undefined) {
            this.cancel();
            this.task();
        }
    }

    cancel(): void {
        clearTimeout(this.timer);
        this.timer = undefined;
    }
}
