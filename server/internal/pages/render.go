package pages

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"html/template"
	"net/http"
)

//go:embed templates/*.html templates/logo.svg
var templateFiles embed.FS

//go:embed templates/style.css
var stylesheet string

var contentSecurityPolicy = "default-src 'none'; style-src '" + hashSource(stylesheet) +
	"'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// view is the data of layout.html. Page is the data of one page's template.
type view struct {
	translation
	Stylesheet   template.CSS
	SupportPhone string
	SupportEmail string
	Page         any
}

func mustParsePage(name string) *template.Template {
	page := template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/logo.svg", "templates/"+name))
	return page.Option("missingkey=error")
}

func (p *Pages) renderPage(w http.ResponseWriter, r *http.Request, status int, page *template.Template, data any) {
	var body bytes.Buffer
	err := page.Execute(&body, view{
		translation:  translations[selectLanguage(r)],
		Stylesheet:   template.CSS(stylesheet),
		SupportPhone: p.config.SupportPhone,
		SupportEmail: p.config.SupportEmail,
		Page:         data,
	})
	if err != nil {
		p.config.Logger.ErrorContext(r.Context(), "render a public page", "error", err)
		http.Error(w, http.StatusText(http.StatusInternalServerError), http.StatusInternalServerError)
		return
	}
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Referrer-Policy", "no-referrer")
	w.WriteHeader(status)
	_, _ = body.WriteTo(w)
}

// hashSource returns the Content-Security-Policy source that allows one inline element.
func hashSource(content string) string {
	hash := sha256.Sum256([]byte(content))
	return "sha256-" + base64.StdEncoding.EncodeToString(hash[:])
}
