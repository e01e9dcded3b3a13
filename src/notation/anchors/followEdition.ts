import { mapMeasure, mapNoteIndex, mapPartId, type MeasureMapping } from '../editions/measureMappings';
import type { StaffReference } from '../engraving/engravedSystem';
import type { Annotation, AnnotationAnchor, AnnotationOfType } from './annotation';

interface EditionMapper {
    mapMeasure(measure: number): number | null;
    mapStaff<Staff extends StaffReference>(staff: Staff): Staff;
    /** Maps the part and the note. The caller sets the measure. */
    mapAnchor(anchor: AnnotationAnchor): AnnotationAnchor;
}

function followInk(ink: AnnotationOfType<'ink'>, mapper: EditionMapper): Annotation | null {
    const oldSegments = ink.payload.segments;
    const newMeasures = oldSegments.map((segment) => mapper.mapMeasure(segment.measure));
    const segments = oldSegments.flatMap((segment, index) => {
        const measure = newMeasures[index];
        const previousMeasure = newMeasures[index - 1] ?? null;
        if (measure === null) {
            return [];
        }
        // A stroke does not stretch across inserted measures or close up over removed ones.
        const isJoined = segment.isJoined && previousMeasure !== null && Math.abs(measure - previousMeasure) <= 1;
        return [{ ...mapper.mapStaff(segment), measure, isJoined }];
    });
    if (segments.length === 0) {
        return null;
    }
    const measures = segments.map((segment) => segment.measure);
    return {
        ...ink,
        anchor: { ...mapper.mapAnchor(ink.anchor), measure: Math.min(...measures) },
        payload: { ...ink.payload, segments, lastMeasure: Math.max(...measures) },
    };
}

function followRange(highlight: AnnotationOfType<'highlight'>, mapper: EditionMapper): Annotation | null {
    const { anchor, payload } = highlight;
    const measureCount = (payload.lastMeasure ?? anchor.measure) - anchor.measure + 1;
    const newMeasures = Array.from({ length: measureCount }, (_, index) => mapper.mapMeasure(anchor.measure + index));
    const keptMeasures = newMeasures.filter((measure) => measure !== null);
    if (keptMeasures.length === 0) {
        return null;
    }
    const range = payload.range && {
        startTime: newMeasures[0] === null ? 0 : payload.range.startTime,
        endTime: newMeasures[measureCount - 1] === null ? 1 : payload.range.endTime,
        staves: payload.range.staves?.map(mapper.mapStaff),
    };
    return {
        ...highlight,
        anchor: { ...mapper.mapAnchor(anchor), measure: keptMeasures[0] },
        payload: { ...payload, range, lastMeasure: keptMeasures[keptMeasures.length - 1] },
    };
}

/** Moves an annotation from the file that it was made on to the current one. Null when its measures are all gone. */
export function followEdition(annotation: Annotation, mappings: readonly MeasureMapping[]): Annotation | null {
    const { scoreVersion } = annotation.anchor;
    if (scoreVersion === undefined || mappings.every((mapping) => mapping.fromVersion < scoreVersion)) {
        return annotation;
    }
    const mapper: EditionMapper = {
        mapMeasure: (measure) => mapMeasure(mappings, scoreVersion, measure),
        mapStaff: (staff) => ({ ...staff, part: mapPartId(mappings, scoreVersion, staff.part) }),
        mapAnchor: (anchor) => ({
            ...mapper.mapStaff(anchor),
            noteIndex: mapNoteIndex(mappings, scoreVersion, anchor),
        }),
    };
    if (annotation.type === 'ink') {
        return followInk(annotation, mapper);
    }
    if (annotation.type === 'highlight') {
        return followRange(annotation, mapper);
    }
    const measure = mapper.mapMeasure(annotation.anchor.measure);
    return measure === null ? null : { ...annotation, anchor: { ...mapper.mapAnchor(annotation.anchor), measure } };
}
