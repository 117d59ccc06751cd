package storetest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"

	"rozkaam/server/internal/store"
)

// prepareTemplate returns the name of a migrated database to clone. The name holds a hash of the
// migrations, so test runs share the template until a migration changes.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	name, err := getTemplateName()
	if err != nil {
		return "", err
	}
	conn, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return "", err
	}
	defer conn.Close(ctx)

	// go test runs packages as separate processes. Closing conn releases the lock.
	if _, err := conn.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	// The rename publishes only a template whose migrations all succeeded.
	pendingName := name + "_pending"
	if err := createMigratedDatabase(ctx, pendingName); err != nil {
		return "", err
	}
	_, err = conn.Exec(ctx, "ALTER DATABASE "+pendingName+" RENAME TO "+name)
	return name, err
})

func getTemplateName() (string, error) {
	paths, err := fs.Glob(store.Migrations, "migrations/*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := store.Migrations.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("rozkaam_template_%x", hash.Sum(nil)[:6]), nil
}

func createMigratedDatabase(ctx context.Context, name string) error {
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return err
	}
	if err := store.CreateDatabaseIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	s, err := store.Open(ctx, store.Config{DatabaseURL: databaseURL})
	if err != nil {
		return err
	}
	defer s.Close()
	return s.Migrate(ctx)
}
