package app

import (
	"context"

	"rozkaam/server/internal/locality"
	"rozkaam/server/internal/store"
)

// Migrate brings the schema up to date and loads the built-in towns. It is idempotent.
func Migrate(ctx context.Context, database *store.Store) error {
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	return locality.LoadTowns(ctx, database)
}
