package model

import (
	"time"

	"github.com/google/uuid"
)

const (
	// InvitationLifetime is the longest time for which an invitation stays pending.
	InvitationLifetime = 7 * 24 * time.Hour
	// InvitationHistory is the time for which the worker's list keeps an invitation.
	InvitationHistory = 30 * 24 * time.Hour
)

// InvitationStatus is the state of an invitation.
type InvitationStatus string

// The values of InvitationStatus.
const (
	InvitationStatusPending  InvitationStatus = "pending"
	InvitationStatusAccepted InvitationStatus = "accepted"
	InvitationStatusDeclined InvitationStatus = "declined"
	InvitationStatusExpired  InvitationStatus = "expired"
)

// Invitation is an employer's offer of a job to one worker. AgreedWage is set at the acceptance.
type Invitation struct {
	ID          uuid.UUID
	JobID       uuid.UUID
	WorkerID    uuid.UUID
	Status      InvitationStatus
	AgreedWage  *int
	SentAt      time.Time
	RespondedAt *time.Time
}

// ExpiresAt returns the end of InvitationLifetime, or the end of job when that is earlier.
func (i Invitation) ExpiresAt(job Job) time.Time {
	endOfLifetime := i.SentAt.Add(InvitationLifetime)
	if job.EndsAt().Before(endOfLifetime) {
		return job.EndsAt()
	}
	return endOfLifetime
}

// StatusAt returns Status, or expired for a pending invitation that is too old or whose job is
// not open. The stored status follows only when the scheduler runs.
func (i Invitation) StatusAt(job Job, now time.Time) InvitationStatus {
	if i.Status == InvitationStatusPending && (job.Status != JobStatusOpen || !now.Before(i.ExpiresAt(job))) {
		return InvitationStatusExpired
	}
	return i.Status
}

// InvitationListing is an invitation with its job, as the worker sees it.
type InvitationListing struct {
	Invitation
	Job JobListing
}

// Engagement returns the site details, or nil unless the worker has accepted.
func (i InvitationListing) Engagement() *Engagement {
	if i.Status != InvitationStatusAccepted {
		return nil
	}
	return NewEngagement(i.Job.Job, i.AgreedWage)
}

// InvitationPage is a page of a worker's invitations. PendingCount covers all pages.
type InvitationPage struct {
	Page[InvitationListing]
	PendingCount int
}
