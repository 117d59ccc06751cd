package aadhaar

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"rozkaam/server/internal/model"
)

const maxResponseBytes = 1 << 20

var refusalsByCode = map[string]error{
	"invalid_number": model.ErrAadhaarRejected,
	"no_mobile":      model.ErrAadhaarNoMobile,
	"invalid_code":   model.ErrInvalidCode,
	"code_expired":   model.ErrAadhaarCodeExpired,
	"rate_limited":   model.ErrRateLimited,
}

// HTTPProvider is a Provider that uses the protocol in docs/aadhaar.md.
type HTTPProvider struct {
	baseURL string
	token   string
	client  *http.Client
}

// providerResponse omits every other identity field, so that decoding discards them.
type providerResponse struct {
	Reference jsonReference `json:"reference"`
	Name      string        `json:"name"`
	Error     string        `json:"error"`
}

// jsonReference decodes from a JSON string or number; providers send both.
type jsonReference string

// unexpectedResponseError is a response that is neither a result nor a known refusal.
type unexpectedResponseError struct{ status int }

// NewHTTPProvider returns a provider that sends token as a bearer token to baseURL.
func NewHTTPProvider(baseURL, token string) *HTTPProvider {
	// Following a redirect would send the Aadhaar number to an address that nobody configured.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &HTTPProvider{
		baseURL: strings.TrimSuffix(baseURL, "/"),
		token:   token,
		client:  &http.Client{CheckRedirect: refuseRedirect},
	}
}

// Start implements Provider.
func (p *HTTPProvider) Start(ctx context.Context, number model.AadhaarNumber) (string, error) {
	response, err := p.postJSON(ctx, "/start", map[string]any{"number": string(number), "consent": true})
	if err == nil && response.Reference == "" {
		return "", unexpectedResponseError{http.StatusOK}
	}
	return string(response.Reference), err
}

// Confirm implements Provider.
func (p *HTTPProvider) Confirm(ctx context.Context, reference, code string) (string, error) {
	response, err := p.postJSON(ctx, "/confirm", map[string]any{"reference": reference, "code": code})
	if err == nil && response.Name == "" {
		return "", unexpectedResponseError{http.StatusOK}
	}
	return response.Name, err
}

func (p *HTTPProvider) postJSON(ctx context.Context, path string, fields map[string]any) (providerResponse, error) {
	body, err := json.Marshal(fields)
	if err != nil {
		return providerResponse{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return providerResponse{}, err
	}
	request.Header.Set("Authorization", "Bearer "+p.token)
	request.Header.Set("Content-Type", "application/json")
	response, err := p.client.Do(request)
	if err != nil {
		return providerResponse{}, err
	}
	defer response.Body.Close()
	return decodeResponse(response)
}

// decodeResponse reads the error field whatever the status: providers refuse a wrong code with 200.
func decodeResponse(response *http.Response) (providerResponse, error) {
	var decoded providerResponse
	err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&decoded)
	if refusal, ok := refusalsByCode[decoded.Error]; ok {
		return providerResponse{}, refusal
	}
	if err != nil || decoded.Error != "" || response.StatusCode != http.StatusOK {
		return providerResponse{}, unexpectedResponseError{response.StatusCode}
	}
	return decoded, nil
}

func (r *jsonReference) UnmarshalJSON(data []byte) error {
	if data[0] == '"' {
		return json.Unmarshal(data, (*string)(r))
	}
	return json.Unmarshal(data, (*json.Number)(r))
}

func (e unexpectedResponseError) Error() string {
	return fmt.Sprintf("unexpected response with status %d", e.status)
}
