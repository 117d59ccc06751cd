package model

import "github.com/google/uuid"

// The limits of a job search and of the wage guide.
const (
	DefaultRadiusKm = 10
	MaxJobCount     = 100

	WageGuideRadiusKm     = 50
	WageGuideSampleSize   = 200
	wageGuideMinJobs      = 10
	wageGuideMinEmployers = 3
)

// JobSearch selects the open jobs that one worker sees around Origin.
type JobSearch struct {
	WorkerID uuid.UUID
	Origin   Position
	RadiusKm float64
	// Trade is empty for every trade.
	Trade   Trade
	MinWage int
}

// WageSample summarises the nearest open jobs of one trade.
type WageSample struct {
	MedianWage    int
	JobCount      int
	EmployerCount int
}

// IsRepresentative reports whether the sample is large enough that one employer cannot set it.
func (w WageSample) IsRepresentative() bool {
	return w.JobCount >= wageGuideMinJobs && w.EmployerCount >= wageGuideMinEmployers
}
