package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// ApplyToJob returns the worker's application to a job, and creates it when there is none.
func (s *Store) ApplyToJob(ctx context.Context, workerID, jobID uuid.UUID) (model.ApplicationListing, error) {
	var listing model.ApplicationListing
	err := s.transact(ctx, func(tx *gorm.DB) error {
		// The lock makes a concurrent close either precede this transaction or see its application.
		job, err := getStoredJob(tx.Clauses(forShare), jobID)
		if err != nil {
			return err
		}
		if err := lockWorker(tx, workerID, forShare); err != nil {
			return err
		}
		application, err := findApplication(tx, workerID, jobID)
		if isNotFound(err) {
			application, err = createApplication(tx, workerID, job)
		}
		if err != nil {
			return err
		}
		listing, err = loadApplicationListing(tx, application)
		return err
	})
	return listing, err
}

// WithdrawApplication withdraws the worker's undecided application to a job. It is idempotent.
func (s *Store) WithdrawApplication(ctx context.Context, workerID, jobID uuid.UUID) (model.ApplicationListing, error) {
	var listing model.ApplicationListing
	err := s.transact(ctx, func(tx *gorm.DB) error {
		application, err := findApplication(tx.Clauses(forUpdate), workerID, jobID)
		if err != nil {
			return translateNotFound(err)
		}
		if listing, err = loadApplicationListing(tx, application); err != nil {
			return err
		}
		if !listing.Status.IsUndecided() && listing.Status != model.ApplicationStatusWithdrawn {
			return model.ErrApplicationFinal
		}
		listing.Status = model.ApplicationStatusWithdrawn
		listing.Job.ApplicationStatus = new(listing.Status)
		return tx.Model(&application).Update("status", listing.Status).Error
	})
	return listing, err
}

// ListApplications returns the worker's applications to visible jobs, newest first.
func (s *Store) ListApplications(
	ctx context.Context, workerID uuid.UUID, request model.PageRequest,
) (model.Page[model.ApplicationListing], error) {
	db := s.db.WithContext(ctx)
	query := db.Where("worker_id = ?", workerID).
		Where("(SELECT " + visibleJobSQL + " FROM jobs WHERE jobs.id = applications.job_id)")
	page, err := findPage(query, request, keyset{timeColumn: "created_at", idColumn: "id"},
		func(application model.Application) timeCursor {
			return timeCursor{Time: application.CreatedAt, ID: application.ID}
		})
	if err != nil {
		return model.Page[model.ApplicationListing]{}, err
	}

	jobIDs := make([]uuid.UUID, len(page.Items))
	for index, application := range page.Items {
		jobIDs[index] = application.JobID
	}
	jobs, err := loadJobListings(db, workerID, jobIDs)
	if err != nil {
		return model.Page[model.ApplicationListing]{}, err
	}
	listings := make([]model.ApplicationListing, len(page.Items))
	for index, application := range page.Items {
		listings[index] = model.NewApplicationListing(application, jobs[application.JobID])
	}
	return model.Page[model.ApplicationListing]{Items: listings, NextCursor: page.NextCursor}, nil
}

func findApplication(tx *gorm.DB, workerID, jobID uuid.UUID) (model.Application, error) {
	var application model.Application
	err := tx.Take(&application, "job_id = ? AND worker_id = ?", jobID, workerID).Error
	return application, err
}

// createApplication returns the row of a concurrent request when that request inserts first.
func createApplication(tx *gorm.DB, workerID uuid.UUID, job model.Job) (model.Application, error) {
	if err := checkJobAcceptsWorker(tx, workerID, job); err != nil {
		return model.Application{}, err
	}
	application := model.Application{
		ID: model.NewID(), JobID: job.ID, WorkerID: workerID, Status: model.ApplicationStatusApplied,
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&application)
	if result.Error == nil && result.RowsAffected == 0 {
		return findApplication(tx, workerID, job.ID)
	}
	return application, result.Error
}

func checkJobAcceptsWorker(tx *gorm.DB, workerID uuid.UUID, job model.Job) error {
	var employer struct{ Suspended, Blocked bool }
	err := tx.Raw(`
		SELECT status = 'suspended' AS suspended,
			EXISTS (SELECT FROM blocks WHERE worker_id = ? AND employer_id = users.id) AS blocked
		FROM users WHERE id = ?`, workerID, job.EmployerID).Scan(&employer).Error
	switch {
	case err != nil:
		return err
	case employer.Suspended || job.StatusAt(tx.NowFunc()) != model.JobStatusOpen:
		return model.ErrJobClosed
	case employer.Blocked:
		return model.ErrNotFound
	default:
		return nil
	}
}

func loadApplicationListing(tx *gorm.DB, application model.Application) (model.ApplicationListing, error) {
	job, err := loadJobListing(tx, application.WorkerID, application.JobID)
	return model.NewApplicationListing(application, job), err
}
