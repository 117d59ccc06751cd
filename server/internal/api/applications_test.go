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

func sendApply(worker apitest.Worker, job model.Job) apitest.Response {
	return worker.Post("/jobs/"+job.ID.String()+"/apply", nil)
}

func sendWithdraw(worker apitest.Worker, job model.Job) apitest.Response {
	return worker.Post("/jobs/"+job.ID.String()+"/withdraw", nil)
}

func TestApplyTwiceReturnsOneApplication(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()

	first := apitest.Decode[contract.Application](sendApply(worker, job))
	second := apitest.Decode[contract.Application](sendApply(worker, job))

	assert.Equal(t, contract.ApplicationStatusApplied, first.Status)
	assert.Equal(t, first.ID, second.ID)
	assert.Len(t, apitest.Decode[contract.ApplicationList](worker.Get("/applications")).Items, 1)
}

func TestParallelAppliesOfOneWorkerCreateOneApplication(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()

	responses := apitest.SendParallel(50, func(int) apitest.Response { return sendApply(worker, job) })

	storedID := apitest.QueryValue[uuid.UUID](s, "SELECT id FROM applications")
	for _, response := range responses {
		assert.Equal(t, storedID, apitest.Decode[contract.Application](response).ID)
	}
}

func TestApplyRefusesAJobThatIsNotOpen(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	ended, ofSuspended := s.NewJob(func(job *model.Job) { job.DurationDays = 1 }), s.NewJob()
	s.Exec("UPDATE users SET status = 'suspended' WHERE id = $1", ofSuspended.EmployerID)
	s.Clock.Advance(24 * time.Hour)

	for _, job := range []model.Job{
		ended,
		ofSuspended,
		s.NewJob(withJobStatus(model.JobStatusFilled)),
		s.NewJob(withJobStatus(model.JobStatusClosed)),
		s.NewJob(withJobStatus(model.JobStatusRemoved)),
	} {
		sendApply(worker, job).RequireError(model.ErrJobClosed)
	}
	assert.Zero(t, s.CountRows("applications"))
}

func TestApplyRefusesTheJobOfABlockedEmployer(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	s.Exec("INSERT INTO blocks VALUES ($1, $2, now())", worker.ID, job.EmployerID)

	sendApply(worker, job).RequireError(model.ErrNotFound)
}

func TestApplyReturnsTheExistingApplicationAfterTheJobCloses(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	first := apitest.Decode[contract.Application](sendApply(worker, job))

	s.Exec("UPDATE jobs SET status = 'closed'")

	assert.Equal(t, first.ID, apitest.Decode[contract.Application](sendApply(worker, job)).ID)
}

func TestApplicationReadsAsJobClosedAfterTheLastDay(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob(func(job *model.Job) { job.DurationDays = 1 })
	sendApply(worker, job).RequireStatus(200)

	s.Clock.Advance(24 * time.Hour)

	application := apitest.Decode[contract.ApplicationList](worker.Get("/applications")).Items[0]
	assert.Equal(t, contract.ApplicationStatusJobClosed, application.Status)
	assert.Equal(t, &application.Status, application.Job.ApplicationStatus)
}

func TestWithdrawIsIdempotentAndFinal(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	sendApply(worker, job).RequireStatus(200)

	for _, response := range []apitest.Response{sendWithdraw(worker, job), sendWithdraw(worker, job), sendApply(worker, job)} {
		assert.Equal(t, contract.ApplicationStatusWithdrawn, apitest.Decode[contract.Application](response).Status)
	}
}

func TestWithdrawAcceptsAShortlistedApplication(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	sendApply(worker, job).RequireStatus(200)
	s.Exec("UPDATE applications SET status = 'shortlisted'")

	sendWithdraw(worker, job).RequireStatus(200)

	assert.Equal(t, "withdrawn", apitest.QueryValue[string](s, "SELECT status FROM applications"))
}

func TestWithdrawRefusesADecidedApplication(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	sendApply(worker, job).RequireStatus(200)

	for _, status := range []string{"hired", "rejected", "job_closed"} {
		s.Exec("UPDATE applications SET status = $1", status)
		sendWithdraw(worker, job).RequireError(model.ErrApplicationFinal)
	}
}

func TestWithdrawDoesNotFindAnotherWorkersApplication(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	job := s.NewJob()
	sendApply(s.NewWorker(), job).RequireStatus(200)

	sendWithdraw(s.NewWorker(), job).RequireError(model.ErrNotFound)
}

func TestApplicationsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, jobs := s.NewWorker(), []model.Job{s.NewJob(), s.NewJob(), s.NewJob()}
	for _, job := range jobs {
		sendApply(worker, job).RequireStatus(200)
	}

	first := apitest.Decode[contract.ApplicationList](worker.Get("/applications?limit=2"))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[contract.ApplicationList](worker.Get("/applications?limit=2&cursor=" + *first.NextCursor))

	var jobIDs []uuid.UUID
	for _, application := range append(first.Items, second.Items...) {
		jobIDs = append(jobIDs, application.Job.ID)
	}
	assert.Equal(t, []uuid.UUID{jobs[2].ID, jobs[1].ID, jobs[0].ID}, jobIDs)
	assert.Nil(t, second.NextCursor)
}

func TestApplicationsOmitRemovedJobsAndSuspendedEmployers(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, removed, ofSuspended := s.NewWorker(), s.NewJob(), s.NewJob()
	sendApply(worker, removed).RequireStatus(200)
	sendApply(worker, ofSuspended).RequireStatus(200)

	s.Exec("UPDATE jobs SET status = 'removed' WHERE id = $1", removed.ID)
	s.Exec("UPDATE users SET status = 'suspended' WHERE id = $1", ofSuspended.EmployerID)

	assert.Empty(t, apitest.Decode[contract.ApplicationList](worker.Get("/applications")).Items)
}

func TestSiteDetailsAreWithheldUntilTheHire(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob()
	sendApply(worker, job).RequireStatus(200)
	s.Exec("UPDATE applications SET status = 'shortlisted'")

	for _, path := range []string{"/jobs", "/jobs/" + job.ID.String(), "/applications"} {
		body := worker.Get(path).Body
		assert.Contains(t, body, job.Title)
		assert.NotContains(t, body, *job.ContactPhone)
		assert.NotContains(t, body, *job.SiteAddress)
	}
}

func TestHiredApplicationHasSiteDetailsAndTheAgreedWage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, job := s.NewWorker(), s.NewJob(withDailyWage(700))
	sendApply(worker, job).RequireStatus(200)

	s.Exec("UPDATE applications SET status = 'hired', agreed_wage = 950")

	assert.Equal(t, &contract.Engagement{
		AgreedWage: 950, SiteAddress: *job.SiteAddress, ReportingTime: *job.ReportingTime, ContactPhone: *job.ContactPhone,
	}, apitest.Decode[contract.ApplicationList](worker.Get("/applications")).Items[0].Engagement)
}
