/** Copies `items` in time order, moving those past the end of the measure to `duration`. Undefined when empty. */
export function sortByOnset<Item extends { readonly onset: number }>(
    items: readonly Item[],
    duration: number,
): Item[] | undefined {
    if (items.length === 0) {
        return undefined;
    }
    return items
        .map((item) => (item.onset > duration ? { ...item, onset: duration } : item))
        .sort((first, second) => first.onset - second.onset);
}
