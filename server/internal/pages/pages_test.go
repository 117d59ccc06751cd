package pages_test

import (
	"crypto/sha256"
	"encoding/base64"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
)

func newServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	t.Parallel()
	return apitest.NewServer(t, options...)
}

func TestInvitePageCarriesTheCodeToTheStoreAndTheApp(t *testing.T) {
	response := newServer(t).Anonymous().Get("/invite/k7m2qx9d")

	response.RequireStatus(200)
	assert.Contains(t, response.Body, ">K7M2QX9D<")
	assert.Contains(t, response.Body, "https://play.google.com/store/apps/details?id=in.rozkaam.app&amp;referrer=invite%3DK7M2QX9D")
	assert.Contains(t, response.Body, `href="rozkaam://invite/K7M2QX9D"`)
}

func TestInvitePageWithAMalformedCodeStillOffersTheApp(t *testing.T) {
	response := newServer(t).Anonymous().Get("/invite/%3Cmarquee%3E")

	response.RequireStatus(404)
	assert.Contains(t, response.Body, `details?id=in.rozkaam.app"`)
	assert.NotContains(t, response.Body, "marquee")
}

func TestPrivacyPageShowsTheSupportContact(t *testing.T) {
	response := newServer(t).Anonymous().Get("/privacy")

	assert.Contains(t, response.Body, "mailto:support@rozkaam.example")
}

func TestPageLanguageFollowsTheParameterThenTheBrowser(t *testing.T) {
	client := newServer(t).Anonymous()
	for _, test := range []struct{ query, acceptLanguage, expected string }{
		{"", "", "en"},
		{"", "hi-IN,en;q=0.8", "hi"},
		{"", "fr", "en"},
		{"?lang=en", "hi", "en"},
		{"?lang=hi", "en", "hi"},
		{"?lang=%00", "hi", "hi"},
	} {
		response := client.WithHeader("Accept-Language", test.acceptLanguage).Get("/privacy" + test.query)
		assert.Contains(t, response.Body, `<html lang="`+test.expected+`">`, test)
	}
}

func TestContentSecurityPolicyAllowsOnlyTheInlineStylesheet(t *testing.T) {
	response := newServer(t).Anonymous().Get("/privacy")

	hash := sha256.Sum256([]byte(regexp.MustCompile(`(?s)<style>(.*)</style>`).FindStringSubmatch(response.Body)[1]))
	expected := "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "';"
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), expected)
}

func TestEveryPageIsUnder12KiBInBothLanguages(t *testing.T) {
	client := newServer(t).Anonymous()
	for _, path := range []string{"/invite/K7M2QX9D", "/privacy", "/delete-account"} {
		for _, language := range []string{"en", "hi"} {
			response := client.Get(path + "?lang=" + language)
			response.RequireStatus(200)
			assert.Less(t, len(response.Body), 12<<10, path)
		}
	}
}

func TestAssetLinksNameThePackageAndItsCertificates(t *testing.T) {
	server := newServer(t, func(options *app.Options) { options.Config.AndroidCertFingerprints = []string{"AB:CD"} })

	response := server.Anonymous().Get("/.well-known/assetlinks.json")

	assert.Equal(t, "application/json", response.Header.Get("Content-Type"))
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "in.rozkaam.app", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, response.Body)
}

func TestAppleAssociationCoversOnlyInviteLinks(t *testing.T) {
	server := newServer(t, func(options *app.Options) { options.Config.AppleTeamID = "TEAM123456" })

	response := server.Anonymous().Get("/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"applinks": {"details": [
		{"appIDs": ["TEAM123456.in.rozkaam.app"], "components": [{"/": "/invite/*"}]}
	]}}`, response.Body)
}

func TestAppLinkFilesAreAbsentWhenNotConfigured(t *testing.T) {
	client := newServer(t).Anonymous()

	client.Get("/.well-known/assetlinks.json").RequireStatus(404)
	client.Get("/.well-known/apple-app-site-association").RequireStatus(404)
}
