import {
    engraveFirst,
    listElements,
    listGlyphs,
    listRectangles,
    listStems,
    listTexts,
} from '../../../../test/engraving';
import { parseMeasures, parseSource, parseVoice, writeNote } from '../../../../test/fixtures/scores';

test('puts each pitch on its line or space', () => {
    const heads = listElements(engraveFirst(parseVoice('F5:4 B4 A4 C4')), 'notehead');
    expect(heads.map(({ centerY }) => Number(centerY.toFixed(2)))).toEqual([0, 2, 2.5, 5]);
});

test.each([
    ['C5:1', 'noteheadWhole'],
    ['C5:2', 'noteheadHalf'],
    ['C5:4', 'noteheadBlack'],
    ['G4:8', 'flag8thUp'],
    ['C5:32', 'flag32ndDown'],
    ['r:4', 'restQuarter'],
    ['r:16', 'rest16th'],
])('draws %s with %s', (voice, glyphName) => {
    expect(listGlyphs(engraveFirst(parseVoice(voice)), glyphName)).toHaveLength(1);
});

test('draws a ledger line for each line between the staff and the note', () => {
    const ledgerLines = listRectangles(engraveFirst(parseVoice('D6:2 A3'))).filter(({ height }) => height === 0.16);
    expect(ledgerLines.map(({ y }) => Math.round(y))).toEqual([-1, -2, 5, 6]);
});

test('extends the stem of a far note to the middle line', () => {
    expect(listStems(engraveFirst(parseVoice('E3:2')))[0].y).toBeCloseTo(2, 1);
});

test('keeps a whole-measure rest clear of a clef inside the measure', () => {
    const staves = [{ clef: 'F', voices: ['r:2 clef=G C5', 'R'] }];
    const system = engraveFirst(parseSource({ parts: [{ name: 'Cello', staves }] }));
    const [, innerClef] = listElements(system, 'clef');
    expect(listGlyphs(system, 'restWhole')).toHaveLength(1);
    expect(Math.max(...listElements(system, 'rest').map(({ right }) => right))).toBeLessThan(innerClef.x);
});

test('keeps a dot beside its note when a distant voice has a second', () => {
    const staves = [{ voices: ['D5+E5:2.', 'D4:2.'] }];
    const system = engraveFirst(parseSource({ parts: [{ name: 'Piano', staves }] }));
    const lowerHead = listElements(system, 'notehead').at(-1);
    expect(listGlyphs(system, 'augmentationDot').at(-1).x - lowerHead.right).toBeLessThan(0.5);
});

test('stacks the fingerings of two voices in the order of their pitches', () => {
    const writeFingeredNote = (pitch, voice) =>
        writeNote(
            pitch,
            48,
            `<voice>${voice}</voice><notations><technical><fingering placement="above">1</fingering></technical></notations>`,
        );
    const measure = `${writeFingeredNote('E5', 1)}<backup><duration>48</duration></backup>${writeFingeredNote('A4', 2)}`;
    const fingerings = listElements(engraveFirst(parseMeasures(measure)), 'fingering');
    expect(fingerings.sort((first, second) => first.y - second.y).map(({ noteIndex }) => noteIndex)).toEqual([0, 1]);
});

test('draws the notehead shape that the file names', () => {
    const system = engraveFirst(parseMeasures(writeNote('C5', 12, '<notehead>x</notehead>')));
    expect(listGlyphs(system, 'noteheadXBlack')).toHaveLength(1);
});

test('draws nothing for a hidden note', () => {
    const system = engraveFirst(parseMeasures(writeNote('C5', 12).replace('<note>', '<note print-object="no">')));
    expect([...listElements(system, 'notehead'), ...listStems(system)]).toEqual([]);
});

test('interrupts the string of a tablature for the fret number', () => {
    const staff =
        '<attributes><clef><sign>TAB</sign></clef><staff-details><staff-lines>6</staff-lines></staff-details></attributes>';
    const fret = '<notations><technical><string>2</string><fret>12</fret></technical></notations>';
    const system = engraveFirst(parseMeasures(staff + writeNote('B4', 48, fret)));
    expect(listTexts(system)).toEqual(['12']);
    expect(listElements(system, 'notehead')[0].centerY).toBeCloseTo(1.4);
    expect(listRectangles(system, 'staffLines')).toHaveLength(7);
});

test('keeps the stem of a beamed note that is hidden to share a longer note’s head', () => {
    const writeEighth = (pitch, beam) =>
        writeNote(pitch, 6, `<voice>1</voice><type>eighth</type><beam number="1">${beam}</beam>`);
    const beamed = writeEighth('E4', 'begin').replace('<note>', '<note print-object="no">') + writeEighth('G4', 'end');
    const system = engraveFirst(
        parseMeasures(`${beamed}<backup><duration>12</duration></backup>${writeNote('E4', 24, '<voice>2</voice>')}`),
    );
    expect([listStems(system).length, listElements(system, 'notehead').length]).toEqual([3, 2]);
});
