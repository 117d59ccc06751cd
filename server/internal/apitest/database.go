package apitest

import (
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
)

type database struct {
	// DB is a pool of two connections, separate from the store's. Its placeholders are $1, $2.
	DB *pgxpool.Pool
}

func (s *Server) openDatabase() {
	config, err := pgxpool.ParseConfig(s.DatabaseURL)
	require.NoError(s.T, err)
	config.MaxConns = 2
	s.DB, err = pgxpool.NewWithConfig(s.T.Context(), config)
	require.NoError(s.T, err)
	s.T.Cleanup(s.DB.Close)
}

// Exec runs an SQL statement.
func (s *Server) Exec(statement string, args ...any) {
	s.T.Helper()
	_, err := s.DB.Exec(s.T.Context(), statement, args...)
	require.NoError(s.T, err)
}

// CountRows returns the result of "SELECT count(*) FROM " + from.
func (s *Server) CountRows(from string, args ...any) int {
	s.T.Helper()
	return QueryValue[int](s, "SELECT count(*) FROM "+from, args...)
}

// QueryValue returns the result of a query for one column and exactly one row.
func QueryValue[T any](s *Server, query string, args ...any) T {
	s.T.Helper()
	values := QueryColumn[T](s, query, args...)
	require.Len(s.T, values, 1)
	return values[0]
}

// QueryColumn returns the result of a query for one column.
func QueryColumn[T any](s *Server, query string, args ...any) []T {
	s.T.Helper()
	rows, err := s.DB.Query(s.T.Context(), query, args...)
	require.NoError(s.T, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(s.T, err)
	return values
}

// DumpRows returns, by table, the text of each row that matches the regular expression pattern.
// It reads every table, so it covers a new one too.
func (s *Server) DumpRows(pattern string) map[string][]string {
	s.T.Helper()
	rowsByTable := map[string][]string{}
	for _, table := range QueryColumn[string](s, "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'") {
		query := "SELECT to_json(source)::text FROM " + table + " source WHERE to_json(source)::text ~ $1 ORDER BY 1"
		if rows := QueryColumn[string](s, query, pattern); len(rows) > 0 {
			rowsByTable[table] = rows
		}
	}
	return rowsByTable
}
