package app

import (
	"net/http"

	"rozkaam/server/internal/api"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/live"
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
	routes := []api.Route{{Method: http.MethodGet, Path: "/live", Handler: liveHandler}}

	return api.NewRouter(api.Dependencies{
		Store:                options.Store,
		Auth:                 authService,
		Logger:               options.Logger,
		Now:                  options.Now,
		PublicBaseURL:        settings.PublicBaseURL,
		SupportPhone:         settings.SupportPhone,
		SupportEmail:         settings.SupportEmail,
		ReferralRewardRupees: settings.ReferralRewardRupees,
	}, api.RouterOptions{
		TrustedProxies: settings.TrustedProxies,
		Routes:         routes,
		ObserveRequest: app.metrics.ObserveRequest,
	})
}
