package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// SaveProfessional reserves phone for the professional app and returns the ID of its user.
func (s *Store) SaveProfessional(ctx context.Context, phone string) (uuid.UUID, error) {
	var user model.User
	err := s.transact(ctx, func(tx *gorm.DB) (err error) {
		user, err = s.registerActiveUser(tx, phone, model.AppKindProfessional)
		return err
	})
	return user.ID, err
}
