package model

import "github.com/google/uuid"

// WorkerRelation is what connects a worker to one job. The fields of an application or an
// invitation that does not exist are nil.
type WorkerRelation struct {
	WorkerID          uuid.UUID
	WorkerStatus      UserStatus
	JobStatus         JobStatus
	ApplicationID     *uuid.UUID
	ApplicationStatus *ApplicationStatus
	InvitationID      *uuid.UUID
	InvitationStatus  *InvitationStatus
}

// WorkerDetails holds the only facts about a worker that can reach an employer.
type WorkerDetails struct {
	Name            *string
	Trade           *Trade
	AadhaarVerified *bool
	Phone           *string
}

// JobWorker is a worker as the employer of one job sees them.
type JobWorker struct {
	WorkerRelation
	WorkerDetails
}

// DiscloseWorker returns the part of details that the job's employer may see. An application that
// is not withdrawn, or a reply to an invitation, discloses name, trade and verification. Only an
// acceptance discloses the phone number. A deleted worker and a removed job disclose nothing.
func DiscloseWorker(relation WorkerRelation, details WorkerDetails) WorkerDetails {
	application, invitation := relation.ApplicationStatus, relation.InvitationStatus
	hasApplied := application != nil && *application != ApplicationStatusWithdrawn
	hasAccepted := invitation != nil && *invitation == InvitationStatusAccepted
	hasDeclined := invitation != nil && *invitation == InvitationStatusDeclined

	switch {
	case relation.WorkerStatus == UserStatusDeleted || relation.JobStatus == JobStatusRemoved:
		return WorkerDetails{}
	case hasAccepted:
		return details
	case hasApplied || hasDeclined:
		return WorkerDetails{Name: details.Name, Trade: details.Trade, AadhaarVerified: details.AadhaarVerified}
	default:
		return WorkerDetails{}
	}
}
