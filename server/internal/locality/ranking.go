package locality

import (
	"cmp"
	"slices"

	"rozkaam/server/internal/model"
)

const (
	minSimilarity = 0.7
	// duplicateDistanceKm is the distance within which two results with one name are one locality,
	// such as a town and its post office.
	duplicateDistanceKm = 10
)

type candidate struct {
	model.Locality
	score float64
}

// scoreMatches scores the matches that resemble name and drops the others.
func scoreMatches(matches []model.LocalityMatch, name model.LocalityTerm) []candidate {
	var candidates []candidate
	for _, match := range matches {
		if similarity := measureSimilarity(name, match.LocalityTerm); similarity >= minSimilarity {
			candidates = append(candidates, candidate{Locality: match.Locality, score: similarity + match.Weight})
		}
	}
	return candidates
}

// selectBest returns the maxResultCount highest-scoring distinct localities.
func selectBest(candidates []candidate, maxResultCount int) []model.Locality {
	slices.SortFunc(candidates, func(first, second candidate) int {
		return cmp.Or(cmp.Compare(second.score, first.score), cmp.Compare(first.Name, second.Name),
			cmp.Compare(first.Lat, second.Lat))
	})
	var results []model.Locality
	for _, next := range candidates {
		isListed := slices.ContainsFunc(results, func(result model.Locality) bool {
			return result.DistanceKm(next.Position) < duplicateDistanceKm &&
				buildSpelling(result.Name) == buildSpelling(next.Name)
		})
		if !isListed {
			results = append(results, next.Locality)
		}
		if len(results) == maxResultCount {
			break
		}
	}
	return results
}
