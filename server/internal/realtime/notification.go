package realtime

import (
	"strings"

	"github.com/google/uuid"

	"rastrum/server/api"
)

const (
	userRoomPrefix      = "user:"
	workspaceRoomPrefix = "workspace:"
)

// Notification describes one committed transaction to the hubs of all instances.
type Notification struct {
	Events []RoomEvent `json:"events,omitempty"`
	// RevalidatedUserIDs may have lost a session or a membership.
	RevalidatedUserIDs []uuid.UUID `json:"revalidatedUserIds,omitempty"`
}

// RoomEvent announces records to the sockets in a room. It names its recipients too, so that a socket that has not
// been evicted yet learns nothing.
type RoomEvent struct {
	Room    string            `json:"room"`
	UserIDs []uuid.UUID       `json:"userIds"`
	Records []RecordReference `json:"records"`
}

// RecordReference names a changed record.
type RecordReference struct {
	Entity api.Entity `json:"entity"`
	ID     uuid.UUID  `json:"id"`
}

// FormatUserRoom returns the room of a user's own devices.
func FormatUserRoom(userID uuid.UUID) string {
	return userRoomPrefix + userID.String()
}

// FormatWorkspaceRoom returns the room of a workspace's active members.
func FormatWorkspaceRoom(workspaceID uuid.UUID) string {
	return workspaceRoomPrefix + workspaceID.String()
}

func isWorkspaceRoom(room string) bool {
	return strings.HasPrefix(room, workspaceRoomPrefix)
}
