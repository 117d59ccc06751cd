package store

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// engageWorker opens the diary entry for a hire or an acceptance, and returns the agreed wage. A
// worker who is both hired and has accepted keeps the wage of the earlier event.
func engageWorker(tx *gorm.DB, workerID uuid.UUID, job model.Job) (agreedWage int, err error) {
	if !job.HasSiteDetails() {
		return 0, model.ErrSiteDetailsRequired
	}
	err = tx.Raw(`
		SELECT COALESCE(
			(SELECT agreed_wage FROM applications WHERE job_id = @job AND worker_id = @worker),
			(SELECT agreed_wage FROM invitations WHERE job_id = @job AND worker_id = @worker),
			@wage)`,
		map[string]any{"job": job.ID, "worker": workerID, "wage": job.DailyWage}).Scan(&agreedWage).Error
	if err != nil {
		return 0, err
	}
	if err := openDiaryEntry(tx, workerID, job, agreedWage); err != nil {
		return 0, err
	}
	return agreedWage, publishUpdate(tx, workerID, model.LiveDiary)
}

// notifyCancellation does nothing for a suspended employer, whose workers are notified already.
func notifyCancellation(tx *gorm.DB, job model.Job) error {
	err := checkEmployerActive(tx, job.EmployerID)
	if errors.Is(err, model.ErrAccountSuspended) {
		return nil
	}
	if err != nil {
		return err
	}
	return notifyEngagedWorkers(tx, []uuid.UUID{job.ID}, model.NotificationJobCancelled)
}

// notifyEngagedWorkers notifies each worker who is hired or has accepted, once per job. It
// requires lockJobWorkers.
func notifyEngagedWorkers(tx *gorm.DB, jobIDs []uuid.UUID, kind model.NotificationType) error {
	var engagements []struct{ JobID, WorkerID uuid.UUID }
	err := tx.Raw(`
		SELECT job_id, worker_id FROM (
			SELECT job_id, worker_id FROM applications WHERE job_id = ANY(@jobs) AND status = 'hired'
			UNION SELECT job_id, worker_id FROM invitations WHERE job_id = ANY(@jobs) AND status = 'accepted'
		) engagements JOIN users ON users.id = worker_id
		WHERE users.status <> 'deleted'`,
		map[string]any{"jobs": sqlArray[uuid.UUID](jobIDs)}).Scan(&engagements).Error
	if err != nil {
		return err
	}
	for _, engagement := range engagements {
		if err := recordJobNotification(tx, engagement.WorkerID, kind, engagement.JobID); err != nil {
			return err
		}
	}
	return nil
}
