import { sql } from 'drizzle-orm';
import { createNodeServices } from '../../dev/standIns/node/nodeServices';
import { openDatabase } from './database';
import migrations from './migrations/migrations';
import { localFiles, snapshotRecords } from './schema';

const { journal } = migrations;
const earlierMigrationCounts = journal.entries.slice(1).map((_entry, index) => index + 1);

test.each(earlierMigrationCounts)('upgrades a database that has %d migrations, and keeps its rows', async (count) => {
    const connection = await (await createNodeServices()).databases.open('account.db');
    const earlierJournal = { ...journal, entries: journal.entries.slice(0, count) };
    const replacement = jest.replaceProperty(migrations, 'journal', earlierJournal);
    (await openDatabase(connection)).run(sql`
        insert into local_files (blob_key, score_id, kind, state, file_name) values ('key', 'id', 'xml', 'ready', 'a.xml')
    `);
    replacement.restore();

    const db = await openDatabase(connection);

    expect(db.select().from(localFiles).all()).toMatchObject([{ blobKey: 'key', isResent: false }]);
    expect(db.select().from(snapshotRecords).all()).toEqual([]);
});
