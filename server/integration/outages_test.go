package integration

import (
	"bytes"
	"context"
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rastrum/server/api"
)

// startBlockedPush returns once a push has written its records and waits for the user's cursor, the last step before
// its commit. release lets it continue, and returns its outcome.
func (c *client) startBlockedPush(ops []any) (release func() (response, error)) {
	t, s := c.t, c.server
	t.Helper()
	blocker, err := s.database.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = blocker.Rollback(context.Background()) })
	_, err = blocker.Exec(t.Context(), "SELECT FROM sync_cursors WHERE user_id = $1 FOR UPDATE", c.userID)
	require.NoError(t, err)

	var push errgroup.Group
	var outcome response
	body := encodeJSON(t, object{"ops": ops})
	push.Go(func() (err error) {
		outcome, err = c.trySend(http.MethodPost, "/sync/push", "application/json", bytes.NewReader(body))
		return err
	})
	waitUntil(t, "the push waits for the cursor", func() bool {
		return s.countRows(t, "pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'") == 1
	})
	return func() (response, error) {
		require.NoError(t, blocker.Rollback(t.Context()))
		err := push.Wait()
		return outcome, err
	}
}

// requireRetryApplies checks that only the acknowledged record is stored, and that ops can be sent again.
func requireRetryApplies(t *testing.T, user *client, acknowledged record, ops []any) {
	t.Helper()
	assert.NotNil(t, user.pullRecord(acknowledged))
	assert.Len(t, user.replica, 1)
	for _, result := range user.pushOps(ops...) {
		requireApplied(t, result)
	}
	assert.Len(t, user.pull(), len(ops))
}

func TestKillingTheServerMidPushLosesNoAcknowledgedOp(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, nil)
	user := s.signUp(t)
	acknowledged, ops := user.create(user.newFolder()), newOps([]record{user.newFolder(), user.newSetlist()})
	release := user.startBlockedPush(ops)

	s.kill(t)

	_, err := release()
	require.Error(t, err)
	user.server = s.startServer(t, nil)
	requireRetryApplies(t, user, acknowledged, ops)
}

func TestCuttingPostgreSQLMidPushLosesNoAcknowledgedOp(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	databaseProxy, databaseURL := startDatabaseProxy(t, deployment)
	user := deployment.startServer(t, settings{"DATABASE_URL": databaseURL}).signUp(t)
	acknowledged, ops := user.create(user.newFolder()), newOps([]record{user.newFolder(), user.newSetlist()})
	release := user.startBlockedPush(ops)

	databaseProxy.cut()

	outcome, err := release()
	require.NoError(t, err)
	requireProblem(t, outcome, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	requireProblem(t, user.get("/healthz"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	// A 401 here would sign the user out.
	requireProblem(t, user.get("/me"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	databaseProxy.restore()
	// The pool checks a connection only after it has been idle for a second, so each dead one can fail a request.
	successCount := 0
	waitUntil(t, "the pool has replaced its connections", func() bool {
		if successCount++; user.get("/healthz").status != http.StatusOK {
			successCount = 0
		}
		return time.Duration(successCount)*pollInterval > time.Second
	})
	requireRetryApplies(t, user, acknowledged, ops)
}

func TestShutdownFinishesRunningRequestsAndClosesSockets(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, nil)
	user := s.signUp(t)
	socket := user.openSocket()
	release := user.startBlockedPush(newOps([]record{user.newFolder()}))

	require.NoError(t, s.process.Signal(syscall.SIGTERM))

	assert.Equal(t, websocket.CloseGoingAway, socket.waitForCloseCode())
	outcome, err := release()
	require.NoError(t, err)
	requireApplied(t, decodeResponse[api.PushResponse](t, outcome, http.StatusOK).Results[0])
	require.NoError(t, s.wait())
}

func TestSyncWorksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	redisProxy, proxiedRedisURL := startRedisProxy(t)
	redisProxy.cut()
	overrides := settings{"REDIS_URL": proxiedRedisURL, "HEARTBEAT_INTERVAL": "100ms"}
	first, second := deployment.startServer(t, overrides), deployment.startServer(t, overrides)
	phone := first.signUpUnverified(t, newEmail())
	tablet := phone.logInOn(second)
	localSocket, remoteSocket := phone.openSocket(), tablet.openSocket()
	tablet.pull()

	score := phone.create(phone.newScore())

	localSocket.waitForRecord(score)
	remoteSocket.waitFor(func(message socketMessage) bool { return message.LastChangedAt > tablet.cursor })
	assert.NotNil(t, tablet.pullRecord(score))
	requireStatus(t, phone.get("/healthz"), http.StatusOK)

	redisProxy.restore()
	deployment.smtp.takeMail(t, phone.email, "verification")
}
