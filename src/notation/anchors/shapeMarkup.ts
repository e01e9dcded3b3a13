import { escapeXml, SVG_FONT_ATTRIBUTES } from '../engraving/svg';
import { DISPLAY_UNITS_PER_SPACE } from '../fonts/glyphs';
import { buildHighlightPath, buildStrokePath, type AnnotationShape } from './shapes';

const HIGHLIGHT_OPACITY = 0.38;

function toDisplayUnits(length: number): number {
    return Math.round(length * DISPLAY_UNITS_PER_SPACE);
}

function serializeShape(shape: AnnotationShape): string {
    const color = escapeXml(shape.color);
    switch (shape.kind) {
        case 'glyph':
            return `<path d="${shape.pathData}" fill="${color}"/>`;
        case 'highlight':
            return `<path d="${buildHighlightPath(shape.box)}" fill="${color}" fill-opacity="${HIGHLIGHT_OPACITY}"/>`;
        case 'stroke': {
            const pathData = buildStrokePath(shape.points, DISPLAY_UNITS_PER_SPACE);
            const stroke = `stroke="${color}" stroke-width="${toDisplayUnits(shape.width)}"`;
            return `<path d="${pathData}" fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"/>`;
        }
        case 'text': {
            const style = `fill="${color}" font-size="${toDisplayUnits(shape.fontSize)}" ${SVG_FONT_ATTRIBUTES[shape.font]}`;
            const x = toDisplayUnits(shape.box.x);
            return shape.lines
                .map(
                    ({ text, baseline }) =>
                        `<text x="${x}" y="${toDisplayUnits(baseline)}" ${style}>${escapeXml(text)}</text>`,
                )
                .join('');
        }
    }
}

/** SVG elements in display units. */
export function serializeShapes(shapes: readonly AnnotationShape[]): string {
    return shapes.map(serializeShape).join('');
}
