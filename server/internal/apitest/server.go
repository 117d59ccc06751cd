// Package apitest runs the HTTP API on a real database for tests. It checks every response
// against openapi.yaml.
package apitest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/api"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

var tokenSecret = []byte("token-secret-for-tests-0123456789")

// Server is the API of one test.
type Server struct {
	T           testing.TB
	Store       *store.Store
	DatabaseURL string
	Clock       *Clock
	Logs        *LogBuffer
	SMS         *fakes.SMSGateway
	Handler     http.Handler

	builders
	database
}

// Settings holds the arguments from which NewServer builds the API.
type Settings struct {
	Dependencies api.Dependencies
	Router       api.RouterOptions
	Auth         auth.Config
}

// Option changes the Settings of NewServer.
type Option func(*Settings)

// NewServer returns an API on a new database, with its clock stopped at StartTime.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	s := &Server{
		T:           t,
		DatabaseURL: storetest.CreateDatabase(t),
		Clock:       &Clock{now: StartTime},
		Logs:        &LogBuffer{},
		SMS:         fakes.NewSMSGateway(slog.New(slog.DiscardHandler)),
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + s.Logs.String())
		}
	})
	logger := slog.New(slog.NewTextHandler(s.Logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	s.Store = storetest.Open(t, store.Config{
		DatabaseURL: s.DatabaseURL, PhoneHashKey: []byte("phone-hash-key-for-tests-0123456789"), Logger: logger, Now: s.Clock.Now,
	})
	s.openDatabase()

	settings := Settings{
		Auth: auth.Config{
			Store: s.Store, SMS: s.SMS, TokenSecret: tokenSecret, BcryptCost: bcrypt.MinCost,
			DailySMSLimit: 10_000, Logger: logger, Now: s.Clock.Now,
		},
		Dependencies: api.Dependencies{
			Store: s.Store, Logger: logger, Now: s.Clock.Now, PublicBaseURL: "https://rozkaam.example",
			SupportPhone: "+919000000000", SupportEmail: "support@rozkaam.example",
		},
	}
	settings.Dependencies.Auth = auth.NewService(settings.Auth)
	for _, option := range options {
		option(&settings)
	}
	var err error
	s.Handler, err = api.NewRouter(settings.Dependencies, settings.Router)
	require.NoError(t, err)
	return s
}

// Listen serves the API on a loopback port until the test ends, and returns its base URL.
func (s *Server) Listen() string {
	listener := httptest.NewServer(s.Handler)
	s.T.Cleanup(listener.Close)
	return listener.URL
}
