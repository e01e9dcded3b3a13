import { ABOVE, BELOW, getOutermost } from '../../layout/staffGeometry';
import { createMeasureBounds } from '../boundsIndex';
import type { Attachment } from '../engravedSystem';
import type { DrawnElement, StaffCanvas } from '../staffCanvas';
import { clampLeft, containsMeasure, type PlacedPart, type SystemContext } from '../systemContext';
import { findTimeX } from '../timeColumns';

const PADDING = 0.25;

function findNote(
    part: PlacedPart,
    { measure, noteIndex }: Attachment,
): { staff: StaffCanvas; box: DrawnElement } | undefined {
    for (const staff of noteIndex === null ? [] : part.staves) {
        const box = staff.elements.find(
            (element) =>
                element.noteIndex === noteIndex &&
                element.measure === measure &&
                (element.kind === 'notehead' || element.kind === 'rest'),
        );
        if (box) {
            return { staff, box };
        }
    }
    return undefined;
}

function placeAttachment(context: SystemContext, part: PlacedPart, attachment: Attachment): void {
    const { id, measure, width, height, preferredY } = attachment;
    const measureIndex = context.measures.findIndex((candidate) => containsMeasure(candidate, measure));
    const note = findNote(part, attachment);
    const staff = note?.staff ?? part.staves[attachment.staffIndex] ?? part.staves[0];
    const anchorX = note
        ? note.box.x + note.box.width / 2
        : findTimeX(createMeasureBounds(context.measures[measureIndex], measureIndex === 0), attachment.timeFraction);
    const x = clampLeft(context, attachment.align === 'center' ? anchorX - width / 2 : anchorX, width);
    const side = preferredY <= staff.geometry.middle ? ABOVE : BELOW;
    const extent = { left: x, right: x + width, ascent: height / 2, descent: height / 2 };
    const y = getOutermost(side, preferredY, staff.findFreeBaseline(side, extent, PADDING)) - height / 2;
    staff.skyline.add(x, x + width, y, y + height);
    staff.elements.push({ kind: 'annotation', annotationId: id, measure, x, y, width, height });
}

/** Makes room for the caller's boxes, in order. Those on another system or on a part that is not shown are skipped. */
export function placeAttachments(context: SystemContext, attachments: readonly Attachment[]): void {
    for (const attachment of attachments) {
        const part = context.parts.find(({ selected }) => selected.part.id === attachment.part);
        if (part && containsMeasure(context, attachment.measure)) {
            placeAttachment(context, part, attachment);
        }
    }
}
