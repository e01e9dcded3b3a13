import { listChords, parseMeasures, parseVoice, writeNote } from '../../../test/fixtures/scores';

const BACKUP = '<backup><duration>48</duration></backup>';

function listSpanners(score, position, kind) {
    return (score.getPartMeasure(0, position).spanners ?? []).filter((spanner) => spanner.kind === kind);
}

function writeSlurredNote(voice, type) {
    return writeNote('C4', 24, `<voice>${voice}</voice>${type ? `<notations><slur type="${type}"/></notations>` : ''}`);
}

describe('slurs and lines', () => {
    test('lists a slur with both ends in a measure that it only passes through', () => {
        expect(listSpanners(parseVoice('C4:1( | D4 | E4:2 F4)'), 2, 'slur')).toMatchObject([
            { start: { position: 1, noteIndex: 0 }, end: { position: 3, noteIndex: 1 } },
        ]);
    });

    test('pairs slurs that reuse a number within their own voices', () => {
        const writeMeasure = (type) =>
            [1, 2].map((voice) => writeSlurredNote(voice, type) + writeSlurredNote(voice)).join(BACKUP);
        const slurs = listSpanners(parseMeasures(writeMeasure('start'), writeMeasure('stop')), 1, 'slur');
        expect(slurs.map(({ start, end }) => `${start.noteIndex}-${end.noteIndex}`)).toEqual(['0-0', '2-2']);
    });

    test('pairs a stop that the file writes before its start', () => {
        const measure = writeSlurredNote(1) + writeSlurredNote(1, 'stop') + BACKUP + writeSlurredNote(2, 'start');
        expect(listSpanners(parseMeasures(measure), 1, 'slur')).toMatchObject([
            { start: { onset: 0 }, end: { onset: 2 } },
        ]);
    });

    test('ends a hairpin that stops on a barline in the measure before it', () => {
        const score = parseVoice('!< C4:1 | !| D4');
        expect(listSpanners(score, 1, 'hairpin')).toMatchObject([{ end: { position: 1, onset: 4 } }]);
        expect(listSpanners(score, 2, 'hairpin')).toEqual([]);
    });

    test('draws a hairpin without a stop to the end of its measure', () => {
        expect(listSpanners(parseVoice('!> C4:1 | D4'), 1, 'hairpin')).toMatchObject([
            { end: { position: 1, onset: 4 } },
        ]);
    });

    test('does not give a distant stop to a hairpin whose own stop came just before it', () => {
        const score = parseVoice('C4:1 !| | !> D4 | E4 | F4 !|');
        expect(listSpanners(score, 2, 'hairpin')).toMatchObject([{ end: { position: 2 } }]);
    });

    test.each([
        ['hairpin', '!> !| C4:1 | D4 | E4 !|'],
        ['pedal', '!ped !up C4:1 | D4 | E4 !up'],
    ])('ends a %s that stops where it starts at the barline, not at a distant stop', (kind, voice) => {
        expect(listSpanners(parseVoice(voice), 1, kind)).toMatchObject([{ end: { position: 1, onset: 4 } }]);
    });

    test('closes a trill line that starts and stops on one note', () => {
        const lines = '<wavy-line type="start"/><wavy-line type="stop"/>';
        const trill = writeNote('C4', 48, `<notations><ornaments>${lines}</ornaments></notations>`);
        expect(listSpanners(parseMeasures(trill, trill), 1, 'trillLine')).toMatchObject([{ end: { position: 1 } }]);
    });

    test('keeps a pedal sign that is never released', () => {
        expect(parseVoice('!ped C4:1').getPartMeasure(0, 1).directions).toMatchObject([{ items: [{ kind: 'pedal' }] }]);
    });

    test('pairs pedal marks by time when the file writes them in different voices', () => {
        const writePedal = (type) =>
            `<direction><direction-type><pedal type="${type}" line="yes"/></direction-type></direction>`;
        const firstVoice = writePedal('start') + writeNote('C4', 48) + writePedal('stop');
        const lowNote = writeNote('C3', 24, '<voice>2</voice>');
        const secondVoice = lowNote + writePedal('stop') + writePedal('start') + lowNote;
        const pedals = listSpanners(parseMeasures(firstVoice + BACKUP + secondVoice), 1, 'pedal');
        expect(pedals.map(({ start, end }) => `${start.onset}-${end.onset}`)).toEqual(['0-2', '2-4']);
    });

    test('carries the dynamic level into later measures', () => {
        const score = parseVoice('!p C4:2 !f C4 | C4:1');
        expect(score.getPartMeasure(0, 2).velocity).toBe(score.getPartMeasure(0, 1).dynamicChanges[1].velocity);
    });
});

