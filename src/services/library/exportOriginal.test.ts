import { getExportFileName } from './exportOriginal';

test.each([
    ['Für Elise.mxl', 'Für Elise.mxl'],
    ['../../library.db/x.XML', 'library db x.XML'],
    ['download', 'download.musicxml'],
    ['', 'Op 49 Wiegenlied.musicxml'],
    ['???.xml', 'Score.xml'],
])('exports the file %s as %s', (xmlFileName, expected) => {
    expect(getExportFileName({ title: 'Op. 49: Wiegenlied', xmlFileName })).toBe(expected);
});
