import { LYRIC_FONT_SIZE, TEXT_ASCENT } from '../fonts/textMetrics';
import { NOTEHEAD_WIDTH } from '../layout/passes/chords';
import type { BoundsIndex, ElementBox, LyricBounds, MeasureBounds, NoteBounds } from './engravedSystem';
import type { DrawnElement, StaffCanvas } from './staffCanvas';
import type { PlacedMeasure } from './systemContext';

/** What a finished system keeps of a staff. */
export type StaffRecord = Pick<StaffCanvas, 'partId' | 'staffIndex' | 'geometry' | 'elements' | 'y'>;

export function createMeasureBounds(measure: PlacedMeasure, opensSystem: boolean): MeasureBounds {
    const { firstMeasure, lastMeasure, summary, spacing, columnXs } = measure;
    return {
        firstMeasure,
        lastMeasure,
        left: opensSystem ? measure.signsRight : measure.left,
        right: measure.right,
        columns: spacing.springs.map((_, column) => ({
            timeFraction: spacing.onsets[column] / summary.duration,
            x: columnXs[column] + NOTEHEAD_WIDTH / 2,
        })),
    };
}

function createElementBox(element: DrawnElement, staff: StaffRecord): ElementBox {
    const { kind, measure, noteIndex, verse, annotationId, x, y, width, height } = element;
    const { partId: part, staffIndex } = staff;
    return { kind, part, staffIndex, measure, noteIndex, verse, annotationId, x, y: staff.y + y, width, height };
}

export function listElementBoxes(staves: readonly StaffRecord[]): ElementBox[] {
    return staves.flatMap((staff) => staff.elements.map((element) => createElementBox(element, staff)));
}

export function createBoundsIndex(
    staves: readonly StaffRecord[],
    measures: readonly MeasureBounds[],
    getDuration: (measure: number) => number,
): BoundsIndex {
    const notes: NoteBounds[] = [];
    const lyrics: LyricBounds[] = [];
    for (const staff of staves) {
        const { partId: part, staffIndex } = staff;
        for (const element of staff.elements) {
            const { kind, measure, noteIndex, onset, verse, text, x, y, width, height } = element;
            if (noteIndex === undefined || onset === undefined) {
                continue;
            }
            const timeFraction = onset / getDuration(measure);
            const box = { kind, part, staffIndex, measure, noteIndex, timeFraction, x, y: staff.y + y, width, height };
            if (verse === undefined || text === undefined) {
                notes.push(box);
            } else {
                lyrics.push({ ...box, verse, text, baseline: box.y + LYRIC_FONT_SIZE * TEXT_ASCENT });
            }
        }
    }
    return {
        staves: staves.map(({ partId, staffIndex, y, geometry }) => ({
            part: partId,
            staffIndex,
            top: y,
            height: geometry.height,
        })),
        measures,
        notes,
        lyrics,
    };
}
