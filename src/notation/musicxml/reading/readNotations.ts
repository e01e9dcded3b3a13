import type { Chord, Fingering, NoteMark, SpannerShape } from '../../model';
import type { Draft } from '../../model/draft';
import { assertWithinLimit, MAX_ITEMS_PER_CHORD } from '../limits';
import { findChild, getChildText, isHidden, normalizeLine, parseInteger, parseKeyword } from '../xml';
import type { XmlElement } from '../xml';
import { readDynamics } from './directionItems';
import type { ChordDraft, NoteDraft, ReadContext } from './drafts';
import { addDynamicChanges } from './readSound';
import { parseYesNo, readLineStyle, readPlacement, readSpannerKey } from './values';

/** The note whose `notations` are being read. `noteDraft` is absent for a rest. */
interface NotationTarget {
    readonly chordDraft: ChordDraft;
    readonly noteDraft: NoteDraft | undefined;
    readonly noteIndex: number;
    readonly context: ReadContext;
}

const MARK_TYPES = ['start', 'stop'] as const;
const TREMOLO_TYPES = ['single', 'start', 'stop', 'unmeasured'] as const;
const ARPEGGIO_DIRECTIONS = ['up', 'down'] as const;
const DEFAULT_TREMOLO_STROKES = 3;
const MAX_TREMOLO_STROKES = 8;
const MAX_TUPLET_NUMBER = 1000;
const MAX_STRING_NUMBER = 16;
const MAX_FRET = 48;
const MAX_ARPEGGIO_NUMBER = 16;
const HAMMER_ON_TEXTS = new Map([
    ['hammer-on', 'H'],
    ['pull-off', 'P'],
]);
const UNDRAWN_MARKS = new Map([
    ['bend', 'String bends'],
    ['hole', 'Fingering holes'],
    ['arrow', 'Arrows'],
    ['handbell', 'Handbell techniques'],
    ['other-notation', 'Custom symbols'],
    ['other-articulation', 'Custom symbols'],
    ['other-ornament', 'Custom symbols'],
    ['other-technical', 'Custom symbols'],
]);

/** Exporters repeat a chord's marks on each of its notes; one is kept. */
function addMark(chord: Draft<Chord>, mark: Draft<NoteMark>): void {
    chord.marks ??= [];
    assertWithinLimit(chord.marks.length, MAX_ITEMS_PER_CHORD);
    const isDuplicate = chord.marks.some(
        (other) => other.name === mark.name && other.text === mark.text && other.placement === mark.placement,
    );
    if (!isDuplicate) {
        chord.marks.push(mark);
    }
}

function addElementMark(element: XmlElement, kind: NoteMark['kind'], target: NotationTarget): void {
    const undrawnFeature = UNDRAWN_MARKS.get(element.name);
    if (undrawnFeature) {
        target.context.part.undrawnFeatures.add(undrawnFeature);
    } else if (!isHidden(element)) {
        const text = element.text ? normalizeLine(element.text) : undefined;
        addMark(target.chordDraft.chord, {
            kind,
            name: element.name,
            placement: readPlacement(element),
            text: text || HAMMER_ON_TEXTS.get(element.name),
        });
    }
}

function addSpannerMark(element: XmlElement, shape: SpannerShape, target: NotationTarget, isUnprinted?: true): void {
    const type = parseKeyword(element.attributes.type, MARK_TYPES);
    const { chord, voiceId } = target.chordDraft;
    if (type) {
        target.context.measure.spannerMarks.push({
            type,
            key: readSpannerKey(element),
            shape,
            onset: chord.onset,
            staffIndex: target.noteDraft?.note.staffIndex ?? chord.staffIndex,
            voiceId,
            noteIndex: target.noteIndex,
            placement: readPlacement(element),
            isHidden: isUnprinted,
        });
    }
}

function readTied(element: XmlElement, noteDraft: NoteDraft): void {
    const { type } = element.attributes;
    if (type === 'start') {
        noteDraft.startsTie = true;
        noteDraft.tiePlacement = readPlacement(element);
        noteDraft.isTieDashed = (readLineStyle(element) ?? 'solid') !== 'solid';
    } else if (type === 'stop') {
        noteDraft.stopsTie = true;
    } else if (type === 'let-ring') {
        noteDraft.note.openTie = 'after';
    }
}

function readTuplet(element: XmlElement, target: NotationTarget, isUnprinted: true | undefined): void {
    const type = parseKeyword(element.attributes.type, MARK_TYPES);
    const readCount = (name: string): number | undefined =>
        parseInteger(getChildText(findChild(element, name), 'tuplet-number'), 1, MAX_TUPLET_NUMBER);
    if (type) {
        target.context.part.hasTupletMarks = true;
        (target.chordDraft.tupletMarks ??= []).push({
            type,
            number: element.attributes.number ?? '1',
            actualCount: readCount('tuplet-actual'),
            normalCount: readCount('tuplet-normal'),
            shownNumbers: isUnprinted ? 'none' : (element.attributes['show-number'] ?? 'actual'),
            hasBracket: isUnprinted ? false : parseYesNo(element.attributes.bracket),
            placement: readPlacement(element),
        });
    }
}

