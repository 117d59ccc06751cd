package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// recruit is the state that decides whether one employer may approach a worker. The zero value
// stands for an ID that belongs to no worker with a profile.
type recruit struct {
	Status             model.UserStatus
	InvitationsPaused  bool
	HasBlockedEmployer bool
}

func (r recruit) isAvailable() bool {
	return r.Status == model.UserStatusActive && !r.HasBlockedEmployer
}

func (r recruit) acceptsInvitations() bool {
	return r.isAvailable() && !r.InvitationsPaused
}

// lockRecruit locks the worker against deletion, suspension and a block, and then reads the state.
// The read is a second statement, so that it sees what committed while the first one waited.
func lockRecruit(tx *gorm.DB, workerID, employerID uuid.UUID) (recruit, error) {
	if err := lockUserForShare(tx, workerID); err != nil {
		return recruit{}, err
	}
	var worker recruit
	err := tx.Raw(`
		SELECT status, invitations_paused,
			EXISTS (SELECT FROM blocks WHERE worker_id = users.id AND employer_id = ?) AS has_blocked_employer
		FROM users JOIN worker_profiles ON user_id = users.id
		WHERE users.id = ?`, employerID, workerID).Scan(&worker).Error
	return worker, err
}
