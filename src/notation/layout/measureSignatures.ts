import type { PartMeasure, StaffChange, StaffState } from '../model';
import type { InnerSignLayout } from './measureLayout';
import { getStaffGeometry } from './staffGeometry';
import { CLEF_CHANGE_SCALE, layOutClef } from './symbols/clefs';
import type { GlyphGroup } from './symbols/glyphGroup';
import { layOutKeySignature } from './symbols/keySignatures';
import { layOutTimeSignature } from './symbols/timeSignatures';

const SIGN_GAP = 0.6;

/** One kind of sign, aligned through all staves. */
export interface SignColumn {
    readonly kind: InnerSignLayout['kind'];
    /** One entry for each selected staff. */
    readonly signs: readonly (GlyphGroup | undefined)[];
    /** Room before the signs. */
    readonly gap: number;
    /** The gap included; 0 when no staff has a sign. */
    readonly width: number;
}

/** The signs that belong to the start of a measure. */
export interface MeasureSignatures {
    /** Drawn when the measure opens a system. */
    readonly opening: readonly SignColumn[];
    /** Drawn before the preceding barline. */
    readonly clefChanges: readonly SignColumn[];
    /** Drawn after the preceding barline: within a system, or as a courtesy at the end of the previous one. */
    readonly signatureChanges: readonly SignColumn[];
}

function createColumn(
    kind: SignColumn['kind'],
    signs: readonly (GlyphGroup | undefined)[],
    gap = SIGN_GAP,
): SignColumn {
    const width = signs.reduce((widest, sign) => (sign ? Math.max(widest, sign.width + gap) : widest), 0);
    return { kind, signs, gap, width };
}

export function sumSignWidths(columns: readonly SignColumn[]): number {
    return columns.reduce((width, column) => width + column.width, 0);
}

function mergeOpeningChanges(measure: PartMeasure, staffIndex: number): Partial<StaffChange> | undefined {
    return measure.changes
        ?.filter((change) => change.onset === 0 && change.staffIndex === staffIndex)
        .reduce((merged, change) => ({ ...merged, ...change }), {});
}

function haveSameSigns(first: StaffState, second: StaffState): boolean {
    return (
        first.clef.sign === second.clef.sign &&
        first.clef.line === second.clef.line &&
        first.clef.octaveChange === second.clef.octaveChange &&
        first.clef.isHidden === second.clef.isHidden &&
        first.key.fifths === second.key.fifths &&
        first.key.alterations === second.key.alterations &&
        first.key.isHidden === second.key.isHidden &&
        first.lineCount === second.lineCount
    );
}

/** Whether two measures of the same parts, neither of them the score's first, have equal signatures. */
export function haveSameSignatures(first: readonly PartMeasure[], second: readonly PartMeasure[]): boolean {
    return first.every(
        ({ changes, staves }, partIndex) =>
            !changes &&
            !second[partIndex].changes &&
            staves.every((state, staffIndex) => haveSameSigns(state, second[partIndex].staves[staffIndex])),
    );
}

export function computeMeasureSignatures(measures: readonly PartMeasure[], isFirstMeasure: boolean): MeasureSignatures {
    const [clefs, keys, times, clefChanges, keyChanges]: (GlyphGroup | undefined)[][] = [[], [], [], [], []];
    for (const measure of measures) {
        measure.staves.forEach((state, staffIndex) => {
            const { clef, key } = state;
            const geometry = getStaffGeometry(state);
            const change = mergeOpeningChanges(measure, staffIndex);
            const time = isFirstMeasure ? state.time : change?.time;
            clefs.push(layOutClef(clef, geometry, 1));
            keys.push(layOutKeySignature(key, undefined, clef, geometry));
            times.push(time && layOutTimeSignature(time, geometry));
            clefChanges.push(change?.clef && layOutClef(clef, geometry, CLEF_CHANGE_SCALE));
            keyChanges.push(change?.key && layOutKeySignature(key, change.previousKey, clef, geometry));
        });
    }
    const timeColumn = createColumn('timeSignature', times);
    return {
        opening: [createColumn('clef', clefs), createColumn('keySignature', keys), timeColumn],
        clefChanges: [createColumn('clef', clefChanges, 0)],
        signatureChanges: [createColumn('keySignature', keyChanges), timeColumn],
    };
}
