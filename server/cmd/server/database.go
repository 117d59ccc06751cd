package main

import (
	"context"
	"os"

	"rozkaam/server/internal/config"
	"rozkaam/server/internal/store"
)

// openDatabase opens the store of an operator command, which needs only DATABASE_URL.
func openDatabase(ctx context.Context) (*store.Store, error) {
	settings, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return nil, err
	}
	return store.Open(ctx, store.Config{DatabaseURL: settings.URL, MaxConnections: settings.MaxConnections})
}
