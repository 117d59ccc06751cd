package locality

import (
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
)

const directoryHeader = "officename,pincode,officetype,delivery,district,statename,latitude,longitude\n"

// buildRow returns an invented office in Patna district.
func buildRow(name, pincode, coordinates string) string {
	return fmt.Sprintf("%s,%s,BO,Delivery,PATNA,BIHAR,%s\n", name, pincode, coordinates)
}

func readRows(t *testing.T, rows ...string) (map[string]model.IndexedLocality, directorySummary) {
	t.Helper()
	localities, summary, err := readDirectory(strings.NewReader(directoryHeader + strings.Join(rows, "")))
	require.NoError(t, err)
	byName := map[string]model.IndexedLocality{}
	for _, locality := range localities {
		byName[locality.Name] = locality
	}
	return byName, summary
}

func TestReadDirectoryCleansARow(t *testing.T) {
	offices, _ := readRows(t, buildRow("NAMUNA B.O", "800 901", "25.6° N,85.1° E"))

	assert.Equal(t, model.Locality{
		Name: "Namuna", District: "Patna", State: "Bihar", Pincode: "800901",
		Position: model.Position{Lat: 25.6, Lng: 85.1},
	}, offices["Namuna"].Locality)
}

func TestReadDirectoryRepairsSwappedCoordinates(t *testing.T) {
	offices, summary := readRows(t, buildRow("Swapped", "800901", "85.1,25.6"))

	assert.Equal(t, model.Position{Lat: 25.6, Lng: 85.1}, offices["Swapped"].Position)
	assert.Equal(t, directorySummary{rowCount: 1, swappedCount: 1}, summary)
}

func TestReadDirectoryMovesABadPositionToThePincodeCentre(t *testing.T) {
	for _, coordinates := range []string{"NA,NA", ",", "0,0", "NaN,Inf", "51.5,-0.1", "25.1,85.1", "12.9,77.6"} {
		offices, summary := readRows(t,
			buildRow("First", "800901", "25.6,85.1"), buildRow("Second", "800901", "25.6,85.1"),
			buildRow("Bad", "800901", coordinates))

		assert.Equal(t, offices["First"].Position, offices["Bad"].Position, coordinates)
		assert.True(t, offices["Bad"].Estimated, coordinates)
		assert.Equal(t, 1, summary.estimatedCount, coordinates)
	}
}

func TestReadDirectoryPrefersThePositionNearTheDistrictCentre(t *testing.T) {
	offices, _ := readRows(t,
		buildRow("Far", "800901", "24.9,85.1"), buildRow("Near", "800901", "25.6,85.1"),
		buildRow("Neighbour", "800902", "25.61,85.11"))

	assert.Equal(t, model.Position{Lat: 25.6, Lng: 85.1}, offices["Far"].Position)
}

func TestReadDirectoryIgnoresAMajorityOfPositionsOutsideTheDistrict(t *testing.T) {
	for name, coordinates := range map[string]string{"at sea": "15.5,72.1", "elsewhere in Bihar": "25.8,87.5"} {
		offices, _ := readRows(t,
			buildRow("First", "800901", coordinates), buildRow("Second", "800901", coordinates+"1"),
			buildRow("Surveyed", "800901", "25.6,85.1"))

		assert.Equal(t, model.Position{Lat: 25.6, Lng: 85.1}, offices["First"].Position, name)
	}
}

func TestReadDirectoryKeepsAnotherSortingDistrictFiledUnderTheDistrict(t *testing.T) {
	offices, _ := readRows(t,
		buildRow("First", "800901", "25.6,85.1"), buildRow("Second", "800901", "25.6,85.11"),
		buildRow("Misfiled", "854901", "25.8,87.5"))

	assert.Equal(t, model.Position{Lat: 25.8, Lng: 87.5}, offices["Misfiled"].Position)
}

func TestReadDirectoryReplacesAPositionSharedByThreePincodes(t *testing.T) {
	offices, _ := readRows(t,
		buildRow("Copied", "800901", "25.5,85"), buildRow("Surveyed", "800901", "25.6,85.1"),
		buildRow("Second", "800902", "25.5,85"), buildRow("Third", "800903", "25.5,85"))

	assert.Equal(t, offices["Surveyed"].Position, offices["Copied"].Position)
}

