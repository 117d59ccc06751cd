package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// SaveAadhaarChallenge replaces the worker's challenge and records the current time as consent.
func (s *Store) SaveAadhaarChallenge(
	ctx context.Context, workerID uuid.UUID, reference, last4 string, lifetime time.Duration,
) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockWorker(tx, workerID, forShare); err != nil {
			return err
		}
		now := tx.NowFunc()
		replace := clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, UpdateAll: true}
		return tx.Clauses(replace).Create(&model.AadhaarChallenge{
			UserID: workerID, Reference: reference, Last4: last4, ConsentedAt: now, ExpiresAt: now.Add(lifetime),
		}).Error
	})
}

// GetAadhaarChallenge returns the worker's unexpired challenge, or model.ErrAadhaarCodeExpired.
func (s *Store) GetAadhaarChallenge(ctx context.Context, workerID uuid.UUID) (model.AadhaarChallenge, error) {
	var challenge model.AadhaarChallenge
	err := s.db.WithContext(ctx).Take(&challenge, "user_id = ? AND expires_at > ?", workerID, s.now()).Error
	if isNotFound(err) {
		return model.AadhaarChallenge{}, model.ErrAadhaarCodeExpired
	}
	return challenge, err
}

// DeleteAadhaarChallenge removes the worker's challenge.
func (s *Store) DeleteAadhaarChallenge(ctx context.Context, workerID uuid.UUID) error {
	return deleteAadhaarChallenge(s.db.WithContext(ctx), workerID)
}

// SaveAadhaarVerification marks the profile as verified. It returns model.ErrAadhaarNameMismatch
// when the profile's name is no longer comparedName.
func (s *Store) SaveAadhaarVerification(
	ctx context.Context, challenge model.AadhaarChallenge, comparedName string,
) (model.Profile, error) {
	var profile model.Profile
	err := s.transact(ctx, func(tx *gorm.DB) (err error) {
		if err := lockWorker(tx, challenge.UserID, forUpdate); err != nil {
			return err
		}
		result := tx.Model(&model.WorkerProfile{}).Where("user_id = ? AND name = ?", challenge.UserID, comparedName).
			Updates(map[string]any{
				"aadhaar_verified":     true,
				"aadhaar_last4":        challenge.Last4,
				"aadhaar_reference":    challenge.Reference,
				"aadhaar_consented_at": challenge.ConsentedAt,
				"verified_at":          tx.NowFunc(),
			})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return model.ErrAadhaarNameMismatch
		}
		if err := deleteAadhaarChallenge(tx, challenge.UserID); err != nil {
			return err
		}
		if profile, err = getProfile(tx, challenge.UserID); err != nil {
			return err
		}
		return publishUpdate(tx, challenge.UserID, model.LiveProfile)
	})
	return profile, err
}

func deleteAadhaarChallenge(tx *gorm.DB, workerID uuid.UUID) error {
	return tx.Delete(&model.AadhaarChallenge{}, "user_id = ?", workerID).Error
}
