package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// DescribeError returns a description of err that is safe to log. The text of an error can hold
// a request value, so the description has only error types, codes and schema names.
func DescribeError(err error) string {
	var postgresError *pgconn.PgError
	if errors.As(err, &postgresError) {
		return strings.TrimSpace(fmt.Sprintf("SQLSTATE %s %s %s %s", postgresError.Code,
			postgresError.Routine, postgresError.TableName, postgresError.ConstraintName))
	}
	var networkError *net.OpError
	if errors.As(err, &networkError) {
		return networkError.Error()
	}
	for _, known := range []error{context.Canceled, context.DeadlineExceeded} {
		if errors.Is(err, known) {
			return known.Error()
		}
	}
	var typeNames []string
	for ; err != nil; err = errors.Unwrap(err) {
		typeNames = append(typeNames, fmt.Sprintf("%T", err))
	}
	return strings.Join(typeNames, ": ")
}

// IsTransient reports whether err is a lost connection, a timeout or a conflict between
// transactions, after which the same request can succeed.
func IsTransient(err error) bool {
	var postgresError *pgconn.PgError
	if errors.As(err, &postgresError) {
		// Connection exception, transaction rollback, insufficient resources, operator intervention.
		class := postgresError.Code[:2]
		return class == "08" || class == "40" || class == "53" || class == "57"
	}
	var networkError net.Error
	var connectError *pgconn.ConnectError
	return errors.As(err, &networkError) || errors.As(err, &connectError) ||
		errors.Is(err, context.Canceled) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, sql.ErrTxDone) || pgconn.SafeToRetry(err)
}

func isNotFound(err error) bool {
	return errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows)
}

// translateNotFound returns model.ErrNotFound for a missing row, and any other err unchanged.
func translateNotFound(err error) error {
	if isNotFound(err) {
		return model.ErrNotFound
	}
	return err
}
