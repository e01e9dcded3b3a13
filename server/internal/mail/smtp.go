package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// errRecipientRefused is a failure that no retry can fix.
var errRecipientRefused = errors.New("recipient refused")

// SMTPSender delivers messages to one SMTP server.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSMTPSender parses smtp://[user:password@]host[:port], which uses STARTTLS, or smtps://, which uses implicit TLS.
// Only a loopback host is spoken to in clear.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	// The parser's error is not reported, because it would quote the password.
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || parsed.Scheme != "smtp" && parsed.Scheme != "smtps" {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM=%q: %w", from, err)
	}
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	port, authType := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	if parsed.Scheme == "smtps" {
		port, options = gomail.DefaultPortSSL, append(options, gomail.WithSSL())
	} else if isLoopback(parsed.Hostname()) {
		authType, options = gomail.SMTPAuthPlainNoEnc, append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(parsed.Port()); err == nil {
		port = explicitPort
	}
	options = append(options, gomail.WithPort(port))
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return &SMTPSender{host: parsed.Hostname(), options: options, from: from}, nil
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func (s *SMTPSender) send(ctx context.Context, recipient string, content content) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.To(recipient); err != nil {
		return errRecipientRefused
	}
	message.Subject(content.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		message.From(s.from),
		message.SetBodyTextTemplate(textTemplate, content),
		message.AddAlternativeHTMLTemplate(htmlTemplate, content),
	)
	if err != nil {
		return fmt.Errorf("compose message: %w", err)
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return nil // A failure to close the connection must not send the message twice.
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && isUnknownMailbox(sendError) {
		return fmt.Errorf("%w: SMTP code=%d", errRecipientRefused, sendError.ErrorCode())
	}
	return err
}

// isUnknownMailbox excludes other permanent replies, such as a missing login, which an operator can still fix.
func isUnknownMailbox(sendError *gomail.SendError) bool {
	const mailboxUnavailable, mailboxNameInvalid = 550, 553
	code := sendError.ErrorCode()
	return sendError.Reason == gomail.ErrSMTPRcptTo && (code == mailboxUnavailable || code == mailboxNameInvalid)
}
