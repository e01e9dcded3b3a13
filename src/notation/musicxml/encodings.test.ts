import { zipSync } from 'fflate';
import { encodeText, listChords, wrapMeasures, writeNote } from '../../../test/fixtures/scores';
import { parseScore } from './parseScore';

const BYTE_ORDER_MARK = '\ufeff';
const BODY = wrapMeasures(
    [writeNote('C4', 48, '\n  <lyric><text>été</text></lyric>\n')],
    '\n<work><work-title>Rêverie à deux</work-title></work>\n',
);

function declareEncoding(encoding) {
    return `<?xml version="1.0" encoding="${encoding}"?>\n${BODY}`;
}

test.each([
    ['UTF-8 with a byte order mark', encodeText(BYTE_ORDER_MARK + declareEncoding('UTF-8'))],
    ['UTF-16LE', Buffer.from(BYTE_ORDER_MARK + declareEncoding('UTF-16'), 'utf16le')],
    ['UTF-16BE', Buffer.from(BYTE_ORDER_MARK + declareEncoding('UTF-16'), 'utf16le').swap16()],
    ['UTF-16 without a byte order mark', Buffer.from(declareEncoding('UTF-16'), 'utf16le')],
    ['declared ISO-8859-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['UTF-8 that claims to be UTF-16', encodeText(declareEncoding('UTF-16'))],
    ['CRLF line ends', encodeText(declareEncoding('UTF-8').replaceAll('\n', '\r\n'))],
    ['decomposed accents', encodeText(BODY.normalize('NFD'))],
    ['character references', encodeText(BODY.replaceAll('é', '&#233;').replace('ê', '&#xEA;'))],
    ['CDATA', encodeText(BODY.replace('été', '<![CDATA[été]]>'))],
    ['a zip made by macOS', zipSync({ '__MACOSX/._a.xml': encodeText('x'), 'scores/a.xml': encodeText(BODY) })],
    ['an uncompressed zip', zipSync({ 'a.musicxml': encodeText(BODY) }, { level: 0 })],
])('reads %s like a clean file', (_, bytes) => {
    const expected = parseScore(encodeText(BODY));
    const score = parseScore(bytes);
    expect(score.header.title).toBe('Rêverie à deux');
    expect(listChords(score)).toEqual(listChords(expected));
});
