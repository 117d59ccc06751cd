package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestPartnerJobsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	closedJob := f.withNewJob(withJobStatus(model.JobStatusClosed)).job
	newestJob := f.withNewJob().job
	f.NewJob()

	ids := listPagedIDs(f.partner, "/partner/jobs?employerId="+f.job.EmployerID.String()+"&", "id")

	assert.Equal(t, []uuid.UUID{newestJob.ID, closedJob.ID, f.job.ID}, ids)
}

func TestPartnerJobsShowAnEndedJobAsClosed(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.advanceDays(1)

	jobs := apitest.Decode[contract.PartnerJobList](f.partner.Get("/partner/jobs?employerId=" + f.job.EmployerID.String())).Items

	assert.Equal(t, contract.JobStatusClosed, jobs[0].Status)
}

func TestUpdateJobChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	listPath := "/partner/jobs?employerId=" + f.job.EmployerID.String()
	expected := apitest.Decode[contract.PartnerJobList](f.partner.Get(listPath)).Items[0]
	expected.DailyWage, expected.Description = 1000, ""

	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 1000, "description": ""}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[contract.PartnerJobList](f.partner.Get(listPath)).Items[0])
}

func TestUpdateJobLeavesOtherJobsUnchanged(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	other := f.withNewJob()

	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 1000}).RequireStatus(http.StatusOK)

	assert.Equal(t, other.job.DailyWage, apitest.QueryValue[int](f.Server, "SELECT daily_wage FROM jobs WHERE id = $1", other.job.ID))
}

func TestUpdateJobRefusesDatesInThePast(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.partner.Patch(f.getJobPath(), apitest.Object{"startDate": "2027-01-10", "durationDays": 1}).RequireFieldError("startDate")
}

func TestClosedJobCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.sendJobStatus("closed").RequireStatus(http.StatusOK)

	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 1000}).RequireError(model.ErrJobClosed)
}

func TestEndedJobCannotBeExtended(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.advanceDays(1)

	f.partner.Patch(f.getJobPath(), apitest.Object{"durationDays": 10}).RequireError(model.ErrJobClosed)
}

func TestFilledJobCannotBeReopened(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.sendJobStatus("filled").RequireStatus(http.StatusOK)

	f.sendJobStatus("open").RequireError(model.ErrInvalidTransition)
}

func TestRetriedUpdateThatEditsAndClosesSucceeds(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	update := apitest.Object{"status": "closed", "title": " Roof  work", "startDate": "2027-01-15"}
	first := apitest.Decode[contract.PartnerJob](f.partner.Patch(f.getJobPath(), update))

	assert.Equal(t, first, apitest.Decode[contract.PartnerJob](f.partner.Patch(f.getJobPath(), update)))
}

func TestHiredWorkerSeesSiteDetailsEditedAfterTheJobIsFilled(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()
	f.sendJobStatus("filled").RequireStatus(http.StatusOK)

	f.partner.Patch(f.getJobPath(), apitest.Object{"reportingTime": "07:00"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "07:00", f.listApplications()[0].Engagement.ReportingTime)
}

func TestPartnerRoutesDoNotFindAnUnknownID(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.job.ID = uuid.New()

	f.sendJobStatus("closed").RequireError(model.ErrNotFound)
	f.sendInvitation().RequireError(model.ErrNotFound)
	f.sendDecision(uuid.New(), "hired").RequireError(model.ErrNotFound)
	f.partner.Get(f.getJobPath() + "/candidates").RequireError(model.ErrNotFound)
	f.partner.Get(f.getJobPath() + "/workers").RequireError(model.ErrNotFound)
	f.partner.Get("/partner/jobs?employerId=" + uuid.NewString()).RequireError(model.ErrNotFound)
}
