openapi: 3.0.3
info:
  title: Rastrum API
  version: 1.0.0
  description: >-
    Accounts, record replication and file storage for the Rastrum app. Errors are RFC 9457 problem documents with a
    stable `errorCode`. Status 401 means only that the session is invalid or that a login failed.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports readiness. Redis is not required for it.
      security: []
      responses:
        '200':
          description: PostgreSQL answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and mails a verification code.
      description: Fails with 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: logIn
      summary: Starts a session and activates the invites of a verified address.
      description: Fails with 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogInRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the token.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify-email:
    post:
      operationId: verifyEmail
      summary: Verifies the address and activates its invites.
      description: Fails with 400 `invalid_code` for a wrong, expired or exhausted code.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerifyEmailRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/resend-verification:
    post:
      operationId: resendVerification
      summary: Mails a new verification code, unless the address is verified.
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. The response does not reveal whether the account exists.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetCodeRequest' } } }
      responses:
        '204': { description: The mail is queued if the account exists. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Sets the password, verifies the address, revokes all sessions and starts a new one.
      description: Fails with 400 `invalid_code`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResetPasswordRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/change-password:
    post:
      operationId: changePassword
      summary: Sets the password and revokes the user's other sessions.
      description: Fails with 403 `invalid_credentials`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getCurrentUser
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      summary: Changes the display name, on the user's memberships too.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateUserRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the account with every record, workspace and blob that it owns.
      description: Fails with 403 `invalid_credentials`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteUserRequest' } } }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /me/storage:
    get:
      operationId: getStorageUsage
      responses:
        '200':
          description: The size of the user's blobs, less those that only await the purge, and the quota.
          content: { application/json: { schema: { $ref: '#/components/schemas/StorageUsage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /memberships/{id}/resend-invite:
    post:
      operationId: resendInvite
      summary: Mails an invite again.
      description: Fails with 404 `not_found` unless the user owns the workspace, and 409 `invite_not_pending`.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Problem' }
  /sync/push:
    post:
      operationId: pushOps
      summary: Applies up to 500 ops (4 MiB) in order. Each op has its own result.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRequest' } } }
      responses:
        '200':
          description: One result per op, in request order.
          content: { application/json: { schema: { $ref: '#/components/schemas/PushResponse' } } }
        default: { $ref: '#/components/responses/Problem' }
  /sync/pull:
    get:
      operationId: pullChanges
      summary: Returns the records that changed after the cursor. A child may precede its parent.
      parameters:
        - name: since
          in: query
          description: The `nextCursor` of the previous page. Omitted or empty for the first sync.
          allowEmptyValue: true
          schema: { type: string }
        - name: limit
          in: query
          description: Page size. A value over 1,000 is treated as 1,000.
          schema: { type: integer, minimum: 1, default: 500 }
      responses:
        '200':
          description: One page of changes. It may be shorter than `limit` although `hasMore` is true.
          content: { application/json: { schema: { $ref: '#/components/schemas/PullResponse' } } }
        default: { $ref: '#/components/responses/Problem' }
  /blobs/{key}:
    parameters:
      - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: uploadBlob
      summary: Stores a score (20 MiB) or a recording (200 MiB) under a write-once key.
      description: >-
        Fails with 409 `blob_conflict`, 413 `payload_too_large`, 413 `quota_exceeded` or 415
        `unsupported_media_type`.
      requestBody:
        required: true
        content:
          application/vnd.recordare.musicxml+xml: { schema: { $ref: '#/components/schemas/BlobContent' } }
          application/vnd.recordare.musicxml: { schema: { $ref: '#/components/schemas/BlobContent' } }
          application/xml: { schema: { $ref: '#/components/schemas/BlobContent' } }
          text/xml: { schema: { $ref: '#/components/schemas/BlobContent' } }
          audio/mpeg: { schema: { $ref: '#/components/schemas/BlobContent' } }
          audio/mp4: { schema: { $ref: '#/components/schemas/BlobContent' } }
          audio/x-m4a: { schema: { $ref: '#/components/schemas/BlobContent' } }
      responses:
        '200': { description: The user already stored the same bytes under this key. }
        '201': { description: The blob is stored. }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: downloadBlob
      summary: Returns a blob or a pitched copy of a recording. Supports `Range`.
      description: >-
        Fails with 404 `not_found` when the blob is absent or not readable by the user, and with 422
        `render_failed` when the pitched copy could not be rendered. A request made a minute after the failure
        renders again.
      parameters:
        - $ref: '#/components/parameters/Semitones'
      responses:
        '200': { $ref: '#/components/responses/Blob' }
        '202': { $ref: '#/components/responses/RenderPending' }
        '206': { $ref: '#/components/responses/Blob' }
        '304': { description: The `If-None-Match` header matches. }
        '416': { description: The range is not satisfiable. }
        default: { $ref: '#/components/responses/Problem' }
    head:
      operationId: inspectBlob
      summary: Behaves as GET without a body, and starts a render too.
      parameters:
        - $ref: '#/components/parameters/Semitones'
      responses:
        '200': { description: The blob or pitched copy is ready. }
        '202': { $ref: '#/components/responses/RenderPending' }
        '404': { description: The blob is absent or not readable by the user. }
        '422': { description: The pitched copy could not be rendered. }
        default: { description: Any other error. }
  /ws:
    get:
      operationId: openSocket
      summary: Upgrades to a WebSocket that carries `ClientMessage` and `ServerMessage` as JSON text frames.
      description: >-
        The first message must be `auth`, within 10 s. The server answers `ready`, joins the socket to
        `user:<id>` and sends a `heartbeat` every 15 s. Close code 4401 means that the session is invalid.
      security: []
      responses:
        '101': { description: The connection is upgraded. }
        default: { description: The request is not a WebSocket handshake. }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Semitones:
      name: semitones
      in: query
      description: Pitch shift of a recording. The copy is `audio/mp4`; 0 returns the original.
      schema: { type: integer, minimum: -12, maximum: 12 }
  responses:
    Problem:
      description: An error. Status 429 `rate_limited` carries `Retry-After`.
      x-go-name: ProblemResponse
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
    Session:
      description: A new session.
      x-go-name: SessionResponse
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    User:
      description: The current user.
      x-go-name: UserResponse
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    Blob:
      description: The bytes, or the requested range of them.
      content: { '*/*': { schema: { $ref: '#/components/schemas/BlobContent' } } }
    RenderPending:
      description: The pitched copy is being rendered.
      headers:
        Retry-After: { required: true, description: Seconds., schema: { type: integer } }
  schemas:
    Timestamp:
      type: string
      format: date-time
      description: RFC 3339. The server keeps milliseconds and answers in UTC, as `Date.toISOString` does.
      x-go-type: timestamp.Time
      x-go-type-import: { path: rastrum/server/internal/timestamp }
    BlobContent: { type: string, format: binary }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - invalid_credentials
        - invalid_code
        - email_taken
        - not_found
        - invite_not_pending
        - blob_conflict
        - payload_too_large
        - quota_exceeded
        - unsupported_media_type
        - render_failed
        - rate_limited
        - unavailable
        - internal_error
    Problem:
      type: object
      required: [title, status, errorCode, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: 'For developers, not for display.' }
        requestId: { type: string }

    Email: { type: string, minLength: 3, maxLength: 254, description: Trimmed and case-insensitive. }
    NewPassword: { type: string, maxLength: 72, description: 8 to 72 bytes of UTF-8. }
    DisplayName: { type: string, minLength: 1, maxLength: 80 }
    User:
      type: object
      required: [id, email, displayName, emailVerified, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        emailVerified: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    StorageUsage:
      type: object
      required: [usedBytes, quotaBytes]
      properties:
        usedBytes: { type: integer, format: int64 }
        quotaBytes: { type: integer, format: int64 }
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }
    VerifyEmailRequest:
      type: object
      required: [verificationCode]
      properties:
        verificationCode: { type: string, description: Six digits. }
    PasswordResetCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ResetPasswordRequest:
      type: object
      required: [email, resetCode, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        resetCode: { type: string, description: Six digits. }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    UpdateUserRequest:
      type: object
      required: [displayName]
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
    DeleteUserRequest:
      type: object
      required: [password]
      properties:
        password: { type: string }

    MeasurePosition: { type: integer, minimum: 1, maximum: 100000, description: 1-based. }
    Version: { type: integer, minimum: 1, maximum: 1000000, description: "An edition of a score's file." }
    Folder:
      type: object
      required: [id, ownerId, parentId, name, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        parentId: { type: string, format: uuid, nullable: true }
        name: { type: string, minLength: 1, maxLength: 80 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    MeasureMapping:
      type: object
      required: [fromVersion, measures]
      properties:
        fromVersion: { $ref: '#/components/schemas/Version' }
        measures:
          type: array
          description: The position in `fromVersion + 1` of each old measure, or null if it was removed.
          items: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        parts:
          type: object
          description: New part id by old part id.
          additionalProperties: { type: string }
        notes:
          type: array
          description: The measures in which a note's index changed.
          items: { $ref: '#/components/schemas/NoteMapping' }
    NoteMapping:
      type: object
      required: [part, measure, noteIndices]
      properties:
        part: { type: string, description: The old part id. }
        measure: { type: integer, minimum: 1, maximum: 100000, description: The old position. }
        noteIndices:
          type: array
          description: The new `noteIndex` of each old note, or null if it was removed.
          items: { type: integer, minimum: 0, maximum: 100000, nullable: true }
    Score:
      type: object
      description: >-
        The file fields (`xmlBlobKey`, `xmlHash`, `xmlFileName`, `parts`, `measureCount`, `writtenTempoBpm`,
        `lyricsText`, `durationMs`, `measureMappings`) change only with a higher `version`. The recording fields
        (`audioBlobKey`, `audioFileName`, `audioOffsetMs`, `measureTimesMs`, `recordingMeasureOrder`) follow the
        higher `audioVersion`, or `updatedAt` when it is equal or omitted.
      required:
        - id
        - ownerId
        - folderId
        - title
        - composer
        - tags
        - xmlBlobKey
        - xmlHash
        - parts
        - measureCount
        - writtenTempoBpm
        - lyricsText
        - audioBlobKey
        - audioOffsetMs
        - measureTimesMs
        - version
        - updatedAt
        - deleted
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        folderId: { type: string, format: uuid, nullable: true, description: Null for every reader but the owner. }
        title: { type: string, minLength: 1, maxLength: 500 }
        composer: { type: string, maxLength: 500 }
        tags: { type: array, maxItems: 100, items: { type: string, maxLength: 100 } }
        xmlBlobKey: { type: string, format: uuid }
        xmlHash: { type: string, pattern: '^[0-9a-f]{64}$', description: SHA-256 of the blob. }
        xmlFileName: { type: string, maxLength: 500 }
        parts: { type: array, maxItems: 500, items: { type: string, maxLength: 500 } }
        measureCount: { $ref: '#/components/schemas/MeasurePosition' }
        writtenTempoBpm: { type: integer, minimum: 1, maximum: 10000 }
        lyricsText: { type: string, maxLength: 200000 }
        durationMs: { type: integer, format: int32, minimum: 0, x-go-type: int }
        measureMappings: { type: array, items: { $ref: '#/components/schemas/MeasureMapping' } }
        version: { $ref: '#/components/schemas/Version' }
        audioBlobKey: { type: string, format: uuid, nullable: true }
        audioFileName: { type: string, maxLength: 500, nullable: true }
        audioOffsetMs: { type: integer, format: int32, x-go-type: int }
        measureTimesMs: { type: array, nullable: true, items: { type: integer, format: int32, x-go-type: int } }
        recordingMeasureOrder: { type: array, nullable: true, items: { $ref: '#/components/schemas/MeasurePosition' } }
        audioVersion:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: Incremented by the client with each change of a recording field. Absent counts as 0.
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    AnnotationVisibility: { type: string, enum: [private, shared] }
    AnnotationType: { type: string, enum: [text, symbol, fingering, highlight, ink] }
    AnnotationAnchor:
      type: object
      required: [part, measure, noteIndex, staffOffsetY]
      properties:
        part: { type: string, maxLength: 500 }
        measure: { $ref: '#/components/schemas/MeasurePosition' }
        noteIndex: { type: integer, minimum: 0, maximum: 100000, nullable: true }
        staffOffsetY: { type: number, format: double }
        staffIndex: { type: integer, minimum: 0, maximum: 100 }
        scoreVersion: { $ref: '#/components/schemas/Version' }
    AnnotationPayload:
      type: object
      additionalProperties: true
      x-go-type: json.RawMessage
      description: >-
        At most 256 KiB, 500 characters of `text`, and 2,000 entries in `points` and `segments[].points` together.
    Annotation:
      type: object
      required: [id, scoreId, authorId, visibility, workspaceId, type, anchor, payload, color, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        scoreId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        visibility: { $ref: '#/components/schemas/AnnotationVisibility' }
        workspaceId: { type: string, format: uuid, nullable: true, description: Null exactly when private. }
        type: { $ref: '#/components/schemas/AnnotationType' }
        anchor: { $ref: '#/components/schemas/AnnotationAnchor' }
        payload: { $ref: '#/components/schemas/AnnotationPayload' }
        color: { type: string, maxLength: 40 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    Workspace:
      type: object
      required: [id, name, ownerId, createdAt, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        ownerId: { type: string, format: uuid }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    MembershipRole: { type: string, enum: [owner, editor, viewer] }
    MembershipState: { type: string, enum: [invited, active, left] }
    Membership:
      type: object
      description: >-
        The server sets `userId`, `displayName` and the state `active`, and creates the owner's membership with
        the id of the workspace. A delete is stored as the state `left`.
      required: [id, workspaceId, userId, inviteEmail, role, state, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        userId: { type: string, format: uuid, nullable: true }
        inviteEmail:
          type: string
          maxLength: 254
          description: Empty for every reader but the workspace owner and the member concerned.
        role: { $ref: '#/components/schemas/MembershipRole' }
        state: { $ref: '#/components/schemas/MembershipState' }
        displayName: { type: string, description: Empty until the invite activates. }
        invitedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    ShareLink:
      type: object
      required: [id, workspaceId, scoreId, sharedBy, sharedAt, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        scoreId: { type: string, format: uuid }
        sharedBy: { type: string, format: uuid }
        sharedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    SetlistItem:
      type: object
      required: [scoreId, order, startMeasure, note]
      properties:
        id: { type: string, maxLength: 64 }
        scoreId: { type: string, format: uuid }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        startMeasure: { $ref: '#/components/schemas/MeasurePosition' }
        note: { type: string, maxLength: 2000 }
        transposeSemitones: { type: integer, minimum: -12, maximum: 12, nullable: true }
        scoreVersion: { $ref: '#/components/schemas/Version' }
    Setlist:
      type: object
      required: [id, ownerId, workspaceId, name, items, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid, nullable: true }
        name: { type: string, minLength: 1, maxLength: 200 }
        items: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/SetlistItem' } }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    RehearsalItem:
      type: object
      required: [id, scoreId, startMeasure, endMeasure, note]
      properties:
        id: { type: string, maxLength: 64 }
        scoreId: { type: string, format: uuid }
        startMeasure: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        endMeasure: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        note: { type: string, maxLength: 2000 }
        scoreVersion: { $ref: '#/components/schemas/Version' }
    Rehearsal:
      type: object
      required: [id, workspaceId, ownerId, startsAt, durationMin, location, setlistId, notes, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid, nullable: true }
        ownerId: { type: string, format: uuid }
        startsAt: { $ref: '#/components/schemas/Timestamp' }
        durationMin: { type: integer, minimum: 1, maximum: 10080 }
        location: { type: string, maxLength: 500 }
        setlistId: { type: string, format: uuid, nullable: true }
        notes: { type: string, maxLength: 10000 }
        seriesId: { type: string, format: uuid, nullable: true }
        items: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/RehearsalItem' } }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    PracticeState:
      type: object
      required:
        - id
        - scoreId
        - userId
        - tempoPct
        - transposeSemitones
        - transposeAudio
        - loopStart
        - loopEnd
        - learnedSecPerMeasure
        - updatedAt
        - deleted
      properties:
        id: { type: string, format: uuid, description: UUIDv5 with `userId` as namespace and `scoreId` as name. }
        scoreId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        tempoPct: { type: integer, minimum: 40, maximum: 200 }
        transposeSemitones: { type: integer, minimum: -12, maximum: 12 }
        transposeAudio: { type: boolean }
        loopStart: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        loopEnd: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        learnedSecPerMeasure: { type: array, maxItems: 100000, items: { type: number, format: double, minimum: 0 } }
        scoreVersion: { $ref: '#/components/schemas/Version' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }

    Entity:
      type: string
      enum: [folder, score, annotation, workspace, membership, shareLink, setlist, rehearsal, practiceState]
    SyncRecord:
      description: A record of the schema that the accompanying `entity` names.
      x-go-type: json.RawMessage
      anyOf: &recordSchemas
        - $ref: '#/components/schemas/Folder'
        - $ref: '#/components/schemas/Score'
        - $ref: '#/components/schemas/Annotation'
        - $ref: '#/components/schemas/Workspace'
        - $ref: '#/components/schemas/Membership'
        - $ref: '#/components/schemas/ShareLink'
        - $ref: '#/components/schemas/Setlist'
        - $ref: '#/components/schemas/Rehearsal'
        - $ref: '#/components/schemas/PracticeState'
    NullableSyncRecord:
      description: Null when the user can no longer read the record; the device removes its copy.
      nullable: true
      x-go-type: json.RawMessage
      anyOf: *recordSchemas
    OpKind: { type: string, enum: [upsert, delete] }
    Op:
      type: object
      required: [id, entity, entityId, op, body]
      properties:
        id: { type: string, minLength: 1, maxLength: 64, description: 'Unique per edit, such as a UUID.' }
        entity: { $ref: '#/components/schemas/Entity' }
        entityId: { type: string, format: uuid }
        op: { $ref: '#/components/schemas/OpKind' }
        body: { $ref: '#/components/schemas/SyncRecord' }
    PushRequest:
      type: object
      required: [ops]
      properties:
        ops: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Op' } }
    OpStatus: { type: string, enum: [applied, superseded, rejected] }
    OpErrorCode:
      type: string
      description: '`missing_dependency`, `blob_missing` and `rate_limited` can succeed on a retry.'
      enum:
        - invalid_record
        - forbidden
        - missing_dependency
        - dependency_purged
        - blob_missing
        - folder_cycle
        - member_limit
        - owner_cannot_leave
        - record_quota_exceeded
        - rate_limited
    OpResult:
      type: object
      description: >-
        `record` is the stored record after the whole batch. It is omitted when it equals the body or when
        nothing is stored. Its id differs from `entityId` when a membership or share link was folded.
      required: [id, status]
      properties:
        id: { type: string }
        status: { $ref: '#/components/schemas/OpStatus' }
        errorCode: { $ref: '#/components/schemas/OpErrorCode' }
        detail: { type: string, description: 'The reason for a rejection, for developers.' }
        record: { $ref: '#/components/schemas/NullableSyncRecord' }
    PushResponse:
      type: object
      required: [results, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/OpResult' } }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    Change:
      type: object
      required: [entity, entityId, record]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        entityId: { type: string, format: uuid }
        record: { $ref: '#/components/schemas/NullableSyncRecord' }
    Cursor:
      type: string
      description: A position in the user's change log. Fixed width, so cursors compare as strings.
    PullResponse:
      type: object
      required: [changes, nextCursor, hasMore, dataGeneration, serverTime]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        nextCursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }
        dataGeneration:
          type: string
          format: uuid
          description: >-
            Changes when the database is restored from a backup. A cursor from another generation is invalid: the
            client pulls from the start, and pushes the records that the server lacks.
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    AuthMessage:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [auth] }
        token: { type: string }
    RoomRequestMessage:
      type: object
      required: [type, room]
      properties:
        type: { type: string, enum: [join, leave] }
        room: { type: string, description: '`workspace:<id>`' }
    ClientMessage:
      oneOf:
        - $ref: '#/components/schemas/AuthMessage'
        - $ref: '#/components/schemas/RoomRequestMessage'
    CursorMessage:
      type: object
      description: The client pulls when `lastChangedAt` is greater than its cursor.
      required: [type, lastChangedAt]
      properties:
        type: { type: string, enum: [ready, heartbeat] }
        lastChangedAt: { $ref: '#/components/schemas/Cursor' }
    RoomStatusMessage:
      type: object
      description: '`left` answers `leave`, and is also sent when the user loses the membership.'
      required: [type, room]
      properties:
        type: { type: string, enum: [joined, left, 'join:denied'] }
        room: { type: string }
    RecordChangedMessage:
      type: object
      description: A prompt to pull. A large transaction announces only some of its records.
      required: [type, room, entity, id]
      properties:
        type: { type: string, enum: ['record:changed'] }
        room: { type: string }
        entity: { $ref: '#/components/schemas/Entity' }
        id: { type: string, format: uuid }
    ServerMessage:
      oneOf:
        - $ref: '#/components/schemas/CursorMessage'
        - $ref: '#/components/schemas/RoomStatusMessage'
        - $ref: '#/components/schemas/RecordChangedMessage'
