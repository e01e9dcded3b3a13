import { sql, type SQL } from 'drizzle-orm';
import type { MeasureRange } from '../../notation/engraving/engravedSystem';
import type { Database } from '../database';
import type { AnnotationRecord } from '../entities';
import { annotations } from '../schema';

// These expressions match the table's index, so a range query reads no other row.
const FIRST_MEASURE = sql`json_extract(anchor, '$.measure')`;
const LAST_MEASURE = sql`coalesce(json_extract(payload, '$.lastMeasure'), ${FIRST_MEASURE})`;
const SCORE_VERSION = sql`json_extract(anchor, '$.scoreVersion')`;

// `anchor` and `payload` hold JSON already. They are concatenated, because SQLite's JSON functions would parse them.
const RECORD_JSON = sql`concat(
    '[', json_array(id, author_id, visibility, workspace_id, type, color, updated_at), ',', anchor, ',', payload, ']'
)`;

export type LiveAnnotationRecord = Omit<AnnotationRecord, 'deleted'>;

/** A row of `RECORD_JSON`. Field names would make it half as long again. */
type RecordRow = readonly [
    columns: readonly [
        id: string,
        authorId: string,
        visibility: AnnotationRecord['visibility'],
        workspaceId: string | null,
        type: AnnotationRecord['type'],
        color: string,
        updatedAt: string,
    ],
    anchor: AnnotationRecord['anchor'],
    payload: AnnotationRecord['payload'],
];

export interface EditionFilter {
    readonly scoreId: string;
    /** The first score version that has the current file's measures. */
    readonly editionVersion: number;
}

function selectLiveRows(columns: SQL, scoreId: string, condition: SQL): SQL {
    return sql`select ${columns} from ${annotations} where score_id = ${scoreId} and deleted = 0 and ${condition}`;
}

/** SQLite returns all rows as one JSON value, which is several times quicker to read than column by column. */
function readAsJson<Row>(db: Database, rowJson: SQL, query: SQL): Row[] {
    const { items } = db.get<{ items: string | null }>(sql`select group_concat(${rowJson}) as items from (${query})`);
    return JSON.parse(`[${items ?? ''}]`) as Row[];
}

function readRecords(db: Database, scoreId: string, condition: SQL): LiveAnnotationRecord[] {
    const rows = readAsJson<RecordRow>(db, RECORD_JSON, selectLiveRows(sql`*`, scoreId, condition));
    // Destructured by index, since an array pattern would create an iterator for each row.
    return rows.map(({ 0: columns, 1: anchor, 2: payload }) => {
        const { 0: id, 1: authorId, 2: visibility, 3: workspaceId, 4: type, 5: color, 6: updatedAt } = columns;
        return { id, scoreId, authorId, visibility, workspaceId, type, color, updatedAt, anchor, payload };
    });
}

function isOnCurrentEdition({ editionVersion }: EditionFilter): SQL {
    return sql`coalesce(${SCORE_VERSION} >= ${editionVersion}, true)`;
}

export function listAnnotationRecords(db: Database, scoreId: string): LiveAnnotationRecord[] {
    return readRecords(db, scoreId, sql`true`);
}

/** The annotations made on a file that has since been replaced, whose stored measures may have moved. */
export function listOutdatedAnnotationRecords(db: Database, filter: EditionFilter): LiveAnnotationRecord[] {
    return readRecords(db, filter.scoreId, sql`not ${isOnCurrentEdition(filter)}`);
}

export function listAnnotationRecordsInRange(
    db: Database,
    filter: EditionFilter,
    range: MeasureRange,
): LiveAnnotationRecord[] {
    const isInRange = sql`${FIRST_MEASURE} <= ${range.lastMeasure} and ${LAST_MEASURE} >= ${range.firstMeasure}`;
    return readRecords(db, filter.scoreId, sql`${isInRange} and ${isOnCurrentEdition(filter)}`);
}

export function listAnnotationRanges(db: Database, filter: EditionFilter): MeasureRange[] {
    const columns = sql`distinct ${FIRST_MEASURE} as first_measure, ${LAST_MEASURE} as last_measure`;
    const rangeJson = sql`json_object('firstMeasure', first_measure, 'lastMeasure', last_measure)`;
    return readAsJson(db, rangeJson, selectLiveRows(columns, filter.scoreId, isOnCurrentEdition(filter)));
}
