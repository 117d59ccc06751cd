package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"rozkaam/server/internal/schedule"
	"rozkaam/server/internal/store"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 20 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	shutdownTimeout   = 20 * time.Second
)

// Listeners holds the sockets of an App.
type Listeners struct {
	API     net.Listener
	Metrics net.Listener
}

// Listen binds the configured addresses.
func (app *App) Listen(ctx context.Context) (Listeners, error) {
	var listenConfig net.ListenConfig
	apiListener, err := listenConfig.Listen(ctx, "tcp", app.options.Config.HTTPAddr)
	if err != nil {
		return Listeners{}, fmt.Errorf("bind HTTP_ADDR: %w", err)
	}
	metricsListener, err := listenConfig.Listen(ctx, "tcp", app.options.Config.MetricsAddr)
	if err != nil {
		apiListener.Close()
		return Listeners{}, fmt.Errorf("bind METRICS_ADDR: %w", err)
	}
	return Listeners{API: apiListener, Metrics: metricsListener}, nil
}

// Serve runs the HTTP servers and the background work until ctx is done. It then stops accepting
// connections and waits for the running requests and tasks. An App serves only once.
func (app *App) Serve(ctx context.Context, listeners Listeners) error {
	// The subscription precedes the first request, so that no client misses an update.
	// It is bounded by the connect timeout, and a shutdown during it is not a failure.
	events, err := app.options.Store.Listen(context.WithoutCancel(ctx))
	if err != nil {
		return errors.Join(err, listeners.API.Close(), listeners.Metrics.Close())
	}
	logger := app.options.Logger
	group, ctx := errgroup.WithContext(ctx)
	context.AfterFunc(ctx, func() { close(app.shuttingDown) })

	group.Go(func() error { return serveHTTP(ctx, listeners.API, app.Handler, logger) })
	group.Go(func() error { return serveHTTP(ctx, listeners.Metrics, app.metrics.NewHandler(), logger) })
	group.Go(func() error { return app.queue.Run(ctx) })
	group.Go(func() error { return schedule.Run(ctx, logger, app.buildTasks()...) })
	group.Go(func() error {
		events.Run(ctx, logger, store.EventHandlers{
			OnLiveUpdate: app.hub.Publish,
			OnDelivery:   app.queue.Wake,
			OnReconnect:  app.hub.InvalidateAll,
		})
		return nil
	})
	logger.Info("server started",
		"http_addr", listeners.API.Addr().String(), "metrics_addr", listeners.Metrics.Addr().String())
	defer logger.Info("server stopped")
	return group.Wait()
}

func (app *App) buildTasks() []schedule.Task {
	return append(schedule.NewMaintenanceTasks(app.options.Store),
		schedule.Task{Name: "sweep_deliveries", Spec: "@every 5s", Run: app.queue.Sweep})
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}
