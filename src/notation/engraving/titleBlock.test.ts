import { engraveTitleBlock } from './titleBlock';

function listLines(title, subtitle = '') {
    return engraveTitleBlock({ title, subtitle, composer: '', lyricist: '' }, 390).displayList.texts.map(
        ({ text }) => text,
    );
}

test.each(['Wiegenlied', '4. Wiegenlied', 'No. 4 Wiegenlied', 'IV. WIEGENLIED'])(
    'leaves out the subtitle "%s", which the title has',
    (subtitle) => {
        expect(listLines('Op. 49: Wiegenlied', subtitle)).toEqual(['Op. 49: Wiegenlied']);
    },
);

test('keeps a subtitle that says more', () => {
    expect(listLines('Erlkönig', '4. Fassung')).toEqual(['Erlkönig', '4. Fassung']);
});

test('wraps a title that is a file name after a hyphen', () => {
    expect(listLines('schubert-der-mueller-und-der-bach-song')[0]).toMatch(/-$/);
});
