import { parseSource } from '../../../test/fixtures/scores';
import { getGlyph } from '../fonts/glyphs';
import { engraveOpening } from './opening';

const voice = { name: 'Voice', staves: [{ voices: ['R | R | R | C5:1'], lyrics: ['la'] }] };
const piano = {
    name: 'Piano',
    staves: [{ voices: ['!p C5:2 D5 | E5:1 | E5 | E5'] }, { clef: 'F', voices: ['C3:1 | C3 | C3 | C3'] }],
};
const opening = engraveOpening(parseSource({ tempo: { text: 'Andante', bpm: 80 }, parts: [voice, piano] }));
const pathData = opening.displayList.paths.map((path) => path.data).join('');

test('shows the upper staff of the first part that plays, without words', () => {
    expect(pathData).toContain(getGlyph('noteheadHalf').outline);
    expect(pathData).not.toContain(getGlyph('fClef').outline);
    expect(opening.displayList.texts).toEqual([]);
});

test('survives storage as JSON', () => {
    expect(JSON.parse(JSON.stringify(opening))).toEqual(opening);
});
