import type { BeatUnit, DirectionItem } from '../../model';
import type { Draft } from '../../model/draft';
import { getWrittenDuration } from '../../model/time';
import { normalizeLine, normalizeLines, parseNumber } from '../xml';
import type { XmlElement } from '../xml';
import { MAX_DOT_COUNT, parseNoteValue } from './values';

const DYNAMIC_LETTERS = /^[pmfrszn]+$/;
const DYNAMIC_WORD = /^(p{1,5}|f{1,5}|m[pf]|[sr]?fz?|s?fp)$/;
// Glyphs of the exporter's own music font, which a text font would draw as boxes.
const PRIVATE_USE_CHARACTERS = /[\ue000-\uf8ff]/g;
// A note typed as a character (Unicode, SMuFL, or a letter of a legacy music font), a dot, and the rate.
const TYPED_METRONOME = /(\(?)([\u2669\u266a\ueca3\ueca5\ueca7]|\b[qhe]) ?([.\uecb7]?) ?= ?((?:ca?\.? ?)?\d[\d.-]*)\)?/;
const TYPED_NOTE_VALUES = new Map([
    ['h', 2],
    ['\ueca3', 2],
    ['q', 4],
    ['\u2669', 4],
    ['\ueca5', 4],
    ['e', 8],
    ['\u266a', 8],
    ['\ueca7', 8],
]);
const FIRST_NUMBER = /\d+(\.\d+)?/;

export function readDynamics(element: XmlElement): DirectionItem[] {
    return element.children.flatMap((child): DirectionItem[] => {
        const text = child.name === 'other-dynamics' ? child.text : child.name;
        const trimmedText = normalizeLine(text.replace(PRIVATE_USE_CHARACTERS, ''));
        if (DYNAMIC_LETTERS.test(trimmedText)) {
            return [{ kind: 'dynamic', text: trimmedText }];
        }
        return trimmedText ? [{ kind: 'words', text: trimmedText, isItalic: true }] : [];
    });
}

function createWords(typedText: string, element: XmlElement): DirectionItem[] {
    const text = normalizeLines(typedText.replace(PRIVATE_USE_CHARACTERS, ''));
    if (!text) {
        return [];
    }
    const { attributes } = element;
    return [
        {
            kind: 'words',
            text: `${/^\s/.test(typedText) ? ' ' : ''}${text}${/\s$/.test(typedText) ? ' ' : ''}`,
            isItalic: attributes['font-style'] === 'italic' || undefined,
            isBold: attributes['font-weight'] === 'bold' || undefined,
            isEnclosed: (attributes.enclosure ?? 'none') !== 'none' || undefined,
        },
    ];
}

/** Reads text, recognizing a dynamic or a metronome mark that was typed as words. */
export function readWords(element: XmlElement): DirectionItem[] {
    const { text } = element;
    if (DYNAMIC_WORD.test(text.trim()) && element.attributes['font-style'] !== 'normal') {
        return [{ kind: 'dynamic', text: text.trim() }];
    }
    const match = TYPED_METRONOME.exec(text);
    const value = match && TYPED_NOTE_VALUES.get(match[2]);
    if (!match || !value) {
        return createWords(text, element);
    }
    const [mark, parenthesis, , dot, perMinute] = match;
    return [
        ...createWords(text.slice(0, match.index), element),
        {
            kind: 'metronome',
            beatUnit: { value, dotCount: dot ? 1 : undefined },
            perMinute,
            hasParentheses: parenthesis !== '' || undefined,
        },
        ...createWords(text.slice(match.index + mark.length), element),
    ];
}

/** Undefined for a mark made of note groups, such as a swing indication. */
export function readMetronome(element: XmlElement): DirectionItem | undefined {
    const units: Draft<BeatUnit>[] = [];
    let perMinute: string | undefined;
    for (const child of element.children) {
        const value = child.name === 'beat-unit' ? parseNoteValue(child.text) : undefined;
        const lastUnit = units[units.length - 1];
        if (value) {
            units.push({ value });
        } else if (child.name === 'beat-unit-dot' && lastUnit) {
            lastUnit.dotCount = Math.min((lastUnit.dotCount ?? 0) + 1, MAX_DOT_COUNT);
        } else if (child.name === 'per-minute') {
            perMinute = normalizeLine(child.text);
        } else if (child.name === 'beat-unit-tied') {
            return undefined;
        }
    }
    const [beatUnit, equivalentUnit] = units;
    const hasParentheses = element.attributes.parentheses === 'yes' || undefined;
    return beatUnit && (perMinute || equivalentUnit)
        ? { kind: 'metronome', beatUnit, perMinute, equivalentUnit, hasParentheses }
        : undefined;
}

/** Quarter notes per minute. The first number counts in a range such as `60-72`. */
export function getMetronomeBpm(item: DirectionItem): number | undefined {
    if (item.kind !== 'metronome') {
        return undefined;
    }
    const rate = parseNumber(FIRST_NUMBER.exec(item.perMinute ?? '')?.[0]);
    return rate && rate * getWrittenDuration(item.beatUnit);
}
