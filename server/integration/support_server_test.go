package integration

import (
	"errors"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const jwtSecret = "a secret of at least thirty-two bytes"

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// settings overrides environment variables of a server.
type settings map[string]string

// server is one running instance.
type server struct {
	*deployment
	address string
	process *os.Process
	logPath string
	// wait returns the outcome of the process, and may be called repeatedly.
	wait     func() error
	isKilled bool
}

// startIsolatedServer starts an instance of a deployment of its own.
func startIsolatedServer(t testing.TB, overrides settings) *server {
	t.Helper()
	return newDeployment(t).startServer(t, overrides)
}

func (d *deployment) startServer(t testing.TB, overrides settings) *server {
	t.Helper()
	server, err := d.launchServer(overrides)
	require.NoError(t, err)
	t.Cleanup(func() {
		assert.NoError(t, server.stop())
		if t.Failed() {
			t.Logf("server errors:\n%s", server.readErrorLog())
		}
	})
	return server
}

func (d *deployment) launchServer(overrides settings) (*server, error) {
	logFile, err := os.CreateTemp(d.directory, "server-*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := exec.Command(os.Args[0])
	command.Env, command.Stdout, command.Stderr = d.buildEnvironment(overrides), logFile, logFile
	if err := command.Start(); err != nil {
		return nil, err
	}
	s := &server{deployment: d, process: command.Process, logPath: logFile.Name(), wait: sync.OnceValue(command.Wait)}
	exited := make(chan error, 1)
	go func() { exited <- s.wait() }()
	for timeout := time.After(waitTimeout); ; {
		select {
		case err := <-exited:
			return nil, fmt.Errorf("server exited: %w\n%s", err, s.readLog())
		case <-timeout:
			return nil, errors.Join(fmt.Errorf("server did not listen:\n%s", s.readLog()), s.process.Kill())
		case <-time.After(pollInterval):
			if match := listeningPattern.FindStringSubmatch(s.readLog()); match != nil {
				s.address = match[1]
				return s, nil
			}
		}
	}
}

func (d *deployment) buildEnvironment(overrides settings) []string {
	variables := settings{
		runAsServerVariable:      "true",
		"HTTP_ADDRESS":           "127.0.0.1:0",
		"DATABASE_URL":           d.databaseURL,
		"REDIS_URL":              redisURL,
		"BLOB_URL":               "file://" + d.blobDirectory,
		"SMTP_URL":               "smtp://" + d.smtp.address,
		"MAIL_FROM":              "Rastrum <no-reply@example.com>",
		"JWT_SECRET":             jwtSecret,
		"BCRYPT_COST":            "4",
		"LOG_LEVEL":              "info",
		"RATE_LIMIT_AUTH_PER_IP": "1000000",
	}
	maps.Copy(variables, overrides)
	environment := os.Environ()
	for name, value := range variables {
		environment = append(environment, name+"="+value)
	}
	return environment
}

// stop shuts the server down gracefully, and fails unless it exits with code 0.
func (s *server) stop() error {
	if s.isKilled {
		return nil
	}
	// An idle connection that never carried a request would delay the shutdown by five seconds.
	httpClient.CloseIdleConnections()
	if err := s.process.Signal(syscall.SIGTERM); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return err
	}
	if err := s.wait(); err != nil {
		return fmt.Errorf("server exited: %w\n%s", err, s.readErrorLog())
	}
	return nil
}

func (s *server) kill(t testing.TB) {
	t.Helper()
	s.isKilled = true
	require.NoError(t, s.process.Kill())
	require.Error(t, s.wait())
}

func (s *server) readLog() string {
	content, err := os.ReadFile(s.logPath)
	if err != nil {
		return err.Error()
	}
	return string(content)
}

func (s *server) readErrorLog() string {
	var errorLog strings.Builder
	for line := range strings.Lines(s.readLog()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			errorLog.WriteString(line)
		}
	}
	return errorLog.String()
}
