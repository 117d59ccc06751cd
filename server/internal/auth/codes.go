package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"

	"rozkaam/server/internal/model"
)

const (
	codeLifetime    = 5 * time.Minute
	maxCodeAttempts = 5
	// smsTimeout is below the app's request timeout, so that the app receives sms_unavailable.
	smsTimeout = 8 * time.Second
)

// RequestCode sends a new code to typedPhone. The result does not depend on whether the number
// is registered. A request that sends nothing keeps the earlier code and counts against no limit.
func (s *Service) RequestCode(ctx context.Context, typedPhone string, language model.Language, clientIP string) error {
	phone, err := model.ParsePhone("phone", typedPhone)
	if err != nil {
		return err
	}
	receipt, err := s.consumeSendLimits(ctx, phone, clientIP)
	if err != nil {
		return err
	}
	code, codeHash, err := s.generateCode(ctx)
	if err == nil {
		err = s.sendCode(ctx, phone, code, language)
	}

	// The outcome is recorded even when the client has disconnected.
	ctx = context.WithoutCancel(ctx)
	if err != nil {
		return errors.Join(err, s.config.Store.RefundRateLimits(ctx, receipt))
	}
	return s.config.Store.SaveSignInCode(ctx, phone, codeHash, codeLifetime)
}

// ConsumeCode verifies typedCode, invalidates it and returns the number in E.164 format. It
// creates no user and no session.
func (s *Service) ConsumeCode(ctx context.Context, typedPhone, typedCode string) (string, error) {
	phone, err := model.ParsePhone("phone", typedPhone)
	if err != nil {
		return "", err
	}
	code, err := model.ParseCode(typedCode)
	if err != nil {
		return "", err
	}
	codeHash, err := s.config.Store.CountSignInAttempt(ctx, phone, maxCodeAttempts)
	if err != nil {
		return "", err
	}
	if err := s.compareCode(ctx, codeHash, code); err != nil {
		return "", err
	}
	if err := s.config.Store.ConsumeSignInCode(ctx, phone, codeHash, buildResendLimit(phone)); err != nil {
		return "", err
	}
	return phone, nil
}

// sendCode ignores a client's disconnection. Otherwise a client could cancel after the gateway
// accepted each message, and have every send refunded.
func (s *Service) sendCode(ctx context.Context, phone, code string, language model.Language) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), smsTimeout)
	defer cancel()
	if err := s.config.SMS.SendSignInCode(ctx, phone, code, language); err != nil {
		s.config.Logger.ErrorContext(ctx, "SMS gateway failed", "error", err)
		return model.ErrSMSUnavailable
	}
	return nil
}

func (s *Service) generateCode(ctx context.Context) (code string, codeHash []byte, err error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", nil, err
	}
	code = fmt.Sprintf("%06d", number)

	if err := s.bcryptSemaphore.Acquire(ctx, 1); err != nil {
		return "", nil, err
	}
	defer s.bcryptSemaphore.Release(1)
	codeHash, err = bcrypt.GenerateFromPassword([]byte(code), s.config.BcryptCost)
	return code, codeHash, err
}

func (s *Service) compareCode(ctx context.Context, codeHash []byte, code string) error {
	if err := s.bcryptSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.bcryptSemaphore.Release(1)
	err := bcrypt.CompareHashAndPassword(codeHash, []byte(code))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return model.ErrInvalidCode
	}
	return err
}
