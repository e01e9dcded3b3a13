package integration

import (
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

type socket struct {
	client     *client
	connection *websocket.Conn
}

type socketMessage struct {
	Type, Room, Entity, ID, LastChangedAt string
}

// dialSocket sends the token but does not wait for the answer.
func (c *client) dialSocket() *socket {
	c.t.Helper()
	connection, handshake, err := websocket.DefaultDialer.Dial("ws://"+c.server.address+"/ws", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, handshake.Body.Close())
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.WriteJSON(object{"type": "auth", "token": c.token}))
	return &socket{client: c, connection: connection}
}

func (c *client) openSocket() *socket {
	c.t.Helper()
	s := c.dialSocket()
	s.waitForType("ready")
	return s
}

// join returns "joined" or "join:denied".
func (s *socket) join(room string) string {
	s.client.t.Helper()
	require.NoError(s.client.t, s.connection.WriteJSON(object{"type": "join", "room": room}))
	return s.waitFor(func(message socketMessage) bool { return message.Type == "joined" || message.Type == "join:denied" }).Type
}

func formatRoom(workspace record) string {
	return "workspace:" + workspace.getID()
}

// readUntil does not fail the test, so it suits other goroutines.
func (s *socket) readUntil(matches func(socketMessage) bool) (socketMessage, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return socketMessage{}, err
	}
	for {
		var message socketMessage
		if err := s.connection.ReadJSON(&message); err != nil || matches(message) {
			return message, err
		}
	}
}

func (s *socket) waitFor(matches func(socketMessage) bool) socketMessage {
	s.client.t.Helper()
	message, err := s.readUntil(matches)
	require.NoError(s.client.t, err)
	return message
}

func (s *socket) waitForType(messageType string) socketMessage {
	s.client.t.Helper()
	return s.waitFor(func(message socketMessage) bool { return message.Type == messageType })
}

func (s *socket) waitForRecord(r record) socketMessage {
	s.client.t.Helper()
	return s.waitFor(func(message socketMessage) bool { return message.ID == r.getID() })
}

func (s *socket) waitForCloseCode() int {
	s.client.t.Helper()
	_, err := s.readUntil(func(socketMessage) bool { return false })
	var closeError *websocket.CloseError
	require.ErrorAs(s.client.t, err, &closeError)
	return closeError.Code
}
