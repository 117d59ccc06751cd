package conformance

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
)

func TestOperationRefusesEveryCredentialButItsOwn(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))
	f.server.Exec("UPDATE api_keys SET revoked_at = now()")
	clients := map[string]apitest.Client{
		"revokedPartnerKey":   f.clients["partnerKey"],
		"revokedModeratorKey": f.clients["moderatorKey"],
		"unknownToken":        f.server.NewClient("unknown\x00\xff"),
	}
	f = newFixture(f.server)
	maps.Copy(clients, f.clients)
	rowsBefore := f.server.DumpRows("")

	for _, op := range listOperations(t) {
		for credential, client := range clients {
			if op.securityScheme == "" || op.securityScheme == credential {
				continue
			}
			response := f.newValidRequest(op).send(op, client)

			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, response.Status, "%s with %q", op, credential)
		}
	}

	assert.Equal(t, rowsBefore, f.server.DumpRows(""))
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))

	for _, op := range listOperations(t) {
		if op.securityScheme != "" {
			response := f.newValidRequest(op).sendWithBody(op, f.server.Anonymous(), "{")

			assert.Equal(t, http.StatusUnauthorized, response.Status, op.String())
		}
	}
}

func TestSuspendedWorkerCanOnlySignOutAndDeleteTheAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))
	f.server.Exec("UPDATE users SET status = 'suspended' WHERE id = $1", f.worker.ID)

	for _, op := range listOperations(t) {
		if op.securityScheme == "workerSession" && op.path != "/auth/sign-out" && op.path != "/account" {
			response := f.newValidRequest(op).send(op, f.worker.Client)

			assert.Equal(t, contract.ErrorCodeAccountSuspended, response.DecodeError().Code, op.String())
		}
	}
}

func TestWorkerWithoutAProfileCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))

	for _, op := range listOperations(t) {
		if op.securityScheme == "workerSession" {
			response := f.newValidRequest(op).send(op, f.server.SignIn(f.server.NewPhone()).Client)

			assert.Less(t, response.Status, http.StatusInternalServerError, op.String())
		}
	}
}

func TestAnotherWorkerNeitherReadsNorChangesTheRecords(t *testing.T) {
	t.Parallel()
	f := newFixture(newServer(t))
	ownerPattern := f.worker.ID.String() + "|" + f.idsByCollection["diary"].String()
	rowsBefore := f.server.DumpRows(ownerPattern)
	privateValues := []string{privateText, f.worker.Phone, f.worker.ID.String()}
	for _, collection := range strings.Fields("invitations applications reports diary") {
		privateValues = append(privateValues, f.idsByCollection[collection].String())
	}

	for _, op := range listOperations(t) {
		if op.securityScheme != "workerSession" {
			continue
		}
		response := f.newValidRequest(op).send(op, f.server.NewWorker().Client)

		assert.Less(t, response.Status, http.StatusInternalServerError, op.String())
		for _, value := range privateValues {
			assert.NotContains(t, response.Body, value, op.String())
		}
	}

	assert.Equal(t, rowsBefore, f.server.DumpRows(ownerPattern))
}
