import { parseMeasures, writeNote } from '../../../test/fixtures/scores';
import { buildTimeline } from '../timeline/timeline';
import { NoteReader } from './NoteReader';

const TRILL = '<trill-mark/>';
const F_MAJOR = '<attributes><key><fifths>-1</fifths></key></attributes>';

/** At 120 beats per minute, so that a duration of 12 is a quarter note of 500 ms. */
function listEvents(firstMeasure: string, ...laterMeasures: string[]) {
    const score = parseMeasures(`<sound tempo="120"/>${firstMeasure}`, ...laterMeasures);
    const timeline = buildTimeline(score.header);
    const reader = new NoteReader(score, timeline);
    return timeline.entries
        .flatMap((_, entryIndex) => reader.readEvents(entryIndex))
        .map(({ note, startMs, endMs }) => ({ ...note, startMs: Math.round(startMs), endMs: Math.round(endMs) }));
}

function listPitches(...measures: [string, ...string[]]) {
    return listEvents(...measures).map((event) => event.midiNoteNumber);
}

function listTimedPitches(...measures: [string, ...string[]]) {
    return listEvents(...measures).map((event) => `${event.midiNoteNumber}@${event.startMs}`);
}

function writeOrnamentedNote(pitch: string, duration: number, ornaments: string, content = '') {
    return writeNote(pitch, duration, `${content}<notations><ornaments>${ornaments}</ornaments></notations>`);
}

function writeChord(pitches: string[], duration: number, content: string) {
    return pitches.map((pitch, index) => writeNote(pitch, duration, (index > 0 ? '<chord/>' : '') + content)).join('');
}

describe('ornaments', () => {
    test.each([
        ['mordent', ['69@0', '67@80', '69@160']],
        ['inverted-mordent', ['69@0', '71@80', '69@160']],
        ['turn', ['71@0', '69@80', '67@160', '69@240']],
        ['inverted-turn', ['67@0', '69@80', '71@160', '69@240']],
        ['delayed-turn', ['69@0', '71@180', '69@260', '67@340', '69@420']],
        ['trill-mark', ['69@0', '71@71', '69@143', '71@214', '69@286', '71@357', '69@429']],
    ])('plays a %s', (name, expected) => {
        expect(listTimedPitches(writeOrnamentedNote('A4', 12, `<${name}/>`))).toEqual(expected);
    });

    test('fits a turn into a short note', () => {
        expect(listEvents(writeOrnamentedNote('A4', 3, '<turn/>')).map(({ endMs }) => endMs)).toEqual([
            31, 63, 94, 125,
        ]);
    });

    test('takes the neighbouring note from the key', () => {
        expect(listPitches(F_MAJOR + writeOrnamentedNote('A4', 3, TRILL))).toEqual([69, 70, 69]);
    });

    test('takes the neighbouring note from an earlier accidental', () => {
        expect(listPitches(writeNote('G#4', 3) + writeOrnamentedNote('A4', 3, '<mordent/>'))).toEqual([68, 69, 68, 69]);
    });

    test("takes the neighbouring notes from a turn's own accidentals", () => {
        const turn = '<turn/><accidental-mark>flat</accidental-mark><accidental-mark>sharp</accidental-mark>';

        expect(listPitches(writeOrnamentedNote('A4', 12, turn))).toEqual([70, 69, 68, 69]);
    });

    test('trills only the top note of a chord', () => {
        expect(listPitches(writeOrnamentedNote('C4', 3, TRILL) + writeNote('B4', 3, '<chord/>'))).toEqual([
            60, 71, 72, 71,
        ]);
    });

    test('continues a trill evenly under its line, across a tie and a barline', () => {
        const pitches = listPitches(
            writeOrnamentedNote('A4', 6, `${TRILL}<wavy-line type="start"/>`, '<tie type="start"/>'),
            writeOrnamentedNote('A4', 6, '<wavy-line type="stop"/>', '<tie type="stop"/>') + writeNote('C5', 6),
        );

        expect(pitches).toEqual([69, 71, 69, 71, 69, 72]);
    });

    test("keeps a trill's accidental to the end of its line", () => {
        const pitches = listPitches(
            writeOrnamentedNote('A4', 3, `${TRILL}<accidental-mark>flat</accidental-mark><wavy-line type="start"/>`),
            writeOrnamentedNote('A4', 3, '<wavy-line type="stop"/>'),
        );

        expect(pitches).toEqual([69, 70, 69, 69, 70, 69]);
    });

    test('leaves another voice under a trill line plain', () => {
        const trill = writeOrnamentedNote('A4', 3, `${TRILL}<wavy-line type="start"/><wavy-line type="stop"/>`);
        const lowerVoice = `<backup><duration>3</duration></backup>${writeNote('C4', 3, '<voice>2</voice>')}`;

        expect(listPitches(trill + lowerVoice)).toEqual([69, 60, 71, 69]);
    });

    test('holds the last note of a mordent through a tie', () => {
        const events = listEvents(
            writeOrnamentedNote('A4', 12, '<mordent/>', '<tie type="start"/>') +
                writeNote('A4', 12, '<tie type="stop"/>'),
        );

        expect(events[2]).toMatchObject({ startMs: 160, endMs: 1000 });
    });
});

