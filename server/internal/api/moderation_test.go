package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestModerationReportsArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	first, second, third := f.createReport(nil), f.withNewWorker().createReport(nil), f.withNewJob().createReport(nil)

	assert.Equal(t, []uuid.UUID{first.ID, second.ID, third.ID}, listPagedIDs(f.moderator, "/moderation/reports?", "id"))
}

func TestModerationReportsAreFilteredByStatus(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	reviewed, open := f.createReport(nil), f.withNewJob().createReport(nil)
	f.sendModeration("reports", reviewed.ID, "reviewed").RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{open.ID}, listPagedIDs(f.moderator, "/moderation/reports?status=open&", "id"))
}

func TestModerationReportNamesTheReporterAndTheJobsEmployer(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createReport(nil)

	report := apitest.Decode[contract.ModerationReportList](f.moderator.Get("/moderation/reports")).Items[0]

	assert.Equal(t, &f.worker.ID, report.ReporterID)
	assert.Equal(t, f.job.EmployerID, report.EmployerID)
}

func TestReportOutcomeReachesTheReporterOnce(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	reportID := f.createReport(nil).ID

	f.sendModeration("reports", reportID, "actioned").RequireStatus(http.StatusOK)
	f.sendModeration("reports", reportID, "actioned").RequireStatus(http.StatusOK)

	assert.Equal(t, contract.ReportStatusActioned, apitest.Decode[contract.ReportList](f.worker.Get("/reports")).Items[0].Status)
	assert.Equal(t, 1, f.countNotifications(model.NotificationReportOutcome))
}

func TestReportOfADeletedWorkerCanBeModerated(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	reportID := f.createReport(nil).ID
	f.deleteWorker()

	report := apitest.Decode[contract.ModerationReport](f.sendModeration("reports", reportID, "actioned"))

	assert.Nil(t, report.ReporterID)
	assert.Zero(t, f.CountRows("notifications"))
}

func TestRemovedJobLeavesEveryListOfTheWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createApplication()
	f.createInvitation()

	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)

	assert.Empty(t, listNearbyJobIDs(f.worker, ""))
	assert.Empty(t, f.listApplications())
	assert.Empty(t, f.listInvitations().Items)
}

func TestRemovalNotifiesAHiredWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.hireWorker()

	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)

	notifications := apitest.Decode[contract.NotificationList](f.worker.Get("/notifications")).Items
	require.NotEmpty(t, notifications)
	assert.Equal(t, contract.NotificationTypeJobCancelled, notifications[0].Type)
}

func TestRemovalIsFinal(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)

	f.sendModeration("jobs", f.job.ID, "closed").RequireError(model.ErrInvalidTransition)
	f.sendJobStatus("open").RequireError(model.ErrInvalidTransition)
}

func TestEveryModerationActionIsRecordedWithItsKey(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	reportID := f.createReport(nil).ID

	f.suspendUser(f.job.EmployerID)
	f.sendModeration("jobs", f.job.ID, "removed").RequireStatus(http.StatusOK)
	f.sendModeration("reports", reportID, "actioned").RequireStatus(http.StatusOK)

	actions := apitest.QueryColumn[string](f.Server, `
		SELECT concat_ws(' ', target_type, target_id, status) FROM moderation_actions
		WHERE api_key_id = (SELECT id FROM api_keys WHERE key_hash = $1) ORDER BY id`, model.HashAPIKey(f.moderator.Token))
	assert.Equal(t, []string{
		fmt.Sprintf("user %s suspended", f.job.EmployerID),
		fmt.Sprintf("job %s removed", f.job.ID),
		fmt.Sprintf("report %s actioned", reportID),
	}, actions)
}

func TestModerationOfAnUnknownIDRecordsNothing(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.sendModeration("reports", uuid.New(), "reviewed").RequireError(model.ErrNotFound)
	f.sendModeration("jobs", uuid.New(), "removed").RequireError(model.ErrNotFound)
	f.sendModeration("users", uuid.New(), "suspended").RequireError(model.ErrNotFound)

	assert.Zero(t, f.CountRows("moderation_actions"))
}
