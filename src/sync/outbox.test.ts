import { listWireOpIds, MAX_PUSH_CHARACTERS } from './outbox';

function createOp(textLength) {
    return { id: 'e', replacedOpIds: ['a', 'b', 'c', 'd'], body: { lyricsText: 'x'.repeat(textLength) } };
}

test('resends the last three replaced op ids before the op itself', () => {
    expect(listWireOpIds(createOp(10))).toEqual(['b', 'c', 'd', 'e']);
});

test('sends only as many copies of a large body as fit in one push', () => {
    expect(listWireOpIds(createOp(0.4 * MAX_PUSH_CHARACTERS))).toEqual(['d', 'e']);
    expect(listWireOpIds(createOp(MAX_PUSH_CHARACTERS))).toEqual(['e']);
});
