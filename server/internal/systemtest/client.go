package systemtest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

var httpClient = &http.Client{Timeout: WaitTimeout}

// Client sends requests with one credential. It is safe for concurrent use.
type Client struct {
	BaseURL        string
	Token          string
	IdempotencyKey string

	t testing.TB
}

// Response is a complete HTTP response. After a transport error Status is 0 and Body is the error.
type Response struct {
	Status int
	Body   string
}

// NewClient returns a client that sends token as its bearer token.
func (instance *Instance) NewClient(token string) Client {
	return Client{BaseURL: instance.URL, Token: token, t: instance.deployment.t}
}

// NewPartner returns a client with the deployment's partner key.
func (instance *Instance) NewPartner() Client {
	return instance.NewClient(partnerKey)
}

// Send sends body as JSON unless it is nil.
func (client Client) Send(method, path string, body any) Response {
	response, err := client.roundTrip(method, path, body)
	if err != nil {
		return Response{Body: err.Error()}
	}
	return response
}

// RequireSuccess is Send that stops the test unless the status is 2xx.
func (client Client) RequireSuccess(method, path string, body any) Response {
	client.t.Helper()
	response := client.Send(method, path, body)
	require.True(client.t, response.IsSuccess(), "%s %s: %v", method, path, response)
	return response
}

func (client Client) roundTrip(method, path string, body any) (Response, error) {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(client.t.Context(), method, client.BaseURL+path, &encoded)
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+client.Token)
	if client.IdempotencyKey != "" {
		request.Header.Set("Idempotency-Key", client.IdempotencyKey)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	data, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Body: string(data)}, err
}

// IsSuccess reports whether the status is 2xx.
func (response Response) IsSuccess() bool {
	return response.Status/100 == 2
}

// GetField returns a string field of the JSON body, or "" when there is none.
func (response Response) GetField(name string) string {
	var fields map[string]any
	_ = json.Unmarshal([]byte(response.Body), &fields)
	value, _ := fields[name].(string)
	return value
}
