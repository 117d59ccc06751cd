package store

import (
	"context"

	"rozkaam/server/internal/model"
)

// AuthenticateAPIKey returns the unrevoked key with this secret, or model.ErrInvalidAPIKey.
func (s *Store) AuthenticateAPIKey(ctx context.Context, secret string) (model.APIKey, error) {
	var key model.APIKey
	err := s.db.WithContext(ctx).Take(&key, "key_hash = ? AND revoked_at IS NULL", model.HashAPIKey(secret)).Error
	if isNotFound(err) {
		return model.APIKey{}, model.ErrInvalidAPIKey
	}
	return key, err
}
