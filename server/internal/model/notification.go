package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationType is the event that a notification reports.
type NotificationType string

// The notification types.
const (
	NotificationInvitation    NotificationType = "invitation"
	NotificationShortlisted   NotificationType = "shortlisted"
	NotificationHired         NotificationType = "hired"
	NotificationRejected      NotificationType = "rejected"
	NotificationJobCancelled  NotificationType = "job_cancelled"
	NotificationReportOutcome NotificationType = "report_outcome"
	NotificationReferral      NotificationType = "referral"
	NotificationJobAlert      NotificationType = "job_alert"
)

// Notification is an entry of a worker's notification list.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Type      NotificationType
	JobID     *uuid.UUID
	ReportID  *uuid.UUID
	CreatedAt time.Time
	ReadAt    *time.Time
}

// NotificationRetention is the age at which a notification is purged.
const NotificationRetention = 30 * 24 * time.Hour

// NotificationListing is a Notification with what the list shows of its job or report. The job's
// fields are zero when JobID is nil.
type NotificationListing struct {
	Notification
	JobTitle     string
	JobTrade     Trade
	JobDailyWage int
	EmployerName string
	ReportStatus *string
}
