package model

const (
	// CandidateRadiusKm is the largest distance from a job at which a worker is a candidate.
	CandidateRadiusKm = 50
	// CandidateGridDegrees, about 5 km, is the precision of a candidate's position. With an exact
	// position, moving a job across the radius would locate the worker's home.
	CandidateGridDegrees = 0.05
)
