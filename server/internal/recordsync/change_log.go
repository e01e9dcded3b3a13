package recordsync

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"rastrum/server/internal/database/query"
	"rastrum/server/internal/realtime"
)

// One event makes a client pull everything, so a large transaction announces only its first few records.
const maxEventsPerRoom = 10

// appendToChangeLog must be a transaction's last step. It holds each recipient's cursor until the commit, so entries
// become visible in the order of changed_at and a reader that has passed a position can miss nothing before it.
func appendToChangeLog(ctx context.Context, queries *query.Queries, deliveries []delivery) error {
	keysByUser := keysByID{}
	for _, delivery := range deliveries {
		for _, userID := range delivery.userIDs {
			if keysByUser[userID] == nil {
				keysByUser[userID] = make(set[recordKey], len(delivery.keys))
			}
			maps.Copy(keysByUser[userID], delivery.keys)
		}
	}
	if len(keysByUser) == 0 {
		return nil
	}
	cursors, err := queries.LockSyncCursors(ctx, slices.Collect(maps.Keys(keysByUser)))
	if err != nil {
		return fmt.Errorf("lock sync cursors: %w", err)
	}
	now := time.Now().Truncate(time.Microsecond)
	var entries query.UpsertUserChangesParams
	var advanced query.UpdateSyncCursorsParams
	for _, cursor := range cursors {
		changedAt := getLaterTime(cursor.LastChangedAt, now)
		for _, key := range slices.SortedFunc(maps.Keys(keysByUser[cursor.UserID]), compareKeys) {
			changedAt = changedAt.Add(time.Microsecond)
			entries.UserIDs = append(entries.UserIDs, cursor.UserID)
			entries.EntityIDs = append(entries.EntityIDs, key.id)
			entries.Entities = append(entries.Entities, string(key.entity))
			entries.ChangedAts = append(entries.ChangedAts, changedAt)
		}
		advanced.UserIDs = append(advanced.UserIDs, cursor.UserID)
		advanced.LastChangedAts = append(advanced.LastChangedAts, changedAt)
	}
	if err := queries.UpsertUserChanges(ctx, entries); err != nil {
		return fmt.Errorf("append %d change log entries: %w", len(entries.UserIDs), err)
	}
	if err := queries.UpdateSyncCursors(ctx, advanced); err != nil {
		return fmt.Errorf("advance sync cursors: %w", err)
	}
	return nil
}

func buildNotification(deliveries []delivery) realtime.Notification {
	userIDsByRoom, keysByRoom := map[string]set[uuid.UUID]{}, map[string]set[recordKey]{}
	revalidatedUserIDs := set[uuid.UUID]{}
	for _, delivery := range deliveries {
		if userIDsByRoom[delivery.room] == nil {
			userIDsByRoom[delivery.room], keysByRoom[delivery.room] = set[uuid.UUID]{}, set[recordKey]{}
		}
		userIDsByRoom[delivery.room].add(delivery.userIDs...)
		maps.Copy(keysByRoom[delivery.room], delivery.keys)
		if delivery.changesAccess {
			revalidatedUserIDs.add(delivery.userIDs...)
		}
	}
	notification := realtime.Notification{RevalidatedUserIDs: revalidatedUserIDs.toSlice()}
	for room, userIDs := range userIDsByRoom {
		event := realtime.RoomEvent{Room: room, UserIDs: userIDs.toSlice()}
		keys := slices.SortedFunc(maps.Keys(keysByRoom[room]), compareKeys)
		for _, key := range keys[:min(len(keys), maxEventsPerRoom)] {
			event.Records = append(event.Records, realtime.RecordReference{Entity: key.entity, ID: key.id})
		}
		notification.Events = append(notification.Events, event)
	}
	return notification
}