describe('tremolos', () => {
    test('limits the speed of a measured tremolo whose written value is longer than its duration', () => {
        const note = writeOrnamentedNote('A4', 3, '<tremolo type="single">2</tremolo>', '<type>breve</type>');
        expect(listPitches(note)).toHaveLength(3);
    });

    test.each([
        ['one stroke on a half note as eighths', 24, 'half', 1, 4],
        ['two strokes on a quarter as sixteenths', 12, 'quarter', 2, 4],
        ['one stroke on an eighth as sixteenths', 6, 'eighth', 1, 2],
        ['three strokes no faster than a trill', 48, 'whole', 3, 25],
    ])('plays %s', (_, duration, type, strokeCount, expectedCount) => {
        const note = writeOrnamentedNote('A4', duration, `<tremolo>${strokeCount}</tremolo>`, `<type>${type}</type>`);

        expect(listPitches(note)).toEqual(Array(expectedCount).fill(69));
    });

    test('alternates the two notes of a pair', () => {
        const writeHalf = (pitch: string, type: string) =>
            writeOrnamentedNote(pitch, 12, `<tremolo type="${type}">1</tremolo>`, '<type>half</type>');

        expect(listTimedPitches(writeHalf('C4', 'start') + writeHalf('G4', 'stop'))).toEqual([
            '60@0',
            '67@250',
            '60@500',
            '67@750',
        ]);
    });

    test('keeps repeating across a tie', () => {
        const writeTied = (type: string) =>
            writeOrnamentedNote('A4', 12, '<tremolo>1</tremolo>', `<tie type="${type}"/>`);

        expect(listEvents(writeTied('start') + writeTied('stop')).map(({ endMs }) => endMs)).toEqual([
            250, 500, 750, 1000,
        ]);
    });
});

describe('arpeggios', () => {
    test.each([
        ['upwards', '<arpeggiate/>', ['60@0', '64@40', '67@80']],
        ['downwards', '<arpeggiate direction="down"/>', ['67@0', '64@40', '60@80']],
        ['together under a bracket', '<non-arpeggiate type="top"/>', ['60@0', '64@0', '67@0']],
    ])('plays a chord %s', (_, notation, expected) => {
        const chord = writeChord(['C4', 'E4', 'G4'], 24, `<notations>${notation}</notations>`);

        expect(listTimedPitches(chord)).toEqual(expected);
    });

    test('rolls two voices as one chord', () => {
        const writeVoice = (pitches: string[], voice: number) =>
            writeChord(pitches, 24, `<voice>${voice}</voice><notations><arpeggiate/></notations>`);
        const measure = `${writeVoice(['E4', 'G4'], 1)}<backup><duration>24</duration></backup>${writeVoice(['C3', 'G3'], 2)}`;

        expect(listTimedPitches(measure)).toEqual(['48@0', '55@40', '64@80', '67@120']);
    });
});

test('plays a staccato for half its length', () => {
    const staccato = writeNote('A4', 12, '<notations><articulations><staccato/></articulations></notations>');

    expect(listEvents(staccato)).toMatchObject([{ startMs: 0, endMs: 250 }]);
});
