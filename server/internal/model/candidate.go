package model

const (
	// CandidateRadiusKm is the largest distance from a job at which a worker is a candidate.
	CandidateRadiusKm = 50
	// CandidateGridDegrees is the precision of a candidate's position, about 5 km. With an exact
	// position, moving a job across the radius would locate the worker's home.
	CandidateGridDegrees = 0.05
)
