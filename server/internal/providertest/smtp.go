package providertest

import (
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// ReceivedMail is a message that an SMTPServer has accepted.
type ReceivedMail struct {
	From       string
	Recipients []string
	Data       string
}

// SMTPServer is a plaintext SMTP server on the loopback interface.
type SMTPServer struct {
	Port int
	// Gate stalls the reply to EHLO.
	Gate Gate

	mutex sync.Mutex
	mails []ReceivedMail
}

// StartSMTPServer starts an SMTPServer that stops after the test.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &SMTPServer{Port: listener.Addr().(*net.TCPAddr).Port}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if !inbox.Gate.Pass(t.Context()) {
			return nil, t.Context().Err()
		}
		return &smtpSession{inbox: inbox}, nil
	}))
	go server.Serve(listener) //nolint:errcheck // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { server.Close() })
	return inbox
}

// ListMails returns the accepted messages, oldest first.
func (inbox *SMTPServer) ListMails() []ReceivedMail {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	return slices.Clone(inbox.mails)
}

type smtpSession struct {
	inbox *SMTPServer
	mail  ReceivedMail
}

func (session *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	session.mail.From = from
	return nil
}

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.mail.Recipients = append(session.mail.Recipients, recipient)
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	session.mail.Data = string(data)
	session.inbox.mutex.Lock()
	defer session.inbox.mutex.Unlock()
	session.inbox.mails = append(session.inbox.mails, session.mail)
	return nil
}

func (session *smtpSession) Reset()        { session.mail = ReceivedMail{} }
func (session *smtpSession) Logout() error { return nil }
