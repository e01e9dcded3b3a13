import { engraveAnnotatedSystem, type AnnotatedSystem } from '../../notation/anchors/annotatedSystem';
import type { MeasureRange } from '../../notation/engraving/engravedSystem';
import type { ScoreLayout } from '../../notation/layout/scoreLayout';
import type { ScoreAnnotationIndex } from '../../services/annotations/annotationQueries';
import type { SystemMeasurer } from './SystemFrames';

interface CacheEntry {
    readonly annotatedSystem: AnnotatedSystem;
    /** Identifies the revisions of the annotations that were drawn. */
    readonly signature: string;
    /** The index that `signature` was last checked against. */
    readonly annotations: ScoreAnnotationIndex;
}

/** The engraved systems near the viewport. A change of annotations engraves only the systems that it touches. */
export class SystemCache implements SystemMeasurer {
    private readonly entries = new Map<number, CacheEntry>();

    constructor(
        readonly layout: ScoreLayout,
        private readonly partIds: readonly string[],
        readonly measureCount: number,
        public annotations: ScoreAnnotationIndex,
    ) {}

    findSystem(measure: number): MeasureRange {
        return this.layout.findSystem(measure);
    }

    /** Whole pixels, so that staff lines keep their sharpness from one system to the next. */
    getHeight(range: MeasureRange): number {
        return Math.ceil(this.getSystem(range).system.heightPx);
    }

    getSystem({ firstMeasure, lastMeasure }: MeasureRange): AnnotatedSystem {
        const entry = this.entries.get(firstMeasure);
        if (entry?.annotations === this.annotations) {
            return entry.annotatedSystem;
        }
        const range = { firstMeasure, lastMeasure };
        const annotationsInRange = this.annotations.listInRange(range);
        const signature = annotationsInRange.map(({ id, updatedAt }) => id + updatedAt).join();
        const annotatedSystem =
            entry?.signature === signature
                ? entry.annotatedSystem
                : engraveAnnotatedSystem(this.layout, range, annotationsInRange, this.partIds);
        this.entries.set(firstMeasure, { annotatedSystem, signature, annotations: this.annotations });
        return annotatedSystem;
    }

    evictOutside({ firstMeasure, lastMeasure }: MeasureRange): void {
        for (const measure of this.entries.keys()) {
            if (measure < firstMeasure || measure > lastMeasure) {
                this.entries.delete(measure);
            }
        }
    }
}
