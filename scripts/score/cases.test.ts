import fs from 'node:fs';
import path from 'node:path';
import { parseCommandLine } from './options';
import { runCommand } from './runCommand';

const CASES_DIRECTORY = path.join(__dirname, '../../test/fixtures/cases');
const cases = JSON.parse(fs.readFileSync(path.join(CASES_DIRECTORY, 'expected.json'), 'utf8'));

test.each(cases)('$file gives its expected values', async ({ file, transpose = 0, expected }) => {
    const commandLine = ['inspect', '--notes', '--transpose', String(transpose), path.join(CASES_DIRECTORY, file)];
    const { value: result } = await runCommand(parseCommandLine(commandLine)).next();

    for (const [key, value] of Object.entries(expected)) {
        const [field, subfield] = key.split('.');
        if (field === 'notes') {
            expect(result.notes.map((note) => note[subfield])).toEqual(value);
        } else if (subfield === 'words') {
            expect(result.lyricsText.split(/\W+/)).toEqual(expect.arrayContaining(value));
        } else {
            expect(result[field]).toEqual(value);
        }
    }
});
