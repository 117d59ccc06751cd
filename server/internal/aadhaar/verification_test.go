package aadhaar_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// stubProvider accepts every number and code.
type stubProvider struct {
	reference string
	getName   func() string
}

func (p stubProvider) Start(context.Context, model.AadhaarNumber) (string, error) {
	return p.reference, nil
}

func (p stubProvider) Confirm(context.Context, string, string) (string, error) {
	return p.getName(), nil
}

func TestCorrectCodeVerifiesTheProfileWithTheLastFourDigits(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode("९९९९ ४१०५ ७०५८")

	profile := apitest.Decode[contract.Profile](confirmCode(f.worker, code))

	assert.True(t, profile.AadhaarVerified)
	assert.Equal(t, new("7058"), profile.AadhaarLast4)
	assert.Zero(t, f.CountRows("aadhaar_challenges"))
}

func TestVerificationRecordsTheTimeOfConsent(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode(validNumber)
	f.Clock.Advance(time.Minute)

	confirmCode(f.worker, code).RequireStatus(200)

	consentedAt := apitest.QueryValue[time.Time](f.Server, "SELECT aadhaar_consented_at FROM worker_profiles")
	assert.WithinDuration(t, apitest.StartTime, consentedAt, 0)
}

func TestRepeatedConfirmSucceeds(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode(validNumber)
	confirmCode(f.worker, code).RequireStatus(200)

	assert.True(t, apitest.Decode[contract.Profile](confirmCode(f.worker, code)).AadhaarVerified)
}

func TestVerifiedWorkerCannotStartAgain(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode(validNumber)
	confirmCode(f.worker, code).RequireStatus(200)

	startVerification(f.worker, validNumber).RequireError(model.ErrAlreadyVerified)
}

func TestStartRequiresConsent(t *testing.T) {
	f := newFixture(t)

	f.worker.Post("/aadhaar/start", apitest.Object{"number": validNumber, "consent": false}).RequireFieldError("consent")
}

func TestStartRequiresAValidChecksum(t *testing.T) {
	f := newFixture(t)

	startVerification(f.worker, "999941057059").RequireFieldError("number")
}

func TestStartReportsEachProviderFailureWithoutTheNumber(t *testing.T) {
	f := newFixture(t)
	for number, expected := range map[string]*model.Error{
		fakes.AadhaarRejected:     model.ErrAadhaarRejected,
		fakes.AadhaarNoMobile:     model.ErrAadhaarNoMobile,
		fakes.AadhaarEchoingError: model.ErrAadhaarUnavailable,
		fakes.AadhaarPanic:        model.ErrAadhaarUnavailable,
	} {
		response := startVerification(f.worker, number)

		response.RequireError(expected)
		assert.NotContains(t, response.Body+f.Logs.String(), number)
	}
}

func TestReferenceThatContainsTheNumberIsNotStored(t *testing.T) {
	t.Parallel()
	server := newServer(t, stubProvider{reference: "ref-" + validNumber})

	startVerification(server.NewWorker(), validNumber).RequireError(model.ErrAadhaarUnavailable)

	assert.Zero(t, server.CountRows("aadhaar_challenges"))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode(validNumber)
	f.Clock.Advance(10 * time.Minute)

	confirmCode(f.worker, code).RequireError(model.ErrAadhaarCodeExpired)
}

func TestCodeOfAnotherWorkerDoesNotVerify(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode(validNumber)

	confirmCode(f.NewWorker(), code).RequireError(model.ErrAadhaarCodeExpired)
}

func TestNewStartReplacesTheEarlierNumber(t *testing.T) {
	f := newFixture(t)
	f.requestCode(validNumber)
	code, _ := f.requestCode("999971658847")

	assert.Equal(t, new("8847"), apitest.Decode[contract.Profile](confirmCode(f.worker, code)).AadhaarLast4)
}

func TestAadhaarOfAnotherPersonDoesNotVerify(t *testing.T) {
	f := newFixture(t)
	code, _ := f.requestCode(fakes.AadhaarOtherName)

	confirmCode(f.worker, code).RequireError(model.ErrAadhaarNameMismatch)

	assert.Zero(t, f.CountRows("worker_profiles WHERE aadhaar_verified"))
	assert.Zero(t, f.CountRows("aadhaar_challenges"))
}

func TestNameChangedDuringTheProviderCallDoesNotVerify(t *testing.T) {
	t.Parallel()
	var worker apitest.Worker
	server := newServer(t, stubProvider{reference: "ref", getName: func() string {
		worker.Post("/profile", apitest.NewProfileInput(apitest.Object{"name": "Changed Name"})).RequireStatus(200)
		return "First Name"
	}})
	worker = server.NewWorker(apitest.Object{"name": "First Name"})
	startVerification(worker, validNumber).RequireStatus(200)

	confirmCode(worker, "123456").RequireError(model.ErrAadhaarNameMismatch)
}

func TestVerificationIsUnavailableWithoutAProvider(t *testing.T) {
	t.Parallel()
	worker := newServer(t, nil).NewWorker()

	startVerification(worker, validNumber).RequireError(model.ErrAadhaarUnavailable)
	confirmCode(worker, "123456").RequireError(model.ErrAadhaarUnavailable)
}
