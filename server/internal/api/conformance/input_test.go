package conformance

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
)

// The other tests change one part of this request, so it must be valid.
func TestBaselineRequestOfEveryOperationIsValid(t *testing.T) {
	t.Parallel()
	s := newServer(t)

	for _, op := range listOperations(t) {
		f := newFixture(s)
		response := f.newValidRequest(op).send(op, f.clients[op.securityScheme])

		assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", op, response.Body)
		assert.NotContains(t, []int{http.StatusBadRequest, http.StatusForbidden}, response.Status, "%s: %s", op, response.Body)
	}
}

func TestInvalidValueIsRefusedByNameAndNotStoredOrEchoed(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))
	rowsBefore := f.server.DumpRows("")

	for _, op := range listOperations(t) {
		for _, in := range op.inputs {
			for _, value := range listInvalidValues(in) {
				response := f.newValidRequest(op).with(in, value).send(op, f.clients[op.securityScheme])

				description := fmt.Sprintf("%s with %s=%#v: %s", op, in.name, value, response.Body)
				if fields := response.DecodeError().Fields; assert.NotNil(t, fields, description) {
					assert.Contains(t, *fields, in.name, description)
				}
				assert.NotContains(t, response.Body, echoMarker, description)
			}
		}
	}

	assert.Equal(t, rowsBefore, f.server.DumpRows(""))
	assert.NotContains(t, f.server.Logs.String(), echoMarker)
}

func TestExtremeValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	s := newServer(t)

	for _, op := range listOperations(t) {
		f := newFixture(s)
		for _, in := range op.inputs {
			for _, value := range listExtremeValues(in) {
				response := f.newValidRequest(op).with(in, value).send(op, f.clients[op.securityScheme])

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s=%#v", op, in.name, value)
			}
		}
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))
	bodies := []string{
		"", "{", "null", "[]", `"text"`, `{"lat":NaN}`, "{}{}", "\x00", `{"` + echoMarker + `":1}`, strings.Repeat("[", 16_000),
	}

	for _, op := range listOperations(t) {
		if !op.hasBody {
			continue
		}
		for _, body := range bodies {
			response := f.newValidRequest(op).sendWithBody(op, f.clients[op.securityScheme], body)

			assert.Equal(t, http.StatusBadRequest, response.Status, "%s with %.20q", op, body)
			assert.NotContains(t, response.Body, echoMarker, op.String())
		}
	}
}

func TestBodyOfAnotherContentTypeIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))

	for _, op := range listOperations(t) {
		if op.hasBody {
			client := f.clients[op.securityScheme].WithHeader("Content-Type", "text/plain")
			f.newValidRequest(op).send(op, client).RequireFieldError("Content-Type")
		}
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))
	body := "{}" + strings.Repeat(" ", 16<<10)

	for _, op := range listOperations(t) {
		response := f.newValidRequest(op).sendWithBody(op, f.clients[op.securityScheme], body)

		assert.Equal(t, contract.ErrorCodeBodyTooLarge, response.DecodeError().Code, op.String())
	}
}
