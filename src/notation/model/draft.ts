import type { KeySignature, StaffState, TimeSignature } from './attributes';

/** Many measures refer to one instance of these, so they are never modified. */
type SharedValue = StaffState | KeySignature | TimeSignature;

/** A model value while it is being built. */
export type Draft<Value> = Value extends SharedValue ? Value : { -readonly [Key in keyof Value]: Draft<Value[Key]> };

/** The model omits empty lists to keep the cache small. */
export function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
    return items.length > 0 ? items : undefined;
}
