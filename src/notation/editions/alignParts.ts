import type { Part } from '../model';

export interface PartPair {
    readonly oldIndex: number;
    readonly newIndex: number;
}

/** Strongest evidence first. Exporters renumber ids when a part is inserted, so names count for more. */
const PART_MATCHERS: readonly ((oldPart: Part, newPart: Part) => boolean)[] = [
    (oldPart, newPart) => oldPart.name.toLowerCase() === newPart.name.toLowerCase(),
    (oldPart, newPart) => oldPart.id === newPart.id,
    (oldPart, newPart) => oldPart.staffCount === newPart.staffCount,
];

export function alignParts(oldParts: readonly Part[], newParts: readonly Part[]): PartPair[] {
    const pairs: PartPair[] = [];
    const freeOldIndices = new Set(oldParts.keys());
    const freeNewIndices = new Set(newParts.keys());
    for (const isMatch of PART_MATCHERS) {
        for (const oldIndex of freeOldIndices) {
            const newIndex = [...freeNewIndices].find((index) => isMatch(oldParts[oldIndex], newParts[index]));
            if (newIndex !== undefined) {
                pairs.push({ oldIndex, newIndex });
                freeOldIndices.delete(oldIndex);
                freeNewIndices.delete(newIndex);
            }
        }
    }
    return pairs;
}

/**
 * The ids that changed. A removed part whose id now names another part gets an id that names none, so that its
 * annotations do not appear on the wrong instrument.
 */
export function listChangedPartIds(
    oldParts: readonly Part[],
    newParts: readonly Part[],
    pairs: readonly PartPair[],
): Record<string, string> {
    const entries = oldParts.map(({ id }, oldIndex): [string, string] => {
        const pair = pairs.find((candidate) => candidate.oldIndex === oldIndex);
        if (pair) {
            return [id, newParts[pair.newIndex].id];
        }
        return [id, newParts.some((part) => part.id === id) ? `${id}-removed` : id];
    });
    return Object.fromEntries(entries.filter(([oldId, newId]) => oldId !== newId));
}
