import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MeasureRange } from '../../notation/engraving/engravedSystem';
import type { Database } from '../database';
import type { AnnotationRecord } from '../entities';
import { annotations } from '../schema';

// These expressions match the table's index, so a range query reads no other row.
const firstMeasure = sql`json_extract(${annotations.anchor}, '$.measure')`;
const lastMeasure = sql`coalesce(json_extract(${annotations.payload}, '$.lastMeasure'), ${firstMeasure})`;
const scoreVersion = sql`json_extract(${annotations.anchor}, '$.scoreVersion')`;

export interface EditionFilter {
    readonly scoreId: string;
    /** The first score version that has the current file's measures. */
    readonly editionVersion: number;
}

function isLiveOnScore(scoreId: string): SQL | undefined {
    return and(eq(annotations.scoreId, scoreId), eq(annotations.deleted, false));
}

function isOnCurrentEdition({ scoreId, editionVersion }: EditionFilter): SQL | undefined {
    return and(isLiveOnScore(scoreId), sql`coalesce(${scoreVersion} >= ${editionVersion}, true)`);
}

export function listAnnotationRecords(db: Database, scoreId: string): AnnotationRecord[] {
    return db.select().from(annotations).where(isLiveOnScore(scoreId)).all();
}

/** The annotations made on a file that has since been replaced, whose stored measures may have moved. */
export function listOutdatedAnnotationRecords(db: Database, filter: EditionFilter): AnnotationRecord[] {
    const isOutdated = sql`${scoreVersion} < ${filter.editionVersion}`;
    return db
        .select()
        .from(annotations)
        .where(and(isLiveOnScore(filter.scoreId), isOutdated))
        .all();
}

export function listAnnotationRecordsInRange(
    db: Database,
    filter: EditionFilter,
    range: MeasureRange,
): AnnotationRecord[] {
    const isInRange = sql`${firstMeasure} <= ${range.lastMeasure} and ${lastMeasure} >= ${range.firstMeasure}`;
    return db
        .select()
        .from(annotations)
        .where(and(isOnCurrentEdition(filter), isInRange))
        .all();
}

/** SQLite returns the ranges as one JSON value, which is far quicker to read than a row for each. */
export function listAnnotationRanges(db: Database, filter: EditionFilter): MeasureRange[] {
    const range = sql`json_object('firstMeasure', ${firstMeasure}, 'lastMeasure', ${lastMeasure})`;
    const [{ json }] = db
        .select({ json: sql<string>`json_group_array(distinct ${range})` })
        .from(annotations)
        .where(isOnCurrentEdition(filter))
        .all();
    return JSON.parse(json) as MeasureRange[];
}
