package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// GetProfile returns a worker's profile, or model.ErrNotFound before the first save.
func (s *Store) GetProfile(ctx context.Context, workerID uuid.UUID) (model.Profile, error) {
	return getProfile(s.db.WithContext(ctx), workerID)
}

// SaveProfile creates or replaces a worker's profile. The first save for a phone number grants
// the joining bonus, and only that save applies input.ReferralCode.
func (s *Store) SaveProfile(
	ctx context.Context, workerID uuid.UUID, input model.ProfileInput, referralRewardRupees int,
) (model.SavedProfile, error) {
	var saved model.SavedProfile
	err := s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockWorker(tx, workerID, forUpdate); err != nil {
			return err
		}
		if err := writeProfile(tx, workerID, input); err != nil {
			return err
		}
		isFirstSave, err := grantJoiningBonus(tx, workerID)
		if err != nil {
			return err
		}
		if isFirstSave {
			if err := applyReferral(tx, workerID, input.ReferralCode, referralRewardRupees); err != nil {
				return err
			}
		}
		if saved.BonusGranted, err = hasJoiningBonus(tx, workerID); err != nil {
			return err
		}
		if saved.ReferralApplied, err = isReferredByCode(tx, workerID, input.ReferralCode); err != nil {
			return err
		}
		saved.Profile, err = getProfile(tx, workerID)
		return err
	})
	return saved, err
}

func getProfile(tx *gorm.DB, workerID uuid.UUID) (model.Profile, error) {
	var profile model.Profile
	err := tx.Table("worker_profiles").Select("worker_profiles.*, users.phone").
		Joins("JOIN users ON users.id = worker_profiles.user_id").
		Take(&profile, "worker_profiles.user_id = ?", workerID).Error
	return profile, translateNotFound(err)
}

func writeProfile(tx *gorm.DB, workerID uuid.UUID, input model.ProfileInput) error {
	var stored model.WorkerProfile
	err := tx.Take(&stored, "user_id = ?", workerID).Error
	if isNotFound(err) {
		return insertProfile(tx, workerID, input)
	}
	if err != nil {
		return err
	}

	// A map, because an update from a struct skips zero values.
	columns := map[string]any{
		"name":             input.Name,
		"trade":            input.Trade,
		"trade_other":      input.TradeOther,
		"experience_years": input.ExperienceYears,
		"expected_wage":    input.ExpectedWage,
		"lat":              input.Home.Lat,
		"lng":              input.Home.Lng,
		"locality":         input.Locality,
	}
	if stored.AadhaarVerified && stored.Name != input.Name {
		columns["aadhaar_verified"] = false
		columns["aadhaar_last4"] = nil
		columns["aadhaar_reference"] = nil
		columns["aadhaar_consented_at"] = nil
		columns["verified_at"] = nil
	}
	return tx.Model(&model.WorkerProfile{}).Where("user_id = ?", workerID).Updates(columns).Error
}

// insertProfile repeats until the random invite code is unique.
func insertProfile(tx *gorm.DB, workerID uuid.UUID, input model.ProfileInput) error {
	skipDuplicateCode := clause.OnConflict{Columns: []clause.Column{{Name: "invite_code"}}, DoNothing: true}
	for {
		result := tx.Clauses(skipDuplicateCode).Create(&model.WorkerProfile{
			UserID:          workerID,
			Name:            input.Name,
			Trade:           input.Trade,
			TradeOther:      input.TradeOther,
			ExperienceYears: input.ExperienceYears,
			ExpectedWage:    input.ExpectedWage,
			Lat:             input.Home.Lat,
			Lng:             input.Home.Lng,
			Locality:        input.Locality,
			InviteCode:      model.NewInviteCode(),
		})
		if result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
	}
}
