package store

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
	"gorm.io/gorm/utils"
)

const slowQueryThreshold = 500 * time.Millisecond

// queryLogger logs failed and slow queries by source location. It never logs the SQL, because
// GORM interpolates the values into it.
type queryLogger struct {
	logger *slog.Logger
}

func (l queryLogger) LogMode(logger.LogLevel) logger.Interface { return l }

func (l queryLogger) Info(context.Context, string, ...any) {}

func (l queryLogger) Warn(ctx context.Context, format string, _ ...any) {
	l.logger.WarnContext(ctx, "gorm warning", "format", format)
}

func (l queryLogger) Error(ctx context.Context, format string, _ ...any) {
	l.logger.ErrorContext(ctx, "gorm error", "format", format)
}

func (l queryLogger) Trace(ctx context.Context, start time.Time, _ func() (string, int64), err error) {
	duration := time.Since(start)
	switch {
	case err != nil && !isNotFound(err) && !errors.Is(err, context.Canceled):
		l.logger.ErrorContext(ctx, "query failed", "caller", utils.FileWithLineNum(), "error", DescribeError(err))
	case duration >= slowQueryThreshold:
		l.logger.WarnContext(ctx, "slow query", "caller", utils.FileWithLineNum(), "duration_ms", duration.Milliseconds())
	}
}
