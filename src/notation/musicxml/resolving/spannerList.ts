import type { PartMeasure, Placement, SpannerPoint, SpannerShape } from '../../model';
import type { Draft } from '../../model/draft';

// A spanner is stored in every measure that it touches. One that is longer than this has lost its real end.
const MAX_SPANNER_MEASURE_COUNT = 256;

/** The measures of one part while spanners are added to them. */
export interface SpannerList {
    readonly measures: Draft<PartMeasure>[];
    nextId: number;
}

export function addSpanner(
    list: SpannerList,
    shape: SpannerShape,
    start: SpannerPoint,
    end: SpannerPoint,
    placement?: Placement,
): void {
    if (end.position - start.position >= MAX_SPANNER_MEASURE_COUNT) {
        return;
    }
    const spanner = { ...shape, id: list.nextId++, start, end, placement };
    for (let position = start.position; position <= end.position; position++) {
        (list.measures[position - 1].spanners ??= []).push(spanner);
    }
}
