/** A map that evicts its least recently used entry beyond `capacity` entries. */
export class LruCache<Key, Value> {
    private readonly entries = new Map<Key, Value>();

    constructor(private readonly capacity: number) {}

    getOrCreate(key: Key, createValue: (key: Key) => Value): Value {
        const value = this.entries.get(key) ?? createValue(key);
        this.entries.delete(key);
        this.entries.set(key, value);
        if (this.entries.size > this.capacity) {
            const [oldestKey] = this.entries.keys();
            this.entries.delete(oldestKey);
        }
        return value;
    }
}
