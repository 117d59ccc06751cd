//go:build unix

package faulttest

import (
	"fmt"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/systemtest"
)

const workerCount = 3

func TestMain(m *testing.M) {
	os.Exit(systemtest.RunTests(m))
}

// fixture is one instance with its own dependencies, under write load.
type fixture struct {
	*systemtest.Deployment
	t        *testing.T
	postgres *postgresServer
	redis    *redisServer
	instance *systemtest.Instance
	workers  []systemtest.Worker
	load     *writeLoad
}

func startFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, redis: startRedis(t), postgres: startPostgres(t)}
	f.Deployment = systemtest.NewDeployment(t, f.postgres.url, f.redis.url, "faults")
	f.instance = f.StartInstance()
	for index := range workerCount {
		f.workers = append(f.workers, f.instance.SignUp(fmt.Sprintf("+91700000000%d", index)))
	}
	f.load = startWriteLoad(t, f.instance, f.workers)
	f.load.waitForProgress()
	return f
}

// assertRecovery checks that writes and pushes work again, and that the database holds each
// acknowledged write exactly once.
func (f *fixture) assertRecovery() {
	f.t.Helper()
	f.load.waitForProgress()
	f.load.stop()
	var jobIDs, applicationIDs []string
	for _, acknowledged := range f.load.listHires() {
		jobIDs = append(jobIDs, acknowledged.jobID)
		applicationIDs = append(applicationIDs, acknowledged.applicationID)
	}
	assert.ElementsMatch(f.t, jobIDs, f.postgres.queryTexts("SELECT id::text FROM jobs"))
	assert.ElementsMatch(f.t, applicationIDs, f.postgres.queryTexts("SELECT id::text FROM applications WHERE status = 'hired'"))
	assert.ElementsMatch(f.t, jobIDs, f.postgres.queryTexts("SELECT job_id::text FROM diary_entries"))
	assert.ElementsMatch(f.t, jobIDs, f.postgres.queryTexts("SELECT job_id::text FROM notifications"))

	systemtest.WaitUntil(f.t, "the last hire is pushed", func() bool {
		return slices.Contains(f.listPushedJobIDs(), jobIDs[len(jobIDs)-1])
	})
	// A task that was lost in a crash stays in the outbox for up to two minutes before its retry.
	pendingJobIDs := f.postgres.queryTexts(
		"SELECT job_id::text FROM deliveries JOIN notifications ON notifications.id = notification_id")
	assert.Subset(f.t, slices.Concat(pendingJobIDs, f.listPushedJobIDs()), jobIDs, "a push is neither sent nor pending")
}

func (f *fixture) listPushedJobIDs() []string {
	var jobIDs []string
	for _, worker := range f.workers {
		for _, push := range f.Gorush.ListPushes(worker.DeviceToken) {
			jobIDs = append(jobIDs, push.Body.JobID.String())
		}
	}
	return jobIDs
}

func (f *fixture) waitForEmptyOutbox() {
	f.t.Helper()
	systemtest.WaitUntil(f.t, "the outbox is empty", func() bool {
		return len(f.postgres.queryTexts("SELECT kind FROM deliveries LIMIT 1")) == 0
	})
}

func (f *fixture) assertNoWriteFailed() {
	f.t.Helper()
	assert.Zero(f.t, f.load.failureCount.Load(), "failed requests")
}
