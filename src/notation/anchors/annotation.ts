import { z } from 'zod';
import { MAX_MEASURE_COUNT } from '../musicxml/limits';
import { ANNOTATION_SYMBOL_NAMES } from './symbols';

export const MAX_TEXT_LENGTH = 500;
export const MAX_STROKE_POINT_COUNT = 2000;
export const DEFAULT_STROKE_WIDTH = 0.28;
// Shared annotations come from other people's devices, so their numbers are bounded before anything is sized by them.
const MAX_STAFF_OFFSET = 400;
const MAX_STROKE_WIDTH = 4;
const DEFAULT_COLOR = '#1565C0';

const measureSchema = z.number().int().min(1).max(MAX_MEASURE_COUNT);
const timeSchema = z.number().min(0).max(1);
const staffSchema = z.object({ part: z.string(), staffIndex: z.number().int().min(0).default(0) });

const anchorSchema = staffSchema.extend({
    measure: measureSchema,
    noteIndex: z.number().int().min(0).nullable().default(null),
    staffOffsetY: z.number().min(-MAX_STAFF_OFFSET).max(MAX_STAFF_OFFSET).default(-2),
    scoreVersion: z.number().int().optional(),
});

/**
 * `[time, y]`, both 0 to 1 in the measure box, optionally followed by horizontal and vertical offsets in staff spaces.
 * The offsets do not stretch with the measure.
 */
export type InkPoint = readonly number[];

// One check for a whole segment, because a schema for each of its numbers costs more than drawing them.
const inkPointsSchema = z.custom<InkPoint[]>(
    (points) => Array.isArray(points) && points.length > 0 && points.every(isInkPoint),
    'Expected one or more points, each an array of two to four numbers',
);

function isInkPoint(point: unknown): boolean {
    return Array.isArray(point) && point.length >= 2 && point.length <= 4 && point.every(Number.isFinite);
}

const inkSegmentSchema = staffSchema.extend({
    measure: measureSchema,
    points: inkPointsSchema,
    /** The stroke continues from the previous segment. */
    isJoined: z.boolean().optional(),
});

const highlightRangeSchema = z.object({
    startTime: timeSchema,
    endTime: timeSchema,
    /** Every staff that the range covers. Absent means the anchor's staff. */
    staves: z.array(staffSchema).optional(),
});

/** `time` places an annotation that has no note, or whose note is not drawn. */
const positionFields = { time: timeSchema.optional() };
/** The last measure of an annotation that spans several; `anchor.measure` is the first. */
const spanFields = { lastMeasure: measureSchema.optional() };

const commonFields = {
    id: z.string(),
    anchor: anchorSchema,
    color: z
        .string()
        .regex(/^#[0-9a-f]{6}$/i)
        .catch(DEFAULT_COLOR),
};

const annotationSchema = z.discriminatedUnion('type', [
    z.object({
        ...commonFields,
        type: z.literal('text'),
        payload: z.object({ ...positionFields, text: z.string(), allParts: z.boolean().optional() }),
    }),
    z.object({
        ...commonFields,
        type: z.literal('fingering'),
        payload: z.object({ ...positionFields, text: z.string() }),
    }),
    z.object({
        ...commonFields,
        type: z.literal('symbol'),
        payload: z.object({ ...positionFields, symbol: z.enum(ANNOTATION_SYMBOL_NAMES) }),
    }),
    z.object({
        ...commonFields,
        type: z.literal('highlight'),
        payload: z.object({ ...positionFields, ...spanFields, range: highlightRangeSchema.optional() }),
    }),
    z.object({
        ...commonFields,
        type: z.literal('ink'),
        payload: z.object({
            ...spanFields,
            /** In staff spaces. */
            width: z.number().positive().max(MAX_STROKE_WIDTH).default(DEFAULT_STROKE_WIDTH),
            segments: z.array(inkSegmentSchema).min(1),
        }),
    }),
]);

// Every annotation on screen is parsed when a score opens.
const compiledAnnotationSchema = z.compile(annotationSchema);

export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationType = Annotation['type'];
export type AnnotationOfType<Type extends AnnotationType> = Extract<Annotation, { type: Type }>;
export type AnnotationAnchor = Annotation['anchor'];
export type InkSegment = z.infer<typeof inkSegmentSchema>;

/** The annotations that the engraver makes room for. */
export type LabelAnnotation = AnnotationOfType<'text' | 'fingering' | 'symbol'>;

/** What an annotation shows and where, without its identity and colour. */
export type AnnotationContent<Type extends AnnotationType = AnnotationType> = {
    [Key in Type]: Pick<AnnotationOfType<Key>, 'type' | 'anchor' | 'payload'>;
}[Type];

/** Returns null for a record that this version cannot draw, such as one with a symbol from a later version. */
export function parseAnnotation(record: unknown): Annotation | null {
    return compiledAnnotationSchema.safeParse(record).data ?? null;
}

/** Throws an error that names the index and field of the first invalid record. */
export function parseAnnotations(records: unknown): Annotation[] {
    const result = z.array(annotationSchema).safeParse(records);
    if (!result.success) {
        throw new Error(`Invalid annotation records: ${z.prettifyError(result.error)}`);
    }
    return result.data;
}

export function isLabelAnnotation(annotation: Annotation): annotation is LabelAnnotation {
    return annotation.type !== 'highlight' && annotation.type !== 'ink';
}
