package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
)

func TestSettingsDefaultToEnglishWithInvitationsAndAlerts(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker()

	assert.Equal(t, contract.Settings{Language: contract.LanguageEn, JobAlertsEnabled: true},
		apitest.Decode[contract.Settings](worker.Get("/settings")))
}

func TestSettingsUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker()
	worker.Patch("/settings", apitest.Object{"language": "hi", "invitationsPaused": true}).RequireStatus(200)

	updated := apitest.Decode[contract.Settings](worker.Patch("/settings", apitest.Object{"jobAlertsEnabled": false}))

	assert.Equal(t, contract.Settings{Language: contract.LanguageHi, InvitationsPaused: true}, updated)
	assert.Equal(t, updated, apitest.Decode[contract.Settings](worker.Get("/settings")))
}
