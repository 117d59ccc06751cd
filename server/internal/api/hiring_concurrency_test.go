package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// raceRoundCount is the number of times that a test repeats a race, to reach several interleavings.
const raceRoundCount = 15

func raceRequests(requests ...func() apitest.Response) []apitest.Response {
	return apitest.SendParallel(len(requests), func(index int) apitest.Response { return requests[index]() })
}

func TestFiftyWorkersApplyInParallel(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	workers := make([]apitest.Worker, 50)
	for index := range workers {
		workers[index] = f.NewWorker()
	}

	responses := apitest.SendParallel(50, func(index int) apitest.Response { return sendApply(workers[index], f.job) })

	assert.Equal(t, map[int]int{http.StatusOK: 50}, apitest.CountByStatus(responses))
	assert.Equal(t, 50, f.CountRows("applications WHERE status = 'applied'"))
}

func TestApplyAgainstCloseLeavesNoUndecidedApplication(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range raceRoundCount {
		f = f.withNewJob()

		responses := raceRequests(
			func() apitest.Response { return f.sendJobStatus("closed") },
			func() apitest.Response { return sendApply(f.worker, f.job) },
		)

		responses[0].RequireStatus(http.StatusOK)
		if responses[1].Status != http.StatusOK {
			responses[1].RequireError(model.ErrJobClosed)
		}
		require.Zero(t, f.CountRows("applications WHERE status <> 'job_closed'"))
	}
}

func TestInviteAgainstCloseLeavesNoPendingInvitation(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range raceRoundCount {
		f = f.withNewJob()

		responses := raceRequests(func() apitest.Response { return f.sendJobStatus("closed") }, f.sendInvitation)

		responses[0].RequireStatus(http.StatusOK)
		require.Zero(t, f.CountRows("invitations WHERE status = 'pending'"))
	}
}

func TestAcceptAgainstDeclineStoresTheOneSuccessfulReply(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	replies := []string{"accepted", "declined"}
	for range raceRoundCount {
		f = f.withNewJob()
		invitationID := f.createInvitation()

		responses := apitest.SendParallel(2, func(index int) apitest.Response { return f.sendReply(invitationID, replies[index]) })

		stored := apitest.QueryValue[string](f.Server, "SELECT status FROM invitations WHERE id = $1", invitationID)
		storedIndex := slices.Index(replies, stored)
		responses[storedIndex].RequireStatus(http.StatusOK)
		responses[1-storedIndex].RequireError(model.ErrInvitationAnswered)
	}
}

func TestAcceptAgainstCancellationNotifiesEveryWorkerWhoAccepted(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range raceRoundCount {
		f = f.withNewJob()
		invitationID := f.createInvitation()

		raceRequests(
			func() apitest.Response { return f.sendJobStatus("closed") },
			func() apitest.Response { return f.sendReply(invitationID, "accepted") },
		)[0].RequireStatus(http.StatusOK)
	}

	assert.Equal(t, f.CountRows("invitations WHERE status = 'accepted'"), f.countNotifications(model.NotificationJobCancelled))
}

func TestHireAgainstWithdrawalAdmitsExactlyOne(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range raceRoundCount {
		f = f.withNewJob()
		applicationID := f.createApplication()

		responses := raceRequests(
			func() apitest.Response { return f.sendDecision(applicationID, "hired") },
			func() apitest.Response { return sendWithdraw(f.worker, f.job) },
		)

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountByStatus(responses))
	}
}

func TestAccountDeletionAgainstHiringNeitherDeadlocksNorLeavesRows(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range raceRoundCount {
		f = f.withNewWorker()
		cancelled, hiring, replying, inviting := f.withNewJob(), f.withNewJob(), f.withNewJob(), f.withNewJob()
		cancelled.createApplication()
		cancelled.acceptInvitation()
		applicationID, invitationID, reportID := hiring.createApplication(), replying.createInvitation(), f.createReport(nil).ID

		responses := raceRequests(
			func() apitest.Response { return f.worker.Delete("/account") },
			func() apitest.Response { return cancelled.sendJobStatus("closed") },
			func() apitest.Response { return hiring.sendDecision(applicationID, "hired") },
			func() apitest.Response { return replying.sendReply(invitationID, "accepted") },
			func() apitest.Response { return f.sendModeration("reports", reportID, "actioned") },
			func() apitest.Response { return f.worker.Post("/reports", hiring.newReportInput(nil)) },
			func() apitest.Response { return f.worker.Put("/blocks/"+f.job.EmployerID.String(), nil) },
			inviting.sendInvitation,
		)

		responses[0].RequireStatus(http.StatusNoContent)
		for _, response := range responses {
			require.Less(t, response.Status, http.StatusInternalServerError, response.Body)
		}
	}

	for _, rows := range []string{
		"notifications", "diary_entries", "blocks", "reports WHERE reporter_id IS NOT NULL", "invitations WHERE status = 'pending'",
	} {
		assert.Zero(t, f.CountRows(rows), rows)
	}
}
