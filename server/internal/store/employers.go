package store

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// SaveEmployer registers the employer of phone, or updates the existing one. A nil verified is
// false for a new employer and unchanged for an existing one.
func (s *Store) SaveEmployer(ctx context.Context, phone, name string, verified *bool) (model.Employer, error) {
	var employer model.Employer
	err := s.transact(ctx, func(tx *gorm.DB) error {
		user, err := s.registerActiveUser(tx, phone, model.AppKindEmployer)
		if err != nil {
			return err
		}
		var stored model.Employer
		if err := tx.Find(&stored, "id = ?", user.ID).Error; err != nil {
			return err
		}
		employer = model.Employer{ID: user.ID, Name: name, Verified: *cmp.Or(verified, &stored.Verified)}
		if employer == stored {
			return nil
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&employer).Error; err != nil {
			return err
		}
		return publishEmployerChange(tx, employer.ID)
	})
	return employer, err
}

// publishEmployerChange publishes to the applicants and invitees of the employer's ongoing jobs.
func publishEmployerChange(tx *gorm.DB, employerID uuid.UUID) error {
	jobIDs, err := listOngoingJobIDs(tx, employerID)
	if err != nil {
		return err
	}
	workerIDs, err := lockJobWorkers(tx, jobIDs)
	if err != nil {
		return err
	}
	return publishJobChange(tx, workerIDs)
}

// listOngoingJobIDs returns the employer's jobs that have neither ended nor been cancelled.
func listOngoingJobIDs(tx *gorm.DB, employerID uuid.UUID) ([]uuid.UUID, error) {
	var jobIDs []uuid.UUID
	err := tx.Model(&model.Job{}).
		Where("employer_id = ? AND last_date >= ? AND NOT cancelled", employerID, model.IndiaDate(tx.NowFunc())).
		Pluck("id", &jobIDs).Error
	return jobIDs, err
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
