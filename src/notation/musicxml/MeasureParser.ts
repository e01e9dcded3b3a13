import type { XMLParser } from 'fast-xml-parser';
import { UnreadableScoreError } from './UnreadableScoreError';
import type { UnparsedMeasure } from './scoreDocument';
import { createXmlParser, END_MARKER, parseXml } from './xml';
import type { XmlElement } from './xml';

// Bounds memory for a file whose notes all differ.
export const MAX_CACHED_CONTENT_COUNT = 4096;

const shallowParser = createXmlParser(['content.*']);
const deepParser = createXmlParser();

/** Returns an element for each of `contents`, from one parser call, since each call has a fixed cost. */
function parseContents(parser: XMLParser, contents: readonly string[]): readonly XmlElement[] {
    const xml = contents.map((content) => `<content>${content}</content>`).join('');
    const elements = parseXml(parser, xml + END_MARKER);
    // An unbalanced tag would silently hide the notes after it.
    if (elements.length !== contents.length + 1) {
        throw new UnreadableScoreError('malformed');
    }
    return elements.slice(0, -1);
}

/**
 * Many of a score's notes and directions have the same XML as an earlier one. A measure is therefore parsed only down
 * to its children, and each distinct content of a child is parsed once.
 */
export class MeasureParser {
    private readonly contentsByXml = new Map<string, XmlElement>();

    parse(measures: readonly UnparsedMeasure[]): XmlElement[] {
        const shallowMeasures = parseContents(
            shallowParser,
            measures.map(({ xml }) => xml),
        );
        this.cacheContents(shallowMeasures);
        return shallowMeasures.map(({ children }, index) => ({
            name: 'measure',
            attributes: measures[index].attributes,
            children: children.map((child) => this.expandChild(child)),
            text: '',
        }));
    }

    private cacheContents(shallowMeasures: readonly XmlElement[]): void {
        if (this.contentsByXml.size > MAX_CACHED_CONTENT_COUNT) {
            this.contentsByXml.clear();
        }
        const uncachedXml = new Set<string>();
        for (const measure of shallowMeasures) {
            for (const child of measure.children) {
                if (!this.contentsByXml.has(child.text)) {
                    uncachedXml.add(child.text);
                }
            }
        }
        const contents = [...uncachedXml];
        parseContents(deepParser, contents).forEach((element, index) =>
            this.contentsByXml.set(contents[index], element),
        );
    }

    private expandChild({ name, attributes, text: xml }: XmlElement): XmlElement {
        const { children, text } = this.contentsByXml.get(xml) as XmlElement;
        return { name, attributes, children, text };
    }
}
