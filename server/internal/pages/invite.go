package pages

import (
	"net/http"
	"net/url"

	"rozkaam/server/internal/model"
)

var invitePage = mustParsePage("invite.html")

type inviteView struct {
	// Code is empty when the link holds no well-formed code.
	Code         string
	PlayStoreURL string
	AppStoreURL  string
}

// ServeInvite serves the page of the invite code in the path value "code". It does not look the
// code up, so the page reveals nothing about any worker.
func (p *Pages) ServeInvite(w http.ResponseWriter, r *http.Request) {
	status := http.StatusNotFound
	query := url.Values{"id": {applicationID}}
	code, ok := model.ParseInviteCode(r.PathValue("code"))
	if ok {
		status = http.StatusOK
		query.Set("referrer", "invite="+code)
	}
	p.renderPage(w, r, status, invitePage, inviteView{
		Code:         code,
		PlayStoreURL: "https://play.google.com/store/apps/details?" + query.Encode(),
		AppStoreURL:  p.config.AppStoreURL,
	})
}
