package locality

import (
	"cmp"
	"context"
	_ "embed"
	"errors"
	"fmt"
	"math"
	"strconv"
	"strings"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

const (
	// townWeight ranks a town above a post office of the same name outside a city.
	townWeight = 0.07
	// populationWeight is added for each factor of 10 above 10,000 people. It is small because some
	// populations in the data are those of a whole district.
	populationWeight = 0.035
)

var (
	//go:embed data/towns.csv
	townsCSV string
	//go:embed data/sorting_districts.csv
	sortingDistrictsCSV string
)

// LoadTowns replaces the stored towns with the built-in ones. It leaves an imported directory as
// it is, and can be repeated.
func LoadTowns(ctx context.Context, database *store.Store) error {
	towns, err := readTowns()
	if err != nil {
		return fmt.Errorf("read built-in towns: %w", err)
	}
	return database.ReplaceLocalities(ctx, model.LocalitySourceTowns, towns)
}

func readTowns() ([]model.IndexedLocality, error) {
	sortingDistricts := map[[3]string][]string{}
	err := readTable(strings.NewReader(sortingDistrictsCSV), []string{"name", "district", "state", "prefixes"},
		func(values []string) error {
			sortingDistricts[[3]string(values)] = strings.Fields(values[3])
			return nil
		})
	if err != nil {
		return nil, err
	}

	var towns []model.IndexedLocality
	columns := []string{"name", "alternate_names", "district", "state", "lat", "lng", "population"}
	err = readTable(strings.NewReader(townsCSV), columns, func(values []string) error {
		name, alternateNames, district, state := values[0], values[1], values[2], values[3]
		lat, latErr := strconv.ParseFloat(values[4], 64)
		lng, lngErr := strconv.ParseFloat(values[5], 64)
		population, populationErr := strconv.Atoi(cmp.Or(values[6], "0"))

		weight := townWeight + populationWeight*max(0, math.Log10(float64(population))-4)
		terms := buildNameTerms(name, strings.Split(alternateNames, "|"), weight)
		for _, prefix := range sortingDistricts[[3]string{name, district, state}] {
			terms = append(terms, newPincodeTerm(prefix, weight))
		}
		towns = append(towns, model.IndexedLocality{
			Locality: model.Locality{
				Name: name, District: cleanDistrictName(district, state), State: state,
				Position: model.Position{Lat: lat, Lng: lng},
			},
			Terms: terms,
		})
		return errors.Join(latErr, lngErr, populationErr)
	})
	return towns, err
}
