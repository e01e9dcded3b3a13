import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseAnnotations } from '../../src/notation/anchors/annotation';
import type { Annotation } from '../../src/notation/anchors/annotation';

export interface ScoreOptions {
    readonly widthPx: number;
    /** Absent for the full score. */
    readonly partIds?: readonly string[];
    readonly semitones: number;
    readonly annotations: readonly Annotation[];
}

export interface CommandLine extends ScoreOptions {
    readonly command: string;
    readonly files: readonly string[];
    readonly includesNotes: boolean;
    readonly outputFile?: string;
}

/** A mistake on the command line, as opposed to a fault of the program. */
export class UsageError extends Error {}

export const PHONE_WIDTH_PX = 390;

const MIN_WIDTH_PX = 100;
const MAX_WIDTH_PX = 10_000;
const MAX_SEMITONES = 12;

/** npm runs scripts in the project's root; paths are relative to where the user typed the command. */
export function resolveUserPath(file: string): string {
    return path.resolve(process.env.INIT_CWD ?? '.', file);
}

function parseIntegerOption(name: string, text: string, minimum: number, maximum: number): number {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!Number.isInteger(value) || value < minimum || value > maximum) {
        throw new UsageError(`--${name} must be an integer from ${minimum} to ${maximum}, but is ${text}`);
    }
    return value;
}

/** `parseArgs` would take the value in `--transpose -2` for another option. */
function attachNegativeValues(commandArguments: readonly string[]): string[] {
    return commandArguments.flatMap((argument, index) => {
        if (argument === '--transpose' && index + 1 < commandArguments.length) {
            return `${argument}=${commandArguments[index + 1]}`;
        }
        return commandArguments[index - 1] === '--transpose' ? [] : argument;
    });
}

function readCommandLine(commandArguments: readonly string[]): CommandLine {
    const { values, positionals } = parseArgs({
        args: attachNegativeValues(commandArguments),
        allowPositionals: true,
        options: {
            width: { type: 'string', default: String(PHONE_WIDTH_PX) },
            part: { type: 'string', multiple: true },
            transpose: { type: 'string', default: '0' },
            annotations: { type: 'string' },
            notes: { type: 'boolean', default: false },
            output: { type: 'string' },
        },
    });
    const [command = '', ...files] = positionals;
    return {
        command,
        files,
        widthPx: parseIntegerOption('width', values.width, MIN_WIDTH_PX, MAX_WIDTH_PX),
        partIds: values.part,
        semitones: parseIntegerOption('transpose', values.transpose, -MAX_SEMITONES, MAX_SEMITONES),
        annotations: values.annotations
            ? parseAnnotations(JSON.parse(fs.readFileSync(resolveUserPath(values.annotations), 'utf8')))
            : [],
        includesNotes: values.notes,
        outputFile: values.output,
    };
}

export function parseCommandLine(commandArguments: readonly string[]): CommandLine {
    try {
        return readCommandLine(commandArguments);
    } catch (error) {
        throw new UsageError(error instanceof Error ? error.message : String(error), { cause: error });
    }
}
