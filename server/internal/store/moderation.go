package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// moderationAction is an entry of the audit log.
type moderationAction struct {
	ID         uuid.UUID
	APIKeyID   uuid.UUID
	TargetType model.TargetType
	TargetID   uuid.UUID
	Status     string
	CreatedAt  time.Time
}

// ModerateReport sets a report's outcome, and notifies the reporter when the outcome changes.
func (s *Store) ModerateReport(
	ctx context.Context, keyID, reportID uuid.UUID, status model.ReportStatus,
) (model.ReportListing, error) {
	var report model.ReportListing
	action := moderationAction{APIKeyID: keyID, TargetType: model.TargetTypeReport, TargetID: reportID, Status: string(status)}
	err := s.runModeration(ctx, action, func(tx *gorm.DB) (err error) {
		err = tx.Exec("SELECT FROM users WHERE id = (SELECT reporter_id FROM reports WHERE id = ?) FOR SHARE", reportID).Error
		if err != nil {
			return err
		}
		result := tx.Model(&model.Report{}).Where("id = ? AND status <> ?", reportID, status).Update("status", status)
		if result.Error != nil {
			return result.Error
		}
		if report, err = getReportListing(tx, reportID); err != nil {
			return translateNotFound(err)
		}
		if result.RowsAffected == 0 || report.ReporterID == nil {
			return nil
		}
		return notifyReportOutcome(tx, *report.ReporterID, reportID)
	})
	return report, err
}

// ModerateJob closes or removes a job, also when its employer is suspended.
func (s *Store) ModerateJob(ctx context.Context, keyID, jobID uuid.UUID, status model.JobStatus) (model.Job, error) {
	var updated model.Job
	action := moderationAction{APIKeyID: keyID, TargetType: model.TargetTypeJob, TargetID: jobID, Status: string(status)}
	err := s.runModeration(ctx, action, func(tx *gorm.DB) error {
		job, err := lockJob(tx, jobID, forUpdate)
		if err != nil {
			return err
		}
		if updated, err = job.WithStatus(status, tx.NowFunc()); err != nil {
			return err
		}
		return saveJobChange(tx, job, updated)
	})
	return updated, err
}

// ModerateUser suspends or reinstates a user of any app. Repeating a status changes nothing.
func (s *Store) ModerateUser(ctx context.Context, keyID, userID uuid.UUID, status model.UserStatus) (model.User, error) {
	var user model.User
	action := moderationAction{APIKeyID: keyID, TargetType: model.TargetTypeUser, TargetID: userID, Status: string(status)}
	err := s.runModeration(ctx, action, func(tx *gorm.DB) error {
		if err := tx.Clauses(forUpdate).Take(&user, "id = ? AND status <> 'deleted'", userID).Error; err != nil {
			return translateNotFound(err)
		}
		if user.Status == status {
			return nil
		}
		user.Status = status
		return saveUserStatus(tx, user)
	})
	return user, err
}

// runModeration runs steps and records action in the same transaction.
func (s *Store) runModeration(ctx context.Context, action moderationAction, steps func(tx *gorm.DB) error) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := steps(tx); err != nil {
			return err
		}
		action.ID = model.NewID()
		return tx.Create(&action).Error
	})
}

func notifyReportOutcome(tx *gorm.DB, reporterID, reportID uuid.UUID) error {
	err := recordNotification(tx, model.Notification{
		UserID: reporterID, Type: model.NotificationReportOutcome, ReportID: &reportID,
	})
	if err != nil {
		return err
	}
	return publishUpdate(tx, reporterID, model.LiveReports)
}
