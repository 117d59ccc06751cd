package aadhaar_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func (f *fixture) failAttempts(count int) (code string) {
	code, wrongCode := f.requestCode(validNumber)
	for range count {
		confirmCode(f.worker, wrongCode).RequireError(model.ErrInvalidCode)
	}
	return code
}

func TestThreeFailedAttemptsRefuseEvenTheCorrectCode(t *testing.T) {
	f := newFixture(t)
	code := f.failAttempts(3)

	body := confirmCode(f.worker, code).RequireError(model.ErrRateLimited)

	assert.Equal(t, new(3600), body.RetryAfterSeconds)
}

func TestThreeFailedAttemptsRefuseANewStart(t *testing.T) {
	f := newFixture(t)
	f.failAttempts(3)

	startVerification(f.worker, validNumber).RequireError(model.ErrRateLimited)
}

func TestNewStartDoesNotResetFailedAttempts(t *testing.T) {
	f := newFixture(t)
	f.failAttempts(2)
	code := f.failAttempts(1)

	confirmCode(f.worker, code).RequireError(model.ErrRateLimited)
}

func TestNewAccountDoesNotResetFailedAttempts(t *testing.T) {
	f := newFixture(t)
	f.failAttempts(3)
	f.worker.Delete("/account").RequireStatus(204)
	worker := f.SignIn(f.worker.Phone)
	worker.Post("/profile", apitest.NewProfileInput()).RequireStatus(200)

	startVerification(worker, validNumber).RequireError(model.ErrRateLimited)
}

func TestAttemptWindowRolls(t *testing.T) {
	f := newFixture(t)
	f.failAttempts(1)
	f.Clock.Advance(30 * time.Minute)
	f.failAttempts(2)
	f.Clock.Advance(30 * time.Minute)

	code := f.failAttempts(1)

	confirmCode(f.worker, code).RequireError(model.ErrRateLimited)
}

func TestParallelAttemptsCannotExceedTheLimit(t *testing.T) {
	f := newFixture(t)
	_, wrongCode := f.requestCode(validNumber)

	responses := apitest.SendParallel(20, func(int) apitest.Response { return confirmCode(f.worker, wrongCode) })

	assert.Equal(t, map[int]int{401: 3, 429: 17}, apitest.CountByStatus(responses))
}

func TestOutageUsesNoAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.failAttempts(2)
	f.provider.SetConfirmError(errors.New("outage"))
	confirmCode(f.worker, code).RequireError(model.ErrAadhaarUnavailable)
	f.provider.SetConfirmError(nil)

	confirmCode(f.worker, code).RequireStatus(200)
}

func TestMalformedCodeUsesNoAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.failAttempts(2)
	confirmCode(f.worker, "123").RequireFieldError("code")

	confirmCode(f.worker, code).RequireStatus(200)
}

func TestSixthStartInAnHourIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		startVerification(f.worker, fakes.AadhaarRejected).RequireError(model.ErrAadhaarRejected)
	}

	startVerification(f.worker, validNumber).RequireError(model.ErrRateLimited)
}

func TestOutageUsesNoStart(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		startVerification(f.worker, fakes.AadhaarEchoingError).RequireError(model.ErrAadhaarUnavailable)
	}

	startVerification(f.worker, validNumber).RequireStatus(200)
}
