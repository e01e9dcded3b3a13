import type { Clef, PartMeasure } from '../../model';
import { type Columns, findColumn } from '../columns';
import { type Lane, occupyLane } from '../lanes';
import type { InnerBarlineLayout, InnerSignLayout } from '../measureLayout';
import { getStaffGeometry } from '../staffGeometry';
import { getInnerBarline, measureBarline } from '../symbols/barlines';
import { CLEF_CHANGE_SCALE, layOutClef } from '../symbols/clefs';
import type { GlyphGroup } from '../symbols/glyphGroup';
import { layOutKeySignature } from '../symbols/keySignatures';
import { layOutTimeSignature } from '../symbols/timeSignatures';

const SIGN_GAP = 0.5;
const BARLINE_GAP = 0.9;

/** Puts the clefs and signatures that change inside a measure before the notes of their column. */
export function layOutInnerSigns(
    measure: PartMeasure,
    columns: Columns,
    staffLanes: readonly Lane[],
): InnerSignLayout[] {
    const signs: InnerSignLayout[] = [];
    if (!measure.changes) {
        return signs;
    }
    const clefs: Clef[] = measure.staves.map((staff) => staff.clef);
    for (const { onset, staffIndex, clef, key, previousKey, time } of measure.changes) {
        if (onset === 0) {
            continue;
        }
        const column = findColumn(columns, onset);
        const lane = staffLanes[staffIndex];
        const geometry = getStaffGeometry(measure.staves[staffIndex]);
        const prependSign = (kind: InnerSignLayout['kind'], glyphs: GlyphGroup | undefined): void => {
            if (glyphs) {
                const left = (lane.left[column] ?? 0) + SIGN_GAP + glyphs.width;
                occupyLane(lane, column, left, 0);
                signs.push({ kind, staffIndex, column, offsetX: -left, glyphs });
            }
        };
        clefs[staffIndex] = clef ?? clefs[staffIndex];
        prependSign('timeSignature', time && layOutTimeSignature(time, geometry));
        prependSign('keySignature', key && layOutKeySignature(key, previousKey, clefs[staffIndex], geometry));
        prependSign('clef', clef && layOutClef(clef, geometry, CLEF_CHANGE_SCALE));
    }
    return signs;
}

export function layOutInnerBarlines(
    { innerBarlines = [] }: PartMeasure,
    columns: Columns,
    staffLanes: readonly Lane[],
): InnerBarlineLayout[] {
    return innerBarlines.map((barline) => {
        const column = findColumn(columns, barline.onset);
        const notesLeft = Math.max(...staffLanes.map((lane) => lane.left[column] ?? 0));
        const left = notesLeft + BARLINE_GAP + measureBarline(getInnerBarline(barline));
        staffLanes.forEach((lane) => occupyLane(lane, column, left + SIGN_GAP, 0));
        return { barline, column, offsetX: -left };
    });
}
