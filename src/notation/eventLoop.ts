/** Resolves in a later macrotask, so that pending input and rendering run first. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
