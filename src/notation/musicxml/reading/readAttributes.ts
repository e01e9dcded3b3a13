import { getMidiNoteNumber, SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from '../../model';
import type { Clef, ClefSign, Interval, KeyAlteration, KeySignature, TimeFraction, TimeSignature } from '../../model';
import { getAccidentalName } from '../../model/accidentals';
import type { Draft } from '../../model/draft';
import { omitIfEmpty } from '../../model/draft';
import { MAX_MEASURE_COUNT } from '../limits';
import { findChild, getChildText, isHidden, listChildren, parseInteger, parseKeyword, parseNumber } from '../xml';
import type { XmlElement } from '../xml';
import type { AttributeChange, PartDraft, ReadContext } from './drafts';
import { parseAlter, parseOctave, parseStep, readPitch, registerStaff } from './values';

type AttributeValues = Omit<AttributeChange, 'onset' | 'staffIndex'>;

const CLEF_SIGNS = ['G', 'F', 'C', 'percussion', 'TAB', 'none'] as const;
const DEFAULT_CLEF_LINES: Readonly<Record<ClefSign, number>> = { G: 2, F: 4, C: 3, percussion: 3, TAB: 5, none: 2 };
const TIME_SYMBOLS = ['common', 'cut', 'single-number'] as const;
const BEATS = /^\d{1,3}(\+\d{1,3}){0,15}$/;
const MAX_BEAT_TYPE = 1024;
const MAX_LINE_COUNT = 16;
const MAX_OCTAVE_CHANGE = 3;
const MAX_FIFTHS = 14;
const MAX_TRANSPOSITION_SEMITONES = 48;
const MAX_REPEATED_MEASURE_COUNT = 8;

function readClef(element: XmlElement): Clef {
    const sign = parseKeyword(getChildText(element, 'sign'), CLEF_SIGNS) ?? 'none';
    const octaveChangeText = getChildText(element, 'clef-octave-change');
    return {
        sign,
        line: parseInteger(getChildText(element, 'line'), 1, MAX_LINE_COUNT) ?? DEFAULT_CLEF_LINES[sign],
        octaveChange: parseInteger(octaveChangeText, -MAX_OCTAVE_CHANGE, MAX_OCTAVE_CHANGE) || undefined,
        isHidden: isHidden(element),
    };
}

function readKeyAlterations(element: XmlElement): KeyAlteration[] {
    const alterations: Draft<KeyAlteration>[] = [];
    for (const child of element.children) {
        const step = child.name === 'key-step' ? parseStep(child.text) : undefined;
        const index = child.name === 'key-octave' ? Number(child.attributes.number) - 1 : alterations.length - 1;
        const alteration = alterations[index];
        if (step) {
            alterations.push({ step, alter: 0, accidental: 'natural' });
        } else if (alteration && child.name === 'key-alter') {
            alteration.alter = parseAlter(child.text);
            alteration.accidental = getAccidentalName(alteration.alter);
        } else if (alteration && child.name === 'key-accidental') {
            alteration.accidental = child.text.trim();
        } else if (alteration && child.name === 'key-octave') {
            alteration.octave = parseOctave(child.text);
        }
    }
    return alterations;
}

function readKey(element: XmlElement): KeySignature {
    const alterations = omitIfEmpty(readKeyAlterations(element));
    return {
        fifths: alterations ? 0 : (parseInteger(getChildText(element, 'fifths'), -MAX_FIFTHS, MAX_FIFTHS) ?? 0),
        mode: getChildText(element, 'mode').toLowerCase() || undefined,
        alterations,
        isHidden: isHidden(element),
    };
}

function readTime(element: XmlElement): TimeSignature {
    const beatTypes = listChildren(element, 'beat-type');
    const fractions = listChildren(element, 'beats').flatMap((child, index): TimeFraction[] => {
        const beats = child.text.replace(/\s/g, '');
        const beatType = parseInteger(beatTypes[index]?.text, 1, MAX_BEAT_TYPE);
        return beatType && BEATS.test(beats) ? [{ beats, beatType }] : [];
    });
    return { fractions, symbol: parseKeyword(element.attributes.symbol, TIME_SYMBOLS), isHidden: isHidden(element) };
}

function readTransposition(element: XmlElement): Interval {
    const readAmount = (name: string, limit: number): number | undefined =>
        parseInteger(getChildText(element, name), -limit, limit);
    const semitones = readAmount('chromatic', MAX_TRANSPOSITION_SEMITONES) ?? 0;
    const octaves = readAmount('octave-change', MAX_OCTAVE_CHANGE) ?? 0;
    const nearestSteps = Math.round((semitones * STEPS_PER_OCTAVE) / SEMITONES_PER_OCTAVE);
    const steps = readAmount('diatonic', MAX_TRANSPOSITION_SEMITONES) ?? nearestSteps;
    return {
        steps: (Math.abs(steps - nearestSteps) <= 1 ? steps : nearestSteps) + octaves * STEPS_PER_OCTAVE,
        semitones: semitones + octaves * SEMITONES_PER_OCTAVE,
    };
}

function readStaffDetails(element: XmlElement): AttributeValues {
    const tuning = listChildren(element, 'staff-tuning')
        .sort((first, second) => (parseNumber(second.attributes.line) ?? 0) - (parseNumber(first.attributes.line) ?? 0))
        .flatMap((child) => readPitch(child, 'tuning-') ?? [])
        .slice(0, MAX_LINE_COUNT)
        .map(getMidiNoteNumber);
    return {
        lineCount: parseInteger(getChildText(element, 'staff-lines'), 0, MAX_LINE_COUNT),
        tuning: omitIfEmpty(tuning),
    };
}

/** A beat repeat is left as the notes that it stands for. */
function readMeasureStyle(element: XmlElement): AttributeValues | undefined {
    const measureRepeat = findChild(element, 'measure-repeat');
    const slash = findChild(element, 'slash');
    if ((measureRepeat ?? slash)?.attributes.type === 'stop') {
        return { style: null, hasSlashNoteheads: false };
    }
    if (measureRepeat) {
        const measureCount = parseInteger(measureRepeat.text, 1, MAX_REPEATED_MEASURE_COUNT) ?? 1;
        return { style: { kind: 'measureRepeat', measureCount } };
    }
    if (slash) {
        const hasSlashNoteheads = slash.attributes['use-stems'] === 'yes';
        return { style: hasSlashNoteheads ? null : { kind: 'slash' }, hasSlashNoteheads };
    }
    return undefined;
}

function readStaffValues(element: XmlElement): AttributeValues | undefined {
    switch (element.name) {
        case 'clef':
            return element.attributes.additional === 'yes' ? undefined : { clef: readClef(element) };
        case 'key':
            return { key: readKey(element) };
        case 'time':
            return { time: readTime(element) };
        case 'transpose':
            return { transposition: readTransposition(element) };
        case 'staff-details':
            return readStaffDetails(element);
        case 'measure-style':
            return readMeasureStyle(element);
        default:
            return undefined;
    }
}

export function applyDivisions(text: string | undefined, part: PartDraft): void {
    const divisions = parseNumber(text) ?? 0;
    part.divisions = divisions > 0 ? divisions : part.divisions;
}

export function readAttributes(element: XmlElement, { part, measure, onset }: ReadContext): void {
    for (const child of element.children) {
        const values = readStaffValues(child);
        if (values) {
            const defaultStaffIndex = child.name === 'clef' || child.name === 'staff-details' ? 0 : undefined;
            const staffIndex = registerStaff(child.attributes.number, part) ?? defaultStaffIndex;
            measure.attributeChanges.push({ onset, staffIndex, ...values });
        } else if (child.name === 'divisions') {
            applyDivisions(child.text, part);
        } else if (child.name === 'measure-style') {
            measure.multipleRestCount ??= parseInteger(getChildText(child, 'multiple-rest'), 2, MAX_MEASURE_COUNT);
        } else if (child.name === 'staves') {
            registerStaff(child.text, part);
        } else if (child.name === 'part-symbol') {
            part.staffSymbol = child.text;
        }
    }
}
