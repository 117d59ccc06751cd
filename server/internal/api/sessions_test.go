package api_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/model"
)

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	firstDevice := s.NewWorker()
	secondDevice := s.SignIn(firstDevice.Phone)

	firstDevice.Post("/auth/sign-out", nil).RequireStatus(204)

	firstDevice.Get("/profile").RequireError(model.ErrSessionExpired)
	secondDevice.Get("/profile").RequireStatus(200)
}

func TestSessionLastsNinetyDays(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()

	s.Clock.Advance(90*24*time.Hour - time.Second)
	worker.Get("/profile").RequireStatus(200)

	s.Clock.Advance(time.Second)
	worker.Get("/profile").RequireError(model.ErrSessionExpired)
}

func TestSuspendedWorkerCanSignOut(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	s.Exec("UPDATE users SET status = 'suspended'")

	worker.Post("/auth/sign-out", nil).RequireStatus(204)
}

func TestTokenWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := model.Session{ID: s.NewWorker().SessionID, ExpiresAt: apitest.StartTime.Add(time.Hour)}
	token, err := auth.SignToken([]byte("another-secret-0123456789-0123456789"), session)
	require.NoError(t, err)

	s.NewClient(token).Get("/profile").RequireError(model.ErrSessionExpired)
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	claims := jwt.RegisteredClaims{
		ID:        s.NewWorker().SessionID.String(),
		ExpiresAt: jwt.NewNumericDate(apitest.StartTime.Add(time.Hour)),
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	s.NewClient(token).Get("/profile").RequireError(model.ErrSessionExpired)
}
