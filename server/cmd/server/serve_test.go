package main

import (
	"fmt"
	"net/http"
	"os"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/providertest"
	"rozkaam/server/internal/store/storetest"
	"rozkaam/server/internal/systemtest"
)

const workerPhone = "+917000000001"

func TestMain(m *testing.M) {
	os.Exit(systemtest.RunTests(m))
}

func newDeployment(t *testing.T) *systemtest.Deployment {
	t.Parallel()
	redisURL, queuePrefix := providertest.PrepareRedis(t)
	return systemtest.NewDeployment(t, storetest.CreateDatabaseWith(t, "TEMPLATE template0"), redisURL, queuePrefix)
}

func inviteWorker(instance *systemtest.Instance, worker systemtest.Worker) (jobID string) {
	partner := instance.NewPartner()
	jobInput := systemtest.NewJobInput(instance.RegisterEmployer())
	jobID = partner.RequireSuccess(http.MethodPost, "/partner/jobs", jobInput).GetField("id")
	partner.RequireSuccess(http.MethodPost, "/partner/jobs/"+jobID+"/invitations", apitest.Object{"workerId": worker.ID})
	return jobID
}

func TestWorkerGoesFromSignInToADeliveredPush(t *testing.T) {
	deployment := newDeployment(t)
	instance := deployment.StartInstance()
	worker := instance.SignUp(workerPhone)

	jobID := inviteWorker(instance, worker)

	systemtest.WaitUntil(t, "Gorush has a message", func() bool {
		return len(deployment.Gorush.ListPushes(worker.DeviceToken)) > 0
	})
	push := deployment.Gorush.ListPushes(worker.DeviceToken)[0]
	assert.Equal(t, "आपको काम पर बुलाया है", push.Title)
	assert.Equal(t, model.NotificationInvitation, push.Body.Type)
	assert.Equal(t, jobID, push.Body.JobID.String())
}

func TestInvitationReachesAnAppOnAnotherInstance(t *testing.T) {
	deployment := newDeployment(t)
	first, second := deployment.StartInstance(), deployment.StartInstance()
	worker := first.SignUp(workerPhone)
	socket := systemtest.ConnectLive(t, second.URL, worker.Token)

	jobID := inviteWorker(first, worker)

	socket.RequireUpdate(model.LiveInvitations)
	assert.Contains(t, second.NewClient(worker.Token).RequireSuccess(http.MethodGet, "/invitations", nil).Body, jobID)
}

func TestRequestsAndLiveUpdatesWorkWithoutRedis(t *testing.T) {
	deployment := newDeployment(t)
	deployment.Environ = append(deployment.Environ, fmt.Sprint("REDIS_URL=redis://127.0.0.1:", systemtest.FindFreePort(t)))
	instance := deployment.StartInstance()
	worker := instance.SignUp(workerPhone)
	socket := systemtest.ConnectLive(t, instance.URL, worker.Token)

	jobID := inviteWorker(instance, worker)

	socket.RequireUpdate(model.LiveNotifications)
	assert.Contains(t, worker.RequireSuccess(http.MethodGet, "/notifications", nil).Body, jobID)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	instance := newDeployment(t).StartInstance()
	scraper := instance.NewClient("")
	scraper.BaseURL = instance.MetricsURL

	assert.Equal(t, http.StatusNotFound, instance.NewClient("").Send(http.MethodGet, "/metrics", nil).Status)
	assert.Contains(t, scraper.RequireSuccess(http.MethodGet, "/metrics", nil).Body,
		`rozkaam_http_request_duration_seconds_count{method="GET",route="/readyz",status="200"}`)
}

func TestSIGTERMFinishesRunningRequestsAndExitsCleanly(t *testing.T) {
	deployment := newDeployment(t)
	instance := deployment.StartInstance()
	socket := systemtest.ConnectLive(t, instance.URL, instance.SignUp(workerPhone).Token)
	deployment.Kannel.Gate.SetStalled(true)
	responses := make(chan systemtest.Response, 1)
	go func() {
		responses <- instance.NewClient("").Send(http.MethodPost, "/auth/otp/request", apitest.Object{"phone": "+917000000002"})
	}()
	systemtest.WaitUntil(t, "the request is running", func() bool { return deployment.Kannel.Gate.CountStalled() > 0 })

	exitCode := instance.Stop(syscall.SIGTERM)

	assert.Zero(t, exitCode)
	assert.EqualValues(t, model.ErrSMSUnavailable.Code, (<-responses).GetField("code"))
	socket.RequireClose(websocket.CloseGoingAway)
}

func TestServeRefusesToStartWithoutASecret(t *testing.T) {
	deployment := newDeployment(t)
	deployment.Environ = append(deployment.Environ, "SESSION_SECRET=", "HTTP_ADDR=127.0.0.1:0", "METRICS_ADDR=127.0.0.1:0")

	output, err := systemtest.RunCommand(t.Context(), deployment.Environ, "serve")

	require.Error(t, err)
	assert.Contains(t, output, "SESSION_SECRET")
}

func TestServeRefusesADatabaseWithPendingMigrations(t *testing.T) {
	deployment := newDeployment(t)
	deployment.Environ = append(deployment.Environ, "HTTP_ADDR=127.0.0.1:0", "METRICS_ADDR=127.0.0.1:0",
		"DATABASE_URL="+storetest.CreateDatabaseWith(t, "TEMPLATE template0"))

	output, err := systemtest.RunCommand(t.Context(), deployment.Environ, "serve")

	require.Error(t, err)
	assert.Contains(t, output, "run the migrate command")
}
