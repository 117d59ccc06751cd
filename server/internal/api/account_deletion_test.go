package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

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
	inviteCode := getStoredWallet(referrer).InviteCode
	worker.Delete("/account").RequireStatus(204)

	worker = server.SignIn(worker.Phone)
	worker.Get("/profile").RequireError(model.ErrNotFound)
	saved := saveWithReferralCode(worker, inviteCode)

	assert.False(t, saved.BonusGranted)
	assert.False(t, saved.ReferralApplied)
	assert.Zero(t, getStoredWallet(worker).Balance)
	assert.Zero(t, getStoredWallet(referrer).ReferralCount)
}

func TestDeletionKeepsTheReferrersCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	referrer := server.NewWorker()
	inviteCode := getStoredWallet(referrer).InviteCode

	server.NewWorker(apitest.Object{"referralCode": inviteCode}).Delete("/account").RequireStatus(204)

	assert.Equal(t, 1, getStoredWallet(referrer).ReferralCount)
}

func TestDeletionWithdrawsOnlyOpenApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.NewWorker()
	for _, status := range []string{"applied", "shortlisted", "hired", "rejected"} {
		job := server.NewJob()
		sendApply(worker, job).RequireStatus(200)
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

func TestWritesThatRaceWithDeletionLeaveNoRowOfTheWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for round := range raceRoundCount {
		f = f.withNewWorker()
		worker, referred := f.worker, f.SignIn(f.NewPhone())
		referral := apitest.Object{"referralCode": getStoredWallet(worker).InviteCode}

		responses := raceRequests(
			func() apitest.Response { return worker.Delete("/account") },
			func() apitest.Response { return sendApply(worker, f.job) },
			func() apitest.Response { return sendProfile(worker, nil) },
			func() apitest.Response { return sendDeviceToken(worker, worker.ID.String()) },
			func() apitest.Response { return worker.Patch("/settings", apitest.Object{"language": "hi"}) },
			func() apitest.Response { return worker.Put("/diary/"+model.NewID().String(), newDiaryEntryInput(nil)) },
			func() apitest.Response { return sendProfile(referred, referral) },
			func() apitest.Response {
				return f.partner.Post("/partner/jobs", f.newJobInput(apitest.Object{"dailyWage": 900 + round}))
			},
		)

		responses[0].RequireStatus(204)
		for _, response := range responses {
			assert.Less(t, response.Status, 500, response.Body)
		}
		assert.Subset(t, []string{"applications", "users"}, findTablesContaining(f.Server, worker.ID.String()))
	}

	assert.Zero(t, f.CountRows("applications WHERE status <> 'withdrawn'"))
}
