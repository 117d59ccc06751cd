package schedule_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/schedule"
)

const day = 24 * time.Hour

func runMaintenance(s *apitest.Server) {
	for _, task := range schedule.NewMaintenanceTasks(s.Store) {
		require.NoError(s.T, task.Run(s.T.Context()), task.Name)
	}
}

func newOneDayJob(s *apitest.Server) model.Job {
	return s.NewJob(func(job *model.Job) { job.DurationDays = 1 })
}

func inviteWorker(s *apitest.Server, job model.Job, worker apitest.Worker) {
	_, _, err := s.Store.InviteWorker(s.T.Context(), job.ID, worker.ID)
	require.NoError(s.T, err)
}

func TestJobIsClosedAtMidnightInIndia(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	newOneDayJob(s)
	midnight := time.Date(2027, time.January, 12, 0, 0, 0, 0, model.IndiaTimeZone)

	s.Clock.Set(midnight.Add(-time.Second))
	runMaintenance(s)
	assert.Equal(t, 1, s.CountRows("jobs WHERE status = 'open'"))

	s.Clock.Set(midnight)
	runMaintenance(s)
	assert.Equal(t, 1, s.CountRows("jobs WHERE status = 'closed' AND NOT cancelled"))
}

func TestEndedJobSettlesItsApplicationsAndInvitations(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	job, worker := newOneDayJob(s), s.NewWorker()
	worker.Post("/jobs/"+job.ID.String()+"/apply", nil).RequireStatus(http.StatusOK)
	inviteWorker(s, job, worker)
	s.Clock.Advance(day)

	runMaintenance(s)

	assert.Equal(t, "job_closed", apitest.QueryValue[string](s, "SELECT status FROM applications"))
	assert.Equal(t, "expired", apitest.QueryValue[string](s, "SELECT status FROM invitations"))
}

func TestExpiryIsStoredOnlyForInvitationsOfSevenDays(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	job := s.NewJob()
	inviteWorker(s, job, s.NewWorker())
	s.Clock.Advance(day)
	inviteWorker(s, job, s.NewWorker())
	s.Clock.Advance(6 * day)

	runMaintenance(s)

	assert.Equal(t, []string{"expired", "pending"}, apitest.QueryColumn[string](s, "SELECT status FROM invitations ORDER BY sent_at"))
}

func TestTwoSchedulersCloseEachJobOnce(t *testing.T) {
	t.Parallel()
	const jobCount, limit = 30, 2
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	for range jobCount {
		inviteWorker(s, newOneDayJob(s), worker)
	}
	s.Clock.Advance(day)

	var closedCount atomic.Int32
	var schedulers sync.WaitGroup
	for range 2 {
		schedulers.Go(func() {
			for {
				batchCount, err := s.Store.CloseEndedJobs(t.Context(), limit)
				if !assert.NoError(t, err) || !assert.LessOrEqual(t, batchCount, limit) || batchCount == 0 {
					return
				}
				closedCount.Add(int32(batchCount))
			}
		})
	}
	schedulers.Wait()

	assert.EqualValues(t, jobCount, closedCount.Load())
	assert.Equal(t, jobCount, s.CountRows("invitations WHERE status = 'expired'"))
}

func TestSchedulerSkipsAJobThatAnotherTransactionHolds(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	lockedJob := newOneDayJob(s)
	newOneDayJob(s)
	s.Clock.Advance(day)
	tx, err := s.DB.Begin(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), "SELECT FROM jobs WHERE id = $1 FOR SHARE", lockedJob.ID)
	require.NoError(t, err)

	runMaintenance(s)

	assert.Equal(t, lockedJob.ID.String(), apitest.QueryValue[string](s, "SELECT id::text FROM jobs WHERE status = 'open'"))
}

func TestOnlyExpiredRowsArePurged(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	createRows := func() {
		worker := s.NewWorker()
		s.Anonymous().Post("/auth/otp/request", apitest.Object{"phone": worker.Phone}).RequireStatus(http.StatusOK)
		s.Exec(`INSERT INTO aadhaar_challenges (user_id, reference, last4, consented_at, expires_at)
			VALUES ($1, 'reference', '7058', $2, $3)`, worker.ID, s.Clock.Now(), s.Clock.Now().Add(time.Minute))
	}
	createRows()
	eventCount := s.CountRows("rate_limit_events")
	s.Clock.Advance(90 * day)
	createRows()

	runMaintenance(s)

	for _, table := range []string{"sign_in_codes", "sessions", "aadhaar_challenges"} {
		assert.True(t, apitest.QueryValue[time.Time](s, "SELECT expires_at FROM "+table).After(s.Clock.Now()), table)
	}
	assert.Equal(t, eventCount, s.CountRows("rate_limit_events"))
}
