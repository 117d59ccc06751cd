package model

import (
	"time"

	"github.com/google/uuid"
)

// AadhaarChallenge is a verification whose code is sent and not yet confirmed.
type AadhaarChallenge struct {
	UserID uuid.UUID
	// Reference is the provider's ID of the verification. It is never sent to a client.
	Reference   string
	Last4       string
	ConsentedAt time.Time
	ExpiresAt   time.Time
}
