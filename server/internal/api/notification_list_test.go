package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

type notificationFixture struct {
	*apitest.Server
	worker apitest.Worker
}

func newNotificationFixture(t *testing.T) notificationFixture {
	t.Parallel()
	s := apitest.NewServer(t)
	return notificationFixture{Server: s, worker: s.NewWorker()}
}

func (f notificationFixture) insertNotification(notificationType model.NotificationType, jobID *uuid.UUID) uuid.UUID {
	id := model.NewID()
	f.Exec("INSERT INTO notifications (id, user_id, type, job_id, created_at) VALUES ($1, $2, $3, $4, $5)",
		id, f.worker.ID, notificationType, jobID, f.Clock.Now())
	return id
}

func (f notificationFixture) insertReferrals(count int) []uuid.UUID {
	ids := make([]uuid.UUID, count)
	for index := range ids {
		ids[index] = f.insertNotification(model.NotificationReferral, nil)
	}
	return ids
}

func (f notificationFixture) getList(query string) contract.NotificationList {
	return apitest.Decode[contract.NotificationList](f.worker.Get("/notifications" + query))
}

func collectNotificationIDs(list contract.NotificationList) []uuid.UUID {
	var ids []uuid.UUID
	for _, notification := range list.Items {
		ids = append(ids, notification.ID)
	}
	return ids
}

func TestNotificationListSummarisesTheJob(t *testing.T) {
	f := newNotificationFixture(t)
	job := f.NewJob()
	f.insertNotification(model.NotificationHired, &job.ID)

	items := f.getList("").Items

	require.Len(t, items, 1)
	assert.Equal(t, &contract.NotificationJob{
		ID: job.ID, Title: job.Title, Trade: "mason", DailyWage: job.DailyWage, EmployerName: "Test Builders",
	}, items[0].Job)
}

func TestNotificationListHasTheReportOutcome(t *testing.T) {
	f := newNotificationFixture(t)
	report := apitest.Decode[contract.Report](
		f.worker.Post("/reports", apitest.Object{"targetType": "job", "targetId": f.NewJob().ID, "reason": "fraud"}))
	f.NewModerator().Patch("/moderation/reports/"+report.ID.String(), apitest.Object{"status": "actioned"}).RequireStatus(200)

	items := f.getList("").Items

	require.Len(t, items, 1)
	assert.Equal(t, new(contract.ReportStatus("actioned")), items[0].ReportStatus)
}

func TestNotificationListIsPagedNewestFirst(t *testing.T) {
	f := newNotificationFixture(t)
	ids := f.insertReferrals(3)

	first := f.getList("?limit=2")
	second := f.getList("?limit=2&cursor=" + *first.NextCursor)

	assert.Equal(t, []uuid.UUID{ids[2], ids[1]}, collectNotificationIDs(first))
	assert.Equal(t, ids[:1], collectNotificationIDs(second))
	assert.Equal(t, 3, first.UnreadCount)
}

func TestNotificationListKeepsOnlyTheCancellationOfARemovedJob(t *testing.T) {
	f := newNotificationFixture(t)
	job := f.NewJob(withJobStatus(model.JobStatusRemoved))
	f.insertNotification(model.NotificationJobAlert, &job.ID)
	cancellationID := f.insertNotification(model.NotificationJobCancelled, &job.ID)

	list := f.getList("")

	assert.Equal(t, []uuid.UUID{cancellationID}, collectNotificationIDs(list))
	assert.Equal(t, 1, list.UnreadCount)
}

func TestNotificationListHidesOffersOfABlockedEmployer(t *testing.T) {
	f := newNotificationFixture(t)
	job := f.NewJob()
	f.insertNotification(model.NotificationJobAlert, &job.ID)
	f.insertNotification(model.NotificationInvitation, &job.ID)

	f.worker.Put("/blocks/"+job.EmployerID.String(), nil).RequireStatus(204)

	assert.Empty(t, f.getList("").Items)
}

func TestNotificationListHasNothingOfAnotherWorker(t *testing.T) {
	f := newNotificationFixture(t)
	f.insertReferrals(1)

	list := apitest.Decode[contract.NotificationList](f.NewWorker().Get("/notifications"))

	assert.Empty(t, list.Items)
	assert.Zero(t, list.UnreadCount)
}

func TestMarkNotificationsReadLeavesNewerOnesUnread(t *testing.T) {
	f := newNotificationFixture(t)
	ids := f.insertReferrals(3)

	f.worker.Post("/notifications/read", apitest.Object{"newestId": ids[1]}).RequireStatus(204)

	list := f.getList("")
	assert.Equal(t, []bool{false, true, true}, []bool{list.Items[0].Read, list.Items[1].Read, list.Items[2].Read})
	assert.Equal(t, 1, list.UnreadCount)
}

func TestMarkNotificationsReadRefusesAnotherWorkersID(t *testing.T) {
	f := newNotificationFixture(t)
	ids := f.insertReferrals(1)

	f.NewWorker().Post("/notifications/read", apitest.Object{"newestId": ids[0]}).RequireError(model.ErrNotFound)

	assert.Equal(t, 1, f.getList("").UnreadCount)
}

func TestPurgeNotificationsKeepsTheRetentionPeriod(t *testing.T) {
	f := newNotificationFixture(t)
	f.insertReferrals(1)
	f.Clock.Advance(time.Second)
	recentIDs := f.insertReferrals(1)
	f.Clock.Advance(model.NotificationRetention)

	_, err := f.Store.PurgeNotifications(t.Context(), 10)

	require.NoError(t, err)
	assert.Equal(t, recentIDs, collectNotificationIDs(f.getList("")))
}
