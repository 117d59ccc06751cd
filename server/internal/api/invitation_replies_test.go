package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestAcceptanceReturnsTheSiteDetailsAndTheAgreedWage(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	invitation := apitest.Decode[contract.Invitation](f.sendReply(f.createInvitation(), "accepted"))

	assert.Equal(t, contract.InvitationStatusAccepted, invitation.Status)
	assert.Equal(t, &contract.Engagement{
		AgreedWage: f.job.DailyWage, SiteAddress: *f.job.SiteAddress,
		ReportingTime: *f.job.ReportingTime, ContactPhone: *f.job.ContactPhone,
	}, invitation.Engagement)
}

func TestAcceptanceKeepsItsWageAfterTheJobIsEdited(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.acceptInvitation()

	f.partner.Patch(f.getJobPath(), apitest.Object{"dailyWage": 500}).RequireStatus(http.StatusOK)

	assert.Equal(t, f.job.DailyWage, f.listInvitations().Items[0].Engagement.AgreedWage)
}

func TestAcceptanceOpensADiaryEntry(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.acceptInvitation()

	assert.Equal(t, 1, f.CountRows("diary_entries WHERE job_id = $1 AND daily_wage = $2", f.job.ID, f.job.DailyWage))
}

func TestDeclineCreatesNoEngagement(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	invitation := apitest.Decode[contract.Invitation](f.sendReply(f.createInvitation(), "declined"))

	assert.Equal(t, contract.InvitationStatusDeclined, invitation.Status)
	assert.Nil(t, invitation.Engagement)
	assert.Zero(t, f.CountRows("diary_entries"))
}

func TestRepeatedReplySucceedsAfterTheInvitationLifetime(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	first := apitest.Decode[contract.Invitation](f.sendReply(f.createInvitation(), "accepted"))
	f.advanceDays(8)

	second := apitest.Decode[contract.Invitation](f.sendReply(first.ID, "accepted"))

	assert.WithinDuration(t, *first.RespondedAt, *second.RespondedAt, 0)
}

func TestOppositeReplyIsAConflict(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.sendReply(f.acceptInvitation(), "declined").RequireError(model.ErrInvitationAnswered)
}

func TestReplyAfterSevenDaysIsRefusedBeforeTheSchedulerRuns(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitationID := f.createInvitation()
	f.advanceDays(7)

	f.sendReply(invitationID, "accepted").RequireError(model.ErrInvitationExpired)
}

func TestReplyToAFilledJobIsRefused(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitationID := f.createInvitation()
	f.sendJobStatus("filled").RequireStatus(http.StatusOK)

	f.sendReply(invitationID, "accepted").RequireError(model.ErrInvitationExpired)
}

func TestReplyToASuspendedEmployerIsRefused(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	invitationID := f.createInvitation()
	f.suspendUser(f.job.EmployerID)

	f.sendReply(invitationID, "accepted").RequireError(model.ErrInvitationExpired)
}

func TestReplyDoesNotFindAnotherWorkersInvitation(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.withNewWorker().sendReply(f.createInvitation(), "accepted").RequireError(model.ErrNotFound)
}
