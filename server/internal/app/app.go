// Package app wires the server's parts together and runs them.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"rozkaam/server/internal/aadhaar"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/config"
	"rozkaam/server/internal/live"
	"rozkaam/server/internal/metrics"
	"rozkaam/server/internal/notify"
	"rozkaam/server/internal/store"
)

// Providers holds the outside services. All but SMS may be nil, which disables that feature.
type Providers struct {
	SMS     auth.SMSGateway
	Aadhaar aadhaar.Provider
	Push    notify.PushSender
	Mail    notify.MailSender
}

// Options holds the arguments of New. All are required.
type Options struct {
	Config     config.Server
	Store      *store.Store
	Providers  Providers
	BcryptCost int
	Logger     *slog.Logger
	Now        func() time.Time
}

// App is one server instance.
type App struct {
	// Handler serves every route. Live updates and deliveries also need Serve.
	Handler http.Handler

	options      Options
	metrics      *metrics.Metrics
	hub          *live.Hub
	queue        *notify.Queue
	shuttingDown chan struct{}
}

// OpenStore opens the store for Options.Store. The caller closes it after Serve has returned.
func OpenStore(ctx context.Context, settings config.Server, logger *slog.Logger, now func() time.Time) (*store.Store, error) {
	return store.Open(ctx, store.Config{
		DatabaseURL:    settings.Database.URL,
		MaxConnections: settings.Database.MaxConnections,
		PhoneHashKey:   []byte(settings.PhoneHashSecret),
		Logger:         logger,
		Now:            now,
	})
}

// New builds an App. It starts no goroutine and opens no connection.
func New(options Options) (*App, error) {
	app := &App{
		options:      options,
		metrics:      metrics.New(options.Store.PoolStats),
		hub:          &live.Hub{},
		shuttingDown: make(chan struct{}),
	}
	var err error
	app.queue, err = notify.NewQueue(notify.Config{
		RedisURL:    options.Config.RedisURL,
		QueuePrefix: options.Config.QueuePrefix,
		Store:       options.Store,
		Push:        options.Providers.Push,
		Mail:        options.Providers.Mail,
		Metrics:     app.metrics,
		Logger:      options.Logger,
		Now:         options.Now,
	})
	if err != nil {
		return nil, err
	}
	if app.Handler, err = app.buildHandler(); err != nil {
		return nil, err
	}
	return app, nil
}
