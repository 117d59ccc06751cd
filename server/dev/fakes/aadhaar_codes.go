package fakes

import (
	"context"
	"errors"
	"net/http"

	"github.com/jackc/pgx/v5"

	"rozkaam/server/internal/model"
)

// GetLatestCode returns the latest code of the worker with typedPhone, or of any worker when
// typedPhone is empty.
func (p *AadhaarProvider) GetLatestCode(ctx context.Context, typedPhone string) (string, error) {
	reference, err := p.findReference(ctx, typedPhone)
	if err != nil {
		return "", err
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	request, found := p.requestByReference[reference]
	if !found {
		return "", errors.New("no Aadhaar code was sent")
	}
	return request.code, nil
}

// ServeHTTP answers GET /dev/aadhaar, with an optional phone parameter, with the latest code as {code}.
func (p *AadhaarProvider) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	code, err := p.GetLatestCode(r.Context(), r.URL.Query().Get("phone"))
	if err != nil {
		http.Error(w, err.Error(), http.StatusNotFound)
		return
	}
	writeJSON(w, map[string]string{"code": code})
}

func (p *AadhaarProvider) findReference(ctx context.Context, typedPhone string) (string, error) {
	if typedPhone == "" {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		return p.latestReference, nil
	}
	phone, err := model.ParsePhone("phone", typedPhone)
	if err != nil {
		return "", err
	}
	return p.queryText(ctx, "SELECT reference FROM aadhaar_challenges JOIN users ON id = user_id WHERE phone = $1", phone)
}

func (p *AadhaarProvider) queryText(ctx context.Context, query, argument string) (string, error) {
	conn, err := pgx.Connect(ctx, p.databaseURL)
	if err != nil {
		return "", err
	}
	defer conn.Close(ctx)
	var text string
	err = conn.QueryRow(ctx, query, argument).Scan(&text)
	return text, err
}
