package integration

import (
	"context"
	"crypto/rand"
	"fmt"
	"io/fs"
	"log"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// deploymentSlots keeps parallel tests within PostgreSQL's default of 100 connections on a machine with many cores.
var deploymentSlots = make(chan struct{}, 4)

// deployment is the state that server instances share: a database, a bucket directory and an SMTP server.
type deployment struct {
	databaseName  string
	databaseURL   string
	database      *pgxpool.Pool
	redis         *redis.Client
	directory     string
	blobDirectory string
	smtp          *smtpServer
}

func newDeployment(t testing.TB) *deployment {
	t.Helper()
	deploymentSlots <- struct{}{}
	t.Cleanup(func() { <-deploymentSlots })
	deployment, err := createDeployment()
	require.NoError(t, err)
	t.Cleanup(deployment.destroy)
	return deployment
}

func createDeployment() (*deployment, error) {
	d := &deployment{databaseName: "rastrum_test_" + strings.ToLower(rand.Text())}
	databaseURL, err := url.Parse(adminDatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	redisOptions, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse TEST_REDIS_URL: %w", err)
	}
	d.redis = redis.NewClient(redisOptions)
	databaseURL.Path = "/" + d.databaseName
	d.databaseURL = databaseURL.String()
	if err := executeAsAdmin("CREATE DATABASE " + d.databaseName); err != nil {
		return nil, err
	}
	if d.database, err = pgxpool.New(context.Background(), d.databaseURL); err != nil {
		return nil, err
	}
	if d.directory, err = os.MkdirTemp("", "rastrum-test-"); err != nil {
		return nil, err
	}
	d.blobDirectory = filepath.Join(d.directory, "blobs")
	d.smtp, err = startSMTPServer()
	return d, err
}

func (d *deployment) destroy() {
	d.database.Close()
	for _, err := range []error{
		d.smtp.close(),
		d.deleteRedisKeys(),
		d.redis.Close(),
		os.RemoveAll(d.directory),
		executeAsAdmin("DROP DATABASE " + d.databaseName + " WITH (FORCE)"),
	} {
		if err != nil {
			log.Printf("destroy deployment database=%s: %v", d.databaseName, err)
		}
	}
}

func executeAsAdmin(statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, adminDatabaseURL)
	if err != nil {
		return fmt.Errorf("connect to TEST_DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// deleteRedisKeys empties Redis as far as this deployment can tell. Its key names contain its database name.
func (d *deployment) deleteRedisKeys() error {
	ctx := context.Background()
	keys, err := d.redis.Keys(ctx, "*"+d.databaseName+"*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return d.redis.Del(ctx, keys...).Err()
}

func (d *deployment) countRelaySubscribers(t testing.TB) int64 {
	t.Helper()
	channels, err := d.redis.PubSubChannels(t.Context(), "*"+d.databaseName+"*").Result()
	require.NoError(t, err)
	if len(channels) == 0 {
		return 0
	}
	return d.redis.PubSubNumSub(t.Context(), channels[0]).Val()[channels[0]]
}

func (d *deployment) execute(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	_, err := d.database.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// countRows takes the part of a query that follows FROM.
func (d *deployment) countRows(t testing.TB, from string, arguments ...any) (rowCount int) {
	t.Helper()
	require.NoError(t, d.database.QueryRow(t.Context(), "SELECT count(*) FROM "+from, arguments...).Scan(&rowCount))
	return rowCount
}

func (d *deployment) countBlobFiles(t testing.TB) (fileCount int) {
	t.Helper()
	require.NoError(t, filepath.WalkDir(d.blobDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	}))
	return fileCount
}
