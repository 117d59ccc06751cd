package model

import (
	"crypto/sha256"
	"time"

	"github.com/google/uuid"
)

// APIKeyRole selects the routes that an API key opens.
type APIKeyRole string

// The values of APIKeyRole.
const (
	APIKeyRolePartner   APIKeyRole = "partner"
	APIKeyRoleModerator APIKeyRole = "moderator"
)

// APIKey is the credential of a companion app's backend or of a moderator.
type APIKey struct {
	ID        uuid.UUID
	Name      string
	Role      APIKeyRole
	CreatedAt time.Time
	RevokedAt *time.Time
}

// HashAPIKey returns the digest under which the secret of an API key is stored.
func HashAPIKey(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}
