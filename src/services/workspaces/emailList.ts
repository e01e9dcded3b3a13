import { z } from 'zod';

export interface ParsedEmailList {
    /** Lowercase and unique, in the order pasted. */
    readonly addresses: string[];
    /** Text that looks like a mistyped address. Names and column headings are not reported. */
    readonly invalidEntries: string[];
}

// RFC 5321 limits a forward path to 256 characters, angle brackets included.
const emailSchema = z.email().max(254);

const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const QUOTED_DISPLAY_NAME = /"[^"]*" ?(?=<)/g;
const FIELD_SEPARATOR = /[\r\n\t,;|，；、]/;
const TOKEN_SEPARATOR = /[\s<>()[\]"“”:]/;
const LEADING_QUOTE = /^['‘]/;
const TRAILING_PUNCTUATION = /['’.!?]{1,3}$/;
const DOMAIN_SUFFIX = /\w\.[a-z]{2,6}$/;

function listCandidates(field: string): string[] {
    if (!field.includes('@')) {
        return DOMAIN_SUFFIX.test(field) ? [field] : [];
    }
    return field
        .split(TOKEN_SEPARATOR)
        .filter((token) => token.includes('@'))
        .map((token) => token.replace(LEADING_QUOTE, '').replace(TRAILING_PUNCTUATION, ''));
}

/** Extracts the addresses from a mail client's recipient line, spreadsheet rows or a typed list. */
export function parseEmailList(text: string): ParsedEmailList {
    const candidates = text
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(QUOTED_DISPLAY_NAME, '')
        .split(FIELD_SEPARATOR)
        .flatMap((field) => listCandidates(field.trim()));
    const addresses = new Set<string>();
    const invalidEntries = new Set<string>();
    for (const candidate of candidates) {
        if (emailSchema.safeParse(candidate).success) {
            addresses.add(candidate.toLowerCase());
        } else {
            invalidEntries.add(candidate);
        }
    }
    return { addresses: [...addresses], invalidEntries: [...invalidEntries] };
}
