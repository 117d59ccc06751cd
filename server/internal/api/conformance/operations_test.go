package conformance

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
)

const inBody = "body"

// input is a parameter or a body field of an operation.
type input struct {
	name     string
	in       string
	required bool
	schema   *openapi3.Schema
}

type operation struct {
	method         string
	path           string
	securityScheme string
	hasBody        bool
	inputs         []input
}

func (o operation) String() string { return o.method + " " + o.path }

func listOperations(t *testing.T) []operation {
	spec, err := contract.GetSpec()
	require.NoError(t, err)
	var operations []operation
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			op := operation{method: method, path: path, hasBody: definition.RequestBody != nil, inputs: listInputs(definition)}
			security := spec.Security
			if definition.Security != nil {
				security = *definition.Security
			}
			if len(security) > 0 {
				op.securityScheme = slices.Collect(maps.Keys(security[0]))[0]
			}
			operations = append(operations, op)
		}
	}
	require.NotEmpty(t, operations)
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.String(), b.String()) })
	return operations
}

func listInputs(definition *openapi3.Operation) []input {
	var inputs []input
	for _, reference := range definition.Parameters {
		parameter := reference.Value
		inputs = append(inputs, input{parameter.Name, parameter.In, parameter.Required, parameter.Schema.Value})
	}
	if definition.RequestBody != nil {
		schema := definition.RequestBody.Value.Content.Get("application/json").Schema.Value
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			inputs = append(inputs, input{name, inBody, slices.Contains(schema.Required, name), schema.Properties[name].Value})
		}
	}
	return inputs
}

// request holds the value of each input. A rawJSON value is sent unquoted, and a nil one is omitted.
type request map[input]any

type rawJSON string

// MarshalJSON lets a test send values that Go's types cannot hold.
func (r rawJSON) MarshalJSON() ([]byte, error) { return []byte(r), nil }

// newValidRequest returns a request with the required inputs of op.
func (f fixture) newValidRequest(op operation) request {
	values := request{}
	for _, in := range op.inputs {
		if in.required {
			values[in] = f.getValidValue(op, in)
		}
	}
	return values
}

func (f fixture) getValidValue(op operation, in input) any {
	if in.name == "id" {
		segments := strings.Split(op.path, "/")
		return f.idsByCollection[segments[slices.Index(segments, "{id}")-1]]
	}
	switch value, found := f.valuesByName[in.name]; {
	case found:
		return value
	case len(in.schema.Enum) > 0:
		return in.schema.Enum[0]
	case in.schema.Type.Is(openapi3.TypeBoolean):
		return true
	case in.schema.Min != nil:
		return *in.schema.Min
	default:
		return "sample text"
	}
}

func (r request) with(in input, value any) request {
	changed := maps.Clone(r)
	changed[in] = value
	return changed
}

// encode returns the URL, the client with the request's headers, and the body of the request.
func (r request) encode(op operation, client apitest.Client) (string, apitest.Client, any) {
	path, query, body := op.path, url.Values{}, apitest.Object{}
	for in, value := range r {
		text := fmt.Sprint(value)
		switch {
		case value == nil:
		case in.in == openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+in.name+"}", url.PathEscape(text), 1)
		case in.in == openapi3.ParameterInQuery:
			query.Set(in.name, text)
		case in.in == openapi3.ParameterInHeader:
			client = client.WithHeader(in.name, text)
		default:
			body[in.name] = value
		}
	}
	if !op.hasBody {
		return path + "?" + query.Encode(), client, nil
	}
	return path + "?" + query.Encode(), client, body
}

func (r request) send(op operation, client apitest.Client) apitest.Response {
	target, client, body := r.encode(op, client)
	return client.Send(op.method, target, body)
}

// sendWithBody is send with body in place of the request's fields.
func (r request) sendWithBody(op operation, client apitest.Client, body string) apitest.Response {
	target, client, _ := r.encode(op, client)
	return client.Send(op.method, target, body)
}
