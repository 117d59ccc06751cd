package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestPendingInvitationIsListedWithoutSiteDetails(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.createInvitation()

	list := f.listInvitations()
	require.Len(t, list.Items, 1)
	assert.Equal(t, contract.InvitationStatusPending, list.Items[0].Status)
	assert.Equal(t, f.job.Title, list.Items[0].Job.Title)
	assert.Nil(t, list.Items[0].Engagement)
}

func TestInvitationsOfAnotherWorkerAreNotListed(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.withNewWorker().createInvitation()

	assert.Equal(t, contract.InvitationList{Items: []contract.Invitation{}}, f.listInvitations())
}

func TestInvitationsArePagedPendingFirstThenNewestFirst(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	expiredID := f.createInvitation()
	f.advanceDays(8)
	olderPendingID := f.withNewJob().createInvitation()
	f.advanceDays(1)
	newerPendingID := f.withNewJob().createInvitation()
	newestPendingID := f.withNewJob().createInvitation()
	f.advanceDays(1)
	acceptedID := f.withNewJob().acceptInvitation()

	ids := listPagedIDs(f.worker.Client, "/invitations?", "id")

	assert.Equal(t, []uuid.UUID{newestPendingID, newerPendingID, olderPendingID, acceptedID, expiredID}, ids)
}

func TestPendingCountCoversAllPages(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.acceptInvitation()
	for range 3 {
		f.withNewJob().createInvitation()
	}

	assert.Equal(t, 3, apitest.Decode[contract.InvitationList](f.worker.Get("/invitations?limit=1")).PendingCount)
}

func TestInvitationReadsAsExpiredAfterSevenDaysBeforeTheSchedulerRuns(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()

	f.advanceDays(7)

	list := f.listInvitations()
	assert.Equal(t, contract.InvitationStatusExpired, list.Items[0].Status)
	assert.Zero(t, list.PendingCount)
}

func TestInvitationToAnEndedJobReadsAsExpiredBeforeTheSchedulerRuns(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withOneDayDuration)
	f.createInvitation()

	f.advanceDays(1)

	list := f.listInvitations()
	assert.Equal(t, contract.InvitationStatusExpired, list.Items[0].Status)
	assert.Zero(t, list.PendingCount)
}

func TestInvitationLeavesTheListAfterThirtyDays(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()

	f.advanceDays(31)

	assert.Empty(t, f.listInvitations().Items)
}

func TestAcceptedInvitationStaysListedUntilTheWorkEnds(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, func(job *model.Job) { job.DurationDays = 60 })
	f.acceptInvitation()

	f.advanceDays(59)
	assert.Len(t, f.listInvitations().Items, 1)

	f.advanceDays(1)
	assert.Empty(t, f.listInvitations().Items)
}
