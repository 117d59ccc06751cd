package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

func TestMigrateLeavesNoPendingMigration(t *testing.T) {
	t.Parallel()
	s := storetest.Open(t, store.Config{DatabaseURL: storetest.CreateDatabaseWith(t, "TEMPLATE template0")})
	pendingBefore, err := s.HasPendingMigrations(t.Context())
	require.NoError(t, err)

	require.NoError(t, s.Migrate(t.Context()))

	pendingAfter, err := s.HasPendingMigrations(t.Context())
	require.NoError(t, err)
	assert.True(t, pendingBefore)
	assert.False(t, pendingAfter)
}

func TestInvalidDatabaseURLIsRefusedWithoutItsPassword(t *testing.T) {
	_, err := store.Open(t.Context(), store.Config{DatabaseURL: "postgres://user:secret-password@localhost:port/db"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-password")
}

func TestTerminatedConnectionIsTransient(t *testing.T) {
	t.Parallel()
	s := storetest.Open(t, store.Config{})

	err := s.GetDB().Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, store.IsTransient(err), "%v", err)
	assert.NoError(t, s.Ping(t.Context()))
}

func TestInvalidStatementIsNotTransient(t *testing.T) {
	t.Parallel()
	s := storetest.Open(t, store.Config{})

	err := s.GetDB().Exec("SELECT 1 / 0").Error

	require.Error(t, err)
	assert.False(t, store.IsTransient(err))
}
