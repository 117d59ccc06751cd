package store

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rozkaam/server/internal/model"
)

const (
	listenerPingInterval   = 30 * time.Second
	listenerReconnectDelay = time.Second
)

// EventHandlers are called by a Listener, one at a time. They must not block.
type EventHandlers struct {
	OnLiveUpdate func(model.LiveUpdate)
	OnDelivery   func()
	// OnReconnect follows an interruption, during which events may have been lost.
	OnReconnect func()
}

// Listener receives the events that any server instance commits, on a connection outside the pool.
type Listener struct {
	pool *pgxpool.Pool
	conn *pgx.Conn
}

// Listen subscribes to the events. The caller must call Run, which closes the connection.
func (s *Store) Listen(ctx context.Context) (*Listener, error) {
	listener := &Listener{pool: s.pool}
	if err := listener.connect(ctx); err != nil {
		return nil, fmt.Errorf("listen for database events: %w", err)
	}
	return listener, nil
}

// Run passes events to handlers until ctx is done, and reconnects after any error.
func (listener *Listener) Run(ctx context.Context, logger *slog.Logger, handlers EventHandlers) {
	for {
		err := listener.receiveEvents(ctx, handlers)
		listener.conn.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		logger.Warn("database listener disconnected", "error", DescribeError(err))
		if !listener.reconnect(ctx) {
			return
		}
		logger.Info("database listener reconnected")
		// The interruption has probably broken the pooled connections too.
		listener.pool.Reset()
		handlers.OnReconnect()
	}
}

func (listener *Listener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(ctx, listener.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	if _, err := conn.Exec(ctx, "LISTEN "+liveUpdateChannel+"; LISTEN "+deliveryChannel); err != nil {
		conn.Close(ctx)
		return err
	}
	listener.conn = conn
	return nil
}

// reconnect retries until it succeeds. It returns false when ctx is done first.
func (listener *Listener) reconnect(ctx context.Context) bool {
	for {
		select {
		case <-ctx.Done():
			return false
		case <-time.After(listenerReconnectDelay):
			if listener.connect(ctx) == nil {
				return true
			}
		}
	}
}

func (listener *Listener) receiveEvents(ctx context.Context, handlers EventHandlers) error {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, listenerPingInterval)
		event, err := listener.conn.WaitForNotification(waitCtx)
		cancel()
		switch {
		case errors.Is(err, context.DeadlineExceeded):
			err = listener.ping(ctx)
		case err != nil:
		case event.Channel == deliveryChannel:
			handlers.OnDelivery()
		default:
			var update model.LiveUpdate
			if err = json.Unmarshal([]byte(event.Payload), &update); err == nil {
				handlers.OnLiveUpdate(update)
			}
		}
		if err != nil {
			return err
		}
	}
}

// ping detects a half-open connection, as after a failover.
func (listener *Listener) ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return listener.conn.Ping(ctx)
}
