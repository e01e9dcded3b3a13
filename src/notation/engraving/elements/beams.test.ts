import {
    engraveAll,
    engraveFirst,
    listBands,
    listBeams,
    listElements,
    listGlyphs,
    listStems,
} from '../../../../test/engraving';
import { parseMeasures, parseVoice, writeNote } from '../../../../test/fixtures/scores';
import { transposeScore } from '../../transposition/transposeScore';

function engraveBeams(voice) {
    return listBeams(engraveFirst(parseVoice(voice, { time: '2/4' })));
}

test('slopes with the melody, but less steeply', () => {
    const [rising, falling] = engraveBeams('C4:8 A4 A4 C4');
    expect(rising.rise).toBeLessThan(0);
    expect(falling.rise).toBeGreaterThan(0);
    expect(falling.rise).toBeLessThanOrEqual(1.5);
});

test('stays level when an inner note is nearest the beam', () => {
    expect(engraveBeams('D4:16 A4 F4 E4 r:4')[0].rise).toBe(0);
});

test('draws a hook towards the dotted note', () => {
    const [primary, hook] = engraveBeams('E4:8. F4:16 r:4');
    expect(hook.right).toBeCloseTo(primary.right, 1);
    expect(hook.width).toBeLessThan(primary.width / 2);
});

test('ends every stem in the beam', () => {
    const system = engraveFirst(parseVoice('C4:8 E4 F4 A4 r:2'));
    const beams = listBeams(system);
    for (const stem of listStems(system)) {
        const beam = beams.find(({ x, right }) => stem.x >= x - 0.01 && stem.x <= right);
        expect(stem.y).toBeCloseTo(beam.y + (beam.rise * (stem.x - beam.x)) / beam.width, 1);
        expect(stem.height).toBeGreaterThan(2.2);
    }
    expect(listStems(system)).toHaveLength(4);
});

test('breaks the secondary beam where the file does', () => {
    const notes = [
        ['begin', 'begin'],
        ['continue', 'end'],
        ['continue', 'begin'],
        ['end', 'end'],
    ].map(([first, second]) => writeNote('G4', 3, `<beam number="1">${first}</beam><beam number="2">${second}</beam>`));
    expect(listBeams(engraveFirst(parseMeasures(notes.join(''))))).toHaveLength(3);
});

describe('across a barline', () => {
    const writeEighth = (pitch, beam) => writeNote(pitch, 6, `<beam>${beam}</beam>`);
    const FILLER = writeNote('rest', 24) + writeNote('rest', 12) + writeNote('rest', 6);
    // Each alone, the low note would have its stem up and the high one down.
    const score = parseMeasures(FILLER + writeEighth('E4', 'begin'), writeEighth('C5', 'end') + FILLER);

    test.each([0, 5])('is one beam that both stems reach, when transposed by %i', (semitones) => {
        const system = engraveFirst(transposeScore(score, { semitones }));
        const [beam, ...otherBeams] = listBeams(system);
        const [firstStem, lastStem] = listStems(system);
        expect(otherBeams).toEqual([]);
        expect([beam.x, beam.right]).toEqual([firstStem.x, expect.closeTo(lastStem.right, 1)]);
        expect([firstStem.y, lastStem.y]).toEqual([expect.closeTo(beam.y, 1), expect.closeTo(beam.y + beam.rise, 1)]);
    });

    test('runs to the barline at a system break, and resumes before the next stem', () => {
        const [first, second] = engraveAll(score, { widthPx: 150 });
        expect(listBeams(first)[0].right).toBeCloseTo(first.bounds.measures[0].right, 1);
        expect(listBeams(second)[0].x).toBeLessThan(listStems(second)[0].x - 1);
    });

    test('passes through a whole measure', () => {
        const middle = writeEighth('F4', 'continue').repeat(8);
        const system = engraveFirst(
            parseMeasures(FILLER + writeEighth('E4', 'begin'), middle, writeEighth('G4', 'end') + FILLER),
        );
        expect([listBeams(system).length, listStems(system).length]).toEqual([1, 10]);
    });

    test('is not drawn when the file only omits the end of a beam', () => {
        const pair = writeEighth('E4', 'begin') + writeEighth('F4', 'continue');
        expect(listBeams(engraveFirst(parseMeasures(pair, pair)))).toHaveLength(2);
    });
});

describe('across staves', () => {
    const staves = '<attributes><staves>2</staves><clef number="2"><sign>F</sign><line>4</line></clef></attributes>';
    const lowerNote = writeNote('C3', 6, '<staff>2</staff><beam>begin</beam>');
    const upperNote = writeNote('G4', 6, '<staff>1</staff><beam>end</beam>');

    test('runs between the staves and is reached by both stems', () => {
        const system = engraveFirst(parseMeasures(staves + lowerNote + upperNote));
        const [beam] = listBeams(system);
        const [fromBelow, fromAbove] = listStems(system);
        expect(beam.y).toBeGreaterThan(4);
        expect(beam.y).toBeLessThan(system.bounds.staves[1].top - system.bounds.staves[0].top);
        expect(fromBelow.y).toBeCloseTo(beam.y, 1);
        expect(fromAbove.bottom).toBeCloseTo(beam.y, 1);
    });

    test('moves words out of the way of the stems', () => {
        const words = '<direction placement="below"><direction-type><words>dolce</words></direction-type></direction>';
        const system = engraveFirst(parseMeasures(staves + words + lowerNote + upperNote));
        expect(listElements(system, 'direction')[0].bottom).toBeLessThan(0);
    });
});

test('puts a tuplet number at the beam, without a bracket', () => {
    const ratio =
        '<type>eighth</type><time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>';
    const system = engraveFirst(parseMeasures(writeNote('G4', 4, ratio).repeat(3)));
    expect(listGlyphs(system, 'tuplet3')[0].y).toBeLessThan(listBeams(system)[0].y);
    expect(listBands(system)).toHaveLength(1);
});

test('brackets a tuplet that has no beam', () => {
    const ratio =
        '<type>quarter</type><time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>';
    const system = engraveFirst(parseMeasures(writeNote('G4', 8, ratio).repeat(3)));
    const [leftHalf, rightHalf] = listBands(system);
    expect(listGlyphs(system, 'tuplet3')[0].x).toBeGreaterThan(leftHalf.right);
    expect(listGlyphs(system, 'tuplet3')[0].x).toBeLessThan(rightHalf.x);
});

test('draws the strokes of a tremolo on one note and between two', () => {
    const tremolo = (type, count) =>
        `<notations><ornaments><tremolo type="${type}">${count}</tremolo></ornaments></notations>`;
    const pair = writeNote('G4', 24, tremolo('start', 2)) + writeNote('A4', 24, tremolo('stop', 2));
    expect(listBands(engraveFirst(parseMeasures(writeNote('G4', 24, tremolo('single', 3)))))).toHaveLength(3);
    expect(listBeams(engraveFirst(parseMeasures(pair)))).toHaveLength(2);
});
