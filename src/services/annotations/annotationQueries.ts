import { parseAnnotation, type Annotation } from '../../notation/anchors/annotation';
import { indexAnnotations, type AnnotationIndex } from '../../notation/anchors/annotationIndex';
import { followEdition } from '../../notation/anchors/followEdition';
import {
    listAnnotationRanges,
    listAnnotationRecords,
    listAnnotationRecordsInRange,
    listOutdatedAnnotationRecords,
    type LiveAnnotationRecord,
} from '../../storage/annotations/annotationRepository';
import type { Database } from '../../storage/database';
import type { AnnotationRecord, ScoreRecord } from '../../storage/entities';
import { findRecord } from '../../storage/records';

export const PRIVATE_LAYER_ID = 'private';

/** An annotation whose measures and parts are those of the score's current file. */
export type ScoreAnnotation = Annotation &
    Pick<AnnotationRecord, 'scoreId' | 'authorId' | 'visibility' | 'workspaceId' | 'updatedAt'>;

export type ScoreAnnotationIndex = AnnotationIndex<ScoreAnnotation>;

export type ScoreEdition = Pick<ScoreRecord, 'id' | 'version' | 'measureMappings'>;

export interface AnnotationListing {
    /** By measure. */
    readonly placed: readonly ScoreAnnotation[];
    /** Those whose measures a replaced file no longer has. Their anchors still name the old measures. */
    readonly orphaned: readonly ScoreAnnotation[];
}

/** A layer holds the user's private annotations or one workspace's shared ones. */
export function getLayerId({ visibility, workspaceId }: Pick<AnnotationRecord, 'visibility' | 'workspaceId'>): string {
    return visibility === 'shared' && workspaceId !== null ? workspaceId : PRIVATE_LAYER_ID;
}

/** Completes the records in place, because copying each annotation would cost more than parsing it. */
function placeRecords(records: readonly LiveAnnotationRecord[], score: ScoreEdition): AnnotationListing {
    const placed: ScoreAnnotation[] = [];
    const orphaned: ScoreAnnotation[] = [];
    for (const record of records) {
        const stored = parseAnnotation(record);
        const followed = stored && followEdition(stored, score.measureMappings ?? []);
        if (followed) {
            followed.anchor.scoreVersion = score.version;
            placed.push(Object.assign(record, followed));
        } else if (stored) {
            orphaned.push(Object.assign(record, stored));
        }
    }
    return { placed, orphaned };
}

export function findScoreAnnotation(db: Database, score: ScoreEdition, id: string): ScoreAnnotation | null {
    const record = findRecord(db, 'annotation', id);
    if (!record) {
        return null;
    }
    const { deleted: isDeleted, ...liveRecord } = record;
    return isDeleted ? null : (placeRecords([liveRecord], score).placed[0] ?? null);
}

export function listScoreAnnotations(db: Database, score: ScoreEdition): AnnotationListing {
    const { placed, orphaned } = placeRecords(listAnnotationRecords(db, score.id), score);
    return { placed: [...placed].sort((first, second) => first.anchor.measure - second.anchor.measure), orphaned };
}

/** Reads annotations only as their measures are asked for, so that opening a score does not wait for all of them. */
export function createAnnotationIndex(
    db: Database,
    score: ScoreEdition,
    hiddenLayerIds: readonly string[],
): ScoreAnnotationIndex {
    const mappings = score.measureMappings ?? [];
    const editionVersion = Math.max(0, ...mappings.map((mapping) => mapping.fromVersion + 1));
    const filter = { scoreId: score.id, editionVersion };
    const outdatedRecords = mappings.length > 0 ? listOutdatedAnnotationRecords(db, filter) : [];
    // Filtered first, so that hidden layers are not validated.
    const placeShownRecords = (records: readonly LiveAnnotationRecord[]): readonly ScoreAnnotation[] =>
        placeRecords(
            hiddenLayerIds.length > 0
                ? records.filter((record) => !hiddenLayerIds.includes(getLayerId(record)))
                : records,
            score,
        ).placed;
    const outdated = indexAnnotations(placeShownRecords(outdatedRecords));
    return {
        listInRange: (range) =>
            outdated.listInRange(range).concat(placeShownRecords(listAnnotationRecordsInRange(db, filter, range))),
        listRanges: () => [...outdated.listRanges(), ...listAnnotationRanges(db, filter)],
    };
}
