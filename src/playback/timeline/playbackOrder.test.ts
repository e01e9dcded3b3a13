import { parseMeasures, parseVoice, writeNote } from '../../../test/fixtures/scores';
import { computePlaybackOrder } from './playbackOrder';

function listPositions(measures) {
    return computePlaybackOrder(measures).map((step) => step.position);
}

function createMeasures(...overrides) {
    return overrides.map((override, index) => ({ label: String(index + 1), duration: 4, ...override }));
}

test.each([
    ['no repeats', 'R | R', [1, 2]],
    ['a repeat from the start', 'R | R :| R', [1, 2, 1, 2, 3]],
    ['a second repeat without an opening sign', 'R :| R :|', [1, 1, 2, 2]],
    ['a repeat that splits a measure in two', 'C4:4 | C4:2. :| C4:4 | C4:1', [1, 2, 1, 2, 3, 4]],
    ['nested repeats', 'R |: R |: R :| R :|', [1, 2, 3, 3, 4, 2, 3, 3, 4]],
    ['two endings', 'R | [1 R :| [2 R | R', [1, 2, 1, 3, 4]],
    ['a first ending alone', 'R | [1 R :| R', [1, 2, 1, 3]],
    ['three endings', 'R | [1 R :| [2 R :| [3 R', [1, 2, 1, 3, 1, 4]],
    ['a repeat that opens in a second ending', 'R | [1 R :|: [2 R | R :|', [1, 2, 1, 3, 4, 3, 4]],
    ['D.C. al Fine, without the repeats', 'R :| "Fine" R | "D.C._al_Fine" R', [1, 1, 2, 3, 1, 2]],
    ['the last ending after a D.C.', 'R | [1 R :| [2 "Fine" R | "D.C." R', [1, 2, 1, 3, 4, 1, 3]],
    ['a coda that has no sign', '"To_Coda" R | "D.C._al_Coda" R | R', [1, 2, 1, 3]],
    ['a repeat inside the coda', '"To_Coda" R | "D.C._al_Coda" R |: "Coda" R :|', [1, 2, 1, 3, 3]],
    ['a D.S. without a segno as no jump', 'R | "D.S." R | R', [1, 2, 3]],
])('plays %s', (_, voice, positions) => {
    expect(listPositions(parseVoice(voice).header.measures)).toEqual(positions);
});

test('takes the first of two coda signs as the point of leaving', () => {
    const writeDirection = (content) => `<direction><direction-type>${content}</direction-type></direction>`;
    const [note, coda] = [writeNote('C4', 48), writeDirection('<coda/>')];
    const { header } = parseMeasures(
        note,
        writeDirection('<segno/>') + note + coda,
        note + writeDirection('<words>D.S. al Coda</words>'),
        coda + note,
    );
    expect(listPositions(header.measures)).toEqual([1, 2, 3, 2, 4]);
});

test('keeps a D.C. and its Fine within their own movement', () => {
    const measures = createMeasures(
        {},
        { rightBarline: 'light-heavy' },
        { label: '1', navigation: { fine: true } },
        { label: '2', navigation: { daCapo: true } },
        { label: '1' },
    );
    expect(listPositions(measures)).toEqual([1, 2, 3, 4, 3, 5]);
});

test('returns from a trio that is numbered afresh to its minuet', () => {
    const measures = createMeasures({}, { navigation: { fine: true } }, { label: '1', navigation: { daCapo: true } });
    expect(listPositions(measures)).toEqual([1, 2, 3, 1, 2]);
});

test('numbers the passes, so that an ending sings the verse that led to it', () => {
    const steps = computePlaybackOrder(parseVoice('R | [1 R :| [2 R | R').header.measures);
    expect(steps.map((step) => step.pass)).toEqual([1, 1, 2, 2, 1]);
});

test('bounds deeply nested repeats, and still reaches the end', () => {
    const measures = createMeasures(...Array(10).fill({ startsRepeat: true }), ...Array(10).fill({ repeatCount: 100 }));
    const positions = listPositions(measures);
    expect(positions.length).toBeLessThan(3000);
    expect(positions.at(-1)).toBe(20);
});
