import type { Attachment, Box, EngravedSystem } from '../engraving/engravedSystem';
import { findTimeX } from '../engraving/timeColumns';
import { getGlyph, getGlyphPath } from '../fonts/glyphs';
import { measureText, TEXT_ASCENT, TEXT_DESCENT, wrapText, type TextFont } from '../fonts/textMetrics';
import type { AnnotationContent, AnnotationOfType, LabelAnnotation } from './annotation';
import { getBoxCenter } from './geometry';
import { findAnchorNote, findMeasureBounds } from './measureBox';
import type { AnnotationShape } from './shapes';

interface TextStyle {
    readonly font: TextFont;
    readonly fontSize: number;
}

// Lengths are in staff spaces.
export const TEXT_STYLE: TextStyle = { font: 'sansMedium', fontSize: 1.85 };
const FINGERING_STYLE: TextStyle = { font: 'sansBold', fontSize: 1.7 };
const MAX_TEXT_WIDTH = 36;
// Text with less room than this before the system's edge shifts left; narrower lines would be hard to read.
const MIN_WRAP_WIDTH = 16;
const EDGE_MARGIN = 1.5;
// Keeps text off the screen's edge and apart from the next label.
const TEXT_END_PADDING = 0.5;
const STAFF_MIDDLE_OFFSET = 2;
// Digits have no descenders and are shorter than the font's ascent, so a chord's fingerings stack tightly.
const DIGIT_HEIGHT_RATIO = 0.74;

const FINGERING_HEIGHT = FINGERING_STYLE.fontSize * DIGIT_HEIGHT_RATIO;
const LINE_METRICS = {
    fingering: { ...FINGERING_STYLE, ascent: FINGERING_HEIGHT, lineHeight: FINGERING_HEIGHT },
    text: {
        ...TEXT_STYLE,
        ascent: TEXT_STYLE.fontSize * TEXT_ASCENT,
        lineHeight: TEXT_STYLE.fontSize * (TEXT_ASCENT + TEXT_DESCENT),
    },
};

// Lower ranks are placed first and so stay closest to the notes.
const PLACEMENT_RANKS = { fingering: 0, symbol: 1, text: 2 } as const;

/** An annotation with the box that it asks the engraver for. */
export interface Label {
    readonly annotation: LabelAnnotation;
    readonly attachment: Attachment;
    readonly lines: readonly string[];
}

/** The centre of a label's note, or else its beat. */
export function findAnchorX(system: EngravedSystem, { anchor, payload }: AnnotationContent<'text'>): number {
    const note = findAnchorNote(system, anchor);
    const measure = findMeasureBounds(system, anchor.measure);
    if (note) {
        return getBoxCenter(note).x;
    }
    return measure ? findTimeX(measure, payload.time ?? 0) : 0;
}

function wrapLabelText(annotation: AnnotationOfType<'text'>, getPlainSystem: () => EngravedSystem): string[] {
    const { font, fontSize } = TEXT_STYLE;
    const paragraphs = annotation.payload.text.split('\n');
    if (paragraphs.every((paragraph) => measureText(paragraph, font, fontSize) <= MIN_WRAP_WIDTH)) {
        return paragraphs;
    }
    const system = getPlainSystem();
    const remainingWidth = system.width - EDGE_MARGIN - findAnchorX(system, annotation);
    const maxWidth = Math.min(Math.max(remainingWidth, MIN_WRAP_WIDTH), MAX_TEXT_WIDTH, system.width - 2 * EDGE_MARGIN);
    return paragraphs.flatMap((paragraph) => wrapText(paragraph, font, fontSize, maxWidth));
}

