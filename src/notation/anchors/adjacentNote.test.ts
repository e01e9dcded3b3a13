import { parseVoice } from '../../../test/fixtures/scores';
import { findAdjacentNote } from './adjacentNote';

const score = parseVoice('G4+C4+E4:4 r:4 D4:2~ | D4:2 F4:2 | R | A4:1');

function listVisitedNotes(measure, noteIndex, step) {
    const visited = [];
    let note = { part: score.header.parts[0].id, staffIndex: 0, measure, noteIndex };
    while ((note = findAdjacentNote(score, note, step))) {
        visited.push(`${note.measure}:${note.noteIndex}`);
    }
    return visited;
}

test('climbs a chord from the bottom, then skips rests, tied notes and empty measures', () => {
    expect(listVisitedNotes(1, 1, 1)).toEqual(['1:2', '1:0', '1:4', '2:1', '4:0']);
});

test('visits the same notes backwards', () => {
    expect(listVisitedNotes(4, 0, -1)).toEqual(['2:1', '1:4', '1:0', '1:2', '1:1']);
});
