import { STEPS } from '../../model';
import type { BeatUnit, LineStyle, NoteValue, Pitch, Placement, Step } from '../../model';
import { getWrittenDuration, snapTime } from '../../model/time';
import { MAX_STAVES_PER_PART } from '../limits';
import { getChildText, parseInteger, parseKeyword, parseNumber } from '../xml';
import type { XmlElement } from '../xml';
import type { PartDraft, ReadContext } from './drafts';

const NOTE_VALUES = new Map<string, NoteValue>([
    ['maxima', 0.125],
    ['long', 0.25],
    ['breve', 0.5],
    ['whole', 1],
    ['half', 2],
    ['quarter', 4],
    ['eighth', 8],
    ['16th', 16],
    ['32nd', 32],
    ['64th', 64],
    ['128th', 128],
    ['256th', 256],
    ['512th', 512],
    ['1024th', 1024],
]);
const SHORTEST_VALUE = 1024;
const LONGEST_VALUE = 0.125;
const MAX_DURATION_QUARTERS = 4096;
const MAX_ALTER = 3;
const MAX_OCTAVE = 9;
const DEFAULT_OCTAVE = 4;
const MAX_SPANNER_NUMBER = 16;
const LINE_STYLES = ['solid', 'dashed', 'dotted', 'wavy'] as const;

export const MAX_DOT_COUNT = 4;

export function parseNoteValue(text: string): NoteValue | undefined {
    return NOTE_VALUES.get(text.trim());
}

/** The longest written value, with dots, that fits in `duration` quarter notes. */
export function deriveBeatUnit(duration: number): BeatUnit {
    let value = LONGEST_VALUE;
    while (value < SHORTEST_VALUE && getWrittenDuration({ value }) > duration) {
        value *= 2;
    }
    let dotCount = 0;
    while (dotCount < MAX_DOT_COUNT && getWrittenDuration({ value, dotCount: dotCount + 1 }) <= duration) {
        dotCount++;
    }
    return { value, dotCount };
}

/** Converts divisions to quarter notes. Undefined when `text` is not a usable duration. */
export function parseDuration(text: string | undefined, part: PartDraft): number | undefined {
    const quarters = (parseNumber(text) ?? -1) / part.divisions;
    return quarters >= 0 && quarters <= MAX_DURATION_QUARTERS ? quarters : undefined;
}

/** The current time plus the element's `offset` child. */
export function readOffsetOnset(element: XmlElement, context: ReadContext): number {
    const offset = (parseNumber(getChildText(element, 'offset')) ?? 0) / context.part.divisions;
    return snapTime(Math.min(Math.max(context.onset + offset, 0), MAX_DURATION_QUARTERS));
}

/** Converts a 1-based staff number, and widens the part when it has fewer staves. */
export function registerStaff(text: string | undefined, part: PartDraft): number | undefined {
    const staffNumber = parseInteger(text, 1, MAX_STAVES_PER_PART);
    if (staffNumber === undefined) {
        return undefined;
    }
    part.staffCount = Math.max(part.staffCount, staffNumber);
    return staffNumber - 1;
}

export function parseStep(text: string): Step | undefined {
    return parseKeyword(text.toUpperCase(), STEPS);
}

export function parseAlter(text: string | undefined): number {
    return Math.min(Math.max(parseNumber(text) ?? 0, -MAX_ALTER), MAX_ALTER);
}

export function parseOctave(text: string | undefined): number | undefined {
    return parseInteger(text, 0, MAX_OCTAVE);
}

/** Reads the step, alter and octave children whose names start with `prefix`, such as `display-`. */
export function readPitch(element: XmlElement, prefix: '' | 'display-' | 'tuning-'): Pitch | undefined {
    let step: Step | undefined;
    let alter = 0;
    let octave = DEFAULT_OCTAVE;
    for (const child of element.children) {
        const name = prefix ? child.name.slice(prefix.length) : child.name;
        if (name === 'step') {
            step = parseStep(child.text);
        } else if (name === 'alter') {
            alter = parseAlter(child.text);
        } else if (name === 'octave') {
            octave = parseOctave(child.text) ?? DEFAULT_OCTAVE;
        }
    }
    return step && { step, alter, octave };
}

export function readPlacement(element: XmlElement): Placement | undefined {
    const { placement, orientation } = element.attributes;
    if (placement === 'above' || placement === 'below') {
        return placement;
    }
    if (orientation === 'over' || orientation === 'under') {
        return orientation === 'over' ? 'above' : 'below';
    }
    return undefined;
}

export function readLineStyle(element: XmlElement): LineStyle | undefined {
    return parseKeyword(element.attributes['line-type'], LINE_STYLES);
}

export function readSpannerKey(element: XmlElement): string {
    return `${element.name}:${parseInteger(element.attributes.number, 1, MAX_SPANNER_NUMBER) ?? 1}`;
}

export function parseYesNo(text: string | undefined): boolean | undefined {
    return text === 'yes' || text === 'no' ? text === 'yes' : undefined;
}