function measureLabel(annotation: LabelAnnotation, lines: readonly string[]): Pick<Box, 'width' | 'height'> {
    if (annotation.type === 'symbol') {
        const glyph = getGlyph(annotation.payload.symbol);
        return { width: glyph.right - glyph.left, height: glyph.bottom - glyph.top };
    }
    const { font, fontSize, lineHeight } = LINE_METRICS[annotation.type];
    const textWidth = Math.max(0, ...lines.map((line) => measureText(line, font, fontSize)));
    return {
        width: annotation.type === 'text' ? textWidth + TEXT_END_PADDING : textWidth,
        height: lines.length * lineHeight,
    };
}

function listLines(annotation: LabelAnnotation, getPlainSystem: () => EngravedSystem): string[] {
    switch (annotation.type) {
        case 'text':
            return wrapLabelText(annotation, getPlainSystem);
        case 'fingering':
            return [annotation.payload.text];
        case 'symbol':
            return [];
    }
}

/** Text for all parts whose own part is hidden goes above the first part shown. */
function moveToShownPart(annotation: LabelAnnotation, partIds: readonly string[]): LabelAnnotation {
    if (partIds.includes(annotation.anchor.part)) {
        return annotation;
    }
    const staffOffsetY = -STAFF_MIDDLE_OFFSET;
    const anchor = { ...annotation.anchor, part: partIds[0], staffIndex: 0, noteIndex: null, staffOffsetY };
    return { ...annotation, anchor };
}

function getDistanceToStaffMiddle({ anchor }: LabelAnnotation): number {
    return Math.abs(anchor.staffOffsetY - STAFF_MIDDLE_OFFSET);
}

// The id breaks ties so that every device stacks labels in the same order.
function comparePlacementOrder(first: LabelAnnotation, second: LabelAnnotation): number {
    return (
        PLACEMENT_RANKS[first.type] - PLACEMENT_RANKS[second.type] ||
        getDistanceToStaffMiddle(first) - getDistanceToStaffMiddle(second) ||
        (first.id < second.id ? -1 : 1)
    );
}

/** `getPlainSystem` engraves the system without annotations, and is called only for text long enough to wrap. */
export function createLabels(
    annotations: readonly LabelAnnotation[],
    partIds: readonly string[],
    getPlainSystem: () => EngravedSystem,
): Label[] {
    return annotations
        .map((annotation) => moveToShownPart(annotation, partIds))
        .sort(comparePlacementOrder)
        .map((annotation) => {
            const { part, staffIndex, measure, noteIndex, staffOffsetY } = annotation.anchor;
            const lines = listLines(annotation, getPlainSystem);
            const { width, height } = measureLabel(annotation, lines);
            const attachment: Attachment = {
                id: annotation.id,
                part,
                staffIndex,
                measure,
                noteIndex,
                timeFraction: annotation.payload.time ?? 0,
                align: annotation.type === 'text' ? 'left' : 'center',
                preferredY: staffOffsetY,
                width,
                height,
            };
            return { annotation, attachment, lines };
        });
}

export function resolveLabel({ annotation, lines }: Label, system: EngravedSystem): AnnotationShape[] {
    const box = system.attachmentBoxes.get(annotation.id);
    if (!box) {
        return [];
    }
    const { part, staffIndex, measure } = annotation.anchor;
    const noteIndex = annotation.anchor.noteIndex ?? undefined;
    const { id: annotationId, color } = annotation;
    if (annotation.type === 'symbol') {
        const { symbol } = annotation.payload;
        const glyph = getGlyph(symbol);
        const pathData = getGlyphPath(symbol, box.x - glyph.left, box.y - glyph.top);
        return [{ kind: 'glyph', annotationId, color, part, staffIndex, measure, noteIndex, box, pathData }];
    }
    const { font, fontSize, ascent, lineHeight } = LINE_METRICS[annotation.type];
    const placedLines = lines.map((text, index) => ({ text, baseline: box.y + ascent + index * lineHeight }));
    return [
        {
            kind: 'text',
            annotationId,
            color,
            part,
            staffIndex,
            measure,
            noteIndex,
            box,
            font,
            fontSize,
            lines: placedLines,
        },
    ];
}
