// Package integration tests the server as a process, over HTTP, against real PostgreSQL and Redis.
//
// TEST_DATABASE_URL names a database whose role may create databases, and TEST_REDIS_URL a Redis database. Each
// deployment creates and drops its own database and touches only its own Redis keys.
package integration

import (
	"cmp"
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rastrum/server/internal/app"
)

const (
	// runAsServerVariable makes the test binary run the server, which saves building a second binary.
	runAsServerVariable = "RASTRUM_TEST_RUN_AS_SERVER"

	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

var (
	adminDatabaseURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
	redisURL         = cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379/15")

	// sharedServer serves the tests that need no setting or outage of their own. They are isolated by their users.
	sharedServer *server
)

func TestMain(m *testing.M) {
	if os.Getenv(runAsServerVariable) != "" {
		os.Exit(app.Main())
	}
	if err := runWithSharedServer(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithSharedServer(m *testing.M) error {
	deployment, err := createDeployment()
	if err != nil {
		return err
	}
	defer deployment.destroy()
	if sharedServer, err = deployment.launchServer(nil); err != nil {
		return err
	}
	exitCode := m.Run()
	if err := sharedServer.stop(); err != nil || exitCode == 0 {
		return err
	}
	return fmt.Errorf("tests failed with exit code=%d; server errors:\n%s", exitCode, sharedServer.readErrorLog())
}

func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
