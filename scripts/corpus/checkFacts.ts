import { isDeepStrictEqual } from 'node:util';
import type { ScoreFacts } from '../score/inspect';

/** One entry of a corpus directory's expected.json. Null means that the file does not say. */
export interface ExpectedFacts extends Partial<Omit<ScoreFacts, 'title' | 'composer'>> {
    readonly title?: string | null;
    readonly composer?: string | null;
    readonly firstTempoBpm?: number | null;
}

const EXACT_FIELDS = [
    'partNames',
    'measureCount',
    'pitchedNoteCount',
    'unpitchedNoteCount',
    'restCount',
    'lyricSyllableCount',
    'composer',
] as const;

export function checkFacts(facts: ScoreFacts, expected: ExpectedFacts): string[] {
    const describeMismatch = (field: keyof ScoreFacts, expectedValue: unknown): string =>
        `${field} is ${JSON.stringify(facts[field])}, expected ${JSON.stringify(expectedValue)}`;
    const faults = EXACT_FIELDS.filter(
        (field) => !isDeepStrictEqual(facts[field], expected[field] ?? facts[field]),
    ).map((field) => describeMismatch(field, expected[field]));
    if (expected.title && !facts.title.includes(expected.title)) {
        faults.push(describeMismatch('title', expected.title));
    }
    if (expected.firstTempoBpm && facts.writtenTempoBpm !== Math.round(expected.firstTempoBpm)) {
        faults.push(describeMismatch('writtenTempoBpm', expected.firstTempoBpm));
    }
    return faults;
}
