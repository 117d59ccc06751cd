package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestEachCredentialOpensOnlyItsOwnOperations(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	spec, err := contract.GetSpec()
	require.NoError(t, err)
	fillParameters := strings.NewReplacer("{id}", uuid.NewString(), "{paymentId}", uuid.NewString(), "{date}", "2027-01-11")

	for pattern, item := range spec.Paths.Map() {
		path := fillParameters.Replace(pattern)
		for method, operation := range item.Operations() {
			assertRefusal := func(client apitest.Client, expected *model.Error) {
				assert.EqualValues(t, expected.Code, client.Send(method, path, nil).DecodeError().Code, "%s %s", method, pattern)
			}
			switch {
			case strings.HasPrefix(path, "/partner/"):
				assertRefusal(f.moderator, model.ErrForbidden)
				assertRefusal(f.worker.Client, model.ErrInvalidAPIKey)
				assertRefusal(f.Anonymous(), model.ErrInvalidAPIKey)
			case strings.HasPrefix(path, "/moderation/"):
				assertRefusal(f.partner, model.ErrForbidden)
				assertRefusal(f.worker.Client, model.ErrInvalidAPIKey)
				assertRefusal(f.Anonymous(), model.ErrInvalidAPIKey)
			case operation.Security == nil:
				assertRefusal(f.partner, model.ErrSessionExpired)
				assertRefusal(f.moderator, model.ErrSessionExpired)
			}
		}
	}
}

func TestInstallingAnAPIKeyIsIdempotent(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	for range 2 {
		require.NoError(t, f.Store.InstallAPIKey(t.Context(), "installed", model.APIKeyRoleModerator, "known-secret"))
	}

	f.NewClient("known-secret").Get("/moderation/reports").RequireStatus(http.StatusOK)
}
