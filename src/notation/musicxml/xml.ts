import { XMLParser } from 'fast-xml-parser';
import { UnreadableScoreError } from './UnreadableScoreError';
import { MAX_ELEMENT_DEPTH } from './limits';

export interface XmlElement {
    readonly name: string;
    readonly attributes: Readonly<Record<string, string | undefined>>;
    readonly children: readonly XmlElement[];
    /** Untrimmed. For a stop node, its unparsed content. */
    readonly text: string;
}

/** fast-xml-parser's `preserveOrder` form: one key is the element name or `#text`, and another may hold attributes. */
type OrderedNode = Readonly<Record<string, unknown>>;

/** Appended to the parser's input. It is the last top-level element only when the tags before it are balanced. */
export const END_MARKER = '<end/>';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
const NO_ATTRIBUTES: XmlElement['attributes'] = {};
const NO_CHILDREN: XmlElement['children'] = [];
const ASCII_WORD = /^[!-~]*$/;
const WHITESPACE = /\s+/g;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ufffe\uffff]/g;

/** `stopNodes` are paths of elements whose content is left as text. */
export function createXmlParser(stopNodes: string[] = []): XMLParser {
    return new XMLParser({
        preserveOrder: true,
        ignoreAttributes: false,
        attributeNamePrefix: '',
        ignoreDeclaration: true,
        ignorePiTags: true,
        parseTagValue: false,
        trimValues: false,
        htmlEntities: true,
        jPath: false,
        maxNestedTags: MAX_ELEMENT_DEPTH,
        stopNodes,
    });
}

function convertElement(name: string, content: readonly OrderedNode[], attributes: unknown): XmlElement {
    let children: XmlElement[] | undefined;
    let text = '';
    for (const node of content) {
        // Visiting the keys avoids looking up absent ones, which is slow across nodes of so many shapes.
        let childName = '';
        let childContent: unknown;
        let childAttributes: unknown;
        for (const key in node) {
            if (key === ATTRIBUTES_KEY) {
                childAttributes = node[key];
            } else {
                childName = key;
                childContent = node[key];
            }
        }
        if (childName === TEXT_KEY) {
            text += childContent;
        } else {
            (children ??= []).push(convertElement(childName, childContent as OrderedNode[], childAttributes));
        }
    }
    return {
        name,
        attributes: (attributes as XmlElement['attributes'] | undefined) ?? NO_ATTRIBUTES,
        children: children ?? NO_CHILDREN,
        text,
    };
}

/** Returns the top-level elements of `xml`. */
export function parseXml(parser: XMLParser, xml: string): readonly XmlElement[] {
    try {
        return convertElement('', parser.parse(xml), undefined).children;
    } catch (error) {
        const isTooDeep = error instanceof Error && error.message.includes('nested tags');
        throw new UnreadableScoreError(isTooDeep ? 'nestedTooDeeply' : 'malformed', { cause: error });
    }
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
    return element?.children.find((child) => child.name === name);
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
    return element?.children.filter((child) => child.name === name) ?? [];
}

/** The trimmed text of a child that holds a keyword or a number; empty when there is no such child. */
export function getChildText(element: XmlElement | undefined, name: string): string {
    return findChild(element, name)?.text.trim() ?? '';
}

/** Undefined unless `text` is a finite number. */
export function parseNumber(text: string | undefined): number | undefined {
    const value = Number.parseFloat(text ?? '');
    return Number.isFinite(value) ? value : undefined;
}

/** Undefined unless `text` is a number from `minimum` to `maximum`, which is then rounded. */
export function parseInteger(text: string | undefined, minimum: number, maximum: number): number | undefined {
    const value = parseNumber(text);
    return value !== undefined && value >= minimum && value <= maximum ? Math.round(value) : undefined;
}

/** `text` when it is one of `keywords`. */
export function parseKeyword<Keyword extends string>(
    text: string | undefined,
    keywords: readonly Keyword[],
): Keyword | undefined {
    return text === undefined ? undefined : keywords.find((keyword) => keyword === text.trim());
}

export function isHidden(element: XmlElement): true | undefined {
    return element.attributes['print-object'] === 'no' || undefined;
}

/** Text for display on one line. */
export function normalizeLine(text: string): string {
    // Most syllables, verse numbers and measure numbers have nothing to normalize.
    if (ASCII_WORD.test(text)) {
        return text;
    }
    return text.replace(WHITESPACE, ' ').replace(CONTROL_CHARACTERS, '').trim().normalize();
}

/** Text for display that keeps its line breaks. */
export function normalizeLines(text: string): string {
    return text.split('\n').map(normalizeLine).filter(Boolean).join('\n');
}
