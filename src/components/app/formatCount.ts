/** "1 score", "1,200 scores". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
    return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
