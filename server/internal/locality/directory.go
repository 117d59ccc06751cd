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
	// maxDensityWeight is added in full where a grid cell of about 11 km has urbanOfficeCount sub
	// offices, because most workers search for a neighbourhood of a city.
	maxDensityWeight = 0.06
	urbanOfficeCount = 20
	armyPincodeStart = "9"
)

// Directory is India Post's All India Pincode Directory, cleaned and ready to store.
type Directory struct {
	Localities []model.IndexedLocality
	Summary    DirectorySummary
}

// DirectorySummary counts the rows that ReadDirectory read, repaired and skipped.
type DirectorySummary struct {
	RowCount int

	SwappedCount   int
	EstimatedCount int
	StateFillCount int

	NonLocalityCount int
	DuplicateCount   int
	UnlocatedCount   int
}

// ReadDirectory parses and repairs the directory in CSV format.
func ReadDirectory(file io.Reader) (Directory, error) {
	var summary DirectorySummary
	var offices []*postOffice
	err := readTable(file, directoryColumns, func(values []string) error {
		office, err := parsePostOffice(values)
		if err != nil {
			return err
		}
		summary.RowCount++
		if office.isFacility || strings.HasPrefix(office.Pincode, armyPincodeStart) || buildSpelling(office.Name) == "" {
			summary.NonLocalityCount++
		} else {
			offices = append(offices, &office)
		}
		return nil
	})
	if err != nil {
		return Directory{}, err
	}

	summary.StateFillCount = fillMissingStates(offices)
	repairPositions(offices)
	offices = removeUnusable(offices, &summary)
	if len(offices) == 0 {
		return Directory{}, errors.New("the file has no post office with a state and coordinates in India")
	}
	return Directory{Localities: indexPostOffices(offices), Summary: summary}, nil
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

func removeUnusable(offices []*postOffice, summary *DirectorySummary) []*postOffice {
	var kept []*postOffice
	seen := map[string]bool{}
	for _, office := range offices {
		identity := office.Pincode + buildSpelling(office.Name)
		switch {
		case !office.hasPosition || office.State == "":
			summary.UnlocatedCount++
			continue
		case seen[identity]:
			summary.DuplicateCount++
			continue
		case office.isEstimated:
			summary.EstimatedCount++
		case office.isSwapped:
			summary.SwappedCount++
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
