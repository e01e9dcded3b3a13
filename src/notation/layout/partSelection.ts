import type { PartMeasure, Score } from '../model';
import { LruCache } from './lruCache';
import type { MeasureSpacing, SelectedPart } from './measureLayout';
import {
    computeMeasureSignatures,
    haveSameSignatures,
    type MeasureSignatures,
    sumSignWidths,
} from './measureSignatures';
import { computeMeasureSpacing, type Density, NORMAL_DENSITY } from './measureSpacing';
import { sumSpringLengths } from './springs';

// Bounds the cached layout of notes, whatever the number of staves.
const CACHED_STAFF_MEASURES = 1024;
const MIN_CACHED_MEASURES = 48;
const CACHED_SELECTIONS_PER_SCORE = 2;

/** All that line breaking needs to know about a measure's notes. */
export interface ContentWidths {
    readonly minimum: number;
    readonly ideal: number;
    readonly noteLead: number;
    readonly lyricLead: number;
}

export interface SignatureWidths {
    readonly opening: number;
    readonly clefChanges: number;
    readonly signatureChanges: number;
}

/** Some parts of a score, with the layout work that no viewport affects. */
export class PartSelection {
    readonly parts: readonly SelectedPart[];
    readonly staffCount: number;
    private readonly spacings: LruCache<number, MeasureSpacing>;
    private readonly signatures: LruCache<number, MeasureSignatures>;
    // Most measures have the signatures of the one that was asked for before them.
    private latest: { measures: readonly PartMeasure[]; signatures: MeasureSignatures } | undefined;
    // A few numbers per measure, never evicted so that a reflow breaks lines without reading the score again.
    private readonly contentWidths = new Map<number, ContentWidths>();
    private readonly signatureWidths = new Map<number, SignatureWidths>();

    constructor(
        readonly score: Score,
        partIndices: readonly number[],
    ) {
        let staffCount = 0;
        this.parts = partIndices.map((partIndex) => {
            const part = score.header.parts[partIndex];
            staffCount += part.staffCount;
            return { partIndex, part, firstStaff: staffCount - part.staffCount };
        });
        this.staffCount = staffCount;
        const capacity = Math.max(MIN_CACHED_MEASURES, Math.floor(CACHED_STAFF_MEASURES / staffCount));
        this.spacings = new LruCache(capacity);
        this.signatures = new LruCache(capacity);
    }

    getSpacing(position: number): MeasureSpacing {
        return this.spacings.getOrCreate(position, () => this.computeSpacing(position, NORMAL_DENSITY));
    }

    /** Not cached. */
    computeSpacing(position: number, density: Density): MeasureSpacing {
        const { duration } = this.score.header.measures[position - 1];
        return computeMeasureSpacing(this.readMeasures(position), position, duration, density);
    }

    getSignatures(position: number): MeasureSignatures {
        return this.signatures.getOrCreate(position, () => {
            const measures = this.readMeasures(position);
            if (position === 1) {
                return computeMeasureSignatures(measures, true);
            }
            if (!this.latest || !haveSameSignatures(this.latest.measures, measures)) {
                this.latest = { measures, signatures: computeMeasureSignatures(measures, false) };
            }
            return this.latest.signatures;
        });
    }

    getContentWidths(position: number): ContentWidths {
        let widths = this.contentWidths.get(position);
        if (!widths) {
            const { springs, noteLead, lyricLead } = this.getSpacing(position);
            widths = {
                minimum: sumSpringLengths(springs, 0),
                ideal: sumSpringLengths(springs, 1),
                noteLead,
                lyricLead,
            };
            this.contentWidths.set(position, widths);
        }
        return widths;
    }

    getSignatureWidths(position: number): SignatureWidths {
        let widths = this.signatureWidths.get(position);
        if (!widths) {
            const { opening, clefChanges, signatureChanges } = this.getSignatures(position);
            widths = {
                opening: sumSignWidths(opening),
                clefChanges: sumSignWidths(clefChanges),
                signatureChanges: sumSignWidths(signatureChanges),
            };
            this.signatureWidths.set(position, widths);
        }
        return widths;
    }

    private readMeasures(position: number): PartMeasure[] {
        return this.parts.map(({ partIndex }) => this.score.getPartMeasure(partIndex, position));
    }
}

const selectionsByScore = new WeakMap<Score, LruCache<string, PartSelection>>();

/** Selects every part when `partIds` is absent or names none of the score's parts. */
export function selectParts(score: Score, partIds: readonly string[] | undefined): PartSelection {
    const { parts } = score.header;
    const allIndices = parts.map((_, index) => index);
    const namedIndices = allIndices.filter((index) => partIds?.includes(parts[index].id));
    const partIndices = namedIndices.length > 0 ? namedIndices : allIndices;
    const selections = selectionsByScore.get(score) ?? new LruCache(CACHED_SELECTIONS_PER_SCORE);
    selectionsByScore.set(score, selections);
    return selections.getOrCreate(partIndices.join(), () => new PartSelection(score, partIndices));
}
