package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func (f hiringFixture) reinstateEmployer() {
	f.sendModeration("users", f.job.EmployerID, "active").RequireStatus(http.StatusOK)
}

func TestEmployerSuspensionNotifiesOnlyHiredAndAcceptedWorkers(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitee, applicant := f.withNewWorker(), f.withNewWorker()
	f.hireWorker()
	invitee.acceptInvitation()
	applicant.createApplication()

	f.suspendUser(f.job.EmployerID)

	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
	assert.Equal(t, 1, invitee.countNotifications(model.NotificationJobCancelled))
	assert.Zero(t, applicant.countNotifications(model.NotificationJobCancelled))
}

func TestEmployerSuspensionDoesNotCancelFinishedWork(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.hireWorker()
	f.advanceDays(1)

	f.suspendUser(f.job.EmployerID)

	assert.Zero(t, f.countNotifications(model.NotificationJobCancelled))
}

func TestRepeatedSuspensionAndRemovalNotifyAWorkerOnce(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()

	f.suspendUser(f.job.EmployerID)
	f.suspendUser(f.job.EmployerID)
	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
}

func TestReinstatementConfirmsTheHireAgain(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()
	f.suspendUser(f.job.EmployerID)

	f.reinstateEmployer()

	types := apitest.QueryColumn[string](f.Server, "SELECT type FROM notifications ORDER BY id")
	assert.Equal(t, []string{"hired", "job_cancelled", "hired"}, types)
	assert.False(t, f.listApplications()[0].Engagement.Cancelled)
}

func TestReinstatementDoesNotConfirmACancelledJob(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()
	f.suspendUser(f.job.EmployerID)
	f.sendModeration("jobs", f.job.ID, "closed").RequireStatus(http.StatusOK)

	f.reinstateEmployer()

	assert.Equal(t, 1, f.countNotifications(model.NotificationHired))
}

func TestSuspendedEmployerCannotAct(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID := f.createApplication()

	f.suspendUser(f.job.EmployerID)

	for _, response := range []apitest.Response{
		f.partner.Post("/partner/employers", apitest.Object{"phone": f.getEmployerPhone(), "name": "New Name"}),
		f.partner.Post("/partner/jobs", f.newJobInput(nil)),
		f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 1000}),
		f.partner.Get(f.getJobPath() + "/candidates"),
		f.partner.Get(f.getJobPath() + "/workers"),
		f.sendInvitation(),
		f.sendDecision(applicationID, "hired"),
	} {
		response.RequireError(model.ErrAccountSuspended)
	}
}

func TestEmployersInvitationsAreHiddenOnlyDuringTheSuspension(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()

	f.suspendUser(f.job.EmployerID)
	assert.Empty(t, f.listInvitations().Items)

	f.reinstateEmployer()
	assert.Equal(t, 1, f.listInvitations().PendingCount)
}
