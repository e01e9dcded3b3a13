import {
    engraveAll,
    engraveFirst,
    listCurves,
    listElements,
    listRectangles,
    listTexts,
} from '../../../../test/engraving';
import { parseMeasures, parseVoice, writeNote } from '../../../../test/fixtures/scores';

function listLinesBelowStaff(system) {
    return listRectangles(system).filter(({ y, height }) => y > 5 && height < 0.15);
}

test('centres a syllable under its note', () => {
    const system = engraveFirst(parseVoice('G4:2 A4', { lyrics: ['one two'] }));
    expect(listElements(system, 'lyric')[1].centerX).toBeCloseTo(listElements(system, 'notehead')[1].centerX);
});

test('widens the measure until long syllables are apart', () => {
    const system = engraveFirst(parseVoice('G4:16 G4 G4 G4', { lyrics: ['strength through straight streams'] }), {
        widthPx: 320,
    });
    const syllables = listElements(system, 'lyric');
    expect(Math.min(...syllables.slice(1).map(({ x }, index) => x - syllables[index].right))).toBeGreaterThan(0.5);
});

test('sets each verse on one line below the lowest note, as one text run', () => {
    const system = engraveFirst(parseVoice('G4:2 G3', { lyrics: ['one two', 'three four'] }));
    const [one, two, three] = listElements(system, 'lyric');
    expect(one.y).toBe(two.y);
    expect(two.y).toBeGreaterThan(listElements(system, 'notehead')[1].bottom);
    expect(three.y).toBeGreaterThan(one.bottom);
    expect(system.displayList.texts.map(({ text, x }) => [text, x.length])).toEqual([
        ['onetwo', 6],
        ['threefour', 9],
    ]);
});

test('leaves a script that joins its letters in whole words', () => {
    expect(listTexts(engraveFirst(parseVoice('G4:2 A4', { lyrics: ['سلام عليكم'] })))).toEqual(['سلام', 'عليكم']);
});

test('draws a hyphen between syllables, and on both sides of a system break', () => {
    const systems = engraveAll(
        parseVoice('G4:4 G4 G4 G4 | G4 G4 G4 G4', { lyrics: ['riv- er a- way- ward is the stream'] }),
        { widthPx: 150 },
    );
    expect(systems.map((system) => listLinesBelowStaff(system).length)).toEqual([3, 1]);
});

test('draws a melisma line to the last note of the syllable', () => {
    const system = engraveFirst(
        parseMeasures(writeNote('G4', 24, '<lyric><text>ah</text><extend/></lyric>') + writeNote('A4', 24)),
    );
    expect(listLinesBelowStaff(system)[0].right).toBeCloseTo(listElements(system, 'notehead')[1].right, 0);
});

test('joins elided syllables with an undertie', () => {
    const system = engraveFirst(
        parseMeasures(writeNote('G4', 48, '<lyric><text>la</text><elision/><text>e</text></lyric>')),
    );
    expect(listCurves(system).map(({ side }) => side)).toEqual(['below']);
});

test('gives two voices that sing at once a line each', () => {
    const sing = (pitch, voice, text) =>
        writeNote(pitch, 48, `<voice>${voice}</voice><lyric><text>${text}</text></lyric>`);
    const system = engraveFirst(
        parseMeasures(`${sing('C5', 1, 'high')}<backup><duration>48</duration></backup>${sing('E4', 2, 'low')}`),
    );
    const [high, low] = listElements(system, 'lyric');
    expect(low.y).toBeGreaterThan(high.bottom);
});

test('hangs a verse number to the left of the centred syllable', () => {
    const [plain, numbered] = ['The', '1.The'].map((syllable) => {
        const system = engraveFirst(parseVoice('r:2 G4', { lyrics: [syllable] }));
        return listElements(system, 'lyric')[0].right - listElements(system, 'notehead')[0].centerX;
    });
    expect(numbered).toBeCloseTo(plain);
});
