package app

import (
	"net/http"

	"rozkaam/server/internal/aadhaar"
	"rozkaam/server/internal/api"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/live"
	"rozkaam/server/internal/pages"
)

func (app *App) buildHandler() (http.Handler, error) {
	options, settings := app.options, app.options.Config
	authService := auth.NewService(auth.Config{
		Store:               options.Store,
		SMS:                 options.Providers.SMS,
		TokenSecret:         []byte(settings.SessionSecret),
		BcryptCost:          options.BcryptCost,
		DailySMSLimit:       settings.SMSDailyLimit,
		HourlySMSLimitPerIP: settings.SMSHourlyLimitPerIP,
		Logger:              options.Logger,
		Now:                 options.Now,
	})
	liveHandler := &live.Handler{
		Hub:                   app.hub,
		Authenticate:          authService.Authenticate,
		Now:                   options.Now,
		Connections:           app.metrics.LiveConnections,
		ShuttingDown:          app.shuttingDown,
		AuthenticationTimeout: live.AuthenticationTimeout,
		PingInterval:          live.PingInterval,
	}
	pageRoutes := api.NewPageRoutes(pages.Config{
		Store:                   options.Store,
		Auth:                    authService,
		Logger:                  options.Logger,
		SupportPhone:            settings.SupportPhone,
		SupportEmail:            settings.SupportEmail,
		AndroidCertFingerprints: settings.AndroidCertFingerprints,
		AppleTeamID:             settings.AppleTeamID,
		AppStoreURL:             settings.AppStoreURL,
	})

	return api.NewRouter(api.Dependencies{
		Store:                options.Store,
		Auth:                 authService,
		Aadhaar:              aadhaar.NewService(options.Store, options.Providers.Aadhaar, options.Logger),
		Logger:               options.Logger,
		Now:                  options.Now,
		PublicBaseURL:        settings.PublicBaseURL,
		SupportPhone:         settings.SupportPhone,
		SupportEmail:         settings.SupportEmail,
		ReferralRewardRupees: settings.ReferralRewardRupees,
		AadhaarAvailable:     options.Providers.Aadhaar != nil,
	}, api.RouterOptions{
		TrustedProxies: settings.TrustedProxies,
		Routes:         append(pageRoutes, api.Route{Method: http.MethodGet, Path: "/live", Handler: liveHandler}),
		ObserveRequest: app.metrics.ObserveRequest,
	})
}
