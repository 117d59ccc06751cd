package notify

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"rozkaam/server/internal/config"
)

const smtpTimeout = 10 * time.Second

// SMTPSender is the MailSender for an SMTP server. It opens one connection per mail.
type SMTPSender struct {
	settings config.SMTP
	client   *gomail.Client
}

// NewSMTPSender returns an SMTPSender that mails settings.Moderators. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.Security {
	case config.SMTPStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.SMTPTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPPlaintext:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{settings: settings, client: client}, nil
}

// Send implements MailSender.
func (sender *SMTPSender) Send(ctx context.Context, mail Mail) error {
	message := gomail.NewMsg()
	if err := message.From(sender.settings.From); err != nil {
		return fmt.Errorf("set mail sender: %w", err)
	}
	if err := message.To(sender.settings.Moderators...); err != nil {
		return fmt.Errorf("set mail recipients: %w", err)
	}
	message.Subject(mail.Subject)
	message.SetBodyString(gomail.TypeTextPlain, mail.Body)
	// An error after the server has accepted the message, such as a failed QUIT, must not cause a retry.
	if err := sender.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
