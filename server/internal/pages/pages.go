// Package pages serves the public web pages, which work without the app and without JavaScript.
package pages

import (
	"context"
	"log/slog"
	"net/http"

	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/store"
)

var privacyPage = mustParsePage("privacy.html")

// Config holds the arguments of New. The last three fields are optional.
type Config struct {
	Store        *store.Store
	Auth         *auth.Service
	Logger       *slog.Logger
	SupportPhone string
	SupportEmail string

	// AndroidCertFingerprints lists the SHA-256 fingerprints of the app's signing certificates.
	AndroidCertFingerprints []string
	AppleTeamID             string
	AppStoreURL             string
}

// Pages holds the handlers of the public pages.
type Pages struct {
	config      Config
	getClientIP func(context.Context) string
}

// New returns Pages. getClientIP reads the client's address from a request's context.
func New(config Config, getClientIP func(context.Context) string) *Pages {
	return &Pages{config: config, getClientIP: getClientIP}
}

// ServePrivacy serves the privacy notice.
func (p *Pages) ServePrivacy(w http.ResponseWriter, r *http.Request) {
	p.renderPage(w, r, http.StatusOK, privacyPage, nil)
}
