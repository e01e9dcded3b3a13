import {
    engraveAll,
    engraveFirst,
    listBands,
    listElements,
    listGlyphs,
    listRectangles,
    listTexts,
} from '../../../../test/engraving';
import { parseMeasures, parseVoice, writeNote } from '../../../../test/fixtures/scores';

function writeDirection(content, placement = 'above') {
    return `<direction placement="${placement}"><direction-type>${content}</direction-type></direction>`;
}

test('puts a dynamic below a low note, and above a sung staff', () => {
    const system = engraveFirst(parseVoice('!f G3:2 G4'));
    expect(listElements(system, 'dynamic')[0].y).toBeGreaterThan(listElements(system, 'notehead')[0].bottom);
    expect(
        listElements(engraveFirst(parseVoice('!f G4:2 G4', { lyrics: ['la la'] })), 'dynamic')[0].bottom,
    ).toBeLessThan(0);
});

test('runs a hairpin between the dynamics at its ends, on their line', () => {
    const system = engraveFirst(parseVoice('!p !< G4:4 G3 G4 G4 | !| !f G4:1'));
    const [piano, forte] = listElements(system, 'dynamic');
    const [upperLine] = listBands(system);
    expect(upperLine.x).toBeGreaterThan(piano.right);
    expect(upperLine.right).toBeLessThan(forte.x);
    expect(upperLine.y).toBeGreaterThan(piano.y);
    expect(upperLine.y).toBeLessThan(piano.bottom);
});

test('resumes a crescendo already open on the next system', () => {
    const systems = engraveAll(parseVoice('!< G4:4 G4 G4 G4 | G4 G4 G4 !| G4'), { widthPx: 150 });
    const [start, resumed] = systems.map(listBands).map(([upper, lower]) => lower.y - upper.y);
    expect(start).toBeCloseTo(0, 1);
    expect(resumed).toBeGreaterThan(0.3);
});

test('draws a dynamic once when the file repeats it', () => {
    const forte = writeDirection('<dynamics><f/></dynamics>', 'below');
    expect(listElements(engraveFirst(parseMeasures(forte + forte + writeNote('G4', 48))), 'dynamic')).toHaveLength(1);
});

test('wraps long words within the system', () => {
    const words = writeDirection(`<words>${'sempre legato '.repeat(12)}</words>`);
    const system = engraveFirst(parseMeasures(words + writeNote('G4', 48)), { widthPx: 320 });
    expect(listElements(system, 'direction')[0].right).toBeLessThan(system.width);
    expect(listTexts(system).join(' ')).toBe('sempre legato '.repeat(12).trim());
});

test('keeps a rehearsal mark and a tempo apart', () => {
    const system = engraveFirst(parseVoice('mark=A G4:1', { tempo: { text: 'Allegro', bpm: 120 } }));
    const [mark, tempo] = listElements(system, 'direction');
    expect(tempo.x).toBeGreaterThan(mark.right);
});

test('sets chord symbols apart on one line above the highest note', () => {
    const system = engraveFirst(parseVoice('@F#m7 G4:8 @Bbmaj7 C6 r:4 r:2'), { widthPx: 320 });
    const [first, second] = listElements(system, 'chordSymbol');
    expect(second.x).toBeGreaterThan(first.right);
    expect(first.bottom).toBeLessThan(listElements(system, 'notehead')[1].y);
});

test('repeats the octave sign on each system', () => {
    const notes = writeNote('C6', 12).repeat(4);
    const score = parseMeasures(
        writeDirection('<octave-shift type="down"/>') + notes,
        notes + writeDirection('<octave-shift type="stop"/>'),
    );
    expect(engraveAll(score, { widthPx: 150 }).map((system) => listGlyphs(system, 'ottavaAlta').length)).toEqual([
        1, 1,
    ]);
});

test('leaves out a pedal release that would overprint the next Ped.', () => {
    const [down, up] = ['start', 'stop'].map((type) => writeDirection(`<pedal type="${type}" line="no"/>`, 'below'));
    const system = engraveFirst(parseMeasures(down + writeNote('G4', 12) + up + down + writeNote('G4', 36) + up));
    expect([listGlyphs(system, 'keyboardPedalPed').length, listGlyphs(system, 'keyboardPedalUp').length]).toEqual([
        2, 1,
    ]);
});

