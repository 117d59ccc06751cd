package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgconn"

	"rozkaam/server/dev/seed"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/config"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

const (
	sqlStateClassAuthorization    = "28"
	sqlStateInsufficientPrivilege = "42501"

	databaseURLExample = "  export DATABASE_URL='postgres://USER:PASSWORD@localhost:5432/rozkaam_dev?sslmode=disable'"
)

func openDatabase(ctx context.Context, settings config.Server, logger *slog.Logger) (*store.Store, error) {
	if err := store.CreateDatabaseIfMissing(ctx, settings.Database.URL); err != nil {
		return nil, explainDatabaseError(err)
	}
	return app.OpenStore(ctx, settings, logger, time.Now)
}

func prepareDatabase(ctx context.Context, databaseURL string, database *store.Store) error {
	if err := app.Migrate(ctx, database); err != nil {
		return err
	}
	if err := database.InstallAPIKey(ctx, "dev partner", model.APIKeyRolePartner, partnerKey); err != nil {
		return fmt.Errorf("install the partner key: %w", err)
	}
	if err := database.InstallAPIKey(ctx, "dev moderator", model.APIKeyRoleModerator, moderatorKey); err != nil {
		return fmt.Errorf("install the moderator key: %w", err)
	}
	return seed.Load(ctx, databaseURL, database, time.Now())
}

// explainDatabaseError prefixes err with what the developer has to do.
func explainDatabaseError(err error) error {
	var advice string
	postgresError, isFromServer := errors.AsType[*pgconn.PgError](err)
	_, isFromConnect := errors.AsType[*pgconn.ConnectError](err)
	switch {
	case isFromServer && strings.HasPrefix(postgresError.Code, sqlStateClassAuthorization):
		advice = "PostgreSQL refused the login. Set DATABASE_URL to a role that may create databases:"
	case isFromServer && postgresError.Code == sqlStateInsufficientPrivilege:
		advice = "This PostgreSQL role may not create databases. Grant it CREATEDB, or set DATABASE_URL to another:"
	case isFromConnect:
		advice = "PostgreSQL is not reachable. Start it (`sudo service postgresql start` on Linux,\n" +
			"`brew services start postgresql` on macOS), or set DATABASE_URL to where it runs:"
	default:
		return err
	}
	return fmt.Errorf("\n%s\n\n%s\n\nCause: %w", advice, databaseURLExample, err)
}
