package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.NewWorker()
	otherDevice := server.SignIn(worker.Phone)

	worker.Delete("/account").RequireStatus(204)

	otherDevice.Get("/profile").RequireError(model.ErrSessionExpired)
}

func TestDeletionWorksWithoutAProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SignIn(server.NewPhone()).Delete("/account").RequireStatus(204)

	assert.Zero(t, server.CountRows("users WHERE phone IS NOT NULL"))
}

func TestRegisteringAgainEarnsNeitherBonusNorReferral(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	referrer, worker := server.NewWorker(), server.NewWorker()
	inviteCode := apitest.Decode[contract.Wallet](referrer.Get("/wallet")).InviteCode
	worker.Delete("/account").RequireStatus(204)

	worker = server.SignIn(worker.Phone)
	worker.Get("/profile").RequireError(model.ErrNotFound)
	worker.Post("/profile", apitest.NewProfileInput(apitest.Object{"referralCode": inviteCode})).RequireStatus(200)

	assert.Zero(t, apitest.Decode[contract.Wallet](worker.Get("/wallet")).Balance)
	assert.Zero(t, apitest.Decode[contract.Wallet](referrer.Get("/wallet")).ReferralCount)
}

func TestDeletionKeepsTheReferrersCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	referrer := server.NewWorker()
	inviteCode := apitest.Decode[contract.Wallet](referrer.Get("/wallet")).InviteCode

	server.NewWorker(apitest.Object{"referralCode": inviteCode}).Delete("/account").RequireStatus(204)

	assert.Equal(t, 1, apitest.Decode[contract.Wallet](referrer.Get("/wallet")).ReferralCount)
}

func TestDeletionDoesNotLiftASuspension(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.NewWorker()
	server.NewModerator().Patch("/moderation/users/"+worker.ID.String(), apitest.Object{"status": "suspended"}).RequireStatus(200)

	worker.Delete("/account").RequireStatus(204)

	_, err := server.Store.CreateSession(t.Context(), worker.Phone, nil)
	require.ErrorIs(t, err, model.ErrAccountSuspended)
}

func TestDeletionWithdrawsOnlyOpenApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.NewWorker()
	for _, status := range []string{"applied", "shortlisted", "hired", "rejected"} {
		job := server.NewJob()
		worker.Post("/jobs/"+job.ID.String()+"/apply", nil).RequireStatus(200)
		server.Exec("UPDATE applications SET status = $1 WHERE job_id = $2", status, job.ID)
	}

	worker.Delete("/account").RequireStatus(204)

	statuses := apitest.QueryColumn[string](server, "SELECT status FROM applications ORDER BY id")
	assert.Equal(t, []string{"withdrawn", "withdrawn", "hired", "rejected"}, statuses)
}

func TestDeletionDeclinesOnlyUnexpiredInvitations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker, partner := server.NewWorker(), server.NewPartner()
	sendInvitation := func() {
		path := "/partner/jobs/" + server.NewJob().ID.String() + "/invitations"
		partner.Post(path, apitest.Object{"workerId": worker.ID}).RequireStatus(200)
	}
	sendInvitation()
	server.Clock.Advance(model.InvitationLifetime)
	sendInvitation()

	worker.Delete("/account").RequireStatus(204)

	isDeclined := apitest.QueryColumn[bool](server, "SELECT status = 'declined' FROM invitations ORDER BY sent_at")
	assert.Equal(t, []bool{false, true}, isDeclined)
}

func TestWritesThatRaceWithDeletionLeaveNothingOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	job := server.NewJob()
	for range 10 {
		worker := server.NewWorker()
		requests := []func() apitest.Response{
			func() apitest.Response { return worker.Delete("/account") },
			func() apitest.Response { return worker.Post("/jobs/"+job.ID.String()+"/apply", nil) },
			func() apitest.Response { return worker.Post("/profile", apitest.NewProfileInput()) },
			func() apitest.Response { return worker.Put("/blocks/"+job.EmployerID.String(), nil) },
			func() apitest.Response {
				return worker.Post("/reports", apitest.Object{"targetType": "job", "targetId": job.ID, "reason": "fraud", "text": "text"})
			},
		}
		for _, response := range apitest.SendParallel(len(requests), func(index int) apitest.Response { return requests[index]() }) {
			assert.Less(t, response.Status, 500, response.Body)
		}
	}

	for _, rows := range []string{"worker_profiles", "blocks", "applications WHERE status = 'applied'", "reports WHERE text <> ''"} {
		assert.Zero(t, server.CountRows(rows), rows)
	}
}
