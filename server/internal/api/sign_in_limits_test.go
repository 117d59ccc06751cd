package api_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/model"
)

// httptestPeerAddress is the remote address of every request from httptest.NewRequest.
const httptestPeerAddress = "192.0.2.1"

func limitEachAddressToThreeCodes(options *app.Options) { options.Config.SMSHourlyLimitPerIP = 3 }

func trustPeerAsProxy(options *app.Options) {
	options.Config.TrustedProxies = []string{httptestPeerAddress}
}

// requestCodesFrom sends 20 requests for different numbers, each with its own X-Forwarded-For.
func requestCodesFrom(s *apitest.Server, addressFormat string) map[int]int {
	return apitest.CountByStatus(apitest.SendParallel(20, func(index int) apitest.Response {
		client := s.Anonymous().WithHeader("X-Forwarded-For", fmt.Sprintf(addressFormat, index+1))
		return sendCodeRequest(client, s.NewPhone())
	}))
}

func TestResendWaitsThirtySecondsWhileTheCodeIsUnused(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	receiveSignInCode(s, signInPhone)

	s.Clock.Advance(10 * time.Second)
	response := sendCodeRequest(s.Anonymous(), signInPhone)
	assert.Equal(t, new(20), response.RequireError(model.ErrRateLimited).RetryAfterSeconds)
	assert.Equal(t, "20", response.Header.Get("Retry-After"))

	s.Clock.Advance(20 * time.Second)
	sendCodeRequest(s.Anonymous(), signInPhone).RequireStatus(200)
}

func TestResendDoesNotWaitAfterTheCodeIsUsed(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	sendCodeVerification(s, signInPhone, receiveSignInCode(s, signInPhone)).RequireStatus(200)

	sendCodeRequest(s.Anonymous(), signInPhone).RequireStatus(200)
}

func TestParallelCodeRequestsForOneNumberSendOneCode(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	responses := apitest.SendParallel(20, func(int) apitest.Response { return sendCodeRequest(s.Anonymous(), signInPhone) })

	assert.Equal(t, map[int]int{200: 1, 429: 19}, apitest.CountByStatus(responses))
}

func TestOneNumberReceivesFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for range 5 {
		receiveSignInCode(s, signInPhone)
		s.Clock.Advance(time.Minute)
	}

	refusal := sendCodeRequest(s.Anonymous(), signInPhone).RequireError(model.ErrRateLimited)

	assert.Equal(t, new(55*60), refusal.RetryAfterSeconds)
}

func TestOneNumberReceivesTenCodesADay(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for range 10 {
		receiveSignInCode(s, signInPhone)
		s.Clock.Advance(time.Hour)
	}

	refusal := sendCodeRequest(s.Anonymous(), signInPhone).RequireError(model.ErrRateLimited)

	assert.Equal(t, new(14*60*60), refusal.RetryAfterSeconds)
}

func TestDailyTotalLimitsAllNumbersTogether(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, trustPeerAsProxy, func(options *app.Options) { options.Config.SMSDailyLimit = 7 })

	assert.Equal(t, map[int]int{200: 7, 429: 13}, requestCodesFrom(s, "203.0.113.%d"))
}

func TestAddressLimitIgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, limitEachAddressToThreeCodes)

	assert.Equal(t, map[int]int{200: 3, 429: 17}, requestCodesFrom(s, "203.0.113.%d"))
}

func TestAddressLimitUsesForwardedForFromATrustedProxy(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, limitEachAddressToThreeCodes, trustPeerAsProxy)

	assert.Equal(t, map[int]int{200: 20}, requestCodesFrom(s, "203.0.113.%d"))
}

func TestAddressLimitCountsAnIPv6PrefixAsOneAddress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, limitEachAddressToThreeCodes, trustPeerAsProxy)

	assert.Equal(t, map[int]int{200: 3, 429: 17}, requestCodesFrom(s, "2001:db8::%d"))
}

func TestGatewayFailureCountsAgainstNoLimit(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.SMS.SetSendError(errors.New("gateway status 503"))
	for range 6 {
		sendCodeRequest(s.Anonymous(), signInPhone).RequireError(model.ErrSMSUnavailable)
	}

	s.SMS.SetSendError(nil)

	sendCodeRequest(s.Anonymous(), signInPhone).RequireStatus(200)
}

func TestCodeRequestStoresNoPhoneAddressOrCodeInPlainText(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)

	buckets := apitest.QueryValue[string](s, "SELECT string_agg(bucket, ' ') FROM rate_limit_events")
	codeRow := apitest.QueryValue[[]byte](s, "SELECT phone_hash || code_hash FROM sign_in_codes")

	assert.NotContains(t, buckets+string(codeRow), signInPhone[3:])
	assert.NotContains(t, buckets, httptestPeerAddress)
	assert.NotContains(t, string(codeRow), code)
}
