package notify_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/config"
	"rozkaam/server/internal/notify"
	"rozkaam/server/internal/providertest"
)

var moderators = []string{"first@rozkaam.example", "second@rozkaam.example"}

func sendThroughSMTP(t *testing.T, server *providertest.SMTPServer, security string) error {
	t.Helper()
	sender, err := notify.NewSMTPSender(config.SMTP{
		Host: "127.0.0.1", Port: server.Port, Security: security,
		From: "server@rozkaam.example", Moderators: moderators,
	})
	require.NoError(t, err)
	return sender.Send(t.Context(), notify.Mail{Subject: "New report", Body: "Reason: fraud"})
}

func TestSMTPSendsOneMailToAllModerators(t *testing.T) {
	server := providertest.StartSMTPServer(t)

	require.NoError(t, sendThroughSMTP(t, server, config.SMTPPlaintext))

	mails := server.ListMails()
	require.Len(t, mails, 1)
	assert.Equal(t, "server@rozkaam.example", mails[0].From)
	assert.Equal(t, moderators, mails[0].Recipients)
	assert.Contains(t, mails[0].Data, "Subject: New report\r\n")
	assert.Contains(t, mails[0].Data, "Reason: fraud")
}

func TestSMTPNeverFallsBackToPlaintext(t *testing.T) {
	for _, security := range []string{config.SMTPStartTLS, config.SMTPTLS} {
		server := providertest.StartSMTPServer(t)

		assert.Error(t, sendThroughSMTP(t, server, security), security)
		assert.Empty(t, server.ListMails(), security)
	}
}
