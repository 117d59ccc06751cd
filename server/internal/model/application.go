package model

import (
	"time"

	"github.com/google/uuid"
)

// ApplicationStatus is the state of an application.
type ApplicationStatus string

// The values of ApplicationStatus.
const (
	ApplicationStatusApplied     ApplicationStatus = "applied"
	ApplicationStatusShortlisted ApplicationStatus = "shortlisted"
	ApplicationStatusHired       ApplicationStatus = "hired"
	ApplicationStatusRejected    ApplicationStatus = "rejected"
	ApplicationStatusWithdrawn   ApplicationStatus = "withdrawn"
	ApplicationStatusJobClosed   ApplicationStatus = "job_closed"
)

// IsUndecided reports whether the status is applied or shortlisted.
func (s ApplicationStatus) IsUndecided() bool {
	return s == ApplicationStatusApplied || s == ApplicationStatusShortlisted
}

// CanChangeTo reports whether an employer's decision can change the status s to next. A hire, a
// rejection, a withdrawal and the closing of the job are final.
func (s ApplicationStatus) CanChangeTo(next ApplicationStatus) bool {
	switch next {
	case ApplicationStatusShortlisted:
		return s == ApplicationStatusApplied
	case ApplicationStatusHired, ApplicationStatusRejected:
		return s.IsUndecided()
	default:
		return false
	}
}

// Resolve returns job_closed for an undecided status when the job is not open, and s otherwise.
// The stored status of an application to a job that has just ended lags until the scheduler runs.
func (s ApplicationStatus) Resolve(jobStatus JobStatus) ApplicationStatus {
	if s.IsUndecided() && jobStatus != JobStatusOpen {
		return ApplicationStatusJobClosed
	}
	return s
}

// Application is a worker's request for a job. AgreedWage is set at the hire.
type Application struct {
	ID         uuid.UUID
	JobID      uuid.UUID
	WorkerID   uuid.UUID
	Status     ApplicationStatus
	AgreedWage *int
	CreatedAt  time.Time
}

// ApplicationListing is an application with its job, as the worker sees it.
type ApplicationListing struct {
	Application
	Job JobListing
}

// NewApplicationListing returns the listing of application, with its status resolved against job.
func NewApplicationListing(application Application, job JobListing) ApplicationListing {
	application.Status = application.Status.Resolve(job.Status)
	return ApplicationListing{Application: application, Job: job}
}

// Engagement returns the site details, or nil unless the worker is hired.
func (a ApplicationListing) Engagement() *Engagement {
	if a.Status != ApplicationStatusHired {
		return nil
	}
	return NewEngagement(a.Job.Job, a.AgreedWage)
}
