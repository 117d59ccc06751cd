package store

import (
	"context"

	"rozkaam/server/internal/model"
)

// CheckRateLimit returns model.ErrRateLimited when limit is exhausted. It records no event.
func (s *Store) CheckRateLimit(ctx context.Context, limit model.RateLimit) error {
	wait, err := getRateLimitWait(s.db.WithContext(ctx), s.getBucket(limit), limit)
	if wait > 0 {
		return model.NewRateLimitError(wait)
	}
	return err
}
