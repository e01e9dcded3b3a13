import fs from 'node:fs';
import path from 'node:path';
import { UnreadableScoreError } from '../../src/notation/musicxml/UnreadableScoreError';
import { assertScoreFileSize } from '../../src/notation/musicxml/limits';
import { parseScore } from '../../src/notation/musicxml/parseScore';
import type { ParsedScore } from '../../src/notation/musicxml/parseScore';
import { benchmarkScore } from './benchmark';
import { inspectScore } from './inspect';
import { describeLayout, renderSvg } from './layout';
import { resolveUserPath, UsageError } from './options';
import type { CommandLine } from './options';
import { UnknownPartError } from './selectParts';

type Command = (file: string, commandLine: CommandLine) => object | Promise<object>;

function readBytes(file: string): Uint8Array {
    const filePath = resolveUserPath(file);
    try {
        assertScoreFileSize(fs.statSync(filePath).size);
        return fs.readFileSync(filePath);
    } catch (error) {
        throw error instanceof UnreadableScoreError
            ? error
            : new UnreadableScoreError('inaccessible', { cause: error });
    }
}

function readFile(file: string): ParsedScore {
    return parseScore(readBytes(file), path.basename(file));
}

function renderFile(file: string, commandLine: CommandLine): object {
    const { outputFile, files } = commandLine;
    if (outputFile === undefined || files.length !== 1) {
        throw new UsageError('render takes one FILE and --output FILE.svg');
    }
    fs.writeFileSync(resolveUserPath(outputFile), renderSvg(readFile(file), commandLine));
    return { output: outputFile };
}

const COMMANDS = new Map<string, Command>([
    ['inspect', (file, commandLine) => inspectScore(readFile(file), commandLine)],
    ['layout', (file, commandLine) => describeLayout(readFile(file), commandLine)],
    ['render', renderFile],
    ['benchmark', (file, commandLine) => benchmarkScore(readBytes(file), commandLine)],
]);

/** Yields one result per file. A file that cannot be used gives `error` and `cause`, and the run continues. */
export async function* runCommand(commandLine: CommandLine): AsyncGenerator<object> {
    const command = COMMANDS.get(commandLine.command);
    if (!command || commandLine.files.length === 0) {
        throw new UsageError(command ? 'No FILE given' : `Unknown command: name=${commandLine.command}`);
    }
    for (const file of commandLine.files) {
        try {
            yield { file, ...(await command(file, commandLine)) };
        } catch (error) {
            if (error instanceof UnreadableScoreError) {
                yield { file, error: error.message, cause: error.explanation };
            } else if (error instanceof UnknownPartError) {
                yield { file, error: 'Unknown part', cause: error.message };
            } else {
                throw error;
            }
        }
    }
}
