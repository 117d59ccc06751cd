package store

import (
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// saveUserStatus stores the changed status of a locked user. The phone record keeps a suspension
// in force after the account is deleted.
func saveUserStatus(tx *gorm.DB, user model.User) error {
	if err := tx.Model(&user).Update("status", user.Status).Error; err != nil {
		return err
	}
	err := tx.Exec("UPDATE phone_records SET suspended = ? WHERE phone_hash = (SELECT phone_hash FROM users WHERE id = ?)",
		user.Status == model.UserStatusSuspended, user.ID).Error
	if err != nil {
		return err
	}
	if user.AppKind == model.AppKindEmployer {
		return notifyEmployerStatus(tx, user)
	}
	return publishUpdate(tx, user.ID, model.LiveSession)
}

// notifyEmployerStatus tells the engaged workers that a suspension cancels the work, or that a
// reinstatement restores it. The jobs are unchanged, so that a suspension can be undone.
func notifyEmployerStatus(tx *gorm.DB, employer model.User) error {
	jobIDs, err := listOngoingJobIDs(tx, employer.ID)
	if err != nil {
		return err
	}
	workerIDs, err := lockJobWorkers(tx, jobIDs)
	if err != nil {
		return err
	}
	kind := model.NotificationHired
	if employer.Status == model.UserStatusSuspended {
		kind = model.NotificationJobCancelled
	}
	if err := notifyEngagedWorkers(tx, jobIDs, kind); err != nil {
		return err
	}
	return publishJobChange(tx, workerIDs)
}
