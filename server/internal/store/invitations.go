package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// InviteWorker invites a worker to a job, and returns the invitation with that job. An existing
// invitation is returned whatever its status.
func (s *Store) InviteWorker(ctx context.Context, jobID, workerID uuid.UUID) (model.Invitation, model.Job, error) {
	var invitation model.Invitation
	var job model.Job
	err := s.transact(ctx, func(tx *gorm.DB) (err error) {
		if job, err = lockPartnerJob(tx, jobID, forShare); err != nil {
			return err
		}
		if invitation, err = findJobInvitation(tx, jobID, workerID); !isNotFound(err) {
			return err
		}
		if err := sendInvitation(tx, job, workerID); err != nil {
			return err
		}
		invitation, err = findJobInvitation(tx, jobID, workerID)
		return err
	})
	invitation.Status = invitation.StatusAt(job, s.now())
	return invitation, job, err
}

// ExpireInvitations stores the expiry of up to limit invitations that have outlived
// model.InvitationLifetime, and returns their number. It skips rows that another transaction holds.
func (s *Store) ExpireInvitations(ctx context.Context, limit int) (int, error) {
	var workerIDs []uuid.UUID
	err := s.transact(ctx, func(tx *gorm.DB) error {
		err := tx.Raw(`
			WITH batch AS MATERIALIZED (
				SELECT id FROM invitations WHERE status = 'pending' AND sent_at <= ? LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
			UPDATE invitations SET status = 'expired' FROM batch WHERE invitations.id = batch.id RETURNING worker_id`,
			tx.NowFunc().Add(-model.InvitationLifetime), limit).Scan(&workerIDs).Error
		if err != nil {
			return err
		}
		return publishUpdates(tx, workerIDs, model.LiveInvitations)
	})
	return len(workerIDs), err
}

func findJobInvitation(tx *gorm.DB, jobID, workerID uuid.UUID) (model.Invitation, error) {
	var invitation model.Invitation
	err := tx.Take(&invitation, "job_id = ? AND worker_id = ?", jobID, workerID).Error
	return invitation, err
}

// sendInvitation does nothing when a concurrent request has sent the same invitation.
func sendInvitation(tx *gorm.DB, job model.Job, workerID uuid.UUID) error {
	worker, err := lockRecruit(tx, workerID, job.EmployerID)
	switch {
	case err != nil:
		return err
	case job.StatusAt(tx.NowFunc()) != model.JobStatusOpen:
		return model.ErrJobClosed
	case !job.HasSiteDetails():
		return model.ErrSiteDetailsRequired
	case !worker.acceptsInvitations():
		return model.ErrWorkerUnavailable
	}

	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Invitation{
		ID: model.NewID(), JobID: job.ID, WorkerID: workerID, Status: model.InvitationStatusPending, SentAt: tx.NowFunc(),
	})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := recordJobNotification(tx, workerID, model.NotificationInvitation, job.ID); err != nil {
		return err
	}
	return publishUpdate(tx, workerID, model.LiveInvitations)
}
