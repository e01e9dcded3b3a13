import { sql, type SQL } from 'drizzle-orm';
import type { MeasureRange } from '../../notation/engraving/engravedSystem';
import type { Database } from '../database';
import type { AnnotationRecord } from '../entities';
import { annotations } from '../schema';

// These expressions match the table's index, so a range query reads no other row.
const FIRST_MEASURE = sql`json_extract(anchor, '$.measure')`;
const LAST_MEASURE = sql`coalesce(json_extract(payload, '$.lastMeasure'), ${FIRST_MEASURE})`;
const SCORE_VERSION = sql`json_extract(anchor, '$.scoreVersion')`;

const RECORD_JSON = sql`json_object(
    'id', id, 'scoreId', score_id, 'authorId', author_id, 'visibility', visibility, 'workspaceId', workspace_id,
    'type', type, 'color', color, 'anchor', json(anchor), 'payload', json(payload), 'updatedAt', updated_at
)`;

export type LiveAnnotationRecord = Omit<AnnotationRecord, 'deleted'>;

export interface EditionFilter {
    readonly scoreId: string;
    /** The first score version that has the current file's measures. */
    readonly editionVersion: number;
}

/** SQLite returns all rows as one JSON value, which is several times quicker to read than column by column. */
function selectAsJson<Row>(db: Database, scoreId: string, rowJson: SQL, condition: SQL): Row[] {
    const { json } = db.get<{ json: string }>(
        sql`select json_group_array(${rowJson}) as json from ${annotations} where score_id = ${scoreId} and deleted = 0 and ${condition}`,
    );
    return JSON.parse(json) as Row[];
}

function isOnCurrentEdition({ editionVersion }: EditionFilter): SQL {
    return sql`coalesce(${SCORE_VERSION} >= ${editionVersion}, true)`;
}

export function listAnnotationRecords(db: Database, scoreId: string): LiveAnnotationRecord[] {
    return selectAsJson(db, scoreId, RECORD_JSON, sql`true`);
}

/** The annotations made on a file that has since been replaced, whose stored measures may have moved. */
export function listOutdatedAnnotationRecords(db: Database, filter: EditionFilter): LiveAnnotationRecord[] {
    return selectAsJson(db, filter.scoreId, RECORD_JSON, sql`not ${isOnCurrentEdition(filter)}`);
}

export function listAnnotationRecordsInRange(
    db: Database,
    filter: EditionFilter,
    range: MeasureRange,
): LiveAnnotationRecord[] {
    const isInRange = sql`${FIRST_MEASURE} <= ${range.lastMeasure} and ${LAST_MEASURE} >= ${range.firstMeasure}`;
    return selectAsJson(db, filter.scoreId, RECORD_JSON, sql`${isInRange} and ${isOnCurrentEdition(filter)}`);
}

export function listAnnotationRanges(db: Database, filter: EditionFilter): MeasureRange[] {
    const rangeJson = sql`distinct json_object('firstMeasure', ${FIRST_MEASURE}, 'lastMeasure', ${LAST_MEASURE})`;
    return selectAsJson(db, filter.scoreId, rangeJson, isOnCurrentEdition(filter));
}
