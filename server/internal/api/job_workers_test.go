package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
)

func TestEmployerSeesOnlyIDsOfAPendingInvitee(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	invitationID := f.createInvitation()

	expected := contract.JobWorker{
		WorkerID: f.worker.ID, InvitationID: &invitationID, InvitationStatus: new(contract.InvitationStatusPending),
	}
	assert.Equal(t, expected, f.getJobWorker())
}

func TestEmployerSeesAnApplicantWithoutThePhoneNumber(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	applicationID := f.createApplication()

	expected := contract.JobWorker{
		WorkerID: f.worker.ID, ApplicationID: &applicationID, ApplicationStatus: new(contract.ApplicationStatusApplied),
		Name: new("Test Worker"), Trade: new(contract.TradeMason), AadhaarVerified: new(false),
	}
	assert.Equal(t, expected, f.getJobWorker())
}

func TestEmployerSeesThePhoneNumberAfterAnAcceptance(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.acceptInvitation()

	assert.Equal(t, &f.worker.Phone, f.getJobWorker().Phone)
}

func TestAcceptanceDisclosesNothingForAnotherJobOfTheEmployer(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.acceptInvitation()
	other := f.withNewJob()

	other.createInvitation()

	assert.Nil(t, other.getJobWorker().Name)
	assert.Nil(t, other.getJobWorker().Phone)
}

func TestEmployerSeesNoDetailsOfADeletedWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitationID := f.acceptInvitation()

	f.deleteWorker()

	expected := contract.JobWorker{
		WorkerID: f.worker.ID, InvitationID: &invitationID, InvitationStatus: new(contract.InvitationStatusAccepted),
	}
	assert.Equal(t, expected, f.getJobWorker())
}

func TestEmployerSeesNoDetailsAfterTheJobIsRemoved(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.acceptInvitation()

	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)

	assert.Nil(t, f.getJobWorker().Name)
	assert.Nil(t, f.getJobWorker().Phone)
}

func TestJobWorkersOfAnEndedJobReadAsSettledBeforeTheSchedulerRuns(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.createApplication()
	f.createInvitation()
	f.advanceDays(1)

	worker := f.getJobWorker()

	assert.Equal(t, new(contract.ApplicationStatusJobClosed), worker.ApplicationStatus)
	assert.Equal(t, new(contract.InvitationStatusExpired), worker.InvitationStatus)
}

func TestJobWorkersArePagedInIDOrder(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createApplication()
	f.createInvitation()
	for range 2 {
		f.withNewWorker().createApplication()
		f.withNewWorker().createInvitation()
	}

	expected := apitest.QueryColumn[uuid.UUID](f.Server, "SELECT user_id FROM worker_profiles ORDER BY user_id")
	assert.Equal(t, expected, listPagedIDs(f.partner, f.getJobPath()+"/workers?", "workerId"))
}
