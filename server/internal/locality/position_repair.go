package locality

import (
	"cmp"
	"slices"

	"rozkaam/server/internal/model"
)

const (
	// maxDistrictDistanceKm and maxPincodeDistanceKm bound a credible position's distance from the
	// centre of its district and of its PIN code.
	maxDistrictDistanceKm = 150
	maxPincodeDistanceKm  = 25
	// placeholderPincodeCount is the number of PIN codes that share one exact position from which
	// that position is taken for a copied default.
	placeholderPincodeCount = 3
)

// repairPositions moves each office whose position is missing or not credible to the centre of
// its PIN code. It unsets hasPosition for the offices of a PIN code with no credible position.
func repairPositions(offices []*postOffice, districtCentres map[string]model.Position) {
	placeholders := findPlaceholders(offices)

	for _, group := range groupBy(offices, getPincode) {
		var specific, shared []model.Position
		for _, office := range group {
			current := office.Position
			switch {
			case !office.hasPosition:
			case current.DistanceKm(districtCentres[getDistrict(office)]) > maxDistrictDistanceKm:
				office.hasPosition = false
			case placeholders[current]:
				office.hasPosition = false
				shared = append(shared, current)
			default:
				specific = append(specific, current)
			}
		}
		if len(specific) == 0 {
			specific = shared
		}
		if len(specific) > 0 {
			moveOutliers(group, findMedoid(specific, districtCentres[getDistrict(group[0])]))
		}
	}
}

func moveOutliers(offices []*postOffice, centre model.Position) {
	for _, office := range offices {
		if !office.hasPosition || centre.DistanceKm(office.Position) > maxPincodeDistanceKm {
			office.Position = centre
			office.hasPosition, office.isEstimated = true, true
		}
	}
}

func findPlaceholders(offices []*postOffice) map[model.Position]bool {
	placeholders := map[model.Position]bool{}
	groups := groupBy(offices, func(office *postOffice) model.Position { return office.Position })
	for current, group := range groups {
		if len(groupBy(group, getPincode)) >= placeholderPincodeCount {
			placeholders[current] = true
		}
	}
	return placeholders
}

// findMedoid returns the position with the least total distance to the others. Of two positions,
// which always tie, it returns the one nearer to districtCentre.
func findMedoid(positions []model.Position, districtCentre model.Position) model.Position {
	totals := make(map[model.Position]float64, len(positions))
	for _, candidate := range positions {
		total := 0.0
		for _, other := range positions {
			total += candidate.DistanceKm(other)
		}
		totals[candidate] = total
	}
	return slices.MinFunc(positions, func(first, second model.Position) int {
		return cmp.Or(cmp.Compare(totals[first], totals[second]),
			cmp.Compare(first.DistanceKm(districtCentre), second.DistanceKm(districtCentre)))
	})
}

func getPincode(office *postOffice) string { return office.Pincode }

// getDistrict includes the sorting district, because the directory files distant regions under
// one district name.
func getDistrict(office *postOffice) string {
	return office.State + "/" + office.District + "/" + office.Pincode[:sortingDistrictLength]
}

func groupBy[Key comparable](offices []*postOffice, getKey func(*postOffice) Key) map[Key][]*postOffice {
	groups := map[Key][]*postOffice{}
	for _, office := range offices {
		key := getKey(office)
		groups[key] = append(groups[key], office)
	}
	return groups
}
