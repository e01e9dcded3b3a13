import type { Box } from '../engraving/engravedSystem';
import { DISPLAY_UNITS_PER_SPACE } from '../fonts/glyphs';
import type { TextFont } from '../fonts/textMetrics';
import type { Point } from './geometry';

// Lengths are in staff spaces from the system's top left corner. Path data is in display units.

interface ShapeBase {
    readonly annotationId: string;
    readonly color: string;
    readonly part: string;
    readonly staffIndex: number;
    readonly measure: number;
    readonly noteIndex?: number;
    readonly box: Box;
}

export interface TextShape extends ShapeBase {
    readonly kind: 'text';
    readonly lines: readonly { readonly text: string; readonly baseline: number }[];
    readonly font: TextFont;
    readonly fontSize: number;
}

export interface GlyphShape extends ShapeBase {
    readonly kind: 'glyph';
    readonly pathData: string;
}

export interface HighlightShape extends ShapeBase {
    readonly kind: 'highlight';
}

export interface StrokeShape extends ShapeBase {
    readonly kind: 'stroke';
    readonly points: readonly Point[];
    readonly width: number;
}

/** What one annotation draws in one system. A stroke or a highlight can have several. */
export type AnnotationShape = TextShape | GlyphShape | HighlightShape | StrokeShape;

const HIGHLIGHT_CORNER_RADIUS = 0.7;

/** A curve through the midpoints between `points`, multiplied by `scale` and rounded. It also runs on the UI thread. */
export function buildStrokePath(points: readonly Point[], scale: number): string {
    'worklet';
    if (points.length === 0) {
        return '';
    }
    const { round } = Math;
    let pathData = `M${round(points[0].x * scale)} ${round(points[0].y * scale)}`;
    for (let index = 1; index < points.length - 1; index++) {
        const { x, y } = points[index];
        const next = points[index + 1];
        const middleX = round(((x + next.x) / 2) * scale);
        const middleY = round(((y + next.y) / 2) * scale);
        pathData += `Q${round(x * scale)} ${round(y * scale)} ${middleX} ${middleY}`;
    }
    const last = points[points.length - 1];
    return `${pathData}L${round(last.x * scale)} ${round(last.y * scale)}`;
}

/** A rounded rectangle in display units. */
export function buildHighlightPath(box: Box): string {
    const cornerRadius = Math.min(HIGHLIGHT_CORNER_RADIUS, box.width / 2, box.height / 2);
    const [x, y, width, height, radius] = [box.x, box.y, box.width, box.height, cornerRadius].map((length) =>
        Math.round(length * DISPLAY_UNITS_PER_SPACE),
    );
    const arc = `a${radius} ${radius} 0 0 1 `;
    return (
        `M${x + radius} ${y}H${x + width - radius}${arc}${radius} ${radius}V${y + height - radius}` +
        `${arc}${-radius} ${radius}H${x + radius}${arc}${-radius} ${-radius}V${y + radius}${arc}${radius} ${-radius}Z`
    );
}
