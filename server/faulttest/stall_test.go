//go:build unix

package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/providertest"
	"rozkaam/server/internal/systemtest"
)

func waitForStalledRequest(t *testing.T, gate *providertest.Gate) {
	t.Helper()
	systemtest.WaitUntil(t, "a provider request stalls", func() bool { return gate.CountStalled() > 0 })
}

func TestStalledPushGatewayOnlyDelaysPushes(t *testing.T) {
	f := startFixture(t)

	f.Gorush.Gate.SetStalled(true)
	waitForStalledRequest(t, &f.Gorush.Gate)
	f.load.waitForProgress()
	f.Gorush.Gate.SetStalled(false)

	f.assertRecovery()
	f.assertNoWriteFailed()
	f.waitForEmptyOutbox()
	assert.Len(t, f.listPushedJobIDs(), len(f.load.listHires()))
}

func TestStalledMailServerOnlyDelaysTheMail(t *testing.T) {
	f := startFixture(t)
	report := apitest.Object{"targetType": "user", "targetId": f.load.employerID, "reason": "fraud"}

	f.SMTP.Gate.SetStalled(true)
	reportID := f.workers[0].RequireSuccess(http.MethodPost, "/reports", report).GetField("id")
	waitForStalledRequest(t, &f.SMTP.Gate)
	f.load.waitForProgress()
	f.SMTP.Gate.SetStalled(false)

	f.assertRecovery()
	f.assertNoWriteFailed()
	f.waitForEmptyOutbox()
	if mails := f.SMTP.ListMails(); assert.Len(t, mails, 1) {
		assert.Contains(t, mails[0].Data, reportID)
	}
}

func TestStalledSMSGatewayFailsOnlyTheCodeRequest(t *testing.T) {
	const phone = "+917000000099"
	f := startFixture(t)

	f.Kannel.Gate.SetStalled(true)
	response := f.instance.NewClient("").Send(http.MethodPost, "/auth/otp/request", apitest.Object{"phone": phone})
	f.Kannel.Gate.SetStalled(false)

	assert.EqualValues(t, model.ErrSMSUnavailable.Code, response.GetField("code"))
	f.instance.SignUp(phone)
	f.assertRecovery()
	f.assertNoWriteFailed()
}

func TestStalledAadhaarProviderFailsOnlyTheVerification(t *testing.T) {
	f := startFixture(t)
	uidaiTestNumber := apitest.Object{"number": "999941057058", "consent": true}

	f.Aadhaar.Gate.SetStalled(true)
	response := f.workers[0].Send(http.MethodPost, "/aadhaar/start", uidaiTestNumber)
	f.Aadhaar.Gate.SetStalled(false)

	assert.EqualValues(t, model.ErrAadhaarUnavailable.Code, response.GetField("code"))
	f.workers[0].RequireSuccess(http.MethodPost, "/aadhaar/start", uidaiTestNumber)
	f.assertRecovery()
	f.assertNoWriteFailed()
}
