package locality

import (
	"math"
	"slices"
	"sync"

	"rozkaam/server/internal/model"
)

// minConfirmedShare is the share of a district's positions that must be near its own towns for
// the others to be disregarded. Below it, the district name is more likely wrong than they are.
const minConfirmedShare = 0.1

// regionCell is a grid cell of half a degree, about 50 km, paired with a state and, unless
// districtSpelling is empty, with a district.
type regionCell struct {
	state, districtSpelling string
	row, column             int
}

func getRegionCell(locality model.Locality, districtSpelling string) regionCell {
	return regionCell{
		locality.State, districtSpelling, int(math.Floor(locality.Lat * 2)), int(math.Floor(locality.Lng * 2)),
	}
}

// readTownCells returns the cells that hold or adjoin a built-in town of their state or district.
var readTownCells = sync.OnceValues(func() (map[regionCell]bool, error) {
	towns, err := readTowns()
	cells := map[regionCell]bool{}
	for _, town := range towns {
		centre := getRegionCell(town.Locality, buildSpelling(town.District))
		for row := centre.row - 1; row <= centre.row+1; row++ {
			for column := centre.column - 1; column <= centre.column+1; column++ {
				cells[regionCell{town.State, "", row, column}] = true
				cells[regionCell{town.State, centre.districtSpelling, row, column}] = true
			}
		}
	}
	return cells, err
})

// findDistrictCentres returns the median position of each district. Most positions of some
// districts are at sea or in another district, so it counts only those near a built-in town: one
// of that district when there are enough, and otherwise one of its state.
func findDistrictCentres(offices []*postOffice, townCells map[regionCell]bool) map[string]model.Position {
	centres := map[string]model.Position{}
	for district, group := range groupBy(offices, getDistrict) {
		positions := listPositionsNearTowns(group, "", townCells)
		confirmed := listPositionsNearTowns(group, buildSpelling(group[0].District), townCells)
		if float64(len(confirmed)) >= minConfirmedShare*float64(len(positions)) {
			positions = confirmed
		}
		if len(positions) > 0 {
			centres[district] = findMedian(positions)
		}
	}
	return centres
}

func listPositionsNearTowns(offices []*postOffice, districtSpelling string, townCells map[regionCell]bool) []model.Position {
	var positions []model.Position
	for _, office := range offices {
		isNearTown := office.hasPosition && townCells[getRegionCell(office.Locality, districtSpelling)]
		if isNearTown && !slices.Contains(positions, office.Position) {
			positions = append(positions, office.Position)
		}
	}
	return positions
}

func findMedian(positions []model.Position) model.Position {
	var lats, lngs []float64
	for _, position := range positions {
		lats, lngs = append(lats, position.Lat), append(lngs, position.Lng)
	}
	slices.Sort(lats)
	slices.Sort(lngs)
	return model.Position{Lat: lats[len(lats)/2], Lng: lngs[len(lngs)/2]}
}
