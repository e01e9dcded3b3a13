import { END_OF_SLICE, scaleProgress } from '../slicedTask';
import type { SlicedTask } from '../slicedTask';
import { UnreadableScoreError } from './UnreadableScoreError';
import { extractScore } from './archive';
import { decodeText } from './decodeText';
import {
    assertScoreFileSize,
    assertWithinLimit,
    MAX_MEASURE_COUNT,
    MAX_MEASURE_LENGTH,
    MAX_PART_COUNT,
    MAX_PART_MEASURE_COUNT,
} from './limits';
import { createXmlParser, END_MARKER, listChildren, parseXml } from './xml';
import type { XmlElement } from './xml';

export interface UnparsedMeasure {
    /** Those of the `measure` element. */
    readonly attributes: XmlElement['attributes'];
    readonly xml: string;
}

export interface UnparsedPart {
    readonly id: string | undefined;
    readonly measures: readonly UnparsedMeasure[];
}

/** A partwise or timewise file with its header parsed and its measures still as text. */
export interface ScoreDocument {
    readonly root: XmlElement;
    readonly parts: readonly UnparsedPart[];
}

const ZIP_SIGNATURE = 'PK';
const PDF_SIGNATURE = '%PDF';
const MIDI_SIGNATURE = 'MThd';
const ROOT_NAMES = ['score-partwise', 'score-timewise'];
const UNZIP_PROGRESS = 0.7;
// Indentation is half of a typical file, and the parser builds a node for each run of it.
const INDENTATION = />[\r\n]\s*</g;
// Most attributes in a file are page coordinates of notes and their children, which reflow has no use for.
const NOTE_TAG_START = /<(?:note|accidental|dot|stem|tied|slur|staccato|accent|lyric)(?: [a-z]+="[^"<>]*")*/;
const COORDINATE_ATTRIBUTE = / (?:default|relative|bezier)-[xy]2?="[^"<>]*"/;
const NOTE_COORDINATES = new RegExp(`(${NOTE_TAG_START.source})(?:${COORDINATE_ATTRIBUTE.source})+`, 'g');
// Characters of XML that the parser splits into measures in about 30 ms without a JIT.
const MAX_SHORT_DOCUMENT_LENGTH = 256 * 1024;

const documentParser = createXmlParser(['score-partwise.part.measure', 'score-timewise.measure.part']);

function hasSignature(bytes: Uint8Array, signature: string): boolean {
    return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

export function isArchive(bytes: Uint8Array): boolean {
    return hasSignature(bytes, ZIP_SIGNATURE);
}

/** The file's XML, in consecutive pieces. */
export function* readScoreText(bytes: Uint8Array): SlicedTask<string[]> {
    assertScoreFileSize(bytes.length);
    if (bytes.length === 0) {
        throw new UnreadableScoreError('empty');
    }
    if (hasSignature(bytes, PDF_SIGNATURE)) {
        throw new UnreadableScoreError('pdf');
    }
    if (hasSignature(bytes, MIDI_SIGNATURE)) {
        throw new UnreadableScoreError('midi');
    }
    const chunks = isArchive(bytes) ? yield* scaleProgress(extractScore(bytes), 0, UNZIP_PROGRESS) : [bytes];
    return yield* scaleProgress(decodeText(chunks), UNZIP_PROGRESS, 1);
}

/** Shortens the parser's input. A match that straddles two pieces is missed, which does no harm. */
function* compactXml(pieces: string[]): SlicedTask<string> {
    for (const [index, piece] of pieces.entries()) {
        pieces[index] = piece.replace(INDENTATION, '><').replace(NOTE_COORDINATES, '$1');
        yield 1;
    }
    return pieces.join('');
}

/** The parser accepts plain text and unclosed elements, so those are refused before it runs. */
function assertCompleteMusicXml(text: string): void {
    const rootName = ROOT_NAMES.find((name) => text.includes(`<${name}`));
    if (!rootName) {
        throw new UnreadableScoreError(text.includes('<museScore') ? 'museScore' : 'notMusicXml');
    }
    if (text.lastIndexOf('<!ENTITY', text.indexOf(`<${rootName}`)) >= 0) {
        throw new UnreadableScoreError('entityDeclaration');
    }
    if (text.lastIndexOf(`</${rootName}`) < 0) {
        throw new UnreadableScoreError('cutOff');
    }
}

/** Splits the file into measures, in one parser call that cannot be interrupted. */
function parseRoot(text: string): XmlElement {
    const elements = parseXml(documentParser, text + END_MARKER);
    if (!ROOT_NAMES.includes(elements[0]?.name)) {
        throw new UnreadableScoreError('notMusicXml');
    }
    // An unbalanced tag moves the marker into the root, or the root's last children out of it.
    if (elements.length !== 2) {
        throw new UnreadableScoreError('malformed');
    }
    return elements[0];
}

function listPartwiseParts(root: XmlElement): UnparsedPart[] {
    return listChildren(root, 'part').map((part) => ({
        id: part.attributes.id,
        measures: listChildren(part, 'measure').map((measure) => ({
            attributes: measure.attributes,
            xml: measure.text,
        })),
    }));
}

function listTimewiseParts(root: XmlElement): UnparsedPart[] {
    const measures = listChildren(root, 'measure');
    const contentByPartId = new Map<string | undefined, Map<XmlElement, string>>();
    for (const measure of measures) {
        for (const part of listChildren(measure, 'part')) {
            const content = contentByPartId.get(part.attributes.id) ?? new Map<XmlElement, string>();
            contentByPartId.set(part.attributes.id, content.set(measure, part.text));
        }
    }
    assertScoreSize(contentByPartId.size, measures.length);
    return [...contentByPartId].map(([id, content]) => ({
        id,
        measures: measures.map((measure) => ({ attributes: measure.attributes, xml: content.get(measure) ?? '' })),
    }));
}

function assertScoreSize(partCount: number, measureCount: number): void {
    if (partCount === 0 || measureCount === 0) {
        throw new UnreadableScoreError('noMeasures');
    }
    assertWithinLimit(partCount, MAX_PART_COUNT);
    assertWithinLimit(measureCount, MAX_MEASURE_COUNT);
    assertWithinLimit(partCount * measureCount, MAX_PART_MEASURE_COUNT);
}

export function* readScoreDocument(bytes: Uint8Array): SlicedTask<ScoreDocument> {
    const text = yield* compactXml(yield* readScoreText(bytes));
    assertCompleteMusicXml(text);
    if (text.length > MAX_SHORT_DOCUMENT_LENGTH) {
        yield END_OF_SLICE;
    }
    const root = parseRoot(text);
    yield 1;
    const allParts = root.name === 'score-partwise' ? listPartwiseParts(root) : listTimewiseParts(root);
    const parts = allParts.filter((part) => part.measures.length > 0);
    const measureCount = parts.reduce((count, part) => Math.max(count, part.measures.length), 0);
    assertScoreSize(parts.length, measureCount);
    for (const part of parts) {
        part.measures.forEach((measure) => assertWithinLimit(measure.xml.length, MAX_MEASURE_LENGTH));
    }
    return { root, parts };
}
