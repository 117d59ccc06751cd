package model

import (
	"time"

	"github.com/google/uuid"
)

// JobStatus is the state of a job. Every status other than open counts as closed.
type JobStatus string

// The values of JobStatus.
const (
	JobStatusOpen    JobStatus = "open"
	JobStatusFilled  JobStatus = "filled"
	JobStatusClosed  JobStatus = "closed"
	JobStatusRemoved JobStatus = "removed"
)

// Job is an employer's offer of work. StartDate is midnight UTC of the calendar date.
type Job struct {
	ID            uuid.UUID
	EmployerID    uuid.UUID
	Title         string
	Trade         Trade
	Description   string
	DailyWage     int
	Lat           float64
	Lng           float64
	Locality      string
	StartDate     time.Time
	DurationDays  int
	SiteAddress   *string
	ReportingTime *string
	ContactPhone  *string
	Status        JobStatus
	Cancelled     bool
	CreatedAt     time.Time
}

// LastDate returns the last day of work.
func (j Job) LastDate() time.Time {
	return j.StartDate.AddDate(0, 0, j.DurationDays-1)
}

// StatusAt returns Status, or closed for an open job whose last day has passed in India.
func (j Job) StatusAt(now time.Time) JobStatus {
	if j.Status == JobStatusOpen && j.LastDate().Before(IndiaDate(now)) {
		return JobStatusClosed
	}
	return j.Status
}

// HasSiteDetails reports whether the job has everything that a hired worker needs to report.
func (j Job) HasSiteDetails() bool {
	return j.SiteAddress != nil && j.ReportingTime != nil && j.ContactPhone != nil
}

// JobListing is a job as one worker sees it.
type JobListing struct {
	Job
	Employer          Employer
	DistanceKm        float64
	ApplicationStatus *ApplicationStatus
}

// Engagement is what a worker learns on being hired or accepting an invitation.
type Engagement struct {
	AgreedWage    int
	SiteAddress   string
	ReportingTime string
	ContactPhone  string
	Cancelled     bool
}

// NewEngagement returns the engagement for job, or nil when agreedWage or a site detail is missing.
// The caller checks that the worker is hired or has accepted.
func NewEngagement(job Job, agreedWage *int) *Engagement {
	if agreedWage == nil || !job.HasSiteDetails() {
		return nil
	}
	return &Engagement{
		AgreedWage:    *agreedWage,
		SiteAddress:   *job.SiteAddress,
		ReportingTime: *job.ReportingTime,
		ContactPhone:  *job.ContactPhone,
		Cancelled:     job.Cancelled,
	}
}