function readOrnament(element: XmlElement, target: NotationTarget): void {
    const { chord } = target.chordDraft;
    const ornament = chord.marks?.findLast((mark) => mark.kind === 'ornament');
    if (element.name === 'tremolo') {
        chord.tremolo = {
            type: parseKeyword(element.attributes.type, TREMOLO_TYPES) ?? 'single',
            strokeCount: parseInteger(element.text, 1, MAX_TREMOLO_STROKES) ?? DEFAULT_TREMOLO_STROKES,
        };
    } else if (element.name === 'wavy-line') {
        addSpannerMark(element, { kind: 'trillLine' }, target);
    } else if (element.name === 'accidental-mark' && ornament) {
        const isBelow = element.attributes.placement === 'below' || ornament.accidentalAbove !== undefined;
        ornament[isBelow ? 'accidentalBelow' : 'accidentalAbove'] = element.text.trim();
    } else {
        addElementMark(element, 'ornament', target);
    }
}

function addFingering(element: XmlElement, kind: Fingering['kind'], noteDraft: NoteDraft | undefined): void {
    const text = normalizeLine(element.text);
    if (noteDraft && text && !isHidden(element)) {
        (noteDraft.note.fingerings ??= []).push({ text, kind, placement: readPlacement(element) });
    }
}

function readTechnical(element: XmlElement, target: NotationTarget): void {
    const { noteDraft } = target;
    if (element.name === 'fingering' || element.name === 'pluck') {
        addFingering(element, element.name, noteDraft);
    } else if (element.name === 'string' && noteDraft) {
        noteDraft.stringNumber = parseInteger(element.text, 1, MAX_STRING_NUMBER);
        addFingering(element, 'string', noteDraft);
    } else if (element.name === 'fret' && noteDraft) {
        noteDraft.fret = parseInteger(element.text, 0, MAX_FRET);
    } else if (element.attributes.type !== 'stop') {
        addElementMark(element, 'technical', target);
    }
}

function readNoteDynamics(element: XmlElement, { chordDraft: { chord }, context }: NotationTarget): void {
    const items = readDynamics(element);
    if (items.length > 0) {
        const placement = readPlacement(element) ?? 'below';
        context.measure.directions.push({ onset: chord.onset, staffIndex: chord.staffIndex, placement, items });
        addDynamicChanges(items, chord.onset, context.measure);
    }
}

function readPrintedNotation(element: XmlElement, target: NotationTarget): void {
    const { chord } = target.chordDraft;
    switch (element.name) {
        case 'articulations':
            element.children.forEach((child) => addElementMark(child, 'articulation', target));
            break;
        case 'ornaments':
            element.children.forEach((child) => readOrnament(child, target));
            break;
        case 'technical':
            element.children.forEach((child) => readTechnical(child, target));
            break;
        case 'fermata':
            addMark(chord, {
                kind: 'fermata',
                name: element.text.trim() || 'normal',
                placement: element.attributes.type === 'inverted' ? 'below' : 'above',
            });
            break;
        case 'arpeggiate':
        case 'non-arpeggiate':
            chord.arpeggio = {
                type:
                    element.name === 'arpeggiate'
                        ? (parseKeyword(element.attributes.direction, ARPEGGIO_DIRECTIONS) ?? 'plain')
                        : 'bracket',
                number: parseInteger(element.attributes.number, 1, MAX_ARPEGGIO_NUMBER),
            };
            break;
        case 'dynamics':
            readNoteDynamics(element, target);
            break;
        case 'accidental-mark':
        case 'other-notation':
            addElementMark(element, 'technical', target);
            break;
    }
}

export function readNotations(element: XmlElement, target: NotationTarget): void {
    const isUnprinted = isHidden(element);
    for (const child of element.children) {
        if (child.name === 'tied' && target.noteDraft) {
            readTied(child, target.noteDraft);
        } else if (child.name === 'slur') {
            addSpannerMark(child, { kind: 'slur', lineStyle: readLineStyle(child) }, target, isUnprinted);
        } else if (child.name === 'glissando' || child.name === 'slide') {
            const lineStyle = readLineStyle(child) ?? (child.name === 'slide' ? 'solid' : 'wavy');
            const text = normalizeLine(child.text) || undefined;
            addSpannerMark(child, { kind: 'glissando', lineStyle, text }, target, isUnprinted);
        } else if (child.name === 'tuplet') {
            readTuplet(child, target, isUnprinted);
        } else if (!isUnprinted) {
            readPrintedNotation(child, target);
        }
    }
}
