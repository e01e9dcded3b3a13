import { parseVoice } from '../../../test/fixtures/scores';
import { buildTimeline } from '../timeline/timeline';
import { NoteReader } from './NoteReader';

function listVelocities(voice: string, firstEntryIndex = 0) {
    const score = parseVoice(voice);
    const timeline = buildTimeline(score.header);
    const reader = new NoteReader(score, timeline);
    return [...timeline.entries.keys()]
        .slice(firstEntryIndex)
        .flatMap((entryIndex) => reader.readEvents(entryIndex))
        .map(({ note }) => Math.round(note.velocity));
}

// pp is 33, p 49, mp 64, mf 80 and f 96.
test.each([
    ['a crescendo up to the next dynamic', '!p !< C4:4 C4 C4 C4 !| | !f C4:1', [49, 61, 73, 84, 96]],
    ['a diminuendo across a barline', '!f !> C4:2 C4 | C4 C4 !| | !mp C4:1', [96, 88, 80, 72, 64]],
    ['a hairpin without a goal as one step, which holds', '!p !< C4:2 C4 !| | C4:1 | C4', [49, 57, 65, 65]],
    ['a swell that returns to its level', '!p !< C4:2 C4 !| | !> C4 C4 !| | !f C4:1', [49, 57, 65, 57, 96]],
    ['a run of diminuendos without fading away', '!p !> C4:2 C4 !| | !> C4 C4 !|', [49, 41, 49, 41]],
    ['a diminuendo from pianissimo as a smaller step', '!pp !> C4:1 !| | C4', [33, 22]],
    ['a crescendo into a subito piano', '!mf !< C4:2 C4 !| | !p C4:1', [80, 88, 49]],
    ['a hairpin from a dynamic just inside it', '!< C4:4 !p C4 C4 C4 !| | !mf C4:1', [80, 49, 59, 70, 80]],
    ['"cresc." up to the next dynamic', '!mp "cresc." C4:1 | C4 | C4 | C4 | !f C4', [64, 72, 80, 88, 96]],
    ['"dim." without a goal as one step', '!mf "poco_dim." C4:1 | C4 | C4 | C4', [80, 72, 64, 64]],
    ['other words at the same level', '!p "dolce" C4:1 | C4', [49, 49]],
    ['a repeat at the level written there', '!p !< C4:2 C4 !| | !f C4:1 :|', [49, 73, 96, 49, 73, 96]],
    ['a sforzando on one note', '!p C4:4 !sfz C4 C4:2', [49, 73, 49]],
    ['a forte-piano loud and then soft', '!fp C4:2 C4', [96, 49]],
    ['a forte-pianissimo loud and then softer', '!fpp C4:2 C4', [96, 33]],
])('plays %s', (_, voice, expected) => {
    expect(listVelocities(voice)).toEqual(expected);
});

test('starts within a crescendo at the level that it has reached', () => {
    expect(listVelocities('!mp "cresc." C4:1 | C4 | C4 | C4 | !f C4', 2)).toEqual([80, 88, 96]);
});
