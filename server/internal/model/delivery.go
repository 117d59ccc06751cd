package model

import (
	"time"

	"github.com/google/uuid"
)

// DeliveryKind is the channel and priority class of a delivery.
type DeliveryKind string

// The delivery kinds. Job alerts are pushes too, but come in thousands and are less urgent.
const (
	DeliveryPush       DeliveryKind = "push"
	DeliveryJobAlert   DeliveryKind = "job_alert"
	DeliveryReportMail DeliveryKind = "report_mail"
)

const (
	maxPushAge       = 12 * time.Hour
	maxJobAlertAge   = 2 * time.Hour
	maxReportMailAge = 7 * 24 * time.Hour
)

// Delivery is a push message to one device, or a mail, that is not sent yet.
type Delivery struct {
	ID   uuid.UUID
	Kind DeliveryKind
}

// PendingPush is the content and recipient of a push delivery.
type PendingPush struct {
	Notification
	Token        string
	Platform     Platform
	Language     Language
	JobStatus    JobStatus
	JobDailyWage int
}

// IsStale reports whether the push is no longer worth sending at now.
func (push PendingPush) IsStale(now time.Time) bool {
	age := now.Sub(push.CreatedAt)
	if push.ReadAt != nil || age > maxPushAge {
		return true
	}
	switch push.Type {
	case NotificationJobAlert:
		return push.JobStatus != JobStatusOpen || age > maxJobAlertAge || !IsJobAlertTime(now)
	case NotificationInvitation, NotificationShortlisted:
		return push.JobStatus != JobStatusOpen
	case NotificationHired:
		return push.JobStatus == JobStatusClosed
	default:
		return false
	}
}

// PendingReportMail is all that the moderators' mail says about a report.
type PendingReportMail struct {
	ReportID   uuid.UUID
	Reason     string
	TargetType string
	TargetID   uuid.UUID
	CreatedAt  time.Time
}

// IsStale reports whether the mail is no longer worth sending at now.
func (mail PendingReportMail) IsStale(now time.Time) bool {
	return now.Sub(mail.CreatedAt) > maxReportMailAge
}
