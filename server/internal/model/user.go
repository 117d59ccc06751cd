package model

import (
	"time"

	"github.com/google/uuid"
)

// AppKind is the app that a phone number belongs to. It is fixed at the first registration.
type AppKind string

// The values of AppKind.
const (
	AppKindWorker       AppKind = "worker"
	AppKindProfessional AppKind = "professional"
	AppKindEmployer     AppKind = "employer"
)

// Language is the language of a user's SMS and push messages.
type Language string

// The values of Language.
const (
	LanguageEnglish Language = "en"
	LanguageHindi   Language = "hi"
)

// UserStatus is the state of an account.
type UserStatus string

// The values of UserStatus.
const (
	UserStatusActive    UserStatus = "active"
	UserStatusSuspended UserStatus = "suspended"
	UserStatusDeleted   UserStatus = "deleted"
)

// User is an account of any app. Phone is in E.164 format, and empty after deletion.
type User struct {
	ID                uuid.UUID
	Phone             string
	AppKind           AppKind
	Language          Language
	Status            UserStatus
	InvitationsPaused bool
	JobAlertsEnabled  bool
	CreatedAt         time.Time
}

// Employer is what a worker sees of an employer. ID is the employer's user ID.
type Employer struct {
	ID       uuid.UUID
	Name     string
	Verified bool
}

// Session is a worker's sign-in on one device, with the account state that each request needs.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
	Suspended bool
	// Home is the profile's location, or nil before the first profile save.
	Home *Position
}
