package store

import (
	"context"
	"encoding/hex"
	"slices"
	"time"

	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

type rateLimitEvent struct {
	ID         int64
	Bucket     string
	OccurredAt time.Time
}

// RateLimitReceipt identifies the events that one ConsumeRateLimits call recorded.
type RateLimitReceipt struct {
	eventIDs []int64
}

// ConsumeRateLimits records one event against each limit. When any limit is exhausted it records
// none and returns model.ErrRateLimited with the longest wait.
func (s *Store) ConsumeRateLimits(ctx context.Context, limits ...model.RateLimit) (RateLimitReceipt, error) {
	var receipt RateLimitReceipt
	err := s.transact(ctx, func(tx *gorm.DB) (err error) {
		receipt, err = s.consumeRateLimits(tx, limits...)
		return err
	})
	return receipt, err
}

// CheckRateLimit returns model.ErrRateLimited when limit is exhausted. It records no event.
func (s *Store) CheckRateLimit(ctx context.Context, limit model.RateLimit) error {
	wait, err := getRateLimitWait(s.db.WithContext(ctx), s.getBucket(limit), limit)
	if wait > 0 {
		return model.NewRateLimitError(wait)
	}
	return err
}

// RefundRateLimits removes the events of receipt, for an attempt that must not count.
func (s *Store) RefundRateLimits(ctx context.Context, receipt RateLimitReceipt) error {
	return s.db.WithContext(ctx).Where("id IN ?", receipt.eventIDs).Delete(&rateLimitEvent{}).Error
}

func (s *Store) consumeRateLimits(tx *gorm.DB, limits ...model.RateLimit) (RateLimitReceipt, error) {
	buckets := make([]string, len(limits))
	for index, limit := range limits {
		buckets[index] = s.getBucket(limit)
	}
	// Every caller locks in the same order, which rules out a deadlock.
	for _, bucket := range slices.Sorted(slices.Values(buckets)) {
		if err := lockAdvisoryKey(tx, bucket); err != nil {
			return RateLimitReceipt{}, err
		}
	}

	var longestWait time.Duration
	events := make([]rateLimitEvent, len(limits))
	for index, limit := range limits {
		wait, err := getRateLimitWait(tx, buckets[index], limit)
		if err != nil {
			return RateLimitReceipt{}, err
		}
		longestWait = max(longestWait, wait)
		events[index] = rateLimitEvent{Bucket: buckets[index], OccurredAt: tx.NowFunc()}
	}
	if longestWait > 0 {
		return RateLimitReceipt{}, model.NewRateLimitError(longestWait)
	}

	if err := tx.Create(&events).Error; err != nil {
		return RateLimitReceipt{}, err
	}
	var receipt RateLimitReceipt
	for _, event := range events {
		receipt.eventIDs = append(receipt.eventIDs, event.ID)
	}
	return receipt, nil
}

func (s *Store) getBucket(limit model.RateLimit) string {
	return limit.Name + ":" + hex.EncodeToString(s.hashIdentifier(limit.Subject))
}

// getRateLimitWait returns the time until bucket has room for an event, or 0 when it has.
func getRateLimitWait(tx *gorm.DB, bucket string, limit model.RateLimit) (time.Duration, error) {
	windowStart := tx.NowFunc().Add(-limit.Window)
	var event rateLimitEvent
	result := tx.Where("bucket = ? AND occurred_at > ?", bucket, windowStart).
		Order("occurred_at DESC").Offset(limit.Limit - 1).Limit(1).Find(&event)
	if result.Error != nil || result.RowsAffected == 0 {
		return 0, result.Error
	}
	return event.OccurredAt.Sub(windowStart), nil
}
