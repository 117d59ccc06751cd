package main

import (
	"context"
	"log/slog"
	"os"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"

	"rozkaam/server/internal/app"
	"rozkaam/server/internal/config"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background work",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load[config.Production](os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.Server.LogLevel}))
	providers, err := newProviders(settings, logger)
	if err != nil {
		return err
	}
	database, err := app.OpenStore(ctx, settings.Server, logger, time.Now)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := checkSchemaCurrent(ctx, database); err != nil {
		return err
	}

	application, err := app.New(app.Options{
		Config:     settings.Server,
		Store:      database,
		Providers:  providers,
		BcryptCost: bcrypt.DefaultCost,
		Logger:     logger,
		Now:        time.Now,
	})
	if err != nil {
		return err
	}
	listeners, err := application.Listen(ctx)
	if err != nil {
		return err
	}
	return application.Serve(ctx, listeners)
}
