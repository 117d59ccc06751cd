package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func listNearbyJobIDs(worker apitest.Worker, query string) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, job := range apitest.Decode[contract.JobList](worker.Get("/jobs" + query)).Items {
		ids = append(ids, job.ID)
	}
	return ids
}

func withDailyWage(rupees int) func(*model.Job) {
	return func(job *model.Job) { job.DailyWage = rupees }
}

func withJobStatus(status model.JobStatus) func(*model.Job) {
	return func(job *model.Job) { job.Status = status }
}

func TestNearbyJobsShowsOnlyJobsWithinTheDefaultRadius(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	near := s.NewJob(apitest.AtDistanceKm(3))
	s.NewJob(apitest.AtDistanceKm(30))

	jobs := apitest.Decode[contract.JobList](s.NewWorker().Get("/jobs")).Items

	require.Len(t, jobs, 1)
	assert.Equal(t, near.ID, jobs[0].ID)
	assert.Equal(t, near.DailyWage, jobs[0].DailyWage)
	assert.Equal(t, near.Locality, jobs[0].Locality)
	assert.Equal(t, contract.Employer{ID: near.EmployerID, Name: "Test Builders", Verified: true}, jobs[0].Employer)
	assert.InDelta(t, 3, jobs[0].DistanceKm, 1e-6)
}

func TestNearbyJobsRadiusIsInclusive(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	onBoundary := s.NewJob(apitest.AtDistanceKm(25))
	s.NewJob(apitest.AtDistanceKm(25.001))

	assert.Equal(t, []uuid.UUID{onBoundary.ID}, listNearbyJobIDs(s.NewWorker(), "?radius=25"))
}

func TestNearbyJobsFiltersByTradeAndMinimumWage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	match := s.NewJob(withDailyWage(900))
	s.NewJob(withDailyWage(899))
	s.NewJob(withDailyWage(1000), func(job *model.Job) { job.Trade = model.TradePlumber })

	assert.Equal(t, []uuid.UUID{match.ID}, listNearbyJobIDs(s.NewWorker(), "?trade=mason&minWage=900"))
}

func TestNearbyJobsUsesGivenCoordinatesInsteadOfTheProfile(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.NewJob()
	inPatna := s.NewJob(func(job *model.Job) { job.Lat, job.Lng = 25.6, 85.1 })

	assert.Equal(t, []uuid.UUID{inPatna.ID}, listNearbyJobIDs(s.NewWorker(), "?lat=25.61&lng=85.11"))
}

func TestNearbyJobsRefusesOneCoordinateWithoutTheOther(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker()

	worker.Get("/jobs?lat=25.6").RequireFieldError("lng")
	worker.Get("/jobs?lng=85.1").RequireFieldError("lat")
}

func TestNearbyJobsNeedsAProfileOrCoordinates(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	s.SignIn(s.NewPhone()).Get("/jobs").RequireError(model.ErrProfileRequired)
}

func TestNearbyJobsHidesAJobAtMidnightInIndia(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	oneDayJob := s.NewJob(func(job *model.Job) { job.DurationDays = 1 })

	s.Clock.Set(time.Date(2027, time.January, 11, 23, 59, 0, 0, model.IndiaTimeZone))
	assert.Equal(t, []uuid.UUID{oneDayJob.ID}, listNearbyJobIDs(worker, ""))

	// The date in UTC is still 11 January.
	s.Clock.Set(time.Date(2027, time.January, 12, 5, 0, 0, 0, model.IndiaTimeZone))
	assert.Empty(t, listNearbyJobIDs(worker, ""))
}

func TestNearbyJobsShowsOnlyTheCallersApplicationStatus(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	applicant := s.NewWorker()
	applicant.Post("/jobs/"+s.NewJob().ID.String()+"/apply", nil).RequireStatus(200)

	own := apitest.Decode[contract.JobList](applicant.Get("/jobs")).Items[0]
	other := apitest.Decode[contract.JobList](s.NewWorker().Get("/jobs")).Items[0]

	assert.Equal(t, new(contract.ApplicationStatusApplied), own.ApplicationStatus)
	assert.Nil(t, other.ApplicationStatus)
}

func TestJobCountIsCappedAt100(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, byEmployer := s.NewWorker(), apitest.ByEmployer(s.NewEmployer().ID)
	for range 100 {
		s.NewJob(byEmployer)
	}
	s.NewJob(byEmployer, apitest.AtDistanceKm(20))

	assert.Equal(t, contract.JobCount{Count: 100}, apitest.Decode[contract.JobCount](worker.Get("/jobs/count")))
	assert.Equal(t, contract.JobCount{Count: 100, Capped: true},
		apitest.Decode[contract.JobCount](worker.Get("/jobs/count?radius=25")))
}

func TestJobDetailEqualsTheListItem(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob(apitest.AtDistanceKm(4))

	item := apitest.Decode[contract.JobList](worker.Get("/jobs")).Items[0]
	detail := apitest.Decode[contract.Job](worker.Get("/jobs/" + job.ID.String()))

	assert.InDelta(t, item.DistanceKm, detail.DistanceKm, 1e-9)
	detail.DistanceKm = item.DistanceKm
	assert.Equal(t, item, detail)
}

func TestJobDetailReadsAsClosedAfterTheLastDay(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob(func(job *model.Job) { job.DurationDays = 1 })

	s.Clock.Advance(24 * time.Hour)

	assert.Equal(t, contract.JobStatusClosed, apitest.Decode[contract.Job](worker.Get("/jobs/"+job.ID.String())).Status)
}

func TestJobDetailIsNotFoundForAHiddenJob(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	removed, ofSuspended, ofBlocked := s.NewJob(withJobStatus(model.JobStatusRemoved)), s.NewJob(), s.NewJob()
	s.Exec("UPDATE users SET status = 'suspended' WHERE id = $1", ofSuspended.EmployerID)
	s.Exec("INSERT INTO blocks VALUES ($1, $2, now())", worker.ID, ofBlocked.EmployerID)

	for _, id := range []uuid.UUID{removed.ID, ofSuspended.ID, ofBlocked.ID, uuid.New()} {
		worker.Get("/jobs/" + id.String()).RequireError(model.ErrNotFound)
	}
}

func TestJobDetailOfABlockedEmployerStaysAvailableToAnApplicant(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	worker.Post("/jobs/"+job.ID.String()+"/apply", nil).RequireStatus(200)

	s.Exec("INSERT INTO blocks VALUES ($1, $2, now())", worker.ID, job.EmployerID)

	worker.Get("/jobs/" + job.ID.String()).RequireStatus(200)
}
