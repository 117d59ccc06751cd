package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

var notificationTypeByDecision = map[model.ApplicationStatus]model.NotificationType{
	model.ApplicationStatusShortlisted: model.NotificationShortlisted,
	model.ApplicationStatusHired:       model.NotificationHired,
	model.ApplicationStatusRejected:    model.NotificationRejected,
}

// DecideApplication shortlists, hires or rejects an applicant. Repeating a decision changes nothing.
func (s *Store) DecideApplication(
	ctx context.Context, applicationID uuid.UUID, decision model.ApplicationStatus,
) (model.Application, error) {
	var application model.Application
	err := s.transact(ctx, func(tx *gorm.DB) error {
		if err := tx.Take(&application, "id = ?", applicationID).Error; err != nil {
			return translateNotFound(err)
		}
		job, err := lockPartnerJob(tx, application.JobID, forShare)
		if err != nil {
			return err
		}
		worker, err := lockRecruit(tx, application.WorkerID, job.EmployerID)
		if err != nil {
			return err
		}
		if err := tx.Clauses(forUpdate).Take(&application).Error; err != nil {
			return err
		}

		switch {
		case application.Status == decision:
			return nil
		case !application.Status.CanChangeTo(decision) || job.StatusAt(tx.NowFunc()) != model.JobStatusOpen:
			return model.ErrInvalidTransition
		case decision != model.ApplicationStatusRejected && !worker.isAvailable():
			return model.ErrWorkerUnavailable
		}
		application.Status = decision
		return saveDecision(tx, &application, job)
	})
	return application, err
}

func saveDecision(tx *gorm.DB, application *model.Application, job model.Job) error {
	if application.Status == model.ApplicationStatusHired {
		agreedWage, err := engageWorker(tx, application.WorkerID, job)
		if err != nil {
			return err
		}
		application.AgreedWage = &agreedWage
	}
	if err := tx.Select("status", "agreed_wage").Updates(application).Error; err != nil {
		return err
	}
	if err := recordJobNotification(tx, application.WorkerID, notificationTypeByDecision[application.Status], job.ID); err != nil {
		return err
	}
	return publishUpdate(tx, application.WorkerID, model.LiveApplications, model.LiveJobs)
}
