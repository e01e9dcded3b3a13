import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DEMO_SCORES } from '../../dev/demo/scores';
import { parseCommandLine, UsageError } from './options';
import { runCommand } from './runCommand';

let directory;
let songFile;

beforeAll(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'score-command-'));
    songFile = path.join(directory, 'song.musicxml');
    fs.writeFileSync(songFile, DEMO_SCORES.shenandoah.bytes);
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

async function collectResults(...commandArguments) {
    const results = [];
    for await (const result of runCommand(parseCommandLine(commandArguments))) {
        results.push(result);
    }
    return results;
}

test('reports a missing file and continues with the next', async () => {
    const [missing, song] = await collectResults('inspect', path.join(directory, 'absent.xml'), songFile);
    expect(missing).toMatchObject({ error: 'Not a readable MusicXML file', cause: 'The file could not be opened.' });
    expect(song.title).toBe('Shenandoah');
});

test('accepts a negative transposition as a separate argument', async () => {
    const [result] = await collectResults('inspect', '--transpose', '-2', songFile);
    expect(result.keyFifths).toBe(0);
});

test.each([['--width', 'wide'], ['--transpose', '13'], ['--colour']])('refuses the option %s', (...option) => {
    expect(() => parseCommandLine(['layout', ...option, songFile])).toThrow(UsageError);
});

test('lays out only the requested part', async () => {
    const [result] = await collectResults('layout', '--part', 'P2', songFile);
    const parts = result.systems.flatMap((system) => system.elements.map((element) => element.part));
    expect(new Set(parts)).toEqual(new Set(['P2']));
});

test('names the existing parts when the requested one is unknown', async () => {
    const [result] = await collectResults('layout', '--part', 'P9', songFile);
    expect(result.cause).toBe('No part has id=P9; the score has P1, P2');
});

test('places an annotation over its note, in pixels', async () => {
    const annotationsFile = path.join(directory, 'annotations.json');
    const anchor = { part: 'P1', measure: 6, noteIndex: 1, staffOffsetY: -2 };
    const annotation = { id: 'first', type: 'fingering', anchor, payload: { text: '3' }, color: '#D32F2F' };
    fs.writeFileSync(annotationsFile, JSON.stringify([annotation]));

    const [result] = await collectResults('layout', '--annotations', annotationsFile, songFile);

    const elements = result.systems.flatMap((system) => system.elements);
    const box = elements.find((element) => element.annotationId === 'first');
    const note = elements.find(
        ({ kind, part, measure, noteIndex }) =>
            kind === 'notehead' && part === 'P1' && measure === 6 && noteIndex === 1,
    );
    expect(Math.abs(box.x + box.width / 2 - note.x - note.width / 2)).toBeLessThan(result.staffSpace / 2);
});

test('renders an SVG of the requested width', async () => {
    const outputFile = path.join(directory, 'song.svg');
    await collectResults('render', songFile, '--width', '844', '--output', outputFile);
    expect(fs.readFileSync(outputFile, 'utf8')).toMatch(/^<svg [^>]*width="844"[^]*Shenandoah/);
});
