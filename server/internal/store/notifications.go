package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// recordNotification stores notification under a new ID, queues a push to each of the user's devices
// and publishes model.LiveNotifications.
func recordNotification(tx *gorm.DB, notification model.Notification) error {
	notification.ID = uuid.Must(uuid.NewV7())
	if err := tx.Create(&notification).Error; err != nil {
		return err
	}
	if err := queuePushes(tx, model.DeliveryPush, []uuid.UUID{notification.ID}); err != nil {
		return err
	}
	return publishUpdate(tx, notification.UserID, model.LiveNotifications)
}
