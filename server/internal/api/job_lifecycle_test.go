package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestClosingAJobSettlesOnlyUndecidedApplications(t *testing.T) {
	t.Parallel()
	expectedByStatus := map[string]string{
		"applied": "job_closed", "shortlisted": "job_closed", "hired": "hired", "rejected": "rejected", "withdrawn": "withdrawn",
	}
	f := newHiringFixture(t)
	for _, jobStatus := range []string{"filled", "closed"} {
		for status, expected := range expectedByStatus {
			f = f.withNewJob()
			applicationID := f.createApplication()
			f.Exec("UPDATE applications SET status = $1 WHERE id = $2", status, applicationID)

			f.sendJobStatus(jobStatus).RequireStatus(http.StatusOK)

			actual := apitest.QueryValue[string](f.Server, "SELECT status FROM applications WHERE id = $1", applicationID)
			assert.Equal(t, expected, actual, "%s application, %s job", status, jobStatus)
		}
	}
}

func TestClosingAJobExpiresOnlyItsPendingInvitations(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()
	f.withNewWorker().acceptInvitation()
	f.withNewJob().createInvitation()

	f.sendJobStatus("closed").RequireStatus(http.StatusOK)

	statuses := apitest.QueryColumn[string](f.Server, "SELECT status FROM invitations ORDER BY id")
	assert.Equal(t, []string{"expired", "accepted", "pending"}, statuses)
}

func TestCancellationNotifiesOnlyHiredAndAcceptedWorkers(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitee, applicant := f.withNewWorker(), f.withNewWorker()
	f.hireWorker()
	invitee.acceptInvitation()
	applicant.createApplication()

	f.sendJobStatus("closed").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
	assert.Equal(t, 1, invitee.countNotifications(model.NotificationJobCancelled))
	assert.Zero(t, applicant.countNotifications(model.NotificationJobCancelled))
}

func TestCancellationNotifiesAWorkerOnce(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()
	f.acceptInvitation()

	f.sendJobStatus("closed").RequireStatus(http.StatusOK)
	f.sendJobStatus("closed").RequireStatus(http.StatusOK)
	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
}

func TestCancellationStoresNothingForADeletedWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()
	f.deleteWorker()

	f.sendJobStatus("closed").RequireStatus(http.StatusOK)

	assert.Zero(t, f.CountRows("notifications"))
}

func TestFillingAJobIsNotACancellation(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()

	f.sendJobStatus("filled").RequireStatus(http.StatusOK)

	assert.False(t, f.listApplications()[0].Engagement.Cancelled)
	assert.Zero(t, f.countNotifications(model.NotificationJobCancelled))
}

func TestClosingAFilledJobIsACancellation(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()
	f.sendJobStatus("filled").RequireStatus(http.StatusOK)

	f.sendJobStatus("closed").RequireStatus(http.StatusOK)

	assert.True(t, f.listApplications()[0].Engagement.Cancelled)
	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
}

func TestClosingAnEndedJobIsNotACancellation(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.hireWorker()
	f.advanceDays(1)

	f.sendJobStatus("closed").RequireStatus(http.StatusOK)

	assert.Zero(t, f.countNotifications(model.NotificationJobCancelled))
}

func TestFillingAJobClosesTheApplicationOfAWorkerWhoAccepted(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createApplication()
	f.acceptInvitation()

	f.partner.Patch(f.getJobPath(), apitest.Object{"status": "filled"}).RequireStatus(http.StatusOK)

	assert.EqualValues(t, "job_closed", f.listApplications()[0].Status)
}
