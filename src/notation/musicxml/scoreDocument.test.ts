import { encodeText, wrapMeasures } from '../../../test/fixtures/scores';
import { runToCompletion } from '../slicedTask';
import { readScoreDocument } from './scoreDocument';

function readMeasureXml(xml) {
    return runToCompletion(readScoreDocument(encodeText(wrapMeasures(['', xml])))).parts[0].measures[1].xml;
}

test('removes the coordinates of a note and its children, and keeps their other attributes', () => {
    const lyric = '<lyric number="1" default-y="-80" relative-x="2" placement="below"/>';
    expect(readMeasureXml(`<note default-x="12.5" print-object="no">${lyric}</note>`)).toBe(
        '<note print-object="no"><lyric number="1" placement="below"/></note>',
    );
});

test("keeps a direction's coordinates, which can decide its placement", () => {
    const xml = '<direction><direction-type><words default-y="-60">dolce</words></direction-type></direction>';
    expect(readMeasureXml(xml)).toBe(xml);
});
