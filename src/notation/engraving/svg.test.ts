import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createLayout } from '../../../test/engraving';
import { parseVoice } from '../../../test/fixtures/scores';
import { serializeSvg } from './svg';

const layout = createLayout(parseVoice('C5:2 D5', { lyrics: ['<a> &b'] }), { widthPx: 390 });
const system = layout.engraveSystem(layout.findSystem(1));

test('keeps markup in titles and lyrics as text', () => {
    const svg = serializeSvg([layout.engraveTitle({ title: '<script>"R&B"\u0000' }), system]);
    expect(XMLValidator.validate(svg)).toBe(true);
    const [title, music] = new XMLParser({ htmlEntities: true }).parse(svg).svg.g;
    expect(title.text).toBe('<script>"R&B"');
    expect(music.text.tspan.join('')).toBe('<a>&b');
});

test('stacks the drawings', () => {
    expect(serializeSvg([system, system])).toContain(`width="390" height="${Math.ceil(2 * system.heightPx)}"`);
});
