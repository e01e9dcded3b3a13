import {
    encodeText,
    listChords,
    parseMeasures,
    parseVoice,
    wrapMeasures,
    writeNote,
} from '../../../test/fixtures/scores';
import { parseScore } from './parseScore';

const TRIPLET = '<time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>';

function getVoice(score) {
    return score.getPartMeasure(0, 1).voices[0];
}

function writeBeamedNote(type, ...beams) {
    const beamElements = beams.map((beam, index) => `<beam number="${index + 1}">${beam}</beam>`).join('');
    return writeNote('C5', type === 'eighth' ? 6 : 3, `<type>${type}</type>${beamElements}`);
}

describe('time', () => {
    test('makes tuplets exact when the file rounds them', () => {
        const note = writeNote('C5', 85, `<type>eighth</type>${TRIPLET}`);
        const score = parseMeasures(`<attributes><divisions>256</divisions></attributes>${note.repeat(4)}`);
        expect(listChords(score).map((chord) => chord.onset)).toEqual([0, 1 / 3, 2 / 3, 1]);
    });

    test('applies divisions that are declared after the first note', () => {
        const xml = wrapMeasures([writeNote('C5', 24)]).replace(
            /(<attributes>.*<\/attributes>)(<note>.*<\/note>)/,
            '$2$1',
        );
        expect(listChords(parseScore(encodeText(xml)))[0].duration).toBe(2);
    });

    test('derives a missing note type from the duration', () => {
        expect(listChords(parseMeasures(writeNote('C5', 18)))).toMatchObject([{ value: 4, dotCount: 1 }]);
    });

    test('gives a grace note the onset of the next note and no time', () => {
        const score = parseMeasures(
            writeNote('C5', 12) + writeNote('D5', 0, '<grace slash="yes"/>') + writeNote('E5', 12),
        );
        expect(listChords(score).slice(1)).toMatchObject([{ onset: 1, duration: 0, grace: 'slashed' }, { onset: 1 }]);
    });

    test('separates overlapping notes that share a voice number', () => {
        const score = parseMeasures(
            `${writeNote('C5', 48)}<backup><duration>48</duration></backup>${writeNote('C4', 48)}`,
        );
        expect(score.getPartMeasure(0, 1).voices).toHaveLength(2);
    });

    test('sounds two full voices together when the backup between them is missing', () => {
        const score = parseMeasures(writeNote('C5', 48, '<voice>1</voice>') + writeNote('C4', 48, '<voice>2</voice>'));
        expect(listChords(score).map((chord) => chord.onset)).toEqual([0, 0]);
    });

    test('numbers every note element, chord members and rests included', () => {
        const [chord, rest, last] = listChords(parseVoice('C4+E4:4 r G4:2'));
        expect([chord.notes[1].noteIndex, rest.rest.noteIndex, last.notes[0].noteIndex]).toEqual([1, 2, 3]);
    });
});

describe('beams', () => {
    test.each([
        ['4/4', 'C5:8 C5 C5 C5 C5 C5 C5:4', [4, 2]],
        ['3/4', 'C5:8 C5 C5 C5 C5 C5', [2, 2, 2]],
        ['6/8', 'C5:8 C5 C5 C5 C5 C5', [3, 3]],
        ['7/8', 'C5:8 C5 C5 C5 C5 C5 C5', [2, 2, 3]],
    ])('groups a file without beams by the beats of %s', (time, voice, sizes) => {
        expect(getVoice(parseVoice(voice, { time })).beamGroups.map((group) => group.length)).toEqual(sizes);
    });

    test('counts the beats of a pickup back from the barline', () => {
        expect(getVoice(parseVoice('C5:8 C5 C5 | C5:1', { hasPickup: true })).beamGroups).toEqual([[1, 2]]);
    });

    test('points a hook at the dotted note', () => {
        expect(listChords(parseVoice('C5:8. C5:16'))[1].beams).toEqual(['end', 'backward hook']);
    });

    test('keeps a secondary break of the file', () => {
        const beams = [
            ['begin', 'begin'],
            ['continue', 'end'],
            ['continue', 'begin'],
            ['end', 'end'],
        ];
        const score = parseMeasures(beams.map((values) => writeBeamedNote('16th', ...values)).join(''));
        expect(listChords(score).map((chord) => chord.beams)).toEqual(beams);
    });

    test('closes a beam that the file leaves open', () => {
        const score = parseMeasures(writeBeamedNote('eighth', 'begin') + writeBeamedNote('eighth', 'continue'));
        expect(listChords(score).map((chord) => chord.beams)).toEqual([['begin'], ['end']]);
    });
});

describe('tuplets', () => {
    test('derives them from durations when the file marks none', () => {
        const { tuplets } = getVoice(parseMeasures(writeNote('C5', 4, `<type>eighth</type>${TRIPLET}`).repeat(6)));
        expect(tuplets).toMatchObject([
            { firstChordIndex: 0, lastChordIndex: 2, label: '3' },
            { firstChordIndex: 3, lastChordIndex: 5, label: '3' },
        ]);
    });

    test('divides the outer ratio out of a nested tuplet', () => {
        const nested = TRIPLET.replace('>3<', '>15<').replace('>2<', '>8<');
        const writeMark = (type, number) => `<notations><tuplet type="${type}" number="${number}"/></notations>`;
        const contents = [
            TRIPLET + writeMark('start', 1),
            nested + writeMark('start', 2),
            nested + writeMark('stop', 2),
            TRIPLET + writeMark('stop', 1),
        ];
        expect(
            getVoice(parseMeasures(contents.map((content) => writeNote('C5', 4, content)).join(''))).tuplets,
        ).toMatchObject([
            { depth: 1, label: '5' },
            { depth: 0, label: '3' },
        ]);
    });
});
