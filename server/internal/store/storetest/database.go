// Package storetest gives each test its own migrated PostgreSQL database.
package storetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/store"
)

const (
	defaultServerURL = "postgres://postgres@localhost:5432/postgres?sslmode=disable"
	// MaxConnections is the pool size of a store in a test.
	MaxConnections = 4
	// maxConcurrentTests keeps all packages together under PostgreSQL's default 100 connections.
	maxConcurrentTests = 3
)

var (
	testSemaphore = make(chan struct{}, maxConcurrentTests)
	admittedTests sync.Map
)

// CreateDatabase returns the URL of a new migrated database, which is dropped after the test.
// The server is TEST_DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := prepareTemplate()
	require.NoError(t, err, "prepare the template database on the server of TEST_DATABASE_URL")
	return CreateDatabaseWith(t, "TEMPLATE "+template)
}

// CreateDatabaseWith is CreateDatabase without migrations and with options for CREATE DATABASE.
func CreateDatabaseWith(t testing.TB, options string) string {
	t.Helper()
	admitTest(t)
	name := "rozkaam_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeOnServer("CREATE DATABASE "+name+" "+options))
	t.Cleanup(func() { require.NoError(t, executeOnServer("DROP DATABASE "+name+" WITH (FORCE)")) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// Open opens a store that is closed after the test. Without config.DatabaseURL it creates a database.
func Open(t testing.TB, config store.Config) *store.Store {
	t.Helper()
	if config.DatabaseURL == "" {
		config.DatabaseURL = CreateDatabase(t)
	}
	config.MaxConnections = cmp.Or(config.MaxConnections, MaxConnections)
	s, err := store.Open(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(s.Close)
	return s
}

// admitTest blocks until fewer than maxConcurrentTests other tests hold a database.
func admitTest(t testing.TB) {
	if _, admitted := admittedTests.LoadOrStore(t, true); admitted {
		return
	}
	testSemaphore <- struct{}{}
	t.Cleanup(func() {
		admittedTests.Delete(t)
		<-testSemaphore
	})
}

func getServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL)
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", err
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func executeOnServer(statement string) error {
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	return err
}
