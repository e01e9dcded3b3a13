import { engraveAll, engraveFirst, listElements, listGlyphs, listTexts } from '../../../../test/engraving';
import { parseMeasures, parseVoice, writeNote } from '../../../../test/fixtures/scores';

const QUARTERS = writeNote('D5', 12).repeat(4);

function writeKey(fifths, clef = '') {
    return `<attributes><key><fifths>${fifths}</fifths></key>${clef}</attributes>`;
}

test.each([
    ['G', 2, 7, [0, 3, -1, 2, 5, 1, 4]],
    ['G', 2, -7, [4, 1, 5, 2, 6, 3, 7]],
    ['F', 4, 7, [2, 5, 1, 4, 7, 3, 6]],
    ['F', 4, -7, [6, 3, 7, 4, 8, 5, 9]],
    ['C', 3, 7, [1, 4, 0, 3, 6, 2, 5]],
    ['C', 4, 7, [6, 2, 5, 1, 4, 0, 3]],
    ['C', 4, -7, [3, 0, 4, 1, 5, 2, 6]],
])('writes the key for the %s clef on line %d with %d fifths', (sign, line, fifths, expectedPositions) => {
    const clef = `<clef><sign>${sign}</sign><line>${line}</line></clef>`;
    const system = engraveFirst(parseMeasures(writeKey(fifths, clef) + writeNote('rest', 48)));
    const signs = listGlyphs(system, fifths > 0 ? 'accidentalSharp' : 'accidentalFlat');
    expect(signs.map(({ y }) => Math.round(2 * y) + 0)).toEqual(expectedPositions);
});

test('cancels a key at the end of the system before the change, and not again', () => {
    const systems = engraveAll(parseMeasures(writeKey(2) + QUARTERS, writeKey(0) + QUARTERS), { widthPx: 150 });
    const naturals = systems.map((system) => listGlyphs(system, 'accidentalNatural'));
    expect(naturals.map((signs) => signs.length)).toEqual([2, 0]);
    expect(naturals[0][0].x).toBeGreaterThan(systems[0].bounds.measures[0].right);
});

test('puts a new clef before the barline', () => {
    const system = engraveFirst(parseVoice('C5:1 | clef=F C3'));
    expect(listElements(system, 'clef')[1].right).toBeLessThan(system.bounds.measures[0].right);
});

test('opens later systems with the clef and a measure number but no time signature', () => {
    const [, second] = engraveAll(parseMeasures(QUARTERS, QUARTERS), { widthPx: 150 });
    expect([listElements(second, 'clef').length, listElements(second, 'timeSignature').length]).toEqual([1, 0]);
    expect(listTexts(second)).toEqual(['2']);
});

test('writes an additive meter', () => {
    const time = '<attributes><time><beats>3+2</beats><beat-type>8</beat-type></time></attributes>';
    const system = engraveFirst(parseMeasures(QUARTERS, time + writeNote('C5', 30)));
    expect(
        ['timeSig3', 'timeSigPlusSmall', 'timeSig2', 'timeSig8'].map((name) =>
            Math.round(listGlyphs(system, name)[0].y),
        ),
    ).toEqual([1, 1, 1, 3]);
});

test('puts repeat dots on both sides of a barline that ends one repeat and starts another', () => {
    const system = engraveFirst(parseVoice('C5:1 :|: D5'));
    const barlineX = system.bounds.measures[0].right;
    expect(listGlyphs(system, 'repeatDot').map(({ x }) => x > barlineX)).toEqual([false, false, true, true]);
});
