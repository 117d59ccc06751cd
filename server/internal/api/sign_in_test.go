package api_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

const signInPhone = "+919876543210"

func sendCodeRequest(client apitest.Client, phone string) apitest.Response {
	return client.Post("/auth/otp/request", apitest.Object{"phone": phone})
}

func sendCodeVerification(s *apitest.Server, phone, code string) apitest.Response {
	return s.Anonymous().Post("/auth/otp/verify", apitest.Object{"phone": phone, "code": code})
}

// receiveSignInCode requests a code and returns it from the SMS.
func receiveSignInCode(s *apitest.Server, phone string) string {
	s.T.Helper()
	sendCodeRequest(s.Anonymous(), phone).RequireStatus(200)
	message, found := s.SMS.GetLatestMessage(phone)
	require.True(s.T, found)
	return message.Code
}

// getIncorrectCode returns code with its first digit changed.
func getIncorrectCode(code string) string {
	return fmt.Sprintf("%d%s", (code[0]-'0'+1)%10, code[1:])
}

func TestSignInOfANewNumberOpensASessionWithoutAProfile(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	result := apitest.Decode[contract.SignInResult](sendCodeVerification(s, signInPhone, receiveSignInCode(s, signInPhone)))

	assert.False(t, result.HasProfile)
	s.NewClient(result.Token).Get("/profile").RequireError(model.ErrNotFound)
}

func TestSignInOfAReturningWorkerOpensTheSameAccount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()

	result := apitest.Decode[contract.SignInResult](sendCodeVerification(s, worker.Phone, receiveSignInCode(s, worker.Phone)))

	assert.Equal(t, worker.ID, result.UserID)
	assert.True(t, result.HasProfile)
}

func TestSignInAcceptsThePhoneAndCodeAsTyped(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, "098765 43210")

	sendCodeVerification(s, "९८७६५४३२१०", code[:3]+" "+code[3:]).RequireStatus(200)

	assert.Equal(t, signInPhone, apitest.QueryValue[string](s, "SELECT phone FROM users"))
}

func TestCodeRequestRefusesAnInvalidPhone(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	sendCodeRequest(s.Anonymous(), "2123456789").RequireFieldError("phone")

	assert.Zero(t, s.CountRows("sign_in_codes"))
}

func TestCodeIsSentInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	s.Anonymous().Post("/auth/otp/request", apitest.Object{"phone": signInPhone, "language": "hi"}).RequireStatus(200)

	message, _ := s.SMS.GetLatestMessage(signInPhone)
	assert.Equal(t, model.LanguageHindi, message.Language)
}

func TestSignInStoresTheLanguage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	body := apitest.Object{"phone": signInPhone, "code": receiveSignInCode(s, signInPhone), "language": "hi"}

	result := apitest.Decode[contract.SignInResult](s.Anonymous().Post("/auth/otp/verify", body))

	assert.Equal(t, contract.LanguageHi, apitest.Decode[contract.Settings](s.NewClient(result.Token).Get("/settings")).Language)
}

func TestCodeIsSingleUseUnderParallelVerification(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)

	responses := apitest.SendParallel(5, func(int) apitest.Response { return sendCodeVerification(s, signInPhone, code) })

	assert.Equal(t, map[int]int{200: 1, 401: 4}, apitest.CountByStatus(responses))
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)

	s.Clock.Advance(5 * time.Minute)

	sendCodeVerification(s, signInPhone, code).RequireError(model.ErrInvalidCode)
}

func TestCodeIsAcceptedAtTheFifthAttempt(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)
	for range 4 {
		sendCodeVerification(s, signInPhone, getIncorrectCode(code)).RequireError(model.ErrInvalidCode)
	}

	sendCodeVerification(s, signInPhone, code).RequireStatus(200)
}

func TestParallelIncorrectCodesUseExactlyFiveAttempts(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)

	apitest.SendParallel(20, func(int) apitest.Response { return sendCodeVerification(s, signInPhone, getIncorrectCode(code)) })

	assert.Equal(t, 5, apitest.QueryValue[int](s, "SELECT attempt_count FROM sign_in_codes"))
	sendCodeVerification(s, signInPhone, code).RequireError(model.ErrInvalidCode)
}

func TestResendRestoresTheAttempts(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	receiveSignInCode(s, signInPhone)
	s.Exec("UPDATE sign_in_codes SET attempt_count = 5")
	s.Clock.Advance(30 * time.Second)

	sendCodeVerification(s, signInPhone, receiveSignInCode(s, signInPhone)).RequireStatus(200)
}

func TestNumberOfAnotherAppIsRevealedOnlyAfterACorrectCode(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	phone := apitest.QueryValue[string](s, "SELECT phone FROM users WHERE id = $1", s.NewEmployer().ID)
	code := receiveSignInCode(s, phone)

	sendCodeVerification(s, phone, getIncorrectCode(code)).RequireError(model.ErrInvalidCode)
	response := sendCodeVerification(s, phone, code)

	response.RequireStatus(409)
	response.RequireError(model.ErrOtherApp)
	assert.Zero(t, s.CountRows("sessions"))
}

func TestSignInThatNamesAnotherAppRegistersNothing(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	body := apitest.Object{"phone": signInPhone, "code": receiveSignInCode(s, signInPhone), "appKind": "employer"}

	s.Anonymous().Post("/auth/otp/verify", body).RequireError(model.ErrOtherApp)

	assert.Zero(t, s.CountRows("phone_records"))
}

func TestSuspensionIsRevealedOnlyAfterACorrectCode(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	s.Exec("UPDATE users SET status = 'suspended'")
	code := receiveSignInCode(s, worker.Phone)

	sendCodeVerification(s, worker.Phone, getIncorrectCode(code)).RequireError(model.ErrInvalidCode)
	sendCodeVerification(s, worker.Phone, code).RequireError(model.ErrAccountSuspended)
}

func TestSuspensionOutlivesAccountDeletion(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	s.NewModerator().Patch("/moderation/users/"+worker.ID.String(), apitest.Object{"status": "suspended"}).RequireStatus(200)
	worker.Delete("/account").RequireStatus(204)

	sendCodeVerification(s, worker.Phone, receiveSignInCode(s, worker.Phone)).RequireError(model.ErrAccountSuspended)

	assert.Zero(t, s.CountRows("users WHERE phone IS NOT NULL"))
}

func TestGatewayFailureKeepsTheEarlierCode(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code := receiveSignInCode(s, signInPhone)
	s.Clock.Advance(time.Minute)
	s.SMS.SetSendError(errors.New("gateway status 503"))

	sendCodeRequest(s.Anonymous(), signInPhone).RequireError(model.ErrSMSUnavailable)

	sendCodeVerification(s, signInPhone, code).RequireStatus(200)
}
