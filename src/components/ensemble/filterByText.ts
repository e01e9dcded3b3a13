import { foldText } from '../../storage/search/searchText';

/** Keeps the items whose text has every word of `query`, ignoring case and accents. */
export function filterByText<Item>(
    items: readonly Item[],
    query: string,
    getText: (item: Item) => string,
): readonly Item[] {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
        return items;
    }
    return items.filter((item) => {
        const text = foldText(getText(item));
        return words.every((word) => text.includes(word));
    });
}
