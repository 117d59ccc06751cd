package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// Transactions lock in one order: the job, its employer's user row, the workers' user rows, then
// rows that belong to those workers. A transaction that holds a user exclusively, such as account
// deletion or a suspension, never locks a job.

// The row locks that steps pass to Clauses.
var (
	forShare = clause.Locking{Strength: clause.LockingStrengthShare}
	// forUpdate excludes forShare and itself, but admits foreign-key checks.
	forUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	// forKeyUpdate is the lock that clearing the unique phone column needs. Taking it first avoids
	// an upgrade, which could deadlock with a foreign-key check.
	forKeyUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}
)

// lockJob returns a job of any status, or model.ErrNotFound. It locks the job with forShare or
// forUpdate, and blocks a change of its employer's status.
func lockJob(tx *gorm.DB, jobID uuid.UUID, lock clause.Locking) (model.Job, error) {
	job, err := getStoredJob(tx.Clauses(lock), jobID)
	if err != nil {
		return model.Job{}, err
	}
	return job, lockUserForShare(tx, job.EmployerID)
}

// lockWorker locks the user row with forShare or forUpdate, so that a write cannot commit after
// the account's deletion. A deleted account is model.ErrSessionExpired.
func lockWorker(tx *gorm.DB, userID uuid.UUID, lock clause.Locking) error {
	err := tx.Clauses(lock).Select("id").Take(&model.User{}, "id = ? AND status <> 'deleted'", userID).Error
	if isNotFound(err) {
		return model.ErrSessionExpired
	}
	return err
}

// lockUserForShare locks the user row, whatever its status. An unknown userID is not an error.
func lockUserForShare(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("SELECT FROM users WHERE id = ? FOR SHARE", userID).Error
}

// lockJobWorkers returns the applicants and invitees of jobIDs, and blocks their deletion.
func lockJobWorkers(tx *gorm.DB, jobIDs []uuid.UUID) ([]uuid.UUID, error) {
	var workerIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM users
		WHERE status <> 'deleted' AND id IN (
			SELECT worker_id FROM applications WHERE job_id = ANY(@jobs)
			UNION SELECT worker_id FROM invitations WHERE job_id = ANY(@jobs))
		FOR SHARE`,
		map[string]any{"jobs": sqlArray[uuid.UUID](jobIDs)}).Scan(&workerIDs).Error
	return workerIDs, err
}

// lockAdvisoryKey serialises the transactions that pass the same key.
func lockAdvisoryKey(tx *gorm.DB, key string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}