test('draws numbered brackets over endings', () => {
    const system = engraveFirst(parseVoice('G4:1 | [1 A4 :| [2 B4'));
    expect(listTexts(system)).toEqual(['1.2.']);
    expect(listRectangles(system).filter(({ y, width }) => y < 0 && width > 3)).toHaveLength(2);
});

test('puts a staccato dot in a space on the notehead side, and a fermata above the staff', () => {
    const system = engraveFirst(parseVoice("B4:2' G4^"));
    expect(listElements(system, 'articulation')[0].centerY).toBeCloseTo(0.5);
    expect(listGlyphs(system, 'fermataAbove')[0].y).toBeLessThan(0);
});

test('stacks the fingerings of a chord in the order of its notes', () => {
    const finger = (number) => `<notations><technical><fingering>${number}</fingering></technical></notations>`;
    const chord = writeNote('C4', 48, finger(1)) + writeNote('G4', 48, finger(5)).replace('<note>', '<note><chord/>');
    const [thumb, little] = listElements(engraveFirst(parseMeasures(chord)), 'fingering');
    expect([thumb.noteIndex, little.noteIndex]).toEqual([0, 1]);
    expect(little.bottom).toBeLessThan(thumb.y);
});

test('puts the fingering of the higher voice above, whichever way its stem points', () => {
    const finger = '<notations><technical><fingering>1</fingering></technical></notations>';
    const melody = writeNote('E5', 48, `<voice>1</voice><type>half</type><stem>down</stem>${finger}`);
    const bass = writeNote('E4', 48, `<voice>2</voice>${finger}`);
    const system = engraveFirst(parseMeasures(`${melody}<backup><duration>48</duration></backup>${bass}`));
    expect(listElements(system, 'fingering').map(({ noteIndex, y }) => [noteIndex, y < 0])).toEqual([
        [0, true],
        [1, false],
    ]);
});

test('draws an editorial accidental above its note', () => {
    const system = engraveFirst(
        parseMeasures(writeNote('F4', 48, '<notations><accidental-mark>sharp</accidental-mark></notations>')),
    );
    expect(listGlyphs(system, 'accidentalSharp').map(({ y }) => y < 0)).toEqual([true]);
});

test('leaves out dashes that have no room after their word', () => {
    const start = writeDirection(
        '<words>crescendo molto</words></direction-type><direction-type><dashes type="start"/>',
    );
    const system = engraveFirst(
        parseMeasures(start + writeNote('G4', 12) + writeDirection('<dashes type="stop"/>') + writeNote('G4', 36)),
    );
    expect(listBands(system)).toEqual([]);
});

test('draws a hairpin once when the file repeats it', () => {
    const writeWedges = (type) =>
        [1, 2].map((number) => writeDirection(`<wedge type="${type}" number="${number}"/>`)).join('');
    const system = engraveFirst(parseMeasures(writeWedges('crescendo') + writeNote('G4', 48) + writeWedges('stop')));
    expect(listBands(system)).toHaveLength(2);
});

test('sets a paragraph near the end of a system on wide lines', () => {
    const words = writeDirection(`<words>${'sempre legato '.repeat(6)}</words>`);
    const system = engraveFirst(parseMeasures(writeNote('G4', 6).repeat(7) + words + writeNote('G4', 6)), {
        widthPx: 320,
    });
    expect(listTexts(system)).toHaveLength(2);
});

test('ends an octave line where the next one starts', () => {
    const writeShift = (type, number) => writeDirection(`<octave-shift type="${type}" number="${number}"/>`);
    const [high, low] = [writeNote('C6', 6).repeat(4), writeNote('C3', 6).repeat(2)];
    const system = engraveFirst(
        parseMeasures(
            writeShift('down', 1) +
                high +
                writeShift('up', 2) +
                low +
                writeShift('stop', 1) +
                low +
                writeShift('stop', 2),
        ),
    );
    const upperDashes = listBands(system).filter(({ y }) => y < 0);
    expect(upperDashes.at(-1).right).toBeLessThan(listElements(system, 'notehead')[4].x);
});

test('sets a Ped. without a release on the line of the other pedal marks', () => {
    const [down, up] = ['start', 'stop'].map((type) => writeDirection(`<pedal type="${type}" line="no"/>`, 'below'));
    const system = engraveFirst(parseMeasures(down + writeNote('F3', 48) + up, down + writeNote('G4', 48)));
    const [first, second] = listGlyphs(system, 'keyboardPedalPed');
    expect(second.y).toBe(first.y);
});
