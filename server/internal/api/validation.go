package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"rozkaam/server/internal/model"
)

const invalidTextCause = "must be valid UTF-8 without NUL"

var validationOptions = &openapi3filter.Options{
	SkipSettingDefaults:     true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{stringFormats},
}

// validateRequests refuses a request that openapi.yaml does not allow or PostgreSQL cannot store.
func validateRequests(operations operationTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := validateRequest(c, operations[getOperationKey(c)]); err != nil {
			writeError(c, err)
		}
	}
}

func validateRequest(c *gin.Context, op operation) error {
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return model.NewFieldError("query", "must be URL-encoded")
	}
	if err := validateParameterText(c, query, op.route.Operation.Parameters); err != nil {
		return err
	}
	if err := validateBodyText(c.Request); err != nil {
		return err
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err = openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, QueryParams: query, Route: op.route, Options: validationOptions,
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

func validateParameterText(c *gin.Context, query url.Values, parameters openapi3.Parameters) error {
	for _, parameter := range parameters {
		name := parameter.Value.Name
		var values []string
		switch parameter.Value.In {
		case openapi3.ParameterInQuery:
			values = query[name]
		case openapi3.ParameterInHeader:
			values = c.Request.Header.Values(name)
		}
		if len(values) > 1 {
			return model.NewFieldError(name, "must be given at most once")
		}
		if len(values) == 1 && !isStorableText(values[0]) {
			return model.NewFieldError(name, invalidTextCause)
		}
	}
	return nil
}

// validateBodyText reads the body, checks its strings and leaves it readable. Request bodies in
// openapi.yaml are flat objects, so a nested string fails the schema validation that follows.
func validateBodyText(request *http.Request) error {
	if request.ContentLength == 0 {
		return nil
	}
	body, err := io.ReadAll(request.Body)
	if _, tooLarge := errors.AsType[*http.MaxBytesError](err); tooLarge {
		return model.ErrBodyTooLarge
	}
	if err != nil {
		return model.NewFieldError(bodyField, "could not be read")
	}
	request.Body = io.NopCloser(bytes.NewReader(body))

	var fields map[string]json.RawMessage
	if len(body) > 0 && json.Unmarshal(body, &fields) != nil {
		return model.NewFieldError(bodyField, "must be a JSON object")
	}
	for name, value := range fields {
		var text string
		if !utf8.Valid(value) || (json.Unmarshal(value, &text) == nil && !isStorableText(text)) {
			return model.NewFieldError(sanitizeFieldName(name), invalidTextCause)
		}
	}
	return nil
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
