package store

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// SaveDeviceToken replaces the session's token. A token of another session moves to this one, so
// that a shared phone gets only the messages of its current user.
func (s *Store) SaveDeviceToken(ctx context.Context, session model.Session, token string, platform model.Platform) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockWorker(tx, session.UserID, forShare); err != nil {
			return err
		}
		locked := tx.Exec("SELECT FROM sessions WHERE id = ? FOR NO KEY UPDATE", session.ID)
		if locked.Error != nil {
			return locked.Error
		}
		if locked.RowsAffected == 0 {
			return model.ErrSessionExpired
		}
		if err := tx.Delete(&model.DeviceToken{}, "session_id = ? AND token <> ?", session.ID, token).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "token"}}, UpdateAll: true}).
			Create(&model.DeviceToken{Token: token, UserID: session.UserID, SessionID: session.ID, Platform: platform}).Error
	})
}

// DeleteDeviceToken removes a token that the push service has refused.
func (s *Store) DeleteDeviceToken(ctx context.Context, token string) error {
	return s.db.WithContext(ctx).Delete(&model.DeviceToken{}, "token = ?", token).Error
}
