package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"rastrum/server/api"
	"rastrum/server/internal/apierror"
)

const (
	closeCodeUnauthorized = 4401
	authTimeout           = 10 * time.Second
	maxMessageBytes       = 4096
)

// Session identifies the user of a socket.
type Session struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// AuthenticateFunc resolves a token. It returns an *apierror.Error for an invalid one.
type AuthenticateFunc func(ctx context.Context, token string) (Session, error)

// Any origin may connect: a socket is authenticated by a token in a message, never by a cookie.
var upgrader = websocket.Upgrader{HandshakeTimeout: authTimeout, CheckOrigin: func(*http.Request) bool { return true }}

// ServeSocket upgrades a request and serves the socket until it closes.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, authenticate AuthenticateFunc) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	socket.SetReadLimit(maxMessageBytes)
	connection := newConnection(socket)
	go connection.writeUntilClosed()

	// The socket outlives the timeout of its request.
	ctx := context.WithoutCancel(request.Context())
	connection.close(h.serveConnection(ctx, connection, authenticate))
	<-connection.writerDone
}

// serveConnection returns the close code.
func (h *Hub) serveConnection(ctx context.Context, connection *connection, authenticate AuthenticateFunc) int {
	var message api.AuthMessage
	if err := connection.read(&message, authTimeout); err != nil || message.Type != api.AuthMessageTypeAuth {
		return websocket.ClosePolicyViolation
	}
	authContext, cancel := context.WithTimeout(ctx, queryTimeout)
	session, err := authenticate(authContext, message.Token)
	cancel()
	if _, isRefused := errors.AsType[*apierror.Error](err); isRefused {
		return closeCodeUnauthorized
	}
	if err != nil {
		slog.WarnContext(ctx, "authenticate socket", "error", err)
		return websocket.CloseTryAgainLater
	}
	connection.session = session
	if !h.register(connection) {
		return websocket.CloseTryAgainLater
	}
	defer h.unregister(connection)
	if err := h.sendReady(ctx, connection); err != nil {
		slog.WarnContext(ctx, "greet socket", "error", err)
		return websocket.CloseTryAgainLater
	}
	return h.serveRoomRequests(ctx, connection)
}

// sendReady reads the cursor after the socket is registered, so that every change is in the cursor or in an event.
func (h *Hub) sendReady(ctx context.Context, connection *connection) error {
	states, err := h.loadSessionStates(ctx, connection.session.SessionID)
	if err != nil {
		return err
	}
	if state, isValid := states[connection.session.SessionID]; isValid {
		connection.sendCursor(api.CursorMessageTypeReady, state.LastChangedAt)
	} else {
		connection.close(closeCodeUnauthorized)
	}
	return nil
}

func (h *Hub) serveRoomRequests(ctx context.Context, connection *connection) int {
	for {
		var message api.RoomRequestMessage
		if err := connection.read(&message, pongTimeout); err != nil {
			return websocket.ClosePolicyViolation
		}
		switch message.Type {
		case api.RoomRequestMessageTypeJoin:
			if err := h.joinRoom(ctx, connection, message.Room); err != nil {
				slog.WarnContext(ctx, "join room", "error", err)
				return websocket.CloseTryAgainLater
			}
		case api.RoomRequestMessageTypeLeave:
			connection.leave(message.Room)
		}
	}
}

func (h *Hub) joinRoom(ctx context.Context, connection *connection, room string) error {
	states, err := h.loadSessionStates(ctx, connection.session.SessionID)
	if err != nil {
		return err
	}
	if room == FormatUserRoom(connection.session.UserID) || isMemberOfRoom(states[connection.session.SessionID], room) {
		connection.join(room)
	} else {
		connection.send(api.RoomStatusMessage{Type: api.RoomStatusMessageTypeJoinDenied, Room: room})
	}
	return nil
}
