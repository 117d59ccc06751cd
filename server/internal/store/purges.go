package store

import (
	"context"
	"time"

	"rozkaam/server/internal/model"
)

// rateLimitRetention is the longest window that a model.RateLimit may have.
const rateLimitRetention = 24 * time.Hour

// PurgeSignInCodes deletes up to limit expired codes and returns their number.
func (s *Store) PurgeSignInCodes(ctx context.Context, limit int) (int, error) {
	return s.deleteBatch(ctx, `
		DELETE FROM sign_in_codes WHERE phone_hash = ANY(ARRAY(
			SELECT phone_hash FROM sign_in_codes WHERE expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))`,
		s.now(), limit)
}

// PurgeAadhaarChallenges deletes up to limit expired challenges and returns their number.
func (s *Store) PurgeAadhaarChallenges(ctx context.Context, limit int) (int, error) {
	return s.deleteBatch(ctx, `
		DELETE FROM aadhaar_challenges WHERE user_id = ANY(ARRAY(
			SELECT user_id FROM aadhaar_challenges WHERE expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))`,
		s.now(), limit)
}

// PurgeSessions deletes up to limit expired sessions, with their device tokens, and returns their
// number. It also locks each user, so that the cascade never waits for an account deletion.
func (s *Store) PurgeSessions(ctx context.Context, limit int) (int, error) {
	return s.deleteBatch(ctx, `
		DELETE FROM sessions WHERE id = ANY(ARRAY(
			SELECT sessions.id FROM sessions JOIN users ON users.id = sessions.user_id
			WHERE expires_at <= ? LIMIT ?
			FOR SHARE OF users SKIP LOCKED FOR UPDATE OF sessions SKIP LOCKED))`,
		s.now(), limit)
}

// PurgeRateLimitEvents deletes up to limit events that no window counts and returns their number.
func (s *Store) PurgeRateLimitEvents(ctx context.Context, limit int) (int, error) {
	return s.deleteBatch(ctx, `
		DELETE FROM rate_limit_events WHERE id = ANY(ARRAY(
			SELECT id FROM rate_limit_events WHERE occurred_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))`,
		s.now().Add(-rateLimitRetention), limit)
}

// PurgeNotifications deletes up to limit notifications older than model.NotificationRetention, and
// returns their count.
func (s *Store) PurgeNotifications(ctx context.Context, limit int) (int, error) {
	return s.deleteBatch(ctx, `
		DELETE FROM notifications WHERE id = ANY(ARRAY(
			SELECT id FROM notifications WHERE created_at < ? LIMIT ? FOR UPDATE SKIP LOCKED))`,
		s.now().Add(-model.NotificationRetention), limit)
}

func (s *Store) deleteBatch(ctx context.Context, statement string, cutoff time.Time, limit int) (int, error) {
	result := s.db.WithContext(ctx).Exec(statement, cutoff, limit)
	return int(result.RowsAffected), result.Error
}
