package store

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// apiKeyPrefix lets a secret scanner recognise a key.
const apiKeyPrefix = "rozkaam_"

type apiKeyRow struct {
	model.APIKey
	KeyHash []byte
}

// AuthenticateAPIKey returns the unrevoked key with this secret, or model.ErrInvalidAPIKey.
func (s *Store) AuthenticateAPIKey(ctx context.Context, secret string) (model.APIKey, error) {
	var key model.APIKey
	err := s.db.WithContext(ctx).Take(&key, "key_hash = ? AND revoked_at IS NULL", model.HashAPIKey(secret)).Error
	if isNotFound(err) {
		return model.APIKey{}, model.ErrInvalidAPIKey
	}
	return key, err
}

// CreateAPIKey returns a new key and its secret, of which only the hash is stored.
func (s *Store) CreateAPIKey(ctx context.Context, name string, role model.APIKeyRole) (model.APIKey, string, error) {
	secret := apiKeyPrefix + rand.Text()
	row := newAPIKeyRow(name, role, secret)
	err := s.db.WithContext(ctx).Table("api_keys").Create(&row).Error
	return row.APIKey, secret, err
}

// InstallAPIKey stores a key with the given secret, unless a key with that secret exists.
func (s *Store) InstallAPIKey(ctx context.Context, name string, role model.APIKeyRole, secret string) error {
	row := newAPIKeyRow(name, role, secret)
	return s.db.WithContext(ctx).Table("api_keys").Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
}

// ListAPIKeys returns every key, revoked ones included, oldest first.
func (s *Store) ListAPIKeys(ctx context.Context) ([]model.APIKey, error) {
	var keys []model.APIKey
	err := s.db.WithContext(ctx).Order("created_at, id").Find(&keys).Error
	return keys, err
}

// RevokeAPIKey makes a key invalid from the next request on. An unknown ID is model.ErrNotFound.
func (s *Store) RevokeAPIKey(ctx context.Context, keyID uuid.UUID) error {
	result := s.db.WithContext(ctx).Model(&model.APIKey{}).Where("id = ?", keyID).
		Update("revoked_at", gorm.Expr("COALESCE(revoked_at, ?)", s.now()))
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return result.Error
}

func newAPIKeyRow(name string, role model.APIKeyRole, secret string) apiKeyRow {
	return apiKeyRow{APIKey: model.APIKey{ID: model.NewID(), Name: name, Role: role}, KeyHash: model.HashAPIKey(secret)}
}
