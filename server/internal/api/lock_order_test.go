package api_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/systemtest"
)

// interleaveRequests locks every row of table and starts each request when the earlier ones are
// blocked or complete. It then releases the rows and returns the responses.
func (f hiringFixture) interleaveRequests(table string, requests ...func() apitest.Response) []apitest.Response {
	tx, err := f.DB.Begin(f.T.Context())
	require.NoError(f.T, err)
	defer tx.Rollback(f.T.Context()) //nolint:errcheck // It fails only after Commit.
	_, err = tx.Exec(f.T.Context(), "SELECT FROM "+table+" FOR UPDATE")
	require.NoError(f.T, err)

	responses := make([]apitest.Response, len(requests))
	var group sync.WaitGroup
	var completeCount atomic.Int64
	for index, send := range requests {
		group.Go(func() {
			responses[index] = send()
			completeCount.Add(1)
		})
		systemtest.WaitUntil(f.T, "the request is blocked or complete", func() bool {
			blockedCount := f.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
			return blockedCount+int(completeCount.Load()) > index
		})
	}
	require.NoError(f.T, tx.Commit(f.T.Context()))
	group.Wait()
	return responses
}

func TestDeletionAgainstSignOutDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	otherDevice := f.SignIn(f.worker.Phone)
	sendDeviceToken(otherDevice, "token").RequireStatus(http.StatusNoContent)

	responses := f.interleaveRequests("device_tokens",
		func() apitest.Response { return f.worker.Delete("/account") },
		func() apitest.Response { return otherDevice.Post("/auth/sign-out", nil) },
	)

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, apitest.CountByStatus(responses))
}

func TestHireAgainstEmployerSuspensionNotifiesTheHiredWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID := f.createApplication()

	responses := f.interleaveRequests("applications",
		func() apitest.Response { return f.sendDecision(applicationID, "hired") },
		func() apitest.Response { return f.sendModeration("users", f.job.EmployerID, "suspended") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 2}, apitest.CountByStatus(responses))
	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
}

func TestAcceptanceAgainstEmployerSuspensionNotifiesTheWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitationID := f.createInvitation()

	responses := f.interleaveRequests("invitations",
		func() apitest.Response { return f.sendReply(invitationID, "accepted") },
		func() apitest.Response { return f.sendModeration("users", f.job.EmployerID, "suspended") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 2}, apitest.CountByStatus(responses))
	assert.Equal(t, 1, f.countNotifications(model.NotificationJobCancelled))
}

func TestHireAgainstAcceptanceOpensOneDiaryEntry(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID, invitationID := f.createApplication(), f.createInvitation()

	responses := f.interleaveRequests("users",
		func() apitest.Response { return f.sendDecision(applicationID, "hired") },
		func() apitest.Response { return f.sendReply(invitationID, "accepted") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 2}, apitest.CountByStatus(responses))
	assert.Equal(t, 1, f.CountRows("diary_entries"))
}
