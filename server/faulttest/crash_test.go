//go:build unix

package faulttest

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/systemtest"
)

func TestKilledServerLosesAndDoublesNoWrite(t *testing.T) {
	f := startFixture(t)

	for range 5 {
		f.instance.Stop(os.Kill)
		f.instance.Start()
		f.load.waitForProgress()
	}

	f.assertRecovery()
}

func TestServerResumesAfterAPostgresCrash(t *testing.T) {
	f := startFixture(t)
	idleWorker := f.instance.SignUp("+917000000099")
	socket := systemtest.ConnectLive(t, f.instance.URL, idleWorker.Token)

	f.postgres.crash()
	f.load.waitForFailures()
	assert.Equal(t, http.StatusServiceUnavailable, idleWorker.Send(http.MethodGet, "/readyz", nil).Status)
	assert.Equal(t, http.StatusOK, idleWorker.Send(http.MethodGet, "/healthz", nil).Status)
	f.postgres.start()

	socket.RequireUpdate(model.LiveInvitations)
	f.assertRecovery()
	f.waitForEmptyOutbox()
}

func TestRedisCrashFailsNoRequest(t *testing.T) {
	f := startFixture(t)

	f.redis.crash()
	f.load.waitForProgress()
	f.redis.start()

	f.assertRecovery()
	f.assertNoWriteFailed()
}
