import { parseEmailList } from './emailList';

const EXPECTED_ADDRESSES = ['alto@example.com', 'tenor@example.org'];

test.each([
    ['a typed list', 'alto@example.com, tenor@example.org'],
    ['a list separated by spaces', ' alto@example.com   tenor@example.org '],
    ['a Gmail recipient line', 'First Alto <alto@example.com>, "Tenor, Second" <tenor@example.org>,'],
    ['an Outlook recipient line', "Alto, First <alto@example.com>; 'tenor@example.org' <tenor@example.org>"],
    ['a forwarded header', 'To: alto@example.com<mailto:alto@example.com>; Tenor [mailto:tenor@example.org]'],
    ['a display name that is another address', '"old@example.net" <alto@example.com>, tenor@example.org'],
    ['a spreadsheet column', 'Email\r\nalto@example.com\r\n\r\ntenor@example.org\r\n'],
    ['spreadsheet rows', 'Name\tEmail\tFee\nF. Alto\talto@example.com\t12.50\nS. Tenor\ttenor@example.org\t9.00'],
    ['quoted CSV', '"Name","Email"\n"Alto, First","alto@example.com"\n"Tenor","tenor@example.org"'],
    ['a sentence', 'Please add the alto (alto@example.com) and tenor@example.org.'],
    ['a contact card with direction marks', '\u202Aalto@example.com\u202C\u00A0\uFEFFtenor@example.org'],
    ['duplicates in another case', 'Alto@Example.com, tenor@example.org, ALTO@example.com'],
])('reads %s', (_description, text) => {
    expect(parseEmailList(text)).toEqual({ addresses: EXPECTED_ADDRESSES, invalidEntries: [] });
});

test('reads 40 addresses in order', () => {
    const addresses = Array.from({ length: 40 }, (_, index) => `singer${index}@example.com`);
    const text = addresses.map((address, index) => `"Singer, ${index}" <${address}>`).join('; ');
    expect(parseEmailList(text).addresses).toEqual(addresses);
});

test('keeps an apostrophe and a plus sign inside an address', () => {
    expect(parseEmailList("o'alto+choir@example.com").addresses).toEqual(["o'alto+choir@example.com"]);
});

test('reports mistyped addresses beside the valid ones', () => {
    expect(parseEmailList('alto@example, tenor.example.org\nbass@@example.com; piano@example.com')).toEqual({
        addresses: ['piano@example.com'],
        invalidEntries: ['alto@example', 'tenor.example.org', 'bass@@example.com'],
    });
});
