package store_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

const listRowCount = 5

// statementCounter is a GORM logger that counts statements.
type statementCounter struct {
	logger.Interface
	count int64
}

func (counter *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	counter.count++
}

// fillLists gives each list of worker, and each partner list of job, at least listRowCount rows.
func fillLists(s *apitest.Server, worker apitest.Worker, job model.Job) {
	partner := s.NewPartner()
	for range listRowCount {
		offeredJob := s.NewJob(apitest.ByEmployer(job.EmployerID))
		worker.Post(fmt.Sprint("/jobs/", offeredJob.ID, "/apply"), nil).RequireStatus(200)
		invitedJob := s.NewJob()
		partner.Post(fmt.Sprint("/partner/jobs/", invitedJob.ID, "/invitations"), apitest.Object{"workerId": worker.ID}).RequireStatus(200)
		worker.Post("/reports", apitest.Object{"targetType": "job", "targetId": invitedJob.ID, "reason": "fraud"}).RequireStatus(200)
		worker.Put(fmt.Sprint("/blocks/", s.NewEmployer().ID), nil).RequireStatus(204)
		worker.Put(fmt.Sprint("/diary/", model.NewID()),
			apitest.Object{"title": "Wall", "employerName": "Test Builders", "trade": "mason", "dailyWage": 800}).RequireStatus(204)
		s.Exec("INSERT INTO wallet_transactions VALUES (gen_random_uuid(), $1, 'referral', 50, now())", worker.ID)
		s.NewWorker().Post(fmt.Sprint("/jobs/", job.ID, "/apply"), nil).RequireStatus(200)
	}
}

func TestNoListMakesAQueryPerRow(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker, partner, moderator, job := s.NewWorker(), s.NewPartner(), s.NewModerator(), s.NewJob()
	fillLists(s, worker, job)
	counter := &statementCounter{Interface: logger.Discard}
	s.Store.GetDB().Logger = counter
	// A query that bypasses GORM acquires a connection from the pool.
	countQueries := func() int64 { return counter.count + s.Store.PoolStats().AcquireCount() }

	for path, client := range map[string]apitest.Client{
		"/jobs?": worker.Client, "/applications?": worker.Client, "/invitations?": worker.Client,
		"/reports?": worker.Client, "/blocks?": worker.Client, "/notifications?": worker.Client,
		"/diary?": worker.Client, "/wallet?": worker.Client, "/moderation/reports?": moderator,
		fmt.Sprint("/partner/jobs?employerId=", job.EmployerID, "&"): partner,
		fmt.Sprint("/partner/jobs/", job.ID, "/candidates?"):         partner,
		fmt.Sprint("/partner/jobs/", job.ID, "/workers?"):            partner,
	} {
		countPageQueries := func(limit int) int64 {
			countBefore := countQueries()
			page := apitest.Decode[struct{ Items, Transactions []any }](client.Get(fmt.Sprint(path, "limit=", limit)))
			require.Len(t, append(page.Items, page.Transactions...), limit, path)
			return countQueries() - countBefore
		}
		assert.Equal(t, countPageQueries(1), countPageQueries(listRowCount), path)
	}
}
