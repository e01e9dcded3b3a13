package integration

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// proxy forwards a loopback port to a service, so that a test can cut the service off without stopping it.
type proxy struct {
	address string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

func startProxy(t testing.TB, targetNetwork, targetAddress string) *proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	p := &proxy{address: listener.Addr().String()}
	t.Cleanup(func() {
		listener.Close()
		p.cut()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go p.forward(client, targetNetwork, targetAddress)
		}
	}()
	return p
}

// startDatabaseProxy also returns the DATABASE_URL that goes through the proxy.
func startDatabaseProxy(t testing.TB, d *deployment) (*proxy, string) {
	t.Helper()
	config, err := pgconn.ParseConfig(d.databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	p := startProxy(t, network, address)
	proxiedURL := url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: p.address, Path: "/" + d.databaseName}
	// The proxy may end at a Unix socket, which does not offer TLS.
	return p, proxiedURL.String() + "?sslmode=disable"
}

// startRedisProxy also returns the REDIS_URL that goes through the proxy.
func startRedisProxy(t testing.TB) (*proxy, string) {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	p := startProxy(t, options.Network, options.Addr)
	proxiedURL, err := url.Parse(redisURL)
	require.NoError(t, err)
	proxiedURL.Host = p.address
	return p, proxiedURL.String()
}

func (p *proxy) forward(client net.Conn, targetNetwork, targetAddress string) {
	defer client.Close()
	if !p.admit(client) {
		return
	}
	target, err := net.Dial(targetNetwork, targetAddress)
	if err != nil {
		return
	}
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, client)
	}()
	_, _ = io.Copy(client, target)
}

func (p *proxy) admit(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isCut {
		p.connections = append(p.connections, client)
	}
	return !p.isCut
}

// cut closes every connection, and each new one until restore is called.
func (p *proxy) cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.isCut, p.connections = true, nil
}

func (p *proxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}
