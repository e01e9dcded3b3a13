import { engraveFirst, listElements, listRectangles } from '../../../../test/engraving';
import { parseSource } from '../../../../test/fixtures/scores';

function engravePiano(lowerVoice) {
    const staves = [{ voices: ['C5:1 | C5'] }, { clef: 'F', voices: [lowerVoice] }] as const;
    const system = engraveFirst(parseSource({ parts: [{ name: 'Piano', staves }] }));
    const strokes = listRectangles(system).filter(
        ({ right }) => Math.abs(right - system.bounds.measures[0].right) < 0.01,
    );
    return { system, strokes };
}

test('joins the staves of a part with one barline', () => {
    expect(engravePiano('C3:1 | C3').strokes).toHaveLength(1);
});

test('interrupts a barline where words cross it', () => {
    const { system, strokes } = engravePiano('C3:2. "sempre_dolcissimo" C3:4 | C3:1');
    const [words] = listElements(system, 'direction');
    expect(strokes.filter(({ y, bottom }) => y < words.bottom && bottom > words.y)).toEqual([]);
    expect(strokes).toHaveLength(2);
});
