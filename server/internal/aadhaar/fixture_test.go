package aadhaar_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/aadhaar"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
)

const validNumber = "999941057058"

// fixture is a server with the fake provider, and one worker.
type fixture struct {
	*apitest.Server
	provider *fakes.AadhaarProvider
	worker   apitest.Worker
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{}
	f.Server = apitest.NewServer(t, func(options *app.Options) {
		f.provider = fakes.NewAadhaarProvider(options.Config.Database.URL, slog.New(slog.DiscardHandler))
		options.Providers.Aadhaar = f.provider
	})
	f.worker = f.NewWorker()
	return f
}

func newServer(t *testing.T, provider aadhaar.Provider) *apitest.Server {
	return apitest.NewServer(t, func(options *app.Options) { options.Providers.Aadhaar = provider })
}

func startVerification(worker apitest.Worker, number string) apitest.Response {
	return worker.Post("/aadhaar/start", apitest.Object{"number": number, "consent": true})
}

func confirmCode(worker apitest.Worker, code string) apitest.Response {
	return worker.Post("/aadhaar/confirm", apitest.Object{"code": code})
}

// requestCode starts a verification and returns its code and an incorrect one.
func (f *fixture) requestCode(number string) (code, wrongCode string) {
	startVerification(f.worker, number).RequireStatus(200)
	code, err := f.provider.GetLatestCode(f.T.Context(), f.worker.Phone)
	require.NoError(f.T, err)
	if code == "000000" {
		return code, "000001"
	}
	return code, "000000"
}
