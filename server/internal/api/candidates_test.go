package api_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func (f hiringFixture) listCandidateIDs() []uuid.UUID {
	return listPagedIDs(f.partner, f.getJobPath()+"/candidates?", "workerId")
}

func TestCandidateHasOnlyAnID(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	response := f.partner.Get(f.getJobPath() + "/candidates")

	assert.JSONEq(t, fmt.Sprintf(`{"items": [{"workerId": %q}], "nextCursor": null}`, f.worker.ID), response.Body)
}

func TestCandidatesArePagedInIDOrder(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range 4 {
		f.NewWorker()
	}

	expected := apitest.QueryColumn[uuid.UUID](f.Server, "SELECT user_id FROM worker_profiles ORDER BY user_id")
	assert.Equal(t, expected, f.listCandidateIDs())
}

func TestCandidatesLiveWithinAboutFiftyKm(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	assert.Len(t, f.withNewJob(apitest.AtDistanceKm(46)).listCandidateIDs(), 1)
	assert.Empty(t, f.withNewJob(apitest.AtDistanceKm(54)).listCandidateIDs())
}

func TestMovingAJobDoesNotDistinguishHomesInOneGridCell(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.NewWorker(apitest.Object{"lat": apitest.Home.Lat + 0.04})

	for distanceKm := 46.0; distanceKm <= 58; distanceKm++ {
		assert.NotEqual(t, 1, len(f.withNewJob(apitest.AtDistanceKm(distanceKm)).listCandidateIDs()), "%v km", distanceKm)
	}
}

func TestCandidatesExcludeTheCornersOfTheBoundingBox(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	// 44 km north and 44 km east is 62 km away.
	f.NewWorker(apitest.Object{"lat": apitest.Home.Lat + 0.4, "lng": apitest.Home.Lng + 0.45})

	assert.Equal(t, []uuid.UUID{f.worker.ID}, f.listCandidateIDs())
}

func TestCandidatesHaveTheJobsTrade(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.NewWorker(apitest.Object{"trade": "plumber"})

	assert.Equal(t, []uuid.UUID{f.worker.ID}, f.listCandidateIDs())
}

func TestCandidatesExcludeUnavailableWorkers(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for _, makeUnavailable := range unavailabilityCauses {
		makeUnavailable(f.withNewWorker())
	}

	assert.Equal(t, []uuid.UUID{f.worker.ID}, f.listCandidateIDs())
}

func TestCandidateWhoBlockedAnotherEmployerIsListed(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.blockEmployer()
	f.job = f.NewJob()

	assert.Equal(t, []uuid.UUID{f.worker.ID}, f.listCandidateIDs())
}

func TestFilledJobHasNoCandidates(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t, withJobStatus(model.JobStatusFilled))

	f.partner.Get(f.getJobPath() + "/candidates").RequireError(model.ErrJobClosed)
}
