package pages

import (
	"encoding/json"
	"net/http"
)

// applicationID is the Android package name and the iOS bundle identifier.
const applicationID = "in.rozkaam.app"

type jsonObject = map[string]any

// ServeAssetLinks serves /.well-known/assetlinks.json, which lets Android open links in the app.
func (p *Pages) ServeAssetLinks(w http.ResponseWriter, r *http.Request) {
	if len(p.config.AndroidCertFingerprints) == 0 {
		http.NotFound(w, r)
		return
	}
	writeJSON(w, []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": jsonObject{
			"namespace":                "android_app",
			"package_name":             applicationID,
			"sha256_cert_fingerprints": p.config.AndroidCertFingerprints,
		},
	}})
}

// ServeAppleAssociation serves /.well-known/apple-app-site-association, which does the same on iOS.
func (p *Pages) ServeAppleAssociation(w http.ResponseWriter, r *http.Request) {
	if p.config.AppleTeamID == "" {
		http.NotFound(w, r)
		return
	}
	writeJSON(w, jsonObject{"applinks": jsonObject{"details": []jsonObject{{
		"appIDs":     []string{p.config.AppleTeamID + "." + applicationID},
		"components": []jsonObject{{"/": "/invite/*"}},
	}}}})
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(value)
}
