// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables_and_indexes.sql';
import m0001 from './0001_create_search_index.sql';
import m0002 from './0002_create_annotation_index.sql';
import m0003 from './0003_add_outbox_score_id.sql';
import m0004 from './0004_add_replaced_op_ids.sql';
import m0005 from './0005_track_seen_revision.sql';
import m0006 from './0006_add_restore_snapshot.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006
    }
  }
  