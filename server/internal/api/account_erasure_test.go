package api_test

import (
	"maps"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func findTablesContaining(server *apitest.Server, text string) []string {
	return slices.Sorted(maps.Keys(server.DumpRows(regexp.QuoteMeta(text))))
}

// createWorkerUsingEveryFeature puts "Marker" in each free-text field.
func createWorkerUsingEveryFeature(server *apitest.Server) apitest.Worker {
	referrer := server.NewWorker()
	worker := server.NewWorker(apitest.Object{
		"name": "Marker Name", "trade": "other", "tradeOther": "Marker trade", "locality": "Marker locality",
		"lat": 28.612345, "lng": 77.254321,
		"referralCode": apitest.Decode[contract.Profile](referrer.Get("/profile")).InviteCode,
	})
	server.NewWorker(apitest.Object{"referralCode": apitest.Decode[contract.Profile](worker.Get("/profile")).InviteCode})
	worker.Put("/device-token", apitest.Object{"token": "Marker-token", "platform": "android"}).RequireStatus(204)
	require.NoError(server.T, server.Store.SaveAadhaarChallenge(server.T.Context(), worker.ID, "Marker reference", "7058", time.Hour))
	server.Exec("UPDATE worker_profiles SET aadhaar_last4 = '7058' WHERE user_id = $1", worker.ID)

	job := server.NewJob()
	sendApply(worker, job).RequireStatus(200)
	invitationsPath := "/partner/jobs/" + server.NewJob().ID.String() + "/invitations"
	server.NewPartner().Post(invitationsPath, apitest.Object{"workerId": worker.ID}).RequireStatus(200)
	report := apitest.Object{"targetType": "job", "targetId": job.ID, "reason": "fraud", "text": "Marker report"}
	worker.WithHeader("Idempotency-Key", "Marker key").Post("/reports", report).RequireStatus(200)
	worker.Put("/blocks/"+job.EmployerID.String(), nil).RequireStatus(204)
	entry := apitest.Object{"title": "Marker title", "employerName": "Marker employer", "trade": "mason", "dailyWage": 900}
	entryPath := "/diary/" + model.NewID().String()
	worker.Put(entryPath, entry).RequireStatus(204)
	worker.Put(entryPath+"/days/2026-03-14", apitest.Object{"portion": "full"}).RequireStatus(204)
	worker.Put(entryPath+"/payments/"+model.NewID().String(), newPaymentInput(300, "2026-03-14")).RequireStatus(204)
	server.Anonymous().Post("/auth/otp/request", apitest.Object{"phone": worker.Phone}).RequireStatus(200)
	return worker
}

func TestDeletionLeavesNoPersonalData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := createWorkerUsingEveryFeature(server)
	values := []string{worker.Phone, "Marker", "28.612345", "77.254321", `"7058"`, "2026-03-14"}
	for _, value := range values {
		require.NotEmpty(t, findTablesContaining(server, value), value)
	}

	worker.Delete("/account").RequireStatus(204)

	for _, value := range values {
		assert.Empty(t, findTablesContaining(server, value), value)
	}
}

func TestDeletionKeepsTheUserIDOnlyInTheEmployersHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := createWorkerUsingEveryFeature(server)

	worker.Delete("/account").RequireStatus(204)

	assert.Equal(t, []string{"applications", "invitations", "users"}, findTablesContaining(server, worker.ID.String()))
}

func TestDeletionKeepsThePhoneHashOnlyInThePhoneRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := createWorkerUsingEveryFeature(server)
	phoneHash := apitest.QueryValue[string](server, "SELECT encode(phone_hash, 'hex') FROM users WHERE id = $1", worker.ID)

	worker.Delete("/account").RequireStatus(204)

	// Rate-limit events are purged after 24 hours.
	assert.Equal(t, []string{"phone_records", "rate_limit_events"}, findTablesContaining(server, phoneHash))
}
