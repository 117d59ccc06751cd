//go:build unix

package faulttest

import (
	"crypto/rand"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/systemtest"
)

// requestInterval bounds each writer to 20 requests a second.
const requestInterval = 50 * time.Millisecond

// hire is the result of three acknowledged writes: a job, an application and its hire.
type hire struct {
	jobID         string
	applicationID string
}

// writeLoad hires each worker for one new job after another. Like the app's outbox, it repeats a
// request after a transport error or a 5xx.
type writeLoad struct {
	t          *testing.T
	partner    systemtest.Client
	employerID string

	writers      sync.WaitGroup
	isStopping   atomic.Bool
	failureCount atomic.Int64

	mutex sync.Mutex
	hires []hire
}

func startWriteLoad(t *testing.T, instance *systemtest.Instance, workers []systemtest.Worker) *writeLoad {
	load := &writeLoad{t: t, partner: instance.NewPartner(), employerID: instance.RegisterEmployer()}
	for _, worker := range workers {
		load.writers.Go(func() {
			for !load.isStopping.Load() && !t.Failed() {
				load.hireWorker(worker)
			}
		})
	}
	t.Cleanup(load.stop)
	return load
}

func (load *writeLoad) hireWorker(worker systemtest.Worker) {
	poster := load.partner
	poster.IdempotencyKey = rand.Text()
	jobID := load.sendUntilAcknowledged(poster, http.MethodPost, "/partner/jobs", systemtest.NewJobInput(load.employerID))
	applicationID := load.sendUntilAcknowledged(worker.Client, http.MethodPost, "/jobs/"+jobID+"/apply", nil)
	load.sendUntilAcknowledged(load.partner, http.MethodPatch, "/partner/applications/"+applicationID,
		apitest.Object{"status": "hired"})

	load.mutex.Lock()
	defer load.mutex.Unlock()
	load.hires = append(load.hires, hire{jobID: jobID, applicationID: applicationID})
}

// sendUntilAcknowledged returns the ID in the response. A 4xx, which would make a client drop the
// write, fails the test.
func (load *writeLoad) sendUntilAcknowledged(client systemtest.Client, method, path string, body any) string {
	for deadline := time.Now().Add(systemtest.WaitTimeout); !load.t.Failed(); load.failureCount.Add(1) {
		time.Sleep(requestInterval)
		response := client.Send(method, path, body)
		if response.IsSuccess() {
			return response.GetField("id")
		}
		if response.Status/100 == 4 || time.Now().After(deadline) {
			load.t.Errorf("%s %s was not acknowledged: %v", method, path, response)
		}
	}
	return ""
}

func (load *writeLoad) listHires() []hire {
	load.mutex.Lock()
	defer load.mutex.Unlock()
	return slices.Clone(load.hires)
}

// waitForProgress returns after ten further hires.
func (load *writeLoad) waitForProgress() {
	load.t.Helper()
	expectedCount := len(load.listHires()) + 10
	systemtest.WaitUntil(load.t, "the load has progressed", func() bool { return len(load.listHires()) >= expectedCount })
}

// waitForFailures returns after ten requests have failed.
func (load *writeLoad) waitForFailures() {
	load.t.Helper()
	systemtest.WaitUntil(load.t, "requests fail", func() bool { return load.failureCount.Load() >= 10 })
}

// stop lets each writer finish its current hire.
func (load *writeLoad) stop() {
	load.isStopping.Store(true)
	load.writers.Wait()
}
