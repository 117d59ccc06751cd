// Package store holds all database access. An exported method is one transaction; an unexported
// function that takes tx is a step of one.
package store

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

const (
	defaultMaxConnections = 10
	connectTimeout        = 5 * time.Second
)

// errInvalidDatabaseURL replaces the parser's error, whose text can hold the password.
var errInvalidDatabaseURL = errors.New("the database URL is not a valid PostgreSQL connection string")

// Config holds the arguments of Open. Only DatabaseURL is required.
type Config struct {
	DatabaseURL string
	// MaxConnections bounds the pool. The default is 10.
	MaxConnections int
	// PhoneHashKey is the HMAC key of phone records and rate-limit subjects.
	PhoneHashKey []byte
	Logger       *slog.Logger
	Now          func() time.Time
}

// Store is a connection pool to the database.
type Store struct {
	db *gorm.DB
	// pool backs db. The queries of GET /jobs use it directly, to avoid reflection.
	pool         *pgxpool.Pool
	phoneHashKey []byte
	clock        func() time.Time
}

// Open connects to the database and verifies the connection.
func Open(ctx context.Context, config Config) (*Store, error) {
	if config.Logger == nil {
		config.Logger = slog.Default()
	}
	if config.Now == nil {
		config.Now = time.Now
	}
	pool, err := openPool(ctx, config)
	if err != nil {
		return nil, err
	}
	s := &Store{pool: pool, phoneHashKey: config.PhoneHashKey, clock: config.Now}
	s.db, err = gorm.Open(postgres.New(postgres.Config{Conn: stdlib.OpenDBFromPool(pool)}), &gorm.Config{
		Logger:                 queryLogger{config.Logger},
		NowFunc:                s.now,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to the database: %w", err)
	}
	return s, nil
}

func openPool(ctx context.Context, config Config) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(config.DatabaseURL)
	if err != nil {
		return nil, errInvalidDatabaseURL
	}
	poolConfig.MaxConns = defaultMaxConnections
	if config.MaxConnections > 0 {
		poolConfig.MaxConns = int32(config.MaxConnections)
	}
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	// Dates are passed as midnight UTC, so a cast in any other zone would shift them.
	poolConfig.ConnConfig.RuntimeParams["timezone"] = "UTC"
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// Close closes every connection.
func (s *Store) Close() {
	if db, err := s.db.DB(); err == nil {
		db.Close()
	}
	s.pool.Close()
}

// Ping verifies that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

// PoolStats returns the counters of the connection pool.
func (s *Store) PoolStats() *pgxpool.Stat {
	return s.pool.Stat()
}

// now returns the current time at PostgreSQL's precision. A step reads it as tx.NowFunc().
func (s *Store) now() time.Time {
	return s.clock().UTC().Truncate(time.Microsecond)
}

func (s *Store) transact(ctx context.Context, steps func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(steps)
}
