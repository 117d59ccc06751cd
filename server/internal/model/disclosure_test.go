package model_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/model"
)

var (
	noDetails       = model.WorkerDetails{}
	identityDetails = model.WorkerDetails{Name: new("Test Worker"), Trade: new(model.TradeMason), AadhaarVerified: new(true)}
	allDetails      = model.WorkerDetails{
		Name: new("Test Worker"), Trade: new(model.TradeMason), AadhaarVerified: new(true), Phone: new("+919876543210"),
	}
)

// The empty status stands for an application or an invitation that does not exist.
var (
	disclosureColumns = [5]model.InvitationStatus{"", "pending", "expired", "declined", "accepted"}
	disclosureTable   = map[model.ApplicationStatus][5]model.WorkerDetails{
		"":            {noDetails, noDetails, noDetails, identityDetails, allDetails},
		"withdrawn":   {noDetails, noDetails, noDetails, identityDetails, allDetails},
		"applied":     {identityDetails, identityDetails, identityDetails, identityDetails, allDetails},
		"shortlisted": {identityDetails, identityDetails, identityDetails, identityDetails, allDetails},
		"hired":       {identityDetails, identityDetails, identityDetails, identityDetails, allDetails},
		"rejected":    {identityDetails, identityDetails, identityDetails, identityDetails, allDetails},
		"job_closed":  {identityDetails, identityDetails, identityDetails, identityDetails, allDetails},
	}
)

// runDisclosureCases runs check for each cell of disclosureTable, with an active worker and an open job.
func runDisclosureCases(t *testing.T, check func(t *testing.T, relation model.WorkerRelation, expected model.WorkerDetails)) {
	for application, row := range disclosureTable {
		for index, invitation := range disclosureColumns {
			relation := model.WorkerRelation{WorkerStatus: model.UserStatusActive, JobStatus: model.JobStatusOpen}
			if application != "" {
				relation.ApplicationStatus = &application
			}
			if invitation != "" {
				relation.InvitationStatus = &invitation
			}
			name := fmt.Sprintf("application=%s,invitation=%s", application, invitation)
			t.Run(name, func(t *testing.T) { check(t, relation, row[index]) })
		}
	}
}

func TestDisclosureFollowsTheApplicationAndTheInvitation(t *testing.T) {
	runDisclosureCases(t, func(t *testing.T, relation model.WorkerRelation, expected model.WorkerDetails) {
		for _, relation.JobStatus = range []model.JobStatus{"open", "filled", "closed"} {
			for _, relation.WorkerStatus = range []model.UserStatus{"active", "suspended"} {
				assert.Equal(t, expected, model.DiscloseWorker(relation, allDetails))
			}
		}
	})
}

func TestDeletedWorkerDisclosesNothing(t *testing.T) {
	runDisclosureCases(t, func(t *testing.T, relation model.WorkerRelation, _ model.WorkerDetails) {
		relation.WorkerStatus = model.UserStatusDeleted
		assert.Equal(t, noDetails, model.DiscloseWorker(relation, allDetails))
	})
}

func TestRemovedJobDisclosesNothing(t *testing.T) {
	runDisclosureCases(t, func(t *testing.T, relation model.WorkerRelation, _ model.WorkerDetails) {
		relation.JobStatus = model.JobStatusRemoved
		assert.Equal(t, noDetails, model.DiscloseWorker(relation, allDetails))
	})
}
