package locality_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/locality"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

// sampleDirectoryPath holds invented offices in the directory's format.
const sampleDirectoryPath = "testdata/directory.csv"

// searchLabels returns each result as "name, state".
func searchLabels(t *testing.T, database *store.Store, text string) []string {
	t.Helper()
	results, err := locality.Search(t.Context(), database, text)
	require.NoError(t, err)
	var labels []string
	for _, result := range results {
		labels = append(labels, result.Name+", "+result.State)
	}
	return labels
}

// The database has the C locale, in which PostgreSQL does not treat Devanagari as letters.
func TestSearch(t *testing.T) {
	t.Parallel()
	databaseURL := storetest.CreateDatabaseWith(t, "TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
	database := storetest.Open(t, store.Config{DatabaseURL: databaseURL})
	require.NoError(t, database.Migrate(t.Context()))
	require.NoError(t, locality.LoadTowns(t.Context(), database))
	require.NoError(t, locality.ImportDirectory(t.Context(), database, sampleDirectoryPath, io.Discard))

	for _, testCase := range []struct{ name, text, expectedFirst string }{
		{"case and spacing", "  NAVIMUMBAI ", "Navi Mumbai, Maharashtra"},
		{"Devanagari alternate name", "दिल्ली", "Delhi, Delhi"},
		{"Devanagari without an alternate name", "परीक्षापुर", "Parikshapur, Uttar Pradesh"},
		{"former name shows the current name", "Bombay", "Mumbai, Maharashtra"},
		{"other romanisation", "Pareexapoor", "Parikshapur, Uttar Pradesh"},
		{"typing error", "Udaharanbanj", "Udaharanganj, Uttar Pradesh"},
		{"start of a name", "Lud", "Ludhiana, Punjab"},
		{"two letters", "mu", "Mumbai, Maharashtra"},
		{"name without its direction", "Abhyas Vihar", "Abhyas Vihar East, Uttar Pradesh"},
		{"end of a name", "सेक्टर ९४", "Patna Sec94, Bihar"},
		{"shared name ranks the larger town first", "Udaipur", "Udaipur, Rajasthan"},
		{"name and town", "Namuna Nagar, Patna", "Namuna Nagar, Bihar"},
		{"name and town in Devanagari", "नमूना नगर लखनऊ", "Namuna Nagar, Uttar Pradesh"},
		{"town and name", "Lucknow Namuna Nagar", "Namuna Nagar, Uttar Pradesh"},
		{"name and state", "Aurangabad Bihar", "Aurangabad, Bihar"},
		{"unknown name and town offers the town", "Zzyzx Colony, Jaipur", "Jaipur, Rajasthan"},
		{"PIN code ranks its delivery office first", "२२६ ९०१", "Namuna Nagar, Uttar Pradesh"},
		{"name and PIN code", "Parikshapur 226901", "Parikshapur, Uttar Pradesh"},
		{"unknown PIN code offers a neighbouring one", "800909", "Namuna Nagar, Bihar"},
		{"PIN code without offices offers its city", "११००९२", "Delhi, Delhi"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			labels := searchLabels(t, database, testCase.text)

			require.NotEmpty(t, labels)
			assert.Equal(t, testCase.expectedFirst, labels[0], labels)
		})
	}

	t.Run("a town and its post office are one result", func(t *testing.T) {
		labels := searchLabels(t, database, "Lucknow")

		assert.NotContains(t, labels[1:], "Lucknow, Uttar Pradesh")
	})

	t.Run("a broad search returns ten results", func(t *testing.T) {
		assert.Len(t, searchLabels(t, database, "ra"), 10)
	})

	t.Run("a number that cannot be a PIN code has no result", func(t *testing.T) {
		for _, text := range []string{"22", "000000", "9876543210"} {
			assert.Empty(t, searchLabels(t, database, text), text)
		}
	})

	t.Run("the nearest locality is never one with estimated coordinates", func(t *testing.T) {
		estimated, err := locality.Search(t.Context(), database, "Udaharanganj")
		require.NoError(t, err)

		nearest, err := database.FindNearestLocality(t.Context(), estimated[0].Position)

		require.NoError(t, err)
		assert.NotEqual(t, "Udaharanganj", nearest.Name)
	})
}

func TestNearestLocalityIsMeasuredInKilometresNotDegrees(t *testing.T) {
	t.Parallel()
	database := storetest.Open(t, store.Config{})
	require.NoError(t, database.ReplaceLocalities(t.Context(), model.LocalitySourceTowns, []model.IndexedLocality{
		{Locality: model.Locality{Name: "11.1 km north", Position: model.Position{Lat: 30.1, Lng: 77}}},
		{Locality: model.Locality{Name: "10.6 km east", Position: model.Position{Lat: 30, Lng: 77.11}}},
	}))

	nearest, err := database.FindNearestLocality(t.Context(), model.Position{Lat: 30, Lng: 77})

	require.NoError(t, err)
	assert.Equal(t, "10.6 km east", nearest.Name)
}
