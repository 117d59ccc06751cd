package model

// CandidateRadiusKm is the largest distance from a job at which a worker is a candidate.
const CandidateRadiusKm = 50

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
