package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestEachDecisionNotifiesTheWorkerOnce(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for _, decision := range []string{"shortlisted", "hired", "rejected"} {
		f = f.withNewJob()
		applicationID := f.createApplication()

		f.sendDecision(applicationID, decision).RequireStatus(http.StatusOK)
		repeated := apitest.Decode[contract.PartnerApplication](f.sendDecision(applicationID, decision))

		assert.EqualValues(t, decision, repeated.Status)
		assert.Equal(t, 1, f.countNotifications(model.NotificationType(decision)), decision)
	}
}

func TestHireKeepsItsWageAfterTheJobIsEdited(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()

	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 500}).RequireStatus(http.StatusOK)

	assert.Equal(t, f.job.DailyWage, f.listApplications()[0].Engagement.AgreedWage)
}

func TestHireAfterAnAcceptanceKeepsTheAcceptedWage(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.acceptInvitation()
	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 500}).RequireStatus(http.StatusOK)

	application := apitest.Decode[contract.PartnerApplication](f.sendDecision(f.createApplication(), "hired"))

	assert.Equal(t, &f.job.DailyWage, application.AgreedWage)
}

func TestHireOpensADiaryEntryAtTheAgreedWage(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.hireWorker()

	entries := apitest.Decode[contract.DiaryEntryList](f.worker.Get("/diary")).Items
	require.Len(t, entries, 1)
	assert.Equal(t, &f.job.ID, entries[0].JobID)
	assert.Equal(t, f.job.DailyWage, entries[0].DailyWage)
}

func TestHireRequiresSiteDetails(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withoutSiteAddress)

	f.sendDecision(f.createApplication(), "hired").RequireError(model.ErrSiteDetailsRequired)

	assert.Equal(t, contract.ApplicationStatusApplied, f.listApplications()[0].Status)
}

func TestHireIsFinal(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()

	f.sendDecision(f.listApplications()[0].ID, "rejected").RequireError(model.ErrInvalidTransition)
}

func TestWithdrawnApplicantCannotBeHired(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID := f.createApplication()
	sendWithdraw(f.worker, f.job).RequireStatus(http.StatusOK)

	f.sendDecision(applicationID, "hired").RequireError(model.ErrInvalidTransition)
}

func TestEndedJobHiresNobody(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	applicationID := f.createApplication()
	f.advanceDays(1)

	f.sendDecision(applicationID, "hired").RequireError(model.ErrInvalidTransition)
}

func TestSuspendedApplicantCannotBeHired(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID := f.createApplication()
	f.suspendUser(f.worker.ID)

	f.sendDecision(applicationID, "hired").RequireError(model.ErrWorkerUnavailable)
}

func TestApplicantWhoBlockedTheEmployerCanOnlyBeRejected(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID := f.createApplication()
	f.blockEmployer()

	f.sendDecision(applicationID, "shortlisted").RequireError(model.ErrWorkerUnavailable)
	f.sendDecision(applicationID, "hired").RequireError(model.ErrWorkerUnavailable)
	f.sendDecision(applicationID, "rejected").RequireStatus(http.StatusOK)
}

func TestApplicantWhoPausedInvitationsCanBeHired(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.pauseInvitations()

	f.sendDecision(f.createApplication(), "hired").RequireStatus(http.StatusOK)
}

func TestHireNotificationKeepsTheAgreedWageAfterTheJobIsEdited(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()

	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 500}).RequireStatus(http.StatusOK)

	notification := apitest.Decode[contract.NotificationList](f.worker.Get("/notifications")).Items[0]
	assert.Equal(t, f.job.DailyWage, notification.Job.DailyWage)
}
