package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   string
	t      testing.TB
}

// Decode requires status 200 and returns the body as T, which is usually a contract type.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal([]byte(response.Body), &value))
	return value
}

// RequireStatus stops the test unless the response has this status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, r.Body)
}

// RequireError stops the test unless the response is an error with the code of expected.
func (r Response) RequireError(expected *model.Error) contract.Error {
	r.t.Helper()
	body := r.DecodeError()
	require.EqualValues(r.t, expected.Code, body.Code, "status %d: %s", r.Status, r.Body)
	return body
}

// RequireFieldError stops the test unless the response is invalid_request for field.
func (r Response) RequireFieldError(field string) {
	r.t.Helper()
	body := r.RequireError(model.ErrInvalidRequest)
	require.NotNil(r.t, body.Fields, r.Body)
	require.Contains(r.t, *body.Fields, field)
}

// DecodeError returns the body of an error response, and the zero value for any other.
func (r Response) DecodeError() contract.Error {
	var body contract.Error
	if r.Status < http.StatusBadRequest || json.Unmarshal([]byte(r.Body), &body) != nil {
		return contract.Error{}
	}
	return body
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// validateResponse skips compressed responses and routes that are outside openapi.yaml.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, pathParams, _ := router.FindRoute(request)
	if route == nil || response.Header.Get("Content-Encoding") != "" {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes([]byte(response.Body)))
}
