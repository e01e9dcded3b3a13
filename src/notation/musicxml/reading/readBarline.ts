import { findChild, getChildText, isHidden, normalizeLine, parseInteger, parseKeyword } from '../xml';
import type { XmlElement } from '../xml';
import type { EndingMark, ReadContext } from './drafts';

const BARLINE_STYLES = [
    'regular',
    'dotted',
    'dashed',
    'heavy',
    'light-light',
    'light-heavy',
    'heavy-light',
    'heavy-heavy',
    'tick',
    'short',
    'none',
] as const;
const REPEAT_DIRECTIONS = ['forward', 'backward'] as const;
const ENDING_TYPES = ['start', 'stop', 'discontinue'] as const;
const PASS_RANGE = /(\d+)(?:\.? ?[-–] ?(\d+))?/g;
const MAX_PASS_COUNT = 100;

/** Reads lists and ranges: `1, 2`, `1.-3.`. */
function parsePassNumbers(text: string): number[] {
    const numbers = new Set<number>();
    for (const [, first, last = first] of text.matchAll(PASS_RANGE)) {
        for (let pass = Math.max(Number(first), 1); pass <= Math.min(Number(last), MAX_PASS_COUNT); pass++) {
            numbers.add(pass);
        }
    }
    return [...numbers];
}

function readEnding(element: XmlElement | undefined): EndingMark | undefined {
    const type = parseKeyword(element?.attributes.type, ENDING_TYPES);
    if (!element || !type) {
        return undefined;
    }
    const printedText = normalizeLine(element.text);
    const listedNumbers = parsePassNumbers(element.attributes.number ?? '');
    const numbers = listedNumbers.length > 0 ? listedNumbers : parsePassNumbers(printedText);
    return { type, numbers, text: isHidden(element) ? '' : printedText || undefined };
}

export function readBarline(element: XmlElement, { measure, onset }: ReadContext): void {
    const { location, segno, coda } = element.attributes;
    const style = parseKeyword(getChildText(element, 'bar-style'), BARLINE_STYLES);
    const repeatAttributes = findChild(element, 'repeat')?.attributes;
    const repeat = parseKeyword(repeatAttributes?.direction, REPEAT_DIRECTIONS);
    if (location === 'middle' && onset > 0) {
        measure.innerBarlines.push({ onset, style: style ?? 'regular', repeat });
        return;
    }
    // The default location is right, but some exporters omit it on a repeat that opens the measure.
    const isLeft = location === 'left' || location === 'middle' || (!location && onset === 0 && repeat === 'forward');
    measure.barlines.push({
        location: isLeft ? 'left' : 'right',
        style,
        repeat,
        repeatCount: parseInteger(repeatAttributes?.times, 1, MAX_PASS_COUNT),
        repeatsAfterJump: repeatAttributes?.['after-jump'] === 'yes',
        hasFermata: findChild(element, 'fermata') !== undefined,
        ending: readEnding(findChild(element, 'ending')),
    });
    for (const [kind, name] of [
        ['segno', segno],
        ['coda', coda],
    ] as const) {
        if (findChild(element, kind)) {
            measure.navigation[kind] ??= name ?? '';
            measure.systemDirections.push({
                onset: isLeft ? 0 : onset,
                staffIndex: 0,
                placement: 'above',
                items: [{ kind }],
            });
        }
    }
}
