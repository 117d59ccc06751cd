package pages_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func submitForm(server *apitest.Server, form url.Values) apitest.Response {
	return server.Anonymous().WithHeader("Content-Type", "application/x-www-form-urlencoded").
		Post("/delete-account", form.Encode())
}

// requestCode submits the first step and returns the completed form of the second.
func requestCode(server *apitest.Server, phone string) url.Values {
	submitForm(server, url.Values{"phone": {phone}}).RequireStatus(200)
	message, found := server.SMS.GetLatestMessage(phone)
	require.True(server.T, found)
	return url.Values{"phone": {phone}, "code": {message.Code}, "consent": {"on"}}
}

func TestCorrectCodeDeletesTheAccount(t *testing.T) {
	server := newServer(t)
	worker := server.NewWorker()

	response := submitForm(server, requestCode(server, worker.Phone))

	assert.Contains(t, response.Body, "Your account is deleted")
	worker.Get("/profile").RequireError(model.ErrSessionExpired)
}

func TestSuspendedWorkerCanDeleteOnThePage(t *testing.T) {
	server := newServer(t)
	worker := server.NewWorker()
	server.Exec("UPDATE users SET status = 'suspended'")

	submitForm(server, requestCode(server, worker.Phone)).RequireStatus(200)

	assert.Zero(t, server.CountRows("worker_profiles"))
}

func TestIncompleteConfirmationKeepsTheAccount(t *testing.T) {
	server := newServer(t)
	form := requestCode(server, server.NewWorker().Phone)
	withoutConsent := url.Values{"phone": form["phone"], "code": form["code"]}
	withWrongCode := url.Values{"phone": form["phone"], "code": {"12"}, "consent": {"on"}}

	assert.Contains(t, submitForm(server, withoutConsent).Body, "Tick the box")
	assert.Contains(t, submitForm(server, withWrongCode).Body, "That code is wrong")
	assert.Equal(t, 1, server.CountRows("worker_profiles"))
}

func TestCodeOfAnotherNumberKeepsTheAccount(t *testing.T) {
	server := newServer(t)
	form := requestCode(server, server.NewPhone())
	form.Set("phone", server.NewWorker().Phone)

	submitForm(server, form).RequireStatus(400)

	assert.Equal(t, 1, server.CountRows("worker_profiles"))
}

func TestFirstStepDoesNotRevealWhoIsRegistered(t *testing.T) {
	server := newServer(t)
	getBody := func(phone string) string {
		return strings.ReplaceAll(submitForm(server, url.Values{"phone": {phone}}).Body, phone[1:], "")
	}

	assert.Equal(t, getBody(server.NewPhone()), getBody(server.NewWorker().Phone))
}

func TestUnregisteredNumberCreatesNoRecord(t *testing.T) {
	server := newServer(t)

	response := submitForm(server, requestCode(server, server.NewPhone()))

	assert.Contains(t, response.Body, "This number has no account")
	assert.Zero(t, server.CountRows("phone_records"))
}

func TestEmployerAccountIsNotDeleted(t *testing.T) {
	server := newServer(t)
	phone := apitest.QueryValue[string](server, "SELECT phone FROM users WHERE id = $1", server.NewEmployer().ID)

	submitForm(server, requestCode(server, phone)).RequireStatus(200)

	assert.Equal(t, 1, server.CountRows("users WHERE status = 'active'"))
}

func TestInvalidNumberIsShownAgainAsText(t *testing.T) {
	response := submitForm(newServer(t), url.Values{"phone": {`"><b>12`}})

	response.RequireStatus(400)
	assert.Contains(t, response.Body, `value="&#34;&gt;&lt;b&gt;12"`)
}

func TestPageSharesTheSignInRateLimits(t *testing.T) {
	server := newServer(t)
	phone := server.NewPhone()
	server.Anonymous().Post("/auth/otp/request", apitest.Object{"phone": phone}).RequireStatus(200)

	submitForm(server, url.Values{"phone": {phone}}).RequireStatus(429)
}
