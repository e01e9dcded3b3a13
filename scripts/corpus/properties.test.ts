import fc from 'fast-check';
import { zipSync } from 'fflate';
import { DEMO_SCORES } from '../../dev/demo/scores';
import { getMidiNoteNumber, STEPS } from '../../src/notation/model';
import { getAccidentalAlter } from '../../src/notation/model/accidentals';
import { listChordsByOnset } from '../../src/notation/model/traversal';
import { UnreadableScoreError } from '../../src/notation/musicxml/UnreadableScoreError';
import { parseScore } from '../../src/notation/musicxml/parseScore';
import { transposeScore } from '../../src/notation/transposition/transposeScore';
import { buildTimeline } from '../../src/playback/timeline/timeline';
import { scoreSourceArbitrary } from '../../test/fixtures/scoreArbitraries';
import { encodeText, listChords, parseSource } from '../../test/fixtures/scores';
import { checkLayout } from './checkLayout';

const SEED = 20_270_110;
const semitonesArbitrary = fc.integer({ min: -12, max: 12 });

function listMidiNoteNumbers(score) {
    const chords = score.header.parts.flatMap((_, partIndex) => listChords(score, partIndex));
    return chords.flatMap((chord) => chord.notes.map((note) => getMidiNoteNumber(note.pitch)));
}

/** The MIDI note numbers that a player reads from the positions, key and signs of a treble-clef voice. */
function readAsPlayer({ staves: [{ key }], voices }) {
    const signature = key.fifths > 0 ? 'FCGDAEB'.slice(0, key.fifths) : 'BEADGCF'.slice(0, -key.fifths);
    const alters = new Map();
    return listChordsByOnset(voices)
        .flatMap((chord) => chord.notes)
        .map(({ staffPosition, accidental }) => {
            const stepsAboveC5 = 3 - staffPosition;
            const octaves = Math.floor(stepsAboveC5 / 7);
            const step = STEPS[stepsAboveC5 - octaves * 7];
            if (accidental) {
                alters.set(staffPosition, getAccidentalAlter(accidental.name));
            }
            const alter = alters.get(staffPosition) ?? (signature.includes(step) ? Math.sign(key.fifths) : 0);
            return getMidiNoteNumber({ step, alter, octave: 5 + octaves });
        });
}

function expectScoreOrRefusal(bytes) {
    let score;
    try {
        score = parseScore(bytes);
    } catch (error) {
        expect(error).toBeInstanceOf(UnreadableScoreError);
        return;
    }
    expect(Number.isFinite(buildTimeline(score.header).durationMs)).toBe(true);
    expect(checkLayout(score, 390).filter((fault) => /drawn|not a number/.test(fault))).toEqual([]);
}

test.each(Object.values(DEMO_SCORES))('$fileName lays out without a fault', ({ bytes }) => {
    const score = parseScore(bytes);
    expect([320, 844].flatMap((widthPx) => checkLayout(score, widthPx))).toEqual([]);
});

test('draws every note exactly once, inside its system and clear of text, at any width and transposition', () => {
    const widthArbitrary = fc.integer({ min: 200, max: 1400 });
    fc.assert(
        fc.property(scoreSourceArbitrary, widthArbitrary, semitonesArbitrary, (source, widthPx, semitones) => {
            expect(checkLayout(transposeScore(parseSource(source), { semitones }), widthPx)).toEqual([]);
        }),
        { seed: SEED, numRuns: 30, endOnFailure: true },
    );
});

test('transposing by n changes every pitch by n semitones', () => {
    fc.assert(
        fc.property(scoreSourceArbitrary, semitonesArbitrary, (source, semitones) => {
            const score = parseSource(source);
            const expected = listMidiNoteNumbers(score).map((midiNoteNumber) => midiNoteNumber + semitones);
            expect(listMidiNoteNumbers(transposeScore(score, { semitones }))).toEqual(expected);
        }),
        { seed: SEED, numRuns: 40 },
    );
});

test('a player who reads the transposed signs plays the transposed pitches', () => {
    const pitch = fc.tuple(fc.constantFrom(...'CDEF'), fc.constantFrom('', '#', 'b', '##', 'bb'), fc.constant(4));
    const pitches = fc.array(pitch, { minLength: 8, maxLength: 8 });
    fc.assert(
        fc.property(pitches, fc.integer({ min: -7, max: 7 }), semitonesArbitrary, (notes, fifths, semitones) => {
            const voices = [notes.map((note) => `${note.join('')}:8`).join(' ')];
            const score = parseSource({ fifths, parts: [{ name: 'Flute', staves: [{ voices }] }] });
            const expected = listMidiNoteNumbers(score).map((midiNoteNumber) => midiNoteNumber + semitones);
            expect(readAsPlayer(transposeScore(score, { semitones }).getPartMeasure(0, 1))).toEqual(expected);
        }),
        { seed: SEED, numRuns: 200 },
    );
});

test('a file with mutated values and elements gives a score or a clean refusal', () => {
    const pieces = new TextDecoder().decode(DEMO_SCORES.amazingGrace.bytes).split(/(?=<)|(?<=>)/);
    const valueIndices = [...pieces.keys()].filter((index) => !pieces[index].startsWith('<'));
    const mutation = fc.oneof(
        {
            weight: 20,
            arbitrary: fc.tuple(
                fc.constantFrom(...valueIndices),
                fc.constantFrom(
                    '',
                    '0',
                    '-1',
                    '2',
                    '0.5',
                    '1e9',
                    'NaN',
                    '__proto__',
                    '<chord/>',
                    '<grace/>',
                    '<rest/>',
                ),
            ),
        },
        { weight: 1, arbitrary: fc.tuple(fc.nat(pieces.length - 1), fc.constantFrom('', '<', '&', '</measure>')) },
    );
    fc.assert(
        fc.property(fc.array(mutation, { minLength: 1, maxLength: 30, size: 'max' }), (mutations) => {
            const replacements = new Map(mutations);
            expectScoreOrRefusal(encodeText(pieces.map((piece, index) => replacements.get(index) ?? piece).join('')));
        }),
        { seed: SEED, numRuns: 80, endOnFailure: true },
    );
});

test('an archive with mutated bytes gives a score or a clean refusal', () => {
    const archive = zipSync({ 'score.xml': DEMO_SCORES.amazingGrace.bytes }, { mtime: '2020-01-01' });
    const mutation = fc.tuple(fc.nat(archive.length - 1), fc.nat(255));
    fc.assert(
        fc.property(mutation, ([index, value]) => {
            expectScoreOrRefusal(archive.map((byte, byteIndex) => (byteIndex === index ? value : byte)));
        }),
        { seed: SEED, numRuns: 80, endOnFailure: true },
    );
});
