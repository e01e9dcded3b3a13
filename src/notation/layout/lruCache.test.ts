import { LruCache } from './lruCache';

test('evicts the least recently used entry', () => {
    const cache = new LruCache(2);
    const createValue = jest.fn((key) => key);
    ['a', 'b', 'a', 'c', 'a', 'b'].forEach((key) => cache.getOrCreate(key, createValue));
    expect(createValue.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});
