import { createHash } from 'node:crypto';

export interface Random {
    /** From 0 up to, but not including, `limit`. */
    pickInteger(limit: number): number;
    pickItem<Item>(items: readonly Item[]): Item;
    isChosen(probability: number): boolean;
}

export function createRandom(seed: string): Random {
    let drawCount = 0;
    const drawFraction = (): number =>
        createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
    const pickInteger = (limit: number): number => Math.floor(drawFraction() * limit);
    return {
        pickInteger,
        pickItem: (items) => items[pickInteger(items.length)],
        isChosen: (probability) => drawFraction() < probability,
    };
}
