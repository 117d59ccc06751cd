package api_test

import (
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/model"
)

// panickingSMSGateway panics with a value that holds the request's data.
type panickingSMSGateway struct{}

func (panickingSMSGateway) SendSignInCode(_ context.Context, phone, _ string, _ model.Language) error {
	panic("cannot send to " + phone)
}

func TestUnknownPathIsNotFound(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Anonymous().Get("/unknown").RequireError(model.ErrNotFound)
}

func TestUnsupportedMethodIsNotAllowed(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Anonymous().Delete("/jobs").RequireError(model.ErrMethodNotAllowed)
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewWorker().Get("/profile")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestJobListIsCompressedOnRequest(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	postMasonJobs(s, 5, 1)
	worker := s.NewWorker()

	reader, err := gzip.NewReader(strings.NewReader(worker.WithHeader("Accept-Encoding", "gzip").Get("/jobs").Body))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)

	require.NoError(t, err)
	assert.Equal(t, worker.Get("/jobs").Body, string(body))
}

func TestAccessLogHasTheRequestIDOfTheResponse(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	requestID := s.NewWorker().Get("/jobs").Header.Get("X-Request-Id")

	assert.Contains(t, s.Logs.String(), "request_id="+requestID+" method=GET route=/jobs status=200")
}

func TestClientDisconnectionIsNotLoggedAsAServerError(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	request := httptest.NewRequestWithContext(ctx, http.MethodGet, "/jobs", nil)
	request.Header.Set("Authorization", "Bearer "+s.NewWorker().Token)

	cancel()
	s.Handler.ServeHTTP(httptest.NewRecorder(), request)

	assert.Contains(t, s.Logs.String(), "route=/jobs status=499")
	assert.NotContains(t, s.Logs.String(), "level=ERROR")
}

func TestLogsHoldNoPhoneCodeTokenOrCoordinates(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)
	sendCodeVerification(s, signInPhone, code).RequireStatus(200)
	worker := s.SignIn(signInPhone)

	sendProfile(worker, apitest.Object{"lat": 26.54321, "lng": 80.98765}).RequireStatus(200)
	sendProfile(worker, apitest.Object{"lat": 26.54321, "lng": 180.98765}).RequireFieldError("lng")
	worker.Get("/jobs?lat=26.54321&lng=80.98765").RequireStatus(200)
	worker.Get("/unknown/" + signInPhone).RequireStatus(404)

	for _, secret := range []string{signInPhone[3:], code, worker.Token, "26.54321", "80.98765"} {
		assert.NotContains(t, s.Logs.String(), secret)
	}
}

func TestPanicValueReachesNeitherTheResponseNorTheLog(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, func(options *app.Options) { options.Providers.SMS = panickingSMSGateway{} })

	response := sendCodeRequest(s.Anonymous(), signInPhone)

	response.RequireError(model.ErrInternal)
	assert.Contains(t, s.Logs.String(), "panickingSMSGateway.SendSignInCode")
	assert.NotContains(t, response.Body+s.Logs.String(), signInPhone)
}

func TestDatabaseErrorTextReachesNeitherTheResponseNorTheLog(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	// PostgreSQL quotes the value in the error of this cast.
	s.Exec("ALTER TABLE worker_profiles ADD CHECK (name::int > 0)")

	response := sendProfile(s.SignIn(s.NewPhone()), apitest.Object{"name": "Marker Name"})

	response.RequireError(model.ErrInternal)
	assert.Contains(t, s.Logs.String(), "SQLSTATE 22P02")
	assert.NotContains(t, response.Body+s.Logs.String(), "Marker Name")
}
