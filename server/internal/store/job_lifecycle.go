package store

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// CloseEndedJobs closes up to limit open jobs whose last day has passed, and returns their number.
// It skips jobs that another transaction holds, so several servers can run it at once.
func (s *Store) CloseEndedJobs(ctx context.Context, limit int) (int, error) {
	var jobIDs []uuid.UUID
	err := s.transact(ctx, func(tx *gorm.DB) error {
		err := tx.Raw(`
			WITH batch AS MATERIALIZED (
				SELECT id FROM jobs WHERE status = 'open' AND last_date < ? LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
			UPDATE jobs SET status = 'closed' FROM batch WHERE jobs.id = batch.id RETURNING jobs.id`,
			model.IndiaDate(tx.NowFunc()), limit).Scan(&jobIDs).Error
		if err != nil || len(jobIDs) == 0 {
			return err
		}
		workerIDs, err := lockJobWorkers(tx, jobIDs)
		if err != nil {
			return err
		}
		if err := endRecruitment(tx, jobIDs); err != nil {
			return err
		}
		return publishJobChange(tx, workerIDs)
	})
	return len(jobIDs), err
}

// saveJobChange stores updated over job, which tx has locked, with every effect on its workers.
func saveJobChange(tx *gorm.DB, job, updated model.Job) error {
	if reflect.DeepEqual(job, updated) {
		return nil
	}
	// Select("*"), because an update from a struct otherwise skips zero values.
	if err := tx.Select("*").Omit("id").Updates(&updated).Error; err != nil {
		return err
	}
	jobIDs := []uuid.UUID{job.ID}
	workerIDs, err := lockJobWorkers(tx, jobIDs)
	if err != nil {
		return err
	}
	if updated.Status != model.JobStatusOpen {
		if err := endRecruitment(tx, jobIDs); err != nil {
			return err
		}
	}
	if updated.Cancelled && !job.Cancelled {
		if err := notifyCancellation(tx, job); err != nil {
			return err
		}
	}
	return publishJobChange(tx, workerIDs)
}

// endRecruitment settles every application and invitation that still awaits an answer. That
// includes shortlisted applications, because a job that is not open can hire nobody.
func endRecruitment(tx *gorm.DB, jobIDs []uuid.UUID) error {
	err := tx.Model(&model.Application{}).
		Where("job_id IN ? AND status IN ('applied', 'shortlisted')", jobIDs).
		Update("status", model.ApplicationStatusJobClosed).Error
	if err != nil {
		return err
	}
	return tx.Model(&model.Invitation{}).
		Where("job_id IN ? AND status = 'pending'", jobIDs).
		Update("status", model.InvitationStatusExpired).Error
}

// publishJobChange publishes every resource that embeds a job.
func publishJobChange(tx *gorm.DB, workerIDs []uuid.UUID) error {
	return publishUpdates(tx, workerIDs,
		model.LiveJobs, model.LiveApplications, model.LiveInvitations, model.LiveNotifications)
}
