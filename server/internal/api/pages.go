package api

import (
	"net/http"

	"rozkaam/server/internal/pages"
)

// NewPageRoutes returns the routes of the public web pages and the app link files.
func NewPageRoutes(config pages.Config) []Route {
	site := pages.New(config, GetClientIP)
	return []Route{
		{http.MethodGet, "/invite/:code", http.HandlerFunc(site.ServeInvite)},
		{http.MethodGet, "/privacy", http.HandlerFunc(site.ServePrivacy)},
		{http.MethodGet, "/delete-account", http.HandlerFunc(site.ServeDeletionForm)},
		{http.MethodPost, "/delete-account", http.HandlerFunc(site.SubmitDeletionForm)},
		{http.MethodGet, "/.well-known/assetlinks.json", http.HandlerFunc(site.ServeAssetLinks)},
		{http.MethodGet, "/.well-known/apple-app-site-association", http.HandlerFunc(site.ServeAppleAssociation)},
	}
}
