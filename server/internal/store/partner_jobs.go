package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// ListEmployerJobs returns an employer's jobs of every status, newest first.
func (s *Store) ListEmployerJobs(
	ctx context.Context, employerID uuid.UUID, request model.PageRequest,
) (model.Page[model.Job], error) {
	db := s.db.WithContext(ctx)
	if err := checkEmployerExists(db, employerID); err != nil {
		return model.Page[model.Job]{}, err
	}
	page, err := findPage(db.Where("employer_id = ?", employerID), request,
		keyset{timeColumn: "created_at", idColumn: "id"},
		func(job model.Job) timeCursor { return timeCursor{Time: job.CreatedAt, ID: job.ID} })
	for index, job := range page.Items {
		page.Items[index].Status = job.StatusAt(s.now())
	}
	return page, err
}

// UpdateJob edits, fills or closes a job on behalf of its employer.
func (s *Store) UpdateJob(ctx context.Context, jobID uuid.UUID, update model.JobUpdate) (model.Job, error) {
	var updated model.Job
	err := s.transact(ctx, func(tx *gorm.DB) error {
		job, err := lockPartnerJob(tx, jobID, forUpdate)
		if err != nil {
			return err
		}
		if updated, err = job.WithUpdate(update, tx.NowFunc()); err != nil {
			return err
		}
		return saveJobChange(tx, job, updated)
	})
	updated.Status = updated.StatusAt(s.now())
	return updated, err
}

// getPartnerJob returns a job for a request of its employer, who must not be suspended.
func getPartnerJob(tx *gorm.DB, jobID uuid.UUID) (model.Job, error) {
	job, err := getStoredJob(tx, jobID)
	if err != nil {
		return model.Job{}, err
	}
	return job, checkEmployerActive(tx, job.EmployerID)
}

// lockPartnerJob is getPartnerJob with the locks of lockJob.
func lockPartnerJob(tx *gorm.DB, jobID uuid.UUID, lock clause.Locking) (model.Job, error) {
	job, err := lockJob(tx, jobID, lock)
	if err != nil {
		return model.Job{}, err
	}
	return job, checkEmployerActive(tx, job.EmployerID)
}

// getStoredJob returns a job of any status, or model.ErrNotFound.
func getStoredJob(tx *gorm.DB, jobID uuid.UUID) (model.Job, error) {
	var job model.Job
	err := tx.Take(&job, "id = ?", jobID).Error
	return job, translateNotFound(err)
}
