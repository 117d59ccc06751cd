package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/dev/seed"
	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func loadSeed(s *apitest.Server) {
	require.NoError(s.T, seed.Load(s.T.Context(), s.DatabaseURL, s.Store, s.Clock.Now()))
}

func TestLaxmiNagarHasJobsAndAMasonWageGuide(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()

	loadSeed(s)

	assert.GreaterOrEqual(t, apitest.Decode[contract.JobCount](worker.Get("/jobs/count")).Count, 25)
	assert.NotNil(t, apitest.Decode[contract.WageGuide](worker.Get("/wage-guide?trade=mason")).MedianWage)
}

func TestSecondLoadRefreshesEndedJobsWithoutDuplicates(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	loadSeed(s)
	jobCount := s.CountRows("jobs")
	s.Clock.Advance(60 * 24 * time.Hour)
	s.Exec("UPDATE jobs SET status = 'closed'")

	loadSeed(s)

	assert.Equal(t, jobCount, s.CountRows("jobs"))
	assert.Equal(t, jobCount, s.CountRows("jobs WHERE status = 'open' AND start_date >= $1", model.IndiaDate(s.Clock.Now())))
}

func TestSecondLoadKeepsModerationDecisions(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	loadSeed(s)
	s.Exec("UPDATE jobs SET status = 'removed'")
	s.Exec("UPDATE users SET status = 'suspended'")

	loadSeed(s)

	assert.Zero(t, s.CountRows("jobs WHERE status <> 'removed'"))
	assert.Zero(t, s.CountRows("users WHERE status <> 'suspended'"))
}

func TestEmployerPhoneCannotSignInAsAWorker(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	loadSeed(s)

	_, err := s.Store.CreateSession(t.Context(), seed.EmployerPhone, nil)

	assert.ErrorIs(t, err, model.ErrOtherApp)
}
