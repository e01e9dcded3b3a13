package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

func TestOnlyLoopbackHostsAreSpokenToWithoutTLS(t *testing.T) {
	for _, testCase := range []struct {
		smtpURL, expectedAddress string
		expectedPolicy           gomail.TLSPolicy
	}{
		{"smtp://127.0.0.1:2525", "127.0.0.1:2525", gomail.NoTLS},
		{"smtp://localhost:2525", "localhost:2525", gomail.NoTLS},
		{"smtp://localhost.example.com", "localhost.example.com:587", gomail.TLSMandatory},
		{"smtp://user:secret@192.0.2.1:25", "192.0.2.1:25", gomail.TLSMandatory},
		{"smtps://mail.example.com", "mail.example.com:465", gomail.TLSMandatory},
	} {
		sender, err := NewSMTPSender(testCase.smtpURL, "no-reply@example.com")
		require.NoError(t, err)
		client, err := gomail.NewClient(sender.host, sender.options...)
		require.NoError(t, err)

		assert.Equal(t, testCase.expectedAddress, client.ServerAddr())
		assert.Equal(t, testCase.expectedPolicy.String(), client.TLSPolicy(), testCase.smtpURL)
	}
}
