package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestBlockIsIdempotent(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.blockEmployer()
	f.blockEmployer()

	blocks := apitest.Decode[contract.BlockList](f.worker.Get("/blocks")).Items
	require.Len(t, blocks, 1)
	assert.Equal(t, contract.Employer{ID: f.job.EmployerID, Name: "Test Builders", Verified: true}, blocks[0].Employer)
}

func TestBlockHidesTheEmployersJobsAndPendingInvitations(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()

	f.blockEmployer()

	assert.Empty(t, listNearbyJobIDs(f.worker, ""))
	assert.Equal(t, contract.InvitationList{Items: []contract.Invitation{}}, f.listInvitations())
}

func TestBlockKeepsAnAcceptedInvitation(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.acceptInvitation()

	f.blockEmployer()

	assert.Len(t, f.listInvitations().Items, 1)
}

func TestUnblockRestoresTheEmployersJobsAndInvitations(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()
	f.blockEmployer()

	f.worker.Delete("/blocks/" + f.job.EmployerID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{f.job.ID}, listNearbyJobIDs(f.worker, ""))
	assert.Equal(t, 1, f.listInvitations().PendingCount)
}

func TestUnblockLeavesAnotherWorkersBlock(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.blockEmployer()

	f.NewWorker().Delete("/blocks/" + f.job.EmployerID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.CountRows("blocks"))
}

func TestOnlyAnEmployerCanBeBlocked(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.worker.Put("/blocks/"+f.NewWorker().ID.String(), nil).RequireError(model.ErrNotFound)
}

func TestBlocksArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.blockEmployer()
	olderEmployerID := f.job.EmployerID
	f.advanceDays(1)
	f.job = f.NewJob()
	f.blockEmployer()

	first := apitest.Decode[contract.BlockList](f.worker.Get("/blocks?limit=1"))
	second := apitest.Decode[contract.BlockList](f.worker.Get("/blocks?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, f.job.EmployerID, first.Items[0].Employer.ID)
	assert.Equal(t, olderEmployerID, second.Items[0].Employer.ID)
	assert.Nil(t, second.NextCursor)
}
