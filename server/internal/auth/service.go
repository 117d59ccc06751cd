// Package auth signs workers in with an SMS code and verifies their session tokens.
package auth

import (
	"context"
	"log/slog"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// SMSGateway delivers sign-in codes.
type SMSGateway interface {
	// SendSignInCode sends code to phone, which is in E.164 format, in a message in language.
	// The text of its error is logged, so it must hold no phone number, code or credential.
	SendSignInCode(ctx context.Context, phone, code string, language model.Language) error
}

// Config holds the arguments of NewService. All are required.
type Config struct {
	Store *store.Store
	SMS   SMSGateway
	// TokenSecret is the HMAC key of session tokens.
	TokenSecret []byte
	BcryptCost  int
	// DailySMSLimit bounds the codes sent to all numbers together in 24 hours.
	DailySMSLimit int
	// HourlySMSLimitPerIP must allow for carriers, which put many subscribers behind one address.
	HourlySMSLimitPerIP int
	Logger              *slog.Logger
	Now                 func() time.Time
}

// Service is the sign-in flow.
type Service struct {
	config Config
	// bcryptSemaphore limits hashing to a quarter of the CPUs, so that a burst of sign-ins does
	// not delay other requests.
	bcryptSemaphore *semaphore.Weighted
	// limitSemaphore admits one send-limit check at a time. The daily total's lock serialises them
	// anyway, and a request that waits here holds no database connection.
	limitSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(config Config) *Service {
	return &Service{
		config:          config,
		bcryptSemaphore: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/4))),
		limitSemaphore:  semaphore.NewWeighted(1),
	}
}

// SignInRequest is the input of SignIn. Phone and Code are as the user typed them.
type SignInRequest struct {
	Phone   string
	Code    string
	AppKind model.AppKind
	// Language replaces the stored language unless it is nil.
	Language *model.Language
}

// SignIn consumes a code and returns a new session with its token. It reveals the state of the
// account only after a correct code.
func (s *Service) SignIn(ctx context.Context, request SignInRequest) (model.Session, string, error) {
	phone, err := s.ConsumeCode(ctx, request.Phone, request.Code)
	if err != nil {
		return model.Session{}, "", err
	}
	if request.AppKind != model.AppKindWorker {
		return model.Session{}, "", model.ErrOtherApp
	}
	session, err := s.config.Store.CreateSession(ctx, phone, request.Language)
	if err != nil {
		return model.Session{}, "", err
	}
	token, err := SignToken(s.config.TokenSecret, session)
	return session, token, err
}
