package locality

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryTownIsInAKnownStateOfIndia(t *testing.T) {
	towns, err := readTowns()
	require.NoError(t, err)

	for _, town := range towns {
		assert.NotEmpty(t, stateAliases[town.State], town.Name)
		assert.True(t, isInIndia(town.Lat, town.Lng), town.Name)
	}
}

func TestEverySortingDistrictRowNamesOneTown(t *testing.T) {
	towns, err := readTowns()
	require.NoError(t, err)

	townCount := 0
	for _, town := range towns {
		if strings.HasPrefix(town.Terms[len(town.Terms)-1].Key, pincodeKeyPrefix) {
			townCount++
		}
	}

	assert.Equal(t, strings.Count(sortingDistrictsCSV, "\n")-1, townCount)
}