func TestReadDirectoryFillsAMissingStateFromThePincode(t *testing.T) {
	offices, summary := readRows(t,
		"Unlabelled,800901,BO,Delivery,NA,NA,25.6,85.1\n", buildRow("Labelled", "800901", "25.6,85.1"))

	assert.Equal(t, "Bihar", offices["Unlabelled"].State)
	assert.Equal(t, 1, summary.stateFillCount)
}

func TestReadDirectoryCountsSkippedRows(t *testing.T) {
	offices, summary := readRows(t,
		buildRow("Kept B.O", "800901", "25.6,85.1"), buildRow("KEPT BO", "800901", "25.6,85.1"),
		buildRow("Army", "999901", "25.6,85.1"), buildRow("NDC Kept", "800901", "25.6,85.1"),
		buildRow("Unlocated", "800902", "NA,NA"))

	assert.Len(t, offices, 1)
	assert.Equal(t, directorySummary{rowCount: 5, duplicateCount: 1, nonLocalityCount: 2, unlocatedCount: 1}, summary)
}

func TestReadDirectoryAcceptsSpreadsheetOutput(t *testing.T) {
	row := buildRow("Namuna B.O", "800901", "25.6,85.1")
	expected, _, err := readDirectory(strings.NewReader(directoryHeader + row))
	require.NoError(t, err)

	for name, content := range map[string]string{
		"byte order mark":       "\ufeff" + directoryHeader + row,
		"CRLF":                  strings.ReplaceAll(directoryHeader+row, "\n", "\r\n"),
		"empty rows":            ",,,,,,,\n" + directoryHeader + "\n,,,,,,,\n" + row + " , ,,,,,,\n",
		"trailing empty column": strings.ReplaceAll(directoryHeader+row, "\n", ",\n"),
		"header case and order": "Longitude,Latitude,State Name,District,Delivery,Office_Type,PINCODE,OfficeName\n" +
			`85.1,25.6,Bihar,Patna,Delivery,B.O,800901,"Namuna B.O"`,
	} {
		actual, _, err := readDirectory(strings.NewReader(content))

		require.NoError(t, err, name)
		assert.Equal(t, expected, actual, name)
	}
}

func TestReadDirectoryNamesTheCauseOfARefusal(t *testing.T) {
	for content, cause := range map[string]string{
		"":                                   "the file is empty",
		directoryHeader:                      "no post office",
		"officename,pincode\n":               "missing columns: officetype, delivery, district, statename, latitude, longitude",
		directoryHeader + "Namuna,800901,BO": "line 2 has 3 fields, but the header has 8",
		directoryHeader + buildRow("Namuna", "800901", "25,6,85,1"):         "line 2 has 10 fields",
		directoryHeader + buildRow("Namuna", "8.01E+05", "25.6,85.1"):       `line 2: pincode "8.01E+05"`,
		directoryHeader + buildRow("Nam\xffuna", "800901", "25.6,85.1"):     "is not UTF-8 text",
		directoryHeader + "Namuna,800901,BO,Delivery,PATNA,NEPAL,25.6,85.1": `line 2: statename "NEPAL"`,
	} {
		_, _, err := readDirectory(strings.NewReader(content))

		assert.ErrorContains(t, err, cause)
	}
}

func FuzzReadDirectory(f *testing.F) {
	sample, err := os.ReadFile("testdata/directory.csv")
	require.NoError(f, err)
	f.Add(string(sample))
	f.Add(directoryHeader + buildRow(`"(B.O"`, "८००९०१", "85.1,25.6"))

	f.Fuzz(func(t *testing.T, content string) {
		localities, summary, err := readDirectory(strings.NewReader(content))
		if err != nil {
			return
		}
		skippedCount := summary.nonLocalityCount + summary.duplicateCount + summary.unlocatedCount
		assert.Len(t, localities, summary.rowCount-skippedCount)
		for _, locality := range localities {
			assert.True(t, isInIndia(locality.Lat, locality.Lng))
			assert.Regexp(t, pincodePattern, locality.Pincode)
			assert.Contains(t, stateAliases, locality.State)
			assert.NotEmpty(t, locality.Name)
			assert.NotContains(t, locality.Name+locality.District, "\x00")
		}
	})
}
