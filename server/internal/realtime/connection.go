package realtime

import (
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"rastrum/server/api"
	"rastrum/server/internal/timestamp"
)

const (
	sendQueueLength = 256
	writeTimeout    = 5 * time.Second
	pingInterval    = 30 * time.Second
	pongTimeout     = 75 * time.Second
)

// connection is one socket. Only writeUntilClosed writes to it, since a socket allows one writer at a time.
type connection struct {
	socket     *websocket.Conn
	session    Session
	sendQueue  chan any
	closeCodes chan int
	writerDone chan struct{}

	mutex          sync.Mutex
	workspaceRooms map[string]struct{}
}

func newConnection(socket *websocket.Conn) *connection {
	return &connection{
		socket:         socket,
		sendQueue:      make(chan any, sendQueueLength),
		closeCodes:     make(chan int, 1),
		writerDone:     make(chan struct{}),
		workspaceRooms: map[string]struct{}{},
	}
}

// read decodes the next message. Once the socket is authenticated, each pong extends the timeout.
func (c *connection) read(message any, timeout time.Duration) error {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(timeout)) }
	if c.session != (Session{}) {
		c.socket.SetPongHandler(extendDeadline)
	}
	if err := extendDeadline(""); err != nil {
		return err
	}
	return c.socket.ReadJSON(message)
}

// send never blocks. A client that has fallen this far behind is disconnected, and pulls when it reconnects.
func (c *connection) send(message any) {
	select {
	case c.sendQueue <- message:
	default:
		c.close(websocket.CloseTryAgainLater)
	}
}

func (c *connection) sendCursor(messageType api.CursorMessageType, lastChangedAt time.Time) {
	c.send(api.CursorMessage{Type: messageType, LastChangedAt: timestamp.FormatCursor(lastChangedAt)})
}

func (c *connection) sendEvent(event RoomEvent) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if _, isJoined := c.workspaceRooms[event.Room]; isWorkspaceRoom(event.Room) && !isJoined {
		return
	}
	for _, record := range event.Records {
		c.send(api.RecordChangedMessage{
			Type: api.RecordChangedMessageTypeRecordChanged, Room: event.Room, Entity: record.Entity, ID: record.ID,
		})
	}
}

func (c *connection) join(room string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if isWorkspaceRoom(room) {
		c.workspaceRooms[room] = struct{}{}
	}
	c.send(api.RoomStatusMessage{Type: api.RoomStatusMessageTypeJoined, Room: room})
}

func (c *connection) leave(room string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.workspaceRooms, room)
	c.send(api.RoomStatusMessage{Type: api.RoomStatusMessageTypeLeft, Room: room})
}

func (c *connection) listWorkspaceRooms() []string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Collect(maps.Keys(c.workspaceRooms))
}

// close asks the writer to end the socket. The first code wins.
func (c *connection) close(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}

func (c *connection) writeUntilClosed() {
	defer close(c.writerDone)
	defer c.socket.Close()
	ping := time.NewTicker(pingInterval)
	defer ping.Stop()
	for err := error(nil); err == nil; {
		select {
		case message := <-c.sendQueue:
			if err = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err == nil {
				err = c.socket.WriteJSON(message)
			}
		case <-ping.C:
			err = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case code := <-c.closeCodes:
			// The peer may be gone already, and the socket closes either way.
			_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
			return
		}
	}
}
