package api_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/locality"
	"rozkaam/server/internal/model"
)

func TestLocalitiesBeforeProfileSetup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, locality.LoadTowns(t.Context(), server.Store))
	worker := server.SignIn(server.NewPhone())
	search := func(text string) apitest.Response { return worker.Get("/localities?q=" + url.QueryEscape(text)) }

	t.Run("a search returns the district, state and coordinates", func(t *testing.T) {
		items := apitest.Decode[contract.LocalityList](search("लखनऊ")).Items

		require.NotEmpty(t, items)
		assert.Equal(t, contract.Locality{
			Name: "Lucknow", District: "Lucknow", State: "Uttar Pradesh", Lat: 26.8393, Lng: 80.9231,
		}, items[0])
	})

	t.Run("a search without a match returns an empty list", func(t *testing.T) {
		for _, text := range []string{"zzzzqqqqxxxxjjjj", " ", "%_", "'; --", "🙂", strings.Repeat("क ", 50)} {
			assert.Empty(t, apitest.Decode[contract.LocalityList](search(text)).Items, text)
		}
	})

	t.Run("a search text over 100 characters is refused", func(*testing.T) {
		search(strings.Repeat("a", 101)).RequireFieldError("q")
	})

	t.Run("a position resolves to the nearest locality", func(t *testing.T) {
		response := worker.Post("/localities/nearest", apitest.Object{"lat": 26.84, "lng": 80.92})

		assert.Equal(t, "Lucknow", apitest.Decode[contract.Locality](response).Name)
	})

	t.Run("a position far from every locality is not found", func(*testing.T) {
		worker.Post("/localities/nearest", apitest.Object{"lat": 15.0, "lng": 70.0}).RequireError(model.ErrNotFound)
	})
}
