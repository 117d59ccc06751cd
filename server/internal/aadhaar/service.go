package aadhaar

import (
	"context"
	"errors"
	"log/slog"
	"strings"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// Service is the verification flow.
type Service struct {
	store    *store.Store
	provider Provider
	logger   *slog.Logger
}

// NewService returns a Service. With a nil provider, verification is unavailable.
func NewService(store *store.Store, provider Provider, logger *slog.Logger) *Service {
	return &Service{store: store, provider: provider, logger: logger}
}

// Start has the provider send a code, and replaces any earlier challenge of the worker.
func (s *Service) Start(ctx context.Context, workerID uuid.UUID, input model.AadhaarNumber, consent bool) error {
	number, err := model.ParseAadhaarNumber(input)
	if err != nil {
		return err
	}
	if !consent {
		return model.NewFieldError("consent", "must be true")
	}
	profile, err := s.getProfile(ctx, workerID)
	if err != nil {
		return err
	}
	if profile.AadhaarVerified {
		return model.ErrAlreadyVerified
	}
	// A code that cannot be confirmed would cost a provider call and an SMS.
	if err := s.store.CheckRateLimit(ctx, buildAttemptLimit(profile.Phone)); err != nil {
		return err
	}
	receipt, err := s.store.ConsumeRateLimits(ctx, buildStartLimits(profile.Phone)...)
	if err != nil {
		return err
	}

	// A client that disconnects must not turn a provider call into a refunded outage.
	ctx = context.WithoutCancel(ctx)
	reference, err := s.requestReference(ctx, number)
	if errors.Is(err, model.ErrAadhaarUnavailable) || errors.Is(err, model.ErrRateLimited) {
		return errors.Join(err, s.store.RefundRateLimits(ctx, receipt))
	}
	if err != nil {
		return err
	}
	return s.store.SaveAadhaarChallenge(ctx, workerID, reference, number.Last4(), codeLifetime)
}

// Confirm checks a code and returns the verified profile. A repeated call succeeds.
func (s *Service) Confirm(ctx context.Context, workerID uuid.UUID, typedCode string) (model.Profile, error) {
	code, err := model.ParseCode(typedCode)
	if err != nil {
		return model.Profile{}, err
	}
	profile, err := s.getProfile(ctx, workerID)
	if err != nil || profile.AadhaarVerified {
		return profile, err
	}
	// The attempt is counted first and refunded later, so parallel requests cannot exceed the limit.
	receipt, err := s.store.ConsumeRateLimits(ctx, buildAttemptLimit(profile.Phone))
	if err != nil {
		return model.Profile{}, err
	}

	ctx = context.WithoutCancel(ctx)
	profile, err = s.completeChallenge(ctx, profile, code)
	if errors.Is(err, model.ErrInvalidCode) || errors.Is(err, model.ErrAadhaarNameMismatch) {
		return model.Profile{}, err
	}
	return profile, errors.Join(err, s.store.RefundRateLimits(ctx, receipt))
}

func (s *Service) getProfile(ctx context.Context, workerID uuid.UUID) (model.Profile, error) {
	if s.provider == nil {
		return model.Profile{}, model.ErrAadhaarUnavailable
	}
	return s.store.GetProfile(ctx, workerID)
}

func (s *Service) requestReference(ctx context.Context, number model.AadhaarNumber) (string, error) {
	reference, err := callProvider(ctx, s.logger, func(ctx context.Context) (string, error) {
		return s.provider.Start(ctx, number)
	})
	if strings.Contains(reference, string(number)) {
		s.logger.ErrorContext(ctx, "the Aadhaar provider's reference contains the number and cannot be stored")
		return "", model.ErrAadhaarUnavailable
	}
	return reference, err
}

func (s *Service) completeChallenge(ctx context.Context, profile model.Profile, code string) (model.Profile, error) {
	challenge, err := s.store.GetAadhaarChallenge(ctx, profile.UserID)
	if err != nil {
		return model.Profile{}, err
	}
	name, err := callProvider(ctx, s.logger, func(ctx context.Context) (string, error) {
		return s.provider.Confirm(ctx, challenge.Reference, code)
	})
	if err != nil {
		return model.Profile{}, err
	}
	if !isSameName(profile.Name, name) {
		return model.Profile{}, errors.Join(model.ErrAadhaarNameMismatch, s.store.DeleteAadhaarChallenge(ctx, profile.UserID))
	}
	return s.store.SaveAadhaarVerification(ctx, challenge, profile.Name)
}
