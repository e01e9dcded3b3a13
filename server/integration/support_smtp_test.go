package integration

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// unknownMailboxPrefix marks the recipients that the SMTP server refuses permanently.
const unknownMailboxPrefix = "unknown-"

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type receivedMail struct {
	header              mail.Header
	subject, text, html string
}

// smtpServer keeps the mail that it receives.
type smtpServer struct {
	address string
	close   func() error

	mutex            sync.Mutex
	mailsByRecipient map[string][]receivedMail
}

func startSMTPServer() (*smtpServer, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	s := &smtpServer{address: listener.Addr().String(), mailsByRecipient: map[string][]receivedMail{}}
	protocolServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: s}, nil }))
	s.close = protocolServer.Close
	go func() { _ = protocolServer.Serve(listener) }()
	return s, nil
}

func (s *smtpServer) listMails(recipient string) []receivedMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.mailsByRecipient[recipient]
}

// takeMail waits for a mail whose subject contains subjectPart, and removes it.
func (s *smtpServer) takeMail(t testing.TB, recipient, subjectPart string) (taken receivedMail) {
	t.Helper()
	waitUntil(t, "a mail about "+subjectPart+" reaches "+recipient, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		mails := s.mailsByRecipient[recipient]
		for index, candidate := range mails {
			if strings.Contains(candidate.subject, subjectPart) {
				taken, s.mailsByRecipient[recipient] = candidate, append(mails[:index:index], mails[index+1:]...)
				return true
			}
		}
		return false
	})
	return taken
}

func (s *smtpServer) takeCode(t testing.TB, recipient, subjectPart string) string {
	t.Helper()
	codes := codePattern.FindAllString(s.takeMail(t, recipient, subjectPart).text, -1)
	require.Len(t, codes, 1)
	return codes[0]
}

type smtpSession struct {
	server     *smtpServer
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasPrefix(recipient, unknownMailboxPrefix) {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	received, err := parseMail(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.server.mailsByRecipient[recipient] = append(s.server.mailsByRecipient[recipient], received)
	}
	return nil
}

func parseMail(reader io.Reader) (receivedMail, error) {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return receivedMail{}, err
	}
	subject, subjectError := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	_, parameters, typeError := mime.ParseMediaType(message.Header.Get("Content-Type"))
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	text, textError := readNextPart(parts)
	html, htmlError := readNextPart(parts)
	return receivedMail{message.Header, subject, text, html}, errors.Join(subjectError, typeError, textError, htmlError)
}

func readNextPart(parts *multipart.Reader) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(part)
	return string(content), err
}
