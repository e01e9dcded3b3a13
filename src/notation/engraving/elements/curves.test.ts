import { engraveAll, engraveFirst, listCurves, listElements } from '../../../../test/engraving';
import { parseVoice } from '../../../../test/fixtures/scores';

// So narrow that each measure is a system.
const NARROW = { widthPx: 150 };

function listSides(voice) {
    return listCurves(engraveFirst(parseVoice(voice))).map(({ side }) => side);
}

describe('ties', () => {
    test('curve away from the stem', () => {
        expect(listSides('G4:2~ G4 | D5~ D5')).toEqual(['below', 'above']);
    });

    test('curve outwards from a chord', () => {
        expect(listSides('E4+A4:2~ E4+A4').sort()).toEqual(['above', 'below']);
    });

    test('continue on the next system', () => {
        const [first, second] = engraveAll(parseVoice('C5:4 C5 C5 G4~ | G4 C5 C5 C5'), NARROW);
        expect(listCurves(first)[0].right).toBeCloseTo(first.bounds.measures[0].right, 0);
        expect(listCurves(second)[0].x).toBeLessThan(listElements(second, 'notehead')[0].x - 0.5);
    });
});

describe('slurs', () => {
    test('go below only when every stem is up', () => {
        expect(listSides('E4:4( F4 G4 A4) | E4( D5 G4 A4)')).toEqual(['below', 'above']);
    });

    test('pass over a high note between their ends', () => {
        const system = engraveFirst(parseVoice('C5:4( C6 C5) r'));
        expect(listCurves(system)[0].middleY).toBeLessThan(listElements(system, 'notehead')[1].y - 0.3);
    });

    test('pass outside staccato dots', () => {
        const system = engraveFirst(parseVoice("E5:4'( E5' E5') r"));
        expect(listCurves(system)[0].y).toBeLessThan(listElements(system, 'articulation')[0].y);
    });

    test('keep their side on every system that they pass through', () => {
        const systems = engraveAll(parseVoice('E5:4( E5 E5 E5 | E4 E4 E4 E4 | E4 E4 E4 E4)'), NARROW);
        expect(systems.map((system) => listCurves(system).map(({ side }) => side))).toEqual([
            ['above'],
            ['above'],
            ['above'],
        ]);
    });
});
