package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

const liveUpdateChannel = "live_updates"

// publishUpdate tells the user's open apps, on every server instance, to refetch resources.
// PostgreSQL sends the update when tx commits.
func publishUpdate(tx *gorm.DB, userID uuid.UUID, resources ...model.LiveResource) error {
	return publishUpdates(tx, []uuid.UUID{userID}, resources...)
}

// publishUpdates is publishUpdate for any number of users, in one statement.
func publishUpdates(tx *gorm.DB, userIDs []uuid.UUID, resources ...model.LiveResource) error {
	if len(userIDs) == 0 {
		return nil
	}
	return tx.Exec(`
		SELECT pg_notify(?, json_build_object('userId', user_id, 'resources', ?::text[])::text)
		FROM unnest(?::uuid[]) AS user_id`,
		liveUpdateChannel, sqlArray[model.LiveResource](resources), sqlArray[uuid.UUID](userIDs),
	).Error
}
