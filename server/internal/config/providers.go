package config

import (
	"errors"
	"regexp"
)

var dltIDPattern = regexp.MustCompile(`^[0-9]{12,25}$`)

// Production is the whole configuration of the serve command.
type Production struct {
	Server  Server
	Kannel  Kannel
	Aadhaar Aadhaar
	Gorush  Gorush
	SMTP    SMTP
}

func (production Production) validate() error {
	return errors.Join(
		production.Server.validate(),
		check(isSecureURL(production.Server.PublicBaseURL), "PUBLIC_BASE_URL "+insecureURLCause),
		production.Kannel.validate(),
		production.Aadhaar.validate(),
		production.Gorush.validate(),
		production.SMTP.validate(),
	)
}

// Kannel configures the SMS gateway, which is required.
type Kannel struct {
	URL               string `env:"KANNEL_URL,notEmpty"`
	Username          string `env:"KANNEL_USERNAME,notEmpty"`
	Password          string `env:"KANNEL_PASSWORD,notEmpty"`
	SenderID          string `env:"SMS_SENDER_ID,notEmpty"`
	EntityID          string `env:"DLT_ENTITY_ID,notEmpty"`
	EnglishTemplateID string `env:"DLT_TEMPLATE_ID_EN,notEmpty"`
	HindiTemplateID   string `env:"DLT_TEMPLATE_ID_HI,notEmpty"`
}

func (kannel Kannel) validate() error {
	return errors.Join(
		check(isHTTPURL(kannel.URL), "KANNEL_URL must be an http(s) URL"),
		check(dltIDPattern.MatchString(kannel.EntityID), "DLT_ENTITY_ID must be 12 to 25 digits"),
		check(dltIDPattern.MatchString(kannel.EnglishTemplateID), "DLT_TEMPLATE_ID_EN must be 12 to 25 digits"),
		check(dltIDPattern.MatchString(kannel.HindiTemplateID), "DLT_TEMPLATE_ID_HI must be 12 to 25 digits"),
	)
}

// Aadhaar configures the verification provider. An empty URL disables verification.
type Aadhaar struct {
	URL   string `env:"AADHAAR_PROVIDER_URL"`
	Token string `env:"AADHAAR_PROVIDER_TOKEN"`
}

func (aadhaar Aadhaar) validate() error {
	return errors.Join(
		check(aadhaar.URL == "" || isSecureURL(aadhaar.URL), "AADHAAR_PROVIDER_URL "+insecureURLCause),
		check((aadhaar.URL == "") == (aadhaar.Token == ""),
			"AADHAAR_PROVIDER_URL and AADHAAR_PROVIDER_TOKEN must be set together"),
	)
}

// Gorush configures the push gateway. An empty URL disables push.
type Gorush struct {
	URL       string `env:"GORUSH_URL"`
	APNSTopic string `env:"APNS_TOPIC"`
}

func (gorush Gorush) validate() error {
	return errors.Join(
		check(gorush.URL == "" || isHTTPURL(gorush.URL), "GORUSH_URL must be an http(s) URL"),
		check(gorush.APNSTopic == "" || gorush.URL != "", "APNS_TOPIC requires GORUSH_URL"),
	)
}

// SMTP configures the moderators' mail. An empty Host disables it.
type SMTP struct {
	Host       string   `env:"SMTP_HOST"`
	Port       int      `env:"SMTP_PORT" envDefault:"587"`
	Security   string   `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username   string   `env:"SMTP_USERNAME"`
	Password   string   `env:"SMTP_PASSWORD"`
	From       string   `env:"MAIL_FROM"`
	Moderators []string `env:"MODERATOR_EMAILS"`
}

// The values of SMTP_SECURITY.
const (
	SMTPStartTLS  = "starttls"
	SMTPTLS       = "tls"
	SMTPPlaintext = "none"
)

func (smtp SMTP) validate() error {
	if smtp.Host == "" {
		return check(len(smtp.Moderators) == 0, "MODERATOR_EMAILS requires SMTP_HOST")
	}
	isEncrypted := smtp.Security == SMTPStartTLS || smtp.Security == SMTPTLS
	return errors.Join(
		check(smtp.Port > 0 && smtp.Port <= 65535, "SMTP_PORT must be between 1 and 65535"),
		check(isEncrypted || smtp.Security == SMTPPlaintext, "SMTP_SECURITY must be starttls, tls or none"),
		check((smtp.Username == "") == (smtp.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		check(smtp.Username == "" || isEncrypted, "SMTP_USERNAME requires SMTP_SECURITY starttls or tls"),
		check(isMailAddress(smtp.From), "MAIL_FROM must be a mail address"),
		check(len(smtp.Moderators) > 0 && matchAll(smtp.Moderators, isMailAddress),
			"MODERATOR_EMAILS must be mail addresses, separated by commas"),
	)
}
