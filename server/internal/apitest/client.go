package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/assert"
)

// Object is a JSON object.
type Object = map[string]any

// Client sends requests with one credential. It is safe for concurrent use.
type Client struct {
	Token  string
	server *Server
	header http.Header
}

// NewClient returns a client that sends token as its bearer token, or none when token is empty.
func (s *Server) NewClient(token string) Client {
	return Client{Token: token, server: s, header: http.Header{}}
}

// Anonymous returns a client without a credential.
func (s *Server) Anonymous() Client {
	return s.NewClient("")
}

// WithHeader returns a copy of the client that also sends this header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. A string body is sent unchanged, and any other as JSON.
func (c Client) Send(method, path string, body any) Response {
	t := c.server.T
	t.Helper()
	data, err := encodeBody(body)
	assert.NoError(t, err)
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(data))
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, values := range c.header {
		request.Header[name] = values
	}

	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)
	response := Response{t: t, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.String()}
	assert.NoError(t, validateResponse(request, response), "%s %s violates openapi.yaml", method, path)
	return response
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case string:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}
