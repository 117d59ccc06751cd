package locality

import (
	"errors"
	"io"
	"math"
	"slices"
	"strings"

	"rozkaam/server/internal/model"
)

const (
	subOfficeWeight = 0.02
	// deliveryWeight ranks the office that a PIN code is named after above its other offices.
	deliveryWeight = 0.005
	// maxDensityWeight is added in full where a grid cell of about 11 km has urbanOfficeCount sub
	// offices, because most workers search for a neighbourhood of a city.
	maxDensityWeight = 0.06
	urbanOfficeCount = 20
	armyPincodeStart = "9"
)

// directorySummary counts the rows that readDirectory read, repaired and skipped.
type directorySummary struct {
	rowCount int

	swappedCount   int
	estimatedCount int
	stateFillCount int

	nonLocalityCount int
	duplicateCount   int
	unlocatedCount   int
}

// readDirectory parses and repairs India Post's All India Pincode Directory in CSV format.
func readDirectory(file io.Reader) ([]model.IndexedLocality, directorySummary, error) {
	var summary directorySummary
	var offices []*postOffice
	err := readTable(file, directoryColumns, func(values []string) error {
		office, err := parsePostOffice(values)
		if err != nil {
			return err
		}
		summary.rowCount++
		if office.isFacility || strings.HasPrefix(office.Pincode, armyPincodeStart) || buildSpelling(office.Name) == "" {
			summary.nonLocalityCount++
		} else {
			offices = append(offices, &office)
		}
		return nil
	})
	if err != nil {
		return nil, summary, err
	}

	townCells, err := readTownCells()
	if err != nil {
		return nil, summary, err
	}
	summary.stateFillCount = fillMissingStates(offices)
	repairPositions(offices, findDistrictCentres(offices, townCells))
	offices = removeUnusable(offices, &summary)
	if len(offices) == 0 {
		return nil, summary, errors.New("the file has no post office with a state and coordinates in India")
	}
	return indexPostOffices(offices), summary, nil
}

// fillMissingStates copies the state and district from another office with the same PIN code.
func fillMissingStates(offices []*postOffice) (fillCount int) {
	for _, group := range groupBy(offices, getPincode) {
		index := slices.IndexFunc(group, func(office *postOffice) bool { return office.State != "" })
		for _, office := range group {
			if office.State == "" && index >= 0 {
				office.State, office.District = group[index].State, group[index].District
				fillCount++
			}
		}
	}
	return fillCount
}

func removeUnusable(offices []*postOffice, summary *directorySummary) []*postOffice {
	var kept []*postOffice
	seen := map[string]bool{}
	for _, office := range offices {
		identity := office.Pincode + buildSpelling(office.Name)
		switch {
		case !office.hasPosition || office.State == "":
			summary.unlocatedCount++
			continue
		case seen[identity]:
			summary.duplicateCount++
			continue
		case office.isEstimated:
			summary.estimatedCount++
		case office.isSwapped:
			summary.swappedCount++
		}
		seen[identity] = true
		kept = append(kept, office)
	}
	return kept
}

func indexPostOffices(offices []*postOffice) []model.IndexedLocality {
	subOfficeCounts := map[model.Position]int{}
	for _, office := range offices {
		if !office.isBranch {
			subOfficeCounts[getGridCell(office)]++
		}
	}

	localities := make([]model.IndexedLocality, len(offices))
	for index, office := range offices {
		weight := maxDensityWeight * min(1, float64(subOfficeCounts[getGridCell(office)])/urbanOfficeCount)
		if !office.isBranch {
			weight += subOfficeWeight
		}
		if office.isDelivery {
			weight += deliveryWeight
		}
		localities[index] = model.IndexedLocality{
			Locality:  office.Locality,
			Estimated: office.isEstimated,
			Terms:     append(buildNameTerms(office.Name, nil, weight), newPincodeTerm(office.Pincode, weight)),
		}
	}
	return localities
}

func getGridCell(office *postOffice) model.Position {
	return model.Position{Lat: math.Round(office.Lat * 10), Lng: math.Round(office.Lng * 10)}
}
