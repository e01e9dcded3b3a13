import type { TextFont } from '../fonts/textMetrics';
import type { DisplayPath, Drawing, TextRun } from './displayList';

export interface SvgSection extends Drawing {
    /** Trusted SVG markup in the drawing's display units, painted over it. */
    readonly extraMarkup?: string;
}

const INK_COLOR = '#1B1726';
const SERIF = `font-family="'Source Serif 4', serif"`;
const SANS = 'font-family="Roboto, sans-serif"';

/** Presentation attributes that select each font outside the app, where it is installed under its own name. */
export const SVG_FONT_ATTRIBUTES: Readonly<Record<TextFont, string>> = {
    serif: SERIF,
    serifItalic: `${SERIF} font-style="italic"`,
    serifBold: `${SERIF} font-weight="600"`,
    sans: SANS,
    sansMedium: `${SANS} font-weight="500"`,
    sansBold: `${SANS} font-weight="700"`,
};

// XML 1.0 cannot represent control characters, noncharacters or unpaired surrogates, even as references.
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Makes text safe as SVG content or as a quoted attribute value. */
export function escapeXml(text: string): string {
    return text.replace(INVALID_XML_CHARACTERS, '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializePath({ data, offsetY }: DisplayPath): string {
    return `<path transform="translate(0 ${offsetY})" d="${data}"/>`;
}

function serializeText({ text, x, y, font, fontSize }: TextRun): string {
    // Several SVG viewers ignore all but the first value of an x list.
    const content =
        x.length === 1
            ? escapeXml(text)
            : x.map((position, index) => `<tspan x="${position}">${escapeXml(text[index])}</tspan>`).join('');
    return `<text x="${x[0]}" y="${y}" font-size="${fontSize}" ${SVG_FONT_ATTRIBUTES[font]}>${content}</text>`;
}

function serializeSection({ displayList, widthPx, extraMarkup = '' }: SvgSection, topPx: number): string {
    const transform = `translate(0 ${topPx.toFixed(2)}) scale(${widthPx / displayList.width})`;
    const content = displayList.paths.map(serializePath).join('') + displayList.texts.map(serializeText).join('');
    return `<g transform="${transform}">${content}${extraMarkup}</g>`;
}

/** One SVG document with the drawings stacked from top to bottom. */
export function serializeSvg(sections: readonly SvgSection[]): string {
    let widthPx = 0;
    let heightPx = 0;
    const groups: string[] = [];
    for (const section of sections) {
        groups.push(serializeSection(section, heightPx));
        widthPx = Math.max(widthPx, section.widthPx);
        heightPx += section.heightPx;
    }
    const [width, height] = [Math.ceil(widthPx), Math.ceil(heightPx)];
    const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size} fill="${INK_COLOR}">\n${groups.join('\n')}\n</svg>\n`;
}
