package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/locality"
)

func listSchemesByID(worker apitest.Worker) map[contract.SchemeID]contract.Scheme {
	schemes := map[contract.SchemeID]contract.Scheme{}
	for _, scheme := range apitest.Decode[contract.SchemeList](worker.Get("/schemes")).Items {
		schemes[scheme.ID] = scheme
	}
	return schemes
}

func TestSchemesListsAllElevenWithHintsFromTheProfile(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker(apitest.Object{"trade": "mason", "expectedWage": 900})

	schemes := listSchemesByID(worker)

	assert.Len(t, schemes, 11)
	assert.True(t, schemes["labour_card"].MayQualify)
	assert.False(t, schemes["esic"].MayQualify)
}

func TestLabourCardLinksToTheStateOfTheNearestLocality(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, locality.LoadTowns(t.Context(), server.Store))

	for name, test := range map[string]struct {
		lat, lng    float64
		expectedURL string
	}{
		"Lucknow":            {26.85, 80.95, "https://uplabour.gov.in/"},
		"Delhi":              {28.63, 77.22, "https://dbocwwb.delhi.gov.in/"},
		"an unlisted state":  {26.14, 91.74, "https://www.myscheme.gov.in/"},
		"no locality nearby": {15, 68.5, "https://www.myscheme.gov.in/"},
	} {
		worker := server.NewWorker(apitest.Object{"lat": test.lat, "lng": test.lng})
		assert.Equal(t, test.expectedURL, listSchemesByID(worker)["labour_card"].OfficialURL, name)
	}
}
