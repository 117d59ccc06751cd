package pages

import (
	"errors"
	"html/template"
	"net/http"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

var (
	phonePage     = mustParsePage("delete_phone.html")
	codePage      = mustParsePage("delete_code.html")
	deletedPage   = mustParsePage("deleted.html")
	noAccountPage = mustParsePage("no_account.html")
)

type deletionView struct {
	Phone string
	// ErrorKey is a key of texts/*.json, or empty.
	ErrorKey string
}

// ServeDeletionForm serves the first step of account deletion.
func (p *Pages) ServeDeletionForm(w http.ResponseWriter, r *http.Request) {
	p.renderPage(w, r, http.StatusOK, phonePage, deletionView{})
}

// SubmitDeletionForm sends a code, or deletes the account when the form holds one. The code is
// the only credential; there is no cookie, and so no request forgery to guard against.
func (p *Pages) SubmitDeletionForm(w http.ResponseWriter, r *http.Request) {
	typedPhone := r.PostFormValue("phone")
	phone, err := model.ParsePhone("phone", typedPhone)
	switch {
	case err != nil:
		p.renderPage(w, r, http.StatusBadRequest, phonePage, deletionView{typedPhone, "errorPhone"})
	case r.PostForm.Has("code"):
		p.deleteAccount(w, r, phone)
	default:
		p.sendCode(w, r, phone)
	}
}

// sendCode responds the same whether or not phone is registered.
func (p *Pages) sendCode(w http.ResponseWriter, r *http.Request, phone string) {
	if err := p.config.Auth.RequestCode(r.Context(), phone, selectLanguage(r), p.getClientIP(r.Context())); err != nil {
		p.renderFailure(w, r, phonePage, phone, err)
		return
	}
	p.renderPage(w, r, http.StatusOK, codePage, deletionView{Phone: phone})
}

func (p *Pages) deleteAccount(w http.ResponseWriter, r *http.Request, phone string) {
	if r.PostFormValue("consent") == "" {
		p.renderPage(w, r, http.StatusBadRequest, codePage, deletionView{phone, "errorConsent"})
		return
	}
	_, err := p.config.Auth.ConsumeCode(r.Context(), phone, r.PostFormValue("code"))
	if err == nil {
		err = p.config.Store.DeleteAccountByPhone(r.Context(), phone)
	}
	switch {
	case err == nil:
		p.renderPage(w, r, http.StatusOK, deletedPage, nil)
	case errors.Is(err, model.ErrNotFound):
		p.renderPage(w, r, http.StatusOK, noAccountPage, nil)
	default:
		p.renderFailure(w, r, codePage, phone, err)
	}
}

func (p *Pages) renderFailure(w http.ResponseWriter, r *http.Request, page *template.Template, phone string, err error) {
	switch {
	case errors.Is(err, model.ErrInvalidCode), errors.Is(err, model.ErrInvalidRequest):
		p.renderPage(w, r, http.StatusBadRequest, page, deletionView{phone, "errorCode"})
	case errors.Is(err, model.ErrRateLimited):
		p.renderPage(w, r, http.StatusTooManyRequests, page, deletionView{phone, "errorRateLimited"})
	default:
		p.config.Logger.ErrorContext(r.Context(), "the deletion form failed", "error", store.DescribeError(err))
		p.renderPage(w, r, http.StatusServiceUnavailable, page, deletionView{phone, "errorUnavailable"})
	}
}
