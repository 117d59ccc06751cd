package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

const deliveryChannel = "deliveries"

// ListDueDeliveries returns up to limit deliveries that were never enqueued, or not within maxAge.
// New ones come first, and among those the job alerts last.
func (s *Store) ListDueDeliveries(ctx context.Context, maxAge time.Duration, limit int) ([]model.Delivery, error) {
	var deliveries []model.Delivery
	err := s.db.WithContext(ctx).
		Where("enqueued_at IS NULL OR enqueued_at < ?", s.now().Add(-maxAge)).
		Order("enqueued_at NULLS FIRST, kind = 'job_alert'").Limit(limit).Find(&deliveries).Error
	return deliveries, err
}

// MarkDeliveriesEnqueued records that Redis has a task for each of ids. It skips rows that another
// transaction is marking or deleting.
func (s *Store) MarkDeliveriesEnqueued(ctx context.Context, ids []uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		UPDATE deliveries SET enqueued_at = ?
		WHERE id IN (SELECT id FROM deliveries WHERE id = ANY(?::uuid[]) FOR UPDATE SKIP LOCKED)`,
		s.now(), sqlArray[uuid.UUID](ids)).Error
}

// CountDeliveries returns the number of deliveries that are not sent yet.
func (s *Store) CountDeliveries(ctx context.Context) (int, error) {
	var count int64
	err := s.db.WithContext(ctx).Model(&model.Delivery{}).Count(&count).Error
	return int(count), err
}

// GetPendingPush returns model.ErrNotFound when the delivery is complete, its device has signed out,
// its user is not active or its notification is hidden.
func (s *Store) GetPendingPush(ctx context.Context, deliveryID uuid.UUID) (model.PendingPush, error) {
	var push model.PendingPush
	err := s.db.WithContext(ctx).Raw(`
		SELECT notifications.*, device_tokens.token, device_tokens.platform, recipient.language,
			jobs.status AS job_status, jobs.daily_wage AS job_daily_wage
		FROM deliveries
		JOIN notifications ON notifications.id = deliveries.notification_id
		JOIN users recipient ON recipient.id = notifications.user_id AND recipient.status = 'active'
		JOIN sessions ON sessions.id = deliveries.session_id AND sessions.expires_at > ?
		JOIN device_tokens ON device_tokens.session_id = sessions.id
		LEFT JOIN jobs ON jobs.id = notifications.job_id
		WHERE deliveries.id = ? AND `+visibleNotificationSQL, s.now(), deliveryID).Take(&push).Error
	return push, translateNotFound(err)
}

// GetPendingReportMail returns model.ErrNotFound when the delivery is complete.
func (s *Store) GetPendingReportMail(ctx context.Context, deliveryID uuid.UUID) (model.PendingReportMail, error) {
	var mail model.PendingReportMail
	err := s.db.WithContext(ctx).Raw(`
		SELECT report_id, reason, target_type, target_id, created_at
		FROM deliveries JOIN reports ON reports.id = deliveries.report_id
		WHERE deliveries.id = ?`, deliveryID).Take(&mail).Error
	return mail, translateNotFound(err)
}

// CompleteDelivery removes a delivery from the outbox, after which its task does nothing.
func (s *Store) CompleteDelivery(ctx context.Context, deliveryID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&model.Delivery{}, "id = ?", deliveryID).Error
}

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
