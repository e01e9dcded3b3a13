import type { PitchClass } from '../../model';
import { findChild, getChildText, isHidden, listChildren, normalizeLine, parseInteger } from '../xml';
import type { XmlElement } from '../xml';
import type { ReadContext } from './drafts';
import { parseAlter, parseStep, readOffsetOnset, registerStaff } from './values';

const SHARP = '\u266f';
const FLAT = '\u266d';
const NO_CHORD = 'N.C.';
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

const KIND_SUFFIXES = new Map(
    Object.entries({
        minor: 'm',
        augmented: '+',
        diminished: 'dim',
        dominant: '7',
        'major-seventh': 'maj7',
        'minor-seventh': 'm7',
        'diminished-seventh': 'dim7',
        'augmented-seventh': '+7',
        'half-diminished': `m7${FLAT}5`,
        'major-minor': 'm(maj7)',
        'major-sixth': '6',
        'minor-sixth': 'm6',
        'dominant-ninth': '9',
        'major-ninth': 'maj9',
        'minor-ninth': 'm9',
        'dominant-11th': '11',
        'major-11th': 'maj11',
        'minor-11th': 'm11',
        'dominant-13th': '13',
        'major-13th': 'maj13',
        'minor-13th': 'm13',
        'suspended-second': 'sus2',
        'suspended-fourth': 'sus4',
        power: '5',
        pedal: 'ped',
        Neapolitan: 'N6',
        Italian: 'It+6',
        French: 'Fr+6',
        German: 'Ger+6',
        Tristan: 'Tristan',
        // Not in the schema, but written by several exporters.
        'dominant-seventh': '7',
        'minor-major': 'm(maj7)',
        'augmented-ninth': '+9',
    }),
);

function readPitchClass(element: XmlElement | undefined, prefix: 'root' | 'bass'): PitchClass | undefined {
    const step = parseStep(getChildText(element, `${prefix}-step`));
    return step && { step, alter: Math.round(parseAlter(getChildText(element, `${prefix}-alter`))) };
}

function formatAlter(text: string): string {
    const alter = Math.round(parseAlter(text));
    return (alter > 0 ? SHARP : FLAT).repeat(Math.abs(alter));
}

function formatDegree(element: XmlElement): string {
    const sign = formatAlter(getChildText(element, 'degree-alter'));
    const value = normalizeLine(getChildText(element, 'degree-value'));
    const type = getChildText(element, 'degree-type');
    if (type === 'subtract') {
        return `no${value}`;
    }
    return `${type === 'add' && !sign ? 'add' : sign}${value}`;
}

function formatSuffix(element: XmlElement): string {
    const kind = findChild(element, 'kind');
    // An empty `text` would print a minor or seventh chord as a major one.
    const printedKind = normalizeLine(kind?.attributes.text ?? '')
        .replace(/#/g, SHARP)
        .replace(/b(?=\d)/g, FLAT);
    const kindSuffix = printedKind || (KIND_SUFFIXES.get(kind?.text.trim() ?? '') ?? '');
    const degrees = listChildren(element, 'degree')
        .filter((degree) => !isHidden(degree) || !printedKind)
        .map(formatDegree)
        .filter((degree) => !kindSuffix.includes(degree));
    return degrees.length > 0 ? `${kindSuffix}(${degrees.join(',')})` : kindSuffix;
}

/** The Roman numeral or function of an analysis symbol; empty for an ordinary chord. */
function formatNumeral(element: XmlElement): string {
    const numeral = findChild(element, 'numeral');
    const root = findChild(numeral, 'numeral-root');
    const degree = parseInteger(root?.text, 1, ROMAN_NUMERALS.length);
    const name = root?.attributes.text ?? (degree ? ROMAN_NUMERALS[degree - 1] : getChildText(element, 'function'));
    return formatAlter(getChildText(numeral, 'numeral-alter')) + normalizeLine(name);
}

/** A polychord lists several chords in one element, each starting at its `root`. */
function splitChords(element: XmlElement): XmlElement[] {
    const chords: XmlElement[][] = [[]];
    for (const child of element.children) {
        if (child.name === 'root' && chords[chords.length - 1].length > 0) {
            chords.push([]);
        }
        chords[chords.length - 1].push(child);
    }
    return chords.map((children) => ({ ...element, children }));
}

export function readHarmony(element: XmlElement, context: ReadContext): void {
    if (findChild(element, 'frame')) {
        context.part.undrawnFeatures.add('Chord diagrams');
    }
    if (isHidden(element)) {
        return;
    }
    const [chord, ...stackedChords] = splitChords(element);
    if (stackedChords.length > 0) {
        context.part.undrawnFeatures.add('Lower chords of polychords');
    }
    const onset = readOffsetOnset(element, context);
    const staffIndex = registerStaff(getChildText(element, 'staff'), context.part) ?? 0;
    const root = readPitchClass(findChild(chord, 'root'), 'root');
    const numeral = formatNumeral(chord);
    const kind = findChild(chord, 'kind');
    if (kind?.text.trim() === 'none' && !numeral) {
        const suffix = normalizeLine(kind.attributes.text ?? '') || NO_CHORD;
        context.measure.chordSymbols.push({ onset, staffIndex, suffix });
    } else if (root ?? numeral) {
        const bass = readPitchClass(findChild(chord, 'bass'), 'bass');
        context.measure.chordSymbols.push({ onset, staffIndex, root, suffix: numeral + formatSuffix(chord), bass });
    }
}
