// Package realtime prompts connected devices to pull. Events are best effort: the heartbeat carries each user's change
// log position, so a device that missed one still catches up.
package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"rastrum/server/api"
	"rastrum/server/internal/database"
	"rastrum/server/internal/database/query"
)

const (
	queryTimeout          = 10 * time.Second
	maxConnectionsPerUser = 50
)

// Hub holds the sockets of one instance.
type Hub struct {
	database          *database.Database
	relay             *Relay
	heartbeatInterval time.Duration
	revalidationWake  chan struct{}

	mutex             sync.Mutex
	connectionsByUser map[uuid.UUID]map[*connection]struct{}
	staleUserIDs      map[uuid.UUID]struct{}
	isClosed          bool
}

// NewHub returns a hub that exchanges notifications with other instances through relay.
func NewHub(database *database.Database, relay *Relay, heartbeatInterval time.Duration) *Hub {
	return &Hub{
		database:          database,
		relay:             relay,
		heartbeatInterval: heartbeatInterval,
		revalidationWake:  make(chan struct{}, 1),
		connectionsByUser: map[uuid.UUID]map[*connection]struct{}{},
		staleUserIDs:      map[uuid.UUID]struct{}{},
	}
}

// Publish delivers a notification to this instance's sockets, which needs no Redis, and to the other instances.
// It does not block.
func (h *Hub) Publish(notification Notification) {
	h.deliver(notification)
	h.relay.send(notification)
}

// Run sends heartbeats and relays notifications until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var relayGroup sync.WaitGroup
	relayGroup.Go(func() { h.relay.publishUntilDone(ctx) })
	relayGroup.Go(func() { h.relay.receiveUntilDone(ctx, h.deliver) })
	defer relayGroup.Wait()

	heartbeat := time.NewTicker(h.heartbeatInterval)
	defer heartbeat.Stop()
	for {
		select {
		case <-heartbeat.C:
			h.revalidate(ctx, h.listConnections())
		case <-h.revalidationWake:
			h.revalidate(ctx, h.takeStaleConnections())
		case <-ctx.Done():
			h.closeConnections()
			return
		}
	}
}

func (h *Hub) deliver(notification Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, event := range notification.Events {
		for _, userID := range event.UserIDs {
			for connection := range h.connectionsByUser[userID] {
				connection.sendEvent(event)
			}
		}
	}
	for _, userID := range notification.RevalidatedUserIDs {
		h.staleUserIDs[userID] = struct{}{}
		select {
		case h.revalidationWake <- struct{}{}:
		default:
		}
	}
}

// revalidate closes the connections whose session is gone, evicts the others from rooms that they lost, and sends them
// a heartbeat.
func (h *Hub) revalidate(ctx context.Context, connections []*connection) {
	if len(connections) == 0 {
		return
	}
	// The rooms are read before the query, so a room that is joined meanwhile is not judged by older data.
	joinedRooms, sessionIDs := make([][]string, len(connections)), make([]uuid.UUID, len(connections))
	for index, connection := range connections {
		joinedRooms[index], sessionIDs[index] = connection.listWorkspaceRooms(), connection.session.SessionID
	}
	states, err := h.loadSessionStates(ctx, sessionIDs...)
	if err != nil {
		slog.WarnContext(ctx, "revalidate sockets", "error", err)
		return
	}
	for index, connection := range connections {
		state, isValid := states[connection.session.SessionID]
		if !isValid {
			connection.close(closeCodeUnauthorized)
			continue
		}
		for _, room := range joinedRooms[index] {
			if !isMemberOfRoom(state, room) {
				connection.leave(room)
			}
		}
		connection.sendCursor(api.CursorMessageTypeHeartbeat, state.LastChangedAt)
	}
}

// loadSessionStates omits the sessions that are revoked or expired.
func (h *Hub) loadSessionStates(ctx context.Context, sessionIDs ...uuid.UUID) (map[uuid.UUID]query.ListSessionStatesRow, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	rows, err := h.database.ListSessionStates(ctx, sessionIDs)
	if err != nil {
		return nil, fmt.Errorf("load %d session states: %w", len(sessionIDs), err)
	}
	states := make(map[uuid.UUID]query.ListSessionStatesRow, len(rows))
	for _, row := range rows {
		states[row.ID] = row
	}
	return states, nil
}

func isMemberOfRoom(state query.ListSessionStatesRow, room string) bool {
	return slices.ContainsFunc(state.WorkspaceIDs, func(id uuid.UUID) bool { return FormatWorkspaceRoom(id) == room })
}

// register returns false if the hub is closed or the user has too many sockets.
func (h *Hub) register(added *connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := added.session.UserID
	if h.isClosed || len(h.connectionsByUser[userID]) >= maxConnectionsPerUser {
		return false
	}
	if h.connectionsByUser[userID] == nil {
		h.connectionsByUser[userID] = map[*connection]struct{}{}
	}
	h.connectionsByUser[userID][added] = struct{}{}
	return true
}

func (h *Hub) unregister(removed *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.session.UserID
	delete(h.connectionsByUser[userID], removed)
	if len(h.connectionsByUser[userID]) == 0 {
		delete(h.connectionsByUser, userID)
	}
}

func (h *Hub) listConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var connections []*connection
	for _, userConnections := range h.connectionsByUser {
		connections = slices.AppendSeq(connections, maps.Keys(userConnections))
	}
	return connections
}

func (h *Hub) takeStaleConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var connections []*connection
	for userID := range h.staleUserIDs {
		connections = slices.AppendSeq(connections, maps.Keys(h.connectionsByUser[userID]))
	}
	clear(h.staleUserIDs)
	return connections
}

// closeConnections is needed because http.Server.Shutdown ignores upgraded connections.
func (h *Hub) closeConnections() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	connections := h.listConnections()
	for _, connection := range connections {
		connection.close(websocket.CloseGoingAway)
	}
	for _, connection := range connections {
		<-connection.writerDone
	}
}
