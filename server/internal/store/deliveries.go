package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

const deliveryChannel = "deliveries"

// queuePushes adds one delivery per notification and device of its user.
func queuePushes(tx *gorm.DB, kind model.DeliveryKind, notificationIDs []uuid.UUID) error {
	result := tx.Exec(`
		INSERT INTO deliveries (kind, notification_id, session_id)
		SELECT ?, notifications.id, device_tokens.session_id
		FROM notifications JOIN device_tokens USING (user_id)
		WHERE notifications.id = ANY(?::uuid[])`,
		kind, sqlArray[uuid.UUID](notificationIDs))
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return announceDeliveries(tx)
}

// queueReportMail adds the delivery that tells the moderators about a new report.
func queueReportMail(tx *gorm.DB, reportID uuid.UUID) error {
	err := tx.Exec(`INSERT INTO deliveries (kind, report_id) VALUES (?, ?)`,
		model.DeliveryReportMail, reportID).Error
	if err != nil {
		return err
	}
	return announceDeliveries(tx)
}

func announceDeliveries(tx *gorm.DB) error {
	return tx.Exec(`SELECT pg_notify(?, '')`, deliveryChannel).Error
}
