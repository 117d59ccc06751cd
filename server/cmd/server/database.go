package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"rozkaam/server/internal/config"
	"rozkaam/server/internal/store"
)

// runWithDatabase passes the store to an operator command, which needs only DATABASE_URL.
func runWithDatabase(ctx context.Context, run func(*store.Store) error) error {
	settings, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, store.Config{DatabaseURL: settings.URL, MaxConnections: settings.MaxConnections})
	if err != nil {
		return err
	}
	defer database.Close()
	return run(database)
}

// runWithMigratedDatabase is runWithDatabase for a command that needs the current schema.
func runWithMigratedDatabase(ctx context.Context, run func(*store.Store) error) error {
	return runWithDatabase(ctx, func(database *store.Store) error {
		if err := checkSchemaCurrent(ctx, database); err != nil {
			return err
		}
		return run(database)
	})
}

func checkSchemaCurrent(ctx context.Context, database *store.Store) error {
	hasPending, err := database.HasPendingMigrations(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database has pending migrations: run the migrate command first")
	}
	return nil
}
