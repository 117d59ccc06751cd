package store

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// recordJobAlerts notifies the workers of a new job's trade who live near it. The statement count
// does not depend on the number of workers.
func recordJobAlerts(tx *gorm.DB, jobID uuid.UUID, now time.Time) error {
	if !model.IsJobAlertTime(now) {
		return nil
	}
	var job model.Job
	if err := tx.Take(&job, "id = ?", jobID).Error; err != nil {
		return err
	}
	// The lock serialises posts in one trade, so that each counts the alerts that the previous one committed.
	if err := lockAdvisoryKey(tx, "job_alerts:"+string(job.Trade)); err != nil {
		return err
	}
	userIDs, err := lockJobAlertRecipients(tx, job, now)
	if err != nil || len(userIDs) == 0 {
		return err
	}
	notificationIDs := make([]uuid.UUID, len(userIDs))
	for index := range notificationIDs {
		notificationIDs[index] = model.NewID()
	}
	err = tx.Exec(`
		INSERT INTO notifications (id, user_id, type, job_id, created_at)
		SELECT id, user_id, ?, ?, ? FROM unnest(?::uuid[], ?::uuid[]) AS alerts (id, user_id)`,
		model.NotificationJobAlert, job.ID, now, sqlArray[uuid.UUID](notificationIDs), sqlArray[uuid.UUID](userIDs),
	).Error
	if err != nil {
		return err
	}
	if err := queuePushes(tx, model.DeliveryJobAlert, notificationIDs); err != nil {
		return err
	}
	return publishUpdates(tx, userIDs, model.LiveNotifications, model.LiveJobs)
}

// lockJobAlertRecipients returns the workers to alert. The index narrows them to a box around the
// job, and the exact distance decides. The lock keeps an alert from outliving an account's deletion.
func lockJobAlertRecipients(tx *gorm.DB, job model.Job, now time.Time) ([]uuid.UUID, error) {
	site := model.Position{Lat: job.Lat, Lng: job.Lng}
	latPerKm, lngPerKm := site.DegreesPerKm(model.JobAlertRadiusKm)
	latExtent, lngExtent := latPerKm*model.JobAlertRadiusKm, lngPerKm*model.JobAlertRadiusKm
	windowStart, _ := model.GetJobAlertWindow(now)

	var candidates []struct {
		ID uuid.UUID
		model.Position
	}
	err := tx.Raw(`
		SELECT users.id, profile.lat, profile.lng
		FROM worker_profiles profile
		JOIN users ON users.id = profile.user_id
		WHERE profile.trade = @trade
			AND point(profile.lng, profile.lat) <@ box(point(@west, @south), point(@east, @north))
			AND users.status = 'active' AND users.job_alerts_enabled
			AND NOT EXISTS (SELECT FROM blocks WHERE worker_id = users.id AND employer_id = @employer)
			AND @max_alerts > (
				SELECT count(*) FROM notifications
				WHERE user_id = users.id AND type = 'job_alert' AND created_at >= @window_start)
		FOR SHARE OF users`,
		map[string]any{
			"trade": job.Trade, "employer": job.EmployerID,
			"west": site.Lng - lngExtent, "east": site.Lng + lngExtent,
			"south": site.Lat - latExtent, "north": site.Lat + latExtent,
			"max_alerts": model.MaxJobAlertsPerDay, "window_start": windowStart,
		}).Scan(&candidates).Error

	var userIDs []uuid.UUID
	for _, candidate := range candidates {
		if site.DistanceKm(candidate.Position) <= model.JobAlertRadiusKm {
			userIDs = append(userIDs, candidate.ID)
		}
	}
	return userIDs, err
}
