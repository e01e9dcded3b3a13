import { MAX_CACHED_CONTENT_COUNT, MeasureParser } from './MeasureParser';
import { getChildText } from './xml';

function parseChildren(parser, xml) {
    return parser.parse([{ attributes: {}, xml }])[0].children;
}

test('parses equal content once, also in a later call', () => {
    const parser = new MeasureParser();
    const [first] = parseChildren(parser, '<note><duration>4</duration></note>');
    const [second] = parseChildren(parser, '<note><duration>4</duration></note>');
    expect(second.children).toBe(first.children);
});

test('keeps the name and attributes of each element that shares its content', () => {
    const content = '<duration>4</duration>';
    const xml = `<note print-object="no">${content}</note><note>${content}</note><backup>${content}</backup>`;
    expect(parseChildren(new MeasureParser(), xml)).toMatchObject([
        { name: 'note', attributes: { 'print-object': 'no' } },
        { name: 'note', attributes: expect.not.objectContaining({ 'print-object': 'no' }) },
        { name: 'backup', children: [{ name: 'duration', text: '4' }] },
    ]);
});

test('decodes an entity once', () => {
    const [note] = parseChildren(new MeasureParser(), '<note><text>&amp;lt; &#233;</text></note>');
    expect(getChildText(note, 'text')).toBe('&lt; é');
});

test('parses content again after the cache has overflowed', () => {
    const parser = new MeasureParser();
    const notes = Array.from({ length: MAX_CACHED_CONTENT_COUNT + 1 }, (_, index) => `<note><a>${index}</a></note>`);
    const [first] = parseChildren(parser, notes.join(''));
    const [second] = parseChildren(parser, notes[0]);
    expect(second.children).not.toBe(first.children);
    expect(second).toEqual(first);
});
