package app_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/providertest"
	"rozkaam/server/internal/systemtest"
)

const deviceToken = "device-token"

// fixture is an App with one worker who has a device. Nothing is delivered before serve is called.
type fixture struct {
	*apitest.Server
	push    *fakes.PushSender
	worker  apitest.Worker
	partner apitest.Client
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	t.Parallel()
	f := &fixture{push: fakes.NewPushSender(slog.New(slog.DiscardHandler))}
	addDelivery := func(options *app.Options) {
		options.Providers.Push = f.push
		options.Config.RedisURL, options.Config.QueuePrefix = providertest.PrepareRedis(t)
	}
	f.Server = apitest.NewServer(t, append([]apitest.Option{addDelivery}, options...)...)
	f.worker, f.partner = f.NewWorker(), f.NewPartner()
	registerDevice(f.worker, deviceToken)
	return f
}

// serve runs the App until the test ends, and returns its base URL.
func (f *fixture) serve() string {
	listeners, err := f.App.Listen(f.T.Context())
	require.NoError(f.T, err)
	serveError := make(chan error, 1)
	go func() { serveError <- f.App.Serve(f.T.Context(), listeners) }()
	f.T.Cleanup(func() { assert.NoError(f.T, <-serveError) })
	return "http://" + listeners.API.Addr().String()
}

func (f *fixture) inviteWorker() model.Job {
	job := f.NewJob()
	f.partner.Post("/partner/jobs/"+job.ID.String()+"/invitations", apitest.Object{"workerId": f.worker.ID}).RequireStatus(200)
	return job
}

func (f *fixture) waitForEmptyOutbox() {
	f.T.Helper()
	systemtest.WaitUntil(f.T, "the outbox is empty", func() bool { return f.CountRows("deliveries") == 0 })
}

func registerDevice(worker apitest.Worker, token string) {
	worker.Put("/device-token", apitest.Object{"token": token, "platform": "android"}).RequireStatus(204)
}
