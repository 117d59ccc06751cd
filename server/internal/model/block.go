package model

import "time"

// BlockedEmployer is an entry of a worker's block list.
type BlockedEmployer struct {
	Employer
	BlockedAt time.Time
}
