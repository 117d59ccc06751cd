package model

import "github.com/google/uuid"

// NewID returns a time-ordered ID, so that rows with equal timestamps keep their insertion order.
// User and session IDs use uuid.New instead, because they must not reveal a time.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
