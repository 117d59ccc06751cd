// Package apitest runs the HTTP API on a real database for tests. It checks every response
// against openapi.yaml.
package apitest

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/config"
	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

// Server is the API of one test. Its background work does not run unless the test calls App.Serve.
type Server struct {
	T       testing.TB
	App     *app.App
	Handler http.Handler
	// Options holds the arguments from which App was built.
	Options     app.Options
	Store       *store.Store
	DatabaseURL string
	Clock       *Clock
	Logs        *LogBuffer
	SMS         *fakes.SMSGateway

	builders
	database
}

// Option changes the configuration or the providers of NewServer.
type Option func(*app.Options)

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
	s.Options = app.Options{
		Config:     newConfig(s.DatabaseURL),
		Providers:  app.Providers{SMS: s.SMS},
		BcryptCost: bcrypt.MinCost,
		Logger:     slog.New(slog.NewTextHandler(s.Logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Now:        s.Clock.Now,
	}
	for _, option := range options {
		option(&s.Options)
	}

	var err error
	s.Store, err = app.OpenStore(t.Context(), s.Options.Config, s.Options.Logger, s.Options.Now)
	require.NoError(t, err)
	t.Cleanup(s.Store.Close)
	s.openDatabase()

	s.Options.Store = s.Store
	s.App, err = app.New(s.Options)
	require.NoError(t, err)
	s.Handler = s.App.Handler
	return s
}

func newConfig(databaseURL string) config.Server {
	return config.Server{
		Database: config.Database{URL: databaseURL, MaxConnections: storetest.MaxConnections},
		// Nothing connects to Redis before App.Serve. A test that calls it sets a real URL.
		RedisURL:            "redis://redis.invalid",
		QueuePrefix:         "test-" + rand.Text(),
		HTTPAddr:            "127.0.0.1:0",
		MetricsAddr:         "127.0.0.1:0",
		PublicBaseURL:       "https://rozkaam.example",
		SessionSecret:       "session-secret-for-tests-0123456789",
		PhoneHashSecret:     "phone-hash-secret-for-tests-0123456789",
		SMSDailyLimit:       10_000,
		SMSHourlyLimitPerIP: 300,
		SupportPhone:        "+919000000000",
		SupportEmail:        "support@rozkaam.example",
	}
}

// Listen serves the API on a loopback port until the test ends, and returns its base URL.
func (s *Server) Listen() string {
	listener := httptest.NewServer(s.Handler)
	s.T.Cleanup(listener.Close)
	return listener.URL
}
