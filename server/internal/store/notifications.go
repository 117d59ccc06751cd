package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// visibleNotificationSQL hides a notification along with its job, and the offers of a blocked
// employer. A worker still learns that such a job was cancelled, and the outcome of a report on it.
// It needs jobs in an outer join.
const visibleNotificationSQL = `(jobs.id IS NULL
	OR notifications.type IN ('job_cancelled', 'report_outcome')
	OR (` + visibleJobSQL + ` AND NOT (notifications.type IN ('job_alert', 'invitation') AND EXISTS (
		SELECT FROM blocks WHERE worker_id = notifications.user_id AND employer_id = jobs.employer_id))))`

// notificationWageSQL is the agreed wage of an engaged worker, and otherwise the job's wage.
const notificationWageSQL = `COALESCE(
	(SELECT agreed_wage FROM applications WHERE job_id = jobs.id AND worker_id = notifications.user_id),
	(SELECT agreed_wage FROM invitations WHERE job_id = jobs.id AND worker_id = notifications.user_id),
	jobs.daily_wage)`

// ListNotifications returns a page of the user's notifications, newest first.
func (s *Store) ListNotifications(
	ctx context.Context, userID uuid.UUID, request model.PageRequest,
) (model.Page[model.NotificationListing], error) {
	query := selectVisibleNotifications(s.db.WithContext(ctx), userID).
		Select(`notifications.*, jobs.title AS job_title, jobs.trade AS job_trade,
			` + notificationWageSQL + ` AS job_daily_wage, employers.name AS employer_name, reports.status AS report_status`).
		Joins("LEFT JOIN employers ON employers.id = jobs.employer_id").
		Joins("LEFT JOIN reports ON reports.id = notifications.report_id")
	order := keyset{timeColumn: "notifications.created_at", idColumn: "notifications.id"}
	return findPage(query, request, order, func(listing model.NotificationListing) timeCursor {
		return timeCursor{Time: listing.CreatedAt, ID: listing.ID}
	})
}

// CountUnreadNotifications counts the unread notifications that ListNotifications returns.
func (s *Store) CountUnreadNotifications(ctx context.Context, userID uuid.UUID) (int, error) {
	var count int64
	err := selectVisibleNotifications(s.db.WithContext(ctx), userID).
		Where("notifications.read_at IS NULL").Count(&count).Error
	return int(count), err
}

// MarkNotificationsRead marks the notification newestID and the user's older ones as read.
func (s *Store) MarkNotificationsRead(ctx context.Context, userID, newestID uuid.UUID) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockWorker(tx, userID, forShare); err != nil {
			return err
		}
		var newest model.Notification
		if err := tx.Take(&newest, "id = ? AND user_id = ?", newestID, userID).Error; err != nil {
			return translateNotFound(err)
		}
		result := tx.Model(&model.Notification{}).
			Where("user_id = ? AND read_at IS NULL AND (created_at, id) <= (?, ?)", userID, newest.CreatedAt, newest.ID).
			Update("read_at", tx.NowFunc())
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return publishUpdate(tx, userID, model.LiveNotifications)
	})
}

func selectVisibleNotifications(tx *gorm.DB, userID uuid.UUID) *gorm.DB {
	return tx.Table("notifications").
		Joins("LEFT JOIN jobs ON jobs.id = notifications.job_id").
		Where("notifications.user_id = ?", userID).
		Where(visibleNotificationSQL)
}

// recordNotification stores notification under a new ID, queues a push to each of the user's devices
// and publishes model.LiveNotifications.
func recordNotification(tx *gorm.DB, notification model.Notification) error {
	notification.ID = model.NewID()
	if err := tx.Create(&notification).Error; err != nil {
		return err
	}
	if err := queuePushes(tx, model.DeliveryPush, []uuid.UUID{notification.ID}); err != nil {
		return err
	}
	return publishUpdate(tx, notification.UserID, model.LiveNotifications)
}

func recordJobNotification(tx *gorm.DB, workerID uuid.UUID, kind model.NotificationType, jobID uuid.UUID) error {
	return recordNotification(tx, model.Notification{UserID: workerID, Type: kind, JobID: &jobID})
}
