package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// ReplyToInvitation accepts or declines a worker's invitation. Repeating a reply changes nothing.
func (s *Store) ReplyToInvitation(
	ctx context.Context, workerID, invitationID uuid.UUID, reply model.InvitationStatus,
) (model.InvitationListing, error) {
	var listing model.InvitationListing
	err := s.transact(ctx, func(tx *gorm.DB) error {
		invitation, job, err := lockInvitation(tx, workerID, invitationID)
		if err != nil {
			return err
		}
		if invitation.Status != reply {
			if err := checkInvitationPending(tx, invitation, job); err != nil {
				return err
			}
			if invitation, err = saveReply(tx, invitation, job, reply); err != nil {
				return err
			}
		}
		listing.Invitation = invitation
		listing.Job, err = loadJobListing(tx, workerID, job.ID)
		return err
	})
	return listing, err
}

// lockInvitation locks the job, the worker and the invitation, in that order.
func lockInvitation(tx *gorm.DB, workerID, invitationID uuid.UUID) (invitation model.Invitation, job model.Job, err error) {
	if err := tx.Take(&invitation, "id = ? AND worker_id = ?", invitationID, workerID).Error; err != nil {
		return invitation, job, translateNotFound(err)
	}
	if job, err = lockJob(tx, invitation.JobID, forShare); err != nil {
		return invitation, job, err
	}
	if err := lockWorker(tx, workerID, forShare); err != nil {
		return invitation, job, err
	}
	err = tx.Clauses(forUpdate).Take(&invitation).Error
	return invitation, job, err
}

// checkInvitationPending treats the invitation of a suspended employer as expired.
func checkInvitationPending(tx *gorm.DB, invitation model.Invitation, job model.Job) error {
	switch invitation.StatusAt(job, tx.NowFunc()) {
	case model.InvitationStatusAccepted, model.InvitationStatusDeclined:
		return model.ErrInvitationAnswered
	case model.InvitationStatusExpired:
		return model.ErrInvitationExpired
	}
	err := checkEmployerActive(tx, job.EmployerID)
	if errors.Is(err, model.ErrAccountSuspended) {
		return model.ErrInvitationExpired
	}
	return err
}

func saveReply(tx *gorm.DB, invitation model.Invitation, job model.Job, reply model.InvitationStatus) (model.Invitation, error) {
	invitation.Status, invitation.RespondedAt = reply, new(tx.NowFunc())
	if reply == model.InvitationStatusAccepted {
		agreedWage, err := engageWorker(tx, invitation.WorkerID, job)
		if err != nil {
			return model.Invitation{}, err
		}
		invitation.AgreedWage = &agreedWage
	}
	if err := tx.Select("status", "responded_at", "agreed_wage").Updates(&invitation).Error; err != nil {
		return model.Invitation{}, err
	}
	return invitation, publishUpdate(tx, invitation.WorkerID, model.LiveInvitations)
}
