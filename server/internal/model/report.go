package model

import (
	"time"

	"github.com/google/uuid"
)

// MaxReportsPerDay bounds the mail to moderators that one worker can cause.
const MaxReportsPerDay = 20

// ReportStatus is the state of a report.
type ReportStatus string

// The values of ReportStatus.
const (
	ReportStatusOpen     ReportStatus = "open"
	ReportStatusReviewed ReportStatus = "reviewed"
	ReportStatusActioned ReportStatus = "actioned"
)

// TargetType is the kind of record that a report or a moderation action is about.
type TargetType string

// The values of TargetType. Only a moderation action can target a report.
const (
	TargetTypeJob    TargetType = "job"
	TargetTypeUser   TargetType = "user"
	TargetTypeReport TargetType = "report"
)

// ReportReason is a value of ReportReason in openapi.yaml.
type ReportReason string

// Report is a worker's complaint about a job or an employer. ReporterID is nil after the worker
// has deleted the account.
type Report struct {
	ID             uuid.UUID
	ReporterID     *uuid.UUID
	TargetType     TargetType
	TargetID       uuid.UUID
	Reason         ReportReason
	Text           string
	Status         ReportStatus
	IdempotencyKey *string
	CreatedAt      time.Time
}

// ReportInput holds the fields that a worker supplies.
type ReportInput struct {
	TargetType     TargetType
	TargetID       uuid.UUID
	Reason         ReportReason
	Text           string
	IdempotencyKey *string
}

// ReportListing is a report with the name of its target and the employer behind that target.
type ReportListing struct {
	Report
	TargetName string
	EmployerID uuid.UUID
}
