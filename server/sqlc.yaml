version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: queries
    gen:
      go:
        package: query
        out: internal/database/query
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        omit_sqlc_version: true
        initialisms: [id, xml, sha256]
        rename:
          {
            entity_ids: EntityIDs,
            score_ids: ScoreIDs,
            workspace_ids: WorkspaceIDs,
            user_ids: UserIDs,
            op_ids: OpIDs,
            movable_ids: MovableIDs,
          }
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.interval, go_type: time.Duration }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { column: scores.measure_times_ms, go_type: { type: int, slice: true } }
          - { column: scores.recording_measure_order, go_type: { type: int, slice: true } }
          - {
              column: scores.measure_mappings,
              go_type: { import: rastrum/server/api, type: MeasureMapping, slice: true },
            }
          - { column: annotations.type, go_type: rastrum/server/api.AnnotationType }
          - { column: annotations.anchor, go_type: rastrum/server/api.AnnotationAnchor }
          - { column: annotations.payload, go_type: encoding/json.RawMessage }
          - { column: memberships.role, go_type: rastrum/server/api.MembershipRole }
          - { column: memberships.state, go_type: rastrum/server/api.MembershipState }
          - { column: setlists.items, go_type: { import: rastrum/server/api, type: SetlistItem, slice: true } }
          - { column: rehearsals.items, go_type: { import: rastrum/server/api, type: RehearsalItem, slice: true } }
          - { column: '*.entity', go_type: rastrum/server/api.Entity }
          - { column: all_records.score_id, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { column: all_records.workspace_id, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
