import {
    encodeText,
    parseMeasures,
    parseSource,
    parseVoice,
    wrapMeasures,
    writeNote,
} from '../../../test/fixtures/scores';
import { parseScore } from './parseScore';

const NOTE = writeNote('C4', 48);

function parseHeader(header) {
    return parseScore(encodeText(wrapMeasures([NOTE], header)), 'my song.musicxml').header;
}

function writeCredit(text, attributes) {
    return `<credit page="1"><credit-words ${attributes}>${text}</credit-words></credit>`;
}

describe('title and composer', () => {
    test('joins differing work and movement titles', () => {
        const header = '<work><work-title>Lieder</work-title></work><movement-title>Wiegenlied</movement-title>';
        expect(parseHeader(header).title).toBe('Lieder: Wiegenlied');
    });

    test('takes the largest credit as title and the right-aligned one as composer', () => {
        const header = writeCredit('Purcell', 'font-size="12" justify="right"') + writeCredit('Hymn', 'font-size="24"');
        expect(parseHeader(header)).toMatchObject({ title: 'Hymn', composer: 'Purcell' });
    });

    test('falls back to the file name rather than a placeholder or a copyright line', () => {
        const header = `<work><work-title>Untitled score</work-title></work>${writeCredit('© 1900', 'font-size="8"')}`;
        expect(parseHeader(header).title).toBe('my song');
    });
});

describe('parts', () => {
    test('reads a timewise file like its partwise form', () => {
        const partList = '<part-list><score-part id="A"/><score-part id="B"/></part-list>';
        const [high, low] = [writeNote('C5', 4), writeNote('C3', 4)];
        const timewise = `<measure number="1"><part id="A">${high}</part><part id="B">${low}</part></measure>`;
        const partwise = `<part id="A"><measure number="1">${high}</measure></part><part id="B"><measure number="1">${low}</measure></part>`;
        const score = parseScore(encodeText(`<score-timewise>${partList}${timewise}</score-timewise>`));
        const expected = parseScore(encodeText(`<score-partwise>${partList}${partwise}</score-partwise>`));
        expect(score.header).toEqual(expected.header);
        expect(score.getPartMeasure(1, 1)).toEqual(expected.getPartMeasure(1, 1));
    });

    test('keeps a part that the part list omits, under a unique id', () => {
        const xml = wrapMeasures([NOTE]).replace('</part>', `</part><part id="P1"><measure>${NOTE}</measure></part>`);
        expect(parseScore(encodeText(xml)).header.parts.map((part) => part.id)).toEqual(['P1', 'P1-2']);
    });

    test('pads a short part with empty measures', () => {
        const parts = ['C4:1', 'C4:1 | D4'].map((voice) => ({ name: 'Flute', staves: [{ voices: [voice] }] }));
        expect(parseSource({ parts }).getPartMeasure(0, 2).voices).toEqual([]);
    });

    test('gives the concert key of a transposing instrument', () => {
        const clarinet = { name: 'Clarinet', transposition: { steps: -1, semitones: -2 }, staves: [{ voices: ['R'] }] };
        expect(parseSource({ parts: [clarinet] }).header.key.fifths).toBe(-2);
    });
});

describe('measure summaries', () => {
    test('holds a rehearsal mark once, although every part has it', () => {
        const part = { name: 'Flute', staves: [{ voices: ['R | mark=A R'] }] };
        const score = parseSource({ parts: [part, part] });
        expect(score.header.rehearsalMarks).toEqual([{ text: 'A', position: 2 }]);
        expect(score.getPartMeasure(1, 2).directions).toBeUndefined();
    });

    test('holds tempo words once when only one part adds a metronome mark', () => {
        const parts = ['"Allegro_♩=120" R', '"Allegro" R'].map((voice) => ({
            name: 'Flute',
            staves: [{ voices: [voice] }],
        }));
        expect(parseSource({ parts }).header.measures[0].systemDirections).toHaveLength(1);
    });

    test('does not let a whole-measure rest stretch a pickup', () => {
        const parts = ['C4:4 | C4:1', 'R | R'].map((voice) => ({ name: 'Flute', staves: [{ voices: [voice] }] }));
        const score = parseSource({ parts, hasPickup: true });
        expect(score.header.measures[0].duration).toBe(1);
        expect(score.getPartMeasure(1, 1).voices[0].chords[0].duration).toBe(1);
    });

    test('breaks multi-measure rests at rehearsal marks, barlines and directions', () => {
        const { header } = parseVoice('R | R | mark=A R | R || R | R | "muta" R | R | R | C4:1');
        const ranges = header.parts[0].restRanges.map(({ first, last }) => `${first}-${last}`);
        expect(ranges).toEqual(['1-2', '3-4', '5-6', '8-9']);
    });

    test("keeps the file's own division of a long rest", () => {
        const rest = writeNote('rest', 48);
        const style = '<attributes><measure-style><multiple-rest>3</multiple-rest></measure-style></attributes>';
        expect(parseMeasures(style + rest, rest, rest, rest, rest).header.parts[0].restRanges).toEqual([
            { first: 1, last: 3 },
            { first: 4, last: 5 },
        ]);
    });

    test('numbers endings that the file leaves blank', () => {
        const writeEnding = (type) => `<barline><ending number=" " type="${type}"/></barline>`;
        const measure = writeEnding('start') + NOTE + writeEnding('stop');
        const { measures } = parseMeasures(measure, measure).header;
        expect(measures.map(({ ending }) => ending.text)).toEqual(['1.', '2.']);
    });

    test('reads a metronome mark that was typed as words', () => {
        const direction = '<direction><direction-type><words>Lento ♩. = 40</words></direction-type></direction>';
        expect(parseMeasures(direction + NOTE).header.writtenTempoBpm).toBe(60);
    });

    test('names the notation that is not drawn', () => {
        expect(parseMeasures(`<figured-bass/>${NOTE}`).header.undrawnFeatures).toEqual(['Figured bass']);
    });
});
