package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// SaveEmployer registers the employer of phone, or updates the existing one. A nil verified is
// false for a new employer and unchanged for an existing one.
func (s *Store) SaveEmployer(ctx context.Context, phone, name string, verified *bool) (model.Employer, error) {
	var employer model.Employer
	err := s.transact(ctx, func(tx *gorm.DB) error {
		userID, err := s.registerActiveUser(tx, phone, model.AppKindEmployer)
		if err != nil {
			return err
		}
		return tx.Raw(`
			INSERT INTO employers (id, name, verified) VALUES (@id, @name, COALESCE(@verified, false))
			ON CONFLICT (id) DO UPDATE SET name = excluded.name, verified = COALESCE(@verified, employers.verified)
			RETURNING *`,
			map[string]any{"id": userID, "name": name, "verified": verified}).Scan(&employer).Error
	})
	return employer, err
}

// SaveProfessional reserves phone for the professional app and returns the ID of its user.
func (s *Store) SaveProfessional(ctx context.Context, phone string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := s.transact(ctx, func(tx *gorm.DB) (err error) {
		userID, err = s.registerActiveUser(tx, phone, model.AppKindProfessional)
		return err
	})
	return userID, err
}

func (s *Store) registerActiveUser(tx *gorm.DB, phone string, appKind model.AppKind) (uuid.UUID, error) {
	user, err := s.registerUser(tx, phone, appKind)
	if err == nil && user.Status == model.UserStatusSuspended {
		return uuid.Nil, model.ErrAccountSuspended
	}
	return user.ID, err
}

// checkEmployerActive returns model.ErrAccountSuspended when the employer is suspended.
func checkEmployerActive(tx *gorm.DB, employerID uuid.UUID) error {
	err := tx.Select("id").Take(&model.User{}, "id = ? AND status = 'active'", employerID).Error
	if isNotFound(err) {
		return model.ErrAccountSuspended
	}
	return err
}

// checkEmployerExists returns model.ErrNotFound unless employerID is the ID of an employer.
func checkEmployerExists(tx *gorm.DB, employerID uuid.UUID) error {
	return translateNotFound(tx.Take(&model.Employer{}, "id = ?", employerID).Error)
}
