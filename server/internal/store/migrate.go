package store

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// Migrations holds the numbered SQL files, in the directory "migrations".
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate applies the pending migrations. An advisory lock serialises concurrent callers.
func (s *Store) Migrate(ctx context.Context) error {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// HasPendingMigrations reports whether the schema is older than this binary.
func (s *Store) HasPendingMigrations(ctx context.Context) (bool, error) {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return false, err
	}
	return provider.HasPending(ctx)
}

func (s *Store) newMigrationProvider() (*goose.Provider, error) {
	db, err := s.db.DB()
	if err != nil {
		return nil, err
	}
	files, err := fs.Sub(Migrations, "migrations")
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, db, files, goose.WithSessionLocker(locker))
}

// CreateDatabaseIfMissing creates the database of databaseURL through the database "postgres".
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return errInvalidDatabaseURL
	}
	name := config.Database
	config.Database = "postgres"
	config.ConnectTimeout = connectTimeout
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer conn.Close(ctx)

	var exists bool
	err = conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	if err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