describe('ties', () => {
    test('ties each note of a chord to its own pitch', () => {
        const ties = listSpanners(parseVoice('C4+E4:1~ | E4+C4'), 2, 'tie');
        expect(ties.map(({ start, end }) => `${start.noteIndex}-${end.noteIndex}`)).toEqual(['1-0', '0-1']);
    });

    describe('from a hidden note', () => {
        const writeMeasure = (visiblePitch) =>
            writeNote(visiblePitch, 24, '<voice>1</voice>') +
            '<backup><duration>24</duration></backup>' +
            writeNote('F4', 24, '<tie type="start"/><voice>2</voice>').replace('<note', '<note print-object="no"') +
            writeNote('F4', 24, '<tie type="stop"/><voice>2</voice>');

        test('start at the visible note of that pitch in another voice', () => {
            expect(listSpanners(parseMeasures(writeMeasure('F4')), 1, 'tie')).toMatchObject([
                { start: { noteIndex: 0 }, end: { noteIndex: 2 } },
            ]);
        });

        test('are not drawn when no visible note has that pitch', () => {
            expect(listSpanners(parseMeasures(writeMeasure('A4')), 1, 'tie')).toEqual([]);
        });
    });

    test('leaves a tie open, and the next note sounding, when the pitches differ', () => {
        const [first, second] = listChords(parseVoice('C4:2~ D4')).map((chord) => chord.notes[0]);
        expect([first.openTie, second.isTiedFromPrevious]).toEqual(['after', undefined]);
    });
});

describe('lyrics', () => {
    test('continues a hyphen through a measure without syllables', () => {
        const score = parseVoice('C4:1( | D4) | E4', { lyrics: ['riv- er'] });
        expect(listSpanners(score, 2, 'lyricHyphen')).toMatchObject([{ start: { position: 1 }, end: { position: 3 } }]);
    });

    test('ends a melisma line at the last note before the next syllable', () => {
        const score = parseVoice('C4:4( D4 E4) F4', { lyrics: ['deep sea'] });
        expect(listSpanners(score, 1, 'lyricExtender')).toMatchObject([
            { start: { noteIndex: 0 }, end: { noteIndex: 2 } },
        ]);
    });

    test('joins the words of each verse on a line of its own', () => {
        expect(parseVoice('C4:2 D4 | E4:1', { lyrics: ['the riv- er', 'val- ley low'] }).lyricsText).toBe(
            'the river\nvalley low',
        );
    });

    test('orders verses by number, wherever they first appear', () => {
        const writeSyllable = (number) =>
            writeNote('C4', 24, `<lyric number="part1verse${number}"><text>${number}</text></lyric>`);
        expect(parseMeasures(writeSyllable(2) + writeSyllable(1)).lyricsText).toBe('1\n2');
    });

    test('shows an elision as one syllable and searches it as two words', () => {
        const score = parseMeasures(writeNote('C4', 48, '<lyric><text>che</text><elision/><text>il</text></lyric>'));
        expect([listChords(score)[0].lyrics[0].text, score.lyricsText]).toEqual(['che‿il', 'che il']);
    });

    test.each([
        ['print-lyric="no"', ''],
        ['print-object="no"', 'river'],
    ])('takes a note with %s to have the lyrics "%s"', (attribute, lyricsText) => {
        const note = writeNote('C4', 48, '<lyric><text>river</text></lyric>').replace('<note', `<note ${attribute}`);
        expect(parseMeasures(note).lyricsText).toBe(lyricsText);
    });

    test('joins syllables whose hyphen was typed', () => {
        const notes = ['riv-', 'er'].map((text) => writeNote('C4', 24, `<lyric><text>${text}</text></lyric>`));
        expect(parseMeasures(notes.join('')).lyricsText).toBe('river');
    });
});
