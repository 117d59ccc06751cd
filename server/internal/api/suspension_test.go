package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestSuspensionRefusesTheWorkersNextRequest(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	user := apitest.Decode[contract.ModeratedUser](f.sendModeration("users", f.worker.ID, "suspended"))

	assert.Equal(t, contract.ModeratedUserStatusSuspended, user.Status)
	f.worker.Get("/jobs").RequireError(model.ErrAccountSuspended)
}

func TestReinstatementRestoresTheWorkersSession(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.suspendUser(f.worker.ID)

	f.sendModeration("users", f.worker.ID, "active").RequireStatus(http.StatusOK)

	f.worker.Get("/jobs").RequireStatus(http.StatusOK)
}

func TestReinstatedWorkerCanRegisterAgainAfterDeletion(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.suspendUser(f.worker.ID)
	f.sendModeration("users", f.worker.ID, "active").RequireStatus(http.StatusOK)
	f.deleteWorker()

	_, err := f.Store.CreateSession(t.Context(), f.worker.Phone, nil)

	assert.NoError(t, err)
}

func TestDeletedUserCannotBeReinstated(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.deleteWorker()

	f.sendModeration("users", f.worker.ID, "active").RequireError(model.ErrNotFound)
}
