package model

import "github.com/google/uuid"

// LiveResource names data that an open app must refetch.
type LiveResource string

// The live resources. LiveSession means that a session was revoked or the user's status changed.
const (
	LiveJobs          LiveResource = "jobs"
	LiveApplications  LiveResource = "applications"
	LiveInvitations   LiveResource = "invitations"
	LiveReports       LiveResource = "reports"
	LiveNotifications LiveResource = "notifications"
	LiveWallet        LiveResource = "wallet"
	LiveProfile       LiveResource = "profile"
	LiveDiary         LiveResource = "diary"
	LiveSession       LiveResource = "session"
)

// LiveResources lists every LiveResource.
var LiveResources = []LiveResource{
	LiveJobs, LiveApplications, LiveInvitations, LiveReports, LiveNotifications,
	LiveWallet, LiveProfile, LiveDiary, LiveSession,
}

// LiveUpdate reports which resources of a user have changed.
type LiveUpdate struct {
	UserID    uuid.UUID      `json:"userId"`
	Resources []LiveResource `json:"resources"`
}
