package locality

import (
	"context"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

const (
	townRadiusKm = 50
	// maxDistancePenalty is subtracted from a match at townRadiusKm from the named town.
	maxDistancePenalty = 0.1
	// townFallbackScore lists the named town below the names that were found in it.
	townFallbackScore = 0.7
	// minAreaSimilarity and minAreaWeight keep a word such as "Nagar" or "Bagh" from being read as
	// the name of a village.
	minAreaSimilarity = 0.8
	minAreaWeight     = townWeight
)

// searchQualifiedNames looks up each name inside its area, when that area is a state or a town.
func searchQualifiedNames(ctx context.Context, database *store.Store, readings []qualifiedName) ([]candidate, error) {
	towns, err := findAreaTowns(ctx, database, readings)
	if err != nil {
		return nil, err
	}

	var candidates []candidate
	for _, reading := range readings {
		state := statesBySpelling[reading.area.Spelling]
		town := selectTown(towns, reading.area)
		if state == "" && town == nil {
			continue
		}
		lookup := buildNameLookup(reading.name)
		if state != "" {
			lookup.State = state
		} else {
			lookup.Near, lookup.RadiusKm = &town.Position, townRadiusKm
		}
		matches, err := database.FindLocalityMatches(ctx, lookup)
		if err != nil {
			return nil, err
		}
		for _, found := range scoreMatches(matches, reading.name) {
			found.score -= reading.penalty
			if lookup.Near != nil {
				distanceKm := town.DistanceKm(found.Position)
				found.score -= maxDistancePenalty * distanceKm / townRadiusKm
			}
			candidates = append(candidates, found)
		}
		if town != nil {
			candidates = append(candidates, candidate{Locality: *town, score: townFallbackScore})
		}
	}
	return candidates, nil
}

func findAreaTowns(ctx context.Context, database *store.Store, readings []qualifiedName) ([]model.LocalityMatch, error) {
	if len(readings) == 0 {
		return nil, nil
	}
	var lookup model.LocalityLookup
	for _, reading := range readings {
		lookup.Keys = append(lookup.Keys, reading.area.Key)
	}
	return database.FindLocalityMatches(ctx, lookup)
}

// selectTown returns the town that best matches area, or nil.
func selectTown(towns []model.LocalityMatch, area model.LocalityTerm) *model.Locality {
	var best *model.Locality
	bestScore := 0.0
	for _, town := range towns {
		similarity := measureSimilarity(area, town.LocalityTerm)
		isEligible := town.Key == area.Key && similarity >= minAreaSimilarity && town.Weight >= minAreaWeight
		if isEligible && similarity+town.Weight > bestScore {
			best, bestScore = &town.Locality, similarity+town.Weight
		}
	}
	return best
}
