package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// postMasonJobs posts jobCount jobs, in turn by each of employerCount new employers.
func postMasonJobs(s *apitest.Server, jobCount, employerCount int, changes ...func(*model.Job)) {
	employerIDs := make([]uuid.UUID, employerCount)
	for index := range employerIDs {
		employerIDs[index] = s.NewEmployer().ID
	}
	for index := range jobCount {
		s.NewJob(append(changes, apitest.ByEmployer(employerIDs[index%employerCount]))...)
	}
}

func getMasonWageGuide(s *apitest.Server) contract.WageGuide {
	return apitest.Decode[contract.WageGuide](s.NewWorker().Get("/wage-guide?trade=mason"))
}

func TestWageGuideIsTheMedianOfTenJobsFromThreeEmployers(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	postMasonJobs(s, 5, 1, withDailyWage(800))
	postMasonJobs(s, 4, 1, withDailyWage(900))
	postMasonJobs(s, 1, 1, withDailyWage(5000))

	assert.Equal(t, contract.WageGuide{Trade: contract.TradeMason, MedianWage: new(850), JobCount: 10}, getMasonWageGuide(s))
}

func TestWageGuideHasNoMedianWithNineJobs(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	postMasonJobs(s, 9, 3)

	assert.Nil(t, getMasonWageGuide(s).MedianWage)
}

func TestWageGuideHasNoMedianWithTwoEmployers(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	postMasonJobs(s, 12, 2)

	assert.Nil(t, getMasonWageGuide(s).MedianWage)
}

func TestWageGuideIgnoresOtherTradesAndJobsBeyond50Km(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.NewJob(apitest.AtDistanceKm(51))
	s.NewJob(func(job *model.Job) { job.Trade = model.TradeHelper })

	assert.Zero(t, getMasonWageGuide(s).JobCount)
}

func TestWageGuideUsesTheNearest200Jobs(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	postMasonJobs(s, 99, 3, withDailyWage(700), apitest.AtDistanceKm(1))
	postMasonJobs(s, 2, 1, withDailyWage(800), apitest.AtDistanceKm(2))
	postMasonJobs(s, 110, 3, withDailyWage(1200), apitest.AtDistanceKm(40))

	assert.Equal(t, contract.WageGuide{Trade: contract.TradeMason, MedianWage: new(800), JobCount: 200}, getMasonWageGuide(s))
}
