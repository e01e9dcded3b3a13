import { zipSync } from 'fflate';
import { encodeText, wrapMeasures, writeNote } from '../../../test/fixtures/scores';
import { MAX_EXPANDED_BYTES, MAX_MEASURE_COUNT, MAX_SCORE_FILE_BYTES } from './limits';
import { parseScore } from './parseScore';

const NOTE = writeNote('C4', 48);
const SCORE_XML = wrapMeasures([NOTE, NOTE]);
// The offset of the uncompressed size in a zip's central directory record.
const ORIGINAL_SIZE_OFFSET = 24;

function zipWithDeclaredSize(declaredSize) {
    const archive = Buffer.from(zipSync({ 'score.xml': encodeText(SCORE_XML) }, { level: 0 }));
    archive.writeUInt32LE(declaredSize, archive.lastIndexOf('PK\x01\x02') + ORIGINAL_SIZE_OFFSET);
    return archive;
}

test.each([
    ['an empty file', '', 'empty'],
    ['a PDF', '%PDF-1.7', 'pdf'],
    ['a MIDI file', 'MThd', 'midi'],
    ['a MuseScore document', '<museScore version="4.2"></museScore>', 'museScore'],
    ['another kind of XML', '<html><body/></html>', 'notMusicXml'],
    ['a file cut inside a measure', SCORE_XML.slice(0, SCORE_XML.lastIndexOf('<duration>')), 'cutOff'],
    ['a file cut between measures', SCORE_XML.slice(0, SCORE_XML.lastIndexOf('<measure')), 'cutOff'],
    ['an unclosed note, which would hide the next', wrapMeasures([NOTE.replace('</note>', '') + NOTE]), 'malformed'],
    ['a surplus closing tag', wrapMeasures([`${NOTE}</note>${NOTE}`]), 'malformed'],
    ['a score without measures', wrapMeasures([]), 'noMeasures'],
    ['entity definitions', `<!DOCTYPE a [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]>${SCORE_XML}`, 'entityDeclaration'],
    ['deep nesting in the header', wrapMeasures([NOTE], '<a>'.repeat(1000) + '</a>'.repeat(1000)), 'nestedTooDeeply'],
    ['deep nesting in a measure', wrapMeasures(['<a>'.repeat(1000) + '</a>'.repeat(1000)]), 'nestedTooDeeply'],
    ['too many measures', wrapMeasures(Array(MAX_MEASURE_COUNT + 1).fill('')), 'tooComplex'],
    ['too many voices', wrapMeasures([`${NOTE}<backup><duration>48</duration></backup>`.repeat(99)]), 'tooComplex'],
    ['too many notes in a measure', wrapMeasures([NOTE.repeat(20_000)]), 'tooComplex'],
])('refuses %s', (_, text, code) => {
    expect(() => parseScore(encodeText(text))).toThrow(expect.objectContaining({ code }));
});

test.each([
    ['a file over the size limit', () => new Uint8Array(MAX_SCORE_FILE_BYTES + 1), 'tooLarge'],
    ['an archive that expands past the limit', () => zipWithDeclaredSize(MAX_EXPANDED_BYTES + 1), 'archiveTooLarge'],
    ['an archive that understates its size', () => zipWithDeclaredSize(10), 'damagedArchive'],
    ['a truncated archive', () => zipSync({ 'score.xml': encodeText(SCORE_XML) }).slice(0, 100), 'damagedArchive'],
    ['an archive without a score', () => zipSync({ 'notes.txt': encodeText('text') }), 'noScoreInArchive'],
    ['a MuseScore archive', () => zipSync({ 'song.mscx': encodeText('<museScore/>') }), 'museScore'],
])('refuses %s', (_, createBytes, code) => {
    expect(() => parseScore(createBytes())).toThrow(expect.objectContaining({ code }));
});
