package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

var unavailabilityCauses = map[string]func(hiringFixture){
	"paused":    hiringFixture.pauseInvitations,
	"blocked":   hiringFixture.blockEmployer,
	"deleted":   hiringFixture.deleteWorker,
	"suspended": func(f hiringFixture) { f.suspendUser(f.worker.ID) },
}

func (f hiringFixture) pauseInvitations() {
	f.worker.Patch("/settings", apitest.Object{"invitationsPaused": true}).RequireStatus(http.StatusOK)
}

func TestInvitationExpiresSevenDaysAfterItIsSent(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	invitation := apitest.Decode[contract.PartnerInvitation](f.sendInvitation())

	assert.Equal(t, contract.InvitationStatusPending, invitation.Status)
	assert.Equal(t, 7*24*time.Hour, invitation.ExpiresAt.Sub(invitation.SentAt))
}

func TestParallelInvitationsNotifyTheWorkerOnce(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	responses := apitest.SendParallel(10, func(int) apitest.Response { return f.sendInvitation() })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, apitest.CountByStatus(responses))
	assert.Equal(t, 1, f.CountRows("invitations"))
	assert.Equal(t, 1, f.countNotifications(model.NotificationInvitation))
}

func TestRepeatedInvitationDoesNotRenewAnExpiredOne(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()
	f.advanceDays(8)

	invitation := apitest.Decode[contract.PartnerInvitation](f.sendInvitation())

	assert.Equal(t, contract.InvitationStatusExpired, invitation.Status)
}

func TestUnavailableWorkerCannotBeInvited(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for cause, makeUnavailable := range unavailabilityCauses {
		f = f.withNewWorker()
		makeUnavailable(f)

		assert.Equal(t, contract.ErrorCodeWorkerUnavailable, f.sendInvitation().DecodeError().Code, cause)
	}
}

func TestOnlyAWorkerWithAProfileCanBeInvited(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for _, userID := range []uuid.UUID{uuid.New(), f.job.EmployerID, f.SignIn(f.NewPhone()).ID} {
		f.worker.ID = userID

		f.sendInvitation().RequireError(model.ErrWorkerUnavailable)
	}
}

func TestInvitationRequiresSiteDetails(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withoutSiteAddress)

	f.sendInvitation().RequireError(model.ErrSiteDetailsRequired)
}

func TestInvitationRequiresAnOpenJob(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.advanceDays(1)

	f.sendInvitation().RequireError(model.ErrJobClosed)
}
