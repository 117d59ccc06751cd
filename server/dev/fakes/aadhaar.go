package fakes

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	mathrand "math/rand/v2"
	"sync"

	"rozkaam/server/internal/model"
)

// The numbers for which AadhaarProvider fails. Like UIDAI's test numbers, they start with 9999.
// Every other valid number verifies.
const (
	AadhaarRejected     = "999900000016"
	AadhaarNoMobile     = "999900000028"
	AadhaarEchoingError = "999900000037"
	AadhaarPanic        = "999900000044"
	AadhaarOtherName    = "999900000059"
	AadhaarCodeExpired  = "999900000063"
)

type aadhaarRequest struct {
	number model.AadhaarNumber
	code   string
}

// AadhaarProvider implements aadhaar.Provider. It logs each code and sends nothing. It has no
// register of residents, so it answers with the name in the worker's profile.
type AadhaarProvider struct {
	databaseURL string
	logger      *slog.Logger

	mutex              sync.Mutex
	requestByReference map[string]aadhaarRequest
	latestReference    string
	confirmError       error
}

// NewAadhaarProvider returns an AadhaarProvider that reads profiles from the server's database.
func NewAadhaarProvider(databaseURL string, logger *slog.Logger) *AadhaarProvider {
	return &AadhaarProvider{databaseURL: databaseURL, logger: logger, requestByReference: map[string]aadhaarRequest{}}
}

// Start implements aadhaar.Provider.
func (p *AadhaarProvider) Start(ctx context.Context, number model.AadhaarNumber) (string, error) {
	switch number {
	case AadhaarRejected:
		return "", fmt.Errorf("unknown number %s: %w", string(number), model.ErrAadhaarRejected)
	case AadhaarNoMobile:
		return "", model.ErrAadhaarNoMobile
	case AadhaarEchoingError:
		return "", fmt.Errorf("upstream failure for %s", string(number))
	case AadhaarPanic:
		panic("provider bug for " + string(number))
	}
	reference, code := rand.Text(), fmt.Sprintf("%06d", mathrand.N(1_000_000))
	p.logger.InfoContext(ctx, "Aadhaar code", "code", code)

	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.requestByReference[reference] = aadhaarRequest{number: number, code: code}
	p.latestReference = reference
	return reference, nil
}

// Confirm implements aadhaar.Provider.
func (p *AadhaarProvider) Confirm(ctx context.Context, reference, code string) (string, error) {
	p.mutex.Lock()
	request, found := p.requestByReference[reference]
	confirmError := p.confirmError
	p.mutex.Unlock()

	switch {
	case confirmError != nil:
		return "", confirmError
	case !found || request.number == AadhaarCodeExpired:
		return "", model.ErrAadhaarCodeExpired
	case code != request.code:
		return "", model.ErrInvalidCode
	case request.number == AadhaarOtherName:
		return "Another Resident", nil
	}
	return p.queryText(ctx, "SELECT name FROM worker_profiles JOIN aadhaar_challenges USING (user_id) WHERE reference = $1", reference)
}

// SetConfirmError makes every Confirm call fail with err. nil restores it.
func (p *AadhaarProvider) SetConfirmError(err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.confirmError = err
}
