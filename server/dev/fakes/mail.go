package fakes

import (
	"context"
	"log/slog"

	"rozkaam/server/internal/notify"
)

// MailSender implements notify.MailSender. It logs each mail and sends nothing.
type MailSender struct {
	Logger *slog.Logger
}

// Send implements notify.MailSender.
func (sender MailSender) Send(ctx context.Context, mail notify.Mail) error {
	sender.Logger.InfoContext(ctx, "mail to the moderators", "subject", mail.Subject, "body", mail.Body)
	return nil
}
