package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"rozkaam/server/internal/model"
)

const (
	bodyField        = "body"
	invalidTypeCause = "has an invalid type or format"
)

var (
	fieldNamePattern = regexp.MustCompile(`^[A-Za-z][A-Za-z_-]{0,39}$`)
	// The generated code reports the name of a parameter that it cannot bind only in this text.
	bindingErrorPattern = regexp.MustCompile(`^Invalid format for parameter ([\w-]+):`)
)

// describeValidationError names the field and the violated rule. It never uses err.Error(),
// which holds the request's values.
func describeValidationError(err error) error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return model.ErrInvalidRequest
	}
	field := bodyField
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return describeSchemaError(field, schemaError)
	}
	switch {
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return model.NewFieldError(field, "is required")
	case requestError.RequestBody != nil && requestError.Err == nil:
		return model.NewFieldError("Content-Type", "must be application/json")
	default:
		return model.NewFieldError(field, invalidTypeCause)
	}
}

// describeSchemaError uses Reason, which kin-openapi keeps free of values.
func describeSchemaError(field string, schemaError *openapi3.SchemaError) error {
	var unknownName string
	if _, err := fmt.Sscanf(schemaError.Reason, "property %q is unsupported", &unknownName); err == nil {
		return model.NewFieldError(sanitizeFieldName(unknownName), "is not a field of this request")
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		field = sanitizeFieldName(path[0])
	}
	if schemaError.SchemaField == "format" {
		return model.NewFieldError(field, formatCauses[schemaError.Schema.Format])
	}
	return model.NewFieldError(field, schemaError.Reason)
}

// describeBindingError handles a value that matches its schema but not its Go type, such as the
// integer 1e3.
func describeBindingError(err error) error {
	if match := bindingErrorPattern.FindStringSubmatch(err.Error()); match != nil {
		return model.NewFieldError(match[1], invalidTypeCause)
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return model.NewFieldError(sanitizeFieldName(typeError.Field), invalidTypeCause)
	}
	return model.NewFieldError(bodyField, invalidTypeCause)
}

// sanitizeFieldName keeps a client's data from being echoed as the name of a field.
func sanitizeFieldName(name string) string {
	if fieldNamePattern.MatchString(name) {
		return name
	}
	return bodyField
}
