import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { UnreadableScoreError } from '../../src/notation/musicxml/UnreadableScoreError';
import { parseScore } from '../../src/notation/musicxml/parseScore';
import { inspectScore } from '../score/inspect';
import { resolveUserPath } from '../score/options';
import { checkFacts } from './checkFacts';
import type { ExpectedFacts } from './checkFacts';
import { checkLayout } from './checkLayout';

const USAGE = 'Usage: npm run test:corpus -- DIRECTORY [--filter REGEX] [--width PX]...';
const DEFAULT_WIDTHS_PX = ['320', '390', '844', '1180'];
const SCORE_FILE_NAME = /\.(musicxml|xml|mxl)$/i;
const MAX_PRINTED_FAULTS = 6;

function readExpectedFacts(directory: string): Record<string, ExpectedFacts | undefined> {
    const file = path.join(directory, 'expected.json');
    return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {};
}

function checkFile(file: string, expected: ExpectedFacts, widths: readonly number[]): string[] {
    try {
        const score = parseScore(fs.readFileSync(file), path.basename(file));
        return [
            ...checkFacts(inspectScore(score, { semitones: 0, includesNotes: false }), expected),
            ...widths.flatMap((widthPx) => checkLayout(score, widthPx).map((fault) => `${widthPx} px: ${fault}`)),
        ];
    } catch (error) {
        if (error instanceof UnreadableScoreError) {
            return [`refused: ${error.explanation}`];
        }
        return [error instanceof Error ? (error.stack ?? error.message) : String(error)];
    }
}

/** Prints the faults of every score under the directory and returns the exit code. */
function checkCorpus(): number {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            filter: { type: 'string', default: '' },
            width: { type: 'string', multiple: true, default: DEFAULT_WIDTHS_PX },
        },
    });
    if (positionals.length !== 1) {
        console.error(USAGE);
        return 2;
    }
    const directory = resolveUserPath(positionals[0]);
    const expectedFacts = readExpectedFacts(directory);
    const filter = new RegExp(values.filter, 'i');
    const files = fs
        .readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((file) => SCORE_FILE_NAME.test(file) && filter.test(file))
        .sort();
    let failureCount = 0;
    for (const file of files) {
        const faults = checkFile(path.join(directory, file), expectedFacts[file] ?? {}, values.width.map(Number));
        if (faults.length > 0) {
            failureCount++;
            console.log(`FAIL ${file} (faults: ${faults.length})`);
            faults.slice(0, MAX_PRINTED_FAULTS).forEach((fault) => console.log(`    ${fault}`));
        }
    }
    console.log(`${files.length - failureCount} of ${files.length} scores pass at ${values.width.join(', ')} px`);
    return failureCount === 0 && files.length > 0 ? 0 : 1;
}

process.exitCode = checkCorpus();
