package aadhaar

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
)

type recordedRequest struct{ path, authorization, body string }

func serveResponse(t *testing.T, status int, body string) (*HTTPProvider, <-chan recordedRequest) {
	requests := make(chan recordedRequest, 10)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestBody, _ := io.ReadAll(r.Body)
		requests <- recordedRequest{r.URL.Path, r.Header.Get("Authorization"), string(requestBody)}
		w.Header().Set("Location", "/elsewhere")
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}))
	t.Cleanup(server.Close)
	return NewHTTPProvider(server.URL+"/kyc/", "token"), requests
}

func TestHTTPProviderStartSendsTheNumberInTheBody(t *testing.T) {
	provider, requests := serveResponse(t, http.StatusOK, `{"reference": "ref-1"}`)

	reference, err := provider.Start(t.Context(), "999941057058")

	require.NoError(t, err)
	assert.Equal(t, "ref-1", reference)
	assert.Equal(t, recordedRequest{"/kyc/start", "Bearer token", `{"consent":true,"number":"999941057058"}`}, <-requests)
}

func TestHTTPProviderAcceptsANumericReference(t *testing.T) {
	provider, _ := serveResponse(t, http.StatusOK, `{"reference": 12345678901234567890}`)

	reference, err := provider.Start(t.Context(), "999941057058")

	require.NoError(t, err)
	assert.Equal(t, "12345678901234567890", reference)
}

func TestHTTPProviderConfirmReturnsTheName(t *testing.T) {
	provider, requests := serveResponse(t, http.StatusOK, `{"name": "Ramesh Kumar", "address": {"state": "Bihar"}}`)

	name, err := provider.Confirm(t.Context(), "ref-1", "012345")

	require.NoError(t, err)
	assert.Equal(t, "Ramesh Kumar", name)
	assert.Equal(t, recordedRequest{"/kyc/confirm", "Bearer token", `{"code":"012345","reference":"ref-1"}`}, <-requests)
}

func TestHTTPProviderMapsEachFailure(t *testing.T) {
	for _, test := range []struct {
		name     string
		status   int
		body     string
		expected error
	}{
		{"invalid number", 422, `{"error": "invalid_number"}`, model.ErrAadhaarRejected},
		{"no linked mobile beside a reference", 200, `{"reference": "1", "error": "no_mobile"}`, model.ErrAadhaarNoMobile},
		{"wrong code with status 200", 200, `{"error": "invalid_code"}`, model.ErrInvalidCode},
		{"expired code", 422, `{"error": "code_expired"}`, model.ErrAadhaarCodeExpired},
		{"rate limit", 429, `{"error": "rate_limited"}`, model.ErrRateLimited},
		{"unknown error beside a name", 200, `{"name": "Ramesh", "error": "other"}`, unexpectedResponseError{200}},
		{"empty result", 200, `{}`, unexpectedResponseError{200}},
		{"outage page", 503, `<html>999941057058</html>`, unexpectedResponseError{503}},
	} {
		t.Run(test.name, func(t *testing.T) {
			provider, _ := serveResponse(t, test.status, test.body)

			_, startErr := provider.Start(t.Context(), "999941057058")
			_, confirmErr := provider.Confirm(t.Context(), "ref-1", "012345")

			assert.ErrorIs(t, startErr, test.expected)
			assert.ErrorIs(t, confirmErr, test.expected)
		})
	}
}

func TestHTTPProviderDoesNotFollowARedirect(t *testing.T) {
	provider, requests := serveResponse(t, http.StatusTemporaryRedirect, "")

	_, err := provider.Start(t.Context(), "999941057058")

	assert.ErrorIs(t, err, unexpectedResponseError{http.StatusTemporaryRedirect})
	assert.Len(t, requests, 1)
}
