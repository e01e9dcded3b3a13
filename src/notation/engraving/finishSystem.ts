import { toDisplayUnits } from '../fonts/glyphs';
import type { ScoreHeader } from '../model';
import { createBoundsIndex, createMeasureBounds, listElementBoxes, type StaffRecord } from './boundsIndex';
import type { Canvas } from './canvas';
import type { DisplayList, DisplayPath } from './displayList';
import type { BoundsIndex, Box, ElementBox, EngravedSystem, MeasureBounds } from './engravedSystem';
import type { SystemContext } from './systemContext';
import { createTextRuns } from './textRuns';

// Above and below the ink. Systems of several staves stand further apart than their own staves do.
const SINGLE_STAFF_MARGIN = 0.9;
const MULTI_STAFF_MARGIN = 1.3;
const MIN_ROOM_OUTSIDE_STAFF = 2;

/** The canvases that span all staves, with y measured from the first staff's top line. */
export interface SystemCanvases {
    readonly staffLines: Canvas;
    readonly notation: Canvas;
}

export interface Viewport {
    readonly widthPx: number;
    readonly staffSpacePx: number;
    /** `widthPx` in staff spaces. */
    readonly width: number;
}

function createPath(role: DisplayPath['role'], canvas: Canvas, offsetY: number): DisplayPath {
    return {
        role,
        data: canvas.buildPathData(),
        offsetY: toDisplayUnits(offsetY),
        top: toDisplayUnits(offsetY + canvas.skyline.top),
        bottom: toDisplayUnits(offsetY + canvas.skyline.bottom),
    };
}

function createDisplayList(
    context: SystemContext,
    canvases: SystemCanvases,
    originY: number,
    height: number,
): DisplayList {
    const paths = [
        createPath('staffLines', canvases.staffLines, originY),
        createPath('notation', canvases.notation, originY),
        ...context.staves.map((staff) => createPath('notation', staff, originY + staff.y)),
    ];
    return {
        width: toDisplayUnits(context.width),
        height: toDisplayUnits(height),
        paths: paths.filter((path) => path.data !== ''),
        texts: [
            ...createTextRuns(canvases.notation.spans, originY),
            ...context.staves.flatMap((staff) => createTextRuns(staff.spans, originY + staff.y)),
        ],
    };
}

function collectAttachmentBoxes(staves: readonly StaffRecord[]): Map<string, Box> {
    const boxes = new Map<string, Box>();
    for (const staff of staves) {
        for (const { annotationId, x, y, width, height } of staff.elements) {
            if (annotationId !== undefined) {
                boxes.set(annotationId, { x, y: staff.y + y, width, height });
            }
        }
    }
    return boxes;
}

/** A function of its own, so that the getters keep only these arguments alive and not the whole working state. */
function addLazyIndexes(
    system: Omit<EngravedSystem, 'attachmentBoxes' | 'bounds' | 'elements'>,
    staves: readonly StaffRecord[],
    measures: readonly MeasureBounds[],
    header: ScoreHeader,
): EngravedSystem {
    let attachmentBoxes: ReadonlyMap<string, Box> | undefined;
    let bounds: BoundsIndex | undefined;
    let elements: readonly ElementBox[] | undefined;
    return {
        ...system,
        get attachmentBoxes() {
            return (attachmentBoxes ??= collectAttachmentBoxes(staves));
        },
        get bounds() {
            return (bounds ??= createBoundsIndex(staves, measures, (measure) => header.measures[measure - 1].duration));
        },
        get elements() {
            return (elements ??= listElementBoxes(staves));
        },
    };
}

/** Adds the margins and turns the canvases into a display list. */
export function finishSystem(context: SystemContext, canvases: SystemCanvases, viewport: Viewport): EngravedSystem {
    const { staves, width, firstMeasure, lastMeasure } = context;
    const [firstStaff, lastStaff] = [staves[0], staves[staves.length - 1]];
    const margin = staves.length > 1 ? MULTI_STAFF_MARGIN : SINGLE_STAFF_MARGIN;
    const top = Math.min(-MIN_ROOM_OUTSIDE_STAFF, firstStaff.skyline.top, canvases.notation.skyline.top);
    const bottom = Math.max(
        lastStaff.y + Math.max(lastStaff.barlineBottom + MIN_ROOM_OUTSIDE_STAFF, lastStaff.skyline.bottom),
        canvases.notation.skyline.bottom,
    );
    const originY = margin - top;
    const height = originY + bottom + margin;
    const staffSpacePx = viewport.widthPx / width;
    const records = staves.map(({ partId, staffIndex, geometry, elements, y }) => {
        return { partId, staffIndex, geometry, elements, y: originY + y };
    });
    const system = {
        firstMeasure,
        lastMeasure,
        displayList: createDisplayList(context, canvases, originY, height),
        widthPx: viewport.widthPx,
        heightPx: height * staffSpacePx,
        scale: viewport.widthPx / viewport.staffSpacePx / width,
        staffSpacePx,
        width,
        height,
    };
    const measures = context.measures.map((measure, index) => createMeasureBounds(measure, index === 0));
    return addLazyIndexes(system, records, measures, context.selection.score.header);
}
