package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

const recipient = "singer@example.com"

// authenticatingSession accepts mail only after a login, which go-smtp offers only over TLS.
type authenticatingSession struct {
	isAuthenticated bool
}

func (*authenticatingSession) Reset()                               {}
func (*authenticatingSession) Logout() error                        { return nil }
func (*authenticatingSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*authenticatingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s *authenticatingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == "rastrum" && password == "p@ss/word"; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *authenticatingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*authenticatingSession) Data(reader io.Reader) error {
	_, err := io.Copy(io.Discard, reader)
	return err
}

// createCertificate returns httptest's certificate for example.com and 127.0.0.1, and a pool that trusts it.
func createCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, roots
}

// startSMTPServer offers STARTTLS if startTLSConfig is not nil.
func startSMTPServer(t *testing.T, listener net.Listener, startTLSConfig *tls.Config) {
	t.Helper()
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &authenticatingSession{}, nil }))
	server.TLSConfig = startTLSConfig
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
}

// sendWithSTARTTLS sends one mail through a host name that is not loopback, but dials a local server in its place.
func sendWithSTARTTLS(t *testing.T, credentials string, serverConfig *tls.Config, options ...gomail.Option) error {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	startSMTPServer(t, listener, serverConfig)
	sender, err := NewSMTPSender("smtp://"+credentials+"@example.com", "no-reply@example.com")
	require.NoError(t, err)
	dialLocalServer := func(context.Context, string, string) (net.Conn, error) {
		return net.Dial("tcp", listener.Addr().String())
	}
	sender.options = append(sender.options, gomail.WithDialContextFunc(dialLocalServer))
	sender.options = append(sender.options, options...)
	return sender.send(t.Context(), recipient, composeVerification("123456"))
}

func TestSTARTTLSWithLogin(t *testing.T) {
	const credentials = "rastrum:p%40ss%2Fword"
	serverConfig, roots := createCertificate()
	trustCertificate := gomail.WithTLSConfig(&tls.Config{ServerName: "example.com", RootCAs: roots})

	assert.NoError(t, sendWithSTARTTLS(t, credentials, serverConfig, trustCertificate))
	assert.ErrorContains(t, sendWithSTARTTLS(t, credentials, serverConfig), "certificate")
	assert.ErrorContains(t, sendWithSTARTTLS(t, credentials, nil, trustCertificate), "STARTTLS")

	loginError := sendWithSTARTTLS(t, "rastrum:wrong-secret", serverConfig, trustCertificate)
	require.ErrorContains(t, loginError, "535")
	assert.NotErrorIs(t, loginError, errRecipientRefused, "the mail must be retried")
	assert.NotContains(t, loginError.Error(), "wrong-secret")
}

func TestImplicitTLSWithLogin(t *testing.T) {
	serverConfig, roots := createCertificate()
	listener, err := tls.Listen("tcp", "127.0.0.1:0", serverConfig)
	require.NoError(t, err)
	startSMTPServer(t, listener, nil)
	sender, err := NewSMTPSender("smtps://rastrum:p%40ss%2Fword@"+listener.Addr().String(), "no-reply@example.com")
	require.NoError(t, err)
	sender.options = append(sender.options, gomail.WithTLSConfig(&tls.Config{ServerName: "127.0.0.1", RootCAs: roots}))

	assert.NoError(t, sender.send(t.Context(), recipient, composeVerification("123456")))
}
