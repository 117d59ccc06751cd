package store

import (
	"context"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

// GetSettings returns a worker's settings.
func (s *Store) GetSettings(ctx context.Context, workerID uuid.UUID) (model.Settings, error) {
	var settings model.Settings
	err := s.db.WithContext(ctx).Table("users").Take(&settings, "id = ?", workerID).Error
	return settings, translateNotFound(err)
}

// UpdateSettings applies update and returns the resulting settings.
func (s *Store) UpdateSettings(ctx context.Context, workerID uuid.UUID, update model.SettingsUpdate) (model.Settings, error) {
	var settings model.Settings
	result := s.db.WithContext(ctx).Raw(`
		UPDATE users SET
			language = coalesce(?, language),
			invitations_paused = coalesce(?, invitations_paused),
			job_alerts_enabled = coalesce(?, job_alerts_enabled)
		WHERE id = ? AND status <> 'deleted'
		RETURNING language, invitations_paused, job_alerts_enabled`,
		update.Language, update.InvitationsPaused, update.JobAlertsEnabled, workerID).Scan(&settings)
	if result.Error == nil && result.RowsAffected == 0 {
		return model.Settings{}, model.ErrSessionExpired
	}
	return settings, result.Error
}
