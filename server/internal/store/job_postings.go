package store

import (
	"bytes"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// jobPosting is the request that created a job.
type jobPosting struct {
	JobID          uuid.UUID
	EmployerID     uuid.UUID
	IdempotencyKey *string
	ContentHash    []byte
}

// CreateJob posts a job with the given content. A retry returns the first job: it has the same
// idempotencyKey or, when that is nil, the content with which a job that is still open was posted.
func (s *Store) CreateJob(ctx context.Context, content model.Job, idempotencyKey *string) (model.Job, error) {
	contentHash, err := content.HashContent()
	if err != nil {
		return model.Job{}, err
	}
	posting := jobPosting{EmployerID: content.EmployerID, IdempotencyKey: idempotencyKey, ContentHash: contentHash}

	var job model.Job
	err = s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockPostingEmployer(tx, content.EmployerID); err != nil {
			return err
		}
		earlier, err := findEarlierPosting(tx, posting)
		if isNotFound(err) {
			job, err = insertJob(tx, content, posting)
			return err
		}
		if err != nil {
			return err
		}
		if !bytes.Equal(earlier.ContentHash, contentHash) {
			return model.ErrIdempotencyConflict
		}
		return tx.Take(&job, "id = ?", earlier.JobID).Error
	})
	job.Status = job.StatusAt(s.now())
	return job, err
}

// lockPostingEmployer serialises one employer's posts, so that a retry sees the first request.
func lockPostingEmployer(tx *gorm.DB, employerID uuid.UUID) error {
	err := tx.Clauses(forUpdate).Take(&model.Employer{}, "id = ?", employerID).Error
	if isNotFound(err) {
		return model.NewFieldError("employerId", "must be the ID of a registered employer")
	}
	if err != nil {
		return err
	}
	return checkEmployerActive(tx, employerID)
}

func findEarlierPosting(tx *gorm.DB, posting jobPosting) (jobPosting, error) {
	var earlier jobPosting
	if posting.IdempotencyKey != nil {
		err := tx.Take(&earlier, "employer_id = ? AND idempotency_key = ?", posting.EmployerID, *posting.IdempotencyKey).Error
		return earlier, err
	}
	err := tx.Joins("JOIN jobs ON jobs.id = job_postings.job_id").
		Where("jobs.status = 'open' AND jobs.last_date >= ?", model.IndiaDate(tx.NowFunc())).
		Take(&earlier, "content_hash = ?", posting.ContentHash).Error
	return earlier, err
}

func insertJob(tx *gorm.DB, job model.Job, posting jobPosting) (model.Job, error) {
	now := tx.NowFunc()
	if err := job.CheckDates(now); err != nil {
		return model.Job{}, err
	}
	job.ID, job.Status, job.CreatedAt = model.NewID(), model.JobStatusOpen, now
	if err := tx.Create(&job).Error; err != nil {
		return model.Job{}, err
	}
	posting.JobID = job.ID
	if err := tx.Create(&posting).Error; err != nil {
		return model.Job{}, err
	}
	return job, recordJobAlerts(tx, job.ID, now)
}
