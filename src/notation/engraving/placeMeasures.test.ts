import { engraveAll, engraveFirst, listElements } from '../../../test/engraving';
import { encodeText, parseVoice, wrapMeasures, writeNote } from '../../../test/fixtures/scores';
import { parseScore } from '../musicxml/parseScore';

test('crowds the notes of a wide measure before it shrinks them', () => {
    const system = engraveFirst(parseVoice('A4:32' + ' A4'.repeat(31)), { widthPx: 420 });
    const [first, second] = listElements(system, 'notehead');
    expect(system.scale).toBeCloseTo(1);
    expect(second.x).toBeGreaterThan(first.right);
});

test('starts a movement on a new system, without courtesy signs', () => {
    const finalBarline = '<barline><bar-style>light-heavy</bar-style></barline>';
    const meter = '<attributes><time><beats>3</beats><beat-type>4</beat-type></time></attributes>';
    const xml = wrapMeasures([writeNote('G4', 48), writeNote('G4', 48) + finalBarline, meter + writeNote('G4', 36)]);
    const systems = engraveAll(parseScore(encodeText(xml.replace('<measure number="3"', '<measure number="1"'))));
    expect(systems.map((system) => [system.lastMeasure, listElements(system, 'timeSignature').length])).toEqual([
        [2, 1],
        [3, 1],
    ]);
});

test('widens a multi-measure rest for the tempo mark over it', () => {
    const [plain, marked] = [undefined, { text: 'Allegro ma non troppo', bpm: 120 }].map((tempo) => {
        return listElements(engraveFirst(parseVoice('R | R | R | G4:1', { tempo })), 'rest')[0].width;
    });
    expect(marked).toBeGreaterThan(plain + 5);
});
