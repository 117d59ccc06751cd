package main

import (
	"log/slog"

	"rozkaam/server/internal/aadhaar"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/config"
	"rozkaam/server/internal/notify"
)

// newProviders returns the adapter of each configured provider, and warns about the others.
func newProviders(settings config.Production, logger *slog.Logger) (app.Providers, error) {
	providers := app.Providers{SMS: auth.NewKannelGateway(settings.Kannel)}
	if settings.Aadhaar.URL == "" {
		logger.Warn("AADHAAR_PROVIDER_URL is not set: Aadhaar verification is unavailable")
	} else {
		providers.Aadhaar = aadhaar.NewHTTPProvider(settings.Aadhaar.URL, settings.Aadhaar.Token)
	}
	if settings.Gorush.URL == "" {
		logger.Warn("GORUSH_URL is not set: notifications appear only inside the app")
	} else {
		providers.Push = notify.NewGorushSender(settings.Gorush)
	}
	if settings.SMTP.Host == "" {
		logger.Warn("SMTP_HOST is not set: moderators get no mail about reports")
		return providers, nil
	}
	var err error
	providers.Mail, err = notify.NewSMTPSender(settings.SMTP)
	return providers, err
}
