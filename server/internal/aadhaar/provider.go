// Package aadhaar verifies a worker's identity through a licensed provider without storing the
// Aadhaar number.
package aadhaar

import (
	"context"
	"errors"
	"log/slog"
	"runtime/debug"
	"time"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// providerTimeout is below the app's request timeout of 10 s.
const providerTimeout = 8 * time.Second

// Provider is an Aadhaar verification service. Any error that is not listed here is an outage.
type Provider interface {
	// Start sends a code to the mobile number that is linked to number. It refuses with
	// model.ErrAadhaarRejected, model.ErrAadhaarNoMobile or model.ErrRateLimited.
	Start(ctx context.Context, number model.AadhaarNumber) (reference string, err error)
	// Confirm checks code and returns the holder's name. It refuses with model.ErrInvalidCode,
	// model.ErrAadhaarCodeExpired or model.ErrRateLimited.
	Confirm(ctx context.Context, reference, code string) (name string, err error)
}

var providerRefusals = []error{
	model.ErrAadhaarRejected,
	model.ErrAadhaarNoMobile,
	model.ErrInvalidCode,
	model.ErrAadhaarCodeExpired,
	model.NewRateLimitError(ResendDelay),
}

// callProvider runs one Provider call. A provider's error text or panic value can echo the Aadhaar
// number, so neither is returned or logged.
func callProvider(ctx context.Context, logger *slog.Logger, call func(context.Context) (string, error)) (result string, err error) {
	defer func() {
		if recover() != nil {
			logger.ErrorContext(ctx, "the Aadhaar provider panicked", "stack", string(debug.Stack()))
			result, err = "", model.ErrAadhaarUnavailable
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()

	result, err = call(ctx)
	if err == nil {
		return result, nil
	}
	for _, refusal := range providerRefusals {
		if errors.Is(err, refusal) {
			return "", refusal
		}
	}
	logger.ErrorContext(ctx, "the Aadhaar provider failed", "cause", describeOutage(err))
	return "", model.ErrAadhaarUnavailable
}

// describeOutage classifies err without using its text.
func describeOutage(err error) string {
	if response, ok := errors.AsType[unexpectedResponseError](err); ok {
		return response.Error()
	}
	return store.DescribeError(err)
}
