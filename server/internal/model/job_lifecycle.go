package model

import (
	"slices"
	"time"
)

var nextJobStatuses = map[JobStatus][]JobStatus{
	JobStatusOpen:   {JobStatusFilled, JobStatusClosed, JobStatusRemoved},
	JobStatusFilled: {JobStatusClosed, JobStatusRemoved},
	JobStatusClosed: {JobStatusRemoved},
}

// EndsAt returns the midnight in India that ends the last day of work.
func (j Job) EndsAt() time.Time {
	year, month, day := j.LastDate().Date()
	return time.Date(year, month, day+1, 0, 0, 0, 0, IndiaTimeZone).UTC()
}

// HasEnded reports whether the last day of work has passed in India.
func (j Job) HasEnded(now time.Time) bool {
	return !now.Before(j.EndsAt())
}

// WithStatus returns the job with the given status, or ErrInvalidTransition. Closing or removing
// a job before it has ended cancels it; filling it does not.
func (j Job) WithStatus(status JobStatus, now time.Time) (Job, error) {
	current := j.StatusAt(now)
	if status != current && !slices.Contains(nextJobStatuses[current], status) {
		return Job{}, ErrInvalidTransition
	}
	j.Status = status
	if j.isTerminated(now) && !j.HasEnded(now) {
		j.Cancelled = true
	}
	return j, nil
}

// isTerminated reports whether the job is closed or removed. Work goes on at a filled job.
func (j Job) isTerminated(now time.Time) bool {
	status := j.StatusAt(now)
	return status == JobStatusClosed || status == JobStatusRemoved
}
